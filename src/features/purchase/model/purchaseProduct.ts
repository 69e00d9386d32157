import type {StoreProductId, StoreTransaction} from '../../../shared/services';
import {isPlan} from '../lib/products';
import {isProductOwned} from '../lib/productStatus';
import {assertOnline} from './assertOnline';
import type {CheckoutResult, PurchaseDependencies} from './types';
import {verifyTransaction, type Verification} from './verifyTransaction';

function grantsProduct(
  verification: Verification,
  productId: StoreProductId,
): boolean {
  return (
    verification.status === 'verified' &&
    isProductOwned(productId, {
      access: verification.access.current,
      entitlements: verification.entitlements,
    })
  );
}

function toCheckoutResult(
  verification: Verification,
  productId: StoreProductId,
  transaction: StoreTransaction,
): CheckoutResult {
  if (grantsProduct(verification, productId)) {
    return {status: 'granted'};
  }
  switch (verification.status) {
    case 'verified':
      return isPlan(productId) && verification.access.current.hasAllAccess
        ? {status: 'planChangeDeferred'}
        : {status: 'notGranted'};
    case 'invalid':
      return {status: 'notGranted'};
    case 'pending':
      return {status: 'pending'};
    case 'transferRequired':
      return {status: 'transferRequired', transactions: [transaction]};
  }
}

/** Rejects only when the store has returned no transaction. */
export async function purchaseProduct(
  dependencies: PurchaseDependencies,
  productId: StoreProductId,
): Promise<CheckoutResult> {
  const {billing, userId} = dependencies;
  assertOnline();

  // Other accounts' transactions are included, because `buy` can return any unfinished one.
  const earlierVerifications = await Promise.all(
    (await billing.listTransactions())
      .filter(({isFinished}) => !isFinished)
      .map(transaction => verifyTransaction(dependencies, transaction)),
  );
  if (earlierVerifications.some(earlier => grantsProduct(earlier, productId))) {
    return {status: 'granted'};
  }

  const result = await billing.buy(productId, userId);
  if (result.status !== 'purchased') {
    return result;
  }
  try {
    const {transaction} = result;
    const verification = await verifyTransaction(dependencies, transaction);
    return toCheckoutResult(verification, productId, transaction);
  } catch {
    return {status: 'unverified'};
  }
}
