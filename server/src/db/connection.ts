import pg from 'pg';
import {StartupError} from '../startup.ts';
import {POOL_OPTIONS} from './pool-options.ts';

/** Runs `callback` on a connection of its own, outside the pool and without a query timeout. */
export async function runWithConnection<Result>(
  databaseUrl: string,
  callback: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: POOL_OPTIONS.connectionTimeoutMillis,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}). ` +
        'Start the database server, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE.',
    );
  });
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}
