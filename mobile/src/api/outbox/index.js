import { SECOND } from '@ski-buddy/rules';
import { useShallow } from 'zustand/react/shallow';

import { randomId } from '../../utils/ids';
import { isOnline } from '../connectivity';
import { dispatch, isInFlight, kinds, waiters } from './courier';
import { allItems, appendItem, patchItems, removeItem, useOutboxStore } from './store';

const PATIENCE = 5 * SECOND;

/**
 * Declares a kind of write that is stored first and sent when it can be.
 *
 * - `send(payload)` makes the call, and must be safe to repeat. The payload has a `clientId`.
 * - `laneOf(payload)` names the lane. Items of one lane go in order.
 * - `sharesLanesWith` names another kind, whose items go in one order with these.
 * - `merge(waiting, added)` folds a new payload into one that is not yet on its way.
 * - `wait` is how many milliseconds of quiet to leave for more to merge.
 * - `onSent(answer, payload)` and `onRefused(failure, payload)` are told the outcome.
 * - `keepsRefused` leaves a refused item in the list until it is retried or discarded.
 * - `expendable` items are dropped at a sign-out without a question.
 */
export function defineOutbox(kind, options) {
  const { laneOf, merge, wait } = options;
  kinds.set(kind, options);

  const inLane = (items, lane) =>
    items.filter((item) => item.kind === kind && (lane === undefined || item.lane === lane));

  /** Resolves to the item's id once the write is on disk. */
  async function add(payload) {
    const lane = laneOf(payload);
    const last = merge && inLane(allItems(), lane).at(-1);
    if (last && last.state !== 'refused' && !isInFlight(last)) {
      dispatch(last, { wait });
      await patchItems((item) => item === last, { payload: merge(last.payload, payload) });
      return last.id;
    }

    const id = randomId();
    const item = {
      id,
      kind,
      lane,
      payload: { clientId: id, ...payload },
      queuedAt: new Date().toISOString(),
      state: isOnline() ? 'sending' : 'failed',
      failure: null,
    };
    await appendItem(item).catch((failure) => {
      removeItem(id);
      throw failure;
    });
    dispatch(item, { wait });
    return id;
  }

  /**
   * Resolves to `sent`, or to `queued` if no answer comes soon. A refusal by then is the caller's
   * to show: it rejects, the item is dropped, and `onRefused` is not told.
   */
  async function addAndWait(payload) {
    const id = await add(payload);
    if (!isOnline()) return 'queued';
    return new Promise((resolve, reject) => {
      waiters.set(id, { resolve, reject });
      setTimeout(resolve, PATIENCE, 'queued');
    }).finally(() => waiters.delete(id));
  }

  function retry(id) {
    const item = allItems().find((queued) => queued.id === id);
    if (!item) return;
    if (item.state === 'refused') patchItems((queued) => queued === item, { state: 'failed' });
    dispatch(item, { urged: true });
  }

  /** The items of one lane, or of all. With `select`, re-renders only when its result changes. */
  function useItems(lane, select = (items) => items) {
    return useOutboxStore(useShallow(({ items }) => select(inLane(items, lane))));
  }

  /** The lanes in which something is waiting. */
  const useLanes = () => useItems(undefined, (items) => items.map(({ lane }) => lane));

  return {
    add,
    addAndWait,
    retry,
    discard: removeItem,
    discardLane: (lane) => inLane(allItems(), lane).forEach(({ id }) => removeItem(id)),
    items: (lane) => inLane(allItems(), lane),
    useItems,
    useLanes,
  };
}

export const useUnsentCount = () =>
  useOutboxStore(({ items }) => items.filter(({ kind }) => !kinds.get(kind).expendable).length);
