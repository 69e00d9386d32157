import type {TestProject} from 'vitest/node';
import {storeSeed} from '../../src/catalog/store-seed.ts';
import {createDatabase} from '../../src/db/database.ts';
import {migrateDatabase} from '../../src/db/migrate.ts';
import {startJobQueue} from '../../src/jobs/job-queue.ts';
import {createLogger} from '../../src/logger.ts';
import {createFixtureContent} from '../fixture-content.ts';
import {createTemporaryDatabase} from './database-server.ts';

declare module 'vitest' {
  export interface ProvidedContext {
    templateDatabaseName: string;
  }
}

export default async function createTemplateDatabase(project: TestProject) {
  const template = await createTemporaryDatabase('template0');
  const logger = createLogger('error');
  await migrateDatabase(template.url);
  const database = createDatabase(template.url, logger);
  await storeSeed(database, createFixtureContent());
  await database.$client.end();
  // Starting pg-boss installs its schema.
  const jobQueue = await startJobQueue(template.url, logger, []);
  await jobQueue.stop();
  project.provide('templateDatabaseName', template.name);
  return template.drop;
}
