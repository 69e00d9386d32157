import {describe, expect, it} from 'vitest';
import {
  FAKE_OUTPUTS,
  FakeContentWriter,
  hangUntilAborted,
  refuseRequest,
} from '../../test/fake-content-writer.ts';
import {
  createConsentingUser,
  createSignedInUser,
  createTestLanguageService,
  createTestServer,
  submitQuiz,
} from '../../test/support/index.ts';
import {attempts} from '../modules/attempts/tables.ts';
import {generateContent} from './policy.ts';

/** Submits a quiz, runs its job and returns the attempt. */
async function playQuiz({
  client,
  runJobs,
}: Awaited<ReturnType<typeof createSignedInUser>>) {
  const {body: attempt} = await submitQuiz(client);
  await runJobs();
  return (await client.get(`/attempts/${attempt.id}`)).body;
}

describe('consent', () => {
  it.each([
    ['unconfirmed', undefined],
    ['off', false],
  ])(
    'uses a template and makes no call while it is %s',
    async (_description, aiConsent) => {
      const writer = new FakeContentWriter();
      const player = await createSignedInUser({
        aiConsent,
        languageService: createTestLanguageService(writer),
      });

      const attempt = await playQuiz(player);

      expect(attempt.card.source).toBe('template');
      expect(writer.inputs).toEqual([]);
    },
  );

  it('makes no call after an opt-out while the job is queued', async () => {
    const {client, runJobs, writer} = await createConsentingUser();
    const {body: attempt} = await submitQuiz(client);
    await client.patch('/me', {aiConsent: false});

    await runJobs();

    expect(writer.inputs).toEqual([]);
    expect((await client.get(`/attempts/${attempt.id}`)).body.card.source).toBe(
      'template',
    );
  });

  it('makes no call to a provider that replaced the confirmed one', async () => {
    const {client, writer} = await createConsentingUser();
    await submitQuiz(client);
    const {runJobs} = await createTestServer({
      languageService: createTestLanguageService(writer, {
        providerName: 'Other Provider',
      }),
    });

    expect(await runJobs()).toBe(1);
    expect(writer.inputs).toEqual([]);
  });

  it('does not regenerate after an opt-out during the first call', async () => {
    const player = await createConsentingUser();
    player.writer.handler = async () => {
      await player.client.patch('/me', {aiConsent: false});
      return {};
    };

    await playQuiz(player);

    expect(player.writer.inputs).toHaveLength(1);
  });

  it('discards output that arrives after an opt-out', async () => {
    const player = await createConsentingUser();
    player.writer.handler = async () => {
      await player.client.patch('/me', {aiConsent: false});
      return FAKE_OUTPUTS.card;
    };

    const attempt = await playQuiz(player);

    expect(attempt.card).toMatchObject({
      source: 'template',
      title: 'love steady playful',
    });
  });

  it('keeps existing content after an opt-out', async () => {
    const player = await createConsentingUser();
    const attempt = await playQuiz(player);

    await player.client.patch('/me', {aiConsent: false});

    expect(
      (await player.client.get(`/attempts/${attempt.id}`)).body.card.source,
    ).toBe('ai');
  });

  it('stores nothing for a user who requests deletion during the call', async () => {
    const {client, database, runJobs, writer} = await createConsentingUser();
    writer.handler = async () => {
      await client.delete('/me');
      return FAKE_OUTPUTS.card;
    };
    await submitQuiz(client);

    await runJobs();

    expect(await database.select({card: attempts.card}).from(attempts)).toEqual(
      [{card: null}],
    );
  });
});

describe('regeneration', () => {
  it('stores a valid second output', async () => {
    const player = await createConsentingUser();
    const outputs = [{}, FAKE_OUTPUTS.card];
    player.writer.handler = () => outputs.shift();

    expect((await playQuiz(player)).card.title).toBe('Generated title');
  });

  it('shares the deadline of the first call', async () => {
    const player = await createConsentingUser();
    const signals: AbortSignal[] = [];
    player.writer.handler = (_input, signal) => {
      signals.push(signal);
      return {};
    };

    await playQuiz(player);

    expect(signals).toHaveLength(2);
    expect(signals[1]).toBe(signals[0]);
  });

  it('logs the kind, duration and outcome of each call without its text', async () => {
    const player = await createConsentingUser();
    const outputs = [{title: 'Generated title'}, FAKE_OUTPUTS.card];
    player.writer.handler = () => outputs.shift();

    await playQuiz(player);

    expect(player.logs).toMatchObject([
      {kind: 'card', durationMs: expect.any(Number), outcome: 'invalid_output'},
      {kind: 'card', durationMs: expect.any(Number), outcome: 'written'},
    ]);
    expect(JSON.stringify(player.logs)).not.toMatch(/Generated|Label|steady/);
  });
});

describe('the daily call limit', () => {
  it('gives a template once it is reached', async () => {
    const player = await createConsentingUser({dailyCallLimit: 1});
    await playQuiz(player);

    expect((await playQuiz(player)).card.source).toBe('template');
    expect(player.writer.inputs).toHaveLength(1);
  });

  it('resets at midnight UTC', async () => {
    const player = await createConsentingUser({dailyCallLimit: 1});
    await playQuiz(player);
    player.clock.setTime('2027-01-05T00:00:00Z');

    expect((await playQuiz(player)).card.source).toBe('ai');
  });

  it('applies to each user separately', async () => {
    const player = await createConsentingUser({dailyCallLimit: 1});
    await playQuiz(player);
    const {client} = await player.signInUser({aiConsent: true});

    expect((await playQuiz({...player, client})).card.source).toBe('ai');
  });
});

it.each([
  ['a refusal', refuseRequest],
  ['a timeout', hangUntilAborted],
])(
  'stores the template after %s when the request has no markFailed',
  async (_description, handler) => {
    const {dependencies, user, writer} = await createConsentingUser();
    writer.handler = handler;
    const storedContent: object[] = [];

    await generateContent(dependencies, {
      userId: user.id,
      input: {kind: 'capsule', pillId: null, traits: [], choiceLabels: []},
      deadline: new Date('2027-01-04T09:00:00.200Z'),
      composeTemplate: () => ({insight: 'Insight.', task: 'Task.'}),
      storeContent: (_transaction, content, source) =>
        Promise.resolve(storedContent.push({...content, source})),
    });

    expect(storedContent).toEqual([
      {insight: 'Insight.', task: 'Task.', source: 'template'},
    ]);
  },
);

it('logs a failed call as a warning', async () => {
  const player = await createConsentingUser();
  player.writer.handler = refuseRequest;

  await playQuiz(player);

  expect(player.logs).toMatchObject([{level: 40, outcome: 'refused'}]);
});
