import { countBits, Refusal, slotAt, WINDOW_DAYS, windowFrom } from '../../../rules/index.js';
import { cutPage, positionOf } from '../../models/pages.js';
import { interestBitsOf } from '../calendar/rosters.js';
import { standingsWith } from '../requests/standings.js';
import { guardListing } from '../shared/harvest.js';
import { requireResort } from '../shared/resorts.js';
import { cardTextOf } from '../shared/riderViews.js';
import { sightOf } from '../shared/visibility.js';
import { rosterSeenBy } from './filters.js';
import { bestRiders, SCORE_AND_ID } from './ranking.js';

function dayIndexIn({ today }, date = today) {
  const index = windowFrom(today).indexOf(date);
  if (index < 0) {
    throw Refusal.ofField('date', `Choose one of the ${WINDOW_DAYS} days from ${today}.`);
  }
  return index;
}

function rankPage(sight, roster, { date, limit, cursor, ...filters }, now) {
  const me = sight.viewer;
  const seen = rosterSeenBy(sight, roster, filters, now);
  const dayIndex = dayIndexIn(roster, date);
  const mine = {
    fortnight: roster.table.get(me._id)?.fortnight ?? 0,
    interestBits: interestBitsOf(me),
  };
  const top = bestRiders(seen, dayIndex, mine, positionOf(cursor, SCORE_AND_ID), limit + 1);
  const { items, nextCursor } = cutPage(top, limit, ({ score, listing }) => [score, listing.id]);
  const listings = items.map(({ listing }) => listing);
  return { listings, nextCursor, dayIndex, mine };
}

/** Paid riders first, then by half-days in common, then by interests in common, then by id. */
export async function findRiders(world, me, { resortId = me.homeResortId, ...query }) {
  const resort = await requireResort(world, resortId);

  await guardListing(world, me, resortId, query);
  const [roster, sight] = await Promise.all([world.rosters.current(resort), sightOf(world, me)]);

  const now = world.clock.now();
  const { listings, nextCursor, dayIndex, mine } = rankPage(sight, roster, query, now);
  const standingWith = await standingsWith(
    world,
    sight,
    listings.map(({ rider }) => rider),
  );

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
