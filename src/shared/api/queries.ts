import type { InfiniteData, QueryKey, UseInfiniteQueryOptions } from '@tanstack/react-query';

import { hasErrorCode } from './ApiError';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Saves the data on the phone until it is this old. Of a paged query, only the first page. */
      persistDays?: number;
      /** Refetches the query whenever an attempt finishes. */
      dependsOnAttempts?: boolean;
    };
  }
}

/** `persistDays` of data that a cold start needs, however long the phone has been offline. */
export const MAX_PERSIST_DAYS = 365;

export type Page<Item> = { items: Item[]; nextCursor: string | null };

function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

/** A copy of `data` with `updateItems` applied to the items of each page. */
export function updatePageItems<Item, PageParam>(
  data: InfiniteData<Page<Item>, PageParam>,
  updateItems: (items: Item[]) => Item[],
): InfiniteData<Page<Item>, PageParam> {
  return {
    ...data,
    pages: data.pages.map((page) => ({ ...page, items: updateItems(page.items) })),
  };
}

/** Options for `useInfiniteQuery` over a cursor-paginated list. The query's `data` is its items. */
export function createPagedQueryOptions<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>,
): UseInfiniteQueryOptions<Page<Item>, Error, Item[], QueryKey, string | null> {
  return {
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
  };
}

/** A failed refresh keeps the data, unless the server says that it no longer exists. */
export function getVisibleData<Data>(query: {
  data: Data | undefined;
  error: Error | null;
}): Data | undefined {
  return hasErrorCode(query.error, 'not_found') ? undefined : query.data;
}
