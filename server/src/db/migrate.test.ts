import {readMigrationFiles} from 'drizzle-orm/migrator';
import {expect, it, onTestFinished} from 'vitest';
import {createTemporaryDatabase} from '../../test/support/database-server.ts';
import {runWithConnection} from './connection.ts';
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

it('keeps a compressed chapter body that was stored under the first migration', async () => {
  const [firstMigration, ...laterMigrations] = readMigrationFiles({
    migrationsFolder: 'migrations',
  }).map(({sql}) => sql.join(''));
  const body = 'One sentence of a chapter. '.repeat(200);

  const {rows} = await runWithConnection(
    await createEmptyDatabase(),
    async client => {
      await client.query(firstMigration!);
      await client.query(
        "insert into users (email, timezone, created_at) values ('player@example.com', 'UTC', now())",
      );
      await client.query(
        `insert into chapters (user_id, pill_id, "order", completed_at, attempt_ids, traits, title, image_key, body)
       select id, 'love', 1, now(), '[]', '[]', 'Title', 'image', $1 from users`,
        [body],
      );
      await client.query(laterMigrations.join(''));
      return client.query('select body from chapters');
    },
  );

  expect(rows).toEqual([{body}]);
});
