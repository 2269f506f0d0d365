import { countBits, Refusal, slotAt, WINDOW_DAYS, windowFrom } from '../../../rules/index.js';
import { cutPage, positionOf } from '../../models/pages.js';
import { interestBitsOf } from '../calendar/rosters.js';
import { standingsWith } from '../requests/requestStates.js';
import { requireResort } from '../shared/resorts.js';
import { cardTextOf } from '../shared/riderViews.js';
import { rosterSeenBy } from './filters.js';
import { bestRiders, SCORE_AND_ID } from './ranking.js';

function dayIndexIn({ today }, date = today) {
  const index = windowFrom(today).indexOf(date);
  if (index < 0) {
    throw Refusal.ofField('date', `Choose one of the ${WINDOW_DAYS} days from ${today}.`);
  }
  return index;
}

function rankPage(me, roster, { date, limit, cursor, ...filters }, now) {
  const seen = rosterSeenBy(me, roster, filters, now);
  const dayIndex = dayIndexIn(roster, date);
  const mine = {
    fortnight: roster.table.get(me._id)?.fortnight ?? 0,
    interestBits: interestBitsOf(me),
  };
  const top = bestRiders(seen, dayIndex, mine, positionOf(cursor, SCORE_AND_ID), limit + 1);
  const { items, nextCursor } = cutPage(top, limit, ({ score, listing }) => [score, listing.id]);
  const listings = items.map(({ listing }) => listing);
  return { listings, ids: listings.map(({ id }) => id), nextCursor, dayIndex, mine };
}

/** Paid riders first, then by half-days in common, then by interests in common, then by id. */
export async function findRiders(world, me, { resortId = me.homeResortId, ...query }) {
  const resort = await requireResort(world, resortId);

  // Ranking the unchecked roster first lets the standings be fetched while the roster is checked.
  // If the roster has changed, the page is ranked again.
  const unchecked = await world.rosters.unchecked(resort);
  const draft = rankPage(me, unchecked, query, world.clock.now());
  const [roster, draftStandings] = await Promise.all([
    world.rosters.current(resort),
    standingsWith(world, me, draft.ids),
  ]);

  const now = world.clock.now();
  const { listings, ids, nextCursor, dayIndex, mine } =
    roster === unchecked ? draft : rankPage(me, roster, query, now);
  const hasNewcomer = ids !== draft.ids && ids.some((id) => !draft.ids.includes(id));
  const standingWith = hasNewcomer ? await standingsWith(world, me, ids) : draftStandings;

  return {
    today: roster.today,
    nextCursor,
    items: listings.map(({ id, rider, fortnight, visiting }) =>
      cardTextOf(rider, now, {
        slot: slotAt(fortnight, dayIndex),
        visiting: slotAt(visiting, dayIndex) !== null,
        fortnight,
        matchingSlots: countBits(fortnight & mine.fortnight),
        standing: standingWith(id),
      }),
    ),
  };
}
