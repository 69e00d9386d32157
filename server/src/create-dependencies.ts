import {createCatalogCache} from './catalog/catalog-cache.ts';
import {createDatabase} from './db/database.ts';
import type {Dependencies} from './dependencies.ts';
import {createRateLimiters, type RateLimits} from './http/rate-limits.ts';
import {startJobQueue} from './jobs/job-queue.ts';
import {createAudioStore} from './modules/audio/audio-store.ts';
import {jobDefinitions} from './modules/index.ts';
import type {AudioWriter} from './speech/audio-writer.ts';

type DatabaseBackedKey =
  'database' | 'catalogCache' | 'jobQueue' | 'rateLimiters' | 'audioStore';

export interface DependencyOptions extends Omit<
  Dependencies,
  DatabaseBackedKey
> {
  databaseUrl: string;
  audioWriter: AudioWriter;
  rateLimits: RateLimits;
}

/** Adds the dependencies that every entry point builds on its database. */
export async function createDependencies({
  databaseUrl,
  audioWriter,
  rateLimits,
  ...services
}: DependencyOptions): Promise<Dependencies> {
  const database = createDatabase(databaseUrl, services.logger);
  return {
    ...services,
    database,
    catalogCache: createCatalogCache(database),
    jobQueue: await startJobQueue(databaseUrl, services.logger, jobDefinitions),
    rateLimiters: createRateLimiters(database, rateLimits),
    audioStore: createAudioStore(database, services.clock, audioWriter),
  };
}

export async function closeDependencies({
  database,
  jobQueue,
}: Dependencies): Promise<void> {
  await jobQueue.stop();
  await database.$client.end();
}
