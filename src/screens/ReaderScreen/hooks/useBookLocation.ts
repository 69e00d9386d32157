import {useState} from 'react';

import {
  getLastSectionId,
  useReadingState,
  useSaveReadingState,
} from '../../../features/reading-position';
import type {Book} from '../../../shared/api';
import type {BookLocation, BookPage} from '../lib/bookPages';

type PageTarget = Omit<BookPage, 'id' | 'content'>;

interface BookLocationControls {
  location: BookLocation;
  showPage: (page: PageTarget) => void;
  /** Causes no render. */
  savePosition: (page: PageTarget) => void;
}

/** Starts where `initialSectionId` was last read. */
export function useBookLocation(
  book: Book,
  initialSectionId: string,
): BookLocationControls {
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

  return {
    location,
    showPage: ({section, position}) =>
      setLocation({
        sectionId: section.id,
        revision: section.revision,
        position,
      }),
    savePosition: ({section, position, pageNumber, pageCount}) =>
      saveReadingState({
        chapterId: section.chapter?.id ?? null,
        revision: section.revision,
        position,
        page: Math.min(pageNumber, pageCount),
        pageCount,
      }),
  };
}
