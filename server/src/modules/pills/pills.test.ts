import {describe, expect, it} from 'vitest';
import {
  createSignedInUser,
  submitQuiz,
  type TestClient,
} from '../../../test/support/index.ts';
import {pillListSchema} from './schemas.ts';

async function countServedQuestions(client: TestClient, pillId: string) {
  const {pills} = pillListSchema.parse((await client.get('/pills')).body);
  return pills
    .find(pill => pill.id === pillId)
    ?.sets.map(set => set.questions.length);
}

async function countLoveScenes(client: TestClient) {
  const {body} = await client.get('/pills/love/illustrations');
  return ['love-1', 'love-2', 'love-3'].map(
    setId =>
      Object.keys(body.illustrations).filter(imageKey =>
        imageKey.startsWith(setId),
      ).length,
  );
}

describe('GET /pills', () => {
  it('serves sets 2 and 3 of an unlocked pill only', async () => {
    const {client} = await createSignedInUser({
      entitlements: [{kind: 'pill', pillId: 'career'}],
    });

    expect(await countServedQuestions(client, 'career')).toEqual([6, 6, 6]);
    expect(await countServedQuestions(client, 'money')).toEqual([6, 0, 0]);
  });

  it('does not serve a paying user’s cached response to a free user', async () => {
    const {client, signInUser} = await createSignedInUser({
      entitlements: [{kind: 'allAccess'}],
    });
    await client.get('/pills');
    const freeUser = await signInUser();

    expect(await countServedQuestions(freeUser.client, 'love')).toEqual([
      6, 0, 0,
    ]);
  });

  it('describes a locked set', async () => {
    const {client} = await createSignedInUser();

    const {body} = await client.get('/pills');

    expect(body.pills[0].sets[1]).toEqual({
      id: 'love-2',
      index: 2,
      revision: 1,
      title: 'Set love-2',
      coverImageKey: 'love-2-q1-scene',
      questionCount: 6,
      questions: [],
    });
  });

  it('withholds what a scene or choice stands for', async () => {
    const {client} = await createSignedInUser();

    const {bytes} = await client.get('/pills');

    expect(bytes.toString()).not.toMatch(
      /Symbolism|Interpretation|Recollection/,
    );
  });
});

describe('GET /pills/{pillId}/illustrations', () => {
  it('serves only the cover of a locked set', async () => {
    const {client} = await createSignedInUser();

    expect(await countLoveScenes(client)).toEqual([6, 1, 1]);
  });

  it('serves every scene of an unlocked pill', async () => {
    const {client} = await createSignedInUser({
      entitlements: [{kind: 'pill', pillId: 'love'}],
    });

    expect(await countLoveScenes(client)).toEqual([6, 6, 6]);
  });

  it('keeps the scenes of a played set after a refund', async () => {
    const {client, setEntitlement} = await createSignedInUser({
      entitlements: [{kind: 'allAccess'}],
    });
    await submitQuiz(client, {setIndex: 3});
    await setEntitlement({kind: 'allAccess', state: 'revoked'});

    expect(await countLoveScenes(client)).toEqual([6, 1, 6]);
  });

  it('returns 304 for the current ETag', async () => {
    const {client} = await createSignedInUser();
    const {headers} = await client.get('/pills/love/illustrations');

    const response = await client.get('/pills/love/illustrations', {
      'If-None-Match': `${headers.get('ETag')}`,
    });

    expect(response.status).toBe(304);
  });

  it('returns 200 for the ETag from before an unlock', async () => {
    const {client, setEntitlement} = await createSignedInUser();
    const {headers} = await client.get('/pills/love/illustrations');
    await setEntitlement({kind: 'allAccess'});

    const response = await client.get('/pills/love/illustrations', {
      'If-None-Match': `${headers.get('ETag')}`,
    });

    expect(response.status).toBe(200);
  });
});
