import { LIMITS } from '@ski-buddy/rules';
import DataLoader from 'dataloader';

import { Failure } from './failure';
import { http } from './http';
import { afterFirstConnect } from './socket';

async function readAll(addresses) {
  const path = [...new Set(addresses)];
  const { answers } = await http.get('/bundle', { params: { path } });
  return addresses
    .map((address) => answers[path.indexOf(address)])
    .map(({ body, error }) => body ?? new Failure(error));
}

const loader = new DataLoader(readAll, {
  cache: false,
  maxBatchSize: LIMITS.bundledCalls,
  // What is read after the socket is up cannot have missed an event, so it need not be read again.
  batchScheduleFn: (send) => setTimeout(() => afterFirstConnect().then(send)),
});

/** Like `http.get`, for a rider's own lists. Reads that are made together go as one call. */
export const getBundled = (url, { params } = {}) =>
  loader.load(http.getUri({ baseURL: '', url, params }));
