import type {QueryConfig} from 'pg';
import {describe, expect, it, vi} from 'vitest';
import {
  FAKE_OUTPUTS,
  refuseRequest,
} from '../../../test/fake-content-writer.ts';
import {
  createConsentingUser,
  createSignedInUser,
  submitQuiz,
  type TestClient,
} from '../../../test/support/index.ts';

async function listChapters(client: TestClient) {
  return (await client.get('/book')).body.chapters;
}

/** Love has a card, and its chapter's job is queued. */
async function createQueuedChapter() {
  const player = await createConsentingUser();
  await player.setEntitlement({kind: 'allAccess'});
  const playSet = async (options?: Parameters<typeof submitQuiz>[1]) => {
    await submitQuiz(player.client, options);
    // The card's job enqueues the guide's.
    await player.runJobs();
    await player.runJobs();
  };
  await playSet();
  const [{id}] = await listChapters(player.client);
  return {...player, playSet, path: `/book/chapters/${id}`};
}

/** Love's chapter is written, and a second set has been played since. */
async function createOfferedRewrite() {
  const player = await createQueuedChapter();
  await player.runJobs();
  await player.playSet({setIndex: 2});
  player.writer.handler = () => ({
    ...FAKE_OUTPUTS.chapter,
    title: 'Rewritten chapter',
  });
  return player;
}

describe('order', () => {
  it('has no chapter before the first result', async () => {
    const {client} = await createSignedInUser({entitlements: [{kind: 'book'}]});

    expect((await client.get('/book')).body).toEqual({
      introduction: null,
      chapters: [],
      readingState: null,
    });
  });

  it('adds no chapter for an attempt without a card', async () => {
    const {client} = await createConsentingUser();

    await submitQuiz(client);

    expect(await listChapters(client)).toEqual([]);
  });

  it('completes a pill with a result of any set', async () => {
    const {client} = await createSignedInUser({
      entitlements: [{kind: 'allAccess'}],
    });

    await submitQuiz(client, {pillId: 'mind', setIndex: 3});

    expect(await listChapters(client)).toMatchObject([
      {pillId: 'mind', status: 'generated'},
    ]);
  });

  it('follows the time at which each pill was first completed', async () => {
    const {client} = await createSignedInUser();
    await submitQuiz(client, {
      pillId: 'love',
      submittedAt: '2027-01-04T08:20:00Z',
    });
    await submitQuiz(client, {
      pillId: 'mind',
      submittedAt: '2027-01-04T08:10:00Z',
    });
    await submitQuiz(client, {
      pillId: 'mind',
      submittedAt: '2027-01-04T08:30:00Z',
    });

    expect(await listChapters(client)).toMatchObject([
      {pillId: 'mind', order: 1},
      {pillId: 'love', order: 2},
    ]);
  });

  it('gives distinct orders to pills that are finished at once', async () => {
    const {client} = await createSignedInUser();

    await Promise.all(
      (['love', 'career', 'mind'] as const).map(async pillId => {
        await submitQuiz(client, {pillId});
        expect((await client.get('/book')).status).toBe(200);
      }),
    );

    expect(await listChapters(client)).toMatchObject([
      {order: 1},
      {order: 2},
      {order: 3},
    ]);
  });
});

describe('generation', () => {
  it('is pending until its job has run', async () => {
    const {client} = await createQueuedChapter();

    expect(await listChapters(client)).toMatchObject([
      {status: 'pending', wordCount: null},
    ]);
  });

  it('returns 404 for the body of a pending chapter', async () => {
    const {client, path} = await createQueuedChapter();

    expect((await client.get(path)).status).toBe(404);
  });

  it('stores the text of the language service', async () => {
    const {client, runJobs} = await createQueuedChapter();

    await runJobs();

    expect(await listChapters(client)).toMatchObject([
      {status: 'generated', title: 'Generated chapter', source: 'ai'},
    ]);
  });

  it('enqueues one job when the book is first opened in parallel', async () => {
    const {client, runJobs, setEntitlement} = await createConsentingUser();
    await submitQuiz(client);
    await runJobs();
    await setEntitlement({kind: 'allAccess'});

    await Promise.all([1, 2, 3].map(() => client.get('/book')));

    expect(await runJobs()).toBe(1);
  });

  it('enqueues no job for a locked chapter', async () => {
    const {client, runJobs, setEntitlement} = await createConsentingUser();
    await setEntitlement({kind: 'book'});
    await submitQuiz(client);
    await runJobs();

    await client.get('/book');

    expect(await runJobs()).toBe(0);
  });

  it('uses a template after an opt-out', async () => {
    const {client, runJobs} = await createQueuedChapter();
    await client.patch('/me', {aiConsent: false});

    await runJobs();

    expect(await listChapters(client)).toMatchObject([{source: 'template'}]);
  });

  it('fails at its deadline when the job is lost', async () => {
    const {client, clock} = await createQueuedChapter();

    clock.advanceTime(30_000);

    expect(await listChapters(client)).toMatchObject([{status: 'failed'}]);
  });

  it.each([
    ['retry', 'ai'],
    ['template-result', 'template'],
  ])('recovers from a refusal through %s', async (action, expectedSource) => {
    const {client, path, runJobs, writer} = await createQueuedChapter();
    writer.handler = refuseRequest;
    await runJobs();
    writer.handler = () => FAKE_OUTPUTS.chapter;

    await client.post(`${path}/${action}`);
    await runJobs();

    expect(await listChapters(client)).toMatchObject([
      {source: expectedSource},
    ]);
  });

  it('keeps a template result when the service answers later', async () => {
    const {client, path, runJobs, writer} = await createQueuedChapter();
    writer.handler = async () => {
      await client.post(`${path}/template-result`);
      return FAKE_OUTPUTS.chapter;
    };

    await runJobs();

    expect(await listChapters(client)).toMatchObject([{source: 'template'}]);
  });

  it('updates the title page of an unwritten chapter after a replay', async () => {
    const {client} = await createSignedInUser({entitlements: [{kind: 'book'}]});
    await submitQuiz(client);
    await client.get('/book');

    await submitQuiz(client, {choices: 'bbbbbb'});

    expect(await listChapters(client)).toMatchObject([
      {title: 'Chapter love curious'},
    ]);
  });
});

describe('rewrite', () => {
  it('is not offered for a result that arrives while the chapter is added', async () => {
    const {client, database} = await createSignedInUser({
      entitlements: [{kind: 'allAccess'}],
    });
    await submitQuiz(client);
    const pool: {
      query(config: QueryConfig, values?: unknown[]): Promise<unknown>;
    } = database.$client;
    const runQuery = pool.query.bind(pool);
    const querySpy = vi.spyOn(pool, 'query');
    querySpy.mockImplementation(async (config, values) => {
      const result = await runQuery(config, values);
      if (config.name === 'select_book') {
        querySpy.mockRestore();
        await submitQuiz(client, {submittedAt: '2027-01-04T08:06:00Z'});
      }
      return result;
    });

    expect(await listChapters(client)).toMatchObject([
      {isRewriteOffered: false},
    ]);
  });

  it('stays an offer until it is confirmed', async () => {
    const {client, runJobs} = await createOfferedRewrite();

    await client.get('/book');
    await runJobs();

    expect(await listChapters(client)).toMatchObject([
      {title: 'Generated chapter', isRewriteOffered: true},
    ]);
  });

  it.each(['retry', 'template-result'])(
    'is not confirmed by %s',
    async action => {
      const {client, path} = await createOfferedRewrite();

      const {body} = await client.post(`${path}/${action}`);

      expect(body.chapters).toMatchObject([
        {revision: 1, isRewriteOffered: true},
      ]);
    },
  );

  it('keeps the old text while it is pending', async () => {
    const {client, path} = await createOfferedRewrite();

    const {body} = await client.post(`${path}/rewrite`);

    expect(body.chapters).toMatchObject([{status: 'pending'}]);
    expect((await client.get(path)).body.body).toMatch(
      /^Generated paragraph 1/,
    );
  });

  it('keeps the old text when it fails', async () => {
    const {client, path, runJobs, writer} = await createOfferedRewrite();
    writer.handler = refuseRequest;

    await client.post(`${path}/rewrite`);
    await runJobs();

    expect(await listChapters(client)).toMatchObject([{status: 'failed'}]);
    expect((await client.get(path)).body.body).toMatch(
      /^Generated paragraph 1/,
    );
  });

  it('uses the newest result of each played set', async () => {
    const {client, path, playSet, runJobs, writer} =
      await createQueuedChapter();
    await runJobs();
    await playSet({setIndex: 1, choices: 'bbbbbb'});
    await playSet({setIndex: 2, choices: 'cccccc'});

    await client.post(`${path}/rewrite`);
    await runJobs();

    const labels = writer.inputs
      .at(-1)
      ?.choiceLabels.filter(label => label.includes('-q1-'));
    expect(labels?.toSorted()).toEqual([
      'Label love-1-q1-b',
      'Label love-2-q1-c',
    ]);
  });

  it('happens once when the confirmation is sent again', async () => {
    const {client, path, runJobs} = await createOfferedRewrite();
    await client.post(`${path}/rewrite`);
    await runJobs();

    const {body} = await client.post(`${path}/rewrite`);

    expect(body.chapters).toMatchObject([
      {
        title: 'Rewritten chapter',
        status: 'generated',
        revision: 2,
        isRewriteOffered: false,
      },
    ]);
  });

  /** Rewrites the first of two chapters from templates. */
  async function rewriteFirstChapter() {
    const {client} = await createSignedInUser({
      entitlements: [{kind: 'allAccess'}],
    });
    await submitQuiz(client, {pillId: 'love'});
    await submitQuiz(client, {pillId: 'career'});
    const oldChapters = await listChapters(client);
    await submitQuiz(client, {
      choices: 'bbbbbb',
      submittedAt: '2027-01-04T08:30:00Z',
    });
    const {body} = await client.post(
      `/book/chapters/${oldChapters[0].id}/rewrite`,
    );
    return {oldChapters, newChapters: body.chapters};
  }

  it('keeps the chapter’s order', async () => {
    const {newChapters} = await rewriteFirstChapter();

    expect(newChapters[0]).toMatchObject({
      title: 'Chapter love curious',
      order: 1,
    });
  });

  it('changes the audio of that chapter only', async () => {
    const {oldChapters, newChapters} = await rewriteFirstChapter();

    expect(newChapters[0].audioUrl).not.toBe(oldChapters[0].audioUrl);
    expect(newChapters[1].audioUrl).toBe(oldChapters[1].audioUrl);
  });
});
