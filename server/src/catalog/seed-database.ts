import {loadContent, SeedError} from '../content/index.ts';
import type {Database} from '../db/database.ts';
import {StartupError} from '../startup.ts';
import {storeSeed} from './store-seed.ts';
import {seeds} from './tables.ts';

/** Returns false when the content of `seedDirectory` was already stored. */
export async function seedDatabase(
  database: Database,
  seedDirectory: string,
): Promise<boolean> {
  try {
    return await storeSeed(database, loadContent(seedDirectory));
  } catch (error) {
    throw error instanceof SeedError
      ? new StartupError(
          `The seed is invalid, so nothing was stored:\n${error.message}`,
        )
      : error;
  }
}

export async function checkSeed(database: Database): Promise<void> {
  if ((await database.$count(seeds)) === 0) {
    throw new StartupError('The database has no seed. Run "npm run db:seed".');
  }
}
