import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';
import moment from 'moment-timezone';

import {
  ageOn,
  DAY,
  dayOf,
  instantIn,
  LIMITS,
  MINUTE,
  nextMidnight,
  nextRidingDay,
  noonOf,
  slotLeftOf,
  SLOTS,
  todayIn,
  wallClockIn,
  windowFrom,
} from '../../rules/index.js';
import { offsetsAround, zoneNamed } from '../services/zones.js';

const ZONES = Intl.supportedValuesOf('timeZone');

const fourteenFrom = (day) =>
  Array.from({ length: 14 }, (_, index) =>
    new Date(Date.parse(day) + index * DAY).toISOString().slice(0, 10),
  );

const dateShownIn = (timeZone, instant) => moment.tz(instant, timeZone).format('YYYY-MM-DD');

/** Runs `work` as a device that is set to this zone. */
function onPhoneIn(timeZone, work) {
  process.env.TZ = timeZone;
  return work();
}

test('the window is 14 consecutive days from the resort’s today, in any zone on any phone', () => {
  const instants = fc.date({
    min: new Date('2026-01-01'),
    max: new Date('2036-01-01'),
    noInvalidDate: true,
  });
  for (const [index, zone] of ZONES.entries()) {
    const property = fc.property(fc.constantFrom(...ZONES), instants, (phoneZone, now) => {
      const window = onPhoneIn(phoneZone, () => windowFrom(todayIn(zoneNamed(zone), now)));
      assert.deepEqual(window, fourteenFrom(dateShownIn(zone, now)));
    });
    fc.assert(property, { seed: index, numRuns: 4 });
  }
});

// Clocks there change at midnight, by half an hour, for Ramadan, or in the southern spring.
const CHANGING = [
  'America/Denver',
  'Europe/Zurich',
  'America/Santiago',
  'America/Havana',
  'Asia/Beirut',
  'Australia/Lord_Howe',
  'Africa/Casablanca',
  'Pacific/Chatham',
];

test('through a year of clock changes, each midnight moves the window on by one day', () => {
  for (const [index, name] of CHANGING.entries()) {
    const zone = zoneNamed(name);
    // A year for each zone, since a window that was once worked out is remembered.
    let now = new Date(`${2040 + index}-01-01T12:00:00Z`);
    for (let day = 0; day < 365; day += 1) {
      const window = onPhoneIn(name, () => windowFrom(todayIn(zone, now)));
      assert.deepEqual(window, fourteenFrom(window[0]), name);
      now = nextMidnight(zone, now);
      assert.deepEqual([todayIn(zone, now - MINUTE), todayIn(zone, now)], window.slice(0, 2), name);
    }
  }
});

test('a day stays the same day on its way through a picker, in any zone', () => {
  for (const zone of ZONES) {
    assert.equal(
      onPhoneIn(zone, () => dayOf(noonOf('2027-03-14'))),
      '2027-03-14',
      zone,
    );
  }
});

test('someone born on 29 February has their birthday on 1 March in other years', () => {
  const ages = ['2026-02-28', '2026-03-01', '2028-02-28', '2028-02-29'].map((day) =>
    ageOn('2008-02-29', day),
  );
  assert.deepEqual(ages, [17, 18, 19, 20]);
});

test('the offsets that the app is given tell the same times as the whole zone, for two years', () => {
  const now = new Date('2027-01-20T07:30:00Z');
  const minutesAhead = fc.integer({ min: -24 * 60, max: LIMITS.daysAhead * 24 * 60 });
  const property = fc.property(fc.constantFrom(...ZONES), minutesAhead, (name, minutes) => {
    const given = { utcOffsets: offsetsAround(zoneNamed(name), now) };
    const instant = +now + minutes * MINUTE;
    const { date, time } = wallClockIn(given, instant);
    assert.equal(`${date} ${time}`, moment.tz(instant, name).format('YYYY-MM-DD HH:mm'));
    assert.deepEqual(wallClockIn(given, instantIn(given, { date, time })), { date, time });
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test('a morning is over at 12:00 and a day at 17:00, by the resort’s clocks', () => {
  const [zone, date] = [zoneNamed('Asia/Tokyo'), '2027-02-10'];
  const at = (time) => instantIn(zone, { date, time });
  const leftAt = (time) => SLOTS.map((slot) => slotLeftOf({ date, slot }, zone, at(time)));

  assert.deepEqual(leftAt('11:59'), ['am', 'pm', 'all']);
  assert.deepEqual(leftAt('12:00'), [null, 'pm', 'pm']);
  assert.deepEqual(leftAt('17:00'), [null, null, null]);
  assert.equal(nextRidingDay(zone, at('16:59')), date);
  assert.equal(nextRidingDay(zone, at('17:00')), '2027-02-11');
});
