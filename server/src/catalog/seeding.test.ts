import {beforeEach, expect, it} from 'vitest';
import {createFixtureContent} from '../../test/fixture-content.ts';
import {writeFixtureSeed} from '../../test/fixture-seed.ts';
import {
  createSignedInUser,
  createTestServer,
  submitQuiz,
} from '../../test/support/index.ts';
import {deleteSeed} from '../../test/support/test-database.ts';
import type {SeedContent} from '../content/index.ts';
import {checkSeed, seedDatabase} from './seed-database.ts';
import {storeSeed} from './store-seed.ts';
import {setRevisions} from './tables.ts';

beforeEach(deleteSeed);

function replaceText(
  search: string,
  replacement: string,
  content = createFixtureContent(),
): SeedContent {
  return JSON.parse(JSON.stringify(content).replaceAll(search, replacement));
}

/** Gives the first Love question a new id, text and picture, and new choices. */
function replaceFirstQuestion() {
  return replaceText('love-1-q1', 'love-1-new');
}

it('changes nothing when the same seed is stored twice', async () => {
  const {database} = await createTestServer();

  const hasChanged = await storeSeed(database, createFixtureContent());

  expect(hasChanged).toBe(false);
  expect(await database.$count(setRevisions)).toBe(24);
});

it('serves a new revision of only the edited set without a restart', async () => {
  const {client, database} = await createSignedInUser();
  await client.get('/pills');

  await storeSeed(database, replaceText('Set love-1', 'New title'));

  const {body} = await client.get('/pills');
  expect(body.pills[0].sets).toMatchObject([
    {title: 'New title', revision: 2},
    {revision: 1},
    {revision: 1},
  ]);
});

it('creates one revision when an edit is stored twice in parallel', async () => {
  const {database} = await createTestServer();

  await Promise.all(
    [1, 2].map(() => storeSeed(database, replaceFirstQuestion())),
  );

  expect(await database.$count(setRevisions)).toBe(25);
});

it('serves an edited picture', async () => {
  const {client, database} = await createSignedInUser();
  await client.get('/pills/love/illustrations');

  await storeSeed(database, replaceText('#FFC857', '#123456'));

  const {body} = await client.get('/pills/love/illustrations');
  expect(body.illustrations['love-1-q1-scene']).toContain('#123456');
});

it('accepts answers to a removed question under their own revision', async () => {
  const {client, database} = await createSignedInUser();
  await storeSeed(database, replaceFirstQuestion());

  const {body} = await submitQuiz(client, {setRevision: 1});

  expect(body.status).toBe('generated');
});

it('keeps serving a removed picture', async () => {
  const {client, database} = await createSignedInUser();
  await storeSeed(database, replaceFirstQuestion());

  const {body} = await client.get('/pills/love/illustrations');

  expect(body.illustrations['love-1-q1-scene']).toContain('<svg');
});

it('explains a stored attempt with the questions that were played', async () => {
  const {client, database} = await createSignedInUser();
  const {body: attempt} = await submitQuiz(client);
  await storeSeed(database, replaceFirstQuestion());

  const {body} = await client.get(`/attempts/${attempt.id}/explanation`);

  expect(body.scenes[0].scenario).toBe('Scenario love-1-q1.');
});

it('applies a template edit to new cards only', async () => {
  const {client, database} = await createSignedInUser();
  await submitQuiz(client);
  await storeSeed(database, replaceText('love steady playful', 'New title'));
  await submitQuiz(client);

  const {body} = await client.get('/attempts?pillId=love');

  expect(body.attempts).toMatchObject([
    {card: {title: 'New title'}},
    {card: {title: 'love steady playful'}},
  ]);
});

it('stores nothing of a seed directory with a missing file', async () => {
  const {database} = await createTestServer();
  const seed = writeFixtureSeed(replaceFirstQuestion());
  seed.removeFile('templates/cards/money.yaml');

  await expect(seedDatabase(database, seed.directory)).rejects.toThrow(
    'templates/cards/money.yaml',
  );
  expect(await database.$count(setRevisions)).toBe(24);
});

it('stores nothing when PostgreSQL rejects a later row', async () => {
  const {database} = await createTestServer();
  const content = replaceText('#FFC857', '\\u0000', replaceFirstQuestion());

  await expect(storeSeed(database, content)).rejects.toThrow('illustrations');
  expect(await database.$count(setRevisions)).toBe(24);
});

it('names the command to run when the database has no seed', async () => {
  const {database} = await createTestServer();
  await deleteSeed();

  await expect(checkSeed(database)).rejects.toThrow('npm run db:seed');
});
