import {useQuery} from '@tanstack/react-query';

import {useAccess} from '../../../entities/entitlement';
import {useHomeQuery} from '../../../entities/home';
import type {Entitlement} from '../../../shared/api';
import type {StoreName} from '../../../shared/services';
import {findCurrentPlan, getProductStatus} from '../lib/productStatus';
import {
  getPendingProductsOptions,
  getTransactionSyncOptions,
} from '../model/purchaseQueries';
import type {GetProductStatus} from '../model/types';
import {usePurchaseDependencies} from './usePurchaseDependencies';

export interface Purchases {
  currentPlan: Entitlement | undefined;
  /** Also set for an expired plan, which the store can still be trying to bill. */
  subscriptionStore: StoreName | undefined;
  hasUnclaimedPurchase: boolean;
  /** True while unfinished transactions are being sent or await a retry. */
  isSyncing: boolean;
  getStatus: GetProductStatus;
}

/** Combines the server's entitlements with what only the store knows. */
export function usePurchases(): Purchases {
  const dependencies = usePurchaseDependencies();
  const ownership = {
    access: useAccess(),
    entitlements: useHomeQuery().data?.entitlements ?? [],
  };
  const storeState = {
    store: dependencies.billing.store,
    pendingProductIds:
      useQuery(getPendingProductsOptions(dependencies)).data ?? [],
  };
  const transactionSync = useQuery(getTransactionSyncOptions(dependencies));
  const currentPlan = findCurrentPlan(ownership);
  const anyPlan = ownership.entitlements.find(({kind}) => kind === 'allAccess');

  return {
    currentPlan,
    subscriptionStore: (currentPlan ?? anyPlan)?.store,
    hasUnclaimedPurchase: transactionSync.data?.hasUnclaimedPurchase ?? false,
    isSyncing: transactionSync.fetchStatus !== 'idle',
    getStatus: productId => getProductStatus(productId, ownership, storeState),
  };
}
