import {expect, it} from 'vitest';
import {
  createConsentingUser,
  createSignedInUser,
  submitQuiz,
  type TestClient,
} from '../../../test/support/index.ts';
import {homeSchema} from './schemas.ts';

async function getHome(client: TestClient) {
  return homeSchema.parse((await client.get('/home')).body);
}

async function getLoveProgress(client: TestClient) {
  return (await getHome(client)).pills.find(pill => pill.id === 'love');
}

it('counts the distinct sets with a result in each of the eight pills', async () => {
  const {client} = await createSignedInUser({
    entitlements: [{kind: 'allAccess'}],
  });
  await submitQuiz(client, {pillId: 'love', setIndex: 1});
  await submitQuiz(client, {pillId: 'love', setIndex: 1});
  await submitQuiz(client, {pillId: 'love', setIndex: 3});
  await submitQuiz(client, {pillId: 'money', setIndex: 2});

  const {pills} = await getHome(client);

  expect(pills.map(pill => pill.completedSetCount)).toEqual([
    2, 0, 1, 0, 0, 0, 0, 0,
  ]);
});

it('shows nothing of another user’s attempts', async () => {
  const {client, signInUser} = await createSignedInUser();
  await submitQuiz((await signInUser()).client);

  expect(await getLoveProgress(client)).toEqual({
    id: 'love',
    completedSetCount: 0,
    newestResult: null,
    setResults: [],
    unfinishedAttempts: [],
  });
});

it('shows the result that was finished last, not the one uploaded last', async () => {
  const {client} = await createSignedInUser();
  await submitQuiz(client, {
    choices: 'cccccc',
    submittedAt: '2027-01-03T10:00:00Z',
  });
  await submitQuiz(client, {
    choices: 'aaaaaa',
    submittedAt: '2027-01-02T10:00:00Z',
  });

  const progress = await getLoveProgress(client);

  expect(progress?.newestResult?.title).toBe('love bold independent');
});

it('lists an attempt that is waiting for its card', async () => {
  const {client} = await createConsentingUser();
  const {body: attempt} = await submitQuiz(client);

  expect(await getLoveProgress(client)).toMatchObject({
    completedSetCount: 0,
    unfinishedAttempts: [
      {attemptId: attempt.id, setIndex: 1, status: 'submitted'},
    ],
  });
});

it('lists an attempt past its deadline as failed', async () => {
  const {client, clock} = await createConsentingUser();
  await submitQuiz(client);
  clock.advanceTime(30_000);

  expect(await getLoveProgress(client)).toMatchObject({
    unfinishedAttempts: [{status: 'failed'}],
  });
});

it('omits an unfinished attempt once its set has a newer result', async () => {
  const {client} = await createConsentingUser();
  await submitQuiz(client);
  const {body: replay} = await submitQuiz(client);
  await client.post(`/attempts/${replay.id}/template-result`);

  expect((await getLoveProgress(client))?.unfinishedAttempts).toEqual([]);
});

it('gives the date in the user’s time zone', async () => {
  const {client, clock} = await createSignedInUser({
    timezone: 'Pacific/Auckland',
  });
  clock.setTime('2027-01-04T11:00:00Z');

  expect((await getHome(client)).date).toBe('2027-01-05');
});

it('shows a revocation on the next request', async () => {
  const {client, setEntitlement} = await createSignedInUser({
    entitlements: [{kind: 'book'}],
  });
  await getHome(client);

  await setEntitlement({kind: 'book', state: 'revoked'});

  expect(await getHome(client)).toMatchObject({
    access: {current: {hasBook: false}},
    entitlements: [{kind: 'book', state: 'revoked'}],
  });
});
