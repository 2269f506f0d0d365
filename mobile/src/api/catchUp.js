import { SECOND } from '@ski-buddy/rules';

import { spread } from '../utils/spread';
import { FIND_KEY, TURNOUT_KEY } from './find';
import { queryClient } from './queryClient';

const NEVER_ANNOUNCED = ['about', 'passes', 'resorts', 'places'];
// Others' doings mostly change these without any event, so they can wait.
const BROWSED = [...FIND_KEY, ...TURNOUT_KEY, 'map'];

const isAmong =
  (roots) =>
  ({ queryKey }) =>
    roots.includes(queryKey[0]);
const isQuiet = isAmong([...NEVER_ANNOUNCED, ...BROWSED]);

/** Fetches again what the socket would have announced while it was not connected. */
export function refetchMissed({ afterGap }) {
  queryClient.invalidateQueries({
    predicate: (query) => !isQuiet(query) || query.state.status === 'error',
  });
  if (!afterGap) return;
  setTimeout(
    () => queryClient.invalidateQueries({ predicate: isAmong(BROWSED) }),
    spread(5 * SECOND),
  );
}
