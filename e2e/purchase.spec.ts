import {getCurrentPage, openBook} from './flows/book';
import {
  openLockedMidday,
  openLockedSet,
  openPlans,
  unlockGuide,
} from './flows/purchase';
import {completeFirstSet, openCard, openPill, pressButton} from './flows/quiz';
import {expect, test} from './support';

test('acceptance 1: a free result card has Share and Copy, and its guide opens the Paywall', async ({
  page,
  signIn,
}) => {
  await signIn();

  await completeFirstSet(page, 'Love');
  await expect(page.getByRole('button', {name: /^Share/})).toBeVisible();
  await expect(page.getByRole('button', {name: /^Copy/})).toBeVisible();

  await pressButton(page, 'Open full guide');
  await expect(page.getByRole('radio', {name: /^The Love pill/})).toBeChecked();
});

test('acceptance 7: buying Career opens its sets 2–3 and guide, and Money stays locked', async ({
  page,
  account,
  signIn,
}) => {
  await account.submitAttempt({pillId: 'career'});
  await signIn();

  await unlockGuide(page, 'Career');
  await expect(page.getByRole('heading', {name: 'Strengths'})).toBeVisible();

  await pressButton(page, 'Back');
  await pressButton(page, /^(Back|Close)$/);
  for (const setName of [/^Set 2/, /^Set 3/]) {
    await pressButton(page, setName);
    await expect(page.getByRole('button', {name: 'Next'})).toBeVisible();
    await pressButton(page, 'Close');
  }

  await pressButton(page, 'Back');
  await openLockedSet(page, 'Money');
  await expect(page.getByText('Unlock Money for $2.99')).toBeVisible();
});

test('acceptance 11: after All-access is revoked, a relaunch shows the Paywall for paid screens', async ({
  page,
  account,
  signIn,
}) => {
  await account.setEntitlement({kind: 'allAccess'});
  await account.submitAttempt({pillId: 'love'});
  await signIn();
  await openCard(page, 'Love');
  await pressButton(page, 'Open full guide');
  await expect(page.getByRole('heading', {name: 'Strengths'})).toBeVisible();

  await account.setEntitlement({kind: 'allAccess', state: 'revoked'});
  await page.reload();

  await openLockedSet(page, 'Love');
  await expect(page.getByText('Unlock Love for $2.99')).toBeVisible();
  await pressButton(page, 'Close');
  await pressButton(page, /You were/);
  await pressButton(page, 'Open full guide');
  await expect(page.getByText('Unlock Love for $2.99')).toBeVisible();

  await page.reload();
  await openBook(page);
  await pressButton(page, /^Chapter 1 /);
  await expect(page.getByText('Unlock the book for $6.99')).toBeVisible();
});

test('a chapter opens after both the book and its pill are bought', async ({
  page,
  account,
  signIn,
}) => {
  await account.submitAttempt({pillId: 'love'});
  await signIn();
  await openBook(page);
  await pressButton(page, /^Chapter 1 /);

  await pressButton(page, 'Unlock the book for $6.99');
  await pressButton(page, 'Unlock Love for $2.99');
  await pressButton(page, 'Start reading');

  await expect(getCurrentPage(page)).toContainText('min read');
});

test('a locked Rainbow part can be opened after any purchase', async ({
  page,
  account,
  signIn,
  setTime,
}) => {
  await setTime('2027-01-04T09:00:00Z');
  await account.api.put('/rainbow/today/morning');
  await signIn();
  await openLockedMidday(page);

  await page.getByRole('radio', {name: /^The Love pill/}).click();
  await pressButton(page, 'Unlock Love for $2.99');
  await pressButton(page, 'Continue');

  await expect(
    page.getByRole('tab', {name: 'Midday', exact: true}),
  ).toBeVisible();
});

test('a refund replaces an open guide with the Paywall', async ({
  page,
  account,
  signIn,
}) => {
  await account.submitAttempt({pillId: 'love'});
  await signIn();
  await unlockGuide(page, 'Love');
  await page.getByRole('heading', {name: 'Strengths'}).waitFor();

  await page.evaluate(() => window.fakeBilling.refundOwnedPurchases());

  await expect(page.getByText('Unlock Love for $2.99')).toBeVisible();
});

test('a receipt that the server never received unlocks after a relaunch', async ({
  page,
  signIn,
}) => {
  await signIn();
  await page.route('**/purchases/verify', route => route.abort());
  await openLockedSet(page, 'Love');
  await pressButton(page, 'Unlock Love for $2.99');
  await page.getByText('Your purchase is safe').waitFor();
  await page.goto('about:blank');
  await page.unroute('**/purchases/verify');

  await page.goto('/');
  await openPill(page, 'Love');

  await expect(page.getByText('Every set and full guide')).toBeVisible();
});

test('a change from yearly to monthly leaves one active plan', async ({
  page,
  account,
  signIn,
}) => {
  await signIn();
  await openPlans(page);
  await pressButton(page, 'Subscribe for $29.99 a year');
  await pressButton(page, 'Continue');

  await pressButton(page, /^Change plan/);
  await pressButton(page, 'Switch to $4.99 a month');
  await page.getByText('All-access, monthly is now yours.').waitFor();

  expect((await account.api.get('/home')).data).toMatchObject({
    entitlements: [{productId: 'all_access.monthly', state: 'active'}],
  });
});

test.describe('in a desktop window', () => {
  test.use({viewport: {width: 1100, height: 920}, isMobile: false});

  test('the fake store’s controls approve a pending purchase', async ({
    page,
    signIn,
  }) => {
    await signIn();
    const phone = page.frameLocator('iframe');
    await phone.getByRole('button', {name: 'Settings'}).click();
    await phone.getByRole('button', {name: /^See plans/}).click();
    await pressButton(page, 'Pending');
    await phone.getByRole('button', {name: /^Subscribe/}).click();
    await phone.getByRole('radio', {name: /Pending/}).waitFor();

    await pressButton(page, 'Approve pending');

    await expect(
      phone.getByRole('heading', {name: 'Everything is open'}),
    ).toBeVisible();
  });
});
