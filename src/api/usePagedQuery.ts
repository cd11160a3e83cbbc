import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import {useMemo} from 'react';

/** The largest `limit` that the API accepts. */
export const MAX_PAGE_SIZE = 100;

export interface Page<Item> {
  items: Item[];
  nextCursor?: string | null;
}

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  fetchPage: (
    cursor: string | undefined,
    signal: AbortSignal,
  ) => Promise<Page<Item>>;
  enabled?: boolean;
  staleTime?: number;
  /** While false, nothing is fetched. Turning true refetches stale data. */
  subscribed?: boolean;
  /** Keeps the previous key's items on screen while a new key loads. */
  keepsPreviousItems?: boolean;
}

export type PagedQuery<Item> = UseInfiniteQueryResult<
  InfiniteData<Page<Item>>
> & {
  /** The items of all loaded pages. */
  items: Item[];
  /** Loads the next page, unless there is none or a fetch is in progress. */
  loadMore: () => void;
};

/** Reads a keyset-paginated list, whose pages are `{items, nextCursor}`. */
export function usePagedQuery<Item>({
  fetchPage,
  keepsPreviousItems = false,
  ...queryOptions
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  const query = useInfiniteQuery({
    ...queryOptions,
    queryFn: ({pageParam, signal}) => fetchPage(pageParam ?? undefined, signal),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    placeholderData: keepsPreviousItems ? keepPreviousData : undefined,
  });
  const items = useMemo(
    () => query.data?.pages.flatMap(page => page.items) ?? [],
    [query.data],
  );

  function loadMore() {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  }

  return {...query, items, loadMore};
}
