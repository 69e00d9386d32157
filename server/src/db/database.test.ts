import {expect, it} from 'vitest';
import {createTestServer} from '../../test/support/index.ts';

async function createServerThatLosesConnection() {
  const server = await createTestServer();
  server.database.$client.once('acquire', client =>
    client.connection.stream.destroy(),
  );
  return server;
}

it('returns 503 when the connection is lost, then recovers', async () => {
  const {createClient} = await createServerThatLosesConnection();

  expect((await createClient().get('/health')).status).toBe(503);
  expect((await createClient().get('/health')).status).toBe(200);
});

it('releases a connection that is lost before its transaction begins', async () => {
  const {database} = await createServerThatLosesConnection();

  await expect(database.transaction(() => Promise.resolve())).rejects.toThrow(
    'begin',
  );

  expect(database.$client.totalCount - database.$client.idleCount).toBe(0);
});
