import type {Page, Route} from '@playwright/test';

import {openBook} from '../flows/book';
import {
  openLockedMidday,
  openLockedSet,
  openPlans,
  setStoreOutcome,
} from '../flows/purchase';
import {pressButton} from '../flows/quiz';
import {test} from '../support';

const BUY_LOVE = 'Unlock Love for $2.99';

function scrollToPurchases(page: Page): Promise<void> {
  return page
    .getByRole('heading', {name: 'Purchases'})
    .evaluate(heading => heading.scrollIntoView());
}

test('Paywall for a pill', async ({page, signIn, captureScreen}) => {
  await signIn();
  await openLockedSet(page, 'Love');
  await page.getByRole('button', {name: BUY_LOVE}).waitFor();
  await captureScreen('paywall-pill');

  for (const [outcome, notice] of [
    ['cancelled', 'Purchase cancelled'],
    ['failed', 'didn’t go through'],
    ['pending', 'waiting for approval'],
  ] as const) {
    await setStoreOutcome(page, outcome);
    await pressButton(page, BUY_LOVE);
    await page.getByText(notice).waitFor();
    await captureScreen(`paywall-${outcome}`);
  }

  await page.evaluate(() => window.fakeBilling.approvePendingPurchases());
  await page.getByText('Love is open').waitFor();
  await captureScreen('paywall-success');
});

test('Paywall for plans', async ({page, signIn, captureScreen}) => {
  await signIn();
  await openPlans(page);
  await page.getByRole('button', {name: /^Subscribe/}).waitFor();
  await captureScreen('paywall-plans');

  await page.getByRole('radio', {name: /^The Love pill/}).click();
  await page.getByRole('radio', {name: 'Mind', exact: true}).click();
  await captureScreen('paywall-pill-picker');

  await page.getByRole('radio', {name: /^All-access, monthly/}).click();
  await pressButton(page, /^Subscribe/);
  await page.getByRole('heading', {name: 'Everything is open'}).waitFor();
  await captureScreen('paywall-success-all-access');

  await pressButton(page, 'Continue');
  await scrollToPurchases(page);
  await captureScreen('settings-subscribed');

  await pressButton(page, /^Change plan/);
  await page.getByRole('button', {name: /^Switch to/}).waitFor();
  await captureScreen('paywall-owned');
});

test('Paywall for the book', async ({page, account, signIn, captureScreen}) => {
  await account.setEntitlement({kind: 'pill', pillId: 'love'});
  await account.submitAttempt({pillId: 'love'});
  await account.submitAttempt({pillId: 'career'});
  await signIn();
  await openBook(page);
  await pressButton(page, 'Unlock the book');
  await page.getByText('Unlock the book for').waitFor();
  await captureScreen('paywall-book');

  await pressButton(page, 'Close');
  await pressButton(page, /^Chapter 1 /);
  await page.getByText('Unlock the book for').waitFor();
  await captureScreen('paywall-chapter');
});

test('Paywall for daily content', async ({
  page,
  account,
  signIn,
  setTime,
  captureScreen,
}) => {
  for (const date of ['2027-01-11', '2027-01-12', '2027-01-13']) {
    await setTime(`${date}T09:00:00Z`);
    await account.api.put('/capsules/today');
  }
  await setTime('2027-01-14T09:00:00Z');
  await account.api.put('/rainbow/today/morning');
  await signIn();
  await pressButton(page, /^Today’s capsule,/);
  await pressButton(page, 'Get a capsule every day');
  await page.getByRole('button', {name: /^Subscribe/}).waitFor();
  await captureScreen('paywall-capsule');

  await page.reload();
  await openLockedMidday(page);
  await page.getByRole('button', {name: /^Subscribe/}).waitFor();
  await captureScreen('paywall-rainbow');
});

test('Paywall without prices', async ({
  page,
  signIn,
  setOffline,
  captureScreen,
}) => {
  await signIn();
  await pressButton(page, 'Settings');
  await setStoreOutcome(page, 'storeUnavailable');
  await pressButton(page, /^See plans/);
  await page.getByText('The store isn’t answering').waitFor();
  await captureScreen('paywall-store-unavailable');

  await setOffline(true);
  await page.getByText('Prices and purchases need').waitFor();
  await captureScreen('paywall-offline');

  await pressButton(page, 'Close');
  await setOffline(false);
  await page.evaluate(() => {
    window.fakeBilling.listProducts = () => new Promise(() => {});
  });
  await pressButton(page, /^See plans/);
  await page.getByRole('progressbar', {name: 'Loading'}).waitFor();
  await captureScreen('paywall-loading');
});

test('Paywall during a server outage', async ({
  page,
  signIn,
  captureScreen,
}) => {
  await signIn();
  await openLockedSet(page, 'Money');
  const verificationRoute = new Promise<Route>(resolve => {
    void page.route('**/purchases/verify', resolve);
  });
  await pressButton(page, /^Unlock Money/);
  await page.getByText('Completing your purchase').waitFor();
  await captureScreen('paywall-purchasing');

  await (await verificationRoute).abort();
  await page.getByText('Your purchase is safe').waitFor();
  await captureScreen('paywall-unverified');
});

test('Restore', async ({page, signIn, captureScreen}) => {
  await signIn();
  await openLockedSet(page, 'Career');
  await pressButton(page, 'Restore purchases');
  await page.getByText('Nothing to restore').waitFor();
  await captureScreen('paywall-nothing-to-restore');
  await pressButton(page, 'Got it');

  await page.evaluate(() =>
    window.fakeBilling.buy('book', crypto.randomUUID()),
  );
  await pressButton(page, 'Restore purchases');
  await page.getByText('Move purchases here?').waitFor();
  await captureScreen('paywall-transfer');

  await pressButton(page, 'Move to this account');
  await page.getByRole('radio', {name: /^The book, Owned/}).waitFor();
  await setStoreOutcome(page, 'pending');
  await pressButton(page, /^Unlock Career/);
  await page.getByText('waiting for approval').waitFor();
  await page.reload();
  await pressButton(page, 'Settings');
  await scrollToPurchases(page);
  await captureScreen('settings-purchases');
});
