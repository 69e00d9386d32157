import {randomUUID} from 'node:crypto';
import {describe, expect, it} from 'vitest';
import type {EntitlementSetting} from '../../../dev/entitlements.ts';
import {
  createSignedInUser,
  submitQuiz,
  type TestClient,
} from '../../../test/support/index.ts';

const BOOK = {kind: 'book'} as const;
const LOVE = {kind: 'pill', pillId: 'love'} as const;
const ALL_ACCESS = {kind: 'allAccess'} as const;

/** Completes Love and Career, then reads the book. */
async function openBook(...entitlements: EntitlementSetting[]) {
  const player = await createSignedInUser({entitlements});
  await submitQuiz(player.client, {pillId: 'love'});
  await submitQuiz(player.client, {pillId: 'career'});
  return {...player, book: (await player.client.get('/book')).body};
}

async function getFirstChapter(client: TestClient) {
  const [{id}] = (await client.get('/book')).body.chapters;
  return client.get(`/book/chapters/${id}`);
}

describe('text', () => {
  it.each([BOOK, LOVE])(
    'refuses a stored body after a refund of the $kind',
    async entitlement => {
      const {client, setEntitlement} = await openBook(BOOK, LOVE);

      await setEntitlement({...entitlement, state: 'revoked'});

      expect((await getFirstChapter(client)).status).toBe(403);
    },
  );

  it.each([
    ['no purchase', [], ['locked', 'locked']],
    ['a pill', [LOVE], ['locked', 'locked']],
    ['the book', [BOOK], ['locked', 'locked']],
    ['the book and a pill', [BOOK, LOVE], ['generated', 'locked']],
    ['All-access', [ALL_ACCESS], ['generated', 'generated']],
    [
      'a grace period',
      [{...ALL_ACCESS, state: 'grace'} as const],
      ['generated', 'generated'],
    ],
  ])('gives the chapter statuses for %s', async (_, entitlements, expected) => {
    const {book} = await openBook(...entitlements);

    expect(book.chapters).toMatchObject(expected.map(status => ({status})));
  });

  it('sends no title, text or introduction without the book', async () => {
    const {book} = await openBook(LOVE);

    expect(book).toMatchObject({
      introduction: null,
      chapters: [{title: null, wordCount: null, audioUrl: null}, {title: null}],
    });
  });

  it('sends the introduction and the title pages with the book alone', async () => {
    const {book} = await openBook(BOOK);

    expect(book.introduction.body).toMatch(/^Opening 2/);
    expect(book.chapters).toMatchObject([
      {title: 'Chapter love steady', wordCount: null, audioUrl: null},
      {title: 'Chapter career steady', wordCount: null, audioUrl: null},
    ]);
  });

  it('writes a chapter from stored answers after its pill is bought', async () => {
    const {client, setEntitlement} = await openBook(BOOK);

    await setEntitlement(LOVE);

    expect((await getFirstChapter(client)).body.body).toMatch(
      /^Opening love steady/,
    );
  });

  it.each(['revoked', 'expired'] as const)(
    'withholds a stored chapter once its pill is %s',
    async state => {
      const {client, setEntitlement} = await openBook(BOOK, LOVE);

      await setEntitlement({...LOVE, state});

      expect((await client.get('/book')).body.chapters[0]).toMatchObject({
        status: 'locked',
        wordCount: null,
        audioUrl: null,
      });
    },
  );

  it('returns the same book when a refunded purchase is made again', async () => {
    const {book, client, clock, setEntitlement} = await openBook(BOOK, LOVE);
    await setEntitlement({...BOOK, state: 'revoked'});
    await client.get('/book');
    clock.advanceTime(60_000);

    await setEntitlement(BOOK);

    expect((await client.get('/book')).body).toEqual(book);
  });
});

describe.each([
  ['GET', ''],
  ['POST', '/rewrite'],
  ['POST', '/retry'],
  ['POST', '/template-result'],
])('%s /book/chapters/{id}%s', (method, suffix) => {
  it('returns 403 for a locked chapter', async () => {
    const {book, client} = await openBook(BOOK);

    const response = await client.sendRequest(
      method,
      `/book/chapters/${book.chapters[0].id}${suffix}`,
    );

    expect(response.status).toBe(403);
  });

  it('returns 404 for another user’s chapter', async () => {
    const {book, signInUser} = await openBook(ALL_ACCESS);
    const {client} = await signInUser({entitlements: [ALL_ACCESS]});

    const response = await client.sendRequest(
      method,
      `/book/chapters/${book.chapters[0].id}${suffix}`,
    );

    expect(response.status).toBe(404);
  });
});

describe('audio', () => {
  it('speaks a chapter’s title and paragraphs', async () => {
    const {audioWriter, book, client} = await openBook(BOOK, LOVE);

    await client.get(book.chapters[0].audioUrl);

    expect(audioWriter.inputs).toEqual([
      [
        'Chapter love steady.',
        ...(await getFirstChapter(client)).body.body.split('\n\n'),
      ],
    ]);
  });

  it('serves the introduction with the book alone', async () => {
    const {book, client} = await openBook(BOOK);

    expect((await client.get(book.introduction.audioUrl)).status).toBe(200);
  });

  it.each([BOOK, LOVE])(
    'locks a chapter after a refund of the $kind',
    async entitlement => {
      const {book, client, setEntitlement} = await openBook(BOOK, LOVE);

      await setEntitlement({...entitlement, state: 'revoked'});

      expect((await client.get(book.chapters[0].audioUrl)).status).toBe(403);
    },
  );

  it('locks the introduction after a refund of the book', async () => {
    const {book, client, setEntitlement} = await openBook(BOOK);

    await setEntitlement({...BOOK, state: 'revoked'});

    expect((await client.get(book.introduction.audioUrl)).status).toBe(403);
  });

  it('returns 404 for another user’s introduction', async () => {
    const {book, signInUser} = await openBook(BOOK);
    const {client} = await signInUser({entitlements: [BOOK]});

    expect((await client.get(book.introduction.audioUrl)).status).toBe(404);
  });
});

describe('reports', () => {
  it.each([
    ['a written chapter', 0, 204],
    ['a chapter without text', 1, 404],
  ])('answers a report of %s', async (_, chapterIndex, expectedStatus) => {
    const {book, client} = await openBook(BOOK, LOVE);

    const response = await client.put(`/reports/${randomUUID()}`, {
      contentKind: 'chapter',
      contentId: book.chapters[chapterIndex].id,
      reason: 'advice',
    });

    expect(response.status).toBe(expectedStatus);
  });
});
