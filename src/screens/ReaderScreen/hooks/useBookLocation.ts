import {useState} from 'react';

import {
  getLastSectionId,
  useReadingState,
  useSaveReadingState,
} from '../../../features/reading-position';
import type {Book} from '../../../shared/api';
import type {BookLocation, BookPage} from '../lib/bookPages';

type PageTarget = Omit<BookPage, 'id' | 'content'>;

/** Starts where `initialSectionId` was last read, and saves each move. */
export function useBookLocation(
  book: Book,
  initialSectionId: string,
): [BookLocation, (page: PageTarget) => void] {
  const readingState = useReadingState(book);
  const saveReadingState = useSaveReadingState();
  const [location, setLocation] = useState<BookLocation>(() => {
    const savedState =
      getLastSectionId(readingState) === initialSectionId ? readingState : null;
    return {
      sectionId: initialSectionId,
      revision: savedState?.revision ?? 0,
      position: savedState?.position ?? 0,
    };
  });

  const goToPage = ({
    section,
    position,
    pageNumber,
    pageCount,
  }: PageTarget): void => {
    const {id: sectionId, chapter, revision} = section;
    setLocation({sectionId, revision, position});
    saveReadingState({
      chapterId: chapter?.id ?? null,
      revision,
      position,
      page: Math.min(pageNumber, pageCount),
      pageCount,
    });
  };

  return [location, goToPage];
}
