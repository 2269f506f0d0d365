import { createAccountStore } from './accountStorage';

// What this phone remembers of a rider's choices. The server knows none of it.

export const useSavedFilters = createAccountStore('find-filters', { filters: {} });

/** Whether lists and counts look at a resort's whole `area`, or only at the `resort`. */
export const useSavedScope = createAccountStore('scope', { scope: 'area' });

export const useRecentResorts = createAccountStore(
  'recent-resorts',
  { ids: [] },
  { version: 1, migrate: ({ resorts }) => ({ ids: resorts.map(({ id }) => id) }) },
);

/** By resort, the last date that the usual week was offered for. Later dates are new. */
export const useOfferedThrough = createAccountStore('usual-week-offers', {});
