import {isDeepStrictEqual} from 'node:util';
import {expect, it} from 'vitest';
import {FAKE_OUTPUTS} from '../../../test/fake-content-writer.ts';
import {
  createFullAccount,
  createFullServer,
} from '../../../test/support/full-account.ts';
import {
  createConsentingUser,
  createSignedInUser,
  submitQuiz,
} from '../../../test/support/index.ts';
import {entitlements} from '../entitlements/tables.ts';

const EXCLUSION_REASON_BY_TABLE = {
  audio_clips: 'Recordings of exported text',
  language_service_usage: 'A quota counter',
  sessions: 'Credentials',
  sign_in_codes: 'Credentials',
  illustrations: 'Owned by no user',
  purchase_revocations: 'Owned by no user',
  rate_limits: 'Owned by no user',
  seeds: 'Owned by no user',
  set_revisions: 'Owned by no user',
  store_notifications: 'Owned by no user',
};

it('holds everything that the user entered', async () => {
  const {client, user, readingState} = await createFullAccount(
    await createFullServer(),
  );

  const {body} = await client.get('/me/export');

  expect(body).toMatchObject({
    user: {
      email: user.email,
      aiConsent: true,
      reminderTime: '08:30',
      timezone: 'Europe/London',
    },
    consent: {provider: 'Test Provider'},
    entitlements: [{productId: 'all_access.monthly'}],
    attempts: [
      {
        answers: [1, 2, 3, 4, 5, 6].map(number => ({
          choiceLabel: `Label love-1-q${number}-a`,
        })),
      },
    ],
    book: {readingState},
    capsules: [{done: true}],
    reports: [{contentKind: 'guide', reason: 'advice'}],
  });
});

it('holds every text that the user can read', async () => {
  const {client} = await createFullAccount(await createFullServer());

  const {body} = await client.get('/me/export');

  expect(body).toMatchObject({
    attempts: [{card: FAKE_OUTPUTS.card, guide: FAKE_OUTPUTS.guide}],
    book: {
      introduction: {body: expect.stringContaining('Opening 1')},
      chapters: [{body: expect.stringContaining('Generated paragraph 6.')}],
    },
    capsules: [FAKE_OUTPUTS.capsule],
    rainbowParts: [{theme: 'Generated theme', text: 'Generated morning.'}],
  });
});

it('holds only the card’s and the capsule’s text after a refund', async () => {
  const server = await createFullServer();
  const {client} = await createFullAccount(server);
  await server.database.update(entitlements).set({state: 'revoked'});

  const {text} = await client.get('/me/export');

  expect(text.match(/(Generated|Opening) \w+/g)).toEqual([
    'Generated title',
    'Generated first',
    'Generated second',
    'Generated insight',
    'Generated task',
  ]);
});

it('holds only the opened part of a free user’s Rainbow', async () => {
  const {client} = await createSignedInUser();
  await client.put('/rainbow/today/midday');

  const {text} = await client.get('/me/export');

  expect(text.match(/Morning|Midday|Evening/g)).toEqual(['Midday']);
});

it('holds the answers of an attempt that has no card yet', async () => {
  const {client} = await createConsentingUser();
  await submitQuiz(client);

  const {body} = await client.get('/me/export');

  expect(body.attempts).toMatchObject([{card: null, answers: {length: 6}}]);
});

it('holds nothing of another user', async () => {
  const server = await createFullServer();
  await createFullAccount(server);
  const {client} = await server.signInUser({
    entitlements: [{kind: 'allAccess'}],
  });

  const {body} = await client.get('/me/export');

  expect(body).toMatchObject({
    attempts: [],
    book: {chapters: [], readingState: null},
    capsules: [],
    rainbowParts: [],
    reports: [],
  });
});

it('reads every table that is not explicitly excluded', async () => {
  const server = await createFullServer();
  // Without its users row, an account has no export to compare.
  const {rows} = await server.database.$client.query(
    "select tablename from pg_tables where schemaname = 'public' and tablename <> all($1)",
    [['users', ...Object.keys(EXCLUSION_REASON_BY_TABLE)]],
  );
  const unexportedTables = [];

  for (const {tablename} of rows) {
    const {client} = await createFullAccount(server);
    const {body: exportWithRows} = await client.get('/me/export');
    await server.database.execute(`delete from ${tablename}`);
    const {body: exportWithoutRows} = await client.get('/me/export');
    if (isDeepStrictEqual(exportWithRows, exportWithoutRows)) {
      unexportedTables.push(tablename);
    }
  }

  expect(rows).toContainEqual({tablename: 'attempts'});
  expect(unexportedTables).toEqual([]);
});

it('returns 429 for a sixth export in a minute', async () => {
  const {client} = await createSignedInUser();
  await Promise.all([1, 2, 3, 4, 5].map(() => client.get('/me/export')));

  expect((await client.get('/me/export')).status).toBe(429);
});
