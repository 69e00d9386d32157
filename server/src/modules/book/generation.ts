import type {Clock} from '../../clock.ts';
import type {PillId} from '../../content/index.ts';
import type {Dependencies} from '../../dependencies.ts';
import {
  enqueueGeneration,
  getJobDeadline,
} from '../../generation/generation-jobs.ts';
import {canUseLanguageService} from '../users/consent.ts';
import type {UserContext} from '../users/user-context.ts';
import {isChapterReadable} from './access.ts';
import {
  compareCompletion,
  loadChapterInput,
  type ChapterInput,
} from './chapter-input.ts';
import {
  appendChapter,
  storeChapterDeadline,
  storeChapterText,
  type ChapterVersion,
  type WrittenChapter,
} from './chapters.ts';
import {generateChapterJob} from './jobs.ts';
import type {ChapterSummary} from './queries.ts';

export function buildTemplateChapter(
  {outline, templateText}: ChapterInput,
  clock: Clock,
): WrittenChapter {
  return {
    outline,
    text: templateText,
    source: 'template',
    generatedAt: clock.getCurrentTime(),
  };
}

/**
 * Appends a chapter for each of `pillIds`, in order of completion, and stops at
 * a conflict with a parallel request. A readable template is stored at once.
 */
export async function addChapters(
  {clock, database, languageService}: Dependencies,
  userContext: UserContext,
  pillIds: PillId[],
): Promise<ChapterSummary[]> {
  const {access, user} = userContext;
  const inputs = await Promise.all(
    pillIds.map(pillId => loadChapterInput(database, userContext, pillId)),
  );
  const addedChapters: ChapterSummary[] = [];
  for (const input of inputs.sort(compareCompletion)) {
    const writtenChapter =
      isChapterReadable(access, input.pillId) &&
      !canUseLanguageService(user, languageService)
        ? buildTemplateChapter(input, clock)
        : null;
    const chapter = await appendChapter(
      database,
      user.id,
      input,
      writtenChapter,
    );
    if (!chapter) {
      break;
    }
    addedChapters.push(chapter);
  }
  return addedChapters;
}

/**
 * Returns the chapter only when it stored a template. Parallel calls enqueue
 * one job, and a pending chapter gets none.
 */
export async function startChapter(
  dependencies: Dependencies,
  userContext: UserContext,
  chapter: ChapterVersion,
  input: ChapterInput,
): Promise<ChapterSummary | undefined> {
  const {clock, database} = dependencies;
  const generationDeadline = getJobDeadline(dependencies, userContext.user);
  if (!generationDeadline) {
    return storeChapterText(
      database,
      chapter,
      buildTemplateChapter(input, clock),
    );
  }
  await enqueueGeneration(
    dependencies,
    generateChapterJob,
    {chapterId: chapter.id, deadline: generationDeadline.toISOString()},
    transaction =>
      storeChapterDeadline(
        transaction,
        chapter,
        generationDeadline,
        clock.getCurrentTime(),
      ),
  );
  return undefined;
}
