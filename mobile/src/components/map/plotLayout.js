import { metresBetween } from '@ski-buddy/rules';

import { UNIT_METRES } from '../../utils/distance';

// The list has no radius, so distance is drawn on a logarithmic scale: one rider on another
// continent must not squeeze everyone else into the centre.

const RINGS = [
  [1, 2],
  [2, 5],
  [2, 10],
  [5, 20],
  [5, 50],
  [10, 100],
  [20, 500],
  [50, 2000],
  [100, 20_100],
].map((pair) => pair.map((units) => units * UNIT_METRES));

const radians = (degrees) => (degrees * Math.PI) / 180;

/** Clockwise from north, in radians. */
function bearing(from, to) {
  const [fromLat, toLat, apart] = [from.lat, to.lat, to.lng - from.lng].map(radians);
  return Math.atan2(
    Math.sin(apart) * Math.cos(toLat),
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(apart),
  );
}

/** Pins that would touch become one spot, where the first of them is. */
function gather(points, spotSize) {
  const spots = [];
  for (const { x, y, pin } of points) {
    const touched = spots.find((spot) => Math.hypot(spot.x - x, spot.y - y) < spotSize);
    if (touched) touched.pins.push(pin);
    else spots.push({ x, y, pins: [pin] });
  }
  return spots;
}

/** Range rings and spots around `origin`, in points from the centre, with north up. */
export function layOutPlot({ origin, pins, radius, spotSize }) {
  const measured = pins.map((pin) => ({ pin, metres: metresBetween(origin, pin) }));
  const farthest = measured.reduce((most, { metres }) => Math.max(most, metres), 0);
  const ranges = RINGS.find(([, outer]) => farthest <= outer);
  const stretch = (metres) => Math.log1p(metres / UNIT_METRES);
  const reach = (metres) => (radius * stretch(metres)) / stretch(ranges[1]);

  const points = measured.map(({ pin, metres }) => {
    const angle = bearing(origin, pin);
    return { pin, x: reach(metres) * Math.sin(angle), y: -reach(metres) * Math.cos(angle) };
  });
  return {
    rings: ranges.map((metres) => ({ metres, radius: reach(metres) })),
    spots: gather(points, spotSize),
  };
}
