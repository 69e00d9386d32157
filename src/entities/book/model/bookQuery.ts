import {
  useQuery,
  type QueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import {useApi, zBook, type ApiClient, type Book} from '../../../shared/api';
import {GENERATION_POLL_INTERVAL_MS} from '../../../shared/config';

const BOOK_QUERY_KEY = ['book'];

/** Polls while a chapter is being written. */
export function getBookQueryOptions(
  api: ApiClient,
  pollIntervalMs: number,
): UseQueryOptions<Book> {
  return {
    queryKey: BOOK_QUERY_KEY,
    queryFn: ({signal}) =>
      api.sendRequest({path: '/book', schema: zBook, signal}),
    refetchInterval: ({state}) =>
      state.data?.chapters.some(({status}) => status === 'pending')
        ? pollIntervalMs
        : false,
  };
}

export function useBookQuery(): UseQueryResult<Book> {
  return useQuery(getBookQueryOptions(useApi(), GENERATION_POLL_INTERVAL_MS));
}

/** Also cancels a request that may still return the previous book. */
export async function cacheBook(
  queryClient: QueryClient,
  book: Book,
): Promise<void> {
  await queryClient.cancelQueries({queryKey: BOOK_QUERY_KEY});
  queryClient.setQueryData(BOOK_QUERY_KEY, book);
}

export function refreshBook(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({queryKey: BOOK_QUERY_KEY});
}
