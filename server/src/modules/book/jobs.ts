import {and, eq} from 'drizzle-orm';
import {createWriterInput} from '../../generation/content-writer.ts';
import {GENERATION_JOB_OPTIONS} from '../../generation/generation-jobs.ts';
import {generateContent} from '../../generation/policy.ts';
import type {JobDefinition} from '../../jobs/job-queue.ts';
import {findUserContext} from '../users/user-context.ts';
import {loadChapterInput} from './chapter-input.ts';
import {storeChapterText} from './chapters.ts';
import {chapters} from './tables.ts';

export const generateChapterJob: JobDefinition<{
  chapterId: string;
  deadline: string;
}> = {
  name: 'generate-chapter',
  ...GENERATION_JOB_OPTIONS,
  async run(dependencies, data) {
    const {clock, database} = dependencies;
    const deadline = new Date(data.deadline);
    const awaitsThisJob = and(
      eq(chapters.id, data.chapterId),
      eq(chapters.generationDeadline, deadline),
    );
    const [chapter] = await database
      .select()
      .from(chapters)
      .where(awaitsThisJob);
    const userContext =
      chapter && (await findUserContext(dependencies, chapter.userId));
    if (!chapter || !userContext) {
      return;
    }

    const {outline, answers, templateText} = await loadChapterInput(
      database,
      userContext,
      chapter.pillId,
    );
    await generateContent(dependencies, {
      userId: chapter.userId,
      input: createWriterInput('chapter', chapter.pillId, answers),
      deadline,
      composeTemplate: () => templateText,
      storeContent: (transaction, text, source) =>
        storeChapterText(transaction, chapter, {
          outline,
          text,
          source,
          generatedAt: clock.getCurrentTime(),
        }),
      markFailed: () =>
        database
          .update(chapters)
          .set({generationDeadline: clock.getCurrentTime()})
          .where(awaitsThisJob),
    });
  },
};
