import { format } from 'date-fns/format';

import {
  dailyReset,
  fortnightOf,
  noonOf,
  slotLeftOf,
  usedOf,
  withOneMore,
} from '../../../rules/index.js';
import { zoneOf } from '../../services/zones.js';
import { postNotices } from '../shared/notices.js';
import { inTransaction } from '../shared/transactions.js';
import { canSee } from '../shared/visibility.js';
import { matcherFor } from './filters.js';

/** Each day on which a save made its rider free for a half-day that is new, and not yet over. */
const newsIn = (saves, today, now) =>
  saves
    .flatMap(({ rider, resort, changes }) =>
      changes.map(({ date, slot, was }) => {
        const [after, before] = [slotLeftOf({ date, slot }, resort, now), was].map((one) =>
          fortnightOf([{ date, slot: one }], today),
        );
        return { rider, date, bits: after & ~before };
      }),
    )
    .filter(({ bits }) => bits !== 0);

async function alertAt(world, resort, saves) {
  const { table, today } = await world.rosters.current(resort);
  const now = world.clock.now();
  const news = newsIn(saves, today, now);
  const anyBits = news.reduce((all, { bits }) => all | bits, 0);
  const concerned = [...table.subscribers].filter(({ fortnight }) => fortnight & anyBits);
  if (concerned.length === 0) return;

  const concernedIds = concerned.map(({ id }) => id);
  const dueIds = new Set(await world.db.riders.idsNotAlertedToday(concernedIds, now));
  const matches = new Map();
  for (const { id, rider, fortnight } of concerned.filter(({ id }) => dueIds.has(id))) {
    const passes = matcherFor(rider.alertFilters, now);
    const found = news.filter(
      (item) => item.bits & fortnight && item.rider._id !== id && passes(item.rider),
    );
    if (found.length > 0) matches.set(id, found);
  }
  if (matches.size > 0) await inTransaction(world, (tx) => alertOnceEach(tx, resort, matches));
}

async function alertOnceEach(tx, resort, matches) {
  const now = tx.clock.now();
  const subscribers = await tx.db.riders.byIds([...matches.keys()]);
  const alerts = subscribers
    .map((to) => ({ to, match: matches.get(to._id).find(({ rider }) => canSee(to, rider)) }))
    .filter(({ to, match }) => match && usedOf(to.tallies.alerts, now) === 0);
  if (alerts.length === 0) return;

  await tx.db.riderWrites.saveTallies(
    alerts.map(({ to: { _id, tallies, timeZone } }) => ({
      _id,
      alerts: withOneMore(
        tallies.alerts,
        now,
        dailyReset(tallies.alerts, zoneOf({ timeZone }), now),
      ),
    })),
  );
  await postNotices(
    tx,
    alerts.map(({ to, match: { rider, date } }) => ({
      riderId: to._id,
      kind: 'alert',
      aboutId: rider._id,
      resortId: resort.id,
      date,
      text: `A matching rider is free at ${resort.name} on ${format(noonOf(date), 'EEEE d MMMM')}.`,
    })),
  );
}

/** Alerts each subscriber who is free when one of these saves makes a matching rider free. */
export async function sendAlerts(world, saves) {
  for (const resort of new Set(saves.map((save) => save.resort))) {
    await alertAt(
      world,
      resort,
      saves.filter((save) => save.resort === resort),
    );
  }
}
