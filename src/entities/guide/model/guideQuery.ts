import {
  useQuery,
  type QueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  useApi,
  zGuideResult,
  type ApiClient,
  type GuideResult,
} from '../../../shared/api';
import {GENERATION_POLL_INTERVAL_MS} from '../../../shared/config';
import {replaceQueryData} from '../../../shared/lib/replaceQueryData';

export function cacheGuideResult(
  queryClient: QueryClient,
  attemptId: string,
  guideResult: GuideResult,
): void {
  replaceQueryData(queryClient, ['guide', attemptId], guideResult);
}

/** Polls while the guide is being written. A stored guide never changes, so it is never refetched. */
export function getGuideQueryOptions(
  api: ApiClient,
  attemptId: string,
  pollIntervalMs: number,
): UseQueryOptions<GuideResult> {
  return {
    queryKey: ['guide', attemptId],
    queryFn: ({signal}) =>
      api.sendRequest({
        path: `/attempts/${attemptId}/guide`,
        schema: zGuideResult,
        signal,
      }),
    staleTime: ({state}) => (state.data?.guide ? Infinity : 0),
    refetchInterval: ({state}) =>
      state.data?.status === 'pending' && pollIntervalMs,
  };
}

export function useGuideQuery(attemptId: string): UseQueryResult<GuideResult> {
  return useQuery(
    getGuideQueryOptions(useApi(), attemptId, GENERATION_POLL_INTERVAL_MS),
  );
}
