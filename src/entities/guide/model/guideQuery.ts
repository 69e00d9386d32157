import {
  useQuery,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import {useApi, zGuideResult, type GuideResult} from '../../../shared/api';
import {GENERATION_POLL_INTERVAL_MS} from '../../../shared/config';

export function cacheGuideResult(
  queryClient: QueryClient,
  attemptId: string,
  guideResult: GuideResult,
): void {
  queryClient.setQueryData(['guide', attemptId], guideResult);
}

/** Polls while the guide is being written. A stored guide never changes, so it is never refetched. */
export function useGuideQuery(attemptId: string): UseQueryResult<GuideResult> {
  const api = useApi();

  return useQuery({
    queryKey: ['guide', attemptId],
    queryFn: ({signal}) =>
      api.sendRequest({
        path: `/attempts/${attemptId}/guide`,
        schema: zGuideResult,
        signal,
      }),
    staleTime: ({state}) => (state.data?.guide ? Infinity : 0),
    refetchInterval: ({state}) =>
      state.data?.status === 'pending' && GENERATION_POLL_INTERVAL_MS,
  });
}
