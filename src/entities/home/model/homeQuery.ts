import {
  useQuery,
  type QueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import {useApi, zHome, type ApiClient, type Home} from '../../../shared/api';
import {cacheUser} from '../../user';

export const HOME_QUERY_KEY = ['home'];

export function getHomeQueryOptions(api: ApiClient): UseQueryOptions<Home> {
  return {
    queryKey: HOME_QUERY_KEY,
    queryFn: async ({client, signal}): Promise<Home> => {
      const home = await api.sendRequest({
        path: '/home',
        schema: zHome,
        signal,
      });
      cacheUser(client, home.user);
      return home;
    },
  };
}

/** The app layer keeps this query current, so mounting a screen sends no request. */
export function useHomeQuery(): UseQueryResult<Home> {
  return useQuery({...getHomeQueryOptions(useApi()), refetchOnMount: false});
}

/** Fetches Home again, and with it the user, progress, quotas and access. */
export function refreshHome(queryClient: QueryClient): Promise<void> {
  // An invalidation alone would join the first request, whose response predates the caller's write.
  void queryClient.cancelQueries({queryKey: HOME_QUERY_KEY});
  return queryClient.invalidateQueries({queryKey: HOME_QUERY_KEY});
}
