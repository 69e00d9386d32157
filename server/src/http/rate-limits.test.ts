import {describe, expect, it} from 'vitest';
import {
  createSignedInUser,
  createTestServer,
  type TestClient,
} from '../../test/support/index.ts';
import {DEFAULT_RATE_LIMITS, type RateLimits} from './rate-limits.ts';

function limitToOneRequest(name: keyof RateLimits) {
  return {...DEFAULT_RATE_LIMITS, [name]: {points: 1, duration: 3600}};
}

function requestCode(client: TestClient, headers?: Record<string, string>) {
  return client.post('/auth/code', {email: 'player@example.com'}, headers);
}

describe('codes per address', () => {
  const rateLimits = limitToOneRequest('codesPerAddress');

  it('returns 429 with Retry-After, from any IP address', async () => {
    const {createClient} = await createTestServer({rateLimits});
    await requestCode(createClient({ip: '192.0.2.1'}));

    const response = await requestCode(createClient({ip: '192.0.2.2'}));

    expect(response.status).toBe(429);
    expect(response.headers.get('Retry-After')).toMatch(/^\d+$/);
  });

  it('is shared between servers', async () => {
    const firstServer = await createTestServer({rateLimits});
    const secondServer = await createTestServer({rateLimits});
    await requestCode(firstServer.createClient());

    expect((await requestCode(secondServer.createClient())).status).toBe(429);
  });

  it('does not count a failed delivery', async () => {
    const {createClient, mailer} = await createTestServer({rateLimits});
    mailer.isAvailable = false;
    await requestCode(createClient());
    mailer.isAvailable = true;

    expect((await requestCode(createClient())).status).toBe(204);
  });
});

describe('codes per IP address', () => {
  const rateLimits = limitToOneRequest('codesPerIp');

  it.each([
    ['192.0.2.1', '192.0.2.1', 429],
    ['192.0.2.1', '192.0.2.2', 204],
    ['::ffff:192.0.2.1', '::ffff:192.0.2.2', 204],
    ['2001:db8::1', '2001:db8::2', 429],
    ['2001:db8::1', '2001:db8:0:1::1', 204],
  ])(
    'after a request from %s, answers %s with %i',
    async (firstIp, secondIp, expectedStatus) => {
      const {createClient} = await createTestServer({rateLimits});
      await requestCode(createClient({ip: firstIp}));

      expect((await requestCode(createClient({ip: secondIp}))).status).toBe(
        expectedStatus,
      );
    },
  );

  it.each([
    ['ignores X-Forwarded-For without a trusted proxy', 0, '198.51.100.2', 429],
    ['tells clients apart behind a trusted proxy', 1, '198.51.100.2', 204],
    [
      'ignores entries that the client added',
      1,
      '198.51.100.2, 198.51.100.1',
      429,
    ],
  ])('%s', async (_title, trustedProxyCount, forwardedFor, expectedStatus) => {
    const {createClient} = await createTestServer({
      rateLimits,
      trustedProxyCount,
    });
    await requestCode(createClient(), {'X-Forwarded-For': '198.51.100.1'});

    const response = await requestCode(createClient(), {
      'X-Forwarded-For': forwardedFor,
    });

    expect(response.status).toBe(expectedStatus);
  });
});

it('limits verifications per IP address', async () => {
  const {createClient} = await createTestServer({
    rateLimits: limitToOneRequest('verificationsPerIp'),
  });
  const verification = {code: '000000', timezone: 'UTC'};
  await createClient().post('/auth/verify', {
    ...verification,
    email: 'a@example.com',
  });

  const response = await createClient().post('/auth/verify', {
    ...verification,
    email: 'b@example.com',
  });

  expect(response.status).toBe(429);
});

it('limits the requests of each user separately', async () => {
  const {client, signInUser} = await createSignedInUser({
    rateLimits: limitToOneRequest('requestsPerUser'),
  });
  const otherUser = await signInUser();
  await client.get('/me');

  expect((await client.get('/me')).status).toBe(429);
  expect((await otherUser.client.get('/me')).status).toBe(200);
});
