import {randomUUID} from 'node:crypto';
import {
  setEntitlement,
  type EntitlementSetting,
} from '../../dev/entitlements.ts';
import {fakeReceiptVerifiers} from '../../dev/fake-receipt-verifier.ts';
import {createApp} from '../../src/app.ts';
import {storeSeed} from '../../src/catalog/store-seed.ts';
import {seeds} from '../../src/catalog/tables.ts';
import {
  createDependencies,
  type DependencyOptions,
} from '../../src/create-dependencies.ts';
import type {ContentWriter} from '../../src/generation/content-writer.ts';
import type {LanguageService} from '../../src/generation/language-service.ts';
import {DEFAULT_RATE_LIMITS} from '../../src/http/rate-limits.ts';
import {processJob} from '../../src/jobs/workers.ts';
import {createLogger} from '../../src/logger.ts';
import {createSession} from '../../src/modules/auth/sessions.ts';
import {jobDefinitions} from '../../src/modules/index.ts';
import {FakeAudioWriter} from '../fake-audio-writer.ts';
import {createFixtureContent} from '../fixture-content.ts';
import {FakeMailer} from './fake-mailer.ts';
import {createTestClient, type ClientOptions} from './test-client.ts';
import {TestClock} from './test-clock.ts';
import {getTestDatabase} from './test-database.ts';

type ServerOptions = Partial<DependencyOptions> & {clock?: TestClock};

interface UserOptions {
  email?: string;
  timezone?: string;
  /** When set, the user has confirmed the consent screen with this value. */
  aiConsent?: boolean;
  entitlements?: EntitlementSetting[];
}

export function createTestLanguageService(
  writer: ContentWriter,
  overrides?: Partial<LanguageService>,
): LanguageService {
  return {
    writer,
    providerName: 'Test Provider',
    dailyCallLimit: 100,
    timeoutMs: 30_000,
    ...overrides,
  };
}

/** Starts an app for the current test. The servers of a test file share its database and connections. */
export async function createTestServer({
  clock = new TestClock(),
  ...overrides
}: ServerOptions = {}) {
  const mailer = new FakeMailer();
  const audioWriter = new FakeAudioWriter();
  const logs: Record<string, unknown>[] = [];
  const dependencies = createDependencies({
    ...(await getTestDatabase()).clients,
    authSecret: 'test-secret',
    trustedProxyCount: 0,
    rateLimits: DEFAULT_RATE_LIMITS,
    clock,
    logger: createLogger('info', {write: line => logs.push(JSON.parse(line))}),
    mailer,
    languageService: null,
    audioWriter,
    receiptVerifiers: fakeReceiptVerifiers,
    ...overrides,
  });

  const {database, jobQueue} = dependencies;
  if ((await database.$count(seeds)) === 0) {
    await storeSeed(database, createFixtureContent());
  }
  const app = createApp(dependencies);
  const createClient = (options: ClientOptions = {}) =>
    createTestClient(app, options);

  async function signInUser({
    email = `${randomUUID()}@example.com`,
    timezone = 'Europe/London',
    aiConsent,
    entitlements = [],
  }: UserOptions = {}) {
    const {token, user} = await createSession(dependencies, {email, timezone});
    const client = createClient({token});
    if (aiConsent !== undefined) {
      await client.patch('/me', {aiConsent});
    }
    for (const setting of entitlements) {
      await setEntitlement(database, user.id, setting);
    }
    return {
      client,
      token,
      user,
      setEntitlement: (setting: EntitlementSetting) =>
        setEntitlement(database, user.id, setting),
    };
  }

  /** Runs each job that is queued now once, ignoring delays. Returns their count. */
  async function runJobs(definitions = jobDefinitions) {
    const batches = await Promise.all(
      definitions.map(async definition => ({
        definition,
        jobs: await jobQueue.fetch<object>(definition.name, {
          batchSize: 100,
          ignoreStartAfter: true,
        }),
      })),
    );
    const runs = batches.flatMap(({definition, jobs}) =>
      jobs.map(job => processJob(dependencies, definition, job)),
    );
    await Promise.all(runs);
    return runs.length;
  }

  return {
    app,
    dependencies,
    database,
    clock,
    mailer,
    audioWriter,
    logs,
    createClient,
    signInUser,
    runJobs,
  };
}

export async function createSignedInUser({
  email,
  timezone,
  aiConsent,
  entitlements,
  ...serverOptions
}: UserOptions & ServerOptions = {}) {
  const server = await createTestServer(serverOptions);
  return {
    ...server,
    ...(await server.signInUser({email, timezone, aiConsent, entitlements})),
  };
}
