import {afterEach, expect, it, vi} from 'vitest';
import {connectThroughProxy} from '../../test/support/database-proxy.ts';
import {createTestServer} from '../../test/support/index.ts';

afterEach(() => vi.useRealTimers());

/** Stops the traffic without closing a connection, and makes each later timeout elapse at once. */
function startPartition(proxy: {pause(): void}) {
  proxy.pause();
  vi.useFakeTimers({toFake: ['setTimeout', 'clearTimeout']});
  vi.setTimerTickMode('nextTimerAsync');
}

it('returns 503 when a query gets no response', async () => {
  const {clients, proxy} = await connectThroughProxy();
  const {createClient} = await createTestServer(clients);

  startPartition(proxy);

  expect((await createClient().get('/health')).status).toBe(503);
});

it('fails a job fetch that gets no response', async () => {
  const {clients, proxy} = await connectThroughProxy();

  startPartition(proxy);

  await expect(clients.jobQueue.fetch('generate-card')).rejects.toThrow(
    'timeout',
  );
});

it('discards the connection of a transaction that timed out', async () => {
  const {clients, proxy} = await connectThroughProxy();

  const result = clients.database.transaction(transaction => {
    startPartition(proxy);
    return transaction.execute('select 1');
  });

  await expect(result).rejects.toMatchObject({
    cause: {message: 'Query read timeout'},
  });
  expect(clients.database.$client.totalCount).toBe(0);
});
