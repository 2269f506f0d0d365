import { tellOfCancellation } from './eventNews.js';

/** Saves a change to an event that is on, and tells everyone who had or has a seat. */
export async function saveEvent({ db, live }, event, change) {
  const { attendeeIds, capacity } = { ...event, ...change };
  const update = { state: attendeeIds.length < capacity ? 'open' : 'full', ...change };
  await db.events.change(event._id, update);
  live.tell([...event.attendeeIds, ...attendeeIds], 'event:update', {
    id: event._id,
    state: update.state,
  });
  return { ...event, ...update };
}

export async function callOff(tx, event) {
  await tellOfCancellation(tx, event);
  return saveEvent(tx, event, { state: 'cancelled' });
}

export const giveUpSeat = (tx, event, riderId) =>
  saveEvent(tx, event, { attendeeIds: event.attendeeIds.filter((id) => id !== riderId) });

/** Takes a rider out of the events that match, and cancels those of them that the rider hosts. */
export async function leaveEvents(tx, riderId, having) {
  for (const event of await tx.db.events.onWith(riderId, tx.clock.now(), having)) {
    await (event.hostId === riderId ? callOff(tx, event) : giveUpSeat(tx, event, riderId));
  }
}

export async function closePastEvents({ db, live, clock }) {
  let event;
  while ((event = await db.events.closeOneEnded(clock.now()))) {
    live.tell(event.attendeeIds, 'event:update', { id: event._id, state: 'past' });
  }
}
