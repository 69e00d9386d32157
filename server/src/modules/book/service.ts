import {PILL_IDS, type PillId} from '../../content/index.ts';
import type {Dependencies} from '../../dependencies.ts';
import {ApiError} from '../../http/errors.ts';
import type {UserContext} from '../users/user-context.ts';
import {isChapterReadable} from './access.ts';
import {loadChapterInput, loadBookWithChapterInput} from './chapter-input.ts';
import {storeChapterText, updateTitlePage} from './chapters.ts';
import {addChapters, buildTemplateChapter, startChapter} from './generation.ts';
import {
  getBookRows,
  getReadableChapter,
  hasNewerResult,
  type BookRows,
  type ChapterSummary,
} from './queries.ts';
import type {Book, ChapterBody} from './schemas.ts';
import {serializeBook} from './serialization.ts';

function listPillsWithoutChapter({chapterRows, results}: BookRows): PillId[] {
  return PILL_IDS.filter(
    pillId =>
      !chapterRows.some(row => row.pillId === pillId) &&
      results.some(result => result.pillId === pillId),
  );
}

/**
 * Chapters are added and started when the book is read, so that submitting a
 * quiz and verifying a purchase need not know of the book.
 */
async function buildBook(
  dependencies: Dependencies,
  userContext: UserContext,
  initialRows: BookRows,
): Promise<Book> {
  const {clock, database} = dependencies;
  const {access, user} = userContext;
  let rows = initialRows;

  const newPillIds = listPillsWithoutChapter(rows);
  const addedChapters = await addChapters(
    dependencies,
    userContext,
    newPillIds,
  );
  if (
    addedChapters.length < newPillIds.length ||
    addedChapters.some(chapter => hasNewerResult(chapter, rows.results))
  ) {
    // A parallel request has added a chapter or a result. Fewer pills now lack
    // a chapter, so the recursion ends.
    return getBook(dependencies, userContext);
  }
  rows.chapterRows.push(...addedChapters);

  for (const chapter of rows.chapterRows.filter(
    row => row.wordCount === null,
  )) {
    const isOutdated = hasNewerResult(chapter, rows.results);
    const canStart =
      chapter.generationDeadline === null &&
      isChapterReadable(access, chapter.pillId);
    if (!isOutdated && !canStart) {
      continue;
    }
    const input = await loadChapterInput(database, userContext, chapter.pillId);
    if (isOutdated) {
      await updateTitlePage(database, chapter.id, input);
    }
    if (canStart) {
      await startChapter(dependencies, userContext, chapter, input);
    }
    rows = await getBookRows(database, user.id);
  }
  return serializeBook(rows, userContext, clock.getCurrentTime());
}

export async function getBook(
  dependencies: Dependencies,
  userContext: UserContext,
): Promise<Book> {
  const rows = await getBookRows(dependencies.database, userContext.user.id);
  return buildBook(dependencies, userContext, rows);
}

export async function getChapterBody(
  {database}: Dependencies,
  userContext: UserContext,
  chapterId: string,
): Promise<ChapterBody> {
  const {id, body} = await getReadableChapter(database, userContext, chapterId);
  if (body === null) {
    throw new ApiError('not_found', `Chapter ${chapterId} has no body yet.`);
  }
  return {id, body};
}

/** Reads the book again unless the write returned `storedChapter`. */
function getUpdatedBook(
  dependencies: Dependencies,
  userContext: UserContext,
  rows: BookRows,
  storedChapter: ChapterSummary | undefined,
): Promise<Book> {
  if (!storedChapter) {
    return getBook(dependencies, userContext);
  }
  const chapterRows = rows.chapterRows.map(row =>
    row.id === storedChapter.id ? storedChapter : row,
  );
  return buildBook(dependencies, userContext, {...rows, chapterRows});
}

export async function rewriteChapter(
  dependencies: Dependencies,
  userContext: UserContext,
  chapterId: string,
): Promise<Book> {
  const {database} = dependencies;
  const {rows, chapter, input} = await loadBookWithChapterInput(
    database,
    userContext,
    chapterId,
  );
  const storedChapter = hasNewerResult(chapter, rows.results)
    ? await startChapter(dependencies, userContext, chapter, input)
    : undefined;
  return getUpdatedBook(dependencies, userContext, rows, storedChapter);
}

export async function retryChapter(
  dependencies: Dependencies,
  userContext: UserContext,
  chapterId: string,
): Promise<Book> {
  const {database} = dependencies;
  const {rows, chapter, input} = await loadBookWithChapterInput(
    database,
    userContext,
    chapterId,
  );
  const storedChapter = chapter.generationDeadline
    ? await startChapter(dependencies, userContext, chapter, input)
    : undefined;
  return getUpdatedBook(dependencies, userContext, rows, storedChapter);
}

export async function createTemplateChapter(
  dependencies: Dependencies,
  userContext: UserContext,
  chapterId: string,
): Promise<Book> {
  const {clock, database} = dependencies;
  const {rows, chapter, input} = await loadBookWithChapterInput(
    database,
    userContext,
    chapterId,
  );
  const storedChapter = chapter.generationDeadline
    ? await storeChapterText(
        database,
        chapter,
        buildTemplateChapter(input, clock),
      )
    : undefined;
  return getUpdatedBook(dependencies, userContext, rows, storedChapter);
}
