import {
  clearAllMockStorages,
  createAsyncStorage,
} from '@react-native-async-storage/async-storage/jest';

import {createAppStoreBilling} from './appStoreBilling';

const bookTransaction = {
  id: '18446744073709551615',
  productId: 'book',
  jws: 'header.payload.signature',
  appAccountToken: 'ABC-123',
};

function createNativeError(code: string) {
  return Object.assign(new Error('StoreKit failed'), {code});
}

function createBilling() {
  const storage = createAsyncStorage('test');
  const storeKit = {
    fetchProducts: jest.fn().mockResolvedValue([]),
    purchaseProduct: jest.fn(),
    getUnfinishedTransactions: jest.fn().mockResolvedValue([]),
    getCurrentEntitlements: jest.fn().mockResolvedValue([]),
    syncTransactions: jest.fn().mockResolvedValue(undefined),
    finishTransaction: jest.fn().mockResolvedValue(undefined),
    observeTransactions: jest.fn(),
    onTransactionUpdated: jest.fn(),
  };
  return {storeKit, billing: createAppStoreBilling(storeKit, storage)};
}

async function createBillingWithPendingBook() {
  const context = createBilling();
  context.storeKit.purchaseProduct.mockResolvedValue({});
  return {...context, result: await context.billing.buy('book', 'abc-123')};
}

beforeEach(() => {
  clearAllMockStorages();
  jest.useFakeTimers();
});

describe('listProducts', () => {
  it('returns the localised price', async () => {
    const {billing, storeKit} = createBilling();
    storeKit.fetchProducts.mockResolvedValue([
      {id: 'book', displayPrice: '6,99 €', price: 6.99, currencyCode: 'EUR'},
    ]);

    expect(await billing.listProducts()).toEqual([
      {
        productId: 'book',
        displayPrice: '6,99 €',
        priceAmount: 6.99,
        currencyCode: 'EUR',
      },
    ]);
  });

  it('returns an empty list for an empty catalogue', async () => {
    expect(await createBilling().billing.listProducts()).toEqual([]);
  });
});

describe('buy', () => {
  it('returns the signed transaction with a lower-case account token', async () => {
    const {billing, storeKit} = createBilling();
    storeKit.purchaseProduct.mockResolvedValue({transaction: bookTransaction});

    expect(await billing.buy('book', 'abc-123')).toEqual({
      status: 'purchased',
      transaction: {
        transactionId: '18446744073709551615',
        receipt: 'header.payload.signature',
        accountToken: 'abc-123',
        isFinished: false,
      },
    });
  });

  it('leaves the transaction unfinished', async () => {
    const {billing, storeKit} = createBilling();
    storeKit.purchaseProduct.mockResolvedValue({transaction: bookTransaction});

    await billing.buy('book', 'abc-123');

    expect(storeKit.finishTransaction).not.toHaveBeenCalled();
  });

  it('returns a cancellation as a result', async () => {
    const {billing, storeKit} = createBilling();
    storeKit.purchaseProduct.mockRejectedValue(
      createNativeError('userCancelled'),
    );

    expect(await billing.buy('book', 'abc-123')).toEqual({status: 'cancelled'});
  });

  it.each([
    ['networkError', 'network_error'],
    ['productUnavailable', 'product_unavailable'],
    ['purchaseNotAllowed', 'purchase_not_allowed'],
    ['unknown', 'failed'],
  ])('rejects %s as %s', async (nativeCode, code) => {
    const {billing, storeKit} = createBilling();
    storeKit.purchaseProduct.mockRejectedValue(createNativeError(nativeCode));

    await expect(billing.buy('book', 'abc-123')).rejects.toMatchObject({
      name: 'BillingError',
      code,
    });
  });
});

describe('a purchase without a transaction', () => {
  it('is pending', async () => {
    const {result} = await createBillingWithPendingBook();

    expect(result).toEqual({status: 'pending'});
  });

  it('stays pending after a restart', async () => {
    await createBillingWithPendingBook();

    expect(
      await createBilling().billing.listPendingProductIds('abc-123'),
    ).toEqual(['book']);
  });

  it('is not pending for another account', async () => {
    const {billing} = await createBillingWithPendingBook();

    expect(await billing.listPendingProductIds('def-456')).toEqual([]);
  });

  it('clears after 24 hours', async () => {
    const {billing} = await createBillingWithPendingBook();

    jest.advanceTimersByTime(24 * 60 * 60 * 1000);

    expect(await billing.listPendingProductIds('abc-123')).toEqual([]);
  });

  it('clears on approval', async () => {
    const {billing, storeKit} = await createBillingWithPendingBook();

    storeKit.getCurrentEntitlements.mockResolvedValue([bookTransaction]);

    expect(await billing.listPendingProductIds('abc-123')).toEqual([]);
  });
});

describe('restore', () => {
  it('resolves when there is nothing to restore', async () => {
    expect(await createBilling().billing.restore()).toEqual({
      status: 'restored',
      transactions: [],
    });
  });

  it('resolves when the credentials prompt is cancelled', async () => {
    const {billing, storeKit} = createBilling();
    storeKit.syncTransactions.mockRejectedValue(
      createNativeError('userCancelled'),
    );

    expect(await billing.restore()).toEqual({status: 'cancelled'});
  });
});

describe('background sync', () => {
  it('never prompts for credentials', async () => {
    const {billing, storeKit} = createBilling();

    await billing.listTransactions();

    expect(storeKit.syncTransactions).not.toHaveBeenCalled();
  });

  it('lists an owned unfinished transaction once', async () => {
    const {billing, storeKit} = createBilling();
    storeKit.getUnfinishedTransactions.mockResolvedValue([bookTransaction]);
    storeKit.getCurrentEntitlements.mockResolvedValue([bookTransaction]);

    expect(await billing.listTransactions()).toMatchObject([
      {isFinished: false},
    ]);
  });

  it('can finish an expired transaction that is no longer an entitlement', async () => {
    const {billing, storeKit} = createBilling();
    storeKit.getUnfinishedTransactions.mockResolvedValue([
      {id: '7', productId: 'all_access.monthly', jws: 'expired'},
    ]);

    for (const transaction of await billing.listTransactions()) {
      await billing.finishTransaction(transaction);
    }

    expect(storeKit.finishTransaction).toHaveBeenCalledWith('7');
  });

  it('receives a transaction that StoreKit replays when observation starts', () => {
    const {billing, storeKit} = createBilling();
    storeKit.observeTransactions.mockImplementation(() =>
      storeKit.onTransactionUpdated.mock.lastCall?.[0](bookTransaction),
    );
    const listener = jest.fn();

    billing.onUpdate(listener);

    expect(listener.mock.calls).toMatchObject([
      [{receipt: 'header.payload.signature'}],
    ]);
  });
});
