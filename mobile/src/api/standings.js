import { FIND_KEY } from './find';
import { invalidate, queryClient } from './queryClient';
import { RIDERS_KEY } from './riders';
import { TRIPS_KEY } from './trips';

// Every kind of answer in which a rider comes with where I stand with them.
const KEYS_WITH_STANDING = [FIND_KEY, RIDERS_KEY, TRIPS_KEY];

function withStanding(value, riderId, standing) {
  if (value === null || typeof value !== 'object') return value;
  if (value.id === riderId && value.standing) return { ...value, standing };
  const revise = (part) => withStanding(part, riderId, standing);
  return Array.isArray(value)
    ? value.map(revise)
    : Object.fromEntries(Object.entries(value).map(([key, part]) => [key, revise(part)]));
}

/** Corrects every cached screen at once, so that none offers a step that was just taken. */
export function noteStanding(riderId, standing) {
  for (const queryKey of KEYS_WITH_STANDING) {
    queryClient.setQueriesData({ queryKey }, (data) => withStanding(data, riderId, standing));
  }
}

export const refreshStandings = () => invalidate(...KEYS_WITH_STANDING);

function findRider(value, riderId) {
  if (value === null || typeof value !== 'object') return [];
  if (value.id === riderId && value.standing) return [value];
  return Object.values(value).flatMap((part) => findRider(part, riderId));
}

/** A rider's card from any cached list, for when their profile cannot be fetched. */
export function cachedRider(riderId) {
  const answers = KEYS_WITH_STANDING.flatMap((queryKey) =>
    queryClient.getQueriesData({ queryKey }),
  );
  return findRider(answers, riderId)[0];
}
