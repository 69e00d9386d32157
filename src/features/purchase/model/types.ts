import type {QueryClient} from '@tanstack/react-query';

import type {AccessGrant, ApiClient, Entitlement} from '../../../shared/api';
import type {
  Billing,
  StoreProductId,
  StoreTransaction,
} from '../../../shared/services';

export interface PurchaseDependencies {
  api: ApiClient;
  billing: Billing;
  queryClient: QueryClient;
  userId: string;
}

export interface Ownership {
  access: AccessGrant;
  entitlements: Entitlement[];
}

/** `included` means that All-access covers the product. */
export type ProductStatus = 'available' | 'pending' | 'owned' | 'included';

export type GetProductStatus = (productId: StoreProductId) => ProductStatus;

interface TransferRequired {
  status: 'transferRequired';
  transactions: StoreTransaction[];
}

export type CheckoutResult =
  | {status: 'granted' | 'pending' | 'cancelled'}
  /** The store keeps the current plan until it renews. */
  | {status: 'planChangeDeferred'}
  /** The transaction is expired, refunded or invalid. */
  | {status: 'notGranted'}
  /** The store has charged, and the server has not answered. Background sync resends the receipt. */
  | {status: 'unverified'}
  | TransferRequired;

export type RestorationResult =
  {status: 'restored' | 'empty' | 'cancelled'} | TransferRequired;
