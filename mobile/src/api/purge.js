import { createSignal } from '../utils/signal';
import { Failure } from './failure';
import { dropData, queryClient } from './queryClient';
import { onServerEvent } from './socket';
import { storeCacheNow } from './storedCache';

const departures = createSignal();

/** Whether a record is this rider, or is theirs: a request, chat, message, event or notice. */
const belongsTo = (riderId, record) =>
  [record.id, record.rider?.id, record.sender?.id, record.riderId, record.hostId].includes(riderId);

/** A copy in which the rider's records leave every list and are null anywhere else. */
function without(riderId, value) {
  if (value === null || typeof value !== 'object') return value;
  if (Array.isArray(value)) {
    return value
      .filter((item) => !(item && belongsTo(riderId, item)))
      .map((item) => without(riderId, item));
  }
  if (belongsTo(riderId, value)) return null;
  return Object.fromEntries(
    Object.entries(value).map(([key, field]) => [key, without(riderId, field)]),
  );
}

/** For state kept outside the query cache. The listener gets the rider's id. */
export const onRiderGone = departures.subscribe;

/** Takes a rider off every cached screen, on disk too, then refetches what is showing. */
export async function purgeRider(riderId) {
  // An answer that is already on its way may still hold them.
  await queryClient.cancelQueries();
  for (const query of queryClient.getQueryCache().getAll()) {
    const { data, dataUpdatedAt } = query.state;
    if (!data || query.meta?.showsBlockedRiders) continue;
    const rest = without(riderId, data);
    if (rest) queryClient.setQueryData(query.queryKey, rest, { updatedAt: dataUpdatedAt });
    else dropData(query, new Failure({ code: 'not_found' }));
  }
  departures.emit(riderId);
  queryClient.invalidateQueries();
  await storeCacheNow();
}

onServerEvent('rider:gone', ({ id }) => purgeRider(id));
