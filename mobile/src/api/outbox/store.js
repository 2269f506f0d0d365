import { createAccountStore } from '../accountStorage';
import { notStored } from '../failure';

/** Version 0 had a kind of its own for hiding, and told a resort's day by the phone's clock. */
function fromVersion0(item) {
  const { kind, payload, queuedAt } = item;
  if (kind === 'hide') {
    const choice = { visibility: 'hidden', chosenAt: queuedAt };
    return { ...item, kind: 'visibility', payload: { ...payload, ...choice } };
  }
  if (!payload.resort) return item;
  const utcOffsets = [{ minutes: -new Date().getTimezoneOffset(), until: null }];
  return { ...item, payload: { ...payload, resort: { ...payload.resort, utcOffsets } } };
}

// An item is `{ id, kind, lane, payload, queuedAt, state, failure }`, oldest first. Its state is
// `sending`, `failed` (it will be tried again by itself) or `refused` (it will not).
export const useOutboxStore = createAccountStore(
  'outbox',
  { items: [] },
  { version: 1, migrate: ({ items }) => ({ items: items.map(fromVersion0) }) },
);

export const allItems = () => useOutboxStore.getState().items;

/** Shows the change at once, and resolves when it is on disk. */
function change(revise) {
  const stored = useOutboxStore.setState({ items: revise(allItems()) }).catch(() => {
    throw notStored();
  });
  // Not every caller waits. Each write stores the whole list, so the next one makes up for this.
  stored.catch(() => {});
  return stored;
}

export const appendItem = (item) => change((items) => [...items, item]);

export const removeItem = (id) => change((items) => items.filter((item) => item.id !== id));

export const patchItems = (matches, patch) =>
  change((items) => items.map((item) => (matches(item) ? { ...item, ...patch } : item)));
