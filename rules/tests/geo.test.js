import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import {
  CELL_METRES,
  drawPinOffset,
  MAX_PIN_OFFSET_METRES,
  metresBetween,
  movedBy,
  snapToCell,
} from '../index.js';

const SEEDED = { seed: 6, numRuns: 2000 };

// Integers spread evenly, where fast-check's doubles crowd around zero.
const between = (min, max) =>
  fc.integer({ min: 0, max: 1e9 }).map((step) => min + ((max - min) * step) / 1e9);

const longitudes = fc.oneof(between(-180, 180), between(179.99, 180), between(-180, -179.99));
const points = fc.record({ lat: between(-55, 70), lng: longitudes });

const holds = (...args) => fc.assert(fc.property(...args), SEEDED);

test('cells are 500 m in both directions from 55° S to 70° N, and across the date line', () => {
  holds(points, (point) => {
    const cell = snapToCell(point);
    for (const step of [CELL_METRES, -CELL_METRES]) {
      const beside = snapToCell(movedBy(cell, { north: 0, east: step }));
      // Rows have their own columns, so only the latitude of the next row is comparable.
      const { lat } = snapToCell(movedBy(cell, { north: step, east: 0 }));
      assert.ok(Math.abs(metresBetween(cell, beside) - CELL_METRES) < 0.1);
      assert.ok(Math.abs(metresBetween(cell, { ...cell, lat }) - CELL_METRES) < 0.1);
    }
  });
});

test('every point of a cell snaps to its centre, and the centre stays', () => {
  const inside = between(-249, 249);
  holds(points, inside, inside, (point, north, east) => {
    const cell = snapToCell(point);
    assert.deepEqual(snapToCell(movedBy(cell, { north, east })), cell);
    assert.deepEqual(snapToCell(cell), cell);
  });
});

test('a pin is at most 300 m from the centre, and 655 m from the rider', () => {
  holds(points, between(0, 1), between(0, 1), (point, ...draws) => {
    const cell = snapToCell(point);
    const pin = movedBy(
      cell,
      drawPinOffset(() => draws.pop()),
    );
    assert.ok(metresBetween(cell, pin) < MAX_PIN_OFFSET_METRES + 0.1);
    assert.ok(metresBetween(point, pin) < 655);
    assert.ok(Math.abs(pin.lng) <= 180);
  });
});

test('both names of the date line are one place, and the poles have cells', () => {
  assert.deepEqual(snapToCell({ lat: -44, lng: 180 }), snapToCell({ lat: -44, lng: -180 }));
  for (const pole of [90, -90].map((lat) => ({ lat, lng: 0 }))) {
    assert.ok(metresBetween(pole, snapToCell(pole)) < CELL_METRES);
  }
});

test('the pins of many sessions average to the centre of the cell', () => {
  const draws = fc.sample(fc.noBias(between(0, 1)), { seed: 6, numRuns: 2000 });
  const offsets = Array.from({ length: 1000 }, () => drawPinOffset(() => draws.pop()));
  const property = fc.property(between(-55, 70), between(-179, 179), (lat, lng) => {
    const cell = snapToCell({ lat, lng });
    const pins = offsets.map((offset) => movedBy(cell, offset));
    const meanOf = (axis) => pins.reduce((sum, pin) => sum + pin[axis], 0) / pins.length;
    assert.ok(metresBetween(cell, { lat: meanOf('lat'), lng: meanOf('lng') }) < 15);
  });
  fc.assert(property, { seed: 6 });
});
