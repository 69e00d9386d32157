import type {StoreTransaction} from '../../../shared/services';
import {assertOnline} from './assertOnline';
import type {PurchaseDependencies, RestorationResult} from './types';
import {verifyTransaction} from './verifyTransaction';

async function restoreTransactions(
  dependencies: PurchaseDependencies,
  transactions: StoreTransaction[],
  options: {transferConfirmed: boolean},
): Promise<RestorationResult> {
  const verifications = await Promise.all(
    transactions.map(transaction =>
      verifyTransaction(dependencies, transaction, options),
    ),
  );
  const unlinkedTransactions = transactions.filter(
    (_, index) => verifications[index].status === 'transferRequired',
  );
  if (unlinkedTransactions.length > 0) {
    return {status: 'transferRequired', transactions: unlinkedTransactions};
  }

  const hasAccess = verifications.some(
    verification =>
      verification.status === 'verified' && verification.access.current.isPaid,
  );
  return {status: hasAccess ? 'restored' : 'empty'};
}

/** Never moves a purchase between accounts: it returns `transferRequired` instead. */
export async function restorePurchases(
  dependencies: PurchaseDependencies,
): Promise<RestorationResult> {
  assertOnline();
  const result = await dependencies.billing.restore();

  return result.status === 'cancelled'
    ? result
    : restoreTransactions(dependencies, result.transactions, {
        transferConfirmed: false,
      });
}

/** Call only after the user has confirmed moving `transactions` to this account. */
export function transferPurchases(
  dependencies: PurchaseDependencies,
  transactions: StoreTransaction[],
): Promise<RestorationResult> {
  return restoreTransactions(dependencies, transactions, {
    transferConfirmed: true,
  });
}
