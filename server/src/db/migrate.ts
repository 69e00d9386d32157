import {fileURLToPath} from 'node:url';
import {drizzle} from 'drizzle-orm/node-postgres';
import {migrate} from 'drizzle-orm/node-postgres/migrator';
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
