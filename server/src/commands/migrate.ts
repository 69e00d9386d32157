import {migrateDatabase} from '../db/migrate.ts';
import {envSchema, parseEnv} from '../env.ts';
import {runEntryPoint} from '../startup.ts';

await runEntryPoint(async () => {
  const env = parseEnv(envSchema.pick({DATABASE_URL: true}), process.env);
  await migrateDatabase(env.DATABASE_URL);
  console.log('The database schema is up to date.');
});
