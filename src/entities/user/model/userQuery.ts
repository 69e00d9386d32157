import {
  useQuery,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import {useApi, zUser, type User} from '../../../shared/api';

const USER_QUERY_KEY = ['user'];

export function cacheUser(queryClient: QueryClient, user: User): void {
  queryClient.setQueryData(USER_QUERY_KEY, user);
}

/** Sign-in and every Home response call `cacheUser`, so this fetches only when the cache is empty. */
export function useUserQuery(): UseQueryResult<User> {
  const api = useApi();

  return useQuery({
    queryKey: USER_QUERY_KEY,
    queryFn: ({signal}) =>
      api.sendRequest({path: '/me', schema: zUser, signal}),
    staleTime: Infinity,
  });
}
