import { FREE_FILTERS, todayIn, usesPaidFilters } from '@ski-buddy/rules';
import { useEffect } from 'react';

import { meQuery } from '../../api/accounts';
import { localList, nearbyResortsQuery, ridersFreeList } from '../../api/find';
import { useSavedFilters } from '../../api/preferences';
import { invalidate } from '../../api/queryClient';
import { useMinute } from '../../context/time';
import { usePerks } from '../../hooks/useMe';
import { useRides } from '../../hooks/useRides';
import { usePagedList, useScreenQuery } from '../../hooks/useScreenQuery';

const freeOnes = (filters) =>
  Object.fromEntries(Object.entries(filters).filter(([name]) => FREE_FILTERS.includes(name)));

/** The `saved` filters, and the `active` ones. Paid filters rest while lapsed, and come back. */
export function useFilters() {
  const { allFilters } = usePerks();
  const saved = useSavedFilters((state) => state.filters);
  const allowedOf = (filters) => (allFilters ? filters : freeOnes(filters));
  return {
    saved,
    active: allowedOf(saved),
    locked: !allFilters,
    resting: !allFilters && usesPaidFilters(saved),
    allowedOf,
    save: (filters) => useSavedFilters.setState({ filters }),
  };
}

/** The riders of one day. `search` holds the resortId, the date and the filters. */
export function useRidersFree(search) {
  const riders = usePagedList(ridersFreeList(search));

  // The server saw the lapse before this phone did.
  const lapsed = riders.error?.code === 'limit_filters';
  useEffect(() => {
    if (lapsed) invalidate(meQuery.queryKey);
  }, [lapsed]);

  return riders;
}

export const LOCALS_HEADING = { id: 'locals' };

/** One list: the riders who are free, and once those are all here, a heading and the locals. */
export function useWithLocals(riders, search) {
  const isWhole = riders.data?.pages.at(-1).nextCursor === null;
  const locals = usePagedList({ ...localList(search), enabled: isWhole });
  const unlisted = locals.items.filter((local) => !riders.items.some(({ id }) => id === local.id));
  if (!isWhole || !locals.data) return riders;
  return {
    ...locals,
    items: unlisted.length > 0 ? [...riders.items, LOCALS_HEADING, ...unlisted] : riders.items,
    refetch: () => Promise.all([riders.refetch(), locals.refetch()]),
  };
}

/** The closest other resorts that have riders for this search. */
export const useNearbyResorts = (search) =>
  useScreenQuery(nearbyResortsQuery(search)).data?.items ?? [];

/**
 * The days' counts, agreeing with the list of the `search`. They are fetched again with each other
 * day's list, and a list that is here in full is its own count.
 */
export function useCountsBeside(riders, search, { data: counts, refetch }) {
  const { date } = search;
  useEffect(() => {
    refetch({ cancelRefetch: false });
  }, [date, refetch]);

  if (!counts || riders.data?.pages.at(-1).nextCursor !== null) return counts;
  const listed = { riders: riders.items.length };
  return {
    ...counts,
    days: counts.days.map((day) => (day.date === date ? { ...day, ...listed } : day)),
  };
}

export function useTodaysRides() {
  const now = useMinute();
  return (useRides().data ?? []).filter(({ date, resort }) => date <= todayIn(resort, now));
}
