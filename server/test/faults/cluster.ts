import {setTimeout as sleep} from 'node:timers/promises';
import {expect} from 'vitest';
import {startServerProcess} from '../support/server-process.ts';

const RETRY_DELAY_MS = 50;

/** Starts two processes of the production build on one database. */
export async function startCluster(env: NodeJS.ProcessEnv) {
  const startProcess = () =>
    startServerProcess({nodeArguments: ['build/main.js'], env});
  const servers = await Promise.all([startProcess(), startProcess()]);
  const statistics = {requestCount: 0, resentRequestCount: 0, killCount: 0};

  /** Alternates between the processes and, like the app, resends until one answers. */
  async function sendRequest<Body>(
    token: string,
    method: string,
    path: string,
    body?: object,
  ): Promise<Body> {
    const {origin} = servers[statistics.requestCount++ % servers.length]!;
    const result = await fetch(`${origin}${path}`, {
      method,
      headers: {
        Authorization: `Bearer ${token}`,
        'Content-Type': 'application/json',
      },
      body: JSON.stringify(body),
    })
      .then(async response => ({
        status: response.status,
        text: await response.text(),
      }))
      .catch(() => null);
    if (!result) {
      statistics.resentRequestCount++;
      await sleep(RETRY_DELAY_MS);
      return sendRequest(token, method, path, body);
    }
    expect(result.status, result.text).toBe(200);
    return JSON.parse(result.text);
  }

  /** Sends SIGKILL to the older process and waits for its replacement. */
  async function replaceProcess() {
    const index = statistics.killCount++ % servers.length;
    await servers[index]!.stop('SIGKILL');
    servers[index] = await startProcess();
  }

  return {statistics, sendRequest, replaceProcess};
}

export type Cluster = Awaited<ReturnType<typeof startCluster>>;
