import {expect, it, onTestFinished} from 'vitest';
import {createTemporaryDatabase} from '../../test/support/database-server.ts';
import {checkMigrations, migrateDatabase} from './migrate.ts';

async function createEmptyDatabase() {
  const {url, drop} = await createTemporaryDatabase('template0');
  onTestFinished(drop);
  return url;
}

it('names the command to run when the database lacks a migration', async () => {
  const url = await createEmptyDatabase();

  await expect(checkMigrations(url)).rejects.toThrow('npm run db:migrate');
});

it('applies the migrations when two runs overlap', async () => {
  const url = await createEmptyDatabase();

  await Promise.all([migrateDatabase(url), migrateDatabase(url)]);

  await expect(checkMigrations(url)).resolves.toBeUndefined();
});
