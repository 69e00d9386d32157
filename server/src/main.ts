import {createApp} from './app.ts';
import {checkSeed} from './catalog/seed-database.ts';
import {systemClock} from './clock.ts';
import {
  createDependencies,
  openDatabaseClients,
} from './create-dependencies.ts';
import {checkMigrations} from './db/migrate.ts';
import {envSchema, parseEnv} from './env.ts';
import {createLanguageService} from './generation/language-service.ts';
import {DEFAULT_RATE_LIMITS} from './http/rate-limits.ts';
import {createLogger} from './logger.ts';
import {createSmtpMailer} from './mail/mailer.ts';
import {
  createReceiptVerifiers,
  STORE_ENDPOINTS,
} from './modules/purchases/store-env.ts';
import {runServer} from './run-server.ts';
import {createFliteAudioWriter} from './speech/flite-audio-writer.ts';
import {runEntryPoint} from './startup.ts';

await runEntryPoint(async () => {
  const env = parseEnv(envSchema, process.env);
  await checkMigrations(env.DATABASE_URL);

  const logger = createLogger(env.LOG_LEVEL);
  const dependencies = createDependencies({
    ...(await openDatabaseClients(env.DATABASE_URL, logger)),
    authSecret: env.AUTH_SECRET,
    trustedProxyCount: env.TRUSTED_PROXY_COUNT,
    rateLimits: DEFAULT_RATE_LIMITS,
    clock: systemClock,
    logger,
    mailer: createSmtpMailer(env.SMTP_URL, env.MAIL_FROM),
    languageService: createLanguageService(env),
    audioWriter: await createFliteAudioWriter(),
    receiptVerifiers: createReceiptVerifiers(env, systemClock, STORE_ENDPOINTS),
  });
  await checkSeed(dependencies.database);

  const port = await runServer(dependencies, {
    fetch: createApp(dependencies).fetch,
    port: env.PORT,
  });
  dependencies.logger.info({port}, 'Server listening');
});
