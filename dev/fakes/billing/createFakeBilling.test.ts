import {
  clearAllMockStorages,
  createAsyncStorage,
} from '@react-native-async-storage/async-storage/jest';
import axios from 'axios';
import MockAdapter from 'axios-mock-adapter';

import {createFakeBilling} from './createFakeBilling';

function createBilling() {
  const storage = createAsyncStorage('test');
  const httpClient = axios.create();
  const server = new MockAdapter(httpClient);
  server.onPut().reply(204);
  const billing = createFakeBilling({
    storage,
    httpClient,
    apiUrl: 'http://api.test',
  });
  return {billing, server};
}

beforeEach(clearAllMockStorages);

it('issues the receipt that the development server verifies', async () => {
  jest.useFakeTimers({
    now: new Date('2027-01-09T10:00:00Z'),
    advanceTimers: true,
  });
  const {billing} = createBilling();
  await billing.buy('book', 'user-1');

  const [transaction] = await billing.listTransactions();

  expect(JSON.parse(transaction.receipt)).toEqual({
    fakeTransactionId: transaction.transactionId,
    productId: 'book',
    accountToken: 'user-1',
    purchasedAt: '2027-01-09T10:00:00.000Z',
  });
});

it('keeps an unfinished purchase across a restart', async () => {
  const {billing} = createBilling();
  await billing.buy('book', 'user-1');

  expect(await createBilling().billing.listTransactions()).toMatchObject([
    {isFinished: false},
  ]);
});

it('finishes transactions in parallel', async () => {
  const {billing} = createBilling();
  await billing.buy('book', 'user-1');
  await billing.buy('pill.love', 'user-1');

  await Promise.all(
    (await billing.listTransactions()).map(transaction =>
      billing.finishTransaction(transaction),
    ),
  );

  expect(await billing.listTransactions()).toMatchObject([
    {isFinished: true},
    {isFinished: true},
  ]);
});

it('keeps one plan after a plan change', async () => {
  const {billing} = createBilling();
  await billing.buy('all_access.monthly', 'user-1');

  await billing.buy('all_access.yearly', 'user-1');

  expect(await billing.listTransactions()).toMatchObject([
    {receipt: expect.stringContaining('all_access.yearly')},
  ]);
});

it('keeps the transaction id after a plan change', async () => {
  const {billing} = createBilling();
  await billing.buy('all_access.monthly', 'user-1');
  const [{transactionId}] = await billing.listTransactions();

  const result = await billing.buy('all_access.yearly', 'user-1');

  expect(result).toMatchObject({transaction: {transactionId}});
});

it('emits an update when a pending purchase is approved', async () => {
  const {billing} = createBilling();
  const listener = jest.fn();
  billing.onUpdate(listener);
  await billing.setOutcome('pending');
  await billing.buy('book', 'user-1');

  await billing.approvePendingPurchases();

  expect(listener).toHaveBeenCalledTimes(1);
});

it('removes a declined purchase', async () => {
  const {billing} = createBilling();
  await billing.setOutcome('pending');
  await billing.buy('book', 'user-1');

  await billing.declinePendingPurchases();

  expect(await billing.listPendingProductIds('user-1')).toEqual([]);
});

it('reports a refund to the development server', async () => {
  const {billing, server} = createBilling();
  await billing.buy('book', 'user-1');
  const [{transactionId}] = await billing.listTransactions();

  await billing.refundOwnedPurchases();

  expect(server.history.put.map(request => request.url)).toEqual([
    `http://api.test/dev/refunds/${transactionId}`,
  ]);
});

it.each([
  ['failed', 'failed'],
  ['storeUnavailable', 'store_unavailable'],
  ['emptyCatalogue', 'product_unavailable'],
] as const)(
  'rejects a purchase under the outcome %s with %s',
  async (outcome, code) => {
    const {billing} = createBilling();
    await billing.setOutcome(outcome);

    await expect(billing.buy('book', 'user-1')).rejects.toMatchObject({code});
  },
);
