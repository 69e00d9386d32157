import {useMemo} from 'react';

import {useAccess} from '../../entitlement';
import {listSections, type BookSection} from './bookSection';
import type {LoadedBook} from './loadedBook';

/** The introduction, then the chapters in order. */
export function useBookSections(book: LoadedBook): BookSection[] {
  const access = useAccess();

  return useMemo(() => listSections(book, access), [book, access]);
}
