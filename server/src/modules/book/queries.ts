import {and, eq, sql} from 'drizzle-orm';
import {definePreparedQuery, type Database} from '../../db/database.ts';
import {ApiError} from '../../http/errors.ts';
import {getSetProgress, type SetProgress} from '../attempts/set-progress.ts';
import type {UserContext} from '../users/user-context.ts';
import {isChapterReadable} from './access.ts';
import {
  chapters,
  readingStates,
  type ChapterRow,
  type ReadingStateRow,
} from './tables.ts';

export interface BookRows {
  /** In chapter order. */
  chapterRows: ChapterRow[];
  readingState: ReadingStateRow | null;
  results: SetProgress['results'];
}

const selectBook = definePreparedQuery(database =>
  database
    .select({chapter: chapters, readingState: readingStates})
    .from(chapters)
    .leftJoin(readingStates, eq(readingStates.userId, chapters.userId))
    .where(eq(chapters.userId, sql.placeholder('userId')))
    .orderBy(chapters.order)
    .prepare('select_book'),
);

export async function getBookRows(
  database: Database,
  userId: string,
): Promise<BookRows> {
  const [rows, {results}] = await Promise.all([
    selectBook(database).execute({userId}),
    getSetProgress(database, userId),
  ]);
  return {
    chapterRows: rows.map(row => row.chapter),
    readingState: rows[0]?.readingState ?? null,
    results,
  };
}

export function hasNewerResult(
  {pillId, attemptIds}: ChapterRow,
  results: BookRows['results'],
): boolean {
  return results.some(
    result => result.pillId === pillId && !attemptIds.includes(result.id),
  );
}

const selectChapter = definePreparedQuery(database =>
  database
    .select()
    .from(chapters)
    .where(
      and(
        eq(chapters.id, sql.placeholder('chapterId')),
        eq(chapters.userId, sql.placeholder('userId')),
      ),
    )
    .prepare('select_chapter'),
);

export async function getChapter(
  database: Database,
  userId: string,
  chapterId: string,
): Promise<ChapterRow> {
  const [chapter] = await selectChapter(database).execute({userId, chapterId});
  if (!chapter) {
    throw new ApiError('not_found', `Chapter ${chapterId} was not found.`);
  }
  return chapter;
}

export async function getReadableChapter(
  database: Database,
  {access, user}: UserContext,
  chapterId: string,
): Promise<ChapterRow> {
  const chapter = await getChapter(database, user.id, chapterId);
  if (!isChapterReadable(access, chapter.pillId)) {
    throw new ApiError(
      'content_locked',
      `Chapter ${chapterId} requires the book and pill "${chapter.pillId}".`,
    );
  }
  return chapter;
}

/** Selects the text that a report quotes. */
export async function selectChapterContent(
  database: Database,
  userId: string,
  chapterId: string,
): Promise<{content: object | null}[]> {
  const {title, body, source} = await getChapter(database, userId, chapterId);
  return body === null ? [] : [{content: {title, body, source}}];
}
