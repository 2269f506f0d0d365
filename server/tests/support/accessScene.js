import { connectRiders, markDays } from './riders.js';

export const TOMORROW = '2027-02-11';
export const TRIP = { resortId: 'verbier', startDate: '2027-03-01', endDate: '2027-03-05' };
export const ROOM = { type: 'resort', refId: 'zermatt' };
export const EVENT = {
  title: 'First lift',
  resortId: 'zermatt',
  meetPoint: 'Sunnegga',
  startsAt: '2027-02-12T08:00:00Z',
  capacity: 6,
};

/**
 * An owner with one of everything, and five callers. Each caller's `chatId` is the chat they had
 * with the owner, or else someone else's. `spare` is a second session of theirs.
 */
export async function setAccessScene(server) {
  const owner = await server.newRider({
    displayName: 'Olga',
    birthDate: '1987-11-23',
    gender: 'woman',
    whoCanAsk: 'women',
    pro: true,
  });
  const [friend, asker, stranger, blocked, suspended] = await server.newRiders(5, {
    gender: 'woman',
  });
  const chatId = await connectRiders(friend, owner);
  const request = await asker.post('/requests', { toId: owner.id });
  const [event, trip] = [await owner.post('/events', EVENT), await owner.post('/trips', TRIP)];
  const [place] = (await owner.get('/places?q=Zermatt')).items;
  await markDays(owner, { 1: 'all' });
  await owner.patch('/me', { visibility: 'fixed', fixedPlaceId: place.id, alertsOn: true });
  await markDays(friend, { 1: 'all' });
  await server.settled();
  const [notice] = (await owner.get('/notices')).items;

  const { chatId: roomId } = await owner.post('/rooms/join', ROOM);
  const callerOf = async (rider, theirChatId) => {
    await rider.post('/rooms/join', ROOM);
    const ownTrip = await rider.post('/trips', TRIP);
    return { ...rider, chatId: theirChatId, ownTrip, spare: await server.signIn(rider.email) };
  };
  const callers = {
    nobody: { ...server.visitor, chatId, ownTrip: trip, spare: server.visitor },
    stranger: await callerOf(stranger, chatId),
    shutOut: await callerOf(await server.newRider({ gender: 'man' }), chatId),
    blocked: await callerOf(blocked, await connectRiders(blocked, owner)),
    suspended: await callerOf(suspended, await connectRiders(suspended, owner)),
  };

  const socket = await owner.connect();
  await socket.say(chatId, 'A private word');
  await socket.say(roomId, 'A public word');
  const plan = await owner.put(`/chats/${chatId}/plan`, {
    resortId: 'zermatt',
    date: TOMORROW,
    slot: 'am',
  });
  await owner.put(`/blocks/${blocked.id}`);
  const report = await owner.post('/reports', {
    targetType: 'user',
    targetId: suspended.id,
    reason: 'spam',
  });
  await (await server.signInModerator()).put(`/moderation/reports/${report.id}/suspend`);

  return { owner, callers, chatId, roomId, request, event, trip, notice, plan, report };
}
