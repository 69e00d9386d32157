import {Hono} from 'hono';
import {describe, expect, it} from 'vitest';
import {startLocalServer} from '../../../test/stores/local-server.ts';
import {sendStoreRequest} from './store-request.ts';

describe('sendStoreRequest', () => {
  it('reports a 200 response that is not JSON as an outage', async () => {
    const origin = await startLocalServer(
      new Hono().get('/', context => context.html('<h1>Maintenance</h1>')),
    );

    await expect(sendStoreRequest(origin, {})).rejects.toMatchObject({
      code: 'service_unavailable',
    });
  });

  it('keeps the purchase token out of the logged cause', async () => {
    const origin = await startLocalServer(new Hono());

    await expect(
      sendStoreRequest(`${origin}/tokens/token-1`, {}),
    ).rejects.toMatchObject({
      cause: {
        message: expect.stringMatching(
          /^127\.0\.0\.1:\d+ returned HTTP 404\.$/,
        ),
      },
    });
  });
});
