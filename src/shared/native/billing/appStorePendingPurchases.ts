import {
  STORE_PRODUCT_IDS,
  type StoreProductId,
  type KeyValueStorage,
} from '../../services';

// StoreKit neither lists pending purchases nor reports a decline. Ask to Buy expires after 24 hours.
const PENDING_TIMEOUT_MS = 24 * 60 * 60 * 1000;

/** Sign-out removes every key under `users/<user id>/`. */
function getStorageKey(
  accountToken: string,
  productId: StoreProductId,
): string {
  return `users/${accountToken}/pendingPurchase/${productId}`;
}

export function savePendingPurchase(
  storage: KeyValueStorage,
  accountToken: string,
  productId: StoreProductId,
): Promise<void> {
  const expiresAt = Date.now() + PENDING_TIMEOUT_MS;
  return storage.setItem(
    getStorageKey(accountToken, productId),
    String(expiresAt),
  );
}

export async function loadPendingProductIds(
  storage: KeyValueStorage,
  accountToken: string,
): Promise<StoreProductId[]> {
  const expiryByKey = await storage.getMany(
    STORE_PRODUCT_IDS.map(productId => getStorageKey(accountToken, productId)),
  );
  return STORE_PRODUCT_IDS.filter(
    productId =>
      Number(expiryByKey[getStorageKey(accountToken, productId)]) > Date.now(),
  );
}
