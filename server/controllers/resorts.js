import { Refusal } from '../../rules/index.js';
import { mapPage, pageOfList } from '../models/pages.js';
import { readPasses } from '../services/bundledData.js';
import { createPlaceSearch } from '../services/placeSearch.js';
import { createResortSearch } from '../services/resortSearch.js';

export const PASSES = readPasses();

const searchesByEdition = new WeakMap();

async function latestSearches({ catalogue }) {
  const edition = await catalogue.latest();
  if (!searchesByEdition.has(edition)) {
    const resorts = [...edition.resorts.values()];
    searchesByEdition.set(edition, {
      resorts: createResortSearch(resorts),
      places: createPlaceSearch(resorts),
    });
  }
  return searchesByEdition.get(edition);
}

export const resortView = ({ id, name, country, region, lat, lng, timeZone, passIds }) => ({
  id,
  name,
  country,
  region,
  lat,
  lng,
  timeZone,
  passIds,
});

export const findResort = async ({ catalogue }, id) => (await catalogue.including([id])).get(id);

/** The resort that a field of the input names. */
export async function requireResort(world, id, field = 'resortId') {
  const resort = await findResort(world, id);
  if (!resort) throw Refusal.ofField(field, 'We do not know that resort.');
  return resort;
}

export async function requirePlace(world, id) {
  const place = await (await (await latestSearches(world)).places).placeById(id);
  if (!place) throw Refusal.ofField('fixedPlaceId', 'We do not know that place.');
  return place;
}

export async function showResort(world, _session, { id }) {
  const resort = await findResort(world, id);
  if (!resort) throw new Refusal('not_found');
  return resortView(resort);
}

export async function searchResorts(world, _session, { q, ...page }) {
  const { resorts } = await latestSearches(world);
  return mapPage(pageOfList(await resorts(q), page), resortView);
}

export async function searchPlaces(world, me, { q, ...page }) {
  const places = await (await latestSearches(world)).places;
  return pageOfList(await places.search(q, await findResort(world, me.homeResortId)), page);
}

export const listPasses = (_world, _session, page) => pageOfList(PASSES, page);

export const dataCredits = async () => [
  { text: 'Towns and villages: GeoNames, CC BY 4.0', url: 'https://www.geonames.org/' },
];
