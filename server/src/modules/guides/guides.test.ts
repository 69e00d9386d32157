import {describe, expect, it} from 'vitest';
import {
  FAKE_OUTPUTS,
  refuseRequest,
} from '../../../test/fake-content-writer.ts';
import {removePadding} from '../../../test/fixture-content.ts';
import {
  createConsentingUser,
  createSignedInUser,
  submitQuiz,
} from '../../../test/support/index.ts';

describe('access', () => {
  it.each([
    ['GET', '/guide'],
    ['POST', '/guide/retry'],
    ['POST', '/guide/template-result'],
  ])('returns 403 to a free user for %s %s', async (method, suffix) => {
    const {client} = await createSignedInUser();
    const {body: attempt} = await submitQuiz(client);

    const response = await client.sendRequest(
      method,
      `/attempts/${attempt.id}${suffix}`,
    );

    expect(response).toMatchObject({
      status: 403,
      body: {code: 'content_locked'},
    });
  });

  it('writes the guide from stored answers after a purchase', async () => {
    const {client, setEntitlement} = await createSignedInUser();
    const {body: attempt} = await submitQuiz(client);
    await setEntitlement({kind: 'pill', pillId: 'love'});

    const {body} = await client.get(`/attempts/${attempt.id}/guide`);

    expect(body.guide.strengths.map(removePadding)).toEqual([
      'Strength love-1 steady.',
      'Strength love-1 playful.',
      'Strength love-1 curious.',
    ]);
  });

  it('locks a stored guide after a refund', async () => {
    const {client, setEntitlement} = await createSignedInUser({
      entitlements: [{kind: 'allAccess'}],
    });
    const {body: attempt} = await submitQuiz(client);
    await client.get(`/attempts/${attempt.id}/guide`);
    await setEntitlement({kind: 'allAccess', state: 'revoked'});

    expect((await client.get(`/attempts/${attempt.id}/guide`)).status).toBe(
      403,
    );
  });

  it('enqueues no guide after a free user’s card', async () => {
    const {client, runJobs} = await createConsentingUser();
    await submitQuiz(client);
    await runJobs();

    expect(await runJobs()).toBe(0);
  });
});

describe('generation', () => {
  /** The card is written and the guide's job is queued. */
  async function createQueuedGuide() {
    const player = await createConsentingUser();
    await player.setEntitlement({kind: 'allAccess'});
    const {body: attempt} = await submitQuiz(player.client);
    await player.runJobs();
    return {...player, attempt, path: `/attempts/${attempt.id}/guide`};
  }

  it('serves the card while the guide is pending', async () => {
    const {attempt, client, path} = await createQueuedGuide();

    expect((await client.get(`/attempts/${attempt.id}`)).body.status).toBe(
      'generated',
    );
    expect((await client.get(path)).body).toEqual({
      status: 'pending',
      guide: null,
    });
  });

  it('writes the guide before it is opened', async () => {
    const {client, path, runJobs} = await createQueuedGuide();

    await runJobs();

    expect((await client.get(path)).body).toMatchObject({
      status: 'generated',
      guide: {source: 'ai', tryThisMonth: 'Generated invitation.'},
    });
  });

  it('pairs each strength with a different choice that carried its trait', async () => {
    const {client, path, runJobs} = await createQueuedGuide();

    await runJobs();

    expect((await client.get(path)).body.guide.strengthEvidence).toEqual([
      {trait: 'steady', choiceLabel: 'Label love-1-q3-a'},
      {trait: 'playful', choiceLabel: 'Label love-1-q2-a'},
      {trait: 'curious', choiceLabel: 'Label love-1-q1-a'},
    ]);
  });

  it('enqueues one job when the guide is first opened in parallel', async () => {
    const {client, runJobs, setEntitlement} = await createConsentingUser();
    const {body: attempt} = await submitQuiz(client);
    await runJobs();
    await setEntitlement({kind: 'allAccess'});

    await Promise.all(
      [1, 2, 3].map(() => client.get(`/attempts/${attempt.id}/guide`)),
    );

    expect(await runJobs()).toBe(1);
  });

  it('fails after a refusal', async () => {
    const {client, path, runJobs, writer} = await createQueuedGuide();
    writer.handler = refuseRequest;

    await runJobs();

    expect((await client.get(path)).body).toEqual({
      status: 'failed',
      guide: null,
    });
  });

  it('writes a failed guide on retry', async () => {
    const {client, path, runJobs, writer} = await createQueuedGuide();
    writer.handler = refuseRequest;
    await runJobs();
    writer.handler = () => FAKE_OUTPUTS.guide;

    await client.post(`${path}/retry`);
    await runJobs();

    expect((await client.get(path)).body.guide.source).toBe('ai');
  });

  it('keeps a template result when the service answers later', async () => {
    const {client, path, runJobs, writer} = await createQueuedGuide();
    writer.handler = async () => {
      await client.post(`${path}/template-result`);
      return FAKE_OUTPUTS.guide;
    };

    await runJobs();

    expect((await client.get(path)).body.guide.source).toBe('template');
  });
});
