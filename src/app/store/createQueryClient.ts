import {QueryCache, QueryClient} from '@tanstack/react-query';

import {refreshHome} from '../../entities/home';
import {getErrorCode, isPermanentError} from '../../shared/api';

const MAX_RETRY_COUNT = 2;

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    queryCache: new QueryCache({
      onError: error => {
        if (getErrorCode(error) === 'content_locked') {
          void refreshHome(queryClient);
        }
      },
    }),
    defaultOptions: {
      queries: {
        gcTime: Infinity,
        staleTime: 60_000,
        retry: (failureCount, error) =>
          failureCount < MAX_RETRY_COUNT && !isPermanentError(error),
      },
      // Mutations need the player present, so offline they fail instead of pausing.
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });
  return queryClient;
}
