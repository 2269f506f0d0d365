import { metresBetween } from '../../../rules/index.js';
import { indexPlaces, nearestFirst, nearestMatches } from './placeIndex.js';
import { MAX_MATCHES, wordsOf } from './searchText.js';
import { indexedTowns } from './towns.js';

const MAX_WORDS = 8;
const SAME_PLACE_METRES = 10_000;
const ANY_NAME = { name: [''], area: [] };

export const placeOf = ({ id, name, country, region, lat, lng }) => ({
  id,
  name,
  country,
  region,
  lat,
  lng,
});

function indexedResorts(resorts) {
  const places = resorts.map(placeOf);
  const byId = new Map(places.map((place) => [place.id, place]));
  return {
    index: indexPlaces(resorts),
    placeAt: (row) => places[row],
    placeById: (id) => byId.get(id),
  };
}

/** Ways to read a query, likeliest first: all a name, a name and then its area, then with a typo. */
function* readingsOf(words) {
  for (const hasTypo of [false, true]) {
    for (let length = words.length; length > 0; length -= 1) {
      yield { name: words.slice(0, length), area: words.slice(length), hasTypo };
    }
  }
}

function nearestPlaces(sources, reading, near) {
  return sources
    .flatMap(({ index, placeAt }) =>
      nearestMatches(index, reading, near).map((match) => ({ ...match, placeAt })),
    )
    .sort(nearestFirst)
    .slice(0, MAX_MATCHES)
    .map(({ row, placeAt }) => placeAt(row));
}

/** Vail the town would look just like Vail the resort in a list. */
function withoutTwinTowns(places, { placeById }) {
  const resorts = places.filter(({ id }) => placeById(id));
  const isTwin = (town) =>
    resorts.some((it) => it.name === town.name && metresBetween(it, town) < SAME_PLACE_METRES);
  return places.filter((place) => placeById(place.id) || !isTwin(place));
}

/** The places that a rider can choose as a fixed spot: every resort, town and village. */
export function createPlaceSearch(allResorts) {
  const resorts = indexedResorts(allResorts);

  return {
    /** The matches nearest to `near` come first. No text gives the nearest resorts. */
    async search(query, near) {
      if (!query.trim()) return nearestPlaces([resorts], ANY_NAME, near);

      const sources = [resorts, await indexedTowns()];
      for (const reading of readingsOf(wordsOf(query).slice(0, MAX_WORDS))) {
        const places = nearestPlaces(sources, reading, near);
        if (places.length > 0) return withoutTwinTowns(places, resorts);
      }
      return [];
    },
    placeById: async (id) => resorts.placeById(id) ?? (await indexedTowns()).placeById(id),
  };
}
