import {expect, it, onTestFinished} from 'vitest';
import {
  createFullAccount,
  createFullServer,
  type FullAccount,
  type FullServer,
} from '../test/support/full-account.ts';
import {submitQuiz} from '../test/support/index.ts';

function findPrivateValues({logs}: FullServer, account: FullAccount) {
  // A timestamp can contain the digits of the code by chance.
  const logText = JSON.stringify(logs.map(({time, ...entry}) => entry));
  return [
    account.user.id,
    account.user.email,
    account.code,
    account.token,
    account.purchaseToken,
    '192.0.2.1',
    'love-1-q', // In every answer's id and label.
    'Generated ', // In every generated text.
  ].filter(value => logText.includes(value));
}

/** PostgreSQL's error for a violated check quotes the whole row. */
async function addCheck(
  {database}: FullServer,
  table: string,
  condition: string,
) {
  await database.execute(
    `alter table ${table} add constraint test_check check (${condition}) not valid`,
  );
  onTestFinished(async () => {
    await database.execute(`alter table ${table} drop constraint test_check`);
  });
}

it('logs a failed request under the requestId of its response', async () => {
  const server = await createFullServer();
  const {client} = await server.signInUser();
  await addCheck(server, 'users', 'false');

  const {body} = await client.patch('/me', {timezone: 'Asia/Tokyo'});

  expect(server.logs).toMatchObject([
    {requestId: body.requestId, route: 'PATCH /me', status: 500},
  ]);
});

it('logs nothing private while every feature is used', async () => {
  const server = await createFullServer();

  const account = await createFullAccount(server);

  expect(server.logs).not.toEqual([]);
  expect(findPrivateValues(server, account)).toEqual([]);
});

it('logs nothing private when requests fail to store their rows', async () => {
  const server = await createFullServer();
  const account = await createFullAccount(server);
  const {capsule, client, receipt} = account;
  for (const table of ['users', 'attempts', 'capsules', 'entitlements']) {
    await addCheck(server, table, 'false');
  }

  await client.patch('/me', {reminderTime: null});
  await submitQuiz(client);
  await client.patch(`/capsules/${capsule.id}`, {done: false});
  await client.post('/purchases/verify', {
    store: 'googlePlay',
    receipt,
    transferConfirmed: false,
  });

  expect(server.logs.filter(({status}) => status === 500)).toHaveLength(4);
  expect(findPrivateValues(server, account)).toEqual([]);
});

it('logs nothing private when a job fails to store its text', async () => {
  const server = await createFullServer();
  const account = await createFullAccount(server);
  await addCheck(server, 'attempts', 'card is null');
  await submitQuiz(account.client);

  await server.runJobs();

  expect(server.logs.at(-1)).toMatchObject({msg: 'Job failed'});
  expect(findPrivateValues(server, account)).toEqual([]);
});

it('logs nothing private when the language service’s output is invalid', async () => {
  const server = await createFullServer();
  const account = await createFullAccount(server);
  server.writer.handler = () => ({title: 'Generated text. '.repeat(10)});
  await submitQuiz(account.client);

  await server.runJobs();

  expect(server.logs.at(-1)).toMatchObject({outcome: 'invalid_output'});
  expect(findPrivateValues(server, account)).toEqual([]);
});
