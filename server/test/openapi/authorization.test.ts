import {describe, expect, it} from 'vitest';
import {
  createFullAccount,
  createFullServer,
  type FullAccount,
  type FullServer,
} from '../support/full-account.ts';
import {createTestServer} from '../support/index.ts';
import {OPERATIONS} from './operations.ts';
import {createValidInput, sendOperation} from './requests.ts';

it.each([
  ['no token', undefined],
  ['an unknown token', 'unknown'],
  ['a malformed token', 'two words'],
])(
  'returns 401 for %s on every route but the public ones',
  async (_description, token) => {
    const client = (await createTestServer()).createClient({token});
    const publicPaths = [];

    for (const operation of OPERATIONS) {
      if ((await sendOperation(client, operation, {})).status !== 401) {
        publicPaths.push(operation.path);
      }
    }

    expect(publicPaths).toEqual([
      '/health',
      '/auth/code',
      '/auth/verify',
      '/purchases/notifications/{store}',
    ]);
  },
);

describe('another user’s ids', () => {
  /** Sends each request that names a resource of `owner` as a second All-access user. */
  async function sendAsOtherUser(server: FullServer, owner: FullAccount) {
    const {client} = await server.signInUser({
      entitlements: [{kind: 'allAccess'}],
    });
    const ownedIds = [owner.attempt.id, owner.chapter.id, owner.capsule.id];
    const results = [];
    for (const operation of OPERATIONS) {
      const input = await createValidInput(server, owner, operation);
      if (ownedIds.some(id => JSON.stringify(input).includes(id))) {
        const {status, body} = await sendOperation(client, operation, input);
        results.push({operationId: operation.operationId, status, body});
      }
    }
    return results;
  }

  it('give 404, or an empty page as a cursor', async () => {
    const server = await createFullServer();

    const results = await sendAsOtherUser(
      server,
      await createFullAccount(server),
    );

    expect(results.filter(({status}) => status !== 404)).toEqual([
      {
        operationId: 'listAttempts',
        status: 200,
        body: {attempts: [], nextCursor: null},
      },
    ]);
  });

  it('change nothing for their owner', async () => {
    const server = await createFullServer();
    const owner = await createFullAccount(server);
    const {body: expected} = await owner.client.get('/me/export');

    await sendAsOtherUser(server, owner);

    expect((await owner.client.get('/me/export')).body).toEqual(expected);
  });
});
