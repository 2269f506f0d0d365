import moment from 'moment-timezone';

import { DAY, LIMITS, offsetIndexAt } from '../../rules/index.js';

// The IANA data comes from moment-timezone, because Node's is as old as Node.

const FIXED_OFFSET = /^(?:GMT|UTC)?([+-])(0\d|1[0-4]):?([0-5]\d)$/i;
const HISTORY_FROM = Date.parse('2025-01-01');
const SENT_BEHIND = 30 * DAY;
const SENT_AHEAD = (LIMITS.daysAhead + 30) * DAY;

const fixedAt = (minutes) => ({ utcOffsets: [{ minutes, until: null }] });
const UTC = fixedAt(0);

function readZone(name) {
  const [, sign, hours, minutes] = FIXED_OFFSET.exec(name) ?? [];
  if (sign) return fixedAt(Number(`${sign}1`) * (hours * 60 + Number(minutes)));

  const { untils, offsets } = moment.tz.zone(name) ?? {};
  if (!untils) return undefined;
  const offsetUntil = (until, index) => ({
    minutes: 0 - offsets[index],
    until: until < Infinity ? new Date(until).toISOString() : null,
  });
  return {
    utcOffsets: untils.map(offsetUntil).slice(untils.findIndex((until) => until > HISTORY_FROM)),
  };
}

const zones = new Map();

/** The zone with an IANA name, or a fixed offset such as +01:00. Undefined if there is none. */
export function zoneNamed(name) {
  const key = name.toLowerCase();
  if (zones.has(key)) return zones.get(key);
  const zone = readZone(name);
  if (zone) zones.set(key, zone);
  return zone;
}

/** The zone of a rider or resort. A stored name that IANA does not list counts as UTC. */
export const zoneOf = ({ timeZone }) => zoneNamed(timeZone) ?? UTC;

/** As many of a zone's offsets as cover every date that the app can show or pick. */
export const offsetsAround = (zone, now) =>
  zone.utcOffsets.slice(
    offsetIndexAt(zone, now - SENT_BEHIND),
    offsetIndexAt(zone, +now + SENT_AHEAD) + 1,
  );
