import { LIFETIMES, wallClockIn } from '../../../rules/index.js';
import { isOn } from '../../models/events.js';
import { noticeIdOf } from '../../models/notice.js';
import { retractNews, tellNews } from '../shared/news.js';
import { findResort } from '../shared/resorts.js';
import { listWords, whenWords } from '../shared/words.js';

const DETAILS = ['title', 'resortId', 'startsAt', 'meetPoint', 'capacity', 'womenOnly'];

const guestIdsOf = ({ attendeeIds, hostId }) => attendeeIds.filter((id) => id !== hostId);

/** An event's details, with the words for when and where it is. */
async function describe(tx, event) {
  const resort = await findResort(tx, event.resortId);
  return {
    ...Object.fromEntries(DETAILS.map((field) => [field, event[field]])),
    when: whenWords(wallClockIn(resort, event.startsAt)),
    where: resort.name,
  };
}

const subjectOf = ({ _id, hostId }) => ({ aboutId: hostId, eventId: _id });
const mailUntilOf = ({ startsAt }) => new Date(+startsAt + LIFETIMES.event);
const offWords = ({ when, where }) => `The event that you joined on ${when}, at ${where} is off.`;

function changeWords(before, after, meetPointWords) {
  const differs = (field) => before[field] !== after[field];
  const changes = listWords([
    differs('womenOnly') &&
      (after.womenOnly
        ? 'it is now for women only'
        : 'it is no longer for women only, so anyone can join and see where you meet'),
    differs('when') && `it moves from ${before.when} to ${after.when}`,
    differs('where') && `it is at ${after.where} instead of ${before.where}`,
    differs('meetPoint') && meetPointWords,
    differs('capacity') && `it has ${after.capacity} seats instead of ${before.capacity}`,
    differs('title') && `it was called “${before.title}”`,
  ]);
  const on = differs('when') ? '' : ` on ${after.when}`;
  return `“${after.title}” at ${after.where}${on}: ${changes || 'it is back as it was'}.`;
}

/** Each guest has one item for an event's edits, which covers all that they have not read. */
export async function tellOfEdit(tx, event, edited) {
  const topic = `event:${event._id}`;
  const guestIds = guestIdsOf(event);
  const earlier = await tx.db.notices.byIds(guestIds.map((id) => noticeIdOf(id, topic)));
  const [justNow, after] = [await describe(tx, event), await describe(tx, edited)];

  const newsFor = (riderId) => {
    const before =
      earlier.find((notice) => notice.riderId === riderId && !notice.read)?.before ?? justNow;
    return {
      ...subjectOf(event),
      riderId,
      kind: 'event_changed',
      topic,
      before,
      text: changeWords(
        before,
        after,
        `you meet at ${after.meetPoint} instead of ${before.meetPoint}`,
      ),
      mailText: changeWords(before, after, 'it has a new meeting point'),
      mailUntil: mailUntilOf(edited),
    };
  };
  await tellNews(tx, guestIds.map(newsFor));
}

function tellGuests(tx, event, news) {
  const mailUntil = mailUntilOf(event);
  return tellNews(
    tx,
    guestIdsOf(event).map((riderId) => ({
      ...news,
      riderId,
      topic: `event:${event._id}`,
      mailUntil,
    })),
  );
}

/** The guests of a hidden event have been told already. */
export async function tellOfCancellation(tx, event) {
  if (event.hidden) return;
  const details = await describe(tx, event);
  const text = `“${event.title}” on ${details.when}, at ${details.where} was cancelled.`;
  await tellGuests(tx, event, {
    ...subjectOf(event),
    kind: 'event_cancelled',
    text,
    neutralText: offWords(details),
  });
}

/** A moderator has hidden an event, or shown it again. Its title may be the reason, so it is left out. */
export async function tellOfHiding(tx, event) {
  if (event.hidden) await retractNews(tx, { eventId: event._id }, { kind: 'event_cancelled' });
  if (!isOn(event, tx.clock.now())) return;

  const details = await describe(tx, event);
  const occasion = `on ${details.when}, at ${details.where}`;
  const [kind, toGuests, toHost] = event.hidden
    ? [
        'event_cancelled',
        offWords(details),
        `A moderator has hidden your event ${occasion}. To object, write to ${tx.settings.contactEmail}.`,
      ]
    : [
        'event_changed',
        `“${event.title}” ${occasion} is on again.`,
        `Your event ${occasion} is shown again.`,
      ];
  const news = { kind, ...(!event.hidden && subjectOf(event)) };
  await tellGuests(tx, event, { ...news, text: toGuests });
  await tellNews(tx, [
    { ...news, riderId: event.hostId, topic: `event:${event._id}`, text: toHost },
  ]);
}
