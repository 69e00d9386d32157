import {nanoid} from '@reduxjs/toolkit';
import axios, {type AxiosInstance} from 'axios';

import {
  BillingError,
  PLAN_PRODUCT_IDS,
  type Billing,
  type StoreName,
  type StoreTransaction,
  type KeyValueStorage,
} from '../../../src/shared/services';
import {FAKE_CATALOGUE} from './fakeCatalogue';
import {
  createFakeStoreAccount,
  toStoreTransaction,
  type FakeOutcome,
  type FakePurchase,
} from './fakeStoreAccount';

export interface FakeBilling extends Billing {
  getOutcome(): Promise<FakeOutcome>;
  /** Applies to every later call, also after a restart. */
  setOutcome(outcome: FakeOutcome): Promise<void>;
  approvePendingPurchases(): Promise<void>;
  /** Like the real stores, sends the app no event. */
  declinePendingPurchases(): Promise<void>;
  refundOwnedPurchases(): Promise<void>;
}

interface FakeBillingOptions {
  storage: KeyValueStorage;
  /** Origin of the development server, which records refunds. */
  apiUrl: string;
  store?: StoreName;
  httpClient?: AxiosInstance;
}

function isPlan({productId}: Pick<FakePurchase, 'productId'>): boolean {
  return PLAN_PRODUCT_IDS.some(planId => planId === productId);
}

/** A store account holds one purchase per product, and one plan. */
function isReplacedBy(previous: FakePurchase, next: FakePurchase): boolean {
  const isPlanChange =
    next.state !== 'pending' && isPlan(previous) && isPlan(next);
  return previous.productId === next.productId || isPlanChange;
}

export function createFakeBilling({
  storage,
  apiUrl,
  store = 'appStore',
  httpClient = axios.create(),
}: FakeBillingOptions): FakeBilling {
  const account = createFakeStoreAccount(storage);
  const listeners = new Set<(transaction: StoreTransaction) => void>();

  async function assertStoreAvailable(): Promise<void> {
    if ((await account.getOutcome()) === 'storeUnavailable') {
      throw new BillingError(
        'store_unavailable',
        'The fake outcome is "storeUnavailable".',
      );
    }
  }

  async function findPurchases(
    state: FakePurchase['state'],
  ): Promise<FakePurchase[]> {
    return (await account.getPurchases()).filter(
      purchase => purchase.state === state,
    );
  }

  async function savePurchase(
    purchase: FakePurchase,
  ): Promise<StoreTransaction> {
    if (purchase.state === 'refunded') {
      await httpClient.put(
        `${apiUrl}/dev/refunds/${purchase.fakeTransactionId}`,
      );
    }
    await account.updatePurchases(purchases => [
      ...purchases.filter(previous => !isReplacedBy(previous, purchase)),
      purchase,
    ]);
    return toStoreTransaction(purchase);
  }

  async function transitionPurchases(
    fromState: FakePurchase['state'],
    toState: FakePurchase['state'],
  ): Promise<void> {
    for (const purchase of await findPurchases(fromState)) {
      const transaction = await savePurchase({
        ...purchase,
        state: toState,
        isFinished: false,
      });
      listeners.forEach(listener => listener(transaction));
    }
  }

  async function listTransactions(): Promise<StoreTransaction[]> {
    await assertStoreAvailable();
    return (await account.getPurchases())
      .filter(
        ({state, isFinished}) =>
          state === 'owned' || (state === 'refunded' && !isFinished),
      )
      .map(toStoreTransaction);
  }

  return {
    store,
    manageSubscriptionUrl:
      store === 'appStore'
        ? 'https://apps.apple.com/account/subscriptions'
        : 'https://play.google.com/store/account/subscriptions',

    async listProducts() {
      await assertStoreAvailable();
      return (await account.getOutcome()) === 'emptyCatalogue'
        ? []
        : FAKE_CATALOGUE;
    },

    async buy(productId, accountToken) {
      await assertStoreAvailable();
      const outcome = await account.getOutcome();
      if (outcome === 'cancelled') {
        return {status: 'cancelled'};
      }
      if (outcome === 'failed' || outcome === 'emptyCatalogue') {
        const code = outcome === 'failed' ? 'failed' : 'product_unavailable';
        throw new BillingError(code, `The fake outcome is "${outcome}".`);
      }

      const ownedPurchases = await findPurchases('owned');
      const ownedPurchase = ownedPurchases.find(
        owned => owned.productId === productId,
      );
      if (ownedPurchase) {
        return {
          status: 'purchased',
          transaction: toStoreTransaction(ownedPurchase),
        };
      }

      // As on the App Store, a plan change keeps the subscription's id, so the server updates one row.
      const replacedPlan = isPlan({productId})
        ? ownedPurchases.find(isPlan)
        : undefined;
      const transaction = await savePurchase({
        fakeTransactionId: replacedPlan?.fakeTransactionId ?? nanoid(),
        productId,
        accountToken,
        purchasedAt: new Date().toISOString(),
        state:
          outcome === 'pending' || outcome === 'refunded' ? outcome : 'owned',
        isFinished: false,
      });
      return outcome === 'pending'
        ? {status: 'pending'}
        : {status: 'purchased', transaction};
    },

    async restore() {
      return (await account.getOutcome()) === 'cancelled'
        ? {status: 'cancelled'}
        : {status: 'restored', transactions: await listTransactions()};
    },

    listTransactions,

    async listPendingProductIds(accountToken) {
      return (await findPurchases('pending'))
        .filter(purchase => purchase.accountToken === accountToken)
        .map(purchase => purchase.productId);
    },

    finishTransaction: ({transactionId}) =>
      account.updatePurchases(purchases =>
        purchases.map(purchase =>
          purchase.fakeTransactionId === transactionId
            ? {...purchase, isFinished: true}
            : purchase,
        ),
      ),

    onUpdate(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    getOutcome: () => account.getOutcome(),
    setOutcome: outcome => account.setOutcome(outcome),
    approvePendingPurchases: () => transitionPurchases('pending', 'owned'),
    declinePendingPurchases: () =>
      account.updatePurchases(purchases =>
        purchases.filter(({state}) => state !== 'pending'),
      ),
    refundOwnedPurchases: () => transitionPurchases('owned', 'refunded'),
  };
}
