import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { getBundled } from '../api/bundle';
import { http } from '../api/http';
import { useIsFocused } from '../services/navigation';

// Tabs and stacked screens stay mounted. Their queries pause while hidden and refetch on coming back.

export function useScreenQuery(options) {
  return useQuery({ ...options, subscribed: useIsFocused() });
}

/** The rows of all pages. A list that shifted between two pages can repeat one. */
const rowsOf = (pages) => [
  ...new Map(pages.flatMap((page) => page.items).map((item) => [item.id, item])).values(),
];

/** Reads a `{ items, nextCursor }` list from `path`, a page at a time. Essential lists are read together. */
export function usePagedList({ path, params, ...options }) {
  const get = options.meta?.essential ? getBundled : http.get;
  const query = useInfiniteQuery({
    queryFn: ({ pageParam, signal }) =>
      get(path, { params: { ...params, cursor: pageParam }, signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    subscribed: useIsFocused(),
    ...options,
  });
  const { data, error, hasNextPage, isFetchingNextPage, fetchNextPage, refetch } = query;

  return {
    data,
    items: data ? rowsOf(data.pages) : [],
    firstPage: data?.pages[0],
    error,
    isFetchingNextPage,
    nextPageError: query.isFetchNextPageError ? error : null,
    refetch,
    loadMore() {
      if (hasNextPage && !isFetchingNextPage) fetchNextPage();
    },
  };
}
