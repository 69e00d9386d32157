import {Hono} from 'hono';
import {cors} from 'hono/cors';
import {z} from 'zod';
import {createApp} from '../src/app.ts';
import {seedDatabase} from '../src/catalog/seed-database.ts';
import {SEED_DIRECTORY} from '../src/content/index.ts';
import {
  createDependencies,
  openDatabaseClients,
} from '../src/create-dependencies.ts';
import {envSchema, parseEnv} from '../src/env.ts';
import {
  createLanguageService,
  languageServiceEnvSchema,
} from '../src/generation/language-service.ts';
import {DEFAULT_RATE_LIMITS} from '../src/http/rate-limits.ts';
import {createLogger} from '../src/logger.ts';
import {createSmtpMailer} from '../src/mail/mailer.ts';
import {runServer} from '../src/run-server.ts';
import type {AudioWriter} from '../src/speech/audio-writer.ts';
import {createFliteAudioWriter} from '../src/speech/flite-audio-writer.ts';
import {runEntryPoint} from '../src/startup.ts';
import {FakeAudioWriter} from '../test/fake-audio-writer.ts';
import {AdjustableClock} from './adjustable-clock.ts';
import {LOCAL_DATABASE_SERVER_URL, prepareDatabase} from './database.ts';
import {extractCode} from './extract-code.ts';
import {
  createRefundRouter,
  fakeReceiptVerifiers,
} from './fake-receipt-verifier.ts';
import {createDevRouter} from './routes.ts';
import {startSmtpServer} from './smtp-server.ts';
import {createTestLogins, TEST_LOGINS} from './test-logins.ts';

const HOSTNAME = '127.0.0.1';
const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;
/** Every development client has the same IP address. */
const PER_IP_LIMIT = {points: 10_000, duration: 60};

const devEnvSchema = languageServiceEnvSchema.extend({
  DATABASE_URL: envSchema.shape.DATABASE_URL.default(LOCAL_DATABASE_SERVER_URL),
  PORT: envSchema.shape.PORT,
  LOG_LEVEL: envSchema.shape.LOG_LEVEL,
  SEED_DIRECTORY: z.string().default(SEED_DIRECTORY),
});

async function createAudioWriter(): Promise<AudioWriter> {
  try {
    return await createFliteAudioWriter();
  } catch {
    console.log(
      'flite or lame is missing, so Listen plays a short sample clip.',
    );
    return new FakeAudioWriter();
  }
}

await runEntryPoint(async () => {
  const env = parseEnv(devEnvSchema, process.env);
  const databaseUrl = await prepareDatabase(env.DATABASE_URL);

  const codesByEmail = new Map<string, string | undefined>();
  const smtpServer = await startSmtpServer((recipient, mail) => {
    const code = extractCode(mail.text);
    codesByEmail.set(recipient, code);
    console.log(`Sign-in code for ${recipient}: ${code}`);
  });

  const clock = new AdjustableClock();
  const logger = createLogger(env.LOG_LEVEL);
  const dependencies = createDependencies({
    ...(await openDatabaseClients(databaseUrl, logger)),
    authSecret: 'development-only-secret',
    trustedProxyCount: 0,
    rateLimits: {
      ...DEFAULT_RATE_LIMITS,
      codesPerIp: PER_IP_LIMIT,
      verificationsPerIp: PER_IP_LIMIT,
    },
    clock,
    logger,
    mailer: createSmtpMailer(smtpServer.url, 'Octavo <hello@example.com>'),
    languageService: createLanguageService(env),
    audioWriter: await createAudioWriter(),
    receiptVerifiers: fakeReceiptVerifiers,
  });
  await seedDatabase(dependencies.database, env.SEED_DIRECTORY);
  await createTestLogins(dependencies);

  const app = new Hono();
  // The browser preview runs on another port.
  app.use(
    cors({
      origin: origin => (LOOPBACK_ORIGIN.test(origin) ? origin : null),
      exposeHeaders: ['ETag', 'Retry-After', 'Content-Range'],
      maxAge: 3600,
    }),
  );
  app.route('/', createDevRouter(dependencies, clock, codesByEmail));
  app.route('/', createRefundRouter(dependencies));
  app.route('/', createApp(dependencies));

  const port = await runServer(dependencies, {
    fetch: app.fetch,
    hostname: HOSTNAME,
    port: env.PORT,
  });
  console.log(`API: http://${HOSTNAME}:${port}`);
  console.log(
    'Test logins (any other address works too; codes are printed here):',
  );
  for (const {email, description} of TEST_LOGINS) {
    console.log(`  ${email.padEnd(24)}${description}`);
  }
});
