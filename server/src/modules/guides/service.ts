import type {Clock} from '../../clock.ts';
import {composeGuide} from '../../content/index.ts';
import type {Database} from '../../db/database.ts';
import type {Dependencies} from '../../dependencies.ts';
import {
  getGenerationStatus,
  getJobDeadline,
  hasGenerationFailed,
} from '../../generation/generation-jobs.ts';
import {enqueueJob} from '../../jobs/job-queue.ts';
import {getPlayedSet} from '../attempts/cards.ts';
import {createAttemptNotFoundError, getAttempt} from '../attempts/queries.ts';
import {buildAudioUrl} from '../audio/audio-text.ts';
import type {UserContext} from '../users/user-context.ts';
import {getGuideAudioText} from './audio-text.ts';
import {generateGuideJob} from './jobs.ts';
import {buildGuide, findAccessibleGuide, storeGuide} from './queries.ts';
import type {GuideResult} from './schemas.ts';
import {guides, type GuideRow} from './tables.ts';

export function serializeGuide(
  {attemptId, content, generationDeadline}: GuideRow,
  clock: Clock,
): GuideResult {
  return {
    status: getGenerationStatus(
      content,
      generationDeadline,
      clock.getCurrentTime(),
    ),
    guide: content && {
      id: attemptId,
      attemptId,
      ...content,
      audioUrl: buildAudioUrl('guide', attemptId, getGuideAudioText(content)),
    },
  };
}

async function getStartedGuide(
  database: Database,
  userContext: UserContext,
  attemptId: string,
): Promise<GuideRow> {
  const guide = await findAccessibleGuide(database, userContext, attemptId);
  if (!guide) {
    throw createAttemptNotFoundError(attemptId);
  }
  return guide;
}

async function storeTemplateGuide(
  database: Database,
  userContext: UserContext,
  attemptId: string,
): Promise<GuideRow> {
  const {catalog, user} = userContext;
  const attempt = await getAttempt(database, user.id, attemptId);
  const playedSet = getPlayedSet(catalog, attempt);
  const text = composeGuide(catalog.templates, attempt.pillId, playedSet);
  await storeGuide(
    database,
    attemptId,
    buildGuide(playedSet, text, 'template'),
  );
  return getStartedGuide(database, userContext, attemptId);
}

/** Starts a guide that is missing or has failed. Parallel calls enqueue one job. */
async function startGuide(
  dependencies: Dependencies,
  userContext: UserContext,
  attemptId: string,
): Promise<GuideRow> {
  const {clock, database, jobQueue} = dependencies;
  const generationDeadline = getJobDeadline(dependencies, userContext.user);
  if (!generationDeadline) {
    return storeTemplateGuide(database, userContext, attemptId);
  }
  await database.transaction(async transaction => {
    const {rowCount} = await transaction
      .insert(guides)
      .values({attemptId, generationDeadline})
      .onConflictDoUpdate({
        target: guides.attemptId,
        set: {generationDeadline},
        setWhere: hasGenerationFailed(
          guides.content,
          guides.generationDeadline,
          clock.getCurrentTime(),
        ),
      });
    if (rowCount === 1) {
      await enqueueJob(
        jobQueue,
        generateGuideJob,
        {attemptId, deadline: generationDeadline.toISOString()},
        transaction,
      );
    }
  });
  return getStartedGuide(database, userContext, attemptId);
}

export async function getOrStartGuide(
  dependencies: Dependencies,
  userContext: UserContext,
  attemptId: string,
): Promise<GuideRow> {
  const guide = await findAccessibleGuide(
    dependencies.database,
    userContext,
    attemptId,
  );
  return guide ?? startGuide(dependencies, userContext, attemptId);
}

export async function retryGuide(
  dependencies: Dependencies,
  userContext: UserContext,
  attemptId: string,
): Promise<GuideRow> {
  const guide = await findAccessibleGuide(
    dependencies.database,
    userContext,
    attemptId,
  );
  return guide?.content
    ? guide
    : startGuide(dependencies, userContext, attemptId);
}

export async function createTemplateGuide(
  {database}: Dependencies,
  userContext: UserContext,
  attemptId: string,
): Promise<GuideRow> {
  const guide = await findAccessibleGuide(database, userContext, attemptId);
  return guide?.content
    ? guide
    : storeTemplateGuide(database, userContext, attemptId);
}
