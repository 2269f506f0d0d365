import {
  dailyReset,
  endOfRide,
  fortnightOf,
  MINUTE,
  slotLeftOf,
  usedOf,
  withOneMore,
} from '../../../rules/index.js';
import { zoneOf } from '../../services/zones.js';
import { couldAsk } from '../requests/requests.js';
import { retractNews, tellNews } from '../shared/news.js';
import { inTransaction } from '../shared/transactions.js';
import { dayWords } from '../shared/words.js';
import { matcherFor } from './filters.js';

const REFUND_WITHIN = 10 * MINUTE;

/** Each day on which a save made its rider free for a half-day that is new, still marked and not over. */
function newsIn(saves, { table, today }, now) {
  const bitsOf = (date, slot) => fortnightOf([{ date, slot }], today);
  return saves
    .flatMap(({ rider, resort, changes }) =>
      changes.map(({ date, slot, was }) => {
        const left = slotLeftOf({ date, slot }, resort, now);
        const stillFree = table.get(rider._id)?.fortnight ?? 0;
        return {
          rider,
          date,
          slot: left,
          bits: bitsOf(date, left) & ~bitsOf(date, was) & stillFree,
        };
      }),
    )
    .filter(({ bits }) => bits !== 0);
}

/** Takes back the alerts for days that are cleared again. One that reached nobody is not counted. */
async function retractClearedAlerts(world, resort, saves, { table, today }) {
  const isCleared = ({ aboutId, date }) =>
    date >= today && !(fortnightOf([{ date, slot: 'all' }], today) & table.get(aboutId)?.fortnight);
  const alerts = await world.db.notices.alertsAbout(saves.map(({ rider }) => rider._id));
  const cleared = alerts.filter((alert) => alert.resortId === resort.id && isCleared(alert));
  if (cleared.length === 0) return;

  await inTransaction(world, async (tx) => {
    for (const { _id } of cleared) await retractNews(tx, { _id });
    const unheard = cleared.filter(
      ({ read, mailed, wasPresent }) => !read && !mailed && !wasPresent,
    );
    const spentToday = unheard.filter(
      ({ createdAt }) => tx.clock.now() - createdAt < REFUND_WITHIN,
    );
    await tx.db.riderWrites.saveTallies(
      spentToday.map(({ riderId }) => ({ _id: riderId, alerts: null })),
    );
  });
}

/** The first of these matches whose rider the subscriber could ask. */
async function firstAskable(tx, subscriber, matches) {
  for (const match of matches) {
    if (await couldAsk(tx, subscriber, await tx.db.riders.byId(match.rider._id))) return match;
  }
}

async function alertAt(world, resort, saves) {
  const roster = await world.rosters.current(resort, 'area');
  await retractClearedAlerts(world, resort, saves, roster);
  const now = world.clock.now();
  const news = newsIn(saves, roster, now);
  const anyBits = news.reduce((all, { bits }) => all | bits, 0);
  const concerned = [...roster.table.subscribers].filter(({ fortnight }) => fortnight & anyBits);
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
  const alerts = [];
  for (const to of subscribers.filter(({ tallies }) => usedOf(tallies.alerts, now) === 0)) {
    const match = await firstAskable(tx, to, matches.get(to._id));
    if (match) alerts.push({ to, match });
  }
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
  await tellNews(
    tx,
    alerts.map(({ to, match: { rider, date, slot } }) => ({
      riderId: to._id,
      kind: 'alert',
      aboutId: rider._id,
      resortId: resort.id,
      date,
      text: `A matching rider is free at ${resort.name} on ${dayWords(date)}.`,
      mailUntil: endOfRide({ date, slot }, resort),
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
