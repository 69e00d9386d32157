import {useMemo} from 'react';

import type {Book} from '../../../shared/api';
import {useAccess} from '../../entitlement';
import {listSections, type BookSection} from './bookSection';

/** The introduction, then the chapters in order. */
export function useBookSections(book: Book): BookSection[] {
  const access = useAccess();

  return useMemo(() => listSections(book, access), [book, access]);
}
