import { shiftDay } from './days.js';
import { DAY, MINUTE } from './limits.js';

// A zone is anything that has `utcOffsets`, as every resort does. Each is `{ minutes, until }`: how
// far clocks are ahead of UTC, up to an instant. The server supplies them, because the zone data of
// a phone or of Node can be years old.

const parsedEnds = new WeakMap();

/** The place in a zone's offsets of the one that is in force at an instant. */
export function offsetIndexAt({ utcOffsets }, instant) {
  if (!parsedEnds.has(utcOffsets))
    parsedEnds.set(
      utcOffsets,
      utcOffsets.map(({ until }) => Date.parse(until)),
    );
  const time = +instant;
  const index = parsedEnds.get(utcOffsets).findIndex((end) => time < end);
  return index < 0 ? utcOffsets.length - 1 : index;
}

const offsetAt = (zone, instant) => zone.utcOffsets[offsetIndexAt(zone, instant)].minutes * MINUTE;

// A list asks about the same minute for each of its riders.
const lastReadings = new WeakMap();

/** What clocks in the zone show at an instant: `{ date: 'YYYY-MM-DD', time: 'HH:mm' }`. */
export function wallClockIn(zone, instant) {
  const minute = Math.floor(instant / MINUTE);
  const last = lastReadings.get(zone.utcOffsets);
  if (last?.minute === minute) return last.wallClock;

  const shown = new Date(+instant + offsetAt(zone, instant)).toISOString();
  const wallClock = { date: shown.slice(0, 10), time: shown.slice(11, 16) };
  lastReadings.set(zone.utcOffsets, { minute, wallClock });
  return wallClock;
}

export const todayIn = (zone, now) => wallClockIn(zone, now).date;

/** When clocks in the zone first show this date and time. A skipped time moves past the gap. */
export function instantIn(zone, { date, time }) {
  const wanted = Date.parse(`${date}T${time}:00Z`);
  const [byOldOffset, byNewOffset] = [wanted - DAY, wanted + DAY].map(
    (probe) => wanted - offsetAt(zone, probe),
  );
  const exact = [byOldOffset, byNewOffset].find((at) => at + offsetAt(zone, at) === wanted);
  return new Date(exact ?? byOldOffset);
}

export const startOfDayIn = (zone, date) => instantIn(zone, { date, time: '00:00' });

export const nextMidnight = (zone, now) => startOfDayIn(zone, shiftDay(todayIn(zone, now), 1));
