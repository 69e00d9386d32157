export {
  describeReadingTime,
  describeUnwrittenChapters,
} from './lib/describeBook';
export {
  cacheBook,
  getBookQueryOptions,
  refreshBook,
  useBookQuery,
} from './model/bookQuery';
export {INTRODUCTION_ID, type BookSection} from './model/bookSection';
export type {LoadedBook} from './model/loadedBook';
export {useBookSections} from './model/useBookSections';
export {BookCover, COVER_ASPECT_RATIO} from './ui/BookCover';
export {SectionEmblem} from './ui/SectionEmblem';
export {SectionTheme} from './ui/SectionTheme';
