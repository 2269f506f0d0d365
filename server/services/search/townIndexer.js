// A process of its own, which towns.js starts. It sends the index and ends.
import { indexPlaces } from './placeIndex.js';
import { readTowns } from './towns.js';

const towns = readTowns();

process.send({
  index: indexPlaces(towns),
  names: towns.map(({ name }) => name),
  lats: Float64Array.from(towns, ({ lat }) => lat),
  lngs: Float64Array.from(towns, ({ lng }) => lng),
});
