import {
  useQuery,
  type QueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import {useApi, zBook, type ApiClient, type Book} from '../../../shared/api';
import {GENERATION_POLL_INTERVAL_MS} from '../../../shared/config';
import {replaceQueryData} from '../../../shared/lib/replaceQueryData';
import {loadChapterBodies, type LoadedBook} from './loadedBook';

const BOOK_QUERY_KEY = ['book'];

/** Polls while a chapter is being written. */
export function getBookQueryOptions(
  api: ApiClient,
  pollIntervalMs: number,
): UseQueryOptions<LoadedBook> {
  return {
    queryKey: BOOK_QUERY_KEY,
    queryFn: async ({client, signal}) => {
      const book = await api.sendRequest({
        path: '/book',
        schema: zBook,
        signal,
      });
      return loadChapterBodies(api, book, client.getQueryData(BOOK_QUERY_KEY));
    },
    refetchInterval: ({state}) =>
      state.data?.chapters.some(({status}) => status === 'pending')
        ? pollIntervalMs
        : false,
  };
}

export function useBookQuery(): UseQueryResult<LoadedBook> {
  return useQuery(getBookQueryOptions(useApi(), GENERATION_POLL_INTERVAL_MS));
}

export async function cacheBook(
  api: ApiClient,
  queryClient: QueryClient,
  book: Book,
): Promise<void> {
  const loadedBook = await loadChapterBodies(
    api,
    book,
    queryClient.getQueryData(BOOK_QUERY_KEY),
  );
  replaceQueryData(queryClient, BOOK_QUERY_KEY, loadedBook);
}

export function refreshBook(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({queryKey: BOOK_QUERY_KEY});
}
