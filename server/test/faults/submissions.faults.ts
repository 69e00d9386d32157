import {randomUUID} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import {expect, it, onTestFinished} from 'vitest';
import type {Database} from '../../src/db/database.ts';
import type {Attempt} from '../../src/modules/attempts/schemas.ts';
import {attempts} from '../../src/modules/attempts/tables.ts';
import {respondWithMessage, startLanguageService} from '../language-service.ts';
import {createConsentingUser} from '../support/index.ts';
import {createSubmission} from '../support/quiz.ts';
import {startCluster, type Cluster} from './cluster.ts';

const USER_COUNT = 100;
const ROUND_COUNT = 10;
const WRITER_DELAY_MS = 500;
const POLLING_INTERVAL_MS = 1_000;

/** Gives each card its own title, so that a replaced card is detected. */
async function startNumberingLanguageService() {
  const service = await startLanguageService((response, kind) => {
    const card = {
      title: `Card ${service.requests.length}`,
      portrait: 'First sentence. Second sentence.',
    };
    const respond = respondWithMessage({content: JSON.stringify(card)});
    setTimeout(() => respond(response, kind), WRITER_DELAY_MS);
  });
  onTestFinished(() => service.close());
  return service;
}

/** Submits a quiz and polls for its card. A job that is killed repeatedly can miss its deadline and need Retry. */
async function playQuiz(cluster: Cluster, token: string, onRetry: () => void) {
  const path = `/attempts/${randomUUID()}`;
  let attempt = await cluster.sendRequest<Attempt>(
    token,
    'PUT',
    path,
    createSubmission(),
  );
  while (attempt.status !== 'generated') {
    await sleep(POLLING_INTERVAL_MS);
    if (attempt.status === 'failed') {
      onRetry();
      await cluster.sendRequest(token, 'POST', `${path}/retry`);
    }
    attempt = await cluster.sendRequest<Attempt>(token, 'GET', path);
  }
  return attempt;
}

async function countCardJobs(database: Database) {
  const {rows} = await database.$client.query(
    `select count(*)::int as "jobCount",
       count(*) filter (where state <> 'completed')::int as "unfinishedJobCount",
       count(*) filter (where retry_count > 0)::int as "recoveredJobCount"
     from pgboss.job where name = 'generate-card'`,
  );
  return rows[0];
}

function mapTitlesById(rows: {id: string; card: {title: string} | null}[]) {
  return Object.fromEntries(rows.map(({id, card}) => [id, card?.title]));
}

it('gives each of 1,000 submissions one card while processes are killed', async () => {
  const {database, signInUser} = await createConsentingUser();
  // Half of the users get a template within the request, and half a job.
  const users = await Promise.all(
    Array.from({length: USER_COUNT}, (_, index) =>
      signInUser({aiConsent: index % 2 === 0}),
    ),
  );
  const languageService = await startNumberingLanguageService();
  const cluster = await startCluster({
    LANGUAGE_SERVICE_URL: languageService.url,
    LANGUAGE_SERVICE_MODEL: 'test-model',
    LANGUAGE_SERVICE_PROVIDER_NAME: 'Test Provider',
  });

  let retryCount = 0;
  const plays: Promise<Attempt>[] = [];
  for (let roundNumber = 1; roundNumber <= ROUND_COUNT; roundNumber++) {
    const previousCallCount = languageService.requests.length;
    plays.push(
      ...users.map(({token}) => playQuiz(cluster, token, () => retryCount++)),
    );
    // Each round kills later in its work, whatever the speed of the machine.
    await expect
      .poll(() => languageService.requests.length - previousCallCount, {
        timeout: 60_000,
      })
      .toBeGreaterThanOrEqual(roundNumber * 4);
    await cluster.replaceProcess();
  }
  const receivedAttempts = await Promise.all(plays);
  await expect
    .poll(() => countCardJobs(database), {timeout: 30_000, interval: 500})
    .toMatchObject({unfinishedJobCount: 0});

  const storedAttempts = await database.select().from(attempts);
  const jobCounts = await countCardJobs(database);
  console.table({
    ...cluster.statistics,
    ...jobCounts,
    retryCount,
    writerCallCount: languageService.requests.length,
  });
  expect(storedAttempts).toHaveLength(1000);
  expect(mapTitlesById(storedAttempts)).toEqual(
    mapTitlesById(receivedAttempts),
  );
  expect(jobCounts.jobCount).toBeLessThanOrEqual(500 + retryCount);
  // Otherwise the kills interrupted nothing.
  expect(jobCounts.recoveredJobCount).toBeGreaterThan(0);
  expect(cluster.statistics.resentRequestCount).toBeGreaterThan(0);
});
