import {and, eq} from 'drizzle-orm';
import {composeGuide, resolveAnswers} from '../../content/index.ts';
import {createWriterInput} from '../../generation/content-writer.ts';
import {GENERATION_JOB_OPTIONS} from '../../generation/generation-jobs.ts';
import {generateContent} from '../../generation/policy.ts';
import type {JobDefinition} from '../../jobs/job-queue.ts';
import {getPlayedSet} from '../attempts/cards.ts';
import {attempts} from '../attempts/tables.ts';
import {findUserContext} from '../users/user-context.ts';
import {buildGuide, storeGuide} from './queries.ts';
import {guides} from './tables.ts';

export const generateGuideJob: JobDefinition<{
  attemptId: string;
  deadline: string;
}> = {
  name: 'generate-guide',
  ...GENERATION_JOB_OPTIONS,
  async run(dependencies, data) {
    const {database} = dependencies;
    const deadline = new Date(data.deadline);
    const awaitsThisJob = and(
      eq(guides.attemptId, data.attemptId),
      eq(guides.generationDeadline, deadline),
    );
    const [row] = await database
      .select({attempt: attempts})
      .from(guides)
      .innerJoin(attempts, eq(attempts.id, guides.attemptId))
      .where(awaitsThisJob);
    const userContext =
      row && (await findUserContext(dependencies, row.attempt.userId));
    if (!row || !userContext) {
      return;
    }

    const {attempt} = row;
    const {catalog} = userContext;
    const playedSet = getPlayedSet(catalog, attempt);
    await generateContent(dependencies, {
      userId: attempt.userId,
      input: createWriterInput(
        'guide',
        attempt.pillId,
        resolveAnswers(playedSet),
      ),
      deadline,
      composeTemplate: () =>
        composeGuide(catalog.templates, attempt.pillId, playedSet),
      storeContent: (transaction, text, source) =>
        storeGuide(
          transaction,
          attempt.id,
          buildGuide(playedSet, text, source),
        ),
      markFailed: () =>
        database
          .update(guides)
          .set({generationDeadline: null})
          .where(awaitsThisJob),
    });
  },
};
