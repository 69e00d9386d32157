import {inject} from 'vitest';
import {
  closeDatabaseClients,
  openDatabaseClients,
} from '../../src/create-dependencies.ts';
import {createLogger} from '../../src/logger.ts';
import {createTemporaryDatabase} from './database-server.ts';

const SEED_TABLES = ['seeds', 'set_revisions', 'illustrations'];

let testDatabase: ReturnType<typeof createTestDatabase> | undefined;

async function createTestDatabase() {
  const {url, drop} = await createTemporaryDatabase(
    inject('templateDatabaseName'),
  );
  const clients = await openDatabaseClients(url, createLogger('error'));
  return {url, drop, clients};
}

/** Returns this test file's database. Each test finds it empty except for the seed. */
export function getTestDatabase() {
  testDatabase ??= createTestDatabase();
  return testDatabase;
}

async function clearTables(tables: string[]) {
  const {database} = (await getTestDatabase()).clients;
  await database.$client.query(
    tables.map(table => `delete from ${table};`).join(''),
  );
}

/** For a test file that edits the seed: the next server starts from the fixture again. */
export function deleteSeed() {
  return clearTables(SEED_TABLES);
}

export async function clearTestDatabase() {
  if (!testDatabase) {
    return;
  }
  const {database} = (await testDatabase).clients;
  const {rows} = await database.$client.query(
    "select tablename from pg_tables where schemaname = 'public' and tablename <> all($1)",
    [SEED_TABLES],
  );
  await clearTables(['pgboss.job', ...rows.map(row => row.tablename)]);
}

export async function dropTestDatabase() {
  const pendingDatabase = testDatabase;
  testDatabase = undefined;
  if (pendingDatabase) {
    const {clients, drop} = await pendingDatabase;
    await closeDatabaseClients(clients);
    await drop();
  }
}
