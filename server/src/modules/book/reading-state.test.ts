import {expect, it} from 'vitest';
import {createSignedInUser, submitQuiz} from '../../../test/support/index.ts';
import type {ReadingState} from './schemas.ts';

/** Has chapters for Love and Career. A saved state is in Love's unless it says otherwise. */
async function createReader() {
  const player = await createSignedInUser({
    entitlements: [{kind: 'allAccess'}],
  });
  const {client} = player;
  await submitQuiz(client, {pillId: 'love'});
  await submitQuiz(client, {pillId: 'career'});
  const [love, career] = (await client.get('/book')).body.chapters;
  const state = {
    chapterId: love.id,
    revision: 1,
    position: 900,
    page: 2,
    pageCount: 6,
    readAt: '2027-01-04T08:30:00.000Z',
  };
  return {
    ...player,
    state,
    saveState: (overrides?: Partial<ReadingState>) =>
      client.put('/book/reading-state', {...state, ...overrides}),
    getState: async () => (await client.get('/book')).body.readingState,
    rewriteChapter: async (pillId: 'love' | 'career') => {
      await submitQuiz(client, {pillId, setIndex: 2});
      await client.post(`/book/chapters/${{love, career}[pillId].id}/rewrite`);
    },
  };
}

it('returns the saved state with the book', async () => {
  const {getState, saveState, state} = await createReader();

  await saveState();

  expect(await getState()).toEqual(state);
});

it('saves a position in the introduction', async () => {
  const {getState, saveState} = await createReader();

  await saveState({chapterId: null});

  expect(await getState()).toMatchObject({chapterId: null, position: 900});
});

it('keeps the state that was read last, not the one uploaded last', async () => {
  const {getState, saveState} = await createReader();
  await saveState({page: 5, readAt: '2027-01-04T08:40:00Z'});

  await saveState({page: 3, readAt: '2027-01-04T08:35:00Z'});

  expect((await getState()).page).toBe(5);
});

it('caps a read time in the future at its receipt', async () => {
  const {getState, saveState} = await createReader();

  await saveState({readAt: '2030-01-01T00:00:00Z'});

  expect((await getState()).readAt).toBe('2027-01-04T09:00:00.000Z');
});

it('resets the position in a rewritten chapter', async () => {
  const {getState, rewriteChapter, saveState} = await createReader();
  await saveState();

  await rewriteChapter('love');

  expect(await getState()).toMatchObject({page: 0, position: 0, revision: 2});
});

it('keeps the position when another chapter is rewritten', async () => {
  const {getState, rewriteChapter, saveState} = await createReader();
  await saveState();

  await rewriteChapter('career');

  expect(await getState()).toMatchObject({page: 2, position: 900});
});

it('accepts a state that was queued before a refund', async () => {
  const {saveState, setEntitlement} = await createReader();
  await setEntitlement({kind: 'allAccess', state: 'revoked'});

  expect((await saveState()).status).toBe(204);
});

it('returns 404 for another user’s chapter', async () => {
  const {signInUser, state} = await createReader();
  const {client} = await signInUser();

  expect((await client.put('/book/reading-state', state)).status).toBe(404);
});

it.each([-1, 1.5, 2 ** 31])('returns 400 for position %d', async position => {
  const {saveState} = await createReader();

  expect((await saveState({position})).status).toBe(400);
});
