import {inject} from 'vitest';
import {runWithConnection} from '../../src/db/connection.ts';
import {createTemporaryDatabase} from './database-server.ts';

const SEED_TABLES = ['seeds', 'set_revisions', 'illustrations'];

let testDatabase: ReturnType<typeof createTemporaryDatabase> | undefined;

/** Returns this test file's database. Each test finds it empty except for the seed. */
export function getTestDatabase() {
  testDatabase ??= createTemporaryDatabase(inject('templateDatabaseName'));
  return testDatabase;
}

/** For a test file that edits the seed: the next server starts from the fixture again. */
export async function deleteSeed() {
  const {url} = await getTestDatabase();
  await runWithConnection(url, client =>
    client.query(buildDeleteStatements(SEED_TABLES)),
  );
}

function buildDeleteStatements(tables: string[]) {
  return tables.map(table => `delete from ${table};`).join('');
}

export async function clearTestDatabase() {
  if (!testDatabase) {
    return;
  }
  await runWithConnection((await testDatabase).url, async client => {
    const {rows} = await client.query(
      "select tablename from pg_tables where schemaname = 'public' and tablename <> all($1)",
      [SEED_TABLES],
    );
    await client.query(
      buildDeleteStatements(['pgboss.job', ...rows.map(row => row.tablename)]),
    );
  });
}

export async function dropTestDatabase() {
  const database = testDatabase;
  testDatabase = undefined;
  await (await database)?.drop();
}
