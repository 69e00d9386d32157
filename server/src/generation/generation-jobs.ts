import {isNull, lte, sql, type Column, type SQL} from 'drizzle-orm';
import type {Transaction} from '../db/database.ts';
import type {Dependencies} from '../dependencies.ts';
import {enqueueJob, type JobDefinition} from '../jobs/job-queue.ts';
import {canUseLanguageService} from '../modules/users/consent.ts';
import type {UserRow} from '../modules/users/tables.ts';
import type {GenerationStatus} from './schemas.ts';

/** Generation jobs mostly wait for the language service, and a player waits for them. */
export const GENERATION_JOB_OPTIONS = {
  concurrency: 200,
  pollingIntervalMs: 200,
  retryOptions: {retryLimit: 5, retryDelay: 1},
};

/** Returns the deadline of a job enqueued now, or null when the user gets a template. */
export function getJobDeadline(
  {clock, languageService}: Dependencies,
  user: UserRow,
): Date | null {
  return canUseLanguageService(user, languageService)
    ? new Date(clock.getCurrentTime().getTime() + languageService.timeoutMs)
    : null;
}

/**
 * Enqueues the job only if `storeDeadline` reports that it wrote a row, in one
 * transaction, so that parallel or repeated requests start one generation.
 */
export async function enqueueGeneration<Data extends {deadline: string}>(
  {database, jobQueue}: Dependencies,
  definition: JobDefinition<Data>,
  data: Data,
  storeDeadline: (transaction: Transaction) => Promise<boolean>,
): Promise<void> {
  await database.transaction(async transaction => {
    if (await storeDeadline(transaction)) {
      await enqueueJob(jobQueue, definition, data, transaction);
    }
  });
}

/** The status is derived, so content whose job was lost still fails at its deadline. */
export function getGenerationStatus(
  content: object | null,
  deadline: string | null,
  now: Date,
): GenerationStatus {
  if (content) {
    return 'generated';
  }
  return deadline && new Date(deadline) > now ? 'pending' : 'failed';
}

/** Matches the rows for which getGenerationStatus returns `failed`. */
export function hasGenerationFailed(
  content: Column,
  deadline: Column,
  now: Date,
): SQL {
  return sql`(${isNull(content)} and (${isNull(deadline)} or ${lte(deadline, now)}))`;
}
