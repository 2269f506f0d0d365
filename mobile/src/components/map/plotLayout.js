import { metresBetween } from '@ski-buddy/rules';

import { UNIT_METRES } from '../../utils/distance';

// The list has no radius, and one rider on another continent must not squeeze everyone else into
// the centre. So the plot is sized for the riders within a drive, and the rest sit on its rim.
const RINGS = [
  [1, 2],
  [2, 5],
  [3, 10],
  [5, 20],
  [10, 50],
].map((pair) => pair.map((units) => units * UNIT_METRES));
export const [, WIDEST] = RINGS.at(-1);

const radians = (degrees) => (degrees * Math.PI) / 180;

/** Clockwise from north, in radians. */
function bearing(from, to) {
  const [fromLat, toLat, apart] = [from.lat, to.lat, to.lng - from.lng].map(radians);
  return Math.atan2(
    Math.sin(apart) * Math.cos(toLat),
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(apart),
  );
}

/** Markers that would touch become one spot, where the first of them is. */
function gather(points, spotSize) {
  const spots = [];
  for (const { x, y, marker } of points) {
    const touched = spots.find((spot) => Math.hypot(spot.x - x, spot.y - y) < spotSize);
    if (touched) touched.markers.push(marker);
    else spots.push({ x, y, markers: [marker] });
  }
  return spots;
}

/** Range rings and spots around `origin`, in points from the centre, with north up. */
export function layOutPlot({ origin, markers, radius, spotSize }) {
  const measured = markers.map((marker) => ({ marker, metres: metresBetween(origin, marker) }));
  const near = measured.filter(({ metres }) => metres <= WIDEST);
  const ranges = RINGS.find(([, rim]) => near.every(({ metres }) => metres <= rim));
  // The square root gives the crowded middle more room.
  const reach = (metres) => radius * Math.sqrt(Math.min(metres / ranges.at(-1), 1));

  const points = measured.map(({ marker, metres }) => {
    const angle = bearing(origin, marker);
    return { marker, x: reach(metres) * Math.sin(angle), y: -reach(metres) * Math.cos(angle) };
  });
  return {
    rings: ranges.map((metres) => ({ metres, radius: reach(metres) })),
    farCount: markers.length - near.length,
    spots: gather(points, spotSize),
  };
}

export const ridersAt = (markers) => markers.reduce((sum, { riders }) => sum + riders, 0);
