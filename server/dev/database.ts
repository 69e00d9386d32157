import pg from 'pg';
import {runWithConnection} from '../src/db/connection.ts';
import {migrateDatabase} from '../src/db/migrate.ts';

export const LOCAL_DATABASE_SERVER_URL =
  'postgres://postgres:postgres@127.0.0.1:5432';

const DEFAULT_DATABASE_NAME = 'octavo_dev';

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

/** Creates and migrates the database that `serverUrl` names, and returns its URL. */
export async function prepareDatabase(serverUrl: string): Promise<string> {
  const name =
    decodeURIComponent(new URL(serverUrl).pathname.slice(1)) ||
    DEFAULT_DATABASE_NAME;
  await runWithConnection(
    replaceDatabaseName(serverUrl, 'postgres'),
    async client => {
      const {rowCount} = await client.query(
        'select from pg_database where datname = $1',
        [name],
      );
      if (rowCount === 0) {
        await client.query(`create database ${pg.escapeIdentifier(name)}`);
      }
    },
  );
  const databaseUrl = replaceDatabaseName(serverUrl, name);
  await migrateDatabase(databaseUrl);
  return databaseUrl;
}
