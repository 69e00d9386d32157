import {describe, expect, it} from 'vitest';
import {
  createConsentingUser,
  createSignedInUser,
  submitQuiz,
} from '../../../test/support/index.ts';

describe('GET /attempts', () => {
  it('lists the pill’s results by finish time, newest first', async () => {
    const {client} = await createSignedInUser();
    await submitQuiz(client, {submittedAt: '2027-01-03T10:00:00Z'});
    await submitQuiz(client, {submittedAt: '2027-01-01T10:00:00Z'});
    await submitQuiz(client, {pillId: 'career'});

    const {body} = await client.get('/attempts?pillId=love');

    expect(body.attempts).toMatchObject([
      {submittedAt: '2027-01-03T10:00:00.000Z'},
      {submittedAt: '2027-01-01T10:00:00.000Z'},
    ]);
  });

  it('continues after 10 results that share a finish time', async () => {
    const {client} = await createSignedInUser();
    const {body: oldestAttempt} = await submitQuiz(client);
    await Promise.all(Array.from({length: 10}, () => submitQuiz(client)));

    const {body: firstPage} = await client.get('/attempts?pillId=love');
    const {body: secondPage} = await client.get(
      `/attempts?pillId=love&cursor=${firstPage.nextCursor}`,
    );

    expect(firstPage.attempts).toHaveLength(10);
    expect(secondPage).toEqual({attempts: [oldestAttempt], nextCursor: null});
  });

  it('omits an attempt without a card', async () => {
    const {client} = await createConsentingUser();
    await submitQuiz(client);

    expect((await client.get('/attempts?pillId=love')).body.attempts).toEqual(
      [],
    );
  });

  it('omits another user’s results', async () => {
    const {client, signInUser} = await createSignedInUser();
    await submitQuiz((await signInUser()).client);

    expect((await client.get('/attempts?pillId=love')).body.attempts).toEqual(
      [],
    );
  });
});

describe('GET /attempts/{id}/explanation', () => {
  it('explains each scene to a free user', async () => {
    const {client} = await createSignedInUser();
    const {body: attempt} = await submitQuiz(client, {choices: 'baaaaa'});

    const {body} = await client.get(`/attempts/${attempt.id}/explanation`);

    expect(body.scenes).toHaveLength(6);
    expect(body.scenes[0]).toEqual({
      questionId: 'love-1-q1',
      scenario: 'Scenario love-1-q1.',
      imageKey: 'love-1-q1-scene',
      symbolism: 'Symbolism love-1-q1.',
      choiceLabel: 'Label love-1-q1-b',
      interpretation: 'Interpretation love-1-q1-b.',
      traits: ['curious', 'bold'],
    });
  });

  it('ranks the trait scores', async () => {
    const {client} = await createSignedInUser();
    const {body: attempt} = await submitQuiz(client);

    const {body} = await client.get(`/attempts/${attempt.id}/explanation`);

    expect(body.traitScores.slice(0, 3)).toEqual([
      {trait: 'steady', score: 6},
      {trait: 'playful', score: 6},
      {trait: 'curious', score: 1},
    ]);
  });

  it('compares a replay with the previous play of its set', async () => {
    const {client} = await createSignedInUser({
      entitlements: [{kind: 'allAccess'}],
    });
    const {body: firstPlay} = await submitQuiz(client, {choices: 'aaaaaa'});
    await submitQuiz(client, {setIndex: 2});
    const {body: replay} = await submitQuiz(client, {choices: 'acacac'});

    const {body} = await client.get(`/attempts/${replay.id}/explanation`);

    expect(body.comparison).toEqual({
      previousAttemptId: firstPlay.id,
      previousTitle: 'love steady playful',
      previousSubmittedAt: '2027-01-04T08:05:00.000Z',
      changedAnswerCount: 3,
      addedTraits: ['independent'],
      removedTraits: ['playful'],
    });
  });

  it('has no comparison for the first play, even after a replay', async () => {
    const {client} = await createSignedInUser();
    const {body: firstPlay} = await submitQuiz(client);
    await submitQuiz(client);

    const {body} = await client.get(`/attempts/${firstPlay.id}/explanation`);

    expect(body.comparison).toBeNull();
  });
});
