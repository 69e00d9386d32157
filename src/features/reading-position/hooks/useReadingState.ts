import {useFocusEffect} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {useCallback, useState} from 'react';

import type {Book, ReadingState} from '../../../shared/api';
import {useEnqueueWrite} from '../../offline-queue';
import {selectLatestState} from '../lib/selectReadingState';

/** Cached apart from the book, so that a page turn does not store every chapter again. */
const LOCAL_STATE_QUERY_KEY = ['readingState'];

/**
 * The most recently read position, on this phone or another. This phone's is read when the screen
 * gains focus, so that saving it during a page turn causes no render.
 */
export function useReadingState(book: Book): ReadingState | null {
  const queryClient = useQueryClient();
  const getLocalState = useCallback(
    () => queryClient.getQueryData<ReadingState>(LOCAL_STATE_QUERY_KEY) ?? null,
    [queryClient],
  );
  const [localState, setLocalState] = useState(getLocalState);

  useFocusEffect(
    useCallback(() => setLocalState(getLocalState()), [getLocalState]),
  );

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
