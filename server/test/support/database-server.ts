import {randomBytes} from 'node:crypto';
import {
  LOCAL_DATABASE_SERVER_URL,
  replaceDatabaseName,
} from '../../dev/database.ts';
import {runWithConnection} from '../../src/db/connection.ts';

function getDatabaseUrl(name: string) {
  return replaceDatabaseName(
    process.env.DATABASE_URL || LOCAL_DATABASE_SERVER_URL,
    name,
  );
}

export async function runAdminStatement(statement: string) {
  await runWithConnection(getDatabaseUrl('postgres'), client =>
    client.query(statement),
  );
}

/** The name is random, so several test runs can share one database server. */
export async function createTemporaryDatabase(templateName: string) {
  const name = `octavo_test_${randomBytes(8).toString('hex')}`;
  await runAdminStatement(`create database ${name} template ${templateName}`);
  await runAdminStatement(
    `alter database ${name} set synchronous_commit = off`,
  );
  return {
    name,
    url: getDatabaseUrl(name),
    drop: () => runAdminStatement(`drop database ${name} with (force)`),
  };
}
