import { createResortSearch } from './resortSearch.js';

const toPlace = ({ id, name, country, region, lat, lng }) => ({
  id,
  name,
  country,
  region,
  lat,
  lng,
});

/** The places that a rider can choose as a fixed spot. */
export function createPlaceSearch(resorts) {
  const searchResorts = createResortSearch(resorts);
  const places = new Map(resorts.map((resort) => [resort.id, toPlace(resort)]));
  return {
    search: async (query) => searchResorts(query).map(toPlace),
    placeById: async (id) => places.get(id),
  };
}
