import type {Logger} from 'pino';
import {createCatalogCache} from './catalog/catalog-cache.ts';
import {createDatabase} from './db/database.ts';
import type {Dependencies} from './dependencies.ts';
import {createRateLimiters, type RateLimits} from './http/rate-limits.ts';
import {startJobQueue} from './jobs/job-queue.ts';
import {createAudioStore} from './modules/audio/audio-store.ts';
import {jobDefinitions} from './modules/index.ts';
import type {AudioWriter} from './speech/audio-writer.ts';

export type DatabaseClients = Pick<
  Dependencies,
  'database' | 'catalogCache' | 'jobQueue'
>;

export interface DependencyOptions extends Omit<
  Dependencies,
  'rateLimiters' | 'audioStore'
> {
  audioWriter: AudioWriter;
  rateLimits: RateLimits;
}

export async function openDatabaseClients(
  databaseUrl: string,
  logger: Logger,
): Promise<DatabaseClients> {
  const database = createDatabase(databaseUrl, logger);
  return {
    database,
    catalogCache: createCatalogCache(database),
    jobQueue: await startJobQueue(databaseUrl, logger, jobDefinitions),
  };
}

export async function closeDatabaseClients({
  database,
  jobQueue,
}: DatabaseClients): Promise<void> {
  await jobQueue.stop();
  await database.$client.end();
}

/** Adds the dependencies that every entry point builds on its database. */
export function createDependencies({
  audioWriter,
  rateLimits,
  ...services
}: DependencyOptions): Dependencies {
  const {clock, database} = services;
  return {
    ...services,
    rateLimiters: createRateLimiters(database, rateLimits),
    audioStore: createAudioStore(database, clock, audioWriter),
  };
}
