import {
  skipToken,
  useInfiniteQuery,
  useQuery,
  type QueryClient,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import {useEffect, useMemo, useState} from 'react';

interface HistoryItem {
  id: string;
}

/** A list on the server that only grows, newest item first. */
export interface History<Field extends string, Item extends HistoryItem> {
  /** Holds every item that this phone has received. */
  queryKey: QueryKey;
  /** The field of a page that lists its items. */
  itemsField: Field;
  /** Returns an ISO date or time. */
  getItemDate: (item: Item) => string;
}

type Page<Field extends string, Item> = Record<Field, Item[]> & {
  nextCursor: string | null;
};

interface CachedHistory<Field extends string, Item> {
  pages: Page<Field, Item>[];
}

export interface PagedHistory<Item> {
  items: Item[] | undefined;
  /** True when no item is known to be missing from `items`. */
  isComplete: boolean;
  pagesQuery: UseInfiniteQueryResult;
  /** Fetches pages until they hold `itemCount` items. Its identity is stable. */
  requestItems: (itemCount: number) => void;
}

function getPagesQueryKey(queryKey: QueryKey): QueryKey {
  return ['historyPages', ...queryKey];
}

function listItems<Field extends string, Item>(
  {pages}: CachedHistory<Field, Item>,
  itemsField: Field,
): Item[] {
  return pages.flatMap((page): Item[] => page[itemsField]);
}

/** Adds or replaces `newItems`. Pass `nextCursor` when they are a page from the server. */
function mergeItems<Field extends string, Item extends HistoryItem>(
  queryClient: QueryClient,
  {queryKey, itemsField, getItemDate}: History<Field, Item>,
  newItems: Item[],
  nextCursor?: string | null,
): void {
  const cached = queryClient.getQueryData<CachedHistory<Field, Item>>(queryKey);
  const cachedItems = cached ? listItems(cached, itemsField) : [];
  const itemsById = new Map(
    [...cachedItems, ...newItems].map(item => [item.id, item]),
  );
  const items = [...itemsById.values()].sort(
    (first, second) =>
      Date.parse(getItemDate(second)) - Date.parse(getItemDate(first)),
  );
  // Items can be missing after a page, unless its last item is cached with older ones.
  const isContinuedInCache = cachedItems
    .slice(0, -1)
    .some(({id}) => id === newItems.at(-1)?.id);
  const replacesCursor =
    nextCursor === null || (nextCursor !== undefined && !isContinuedInCache);
  const cachedCursor = cached?.pages.at(-1)?.nextCursor ?? null;

  queryClient.setQueryData(queryKey, {
    pages: [
      {
        [itemsField]: items,
        nextCursor: replacesCursor ? nextCursor : cachedCursor,
      },
    ],
  });
}

/** Caches a write's response, and restarts a running read whose older response would overwrite it. */
export function cacheHistoryItem<
  Field extends string,
  Item extends HistoryItem,
>(queryClient: QueryClient, history: History<Field, Item>, item: Item): void {
  mergeItems(queryClient, history, [item]);

  const queryKey = getPagesQueryKey(history.queryKey);
  if (queryClient.isFetching({queryKey}) > 0) {
    void queryClient.cancelQueries({queryKey});
    void queryClient.refetchQueries({queryKey});
  }
}

/** Sends no request. */
export function useCachedHistoryItem<
  Field extends string,
  Item extends HistoryItem,
>(
  {queryKey, itemsField}: History<Field, Item>,
  itemId: string | undefined,
): Item | undefined {
  return useQuery({
    queryKey,
    queryFn: skipToken,
    select: (cached: CachedHistory<Field, Item>) =>
      listItems(cached, itemsField).find(({id}) => id === itemId),
  }).data;
}

/**
 * Returns every cached item, and updates them from the first page as far as `requestItems` asks.
 * An infinite query refetches all of its pages, so it lasts only while the list is mounted.
 */
export function usePagedHistory<Field extends string, Item extends HistoryItem>(
  history: History<Field, Item>,
  fetchPage: (
    cursor: string | undefined,
    signal: AbortSignal,
  ) => Promise<Page<Field, Item>>,
): PagedHistory<Item> {
  const {queryKey, itemsField} = history;
  const [requestedItemCount, requestItems] = useState(0);
  const cached = useQuery<CachedHistory<Field, Item>>({
    queryKey,
    queryFn: skipToken,
  }).data;
  const items = useMemo(
    () => cached && listItems(cached, itemsField),
    [cached, itemsField],
  );

  const pagesQuery = useInfiniteQuery({
    queryKey: getPagesQueryKey(queryKey),
    queryFn: async ({client, pageParam, signal}) => {
      const page = await fetchPage(pageParam, signal);
      mergeItems(client, history, page[itemsField], page.nextCursor);
      return {itemCount: page[itemsField].length, nextCursor: page.nextCursor};
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: ({pages}) => pages.reduce((sum, page) => sum + page.itemCount, 0),
    staleTime: 0,
    gcTime: 0,
    meta: {isTransient: true},
  });
  const {data: fetchedItemCount = 0, fetchNextPage} = pagesQuery;
  const canFetchNextPage =
    pagesQuery.hasNextPage &&
    pagesQuery.fetchStatus === 'idle' &&
    !pagesQuery.isError;

  useEffect(() => {
    if (canFetchNextPage && fetchedItemCount < requestedItemCount) {
      void fetchNextPage();
    }
  }, [canFetchNextPage, fetchedItemCount, requestedItemCount, fetchNextPage]);

  return {
    items,
    isComplete: cached?.pages.at(-1)?.nextCursor === null,
    pagesQuery,
    requestItems,
  };
}
