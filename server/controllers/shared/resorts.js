import { Refusal } from '../../../rules/index.js';
import { mapPage, pageOfList } from '../../models/pages.js';
import { AREAS, linkedIdsOf, readPasses } from '../../services/bundledData.js';
import { createPlaceSearch, placeOf } from '../../services/search/placeSearch.js';
import { createResortSearch } from '../../services/search/resortSearch.js';
import { offsetsAround } from '../../services/zones.js';

export const PASSES = readPasses();

const GEONAMES_CREDIT = {
  text: 'Towns and villages: GeoNames, CC BY 4.0',
  url: 'https://www.geonames.org/',
};
const OPENSKIMAP_CREDIT = {
  text: 'Ski areas: © OpenStreetMap contributors, OpenSkiMap.org, Skimap.org and Who’s On First, ODbL',
  url: 'https://openskimap.org/',
};

/** Builds something from the resorts when it is first needed, and again once they have changed. */
function fromLatestResorts(build) {
  const built = new WeakMap();
  return async ({ catalogue }) => {
    const edition = await catalogue.latest();
    if (!built.has(edition)) built.set(edition, build([...edition.resorts.values()]));
    return built.get(edition);
  };
}

const resortSearchOf = fromLatestResorts(createResortSearch);
const placeSearchOf = fromLatestResorts(createPlaceSearch);

const areaView = (area) => (area ? { id: area.id, name: area.name } : null);

export const resortView = (resort, now) =>
  Object.assign(placeOf(resort), {
    timeZone: resort.timeZone,
    utcOffsets: offsetsAround(resort, now),
    passIds: resort.passIds,
    area: areaView(AREAS.get(resort.id)),
    linkedIds: linkedIdsOf(resort.id),
  });

export const findResort = async ({ catalogue }, id) => (await catalogue.including([id])).get(id);

/** The resort that a field of the input names. */
export async function requireResort(world, id, field = 'resortId') {
  const resort = await findResort(world, id);
  if (!resort) throw Refusal.ofField(field, 'We do not know that resort.');
  return resort;
}

export async function requirePlace(world, id) {
  const places = await placeSearchOf(world);
  const place = await places.placeById(id);
  if (!place) throw Refusal.ofField('fixedPlaceId', 'We do not know that place.');
  return place;
}

export async function showResort(world, _session, { id }) {
  const resort = await findResort(world, id);
  if (!resort) throw new Refusal('not_found');
  return resortView(resort, world.clock.now());
}

export async function searchResorts(world, _session, { q, ...page }) {
  const search = await resortSearchOf(world);
  return mapPage(pageOfList(search(q), page), (resort) => resortView(resort, world.clock.now()));
}

export async function searchPlaces(world, me, { q, ...page }) {
  const places = await placeSearchOf(world);
  return pageOfList(await places.search(q, await findResort(world, me.homeResortId)), page);
}

export const listPasses = (_world, _session, page) => pageOfList(PASSES, page);

export async function dataCredits({ catalogue }) {
  const { hasImports } = await catalogue.latest();
  return hasImports ? [GEONAMES_CREDIT, OPENSKIMAP_CREDIT] : [GEONAMES_CREDIT];
}
