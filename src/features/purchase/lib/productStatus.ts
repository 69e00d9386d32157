import type {Entitlement} from '../../../shared/api';
import type {StoreName, StoreProductId} from '../../../shared/services';
import type {Ownership, ProductStatus} from '../model/types';
import {isPlan} from './products';

interface StoreState {
  store: StoreName;
  pendingProductIds: StoreProductId[];
}

function isActive({state}: Entitlement): boolean {
  return state === 'active' || state === 'grace';
}

/** A lapsed plan stays `active` until the store reports it, so the latest expiry decides. */
export function findCurrentPlan({
  access,
  entitlements,
}: Ownership): Entitlement | undefined {
  if (!access.hasAllAccess) {
    return undefined;
  }
  return entitlements
    .filter(entitlement => entitlement.kind === 'allAccess')
    .filter(isActive)
    .sort((a, b) => (b.expiresAt ?? '').localeCompare(a.expiresAt ?? ''))
    .at(0);
}

export function isProductOwned(
  productId: StoreProductId,
  ownership: Ownership,
): boolean {
  return isPlan(productId)
    ? findCurrentPlan(ownership)?.productId === productId
    : ownership.entitlements.some(
        entitlement =>
          entitlement.productId === productId && isActive(entitlement),
      );
}

export function getProductStatus(
  productId: StoreProductId,
  ownership: Ownership,
  {store, pendingProductIds}: StoreState,
): ProductStatus {
  if (isProductOwned(productId, ownership)) {
    return 'owned';
  }
  // Only the store that bills a plan can replace it; the other store would add a second subscription.
  const isPlanChange =
    isPlan(productId) && findCurrentPlan(ownership)?.store === store;
  if (ownership.access.hasAllAccess && !isPlanChange) {
    return 'included';
  }
  return pendingProductIds.includes(productId) ? 'pending' : 'available';
}

export function isPurchasable(status: ProductStatus): boolean {
  return status === 'available' || status === 'pending';
}
