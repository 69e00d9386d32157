import {
  useQuery,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  useApi,
  zPillList,
  type Pill,
  type PillId,
  type PillList,
} from '../../../shared/api';

export const SETS_PER_PILL = 3;

const PILLS_QUERY_KEY = ['pills'];
const STALE_TIME_MS = 60 * 60_000;

export function usePillsQuery(): UseQueryResult<PillList> {
  const api = useApi();

  return useQuery({
    queryKey: PILLS_QUERY_KEY,
    queryFn: ({signal}) =>
      api.sendRequest({path: '/pills', schema: zPillList, signal}),
    staleTime: STALE_TIME_MS,
  });
}

export function findPill(
  pillList: PillList | undefined,
  pillId: PillId,
): Pill | undefined {
  return pillList?.pills.find(pill => pill.id === pillId);
}

export function refreshPills(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({queryKey: PILLS_QUERY_KEY});
}

export function isFreeSet(setIndex: number): boolean {
  return setIndex === 1;
}
