import type {JobDefinition} from '../jobs/job-queue.ts';
import {attemptsRouter} from './attempts/handlers.ts';
import {generateCardJob} from './attempts/jobs.ts';
import {audioRouter} from './audio/handlers.ts';
import {deleteUnusedAudioJob} from './audio/jobs.ts';
import {signInRouter, signOutRouter} from './auth/handlers.ts';
import {deleteExpiredCodesJob} from './auth/jobs.ts';
import {bookRouter} from './book/handlers.ts';
import {generateChapterJob} from './book/jobs.ts';
import {capsulesRouter} from './capsules/handlers.ts';
import {exportRouter} from './export/handlers.ts';
import {guidesRouter} from './guides/handlers.ts';
import {generateGuideJob} from './guides/jobs.ts';
import {healthRouter} from './health/handlers.ts';
import {homeRouter} from './home/handlers.ts';
import {pillsRouter} from './pills/handlers.ts';
import {
  purchasesRouter,
  storeNotificationsRouter,
} from './purchases/handlers.ts';
import {purchaseJobs} from './purchases/jobs.ts';
import {rainbowRouter} from './rainbow/handlers.ts';
import {reportsRouter} from './reports/handlers.ts';
import {usersRouter} from './users/handlers.ts';
import {deleteUsersJob} from './users/jobs.ts';

export const publicRouters = [
  healthRouter,
  signInRouter,
  storeNotificationsRouter,
];

export const sessionRouters = [
  signOutRouter,
  usersRouter,
  homeRouter,
  pillsRouter,
  attemptsRouter,
  guidesRouter,
  capsulesRouter,
  rainbowRouter,
  bookRouter,
  reportsRouter,
  audioRouter,
  purchasesRouter,
  exportRouter,
];

export const jobDefinitions: JobDefinition[] = [
  generateCardJob,
  generateGuideJob,
  generateChapterJob,
  deleteUsersJob,
  deleteExpiredCodesJob,
  deleteUnusedAudioJob,
  ...purchaseJobs,
];
