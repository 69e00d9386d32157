import type {TestProject} from 'vitest/node';
import {migrateDatabase} from '../../src/db/migrate.ts';
import {startJobQueue} from '../../src/jobs/job-queue.ts';
import {createLogger} from '../../src/logger.ts';
import {createTemporaryDatabase} from './database-server.ts';

declare module 'vitest' {
  export interface ProvidedContext {
    templateDatabaseName: string;
  }
}

export default async function createTemplateDatabase(project: TestProject) {
  const template = await createTemporaryDatabase('template0');
  await migrateDatabase(template.url);
  // Starting pg-boss installs its schema.
  const jobQueue = await startJobQueue(template.url, createLogger('error'), []);
  await jobQueue.stop();
  project.provide('templateDatabaseName', template.name);
  return template.drop;
}
