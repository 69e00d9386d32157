import type {QueryClient, UseQueryOptions} from '@tanstack/react-query';

import {isPermanentError} from '../../../shared/api';
import {
  BillingError,
  type Billing,
  type StoreProduct,
  type StoreProductId,
} from '../../../shared/services';
import {assertOnline} from './assertOnline';
import type {PurchaseDependencies} from './types';
import {verifyTransaction} from './verifyTransaction';

const PURCHASES_QUERY_KEY = ['purchases'];

interface TransactionSync {
  /** True when a purchase made outside the app, such as a redeemed code, awaits a Restore. */
  hasUnclaimedPurchase: boolean;
}

/**
 * Verifies the user's unfinished transactions. The store is their durable queue; the query adds
 * exponential backoff, and runs again on foreground and on reconnection.
 */
export function getTransactionSyncOptions(
  dependencies: PurchaseDependencies,
): UseQueryOptions<TransactionSync> {
  const {billing, userId} = dependencies;

  return {
    queryKey: [...PURCHASES_QUERY_KEY, 'sync'],
    queryFn: async ({signal}): Promise<TransactionSync> => {
      const transactions = (await billing.listTransactions()).filter(
        ({isFinished}) => !isFinished,
      );
      // Each store update restarts the query, so only the last run of a burst sends receipts.
      if (!signal.aborted) {
        await Promise.all(
          transactions
            .filter(({accountToken}) => accountToken === userId)
            .map(transaction => verifyTransaction(dependencies, transaction)),
        );
      }
      return {
        hasUnclaimedPurchase: transactions.some(
          ({accountToken}) => accountToken === null,
        ),
      };
    },
    // Without data, an invalidation would join the running fetch instead of restarting it.
    initialData: {hasUnclaimedPurchase: false},
    staleTime: 0,
    retry: (_failureCount, error) =>
      !(error instanceof BillingError) && !isPermanentError(error),
  };
}

const PENDING_POLL_INTERVAL_MS = 5_000;

/** Polls while a purchase is pending, because neither store reports a decline. */
export function getPendingProductsOptions({
  billing,
  userId,
}: PurchaseDependencies): UseQueryOptions<StoreProductId[]> {
  return {
    queryKey: [...PURCHASES_QUERY_KEY, 'pending'],
    queryFn: () => billing.listPendingProductIds(userId),
    networkMode: 'always',
    staleTime: 0,
    refetchInterval: ({state}) =>
      Boolean(state.data?.length) && PENDING_POLL_INTERVAL_MS,
  };
}

/** Restarts the transaction sync and rereads the pending products. */
export function refreshPurchases(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({queryKey: PURCHASES_QUERY_KEY});
}

export function getProductsOptions(
  billing: Billing,
): UseQueryOptions<StoreProduct[]> {
  return {
    queryKey: ['storeProducts'],
    queryFn: () => {
      assertOnline();
      return billing.listProducts();
    },
    networkMode: 'always',
    staleTime: 0,
    retry: false,
    refetchOnReconnect: true,
    // Closing the store's purchase sheet is a foreground event.
    refetchOnWindowFocus: false,
  };
}
