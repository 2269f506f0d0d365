import { riderQuery } from '../api/riders';
import { cachedRider } from '../api/standings';
import { useScreenQuery } from './useScreenQuery';

export const useRider = (id) => useScreenQuery(riderQuery(id));

/** A rider's profile. Without signal their card from a cached list will do, without a calendar. */
export function useRiderOrCard(id) {
  const { data, error, refetch } = useRider(id);
  return { data: data ?? (error?.retryable ? cachedRider(id) : undefined), error, refetch };
}
