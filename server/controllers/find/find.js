import { z } from 'zod';

import {
  countBits,
  fortnightOf,
  LIFETIMES,
  Refusal,
  slotAt,
  WINDOW_DAYS,
  windowFrom,
} from '../../../rules/index.js';
import { cutPage, positionOf } from '../../models/pages.js';
import { resortIdsInScope } from '../../services/bundledData.js';
import { interestBitsOf } from '../calendar/rosters.js';
import { standingsWith } from '../requests/standings.js';
import { guardListing } from '../shared/harvest.js';
import { requireResort } from '../shared/resorts.js';
import { cardTextOf } from '../shared/riderViews.js';
import { firstFound, sightOf } from '../shared/visibility.js';
import { rosterSeenBy } from './filters.js';
import { bestRiders, SCORE_AND_ID } from './ranking.js';

/** What both lists start from: the roster as I see it, the day in it, and my own days. */
async function lookAt(world, me, { resortId = me.homeResortId, ...query }) {
  const resort = await requireResort(world, resortId);
  await guardListing(world, me, resortId, query);
  const [roster, sight, resorts] = await Promise.all([
    world.rosters.current(resort, query.scope),
    sightOf(world, me),
    world.catalogue.including([]),
  ]);

  const { today } = roster;
  const date = query.date ?? today;
  const dayIndex = windowFrom(today).indexOf(date);
  if (dayIndex < 0)
    throw Refusal.ofField('date', `Choose one of the ${WINDOW_DAYS} days from ${today}.`);
  const now = world.clock.now();
  return {
    resortId,
    sight,
    now,
    date,
    dayIndex,
    seen: rosterSeenBy(sight, roster, query, now),
    myFortnight: roster.table.get(me._id)?.fortnight ?? 0,
    nameIfOther: (id) => (id === resortId ? undefined : resorts.get(id).name),
  };
}

/** Paid riders first, then by half-days in common, then by interests in common, then by id. */
export async function findRiders(world, me, query) {
  const { limit, cursor, slot = 'all' } = query;
  const { sight, seen, now, date, dayIndex, myFortnight, nameIfOther } = await lookAt(
    world,
    me,
    query,
  );
  const mine = { fortnight: myFortnight, interestBits: interestBitsOf(me) };
  const wanted = fortnightOf([{ date, slot }], seen.today);
  const top = bestRiders(seen, wanted, mine, positionOf(cursor, SCORE_AND_ID), limit + 1);
  const { items, nextCursor } = cutPage(top, limit, ({ score, listing }) => [score, listing.id]);
  const standingWith = await standingsWith(
    world,
    sight,
    items.map(({ listing }) => listing.rider),
  );

  function cardFor({ listing: { id, rider, fortnight, stays } }) {
    const { resortId, visiting } = stays.find((stay) => stay.fortnight & wanted);
    return cardTextOf(rider, now, {
      resortId,
      resortName: nameIfOther(resortId),
      slot: slotAt(fortnight, dayIndex),
      visiting: slotAt(visiting, dayIndex) !== null,
      fortnight,
      matchingSlots: countBits(fortnight & myFortnight),
      standing: standingWith(id),
    });
  }
  return { today: seen.today, nextCursor, items: items.map(cardFor) };
}

export async function findLocals(world, me, query) {
  const { limit, cursor, scope } = query;
  const { resortId, sight, seen, now, dayIndex, myFortnight, nameIfOther } = await lookAt(
    world,
    me,
    query,
  );
  const fortnightFor = ({ _id }) => seen.table.get(_id)?.fortnight ?? 0;
  const among = {
    resortIds: resortIdsInScope(resortId, scope),
    seenSince: new Date(now - LIFETIMES.local),
    afterId: positionOf(cursor, z.string()),
  };
  const found = await firstFound(
    world,
    (rider) => !slotAt(fortnightFor(rider), dayIndex) && seen.shows({ rider }),
    limit + 1,
    // Many are free that day, so twice as many usually saves a second look.
    (count) => world.db.riders.locals(among, 2 * count),
  );
  const { items, nextCursor } = cutPage(
    found.map(({ rider }) => rider),
    limit,
    ({ _id }) => _id,
  );
  const standingWith = await standingsWith(world, sight, items);

  const cardFor = (rider) =>
    cardTextOf(rider, now, {
      resortId: rider.homeResortId,
      resortName: nameIfOther(rider.homeResortId),
      fortnight: fortnightFor(rider),
      matchingSlots: countBits(fortnightFor(rider) & myFortnight),
      standing: standingWith(rider._id),
    });
  return { nextCursor, items: items.filter(({ _id }) => !standingWith(_id).closed).map(cardFor) };
}
