import { withoutRider } from '@ski-buddy/rules';

import { createSignal } from '../utils/signal';
import { Failure } from './failure';
import { dropData, queryClient } from './queryClient';
import { onServerEvent } from './socket';
import { storeCacheNow } from './storedCache';

const departures = createSignal();

/** For state kept outside the query cache. The listener gets the rider's id. */
export const onRiderGone = departures.subscribe;

/** Takes a rider off every cached screen, on disk too, then refetches what is showing. */
export async function purgeRider(riderId) {
  // An answer that is already on its way may still hold them.
  await queryClient.cancelQueries();
  for (const query of queryClient.getQueryCache().getAll()) {
    const { data, dataUpdatedAt } = query.state;
    if (!data || query.meta?.showsBlockedRiders) continue;
    const rest = withoutRider(riderId, data);
    if (rest) queryClient.setQueryData(query.queryKey, rest, { updatedAt: dataUpdatedAt });
    else dropData(query, new Failure({ code: 'not_found' }));
  }
  departures.emit(riderId);
  queryClient.invalidateQueries();
  await storeCacheNow();
}

onServerEvent('rider:gone', ({ id }) => purgeRider(id));
