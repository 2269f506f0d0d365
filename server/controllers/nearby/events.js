import {
  DAY,
  hostAgainAt,
  LIMITS,
  Refusal,
  spendRate,
  todayIn,
  weeklyReset,
  withOneMore,
} from '../../../rules/index.js';
import { isOn } from '../../models/events.js';
import { isCoarse } from '../../services/wordFilter.js';
import { zoneOf } from '../../services/zones.js';
import { createOnce } from '../shared/creation.js';
import { reminderTimeFor } from '../shared/reminders.js';
import { flagWords } from '../shared/reportQueue.js';
import { findResort, requireResort } from '../shared/resorts.js';
import { oneMoreChangeTo } from '../shared/throttles.js';
import { actingAs } from '../shared/transactions.js';
import { tellOfEdit } from './eventNews.js';
import { callOff, giveUpSeat, saveEvent } from './eventSeats.js';
import { mayAttend, requireEvent, viewEvent } from './eventViews.js';

async function checkDetails(tx, host, { resortId, startsAt, womenOnly }) {
  const now = tx.clock.now();
  if (resortId) await requireResort(tx, resortId);
  if (startsAt <= now) throw Refusal.ofField('startsAt', 'Choose a start time in the future.');
  if (startsAt - now > LIMITS.daysAhead * DAY) {
    throw Refusal.ofField('startsAt', 'An event must start within two years.');
  }
  if (!mayAttend(host, { womenOnly })) {
    throw new Refusal('women_only', { message: 'Only women can host women-only events.' });
  }
}

async function reminderOf(tx, { resortId, startsAt }) {
  const resort = await findResort(tx, resortId);
  return { remindAt: reminderTimeFor(resort, todayIn(resort, startsAt), tx.clock.now()) };
}

async function flagCoarseWords(tx, host, { _id, title, meetPoint }, written) {
  if (!isCoarse([written.title, written.meetPoint].join('\n'))) return;
  await flagWords(tx, host, { title, meetPoint }, { targetType: 'event', targetId: _id });
}

async function countHosting(tx, me) {
  const now = tx.clock.now();
  const tally = me.tallies.events;
  if (hostAgainAt(me, now)) throw new Refusal('limit_events');
  const events = withOneMore(tally, now, weeklyReset(tally, zoneOf(me), now));
  const rate = tx.rates.newEvents;
  const newEvents = spendRate(
    me.tallies.newEvents,
    rate,
    now,
    `You can create ${rate.max} events in a day.`,
  );
  await tx.db.riderWrites.saveTallies([{ _id: me._id, events, newEvents }]);
  tx.live.tell([me._id], 'me:update', {});
}

export async function hostEvent(world, caller, { clientId, ...input }) {
  const details = { ...input, startsAt: new Date(input.startsAt) };
  const { isNew, record } = await actingAs(world, [caller._id], (tx, me) =>
    createOnce(tx.db.events, me._id, clientId, async (clientKey) => {
      await checkDetails(tx, me, details);
      await countHosting(tx, me);
      const seats = { hostId: me._id, attendeeIds: [me._id] };
      const event = await tx.db.events.add({
        ...details,
        ...seats,
        ...(await reminderOf(tx, details)),
        clientKey,
      });
      await flagCoarseWords(tx, me, event, details);
      return event;
    }),
  );
  return { isNew, answer: await viewEvent(world, caller, record) };
}

/** Runs `work` on an event with nobody else changing it, and answers with the result. */
async function withEvent(world, caller, id, work) {
  const event = await world.locks.acquire(`event:${id}`, () =>
    actingAs(world, [caller._id], async (tx, me) => work(tx, me, await requireEvent(tx, me, id))),
  );
  return viewEvent(world, caller, event);
}

function requireOn({ clock }, event) {
  if (!isOn(event, clock.now())) throw new Refusal('event_over');
}

function requireHost(me, event) {
  if (event.hostId !== me._id) throw new Refusal('not_found');
}

export const joinEvent = (world, caller, { id }) =>
  withEvent(world, caller, id, (tx, me, event) => {
    if (!mayAttend(me, event)) throw new Refusal('women_only');
    requireOn(tx, event);
    if (event.attendeeIds.includes(me._id)) return event;
    if (event.state === 'full') throw new Refusal('event_full');
    return saveEvent(tx, event, { attendeeIds: [...event.attendeeIds, me._id] });
  });

export const leaveEvent = (world, caller, { id }) =>
  withEvent(world, caller, id, (tx, me, event) => {
    requireOn(tx, event);
    if (event.hostId === me._id) throw new Refusal('host_stays');
    return event.attendeeIds.includes(me._id) ? giveUpSeat(tx, event, me._id) : event;
  });

export const cancelEvent = (world, caller, { id }) =>
  withEvent(world, caller, id, (tx, me, event) => {
    requireHost(me, event);
    if (event.state === 'cancelled') return event;
    requireOn(tx, event);
    return callOff(tx, event);
  });

async function checkSeats(tx, { attendeeIds }, change) {
  if (change.capacity < attendeeIds.length) {
    throw Refusal.ofField('capacity', `${attendeeIds.length} riders are already going.`);
  }
  if (!change.womenOnly) return;
  const attendees = await tx.db.riders.byIds(attendeeIds);
  if (!attendees.every((rider) => mayAttend(rider, change))) {
    throw Refusal.ofField('womenOnly', 'This cannot be changed with the riders who have joined.');
  }
}

export const changeEvent = (world, caller, { id, ...input }) =>
  withEvent(world, caller, id, async (tx, me, event) => {
    requireHost(me, event);
    requireOn(tx, event);
    const asked = { ...input, ...(input.startsAt && { startsAt: new Date(input.startsAt) }) };
    const differing = Object.entries(asked).filter(
      ([field, value]) => value.valueOf() !== event[field].valueOf(),
    );
    if (differing.length === 0) return event;

    const change = Object.fromEntries(differing);
    await checkDetails(tx, me, change);
    await checkSeats(tx, event, change);
    const edited = { ...event, ...change };
    await flagCoarseWords(tx, me, edited, change);
    await tellOfEdit(tx, event, edited);
    return saveEvent(tx, event, {
      ...change,
      changes: oneMoreChangeTo(tx, event),
      ...(await reminderOf(tx, edited)),
    });
  });
