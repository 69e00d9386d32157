import {act, screen} from '@testing-library/react-native';

import {advanceTime} from '../../../test/advanceTime';
import {createTestDevice} from '../../../test/createTestDevice';
import {createPurchases} from '../../../test/fixtures/purchases';
import {
  findProductRow,
  mockVerification,
  mockVerificationOutage,
  openLovePaywall,
  openPlans,
  selectProduct,
  VERIFY_PATH,
} from '../../../test/purchaseActions';
import {pressButton} from '../../../test/userActions';

const BUY_LOVE = 'Unlock Love for $2.99';

async function launchAtPaywall() {
  const device = createTestDevice();
  mockVerification(device);
  await device.launchSignedIn();
  await openLovePaywall();
  await screen.findByText(BUY_LOVE);
  return {device, billing: device.services.billing};
}

async function startPendingPurchase() {
  const {device, billing} = await launchAtPaywall();
  await billing.setOutcome('pending');
  await pressButton(BUY_LOVE);
  await findProductRow(/Pending/);
  return {device, billing};
}

it('opens the pressed set after its pill is bought', async () => {
  await launchAtPaywall();

  await pressButton(BUY_LOVE);
  await pressButton('Play set 2');

  expect(await screen.findByText('Choice 1A')).toBeOnTheScreen();
});

it('disables the button while the store sheet is open', async () => {
  const {billing} = await launchAtPaywall();
  jest.spyOn(billing, 'buy').mockReturnValue(new Promise(() => {}));

  await pressButton(BUY_LOVE);

  expect(
    await screen.findByRole('button', {name: 'Completing your purchase'}),
  ).toBeDisabled();
});

it('keeps offering the pill after a purchase that does not unlock it', async () => {
  await launchAtPaywall();
  await selectProduct(/^The book/);

  await pressButton('Unlock the book for $6.99');

  expect(await screen.findByText('The book is now yours.')).toBeVisible();
  expect(screen.getByText(BUY_LOVE)).toBeVisible();
});

it('reports a cancelled purchase', async () => {
  const {billing} = await launchAtPaywall();
  await billing.setOutcome('cancelled');

  await pressButton(BUY_LOVE);

  expect(await screen.findByText(/^Purchase cancelled/)).toBeVisible();
});

it('completes a failed purchase with Retry', async () => {
  const {billing} = await launchAtPaywall();
  await billing.setOutcome('failed');
  await pressButton(BUY_LOVE);
  await screen.findByText('The purchase didn’t go through.');
  await billing.setOutcome('success');

  await pressButton('Retry');

  expect(await screen.findByText('Love is open')).toBeOnTheScreen();
});

it('does not charge while offline', async () => {
  const {device, billing} = await launchAtPaywall();
  await device.setOnline(false);

  await pressButton(BUY_LOVE);

  expect(await screen.findByText(/^We couldn’t connect/)).toBeVisible();
  expect(await billing.listTransactions()).toEqual([]);
});

it('reports no success for a verified transaction that grants nothing', async () => {
  const {device} = await launchAtPaywall();
  device.server
    .onPost(VERIFY_PATH)
    .reply(200, {status: 'verified', ...createPurchases()});

  await pressButton(BUY_LOVE);

  expect(await screen.findByText(/nothing was unlocked/)).toBeVisible();
});

it('unlocks after a server outage without further input', async () => {
  const {device} = await launchAtPaywall();
  mockVerificationOutage(device);
  await pressButton(BUY_LOVE);
  await screen.findByText('Your purchase is safe');

  mockVerification(device);
  await advanceTime(2_000);

  expect(await screen.findByText('Love is open')).toBeOnTheScreen();
});

it('does not open the store sheet when an unfinished transaction grants the product', async () => {
  const {device, billing} = await launchAtPaywall();
  await billing.buy('pill.love', device.home.user.id);
  const buy = jest.spyOn(billing, 'buy');

  await pressButton(BUY_LOVE);

  await screen.findByText('Love is open');
  expect(buy).not.toHaveBeenCalled();
});

it('unlocks through a transfer when the store returns another account’s purchase', async () => {
  const {billing} = await launchAtPaywall();
  await billing.buy('pill.love', 'other-user');

  await pressButton(BUY_LOVE);
  await pressButton('Move to this account');

  expect(await screen.findByText('Love is open')).toBeOnTheScreen();
});

describe('a pending purchase', () => {
  it('unlocks nothing', async () => {
    await startPendingPurchase();

    await pressButton('Close');

    expect(screen.getAllByText(/^Locked/)).toHaveLength(2);
  });

  it('survives a restart', async () => {
    const {device} = await startPendingPurchase();

    await device.restart();
    await openLovePaywall();

    expect(await findProductRow(/^The Love pill.*Pending/)).toBeVisible();
  });

  it('does not block a new purchase', async () => {
    const {billing} = await startPendingPurchase();
    await billing.setOutcome('success');

    await pressButton(BUY_LOVE);

    expect(await screen.findByText('Love is open')).toBeOnTheScreen();
  });

  it('unlocks when it is approved', async () => {
    const {billing} = await startPendingPurchase();

    await act(() => billing.approvePendingPurchases());

    expect(await screen.findByText('Love is open')).toBeOnTheScreen();
  });

  it('clears when it is declined', async () => {
    const {billing} = await startPendingPurchase();

    await billing.declinePendingPurchases();
    await advanceTime(6_000);

    expect(screen.queryByText('Pending')).toBeNull();
  });
});

describe('a plan change', () => {
  it('marks the new plan', async () => {
    const device = createTestDevice(createPurchases('all_access.monthly'));
    mockVerification(device);
    await device.launchSignedIn();
    await openPlans();

    await pressButton('Switch to $29.99 a year');

    expect(
      await findProductRow(/^All-access, yearly, Your plan/),
    ).toBeVisible();
  });

  it('says when the store keeps the current plan until it renews', async () => {
    const purchases = createPurchases('all_access.yearly');
    const device = createTestDevice(purchases);
    device.server
      .onPost(VERIFY_PATH)
      .reply(200, {status: 'verified', ...purchases});
    await device.launchSignedIn();
    await openPlans();

    await pressButton('Switch to $4.99 a month');

    expect(await screen.findByText(/^Your new plan starts when/)).toBeVisible();
  });
});
