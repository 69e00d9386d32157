import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {expect, it, onTestFinished} from 'vitest';
import {createSignedInUser} from '../support/index.ts';
import {getTestDatabase} from '../support/test-database.ts';

/** Starts src/main.ts without store credentials and returns its origin. */
async function startProductionServer() {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    cwd: new URL('../..', import.meta.url),
    env: {
      PATH: process.env.PATH,
      DATABASE_URL: (await getTestDatabase()).url,
      PORT: '0',
      SMTP_URL: 'smtp://mail.invalid',
      MAIL_FROM: 'octavo@example.com',
      AUTH_SECRET: 'x'.repeat(32),
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  onTestFinished(async () => {
    child.kill();
    await exit;
  });
  for await (const line of createInterface(child.stdout)) {
    const {port} = JSON.parse(line);
    if (port) {
      return `http://127.0.0.1:${port}`;
    }
  }
  throw new Error('src/main.ts exited before it logged a port');
}

it("refuses the dev fake's receipt at the production entry", async () => {
  const {token, user} = await createSignedInUser();
  const origin = await startProductionServer();
  const receipt = JSON.stringify({
    fakeTransactionId: 'fake-1',
    productId: 'book',
    accountToken: user.id,
    purchasedAt: '2027-01-04T09:00:00Z',
  });

  const response = await fetch(`${origin}/purchases/verify`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'application/json',
    },
    body: JSON.stringify({
      store: 'appStore',
      receipt,
      transferConfirmed: false,
    }),
  });

  expect(await response.json()).toMatchObject({code: 'receipt_invalid'});
});
