import {skipToken, useQuery, useQueryClient} from '@tanstack/react-query';

import type {Book, ReadingState} from '../../../shared/api';
import {useEnqueueWrite} from '../../offline-queue';
import {selectLatestState} from '../lib/selectReadingState';

/** Cached apart from the book, so that a page turn does not store every chapter again. */
const LOCAL_STATE_QUERY_KEY = ['readingState'];

/** The most recently read position, on this phone or another. */
export function useReadingState(book: Book): ReadingState | null {
  const {data: localState = null} = useQuery<ReadingState>({
    queryKey: LOCAL_STATE_QUERY_KEY,
    queryFn: skipToken,
  });

  return selectLatestState(localState, book.readingState);
}

export function useSaveReadingState(): (
  state: Omit<ReadingState, 'readAt'>,
) => void {
  const queryClient = useQueryClient();
  const enqueueWrite = useEnqueueWrite();

  return state => {
    const body: ReadingState = {...state, readAt: new Date().toISOString()};
    queryClient.setQueryData(LOCAL_STATE_QUERY_KEY, body);
    enqueueWrite({kind: 'readingState', resourceId: 'book', body});
  };
}
