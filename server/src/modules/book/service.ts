import {and, isNull, lte, or} from 'drizzle-orm';
import {PILL_IDS, type PillId} from '../../content/index.ts';
import type {Dependencies} from '../../dependencies.ts';
import {getJobDeadline} from '../../generation/generation-jobs.ts';
import {ApiError} from '../../http/errors.ts';
import {enqueueJob} from '../../jobs/job-queue.ts';
import {getSetProgress} from '../attempts/set-progress.ts';
import type {UserContext} from '../users/user-context.ts';
import {isChapterReadable} from './access.ts';
import {
  hasSameText,
  loadChapterInput,
  storeChapterText,
  storeTitlePages,
  type ChapterVersion,
} from './chapters.ts';
import {generateChapterJob} from './jobs.ts';
import {
  getBookRows,
  getReadableChapter,
  hasNewerResult,
  type BookRows,
} from './queries.ts';
import type {Book, ChapterBody} from './schemas.ts';
import {serializeBook} from './serialization.ts';
import {chapters} from './tables.ts';

async function storeTemplateChapter(
  {clock, database}: Dependencies,
  userContext: UserContext,
  chapter: ChapterVersion,
): Promise<void> {
  const {outline, templateText} = await loadChapterInput(
    database,
    userContext,
    chapter.pillId,
  );
  await storeChapterText(database, chapter, {
    outline,
    text: templateText,
    source: 'template',
    generatedAt: clock.getCurrentTime(),
  });
}

/** Parallel calls enqueue one job, and a pending chapter gets none. */
async function startChapter(
  dependencies: Dependencies,
  userContext: UserContext,
  chapter: ChapterVersion,
): Promise<void> {
  const {clock, database, jobQueue} = dependencies;
  const generationDeadline = getJobDeadline(dependencies, userContext.user);
  if (!generationDeadline) {
    return storeTemplateChapter(dependencies, userContext, chapter);
  }
  const isNotPending = or(
    isNull(chapters.generationDeadline),
    lte(chapters.generationDeadline, clock.getCurrentTime()),
  );
  await database.transaction(async transaction => {
    const {rowCount} = await transaction
      .update(chapters)
      .set({generationDeadline})
      .where(and(hasSameText(chapter), isNotPending));
    if (rowCount === 1) {
      await enqueueJob(
        jobQueue,
        generateChapterJob,
        {chapterId: chapter.id, deadline: generationDeadline.toISOString()},
        transaction,
      );
    }
  });
}

function needsTitlePage(
  {chapterRows, results}: BookRows,
  pillId: PillId,
): boolean {
  const chapter = chapterRows.find(row => row.pillId === pillId);
  return chapter
    ? chapter.wordCount === null && hasNewerResult(chapter, results)
    : results.some(result => result.pillId === pillId);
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

  const outdatedPillIds = PILL_IDS.filter(pillId =>
    needsTitlePage(rows, pillId),
  );
  if (outdatedPillIds.length > 0) {
    await storeTitlePages(database, userContext, outdatedPillIds);
    rows = await getBookRows(database, user.id);
  }

  const unstartedChapters = rows.chapterRows.filter(
    row =>
      row.wordCount === null &&
      row.generationDeadline === null &&
      isChapterReadable(access, row.pillId),
  );
  if (unstartedChapters.length > 0) {
    for (const chapter of unstartedChapters) {
      await startChapter(dependencies, userContext, chapter);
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
  const chapter = await getReadableChapter(database, userContext, chapterId);
  const {results} = await getSetProgress(database, chapter.userId);
  if (hasNewerResult(chapter, results)) {
    await startChapter(dependencies, userContext, chapter);
  }
}

export async function retryChapter(
  dependencies: Dependencies,
  userContext: UserContext,
  chapterId: string,
): Promise<void> {
  const chapter = await getReadableChapter(
    dependencies.database,
    userContext,
    chapterId,
  );
  if (chapter.generationDeadline) {
    await startChapter(dependencies, userContext, chapter);
  }
}

export async function createTemplateChapter(
  dependencies: Dependencies,
  userContext: UserContext,
  chapterId: string,
): Promise<void> {
  const chapter = await getReadableChapter(
    dependencies.database,
    userContext,
    chapterId,
  );
  if (chapter.generationDeadline) {
    await storeTemplateChapter(dependencies, userContext, chapter);
  }
}
