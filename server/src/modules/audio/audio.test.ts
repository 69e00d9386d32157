import {describe, expect, it} from 'vitest';
import {FakeAudioWriter} from '../../../test/fake-audio-writer.ts';
import {createSignedInUser, submitQuiz} from '../../../test/support/index.ts';

async function createGuide() {
  const audioWriter = new FakeAudioWriter();
  audioWriter.handler = () => Promise.resolve(Buffer.from('0123456789'));
  const server = await createSignedInUser({
    audioWriter,
    entitlements: [{kind: 'pill', pillId: 'love'}],
  });
  const attempt = await submitQuiz(server.client);
  const {body} = await server.client.get(`/attempts/${attempt.body.id}/guide`);
  return {...server, audioWriter, guide: body.guide};
}

describe('GET /audio/{kind}/{contentId}', () => {
  it('serves the clip as MPEG audio with its length', async () => {
    const {client, guide} = await createGuide();

    const response = await client.get(guide.audioUrl);

    expect(response.bytes.toString()).toBe('0123456789');
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'accept-ranges': 'bytes',
      'content-length': '10',
      'content-type': 'audio/mpeg',
    });
  });

  it('speaks every paragraph of the guide', async () => {
    const {audioWriter, client, guide} = await createGuide();

    await client.get(guide.audioUrl);

    const spokenText = audioWriter.inputs.flat().join(' ');
    const paragraphs = [
      guide.strengths,
      guide.blindSpots,
      guide.tryThisMonth,
      guide.questions,
    ].flat();
    expect(
      paragraphs.filter(paragraph => spokenText.includes(paragraph)),
    ).toHaveLength(9);
  });

  it('returns 401 without a session', async () => {
    const {createClient, guide} = await createGuide();

    expect((await createClient().get(guide.audioUrl)).status).toBe(401);
  });

  it('returns 404 for the guide of another user', async () => {
    const {guide, signInUser} = await createGuide();
    const {client} = await signInUser({
      entitlements: [{kind: 'pill', pillId: 'love'}],
    });

    expect((await client.get(guide.audioUrl)).status).toBe(404);
  });

  it('returns 403 for a stored clip after a refund', async () => {
    const {client, guide, setEntitlement} = await createGuide();
    await client.get(guide.audioUrl);
    await setEntitlement({kind: 'pill', pillId: 'love', state: 'revoked'});

    expect((await client.get(guide.audioUrl)).status).toBe(403);
  });

  it('returns 404 for a revision that the text does not have', async () => {
    const {client, guide} = await createGuide();

    expect(
      (await client.get(`/audio/guide/${guide.id}?revision=0`)).status,
    ).toBe(404);
  });

  it.each([
    ['bytes=2-4', '234', 'bytes 2-4/10'],
    ['bytes=7-', '789', 'bytes 7-9/10'],
    ['bytes=-2', '89', 'bytes 8-9/10'],
    ['bytes=8-99', '89', 'bytes 8-9/10'],
  ])(
    'returns 206 for the range %s',
    async (range, expectedBody, expectedContentRange) => {
      const {client, guide} = await createGuide();

      const response = await client.get(guide.audioUrl, {Range: range});

      expect(response.status).toBe(206);
      expect(response.bytes.toString()).toBe(expectedBody);
      expect(response.headers.get('Content-Range')).toBe(expectedContentRange);
    },
  );

  it('returns 416 for a range past the end', async () => {
    const {client, guide} = await createGuide();

    const response = await client.get(guide.audioUrl, {Range: 'bytes=10-'});

    expect(response.status).toBe(416);
    expect(response.headers.get('Content-Range')).toBe('bytes */10');
  });

  it.each(['bytes=x', 'bytes=5-2', 'seconds=1-2', 'bytes=0-1,4-5'])(
    'returns the whole clip for the range %s',
    async range => {
      const {client, guide} = await createGuide();

      const response = await client.get(guide.audioUrl, {Range: range});

      expect(response).toMatchObject({
        status: 200,
        bytes: Buffer.from('0123456789'),
      });
    },
  );
});
