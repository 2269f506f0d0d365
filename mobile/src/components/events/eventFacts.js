import { wallClockIn } from '@ski-buddy/rules';

/** The `{ date, time }` that clocks at the resort show when the event starts. */
export const startOf = ({ resort, startsAt }) => wallClockIn(resort, new Date(startsAt));

export const isOn = ({ state }) => state === 'open' || state === 'full';

/** Undefined where the host is withheld, as for a man looking at a women-only event. */
export const hostOf = ({ attendees, hostId }) => attendees.find(({ id }) => id === hostId);

/** A blocked rider holds a seat but is in no count, so a full event can show fewer than it holds. */
export const seatsOf = ({ going, capacity, state }) =>
  state === 'full' && going < capacity ? `${going} going` : `${going} of ${capacity} going`;
