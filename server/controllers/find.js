import { z } from 'zod';

import {
  countBits,
  INTERESTS,
  metresBetween,
  Refusal,
  slotAt,
  WINDOW_DAYS,
  windowFrom,
} from '../../rules/index.js';
import { cutPage, positionOf } from '../models/pages.js';
import { partnerIdsOf } from './chatAccess.js';
import { matcherFor, requireAllowedFilters } from './filters.js';
import { standingsWith } from './requestStates.js';
import { requireResort, resortView } from './resorts.js';
import { cardOf } from './riderViews.js';
import { interestBitsOf } from './rosters.js';
import { unlistedFor } from './visibility.js';

const SCORE_AND_ID = z.tuple([z.number(), z.string()]);
const SLOT_WEIGHT = INTERESTS.length + 1;
const PRO_WEIGHT = SLOT_WEIGHT * (2 * WINDOW_DAYS + 1);
const NEARBY = { metres: 100_000, searched: 8, shown: 3 };

/** The roster as one viewer may see it through their filters. */
async function openRoster(world, me, { resortId = me.homeResortId, ...filters }) {
  const resort = await requireResort(world, resortId);
  const roster = await world.rosterAt(resort);
  const now = world.clock.now();
  requireAllowedFilters(me, filters, now);

  const unlisted = new Set(unlistedFor(me).map((id) => roster.listings.get(id)));
  const matches = matcherFor(filters, now);
  const shows = (listing) => !unlisted.has(listing) && matches(listing.rider);
  return { ...roster, resort, shows, now };
}

function dayIndexIn({ today }, date = today) {
  const index = windowFrom(today).indexOf(date);
  if (index < 0)
    throw Refusal.ofField('date', `Choose one of the ${WINDOW_DAYS} days from ${today}.`);
  return index;
}

const ranksBefore = (score, id, [otherScore, otherId]) =>
  score > otherScore || (score === otherScore && id < otherId);

/** The best `count` of a day's riders after a position, in one pass and without a full sort. */
function topOfDay({ listings, shows }, dayIndex, scoreOf, after, count) {
  const top = [];
  for (const listing of listings.values()) {
    if (!slotAt(listing.fortnight, dayIndex)) continue;
    const score = scoreOf(listing);
    if (top.length === count && !ranksBefore(score, listing.id, top[count - 1])) continue;
    if (after && !ranksBefore(after[0], after[1], [score, listing.id])) continue;
    if (!shows(listing)) continue;

    const place = top.findLastIndex((held) => !ranksBefore(score, listing.id, held)) + 1;
    top.splice(place, 0, [score, listing.id, listing]);
    if (top.length > count) top.pop();
  }
  return top;
}

/** Paid riders first, then by half-days in common, then by interests in common, then by id. */
export async function findRiders(world, me, { date, limit, cursor, ...query }) {
  const roster = await openRoster(world, me, query);
  const dayIndex = dayIndexIn(roster, date);
  const myFortnight = roster.listings.get(me._id)?.fortnight ?? 0;
  const myInterests = interestBitsOf(me);
  const matchingSlotsOf = ({ fortnight }) => countBits(fortnight & myFortnight);
  const scoreOf = (listing) =>
    (listing.pro ? PRO_WEIGHT : 0) +
    matchingSlotsOf(listing) * SLOT_WEIGHT +
    countBits(listing.interestBits & myInterests);

  const top = topOfDay(roster, dayIndex, scoreOf, positionOf(cursor, SCORE_AND_ID), limit + 1);
  const { items, nextCursor } = cutPage(top, limit, ([score, id]) => [score, id]);
  const standingWith = await standingsWith(
    world,
    me,
    items.map(([, id]) => id),
  );

  return {
    today: roster.today,
    nextCursor,
    items: items.map(([, id, listing]) => ({
      ...cardOf(listing.rider, roster.now),
      slot: slotAt(listing.fortnight, dayIndex),
      visiting: slotAt(listing.visiting, dayIndex) !== null,
      fortnight: listing.fortnight,
      matchingSlots: matchingSlotsOf(listing),
      standing: standingWith(id),
    })),
  };
}

function countDays({ listings, shows, today }) {
  // Riders by day and by that day's two bits: none, morning, afternoon, all day.
  const tallies = new Int32Array(4 * WINDOW_DAYS);
  for (const listing of listings.values()) {
    if (!shows(listing)) continue;
    for (let rest = listing.fortnight, at = 0; rest; rest >>= 2, at += 4)
      tallies[at + (rest & 3)]++;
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
    .map((id) => roster.listings.get(id))
    .filter((listing) => listing && roster.shows(listing))
    .map(({ rider, fortnight }) => ({ ...cardOf(rider, roster.now), fortnight }));

  const { resort, today } = roster;
  return { resort: resortView(resort), today, days: countDays(roster), partners };
}

/** The closest other resorts that have riders on a date. */
export async function findNearbyResorts(
  world,
  me,
  { resortId = me.homeResortId, date, ...filters },
) {
  const origin = await requireResort(world, resortId);
  const resorts = await world.catalogue.including([]);
  const metresTo = new Map(
    [...resorts.values()]
      .filter((resort) => resort !== origin && Math.abs(resort.lat - origin.lat) < 1)
      .map((resort) => [resort.id, metresBetween(origin, resort)])
      .filter(([, metres]) => metres <= NEARBY.metres),
  );
  const usedIds = await world.db.RosterLog.distinct('_id', { _id: { $in: [...metresTo.keys()] } });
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
