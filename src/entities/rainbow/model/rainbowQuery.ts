import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  useApi,
  zRainbowDay,
  type RainbowDay,
  type RainbowSlot,
} from '../../../shared/api';
import {replaceQueryData} from '../../../shared/lib/replaceQueryData';
import {refreshHome} from '../../home';

const RAINBOW_QUERY_KEY = ['rainbow'];

export function useRainbowQuery(): UseQueryResult<RainbowDay> {
  const api = useApi();

  return useQuery({
    queryKey: RAINBOW_QUERY_KEY,
    queryFn: ({signal}) =>
      api.sendRequest({path: '/rainbow/today', schema: zRainbowDay, signal}),
    staleTime: 0,
  });
}

export function refreshRainbow(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({queryKey: RAINBOW_QUERY_KEY});
}

export function useOpenSlotMutation(
  slot: RainbowSlot,
): UseMutationResult<RainbowDay, Error, {useFreeSlot: boolean}> {
  const api = useApi();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: ({useFreeSlot}) =>
      api.sendRequest({
        method: 'PUT',
        path: `/rainbow/today/${slot}`,
        query: {useFreeSlot: String(useFreeSlot)},
        schema: zRainbowDay,
      }),
    onSuccess: day => replaceQueryData(queryClient, RAINBOW_QUERY_KEY, day),
    // Another phone may have used the free slot.
    onError: () => void refreshRainbow(queryClient),
    onSettled: () => void refreshHome(queryClient),
  });
}
