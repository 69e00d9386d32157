import {fileURLToPath} from 'node:url';
import {readMigrationFiles} from 'drizzle-orm/migrator';
import {drizzle} from 'drizzle-orm/node-postgres';
import {migrate} from 'drizzle-orm/node-postgres/migrator';
import type pg from 'pg';
import {StartupError} from '../startup.ts';
import {runWithConnection} from './connection.ts';

const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../../migrations', import.meta.url),
);

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await runWithConnection(databaseUrl, async client => {
    // Serializes concurrent runs. Closing the connection releases the lock.
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    await migrate(drizzle({client}), {migrationsFolder: MIGRATIONS_DIRECTORY});
  });
}

async function countAppliedMigrations(client: pg.Client): Promise<number> {
  const tables = await client.query(
    "select from pg_tables where tablename = '__drizzle_migrations'",
  );
  if (tables.rows.length === 0) {
    return 0;
  }
  const {rows} = await client.query('select from drizzle.__drizzle_migrations');
  return rows.length;
}

/** Throws a StartupError when the database is unreachable or lacks a migration. */
export async function checkMigrations(databaseUrl: string): Promise<void> {
  const appliedCount = await runWithConnection(
    databaseUrl,
    countAppliedMigrations,
  );
  const expectedCount = readMigrationFiles({
    migrationsFolder: MIGRATIONS_DIRECTORY,
  }).length;
  if (appliedCount < expectedCount) {
    throw new StartupError(
      `The database has ${appliedCount} of ${expectedCount} migrations. Run "npm run db:migrate".`,
    );
  }
}
