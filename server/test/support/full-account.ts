import {randomUUID} from 'node:crypto';
import {expect} from 'vitest';
import {
  DEFAULT_RATE_LIMITS,
  type RateLimits,
} from '../../src/http/rate-limits.ts';
import {FakeContentWriter} from '../fake-content-writer.ts';
import {startStores} from '../stores/start-stores.ts';
import {submitQuiz} from './quiz.ts';
import type {TestClient} from './test-client.ts';
import {createTestLanguageService, createTestServer} from './test-server.ts';

const HIGH_RATE_LIMITS = Object.fromEntries(
  Object.keys(DEFAULT_RATE_LIMITS).map(name => [
    name,
    {points: 1_000_000, duration: 3600},
  ]),
) as RateLimits;

/** Starts a test server with a language service, both local stores and rate limits that no test reaches. */
export async function createFullServer() {
  const writer = new FakeContentWriter();
  const {googlePlay, appStoreVerifier, googlePlayVerifier} =
    await startStores();
  const server = await createTestServer({
    languageService: createTestLanguageService(writer),
    rateLimits: HIGH_RATE_LIMITS,
    receiptVerifiers: {
      appStore: appStoreVerifier,
      googlePlay: googlePlayVerifier,
    },
  });
  return {...server, googlePlay, writer};
}

export type FullServer = Awaited<ReturnType<typeof createFullServer>>;

async function expectSuccess(request: ReturnType<TestClient['get']>) {
  const {status, body} = await request;
  expect(status, JSON.stringify(body)).toBeLessThan(300);
  return body;
}

async function signInWithCode({createClient, mailer}: FullServer) {
  const email = `${randomUUID()}@example.com`;
  await expectSuccess(createClient().post('/auth/code', {email}));
  const code = mailer.getLatestCode(email);
  const {token, user} = await expectSuccess(
    createClient().post('/auth/verify', {
      email,
      code,
      timezone: 'Europe/London',
    }),
  );
  return {client: createClient({token}), code, token, user};
}

/** Signs up an All-access user who then uses every feature that stores data. */
export async function createFullAccount(server: FullServer) {
  const session = await signInWithCode(server);
  const {client} = session;
  await expectSuccess(
    client.patch('/me', {aiConsent: true, reminderTime: '08:30'}),
  );

  const purchaseToken = randomUUID();
  const receipt = server.googlePlay.setSubscription({purchaseToken});
  await expectSuccess(
    client.post('/purchases/verify', {
      store: 'googlePlay',
      receipt,
      transferConfirmed: true,
    }),
  );

  const attempt = await expectSuccess(submitQuiz(client));
  await server.runJobs(); // Writes the card and starts the guide.
  await client.get('/book');
  await server.runJobs(); // Writes the guide and the chapter.
  const {guide} = await expectSuccess(
    client.get(`/attempts/${attempt.id}/guide`),
  );
  await expectSuccess(client.get(guide.audioUrl));
  await expectSuccess(
    client.put(`/reports/${randomUUID()}`, {
      contentKind: 'guide',
      contentId: guide.id,
      reason: 'advice',
    }),
  );

  const [chapter] = (await expectSuccess(client.get('/book'))).chapters;
  const readingState = {
    chapterId: chapter.id,
    revision: 1,
    position: 40,
    page: 2,
    pageCount: 5,
    readAt: '2027-01-04T08:30:00.000Z',
  };
  await expectSuccess(client.put('/book/reading-state', readingState));

  const capsule = await expectSuccess(client.put('/capsules/today'));
  await expectSuccess(client.patch(`/capsules/${capsule.id}`, {done: true}));
  const [rainbowPart] = (
    await expectSuccess(client.put('/rainbow/today/morning'))
  ).parts;
  await expectSuccess(client.get('/me/export'));

  return {
    ...session,
    purchaseToken,
    receipt,
    attempt,
    guide,
    chapter,
    readingState,
    capsule,
    rainbowPart,
  };
}

export type FullAccount = Awaited<ReturnType<typeof createFullAccount>>;
