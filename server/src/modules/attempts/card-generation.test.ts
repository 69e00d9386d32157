import {randomUUID} from 'node:crypto';
import {describe, expect, it} from 'vitest';
import {
  FAKE_OUTPUTS,
  refuseRequest,
} from '../../../test/fake-content-writer.ts';
import {createConsentingUser, submitQuiz} from '../../../test/support/index.ts';

async function createQueuedAttempt() {
  const player = await createConsentingUser();
  const {body: attempt} = await submitQuiz(player.client);
  return {...player, attempt, path: `/attempts/${attempt.id}`};
}

async function createFailedAttempt() {
  const player = await createQueuedAttempt();
  player.writer.handler = refuseRequest;
  await player.runJobs();
  player.writer.handler = () => FAKE_OUTPUTS.card;
  return player;
}

it('answers a submission before the card is written', async () => {
  const {attempt} = await createQueuedAttempt();

  expect(attempt).toMatchObject({status: 'submitted', card: null});
});

it('takes the words from the service and the traits from the answers', async () => {
  const {client, path, runJobs, writer} = await createQueuedAttempt();
  writer.handler = () => ({
    ...FAKE_OUTPUTS.card,
    traits: ['bold', 'tender', 'generous'],
  });

  await runJobs();

  expect((await client.get(path)).body.card).toMatchObject({
    source: 'ai',
    title: 'Generated title',
    traits: ['steady', 'playful', 'curious'],
  });
});

it('calls the service once for a repeated submission', async () => {
  const {client, runJobs, writer} = await createConsentingUser();
  const id = randomUUID();
  await Promise.all([1, 2, 3].map(() => submitQuiz(client, {id})));

  await runJobs();

  expect(writer.inputs).toHaveLength(1);
});

it('fails after 30 seconds even when no worker runs', async () => {
  const {client, clock, path} = await createQueuedAttempt();

  clock.advanceTime(30_000);

  expect((await client.get(path)).body.status).toBe('failed');
});

it('makes no call for a job that starts after its deadline', async () => {
  const {clock, runJobs, writer} = await createQueuedAttempt();
  clock.advanceTime(30_000);

  await runJobs();

  expect(writer.inputs).toEqual([]);
});

describe('POST /attempts/{id}/retry', () => {
  it('writes the card of a failed attempt', async () => {
    const {client, path, runJobs} = await createFailedAttempt();

    await client.post(`${path}/retry`);
    await runJobs();

    expect((await client.get(path)).body.card.source).toBe('ai');
  });

  it('enqueues one job for parallel retries', async () => {
    const {client, path, runJobs} = await createFailedAttempt();

    await Promise.all([1, 2, 3].map(() => client.post(`${path}/retry`)));

    expect(await runJobs()).toBe(1);
  });

  it('is unaffected by the expired job that it replaces', async () => {
    const {client, clock, path, runJobs, writer} = await createQueuedAttempt();
    clock.advanceTime(30_000);
    await client.post(`${path}/retry`);

    await runJobs();

    expect(writer.inputs).toHaveLength(1);
    expect((await client.get(path)).body.status).toBe('generated');
  });

  it('returns a template card after an opt-out', async () => {
    const {client, path} = await createFailedAttempt();
    await client.patch('/me', {aiConsent: false});

    expect((await client.post(`${path}/retry`)).body.card.source).toBe(
      'template',
    );
  });
});

describe('POST /attempts/{id}/template-result', () => {
  it('gives a failed attempt a template card', async () => {
    const {client, path} = await createFailedAttempt();

    const {body} = await client.post(`${path}/template-result`);

    expect(body).toMatchObject({
      status: 'generated',
      card: {source: 'template', title: 'love steady playful'},
    });
  });

  it('discards the service’s late result', async () => {
    const {client, path, runJobs, writer} = await createQueuedAttempt();
    writer.handler = async () => {
      await client.post(`${path}/template-result`);
      return FAKE_OUTPUTS.card;
    };

    await runJobs();

    expect((await client.get(path)).body.card.source).toBe('template');
  });

  it('keeps a card that is already stored', async () => {
    const {client, path, runJobs} = await createQueuedAttempt();
    await runJobs();

    expect(
      (await client.post(`${path}/template-result`)).body.card.source,
    ).toBe('ai');
  });
});
