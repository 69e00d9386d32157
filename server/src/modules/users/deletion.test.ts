import {describe, expect, it} from 'vitest';
import {FAKE_OUTPUTS} from '../../../test/fake-content-writer.ts';
import {
  createFullAccount,
  createFullServer,
  type FullAccount,
} from '../../../test/support/full-account.ts';
import {createSignedInUser, submitQuiz} from '../../../test/support/index.ts';
import {findTablesContaining} from '../../../test/support/table-search.ts';
import {jobDefinitions} from '../index.ts';
import {deleteUsersJob} from './jobs.ts';
import {users} from './tables.ts';

describe('DELETE /me', () => {
  it('ends every session at once', async () => {
    const {client, signInUser, user} = await createSignedInUser();
    const otherPhone = await signInUser({email: user.email});

    await client.delete('/me');

    expect((await client.get('/me')).status).toBe(401);
    expect((await otherPhone.client.get('/me')).status).toBe(401);
  });

  it('gives the address an empty Home before the job has run', async () => {
    const {client, signInUser, user} = await createSignedInUser();
    await submitQuiz(client);
    await client.delete('/me');

    const newAccount = await signInUser({email: user.email});

    const {body} = await newAccount.client.get('/home');
    expect(body.pills[0].completedSetCount).toBe(0);
  });
});

describe('the deletion job', () => {
  it('is tested with an account that has a row in every table with a user id', async () => {
    const server = await createFullServer();
    const {user} = await createFullAccount(server);

    const {rows} = await server.database.$client.query(
      "select format('%I.%I', table_schema, table_name) as name from information_schema.columns where column_name = 'user_id' order by name",
    );

    expect(await findTablesContaining(server.database, [user.id])).toEqual([
      ...rows.map(row => row.name),
      'public.users',
    ]);
  });

  it('leaves the user’s id, address and text in no table', async () => {
    const server = await createFullServer();
    const {client, user} = await createFullAccount(server);
    await client.post('/auth/code', {email: user.email}); // Leaves an unused code.
    await submitQuiz(client); // Leaves a queued job.
    await client.delete('/me');

    await server.runJobs();

    expect(
      await findTablesContaining(server.database, [
        user.id,
        user.email,
        'Generated ',
      ]),
    ).toEqual([]);
  });

  it('keeps all data of another user', async () => {
    const server = await createFullServer();
    const {client} = await createFullAccount(server);
    const {client: otherClient} = await createFullAccount(server);
    const {body: expected} = await otherClient.get('/me/export');
    await client.delete('/me');

    await server.runJobs();

    expect((await otherClient.get('/me/export')).body).toEqual(expected);
  });

  it('keeps a new account with the same address', async () => {
    const {client, runJobs, signInUser, user} = await createSignedInUser();
    await client.delete('/me');
    const newAccount = await signInUser({email: user.email});

    await runJobs();

    expect((await newAccount.client.get('/me')).status).toBe(200);
  });
});

describe('work that is running during a deletion', () => {
  it.each([
    ['card', () => undefined],
    ['guide', () => undefined],
    [
      'chapter',
      ({client, chapter}: FullAccount) =>
        client.post(`/book/chapters/${chapter.id}/rewrite`),
    ],
    ['capsule', ({client}: FullAccount) => client.put('/capsules/today')],
    [
      'rainbow',
      ({client}: FullAccount) => client.put('/rainbow/today/morning'),
    ],
  ] as const)('stores no %s', async (kind, startGeneration) => {
    const server = await createFullServer();
    const account = await createFullAccount(server);
    server.clock.setTime('2027-01-05T09:00:00Z');
    server.writer.handler = async input => {
      if (input.kind !== kind) {
        return FAKE_OUTPUTS[input.kind];
      }
      await account.client.delete('/me');
      return JSON.parse(
        JSON.stringify(FAKE_OUTPUTS[kind]).replaceAll('Generated', 'Discarded'),
      );
    };
    const runGenerationJobs = () =>
      server.runJobs(jobDefinitions.filter(job => job !== deleteUsersJob));

    // A replay generates a card, then a guide, and offers a chapter rewrite.
    await submitQuiz(account.client);
    await runGenerationJobs();
    await startGeneration(account);
    await runGenerationJobs();

    expect((await account.client.get('/me')).status).toBe(401);
    expect(await findTablesContaining(server.database, ['Discarded'])).toEqual(
      [],
    );
  });

  it('returns 401 for a submission that passed the session check', async () => {
    const {client, database} = await createSignedInUser();

    // The submission reads the user, then waits for the row lock of the deletion.
    const {submission} = await database.transaction(async transaction => {
      await transaction.delete(users);
      const request = submitQuiz(client);
      await expect
        .poll(() =>
          database.execute(
            "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
          ),
        )
        .toMatchObject({rowCount: 1});
      return {submission: request};
    });

    expect((await submission).status).toBe(401);
  });
});
