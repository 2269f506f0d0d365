import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { passesQuery, resortQuery, resortSearchQuery } from '../api/resorts';
import { useDebounced } from './useDebounced';

const itemsOf = (page) => page.items;

/** The resort, or undefined until it is known. */
export const useResort = (id) => useQuery({ ...resortQuery(id), enabled: Boolean(id) }).data;

export function useResortSearch(typed, enabled) {
  const q = useDebounced(typed.trim());
  return useQuery({
    ...resortSearchQuery(q),
    enabled,
    select: itemsOf,
    placeholderData: keepPreviousData,
  });
}

export function usePasses() {
  const { data, error, refetch } = useQuery({ ...passesQuery, select: itemsOf });
  return { data, error, refetch };
}
