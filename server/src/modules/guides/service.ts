import type {Clock} from '../../clock.ts';
import {composeGuide} from '../../content/index.ts';
import type {Database} from '../../db/database.ts';
import type {Dependencies} from '../../dependencies.ts';
import {
  enqueueGeneration,
  getGenerationStatus,
  getJobDeadline,
  hasGenerationFailed,
} from '../../generation/generation-jobs.ts';
import {getPlayedSet} from '../attempts/cards.ts';
import {createAttemptNotFoundError} from '../attempts/queries.ts';
import {buildAudioUrl} from '../audio/audio-text.ts';
import type {UserContext} from '../users/user-context.ts';
import {getGuideAudioText} from './audio-text.ts';
import {generateGuideJob} from './jobs.ts';
import {
  buildGuide,
  getAttemptWithGuide,
  storeGuide,
  type AttemptWithGuide,
} from './queries.ts';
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
  const {guide} = await getAttemptWithGuide(database, userContext, attemptId);
  if (!guide) {
    throw createAttemptNotFoundError(attemptId);
  }
  return guide;
}

async function storeTemplateGuide(
  database: Database,
  userContext: UserContext,
  attempt: AttemptWithGuide,
): Promise<GuideRow> {
  const {catalog} = userContext;
  const playedSet = getPlayedSet(catalog, attempt);
  const text = composeGuide(catalog.templates, attempt.pillId, playedSet);
  const content = buildGuide(playedSet, text, 'template');
  const isStored = await storeGuide(database, attempt.id, content);
  return isStored
    ? {attemptId: attempt.id, content, generationDeadline: null}
    : getStartedGuide(database, userContext, attempt.id);
}

/** Starts a guide that is missing or has failed. Parallel calls enqueue one job. */
async function startGuide(
  dependencies: Dependencies,
  userContext: UserContext,
  attempt: AttemptWithGuide,
): Promise<GuideRow> {
  const {clock, database} = dependencies;
  const generationDeadline = getJobDeadline(dependencies, userContext.user);
  if (!generationDeadline) {
    return storeTemplateGuide(database, userContext, attempt);
  }
  const attemptId = attempt.id;
  await enqueueGeneration(
    dependencies,
    generateGuideJob,
    {attemptId, deadline: generationDeadline.toISOString()},
    async transaction => {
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
      return rowCount === 1;
    },
  );
  return getStartedGuide(database, userContext, attemptId);
}

export async function getOrStartGuide(
  dependencies: Dependencies,
  userContext: UserContext,
  attemptId: string,
): Promise<GuideRow> {
  const {database} = dependencies;
  const attempt = await getAttemptWithGuide(database, userContext, attemptId);
  return attempt.guide ?? startGuide(dependencies, userContext, attempt);
}

export async function retryGuide(
  dependencies: Dependencies,
  userContext: UserContext,
  attemptId: string,
): Promise<GuideRow> {
  const {database} = dependencies;
  const attempt = await getAttemptWithGuide(database, userContext, attemptId);
  return attempt.guide?.content
    ? attempt.guide
    : startGuide(dependencies, userContext, attempt);
}

export async function createTemplateGuide(
  {database}: Dependencies,
  userContext: UserContext,
  attemptId: string,
): Promise<GuideRow> {
  const attempt = await getAttemptWithGuide(database, userContext, attemptId);
  return attempt.guide?.content
    ? attempt.guide
    : storeTemplateGuide(database, userContext, attempt);
}
