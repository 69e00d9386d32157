import {randomBytes} from 'node:crypto';
import path from 'node:path';
import {execa} from 'execa';
import {Client} from 'pg';

const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432';
const SERVER_URL_PATTERN = /^API: (\S+)\n/m;

export interface RunningServer {
  url: string;
  /** Returns what the process has printed since the previous call. */
  flushOutput(): string;
  stop(): Promise<void>;
}

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

async function dropDatabase(databaseName: string): Promise<void> {
  const client = new Client(getDatabaseUrl('postgres'));
  await client.connect();
  await client.query(`DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`);
  await client.end();
}

/** Starts the server's dev entry on a free port. It creates, migrates and seeds the temporary database. */
export async function startServer(
  env: NodeJS.ProcessEnv,
): Promise<RunningServer> {
  const databaseName = `octavo_e2e_${randomBytes(6).toString('hex')}`;
  const subprocess = execa(process.execPath, ['--import=tsx', 'dev/main.ts'], {
    cwd: path.join(import.meta.dirname, '../../server'),
    // The developer's own settings, such as a real language service, must not reach a test.
    extendEnv: false,
    env: {
      PATH: process.env.PATH,
      SEED_DIRECTORY: process.env.SEED_DIRECTORY,
      PORT: '0',
      DATABASE_URL: getDatabaseUrl(databaseName),
      ...env,
    },
    all: true,
    buffer: false,
    reject: false,
  });

  let output = '';
  const url = await new Promise<string | undefined>(resolve => {
    subprocess.all.on('data', (chunk: Buffer) => {
      output += chunk;
      const match = SERVER_URL_PATTERN.exec(output);
      if (match) {
        resolve(match[1]);
      }
    });
    void subprocess.then(() => resolve(undefined));
  });

  if (!url) {
    // If PostgreSQL is unreachable the drop fails too, and the server's message says why.
    await dropDatabase(databaseName).catch(() => {});
    throw new Error(`The server exited before listening:\n${output}`);
  }

  return {
    url,
    flushOutput() {
      const flushedOutput = output;
      output = '';
      return flushedOutput;
    },
    async stop() {
      subprocess.kill('SIGKILL');
      await subprocess;
      await dropDatabase(databaseName);
    },
  };
}
