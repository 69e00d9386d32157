import {PILL_IDS, type PillId} from '../../content/index.ts';
import type {Dependencies} from '../../dependencies.ts';
import {ApiError} from '../../http/errors.ts';
import type {UserContext} from '../users/user-context.ts';
import {isChapterReadable} from './access.ts';
import {loadChapterInput, loadChapterWithInput} from './chapter-input.ts';
import {storeChapterText, updateTitlePage} from './chapters.ts';
import {addChapters, buildTemplateChapter, startChapter} from './generation.ts';
import {
  getBookRows,
  getReadableChapter,
  hasNewerResult,
  type BookRows,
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
 * Chapters are added and started on this read, so that submitting a quiz and
 * verifying a purchase need not know of the book.
 */
export async function getBook(
  dependencies: Dependencies,
  userContext: UserContext,
): Promise<Book> {
  const {clock, database} = dependencies;
  const {access, user} = userContext;
  let rows = await getBookRows(database, user.id);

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

export async function rewriteChapter(
  dependencies: Dependencies,
  userContext: UserContext,
  chapterId: string,
): Promise<void> {
  const {database} = dependencies;
  const {chapter, input} = await loadChapterWithInput(
    database,
    userContext,
    chapterId,
  );
  if (hasNewerResult(chapter, input.results)) {
    await startChapter(dependencies, userContext, chapter, input);
  }
}

export async function retryChapter(
  dependencies: Dependencies,
  userContext: UserContext,
  chapterId: string,
): Promise<void> {
  const {database} = dependencies;
  const {chapter, input} = await loadChapterWithInput(
    database,
    userContext,
    chapterId,
  );
  if (chapter.generationDeadline) {
    await startChapter(dependencies, userContext, chapter, input);
  }
}

export async function createTemplateChapter(
  {clock, database}: Dependencies,
  userContext: UserContext,
  chapterId: string,
): Promise<void> {
  const {chapter, input} = await loadChapterWithInput(
    database,
    userContext,
    chapterId,
  );
  if (chapter.generationDeadline) {
    await storeChapterText(
      database,
      chapter,
      buildTemplateChapter(input, clock),
    );
  }
}
