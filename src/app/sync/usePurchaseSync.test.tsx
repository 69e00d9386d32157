import {act} from '@testing-library/react-native';

import {advanceTime} from '../../../test/advanceTime';
import {createTestDevice} from '../../../test/createTestDevice';
import {createErrorBody} from '../../../test/fixtures/errors';
import {createPurchases} from '../../../test/fixtures/purchases';
import {
  mockVerification,
  mockVerificationOutage,
  VERIFY_PATH,
} from '../../../test/purchaseActions';
import {signOut} from '../../../test/userActions';

function createStoreDevice() {
  const device = createTestDevice();
  const {billing} = device.services;
  mockVerification(device);
  return {
    device,
    billing,
    addTransaction: (accountToken = device.home.user.id) =>
      billing.buy('book', accountToken),
    getRequestCount: () => device.getRequestBodies('POST', VERIFY_PATH).length,
  };
}

it('verifies and finishes an unfinished transaction at launch', async () => {
  const {device, billing, addTransaction} = createStoreDevice();
  await addTransaction();

  await device.launchSignedIn();
  await advanceTime(100);

  expect(device.home.access.current.hasBook).toBe(true);
  expect(await billing.listTransactions()).toMatchObject([{isFinished: true}]);
});

it('sends a transaction that appeared in the background on foreground', async () => {
  const {device, addTransaction, getRequestCount} = createStoreDevice();
  await device.launchSignedIn();
  await addTransaction();

  await device.returnToForeground();
  await advanceTime(100);

  expect(getRequestCount()).toBe(1);
});

it('sends a transaction on reconnection', async () => {
  const {device, addTransaction, getRequestCount} = createStoreDevice();
  await device.launchSignedIn();
  await device.setOnline(false);
  await addTransaction();

  await device.setOnline(true);
  await advanceTime(100);

  expect(getRequestCount()).toBe(1);
});

it('does not send another account’s transaction', async () => {
  const {device, addTransaction, getRequestCount} = createStoreDevice();
  await addTransaction('other-user');

  await device.launchSignedIn();
  await advanceTime(100);

  expect(getRequestCount()).toBe(0);
});

it('does not send a finished transaction again', async () => {
  const {device, addTransaction, getRequestCount} = createStoreDevice();
  await addTransaction();
  await device.launchSignedIn();
  await advanceTime(100);

  await device.restart();
  await advanceTime(100);

  expect(getRequestCount()).toBe(1);
});

it('finishes an expired transaction that grants nothing', async () => {
  const {device, billing, addTransaction} = createStoreDevice();
  device.server
    .onPost(VERIFY_PATH)
    .reply(200, {status: 'verified', ...createPurchases()});
  await addTransaction();

  await device.launchSignedIn();
  await advanceTime(100);

  expect(await billing.listTransactions()).toMatchObject([{isFinished: true}]);
});

it('sends one request for twenty deliveries of a transaction', async () => {
  const {device, billing, addTransaction, getRequestCount} =
    createStoreDevice();
  const onUpdate = jest.spyOn(billing, 'onUpdate');
  await device.launchSignedIn();
  await addTransaction();
  const [transaction] = await billing.listTransactions();
  const [listener] = onUpdate.mock.calls[0];

  await act(async () => Array(20).fill(transaction).forEach(listener));
  await advanceTime(100);

  expect(getRequestCount()).toBe(1);
});

it('does not retry an invalid receipt', async () => {
  const {device, addTransaction, getRequestCount} = createStoreDevice();
  device.server
    .onPost(VERIFY_PATH)
    .reply(400, createErrorBody('receipt_invalid'));
  await addTransaction();

  await device.launchSignedIn();
  await advanceTime(20_000);

  expect(getRequestCount()).toBe(1);
});

describe('during a server outage', () => {
  async function launchDuringOutage() {
    const storeDevice = createStoreDevice();
    mockVerificationOutage(storeDevice.device);
    await storeDevice.addTransaction();
    await storeDevice.device.launchSignedIn();
    return storeDevice;
  }

  it('leaves the transaction unfinished', async () => {
    const {billing} = await launchDuringOutage();

    await advanceTime(20_000);

    expect(await billing.listTransactions()).toMatchObject([
      {isFinished: false},
    ]);
  });

  it('retries with delays of 1, 2, 4 and 8 seconds', async () => {
    const {getRequestCount} = await launchDuringOutage();

    await advanceTime(20_000);

    expect(getRequestCount()).toBe(5);
  });

  it('stops retrying after sign-out', async () => {
    const {device, getRequestCount} = await launchDuringOutage();
    await signOut();
    device.server.resetHistory();

    await advanceTime(20_000);

    expect(getRequestCount()).toBe(0);
  });
});
