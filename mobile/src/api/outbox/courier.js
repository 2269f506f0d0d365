import { SECOND } from '@ski-buddy/rules';

import { isOnline } from '../connectivity';
import { allItems, patchItems, removeItem } from './store';

const FIRST_WAIT = SECOND;
const LONGEST_WAIT = 30 * SECOND;

export const kinds = new Map();

/** The `{ resolve, reject }` of each screen that is waiting for an item's answer, by item id. */
export const waiters = new Map();

// A lane sends one item at a time, in order, and never waits for another lane.
// This is null while nobody is signed in.
let lanes = null;

const laneKey = ({ kind, lane }) => `${kinds.get(kind).sharesLanesWith ?? kind}:${lane}`;
const isLive = (item) => item.state !== 'refused';
const liveIn = (key) => (item) => isLive(item) && laneKey(item) === key;

function laneAt(key) {
  if (!lanes.has(key)) lanes.set(key, { key, inFlightId: null, failures: 0, heldUntil: 0 });
  return lanes.get(key);
}

// Whatever was under way when an account left must not touch the next one's outbox.
const isCurrent = (lane) => lanes?.get(lane.key) === lane;

const backoff = (failures) =>
  Math.min(FIRST_WAIT * 2 ** failures, LONGEST_WAIT) * (0.75 + Math.random() / 2);

function schedule(lane, wait) {
  clearTimeout(lane.timer);
  lane.timer = setTimeout(sendNext, Math.max(wait, lane.heldUntil - Date.now()), lane);
}

/** Records a failed try, and returns how long the lane should wait. */
function settleFailure(lane, item, error) {
  const failure = { code: error.code, message: error.message };
  if (error.retryable) {
    lane.heldUntil = Date.now() + (error.retryAfter ?? 0) * SECOND;
    patchItems(liveIn(lane.key), { state: 'failed', failure });
    return backoff(lane.failures++);
  }
  const { keepsRefused, onRefused } = kinds.get(item.kind);
  const waiter = waiters.get(item.id);
  if (keepsRefused && !waiter)
    patchItems(({ id }) => id === item.id, { state: 'refused', failure });
  else removeItem(item.id);
  if (waiter) waiter.reject(error);
  else onRefused?.(error, item.payload);
  return 0;
}

function settleSuccess(lane, item, answer) {
  lane.failures = 0;
  kinds.get(item.kind).onSent?.(answer, item.payload);
  removeItem(item.id);
  waiters.get(item.id)?.resolve('sent');
  return 0;
}

async function sendNext(lane) {
  const item = allItems().find(liveIn(lane.key));
  if (!item || lane.inFlightId || !(isOnline() || lane.urged)) return;
  Object.assign(lane, { inFlightId: item.id, urged: false });

  let settle;
  try {
    // Waiting for this write also means that nothing is sent before it is on disk.
    await patchItems(liveIn(lane.key), { state: 'sending', failure: null });
    if (!isCurrent(lane)) return;
    const answer = await kinds.get(item.kind).send(item.payload);
    settle = () => settleSuccess(lane, item, answer);
  } catch (error) {
    settle = () => settleFailure(lane, item, error);
  }
  lane.inFlightId = null;
  if (isCurrent(lane)) schedule(lane, settle());
}

export const isInFlight = (item) => lanes?.get(laneKey(item))?.inFlightId === item.id;

/** Has the item's lane try after `wait`. An urged lane tries even when the app seems offline. */
export function dispatch(item, { wait = 0, urged = false } = {}) {
  if (lanes) schedule(Object.assign(laneAt(laneKey(item)), { urged }), wait);
}

export const dispatchAll = () => allItems().forEach((item) => isLive(item) && dispatch(item));

export const markAllFailed = () => patchItems(isLive, { state: 'failed' });

export function startCourier() {
  lanes = new Map();
  if (isOnline()) dispatchAll();
  else markAllFailed();
}

export function stopCourier() {
  lanes?.forEach((lane) => clearTimeout(lane.timer));
  lanes = null;
}
