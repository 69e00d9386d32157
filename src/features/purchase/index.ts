export {useCheckout, type Checkout} from './hooks/useCheckout';
export {usePurchaseDependencies} from './hooks/usePurchaseDependencies';
export {usePurchases, type Purchases} from './hooks/usePurchases';
export {useRestoration, type Restoration} from './hooks/useRestoration';
export {describePurchaseError} from './lib/describeErrors';
export {
  findProductPillId,
  getPlanPeriod,
  getProductName,
  isPlan,
} from './lib/products';
export {isPurchasable} from './lib/productStatus';
export {
  getProductsOptions,
  getTransactionSyncOptions,
  refreshPurchases,
} from './model/purchaseQueries';
export type {ProductStatus} from './model/types';
export {RestorationSheets} from './ui/RestorationSheets';
