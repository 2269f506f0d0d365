import { format } from 'date-fns/format';

import {
  dailyReset,
  fortnightOf,
  noonOf,
  perksOf,
  usedOf,
  withOneMore,
} from '../../rules/index.js';
import { inBatches } from '../services/batches.js';
import { matcherFor } from './filters.js';
import { postNotices } from './notices.js';
import { inTransaction } from './transactions.js';
import { canSee } from './visibility.js';

const notAlertedToday = (now) => ({ 'tallies.alerts.resetAt': { $not: { $gt: now } } });

/** For each subscriber at the resort, the saves with a mark that meets one of their half-days. */
async function matchesAt(world, resort, saves) {
  const { listings, today } = await world.rosterAt(resort);
  const now = world.clock.now();
  const news = saves.flatMap(({ rider, marks }) =>
    marks.map((mark) => ({ rider, resort, date: mark.date, bits: fortnightOf([mark], today) })),
  );

  const matches = [];
  for (const { id, rider: subscriber, fortnight } of listings.values()) {
    if (!subscriber.alertsOn || !perksOf(subscriber, now).alerts) continue;
    const passes = matcherFor(subscriber.alertFilters, now);
    const found = news.filter(
      ({ rider, bits }) => bits & fortnight && rider._id !== id && passes(rider),
    );
    if (found.length > 0) matches.push([id, found]);
  }
  return new Map(matches);
}

async function alertOnceEach(tx, subscriberIds, matches) {
  const now = tx.clock.now();
  const subscribers = await tx.db.User.find(
    { _id: { $in: subscriberIds } },
    'timeZone hiddenIds tallies',
  );
  const alerts = subscribers
    .map((to) => ({ to, match: matches.get(to._id).find(({ rider }) => canSee(to, rider)) }))
    .filter(({ to, match }) => match && usedOf(to.tallies.alerts, now) === 0);
  if (alerts.length === 0) return;

  await tx.db.User.bulkWrite(
    alerts.map(({ to: { _id, tallies, timeZone } }) => {
      const tally = withOneMore(tallies.alerts, now, dailyReset(tallies.alerts, timeZone, now));
      return { updateOne: { filter: { _id }, update: { 'tallies.alerts': tally } } };
    }),
  );
  await postNotices(
    tx,
    alerts.map(({ to, match: { rider, resort, date } }) => ({
      riderId: to._id,
      kind: 'alert',
      aboutId: rider._id,
      resortId: resort.id,
      date,
      text: `A matching rider is free at ${resort.name} on ${format(noonOf(date), 'EEEE d MMMM')}.`,
    })),
  );
}

/** A function that takes `{ rider, resort, marks }` after a save, and alerts whom it concerns. */
export const createAlerts = (world) =>
  inBatches(async (saves) => {
    const withMarks = saves.filter(({ marks }) => marks.some(({ slot }) => slot));
    for (const resort of new Set(withMarks.map((save) => save.resort))) {
      const here = withMarks.filter((save) => save.resort === resort);
      const matches = await matchesAt(world, resort, here);
      if (matches.size === 0) continue;

      const dueIds = await world.db.User.distinct('_id', {
        _id: { $in: [...matches.keys()] },
        ...notAlertedToday(world.clock.now()),
      });
      if (dueIds.length > 0) await inTransaction(world, (tx) => alertOnceEach(tx, dueIds, matches));
    }
    return [];
  });
