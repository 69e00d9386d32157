import {and, eq} from 'drizzle-orm';
import {composeCard, resolveAnswers} from '../../content/index.ts';
import {createWriterInput} from '../../generation/content-writer.ts';
import {GENERATION_JOB_OPTIONS} from '../../generation/generation-jobs.ts';
import {generateContent} from '../../generation/policy.ts';
import type {JobDefinition} from '../../jobs/job-queue.ts';
import {isPillUnlocked} from '../entitlements/access.ts';
import {getOrStartGuide} from '../guides/service.ts';
import {findUserContext} from '../users/user-context.ts';
import {buildCard, getPlayedSet, storeCard} from './cards.ts';
import {attempts} from './tables.ts';

export const generateCardJob: JobDefinition<{
  attemptId: string;
  deadline: string;
}> = {
  name: 'generate-card',
  ...GENERATION_JOB_OPTIONS,
  async run(dependencies, data) {
    const {clock, database} = dependencies;
    const deadline = new Date(data.deadline);
    // A stored card or a retry changes the deadline, which makes this job obsolete.
    const awaitsThisJob = and(
      eq(attempts.id, data.attemptId),
      eq(attempts.generationDeadline, deadline),
    );
    const [attempt] = await database
      .select()
      .from(attempts)
      .where(awaitsThisJob);
    const userContext =
      attempt && (await findUserContext(dependencies, attempt.userId));
    if (!attempt || !userContext) {
      return;
    }

    const {access, catalog} = userContext;
    const playedSet = getPlayedSet(catalog, attempt);
    const isStored = await generateContent(dependencies, {
      userId: attempt.userId,
      input: createWriterInput(
        'card',
        attempt.pillId,
        resolveAnswers(playedSet),
      ),
      deadline,
      composeTemplate: () =>
        composeCard(catalog.templates, attempt.pillId, playedSet),
      storeContent: (transaction, text, source) =>
        storeCard(
          transaction,
          attempt.id,
          buildCard(playedSet, text, source, clock.getCurrentTime()),
        ),
      markFailed: () =>
        database
          .update(attempts)
          .set({generationDeadline: null})
          .where(awaitsThisJob),
    });

    // The guide is written while the player reads the card.
    if (isStored && isPillUnlocked(access, attempt.pillId)) {
      await getOrStartGuide(dependencies, userContext, attempt.id);
    }
  },
};
