import {onTestFinished} from 'vitest';
import {
  closeDatabaseClients,
  openDatabaseClients,
} from '../../src/create-dependencies.ts';
import {createLogger} from '../../src/logger.ts';
import {startTcpProxy} from './tcp-proxy.ts';
import {getTestDatabase} from './test-database.ts';

/** Opens clients that reach this test file's database through a proxy. */
export async function connectThroughProxy() {
  const proxy = await startTcpProxy((await getTestDatabase()).url);
  const clients = await openDatabaseClients(proxy.url, createLogger('silent'));
  onTestFinished(async () => {
    // Closing would otherwise wait for the queries that a paused proxy holds.
    proxy.stop();
    await closeDatabaseClients(clients);
  });
  return {clients, proxy};
}
