import {randomBytes} from 'node:crypto';
import {expect} from '@playwright/test';

import {captureScreen} from './captureScreen';
import {collectPageErrors} from './collectPageErrors';
import {createAccount, type Account} from './createAccount';
import {openWithSession} from './openWithSession';
import {serverTest} from './serverFixtures';

interface AppFixtures {
  /** An address that no other test uses. */
  email: string;
  /** The account of `email`, created through the API. */
  account: Account;
  /** Opens the app with the session of `account`. */
  signIn: () => Promise<void>;
  /** Opens the app, then enters `email` and its e-mailed code. */
  signInThroughUi: () => Promise<void>;
  getSignInCode: () => Promise<string>;
  /** Sets the server's and the browser's clock to an ISO time. Both keep running. */
  setTime: (time: string) => Promise<void>;
  /** While offline the preview's own files still load, as an installed app's do. */
  setOffline: (isOffline: boolean) => Promise<void>;
  /** Saves the current state in both themes and sizes, and checks it with axe. */
  captureScreen: (name: string) => Promise<void>;
}

export const test = serverTest.extend<AppFixtures>({
  baseURL: ({}, provide) => provide(process.env.E2E_PREVIEW_URL),

  async context({context, apiUrl}, provide) {
    await context.addInitScript(url => {
      window.apiUrlOverride = url;
    }, apiUrl);
    const pageErrors = collectPageErrors(context);

    await provide(context);

    expect(pageErrors, 'page errors and console warnings').toEqual([]);
  },

  email: ({}, provide) =>
    provide(`user-${randomBytes(4).toString('hex')}@example.com`),

  async account({apiUrl, email, timezoneId}, provide) {
    await provide(await createAccount(apiUrl, email, timezoneId));
  },

  signIn: ({page, account, baseURL}, provide) =>
    provide(() => openWithSession(page, account.session, baseURL!)),

  signInThroughUi: ({page, email, getSignInCode}, provide) =>
    provide(async () => {
      await page.goto('/');
      await page.getByRole('textbox', {name: 'Your e-mail'}).fill(email);
      await page.getByRole('button', {name: 'Send me a code'}).click();
      const codeField = page.getByRole('textbox', {name: 'Six-digit code'});
      await codeField.waitFor();
      await codeField.fill(await getSignInCode());
      await codeField.waitFor({state: 'hidden'});
    }),

  getSignInCode: ({api, email}, provide) =>
    provide(async () => {
      const response = await api.get<{code: string}>('/dev/codes', {
        params: {email},
      });
      return response.data.code;
    }),

  setTime: ({context, api}, provide) =>
    provide(async time => {
      await api.put('/dev/clock', {time: new Date(time).toISOString()});
      await context.clock.setSystemTime(time);
    }),

  setOffline: ({context}, provide) =>
    provide(async isOffline => {
      if (isOffline) {
        await context.route('/**', async route =>
          route.fulfill({response: await route.fetch()}),
        );
        // Chromium treats a fulfilled page as public, and would block its requests to the local server.
        await context.grantPermissions(['local-network-access']);
      }
      await context.setOffline(isOffline);
    }),

  async captureScreen({context, page}, provide) {
    const cdpSession = await context.newCDPSession(page);
    await provide(name => captureScreen(page, cdpSession, name));
  },
});
