import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';

import {refreshHome} from '../../entities/home';
import {
  getTransactionSyncOptions,
  refreshPurchases,
  usePurchaseDependencies,
} from '../../features/purchase';

/** Sends unfinished transactions at launch, on foreground, on reconnection and after a store update. */
export function usePurchaseSync(): void {
  const dependencies = usePurchaseDependencies();
  const {billing, queryClient} = dependencies;

  useQuery(getTransactionSyncOptions(dependencies));

  useEffect(
    () =>
      billing.onUpdate(() => {
        refreshPurchases(queryClient);
        // The store's notification can reach the server first, which leaves no unfinished transaction.
        void refreshHome(queryClient);
      }),
    [billing, queryClient],
  );
}
