import {
  useInfiniteQuery,
  useQuery,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  useApi,
  zAttempt,
  zAttemptPage,
  zExplanation,
  type ApiClient,
  type Attempt,
  type Explanation,
  type PillId,
} from '../../../shared/api';
import {GENERATION_POLL_INTERVAL_MS} from '../../../shared/config';
import {replaceQueryData} from '../../../shared/lib/replaceQueryData';

export function cacheAttempt(queryClient: QueryClient, attempt: Attempt): void {
  replaceQueryData(queryClient, ['attempt', attempt.id], attempt);
}

/** Polls while the card is being written. A stored card never changes, so it is never refetched. */
export function getAttemptQueryOptions(
  api: ApiClient,
  attemptId: string,
): UseQueryOptions<Attempt> {
  return {
    queryKey: ['attempt', attemptId],
    queryFn: ({signal}) =>
      api.sendRequest({
        path: `/attempts/${attemptId}`,
        schema: zAttempt,
        signal,
      }),
    staleTime: ({state}) => (state.data?.card ? Infinity : 0),
    refetchInterval: ({state}) =>
      state.data?.status === 'submitted' && GENERATION_POLL_INTERVAL_MS,
  };
}

export function useAttemptQuery(attemptId: string): UseQueryResult<Attempt> {
  return useQuery(getAttemptQueryOptions(useApi(), attemptId));
}

export function getExplanationQueryOptions(
  api: ApiClient,
  attemptId: string,
): UseQueryOptions<Explanation> {
  return {
    queryKey: ['explanation', attemptId],
    queryFn: () =>
      api.sendRequest({
        path: `/attempts/${attemptId}/explanation`,
        schema: zExplanation,
      }),
  };
}

export function useExplanationQuery(
  attemptId: string,
): UseQueryResult<Explanation> {
  return useQuery(getExplanationQueryOptions(useApi(), attemptId));
}

export function useAttemptHistoryQuery(
  pillId: PillId,
): UseInfiniteQueryResult<Attempt[]> {
  const api = useApi();

  return useInfiniteQuery({
    queryKey: ['attemptHistory', pillId],
    queryFn: ({pageParam, signal}) =>
      api.sendRequest({
        path: '/attempts',
        query: {pillId, cursor: pageParam},
        schema: zAttemptPage,
        signal,
      }),
    initialPageParam: undefined as string | undefined,
    staleTime: 0,
    getNextPageParam: page => page.nextCursor,
    select: ({pages}) => pages.flatMap(page => page.attempts),
  });
}
