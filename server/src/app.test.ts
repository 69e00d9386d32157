import {expect, it} from 'vitest';
import {createSignedInUser, createTestServer} from '../test/support/index.ts';

it('answers /health without a token', async () => {
  const {createClient} = await createTestServer();

  expect((await createClient().get('/health')).body).toEqual({status: 'ok'});
});

it('returns a coded error for an unknown route', async () => {
  const {client} = await createSignedInUser();

  const {body} = await client.get('/unknown');

  expect(body).toEqual({
    code: 'not_found',
    message: 'No route matches the method and path.',
    requestId: expect.any(String),
  });
});

it.each([
  ['malformed JSON', '{', {}],
  ['no body', undefined, {}],
  ['a wrong content type', '{}', {'Content-Type': 'text/plain'}],
])('returns 400 for %s', async (_description, body, headers) => {
  const {createClient} = await createTestServer();

  const response = await createClient().post('/auth/code', body, headers);

  expect(response).toMatchObject({
    status: 400,
    body: {code: 'invalid_request'},
  });
});

it.each([
  ['with Content-Length', {'Content-Length': '65537'}],
  ['without Content-Length', {}],
])('returns 413 for a body over 64 KiB %s', async (_description, headers) => {
  const {createClient} = await createTestServer();

  const response = await createClient().post(
    '/auth/code',
    'x'.repeat(65_537),
    headers,
  );

  expect(response.status).toBe(413);
});

it('forbids caching a personal response', async () => {
  const {client} = await createSignedInUser();

  const {headers} = await client.get('/home');

  expect(headers.get('Cache-Control')).toBe('no-store');
});
