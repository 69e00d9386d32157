import {
  STORE_PRODUCT_IDS,
  type Billing,
  type StoreTransaction,
  type KeyValueStorage,
} from '../../services';
import {
  loadPendingProductIds,
  savePendingPurchase,
} from './appStorePendingPurchases';
import {getNativeErrorCode, toBillingError} from './nativeErrors';
import type {AppStoreTransaction, Spec} from './specs/NativeAppStoreBilling';

function throwBillingError(error: unknown): never {
  throw toBillingError(error, {
    networkError: 'network_error',
    systemError: 'store_unavailable',
    productUnavailable: 'product_unavailable',
    notAvailableInStorefront: 'product_unavailable',
    purchaseNotAllowed: 'purchase_not_allowed',
  });
}

function catchCancellation(error: unknown): 'cancelled' {
  return getNativeErrorCode(error) === 'userCancelled'
    ? 'cancelled'
    : throwBillingError(error);
}

function toStoreTransaction(
  transaction: AppStoreTransaction,
  {isFinished}: {isFinished: boolean},
): StoreTransaction {
  return {
    transactionId: transaction.id,
    receipt: transaction.jws,
    // Foundation formats a UUID in upper case.
    accountToken: transaction.appAccountToken?.toLowerCase() ?? null,
    isFinished,
  };
}

export function createAppStoreBilling(
  storeKit: Spec,
  storage: KeyValueStorage,
): Billing {
  async function listTransactions(): Promise<StoreTransaction[]> {
    const [unfinished, entitlements] = await Promise.all([
      storeKit.getUnfinishedTransactions(),
      storeKit.getCurrentEntitlements(),
    ]).catch(throwBillingError);
    const finished = entitlements.filter(
      ({id}) => !unfinished.some(transaction => transaction.id === id),
    );

    return [
      ...unfinished.map(transaction =>
        toStoreTransaction(transaction, {isFinished: false}),
      ),
      ...finished.map(transaction =>
        toStoreTransaction(transaction, {isFinished: true}),
      ),
    ];
  }

  return {
    store: 'appStore',
    manageSubscriptionUrl: 'https://apps.apple.com/account/subscriptions',

    async listProducts() {
      const products = await storeKit
        .fetchProducts(STORE_PRODUCT_IDS)
        .catch(throwBillingError);
      return STORE_PRODUCT_IDS.flatMap(productId => {
        const product = products.find(({id}) => id === productId);
        return product
          ? {
              productId,
              displayPrice: product.displayPrice,
              priceAmount: product.price,
              currencyCode: product.currencyCode,
            }
          : [];
      });
    },

    // Both plans are in one subscription group, so the App Store performs a plan change itself.
    async buy(productId, accountToken) {
      const result = await storeKit
        .purchaseProduct(productId, accountToken)
        .catch(catchCancellation);
      if (result === 'cancelled') {
        return {status: 'cancelled'};
      }
      if (!result.transaction) {
        await savePendingPurchase(storage, accountToken, productId);
        return {status: 'pending'};
      }
      return {
        status: 'purchased',
        transaction: toStoreTransaction(result.transaction, {
          isFinished: false,
        }),
      };
    },

    async restore() {
      const result = await storeKit.syncTransactions().catch(catchCancellation);
      return result === 'cancelled'
        ? {status: 'cancelled'}
        : {status: 'restored', transactions: await listTransactions()};
    },

    listTransactions,

    async listPendingProductIds(accountToken) {
      const pendingIds = await loadPendingProductIds(storage, accountToken);
      const entitlements = await storeKit
        .getCurrentEntitlements()
        .catch(throwBillingError);
      return pendingIds.filter(
        pendingId =>
          !entitlements.some(({productId}) => productId === pendingId),
      );
    },

    finishTransaction: ({transactionId}) =>
      storeKit.finishTransaction(transactionId).catch(throwBillingError),

    onUpdate(listener) {
      const subscription = storeKit.onTransactionUpdated(transaction =>
        listener(toStoreTransaction(transaction, {isFinished: false})),
      );
      // After subscribing, because StoreKit replays unfinished transactions once, at the start.
      storeKit.observeTransactions();
      return () => subscription.remove();
    },
  };
}
