import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { ageOn, DAY, dayOf, MINUTE, nextMidnight, noonOf, todayIn, windowFrom } from '../index.js';

const ZONES = Intl.supportedValuesOf('timeZone');

const fourteenFrom = (day) =>
  Array.from({ length: 14 }, (_, index) =>
    new Date(Date.parse(day) + index * DAY).toISOString().slice(0, 10),
  );

const dateShownIn = (timeZone, instant) =>
  new Date(instant).toLocaleDateString('sv-SE', { timeZone });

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
      const window = onPhoneIn(phoneZone, () => windowFrom(todayIn(zone, now)));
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
  for (const [index, zone] of CHANGING.entries()) {
    // A year for each zone, since a window that was once worked out is remembered.
    let now = new Date(`${2040 + index}-01-01T12:00:00Z`);
    for (let day = 0; day < 365; day += 1) {
      const window = onPhoneIn(zone, () => windowFrom(todayIn(zone, now)));
      assert.deepEqual(window, fourteenFrom(window[0]), zone);
      now = nextMidnight(zone, now);
      assert.deepEqual([todayIn(zone, now - MINUTE), todayIn(zone, now)], window.slice(0, 2), zone);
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
