import { cachedRows } from './cachedLists';
import { http } from './http';
import { queryClient } from './queryClient';

const rowIn = (listKey, id) =>
  queryClient
    .getQueryCache()
    .findAll({ queryKey: listKey })
    .sort((one, other) => other.state.dataUpdatedAt - one.state.dataUpdatedAt)
    .flatMap((list) => cachedRows(list.queryKey))
    .find((row) => row.id === id);

/** One trip or event. It starts from its row in a cached list, so that it opens offline too. */
export function listedRecordQuery([resource], id) {
  const queryKey = [resource, 'one', id];
  return {
    queryKey,
    queryFn: ({ signal }) => http.get(`/${resource}/${id}`, { signal }),
    // react-query asks again whenever data is missing, which would bring back one that is gone.
    initialData: () =>
      queryClient.getQueryState(queryKey) ? undefined : rowIn([resource, 'list'], id),
    initialDataUpdatedAt: 0,
  };
}
