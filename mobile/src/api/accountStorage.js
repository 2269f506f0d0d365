import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { onStoredElsewhere } from '../services/otherTabs';

const PREFIX = 'account:';

const stores = [];
let ownerId = null;

const keyOf = (name) => `${PREFIX}${ownerId}:${name}`;

/** Storage that only the signed-in account can read, and that does nothing while signed out. */
export const accountStorage = {
  getItem: async (name) => ownerId && AsyncStorage.getItem(keyOf(name)),
  setItem: async (name, value) => ownerId && AsyncStorage.setItem(keyOf(name), value),
  removeItem: async (name) => ownerId && AsyncStorage.removeItem(keyOf(name)),
};

/**
 * A zustand store that survives a restart and belongs to the signed-in account. One whose shape
 * has changed has a `version`, and a `migrate` that brings older state up to it.
 */
export function createAccountStore(name, initial, versioning) {
  const store = create(
    persist(() => initial, {
      ...versioning,
      name,
      storage: createJSONStorage(() => accountStorage),
      merge: (saved) => ({ ...initial, ...saved }),
    }),
  );
  // Each write stores the whole state, so a tab that fell behind would erase another's.
  onStoredElsewhere((key) => key === keyOf(name) && store.persist.rehydrate());
  stores.push(store);
  return store;
}

/** Fills every store with this account's state, or empties them all when given null. */
export function switchStorageTo(accountId) {
  ownerId = accountId;
  return Promise.all(stores.map((store) => store.persist.rehydrate()));
}

/** Erases what is stored for every account but the current one. */
export async function eraseOtherAccounts() {
  const keys = await AsyncStorage.getAllKeys();
  const others = keys.filter((key) => key.startsWith(PREFIX) && !key.startsWith(keyOf('')));
  if (others.length) await AsyncStorage.multiRemove(others);
}
