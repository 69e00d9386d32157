import {seedDatabase} from '../catalog/seed-database.ts';
import {SEED_DIRECTORY} from '../content/index.ts';
import {createDatabase} from '../db/database.ts';
import {checkMigrations} from '../db/migrate.ts';
import {envSchema, parseEnv} from '../env.ts';
import {createLogger} from '../logger.ts';
import {runEntryPoint} from '../startup.ts';

await runEntryPoint(async () => {
  const env = parseEnv(envSchema.pick({DATABASE_URL: true}), process.env);
  await checkMigrations(env.DATABASE_URL);
  const database = createDatabase(env.DATABASE_URL, createLogger('warn'));
  const hasChanged = await seedDatabase(database, SEED_DIRECTORY);
  await database.$client.end();
  console.log(hasChanged ? 'The seed is stored.' : 'The seed has not changed.');
});
