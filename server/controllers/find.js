import {
  countBits,
  filtersInUse,
  metresBetween,
  Refusal,
  slotAt,
  WINDOW_DAYS,
  windowFrom,
} from '../../rules/index.js';
import { cutPage, positionOf } from '../models/pages.js';
import { partnerIdsOf } from './chatAccess.js';
import { matcherFor, requireAllowedFilters } from './filters.js';
import { bestRiders, SCORE_AND_ID } from './ranking.js';
import { standingsWith } from './requestStates.js';
import { requireResort, resortView } from './resorts.js';
import { cardOf } from './riderViews.js';
import { interestBitsOf } from './rosters.js';
import { unlistedFor } from './visibility.js';

const NEARBY = { metres: 100_000, searched: 8, shown: 3 };

/** The roster as one viewer may see it through their filters. */
async function openRoster(world, me, { resortId = me.homeResortId, ...filters }) {
  const resort = await requireResort(world, resortId);
  const roster = await world.rosterAt(resort);
  const now = world.clock.now();
  requireAllowedFilters(me, filters, now);

  const { table, today } = roster;
  const unlistedRows = new Set(unlistedFor(me).map((id) => table.rowOf(id)));
  unlistedRows.delete(undefined);
  const matches = filtersInUse(filters).length > 0 && matcherFor(filters, now);
  const shows = (row) => !unlistedRows.has(row) && (!matches || matches(table.listings[row].rider));
  return { table, today, resort, shows, now };
}

function dayIndexIn({ today }, date = today) {
  const index = windowFrom(today).indexOf(date);
  if (index < 0)
    throw Refusal.ofField('date', `Choose one of the ${WINDOW_DAYS} days from ${today}.`);
  return index;
}

/** Paid riders first, then by half-days in common, then by interests in common, then by id. */
export async function findRiders(world, me, { date, limit, cursor, ...query }) {
  const roster = await openRoster(world, me, query);
  const dayIndex = dayIndexIn(roster, date);
  const mine = {
    fortnight: roster.table.get(me._id)?.fortnight ?? 0,
    interestBits: interestBitsOf(me),
  };

  const top = bestRiders(roster, dayIndex, mine, positionOf(cursor, SCORE_AND_ID), limit + 1);
  const { items, nextCursor } = cutPage(top, limit, ({ score, listing }) => [score, listing.id]);
  const standingWith = await standingsWith(
    world,
    me,
    items.map(({ listing }) => listing.id),
  );

  return {
    today: roster.today,
    nextCursor,
    items: items.map(({ listing }) =>
      cardOf(listing.rider, roster.now, {
        slot: slotAt(listing.fortnight, dayIndex),
        visiting: slotAt(listing.visiting, dayIndex) !== null,
        fortnight: listing.fortnight,
        matchingSlots: countBits(listing.fortnight & mine.fortnight),
        standing: standingWith(listing.id),
      }),
    ),
  };
}

function countDays({ table: { fortnights }, shows, today }) {
  // Riders by day and by that day's two bits: none, morning, afternoon, all day.
  const tallies = new Int32Array(4 * WINDOW_DAYS);
  for (let row = 0; row < fortnights.length; row += 1) {
    if (!shows(row)) continue;
    for (let day = 0; day < WINDOW_DAYS; day += 1) {
      tallies[4 * day + ((fortnights[row] >> (2 * day)) & 3)] += 1;
    }
  }
  return windowFrom(today).map((date, index) => {
    const [, am, pm, all] = tallies.subarray(4 * index);
    return { date, riders: am + pm + all, am: am + all, pm: pm + all };
  });
}

/** How many riders are free on each day and half-day, and which of my partners are. */
export async function showCompany(world, me, query) {
  const [roster, partnerIds] = await Promise.all([
    openRoster(world, me, query),
    partnerIdsOf(world, me),
  ]);
  const partners = partnerIds
    .map((id) => roster.table.rowOf(id))
    .filter((row) => row !== undefined && roster.shows(row))
    .map((row) => roster.table.listings[row])
    .map(({ rider, fortnight }) => cardOf(rider, roster.now, { fortnight }));

  const { resort, today } = roster;
  return { resort: resortView(resort), today, days: countDays(roster), partners };
}

/** The closest other resorts that have riders on a date. */
export async function findNearbyResorts(
  world,
  me,
  { resortId = me.homeResortId, date, ...filters },
) {
  requireAllowedFilters(me, filters, world.clock.now());
  const origin = await requireResort(world, resortId);
  const resorts = await world.catalogue.including([]);
  const metresTo = new Map(
    [...resorts.values()]
      .filter((resort) => resort !== origin && Math.abs(resort.lat - origin.lat) < 1)
      .map((resort) => [resort.id, metresBetween(origin, resort)])
      .filter(([, metres]) => metres <= NEARBY.metres),
  );
  const usedIds = await world.db.RosterLog.distinct('resortId', {
    resortId: { $in: [...metresTo.keys()] },
  });
  const closest = usedIds
    .sort((a, b) => metresTo.get(a) - metresTo.get(b))
    .slice(0, NEARBY.searched);

  const counted = closest.map(async (id) => {
    const roster = await openRoster(world, me, { ...filters, resortId: id });
    const day = countDays(roster).find((counts) => counts.date === (date ?? roster.today));
    const km = Math.round(metresTo.get(id) / 1000);
    return { resort: resortView(roster.resort), km, riders: day?.riders ?? 0 };
  });
  const items = (await Promise.all(counted)).filter(({ riders }) => riders > 0);
  return { items: items.slice(0, NEARBY.shown), nextCursor: null };
}
