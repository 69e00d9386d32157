import {
  zChapterBody,
  type ApiClient,
  type Book,
  type Chapter,
} from '../../../shared/api';

interface LoadedChapter extends Chapter {
  body: string | null;
}

/** A book with the body of each readable chapter, so that all of it opens offline. */
export interface LoadedBook extends Book {
  chapters: LoadedChapter[];
}

/** Downloads only the bodies that `cachedBook` lacks. */
export async function loadChapterBodies(
  api: ApiClient,
  book: Book,
  cachedBook: LoadedBook | undefined,
): Promise<LoadedBook> {
  async function loadChapter(chapter: Chapter): Promise<LoadedChapter> {
    if (chapter.wordCount === null) {
      return {...chapter, body: null};
    }
    const {body} =
      cachedBook?.chapters.find(
        cached =>
          cached.id === chapter.id &&
          cached.revision === chapter.revision &&
          cached.body !== null,
      ) ??
      (await api.sendRequest({
        path: `/book/chapters/${chapter.id}`,
        schema: zChapterBody,
      }));
    return {...chapter, body};
  }

  return {...book, chapters: await Promise.all(book.chapters.map(loadChapter))};
}
