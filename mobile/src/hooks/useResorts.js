import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { passesQuery, resortQuery, resortSearchQuery } from '../api/resorts';
import { useAccount } from '../context/account';
import { useDebounced } from './useDebounced';

const itemsOf = (page) => page.items;

/** The resort, or undefined until it is known. The home resort never needs a call. */
export function useResort(id) {
  const home = useAccount().me?.homeResort;
  const isHome = id === home?.id;
  const { data } = useQuery({ ...resortQuery(id), enabled: Boolean(id) && !isHome });
  return isHome ? home : data;
}

export function useResortSearch(typed) {
  const q = useDebounced(typed.trim());
  return useQuery({ ...resortSearchQuery(q), select: itemsOf, placeholderData: keepPreviousData });
}

export const usePasses = () => useQuery({ ...passesQuery, select: itemsOf });
