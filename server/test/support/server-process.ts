import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {onTestFinished} from 'vitest';
import {getTestDatabase} from './test-database.ts';

interface ProcessOptions {
  nodeArguments?: string[];
  env?: NodeJS.ProcessEnv;
}

/** Runs the production entry on this test file's database until the current test ends. */
export async function startServerProcess({
  nodeArguments = ['--import=tsx', 'src/main.ts'],
  env,
}: ProcessOptions = {}) {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: new URL('../..', import.meta.url),
    env: {
      PATH: process.env.PATH,
      DATABASE_URL: (await getTestDatabase()).url,
      PORT: '0',
      SMTP_URL: 'smtp://mail.invalid',
      MAIL_FROM: 'hello@example.com',
      AUTH_SECRET: 'x'.repeat(32),
      ...env,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');

  /** Resolves with the exit code. */
  async function stop(signal: NodeJS.Signals): Promise<number | null> {
    child.kill(signal);
    return (await exit)[0];
  }
  onTestFinished(async () => {
    await stop('SIGKILL');
  });

  const port = await new Promise<number>((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      const entry = JSON.parse(line);
      if (entry.msg === 'Server listening') {
        resolve(entry.port);
      }
    });
    child.on('exit', () =>
      reject(new Error('The server exited before it logged a port')),
    );
  });
  return {origin: `http://127.0.0.1:${port}`, stop};
}
