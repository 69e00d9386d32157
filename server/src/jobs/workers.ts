import {setTimeout as sleep} from 'node:timers/promises';
import type {Job} from 'pg-boss';
import type {Dependencies} from '../dependencies.ts';
import {HEARTBEAT_TIMEOUT_SECONDS, type JobDefinition} from './job-queue.ts';

const HEARTBEAT_INTERVAL_MS = (HEARTBEAT_TIMEOUT_SECONDS * 1000) / 3;
const DEFAULT_POLLING_INTERVAL_MS = 2_000;

export interface Workers {
  /** Stops fetching jobs and waits for the running ones. */
  stop(): Promise<void>;
}

export async function processJob(
  dependencies: Dependencies,
  definition: JobDefinition,
  job: Job<object>,
): Promise<void> {
  const {jobQueue, logger} = dependencies;
  const logError = (error: unknown): void =>
    logger.error({err: error, queue: job.name, jobId: job.id}, 'Job failed');
  const heartbeatTimer = setInterval(() => {
    jobQueue.touch(job.name, job).catch(logError);
  }, HEARTBEAT_INTERVAL_MS);
  try {
    await definition.run(dependencies, job.data);
    await jobQueue.complete(job.name, job);
  } catch (error) {
    logError(error);
    // The error is not stored with the job, because it can quote user data.
    await jobQueue.fail(job.name, job).catch(logError);
  } finally {
    clearInterval(heartbeatTimer);
  }
}

/**
 * Fills all free slots with one query. PgBoss.work() queries once per slot,
 * which is too costly for the hundreds of slots that generation needs.
 */
async function pollQueue(
  dependencies: Dependencies,
  definition: JobDefinition,
  signal: AbortSignal,
): Promise<void> {
  const {
    name,
    concurrency = 1,
    pollingIntervalMs = DEFAULT_POLLING_INTERVAL_MS,
  } = definition;
  const runningJobs = new Set<Promise<unknown>>();
  const waitUnlessStopped = (delayMs: number): Promise<void> =>
    sleep(delayMs, undefined, {signal}).catch(() => undefined);

  while (!signal.aborted) {
    try {
      const batchSize = concurrency - runningJobs.size;
      for (const job of await dependencies.jobQueue.fetch<object>(name, {
        batchSize,
      })) {
        const runningJob = processJob(dependencies, definition, job).finally(
          () => runningJobs.delete(runningJob),
        );
        runningJobs.add(runningJob);
      }
      await (runningJobs.size < concurrency
        ? waitUnlessStopped(pollingIntervalMs)
        : Promise.race(runningJobs));
    } catch (error) {
      dependencies.logger.error(
        {err: error, queue: name},
        'Fetching jobs failed',
      );
      await waitUnlessStopped(DEFAULT_POLLING_INTERVAL_MS);
    }
  }
  await Promise.all(runningJobs);
}

export async function startWorkers(
  dependencies: Dependencies,
  definitions: JobDefinition[],
): Promise<Workers> {
  for (const {name, cron, retryOptions} of definitions) {
    if (cron) {
      await dependencies.jobQueue.schedule(name, cron, {}, {...retryOptions});
    }
  }
  const controller = new AbortController();
  const pollers = definitions.map(definition =>
    pollQueue(dependencies, definition, controller.signal),
  );
  return {
    async stop() {
      controller.abort();
      await Promise.all(pollers);
    },
  };
}
