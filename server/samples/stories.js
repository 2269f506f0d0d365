import { instantIn, nextMonday, shiftDay } from '../../rules/index.js';
import { changeProfile } from '../controllers/accounts/profile.js';
import { createTrip } from '../controllers/calendar/trips.js';
import { sendMessage } from '../controllers/chats/delivery.js';
import { confirmRide, proposeRide } from '../controllers/chats/rides.js';
import { joinRoom } from '../controllers/chats/rooms.js';
import { hostEvent, joinEvent } from '../controllers/nearby/events.js';
import { acceptRequest, sendRequest } from '../controllers/requests/requests.js';
import { fileReport } from '../controllers/safety/reports.js';
import { ACCOUNTS } from './riders.js';

const NOTE = 'First time on the glacier side. Want to show me around?';
const CHAT = [
  'Hi! Good to find someone who is free midweek.',
  'Likewise. Early start, or a slow one?',
  'Early! The snow should be best before eleven.',
];
const ROOM_TALK = [
  'The top lift has just opened.',
  'Anyone up for a few laps after lunch?',
  'Flat light up high, much better in the trees.',
];

async function talk(world, chatId, speakers, lines) {
  let message;
  for (const [index, text] of lines.entries()) {
    const speaker = speakers[index % speakers.length];
    message = await sendMessage(world, speaker._id, { chatId, text, clientId: `sample-${index}` });
  }
  return message;
}

/** Two requests to answer, one sent, and a chat with one ride to confirm and one confirmed. */
export async function addRequestsAndChats(world, riders, today) {
  const accounts = riders.slice(0, ACCOUNTS.length);
  const locals = riders
    .slice(ACCOUNTS.length)
    .filter((r) => r.homeResortId === accounts[0].homeResortId);
  const [paid, free] = [locals.filter((r) => r.proUntil), locals.filter((r) => !r.proUntil)];

  for (const [index, account] of accounts.entries()) {
    const [asker, asked, partner] = free.slice(3 * index);
    const rideIn = (days, slot) => ({
      resortId: account.homeResortId,
      date: shiftDay(today, days),
      slot,
    });
    const ask = async (from, to, extras) =>
      (await sendRequest(world, from, { toId: to._id, ...extras })).answer;

    await ask(asker, account, { ride: rideIn(2, 'pm') });
    await ask(paid[index % paid.length], account, { ride: rideIn(3, 'all'), note: NOTE });
    await ask(account, asked, { ride: rideIn(4, 'am') });
    const { chatId } = await acceptRequest(world, account, await ask(partner, account));
    await talk(world, chatId, [partner, account], CHAT);
    const meeting = { time: '08:45', meetPoint: 'Bottom of the main gondola' };
    await proposeRide(world, partner, { id: chatId, ...rideIn(1, 'am'), ...meeting });
    const { version } = await proposeRide(world, account, {
      id: chatId,
      ...rideIn(5, 'all'),
      ...meeting,
    });
    await confirmRide(world, partner, { id: chatId, version });
  }
}

/** Fixed spots around the resort, talk in its room, and a report for the moderator. */
export async function addResortLife(world, resort, locals, places) {
  const pinned = locals.filter((_, index) => index >= ACCOUNTS.length && index % 3 === 0);
  for (const [index, rider] of pinned.entries()) {
    const fixedPlaceId = places[index % places.length].id;
    await changeProfile(world, rider, { visibility: 'fixed', fixedPlaceId });
  }

  const talkers = locals.slice(-ROOM_TALK.length - 1);
  let chatId;
  for (const rider of [...locals.slice(0, ACCOUNTS.length), ...talkers]) {
    ({ chatId } = await joinRoom(world, rider, { type: 'resort', refId: resort.id }));
  }
  const advert = await talk(world, chatId, talkers, [
    ...ROOM_TALK,
    'Cheap lift passes, ask me how!',
  ]);
  const reporter = await world.db.riders.byId(talkers[0]._id);
  await fileReport(world, reporter, {
    targetType: 'message',
    targetId: advert.id,
    reason: 'spam',
  });
}

export async function addTrips(world, travellers, resortId, today) {
  for (const [index, rider] of travellers.entries()) {
    const [startDate, endDate] = [5 + index, 10 + index].map((days) => shiftDay(today, days));
    await createTrip(world, rider, { resortId, startDate, endDate });
  }
}

/** Two events at the start of next week, made once a week. */
export async function addEvents(world, resort, locals, today) {
  const date = nextMonday(today);
  const [women, others] = [true, false].map((isWoman) =>
    locals.slice(ACCOUNTS.length).filter(({ gender }) => (gender === 'woman') === isWoman),
  );
  const events = [
    [others, { title: 'First lifts and coffee (sample)', womenOnly: false, time: '08:30' }],
    [women, { title: 'Women’s powder morning (sample)', womenOnly: true, time: '09:30' }],
  ];

  for (const [[host, ...guests], { time, ...details }] of events) {
    const { isNew, answer: event } = await hostEvent(world, host, {
      ...details,
      resortId: resort.id,
      meetPoint: 'Ticket office at the main gondola',
      startsAt: instantIn(resort, { date, time }),
      capacity: 8,
      clientId: `sample-${date}`,
    });
    for (const guest of isNew ? guests.slice(0, 3) : []) await joinEvent(world, guest, event);
  }
}
