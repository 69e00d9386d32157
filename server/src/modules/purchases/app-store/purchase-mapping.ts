import type {EntitlementState} from '../../entitlements/schemas.ts';
import {findProduct} from '../catalog.ts';
import type {PurchaseReference, StorePurchase} from '../receipt-verifier.ts';
import type {AppStoreTransaction} from './payloads.ts';

/** A purchase's latest transaction and its state, from the App Store Server API. */
export interface TransactionStatus {
  transaction: AppStoreTransaction;
  state: EntitlementState;
  gracePeriodEnd?: Date;
}

/** Returns null for a product outside the catalog. */
export function mapReference(
  transaction: AppStoreTransaction,
): PurchaseReference | null {
  const product = findProduct(transaction.productId);
  if (!product) {
    return null;
  }
  return {
    store: 'appStore',
    storeToken: transaction.originalTransactionId,
    isSubscription: product.kind === 'allAccess',
    environment: transaction.environment,
  };
}

/** Returns null for a product outside the catalog. */
export function mapPurchase({
  transaction,
  state,
  gracePeriodEnd,
}: TransactionStatus): StorePurchase | null {
  const product = findProduct(transaction.productId);
  if (!product) {
    return null;
  }
  return {
    store: 'appStore',
    environment: transaction.environment,
    storeToken: transaction.originalTransactionId,
    transactionId: transaction.transactionId,
    product,
    state,
    expiresAt: gracePeriodEnd ?? transaction.expiresDate ?? null,
    accountToken: transaction.appAccountToken ?? null,
    previousStoreToken: null,
    needsAcknowledgement: false,
    observedAt: transaction.signedDate,
  };
}
