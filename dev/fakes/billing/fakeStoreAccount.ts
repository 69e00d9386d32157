import {createSerialQueue} from '../../../src/shared/native/createSerialQueue';
import type {
  KeyValueStorage,
  StoreProductId,
  StoreTransaction,
} from '../../../src/shared/services';

const OUTCOME_KEY = 'fakeBilling.outcome';
const PURCHASES_KEY = 'fakeBilling.purchases';

/** `refunded` completes the purchase and refunds it before the app can verify its receipt. */
export const FAKE_OUTCOMES = [
  'success',
  'pending',
  'cancelled',
  'failed',
  'refunded',
  'storeUnavailable',
  'emptyCatalogue',
] as const;

export type FakeOutcome = (typeof FAKE_OUTCOMES)[number];

export interface FakePurchase {
  fakeTransactionId: string;
  productId: StoreProductId;
  accountToken: string;
  purchasedAt: string;
  state: 'pending' | 'owned' | 'refunded';
  isFinished: boolean;
}

/** The state that a real store keeps outside the app. */
export interface FakeStoreAccount {
  getOutcome(): Promise<FakeOutcome>;
  setOutcome(outcome: FakeOutcome): Promise<void>;
  getPurchases(): Promise<FakePurchase[]>;
  updatePurchases(
    update: (purchases: FakePurchase[]) => FakePurchase[],
  ): Promise<void>;
}

export function createFakeStoreAccount(
  storage: KeyValueStorage,
): FakeStoreAccount {
  // Updates run one at a time, because the app finishes transactions in parallel.
  const enqueueTask = createSerialQueue();

  async function getPurchases(): Promise<FakePurchase[]> {
    return JSON.parse(
      (await storage.getItem(PURCHASES_KEY)) ?? '[]',
    ) as FakePurchase[];
  }

  return {
    async getOutcome() {
      const storedOutcome = await storage.getItem(OUTCOME_KEY);
      return (
        FAKE_OUTCOMES.find(outcome => outcome === storedOutcome) ?? 'success'
      );
    },
    setOutcome: outcome => storage.setItem(OUTCOME_KEY, outcome),
    getPurchases,
    updatePurchases(update) {
      return enqueueTask(async () => {
        const purchases = update(await getPurchases());
        await storage.setItem(PURCHASES_KEY, JSON.stringify(purchases));
      });
    },
  };
}

export function toStoreTransaction(purchase: FakePurchase): StoreTransaction {
  const {fakeTransactionId, productId, accountToken, purchasedAt} = purchase;
  return {
    transactionId: fakeTransactionId,
    receipt: JSON.stringify({
      fakeTransactionId,
      productId,
      accountToken,
      purchasedAt,
    }),
    accountToken,
    isFinished: purchase.isFinished,
  };
}
