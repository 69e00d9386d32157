import {randomUUID} from 'node:crypto';
import {describe, expect, it} from 'vitest';
import {createTestServer, submitQuiz} from './support/index.ts';

// Parallel requests of different users share their SQL statements.

async function createTwoSubscribers() {
  const server = await createTestServer();
  const first = await server.signInUser({entitlements: [{kind: 'allAccess'}]});
  const second = await server.signInUser({entitlements: [{kind: 'allAccess'}]});
  return {...server, first: first.client, second: second.client};
}

describe('two users in parallel', () => {
  it('sign in to their own accounts', async () => {
    const {signInUser} = await createTestServer();

    const sessions = await Promise.all([
      signInUser({email: 'first@example.com'}),
      signInUser({email: 'second@example.com'}),
    ]);

    const responses = await Promise.all(
      sessions.map(({client}) => client.get('/me')),
    );
    expect(responses.map(({body}) => body.email)).toEqual([
      'first@example.com',
      'second@example.com',
    ]);
  });

  it('have their sign-in codes checked separately', async () => {
    const {createClient, mailer} = await createTestServer();
    const client = createClient();
    const emails = ['first@example.com', 'second@example.com'];
    await Promise.all(emails.map(email => client.post('/auth/code', {email})));
    const code = mailer.getLatestCode('second@example.com');

    const responses = await Promise.all(
      emails.map(email =>
        client.post('/auth/verify', {email, code, timezone: 'Asia/Tokyo'}),
      ),
    );

    expect(responses.map(({body}) => body)).toMatchObject([
      {code: 'code_invalid'},
      {user: {email: 'second@example.com'}},
    ]);
  });

  it('cannot both submit under one attempt id', async () => {
    const {first, second} = await createTwoSubscribers();
    const id = randomUUID();

    const responses = await Promise.all([
      submitQuiz(first, {id}),
      submitQuiz(second, {id}),
    ]);

    expect(responses.map(({status}) => status).sort()).toEqual([200, 404]);
  });

  it('each get a first chapter from their own result', async () => {
    const {first, second} = await createTwoSubscribers();
    await submitQuiz(first, {pillId: 'love'});
    await submitQuiz(second, {pillId: 'career'});

    const books = await Promise.all([first.get('/book'), second.get('/book')]);

    expect(books.map(({body}) => body.chapters)).toMatchObject([
      [{order: 1, title: 'Chapter love steady'}],
      [{order: 1, title: 'Chapter career steady'}],
    ]);
  });

  it('each get a capsule from their own result', async () => {
    const {first, second} = await createTwoSubscribers();
    await submitQuiz(first, {pillId: 'love'});
    await submitQuiz(second, {pillId: 'career'});

    const capsules = await Promise.all([
      first.put('/capsules/today'),
      second.put('/capsules/today'),
    ]);

    expect(capsules.map(({body}) => body.basis.pillId)).toEqual([
      'love',
      'career',
    ]);
  });

  it('are both deleted', async () => {
    const {database, first, runJobs, second} = await createTwoSubscribers();
    await Promise.all([first.delete('/me'), second.delete('/me')]);

    await runJobs();

    expect((await database.execute('select from users')).rowCount).toBe(0);
  });
});
