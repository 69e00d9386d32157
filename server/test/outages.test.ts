import {describe, expect, it, onTestFinished} from 'vitest';
import {startSmtpServer} from '../dev/smtp-server.ts';
import {checkMigrations} from '../src/db/migrate.ts';
import {startWorkers} from '../src/jobs/workers.ts';
import {createSmtpMailer} from '../src/mail/mailer.ts';
import {jobDefinitions} from '../src/modules/index.ts';
import {FakeContentWriter} from './fake-content-writer.ts';
import {
  createSignedInUser,
  createTestLanguageService,
  createTestServer,
  submitQuiz,
} from './support/index.ts';
import {startTcpProxy} from './support/tcp-proxy.ts';
import {connectThroughProxy} from './support/database-proxy.ts';

async function createServerWithDatabaseProxy() {
  const {clients, proxy} = await connectThroughProxy();
  const server = await createSignedInUser({
    ...clients,
    aiConsent: true,
    languageService: createTestLanguageService(new FakeContentWriter()),
  });
  return {...server, proxy};
}

async function createServerWithSmtpProxy() {
  const recipients: string[] = [];
  const smtpServer = await startSmtpServer(recipient =>
    recipients.push(recipient),
  );
  onTestFinished(() => smtpServer.close());
  const proxy = await startTcpProxy(smtpServer.url);
  const {createClient, logs} = await createTestServer({
    mailer: createSmtpMailer(proxy.url, 'hello@example.com'),
  });
  const requestCode = () =>
    createClient().post('/auth/code', {email: 'player@example.com'});
  return {logs, proxy, recipients, requestCode};
}

describe('a PostgreSQL restart', () => {
  it('gives 503, not 401, while it lasts', async () => {
    const {client, proxy} = await createServerWithDatabaseProxy();
    proxy.stop();

    const responses = await Promise.all([
      client.get('/health'),
      client.get('/home'),
      client.post('/auth/code', {email: 'player@example.com'}),
      submitQuiz(client),
    ]);

    expect(responses).toMatchObject(
      Array(4).fill({
        status: 503,
        body: {message: 'The database is unavailable. Retry shortly.'},
      }),
    );
  });

  it('is followed by working requests and jobs', async () => {
    const {client, dependencies, logs, proxy} =
      await createServerWithDatabaseProxy();
    const workers = await startWorkers(dependencies, jobDefinitions);
    onTestFinished(() => workers.stop());
    proxy.stop();
    await expect
      .poll(() => logs)
      .toContainEqual(
        expect.objectContaining({
          msg: 'Fetching jobs failed',
          queue: 'generate-card',
        }),
      );
    await proxy.restart();

    const {body: attempt} = await submitQuiz(client);

    await expect
      .poll(() => client.get(`/attempts/${attempt.id}`))
      .toMatchObject({body: {status: 'generated'}});
  });
});

it('names DATABASE_URL when PostgreSQL is down at start-up', async () => {
  const {proxy} = await connectThroughProxy();
  proxy.stop();

  await expect(checkMigrations(proxy.url)).rejects.toThrow(
    'Start the database server, or set DATABASE_URL',
  );
});

describe('an SMTP outage', () => {
  it('gives 503 while it lasts', async () => {
    const {proxy, requestCode} = await createServerWithSmtpProxy();
    proxy.stop();

    expect(await requestCode()).toMatchObject({
      status: 503,
      body: {message: 'The e-mail could not be sent. Retry shortly.'},
    });
  });

  it('is logged without the recipient', async () => {
    const {logs, proxy, requestCode} = await createServerWithSmtpProxy();
    proxy.stop();

    await requestCode();

    expect(JSON.stringify(logs)).toContain('SMTP delivery failed');
    expect(JSON.stringify(logs)).not.toContain('player@');
  });

  it('is followed by a delivery', async () => {
    const {proxy, recipients, requestCode} = await createServerWithSmtpProxy();
    proxy.stop();
    await requestCode();
    await proxy.restart();

    await requestCode();

    expect(recipients).toEqual(['player@example.com']);
  });
});
