import { shiftDay } from './days.js';
import { DAY, MINUTE } from './limits.js';

// Plain Intl, because @date-fns/tz needs a polyfill with the whole zone database on Hermes.

const zones = new Map();

function zoneNamed(timeZone) {
  const key = timeZone.toLowerCase();
  if (!zones.has(key)) {
    const twoDigits = '2-digit';
    const formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: twoDigits,
      day: twoDigits,
      hour: twoDigits,
      minute: twoDigits,
    });
    zones.set(key, { formatter });
  }
  return zones.get(key);
}

export function isTimeZone(name) {
  try {
    return Boolean(zoneNamed(name));
  } catch {
    return false;
  }
}

/** What clocks in the zone show at an instant: `{ date: 'YYYY-MM-DD', time: 'HH:mm' }`. */
export function wallClockIn(timeZone, instant) {
  const zone = zoneNamed(timeZone);
  const epochMinute = Math.floor(instant / MINUTE);
  // Formatting is slow, and a list asks about the same minute for each of its riders.
  if (zone.epochMinute !== epochMinute) {
    const [month, day, year, hour, minute] = zone.formatter.format(instant).match(/\d+/g);
    zone.wallClock = { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
    zone.epochMinute = epochMinute;
  }
  return zone.wallClock;
}

export const todayIn = (timeZone, now) => wallClockIn(timeZone, now).date;

const asIfUtc = ({ date, time }) => Date.parse(`${date}T${time}:00Z`);

/** When clocks in the zone first show this date and time. A skipped time moves past the gap. */
export function instantIn(timeZone, wallClock) {
  const wanted = asIfUtc(wallClock);
  const shownAt = (instant) => asIfUtc(wallClockIn(timeZone, instant));
  const [byOldOffset, byNewOffset] = [wanted - DAY, wanted + DAY].map(
    (probe) => wanted - (shownAt(probe) - probe),
  );
  const exact = [byOldOffset, byNewOffset].find((instant) => shownAt(instant) === wanted);
  return new Date(exact ?? byOldOffset);
}

export const startOfDayIn = (timeZone, date) => instantIn(timeZone, { date, time: '00:00' });

export const nextMidnight = (timeZone, now) =>
  startOfDayIn(timeZone, shiftDay(todayIn(timeZone, now), 1));
