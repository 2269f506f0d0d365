export const CELL_METRES = 500;
export const MAX_PIN_OFFSET_METRES = 300;
export const EARTH_RADIUS_METRES = 6_371_008.8;

const RADIANS_PER_DEGREE = Math.PI / 180;
const METRES_PER_DEGREE = EARTH_RADIUS_METRES * RADIANS_PER_DEGREE;
const ROWS = Math.round((180 * METRES_PER_DEGREE) / CELL_METRES);

const metresPerDegreeEast = (lat) => METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
const wrapLongitude = (lng) => ((((lng + 180) % 360) + 360) % 360) - 180;

/** The middle of the part that holds `value`, with -reach to +reach cut into equal parts. */
function middleOfPart(value, reach, parts) {
  const size = (2 * reach) / parts;
  const index = Math.min(Math.floor((value + reach) / size), parts - 1);
  return (index + 0.5) * size - reach;
}

/** The centre of the grid cell. Each row has its own count of cells, so all are 500 m wide. */
export function snapToCell(point) {
  const lat = middleOfPart(point.lat, 90, ROWS);
  const columns = Math.round((360 * metresPerDegreeEast(lat)) / CELL_METRES);
  return { lat, lng: middleOfPart(wrapLongitude(point.lng), 180, columns) };
}

/** An offset in metres, spread evenly over a disc. `random` returns a number in [0, 1). */
export function drawPinOffset(random) {
  const distance = MAX_PIN_OFFSET_METRES * Math.sqrt(random());
  const bearing = 2 * Math.PI * random();
  return { north: distance * Math.cos(bearing), east: distance * Math.sin(bearing) };
}

export const movedBy = ({ lat, lng }, { north, east }) => ({
  lat: Math.max(-90, Math.min(90, lat + north / METRES_PER_DEGREE)),
  lng: wrapLongitude(lng + east / metresPerDegreeEast(lat)),
});

/** Haversine distance. */
export function metresBetween(one, other) {
  const haversine = (degrees) => Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
  const cosines = Math.cos(one.lat * RADIANS_PER_DEGREE) * Math.cos(other.lat * RADIANS_PER_DEGREE);
  const chord = haversine(other.lat - one.lat) + cosines * haversine(other.lng - one.lng);
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.min(1, Math.sqrt(chord)));
}
