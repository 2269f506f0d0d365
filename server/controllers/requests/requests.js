import { endOfRide, perksOf, Refusal, spendRate, withOneMore } from '../../../rules/index.js';
import { clientKeyOf } from '../../models/record.js';
import { expiryOf, otherRiderIn, stateAt } from '../../models/request.js';
import { isCoarse } from '../../services/wordFilter.js';
import { readCalendars } from '../calendar/calendars.js';
import { openDirectChat } from '../chats/connections.js';
import { checkRide } from '../chats/rides.js';
import { rideWords } from '../chats/rideWords.js';
import { createOnce } from '../shared/creation.js';
import { tellNews } from '../shared/news.js';
import { flagWords } from '../shared/reportQueue.js';
import { findResort } from '../shared/resorts.js';
import { actingAs, inTransaction } from '../shared/transactions.js';
import { canSee, requireVisible } from '../shared/visibility.js';
import { requestAllowanceOf, viewRequests } from './requestLists.js';
import { announceRequest, askAgainAt, MOVES, settle, standingOf } from './requestStates.js';
import { refusersAmong } from './standings.js';

const REFUSAL_BY_STANDING = {
  asked: 'already_pending',
  waiting: 'request_waiting',
  chatting: 'already_connected',
};

const takesRequests = async (tx, recipient, sender) =>
  (await refusersAmong(sender, [recipient], (riders) => readCalendars(tx, riders))).length === 0;

async function checkHistory(tx, me, toId, now) {
  const requests = await tx.db.requests.between(me._id, toId);
  const live = requests.find((request) => request.livePair);
  const standing = standingOf(me, live, now);
  if (standing.state !== 'none') {
    const { state, ...whereToGo } = standing;
    throw new Refusal(REFUSAL_BY_STANDING[state], whereToGo);
  }
  const allowedAt = askAgainAt(me, requests, now);
  if (allowedAt) throw new Refusal('ask_later', { askAgainAt: allowedAt });
  if (live) await settle(tx, live, 'expired');
}

/** Whether a request from the one to the other would get past who they are and their history. */
export async function couldAsk(tx, sender, recipient) {
  const now = tx.clock.now();
  const requests = await tx.db.requests.between(sender._id, recipient._id);
  const isFree = requests.every(
    (request) => !request.livePair || stateAt(request, now) === 'expired',
  );
  return (
    canSee(sender, recipient) &&
    isFree &&
    !askAgainAt(sender, requests, now) &&
    takesRequests(tx, recipient, sender)
  );
}

// Never the note: a stranger's words reach a rider only when they choose to open them.
async function tellOfRequest(tx, sender, request) {
  const { _id: requestId, toId: riderId, ride } = request;
  const resort = ride && (await findResort(tx, ride.resortId));
  const when = ride ? ` on ${rideWords({ ...ride, resort })}` : '';
  const text = `${sender.displayName} would like to ride with you${when}.`;
  const mailUntil = ride ? endOfRide(ride, resort) : expiryOf(request);
  await tellNews(tx, [
    { riderId, kind: 'request', text, aboutId: sender._id, requestId, mailUntil },
  ]);
}

async function countRequest(tx, me, now) {
  const { leftToday, resetsAt } = requestAllowanceOf(me, now);
  if (leftToday === 0) throw new Refusal('limit_requests');
  const requestsToday = withOneMore(me.tallies.requestsToday, now, resetsAt);
  const requests = spendRate(me.tallies.requests, tx.rates.requests, now);
  await tx.db.riderWrites.saveTallies([{ _id: me._id, requestsToday, requests }]);
}

export async function sendRequest(world, caller, { toId, note, ride, clientId }) {
  if (toId === caller._id) throw Refusal.ofField('toId', 'You cannot ask yourself.');

  // The tier's limits are checked last, so that the Paywall opens only where paying would help.
  async function create(tx, me, recipient, clientKey) {
    const now = tx.clock.now();
    await checkHistory(tx, me, toId, now);
    if (!(await takesRequests(tx, recipient, me))) {
      throw new Refusal('not_taking_requests');
    }
    if (ride) await checkRide(tx, [me._id, toId], ride, 'ride.');
    if (note && !perksOf(me, now).note) throw new Refusal('limit_note');
    await countRequest(tx, me, now);

    const fields = { fromId: me._id, toId, note, ride, clientKey, createdAt: now };
    const request = await tx.db.riderWrites.addRequest(fields);
    announceRequest(tx, request);
    await tellOfRequest(tx, me, request);
    if (note && isCoarse(note)) await flagWords(tx, me, { note, noteRequestIds: [request._id] });
    return request;
  }

  const { isNew, record, rider } = await actingAs(world, [caller._id, toId], async (tx, me, to) => {
    requireVisible(me, to);
    const made = await createOnce(tx.db.requests, me._id, clientId, (key) =>
      create(tx, me, to, key),
    );
    if (made.record.toId !== toId) {
      throw Refusal.ofField('clientId', 'That clientId was used for a request to another rider.');
    }
    return { ...made, rider: to };
  });
  const [answer] = await viewRequests(world, caller, [{ row: record, rider }]);
  return { isNew, answer };
}

/** Runs `work` with both riders held, if the move is this caller's to make. */
async function withOwnMove(world, caller, id, { by }, work) {
  const found = await world.db.requests.byId(id);
  if (found?.[by] !== caller._id) throw new Refusal('not_found');

  return actingAs(world, [caller._id, otherRiderIn(found, caller)], async (tx, me, other) => {
    requireVisible(me, other);
    return work(tx, await tx.db.requests.byId(id), me, other);
  });
}

function requirePending(request, now) {
  if (stateAt(request, now) !== 'pending') throw new Refusal('not_pending');
}

export const acceptRequest = (world, caller, { id }) =>
  withOwnMove(world, caller, id, MOVES.accept, async (tx, request, me, sender) => {
    if (request.state === 'accepted') return { chatId: request.chatId };
    requirePending(request, tx.clock.now());
    const { chatId, ride } = await openDirectChat(tx, request, sender, me);
    await settle(tx, request, MOVES.accept.to, { chatId });
    const text = `${me.displayName} accepted your request${ride ? ` for ${rideWords(ride)}` : ''}.`;
    await tellNews(tx, [
      { riderId: sender._id, kind: 'acceptance', text, aboutId: me._id, chatId },
    ]);
    return { chatId };
  });

const closingBy =
  (move) =>
  (world, caller, { id }) =>
    withOwnMove(world, caller, id, move, (tx, request) => {
      requirePending(request, tx.clock.now());
      return settle(tx, request, move.to);
    });

export const declineRequest = closingBy(MOVES.decline);
export const withdrawRequest = closingBy(MOVES.withdraw);

/** Withdraws by `clientId`, for a sender who never heard whether their request arrived. */
export async function recallRequest(world, caller, { clientId }) {
  const sent = await world.db.requests.byClientKey(clientKeyOf(caller._id, clientId));
  if (!sent) throw new Refusal('not_found');
  if (sent.state !== 'withdrawn') await withdrawRequest(world, caller, { id: sent._id });
}

export async function expireRequests(world) {
  for (const request of await world.db.requests.overdueAt(world.clock.now())) {
    await inTransaction(world, (tx) => settle(tx, request, 'expired'));
  }
}
