import {useRef, useState} from 'react';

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
  /** During a turn, this is already the section of the new page. */
  getSavedSectionId: () => string;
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

  const savedSectionId = useRef(initialSectionId);

  return {
    location,
    showPage: ({section, position}) =>
      setLocation({
        sectionId: section.id,
        revision: section.revision,
        position,
      }),
    savePosition: ({section, position, pageNumber, pageCount}) => {
      savedSectionId.current = section.id;
      saveReadingState({
        chapterId: section.chapter?.id ?? null,
        revision: section.revision,
        position,
        page: Math.min(pageNumber, pageCount),
        pageCount,
      });
    },
    getSavedSectionId: () => savedSectionId.current,
  };
}
