import { queryClient } from './queryClient';

/** Revises the rows of each page of a cached paged list. */
export const reviseRows = (queryKey, revise) =>
  queryClient.setQueryData(
    queryKey,
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page, index) => ({ ...page, items: revise(page.items, index) })),
      },
  );

export const cachedRows = (queryKey) =>
  queryClient.getQueryData(queryKey)?.pages.flatMap((page) => page.items) ?? [];
