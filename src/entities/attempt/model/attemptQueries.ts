import {
  useQuery,
  type QueryClient,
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
import {
  usePagedHistory,
  type History,
  type PagedHistory,
} from '../../../shared/lib/pagedHistory';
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

export function useAttemptHistory(pillId: PillId): PagedHistory<Attempt> {
  const api = useApi();
  const history: History<'attempts', Attempt> = {
    queryKey: ['attemptHistory', pillId],
    itemsField: 'attempts',
    getItemDate: attempt => attempt.submittedAt,
  };

  return usePagedHistory(history, (cursor, signal) =>
    api.sendRequest({
      path: '/attempts',
      query: {pillId, cursor},
      schema: zAttemptPage,
      signal,
    }),
  );
}
