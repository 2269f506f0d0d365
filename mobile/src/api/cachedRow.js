import { cachedRows } from './cachedLists';
import { queryClient } from './queryClient';

/** Query options that start a record from its row in a cached list, so it opens offline too. */
export const startingFromList = (listKey, id) => ({
  initialDataUpdatedAt: 0,
  initialData: () =>
    queryClient
      .getQueryCache()
      .findAll({ queryKey: listKey })
      .sort((one, other) => other.state.dataUpdatedAt - one.state.dataUpdatedAt)
      .flatMap((list) => cachedRows(list.queryKey))
      .find((row) => row.id === id),
});
