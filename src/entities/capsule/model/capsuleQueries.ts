import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import {
  useApi,
  zCapsulePage,
  type Capsule,
  type CapsulePage,
  type Home,
} from '../../../shared/api';
import {HOME_QUERY_KEY, refreshHome, useHomeQuery} from '../../home';

type CapsuleHistory = InfiniteData<CapsulePage, string | null>;

const HISTORY_QUERY_KEY = ['capsuleHistory'];
const EMPTY_HISTORY: CapsuleHistory = {
  pages: [{capsules: [], nextCursor: null}],
  pageParams: [null],
};

function upsertCapsule(
  {pages, pageParams}: CapsuleHistory,
  capsule: Capsule,
): CapsuleHistory {
  const isListed = pages.some(page =>
    page.capsules.some(({id}) => id === capsule.id),
  );
  return {
    pageParams,
    pages: pages.map((page, pageIndex) => ({
      ...page,
      capsules:
        !isListed && pageIndex === 0
          ? [capsule, ...page.capsules]
          : page.capsules.map(item =>
              item.id === capsule.id ? capsule : item,
            ),
    })),
  };
}

/** Stores a server response in the history and Home, which keeps it readable offline. */
export function cacheCapsule(queryClient: QueryClient, capsule: Capsule): void {
  queryClient.setQueryData<CapsuleHistory>(
    HISTORY_QUERY_KEY,
    (history = EMPTY_HISTORY) => upsertCapsule(history, capsule),
  );
  queryClient.setQueryData<Home>(HOME_QUERY_KEY, home =>
    home?.date === capsule.date
      ? {...home, capsule: {...home.capsule, state: 'opened', today: capsule}}
      : undefined,
  );

  // A request that started earlier would overwrite the capsule, so it is restarted.
  void queryClient.refetchQueries({
    queryKey: HISTORY_QUERY_KEY,
    fetchStatus: 'fetching',
  });
  void refreshHome(queryClient);
}

export function useCapsuleHistoryQuery({
  isCacheOnly = false,
} = {}): UseInfiniteQueryResult<Capsule[]> {
  const api = useApi();

  return useInfiniteQuery({
    queryKey: HISTORY_QUERY_KEY,
    queryFn: ({pageParam, signal}) =>
      api.sendRequest({
        path: '/capsules',
        query: {cursor: pageParam ?? undefined},
        schema: zCapsulePage,
        signal,
      }),
    initialPageParam: null as string | null,
    enabled: !isCacheOnly,
    staleTime: 0,
    getNextPageParam: page => page.nextCursor,
    select: ({pages}) => pages.flatMap(page => page.capsules),
  });
}

/** The latest server state of a capsule that this phone has received. Sends no request. */
export function useCachedCapsule(
  capsuleId: string | undefined,
): Capsule | undefined {
  const today = useHomeQuery().data?.capsule.today;
  const history = useCapsuleHistoryQuery({isCacheOnly: true}).data;

  return today && today.id === capsuleId
    ? today
    : history?.find(({id}) => id === capsuleId);
}
