import { dayWords, hourWords, SLOT_WORDS, whenWords } from '../shared/words.js';

// What a rider did to a ride, as a sentence that follows their name. Each ride has its `resort`.

/** Saturday 13 February, 9:30, at Zermatt */
export const rideWords = (ride) => `${whenWords(ride)}, at ${ride.resort.name}`;

function moveWords(before, after) {
  const [day, was, is] = [dayWords(after.date), hourWords(before), hourWords(after)];
  if (before.date !== after.date)
    return `moved the ride from ${whenWords(before)} to ${whenWords(after)}`;
  if (was !== is) return `moved ${day} from ${was} to ${is}`;
  if (before.slot === after.slot) return `changed the ride on ${whenWords(after)}`;
  return `changed ${day} from ${SLOT_WORDS[before.slot]} to ${SLOT_WORDS[after.slot]}`;
}

/** The words for a proposal, or with `before` for a change. `forMail` holds no meeting point. */
export function proposalWords(before, after) {
  const meeting = after.meetPoint ? ` Meeting point: ${after.meetPoint}` : '';
  if (!before) {
    const forMail = `proposed ${rideWords(after)}.`;
    return { full: forMail + meeting, forMail };
  }

  const instead = before.resortId === after.resortId ? '' : ` instead of ${before.resort.name}`;
  const moved = `${moveWords(before, after)}, at ${after.resort.name}${instead}.`;
  if (before.meetPoint === after.meetPoint) return { full: moved, forMail: moved };
  const was = before.meetPoint ? ` (was ${before.meetPoint})` : '';
  return {
    full: moved + (meeting || ' No meeting point yet') + was,
    forMail: `${moved} The meeting point has changed.`,
  };
}
