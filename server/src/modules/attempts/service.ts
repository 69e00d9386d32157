import {and, eq} from 'drizzle-orm';
import type {Catalog} from '../../catalog/catalog.ts';
import {capTimestamp, type Clock} from '../../clock.ts';
import {
  composeCard,
  InvalidAnswersError,
  resolveAnswers,
  type PillId,
  type PlayedSet,
} from '../../content/index.ts';
import type {Dependencies} from '../../dependencies.ts';
import {
  enqueueGeneration,
  getGenerationStatus,
  getJobDeadline,
  hasGenerationFailed,
} from '../../generation/generation-jobs.ts';
import {ApiError} from '../../http/errors.ts';
import {coversPill, isFreeSet} from '../entitlements/access.ts';
import type {UserContext} from '../users/user-context.ts';
import {buildCard, getPlayedSet, storeCard} from './cards.ts';
import {generateCardJob} from './jobs.ts';
import {getAttempt, insertAttempt, type AttemptSummary} from './queries.ts';
import type {Attempt, AttemptSubmission} from './schemas.ts';
import {attempts, type StoredCard} from './tables.ts';

export function serializeAttempt(
  {id, pillId, setIndex, submittedAt, card, generationDeadline}: AttemptSummary,
  clock: Clock,
): Attempt {
  const status = getGenerationStatus(
    card,
    generationDeadline,
    clock.getCurrentTime(),
  );
  return {
    id,
    pillId,
    setIndex,
    submittedAt,
    status: status === 'pending' ? 'submitted' : status,
    card: card && {id, attemptId: id, ...card},
  };
}

function validateSubmission(
  {catalog, entitlements}: UserContext,
  submission: AttemptSubmission,
): PlayedSet {
  const {pillId, setIndex} = submission;
  // An ended entitlement counts, because the answers may predate its end.
  if (!isFreeSet(setIndex) && !coversPill(entitlements, pillId)) {
    throw new ApiError(
      'content_locked',
      `Set ${setIndex} of pill "${pillId}" is locked.`,
    );
  }
  const playedSet = getPlayedSet(catalog, submission);
  try {
    resolveAnswers(playedSet);
  } catch (error) {
    throw error instanceof InvalidAnswersError
      ? new ApiError('answers_invalid', error.message)
      : error;
  }
  return playedSet;
}

function buildTemplateCard(
  catalog: Catalog,
  pillId: PillId,
  playedSet: PlayedSet,
  now: Date,
): StoredCard {
  return buildCard(
    playedSet,
    composeCard(catalog.templates, pillId, playedSet),
    'template',
    now,
  );
}

export async function submitAttempt(
  dependencies: Dependencies,
  userContext: UserContext,
  attemptId: string,
  submission: AttemptSubmission,
): Promise<AttemptSummary> {
  const {clock, database} = dependencies;
  const {catalog, user} = userContext;
  const playedSet = validateSubmission(userContext, submission);
  const now = clock.getCurrentTime();
  const submittedAt = capTimestamp(submission.submittedAt, now);
  const startedAt = capTimestamp(submission.startedAt, submittedAt);
  const deadline = getJobDeadline(dependencies, user)?.toISOString();
  const attempt = {
    ...submission,
    id: attemptId,
    userId: user.id,
    startedAt: startedAt.toISOString(),
    submittedAt: submittedAt.toISOString(),
    generationDeadline: deadline ?? null,
    card: deadline
      ? null
      : buildTemplateCard(catalog, submission.pillId, playedSet, now),
  };

  if (deadline) {
    await enqueueGeneration(
      dependencies,
      generateCardJob,
      {attemptId, deadline},
      async transaction => Boolean(await insertAttempt(transaction, attempt)),
    );
  } else if (await insertAttempt(database, attempt)) {
    return attempt;
  }
  return getAttempt(database, user.id, attemptId);
}

export async function createTemplateCard(
  {clock, database}: Dependencies,
  {catalog, user}: UserContext,
  attemptId: string,
): Promise<AttemptSummary> {
  const attempt = await getAttempt(database, user.id, attemptId);
  if (attempt.card) {
    return attempt;
  }
  const card = buildTemplateCard(
    catalog,
    attempt.pillId,
    getPlayedSet(catalog, attempt),
    clock.getCurrentTime(),
  );
  const isStored = await storeCard(database, attemptId, card);
  return isStored
    ? {...attempt, card}
    : getAttempt(database, user.id, attemptId);
}

export async function retryAttempt(
  dependencies: Dependencies,
  userContext: UserContext,
  attemptId: string,
): Promise<AttemptSummary> {
  const {clock, database} = dependencies;
  const {user} = userContext;
  const generationDeadline = getJobDeadline(dependencies, user);
  if (!generationDeadline) {
    return createTemplateCard(dependencies, userContext, attemptId);
  }
  const hasFailed = hasGenerationFailed(
    attempts.card,
    attempts.generationDeadline,
    clock.getCurrentTime(),
  );
  await enqueueGeneration(
    dependencies,
    generateCardJob,
    {attemptId, deadline: generationDeadline.toISOString()},
    async transaction => {
      const {rowCount} = await transaction
        .update(attempts)
        .set({generationDeadline})
        .where(
          and(
            eq(attempts.id, attemptId),
            eq(attempts.userId, user.id),
            hasFailed,
          ),
        );
      return rowCount === 1;
    },
  );
  return getAttempt(database, user.id, attemptId);
}
