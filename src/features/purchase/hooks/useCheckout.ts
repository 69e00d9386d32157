import {useMutation, type UseMutationResult} from '@tanstack/react-query';

import type {StoreProductId, StoreTransaction} from '../../../shared/services';
import {purchaseProduct} from '../model/purchaseProduct';
import {refreshPurchases} from '../model/purchaseQueries';
import type {CheckoutResult} from '../model/types';
import {usePurchaseDependencies} from './usePurchaseDependencies';

export type Checkout = UseMutationResult<CheckoutResult, Error, StoreProductId>;

export function useCheckout(
  onTransferRequired: (transactions: StoreTransaction[]) => void,
): Checkout {
  const dependencies = usePurchaseDependencies();

  return useMutation({
    mutationFn: productId => purchaseProduct(dependencies, productId),
    onSuccess: result => {
      refreshPurchases(dependencies.queryClient);
      if (result.status === 'transferRequired') {
        onTransferRequired(result.transactions);
      }
    },
  });
}
