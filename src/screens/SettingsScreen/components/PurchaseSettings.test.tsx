import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {advanceTime} from '../../../../test/advanceTime';
import {
  createTestDevice,
  type TestDevice,
} from '../../../../test/createTestDevice';
import {createErrorBody} from '../../../../test/fixtures/errors';
import {
  createEntitlement,
  createPurchases,
} from '../../../../test/fixtures/purchases';
import {
  mockVerification,
  mockVerificationOutage,
  VERIFY_PATH,
} from '../../../../test/purchaseActions';
import {pressButton} from '../../../../test/userActions';
import type {Entitlement} from '../../../shared/api';

async function launchAtSettings(device: TestDevice = createTestDevice()) {
  mockVerification(device);
  await device.launchSignedIn();
  await pressButton('Settings');
  await advanceTime(100);
  return {device, billing: device.services.billing};
}

function createSubscriberDevice(overrides: Partial<Entitlement> = {}) {
  return createTestDevice({
    ...createPurchases('all_access.monthly'),
    entitlements: [createEntitlement('all_access.monthly', overrides)],
  });
}

it('lists each owned product', async () => {
  await launchAtSettings(
    createTestDevice(createPurchases('pill.mind', 'book')),
  );

  expect(screen.getByText('The Mind pill')).toBeVisible();
  expect(screen.getByText('The book')).toBeVisible();
});

it('omits a revoked product', async () => {
  const entitlements = [createEntitlement('book', {state: 'revoked'})];

  await launchAtSettings(createTestDevice({entitlements}));

  expect(screen.getByText('Octavo Free')).toBeVisible();
  expect(screen.queryByText('The book')).toBeNull();
});

it('marks a pending purchase', async () => {
  const device = createTestDevice();
  await device.services.billing.setOutcome('pending');
  await device.services.billing.buy('book', device.home.user.id);

  await launchAtSettings(device);

  expect(screen.getByText('Pending with your store')).toBeVisible();
});

it('points to Restore for a purchase without an account token', async () => {
  const device = createTestDevice();
  jest.spyOn(device.services.billing, 'listTransactions').mockResolvedValue([
    {
      transactionId: '1',
      receipt: 'receipt',
      accountToken: null,
      isFinished: false,
    },
  ]);

  await launchAtSettings(device);

  expect(screen.getByText(/^A purchase is waiting/)).toBeVisible();
});

describe('a subscription', () => {
  it('shows the end of its paid period', async () => {
    await launchAtSettings(
      createSubscriberDevice({expiresAt: new Date(2027, 1, 9).toISOString()}),
    );

    expect(screen.getByText('Paid until 9 February 2027')).toBeVisible();
  });

  it('reports a failed payment during the grace period', async () => {
    await launchAtSettings(createSubscriberDevice({state: 'grace'}));

    expect(screen.getByText(/^Your last payment failed/)).toBeVisible();
  });

  it('is managed on the store’s page', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    await launchAtSettings(createSubscriberDevice());

    await pressButton(/^Manage subscription/);

    expect(openUrl).toHaveBeenCalledWith(
      'https://apps.apple.com/account/subscriptions',
    );
  });

  it('names the other store when that store bills it', async () => {
    await launchAtSettings(createSubscriberDevice({store: 'googlePlay'}));

    expect(screen.getByText(/billed by Google Play/)).toBeVisible();
  });
});

describe('Restore', () => {
  it('adds the user’s own purchase without asking', async () => {
    const {device, billing} = await launchAtSettings();
    await billing.buy('book', device.home.user.id);

    await pressButton(/^Restore purchases/);

    expect(await screen.findByText('The book')).toBeVisible();
  });

  it('reports an empty store account', async () => {
    await launchAtSettings();

    await pressButton(/^Restore purchases/);

    expect(await screen.findByText(/^Nothing to restore/)).toBeOnTheScreen();
  });

  it('is available again after the store’s prompt is cancelled', async () => {
    const {billing} = await launchAtSettings();
    await billing.setOutcome('cancelled');

    await pressButton(/^Restore purchases/);

    await screen.findByText('Restore cancelled.');
    expect(
      await screen.findByRole('button', {name: /^Restore purchases/}),
    ).toBeEnabled();
  });

  it('reports a server outage', async () => {
    const {device, billing} = await launchAtSettings();
    await billing.buy('book', device.home.user.id);
    mockVerificationOutage(device);

    await pressButton(/^Restore purchases/);

    expect(await screen.findByText(/^We couldn’t restore/)).toBeOnTheScreen();
  });
});

describe('another account’s purchase', () => {
  async function openTransferSheet() {
    const {device, billing} = await launchAtSettings();
    await billing.buy('book', 'other-user');
    await pressButton(/^Restore purchases/);
    await screen.findByText('Move purchases here?');
    return device;
  }

  it('moves after confirmation', async () => {
    await openTransferSheet();

    await pressButton('Move to this account');

    expect(await screen.findByText('The book')).toBeVisible();
  });

  it('does not move when the transfer is declined', async () => {
    const device = await openTransferSheet();

    await pressButton('Not now');

    expect(device.getRequestBodies('POST', VERIFY_PATH)).toMatchObject([
      {transferConfirmed: false},
    ]);
  });

  it('explains the transfer limit', async () => {
    const device = await openTransferSheet();
    device.server
      .onPost(VERIFY_PATH)
      .reply(429, createErrorBody('rate_limited'));

    await pressButton('Move to this account');

    expect(
      await screen.findByText(/between accounts too often/),
    ).toBeOnTheScreen();
  });
});
