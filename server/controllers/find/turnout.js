import { metresBetween, windowFrom } from '../../../rules/index.js';
import { resortIdsInScope } from '../../services/bundledData.js';
import { requireResort, resortView } from '../shared/resorts.js';
import { cardOf } from '../shared/riderViews.js';
import { sightOf } from '../shared/visibility.js';
import { requireAllowedFilters, rosterSeenBy } from './filters.js';

const NEARBY = { metres: 100_000, searchedAtOnce: 8, shown: 3 };

function countDays({ table, hidden, today }, slot) {
  return table.countSlotsWithout(hidden()).map(({ am, pm, all }, day) => ({
    date: windowFrom(today)[day],
    riders: all + ({ am, pm }[slot] ?? am + pm),
    am: am + all,
    pm: pm + all,
  }));
}

/** How many riders are free on each day and half-day, and which of my partners are. */
export async function showTurnout(world, me, { resortId = me.homeResortId, ...filters }) {
  const resort = await requireResort(world, resortId);
  const [whole, sight] = await Promise.all([
    world.rosters.current(resort, filters.scope),
    sightOf(world, me),
  ]);
  const now = world.clock.now();
  const roster = rosterSeenBy(sight, whole, filters, now);
  const partners = [...sight.ties]
    .flatMap(([id, { state }]) => (state === 'accepted' && roster.table.get(id)) || [])
    .filter(roster.shows)
    .map(({ rider, fortnight }) => cardOf(rider, now, { fortnight }));

  return {
    resort: resortView(resort, now),
    today: roster.today,
    days: countDays(roster, filters.slot),
    partners,
  };
}

/** The closest other resorts that have riders on a date. */
export async function findNearbyResorts(
  world,
  me,
  { resortId = me.homeResortId, date, ...filters },
) {
  const now = world.clock.now();
  requireAllowedFilters(me, filters, now);
  const origin = await requireResort(world, resortId);
  const resorts = await world.catalogue.including([]);
  const metresTo = new Map(
    [...resorts.values()]
      .filter((resort) => Math.abs(resort.lat - origin.lat) < 1)
      .map((resort) => [resort.id, metresBetween(origin, resort)])
      .filter(([, metres]) => metres <= NEARBY.metres),
  );
  const usedIds = await world.db.rosterLog.usedResortIdsAmong([...metresTo.keys()]);
  const sight = await sightOf(world, me);
  const placeOf = (id) => resortIdsInScope(id, filters.scope)[0];
  // An area is offered once, by its nearest resort.
  const unsearched = [resortId, ...usedIds.sort((a, b) => metresTo.get(a) - metresTo.get(b))]
    .filter((id, index, ids) => ids.findIndex((other) => placeOf(other) === placeOf(id)) === index)
    .slice(1);

  async function countAt(id) {
    const resort = resorts.get(id);
    const roster = rosterSeenBy(
      sight,
      await world.rosters.current(resort, filters.scope),
      filters,
      now,
    );
    const day = countDays(roster, filters.slot).find(
      (counts) => counts.date === (date ?? roster.today),
    );
    const km = Math.round(metresTo.get(id) / 1000);
    return { resort: resortView(resort, now), km, riders: day?.riders ?? 0 };
  }

  const items = [];
  while (items.length < NEARBY.shown && unsearched.length > 0) {
    const counted = await Promise.all(unsearched.splice(0, NEARBY.searchedAtOnce).map(countAt));
    items.push(...counted.filter(({ riders }) => riders > 0));
  }
  return { items: items.slice(0, NEARBY.shown), nextCursor: null };
}
