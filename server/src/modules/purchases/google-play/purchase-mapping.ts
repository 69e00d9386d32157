import {findProduct} from '../catalog.ts';
import type {StorePurchase} from '../receipt-verifier.ts';
import type {ProductPurchase, SubscriptionPurchase} from './payloads.ts';

const ACKNOWLEDGED = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';

const STATE_BY_PURCHASE_STATE = {
  PURCHASED: 'active',
  PENDING: 'pending',
  CANCELLED: 'voided',
} as const;

const STATE_BY_SUBSCRIPTION_STATE = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  // Renewal is off; access lasts until expiryTime.
  SUBSCRIPTION_STATE_CANCELED: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'grace',
  SUBSCRIPTION_STATE_ON_HOLD: 'expired',
  SUBSCRIPTION_STATE_PAUSED: 'expired',
  SUBSCRIPTION_STATE_EXPIRED: 'expired',
  SUBSCRIPTION_STATE_PENDING: 'pending',
  SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED: 'voided',
} as const;

/** Returns null for a product outside the catalog. */
export function mapProductPurchase(
  storeToken: string,
  purchase: ProductPurchase,
  observedAt: Date,
): StorePurchase | null {
  const [lineItem] = purchase.productLineItem;
  const product = lineItem && findProduct(lineItem.productId);
  if (!product || product.kind === 'allAccess') {
    return null;
  }
  return {
    store: 'googlePlay',
    environment: purchase.testPurchaseContext ? 'sandbox' : 'production',
    storeToken,
    transactionId: purchase.orderId ?? null,
    product,
    state: STATE_BY_PURCHASE_STATE[purchase.purchaseStateContext.purchaseState],
    expiresAt: null,
    accountToken: purchase.obfuscatedExternalAccountId ?? null,
    previousStoreToken: null,
    needsAcknowledgement: purchase.acknowledgementState !== ACKNOWLEDGED,
    observedAt,
  };
}

/** Returns null for a base plan outside the catalog. */
export function mapSubscriptionPurchase(
  storeToken: string,
  purchase: SubscriptionPurchase,
  observedAt: Date,
): StorePurchase | null {
  const [lineItem] = purchase.lineItems;
  const product =
    lineItem &&
    findProduct(`${lineItem.productId}.${lineItem.offerDetails.basePlanId}`);
  if (!product) {
    return null;
  }
  // A resubscription in the Play Store carries no account id of its own.
  const resubscription = purchase.outOfAppPurchaseContext;
  return {
    store: 'googlePlay',
    environment: purchase.testPurchase ? 'sandbox' : 'production',
    storeToken,
    transactionId: lineItem.latestSuccessfulOrderId ?? null,
    product,
    state: STATE_BY_SUBSCRIPTION_STATE[purchase.subscriptionState],
    // An unpaid subscription has no expiryTime, and null would mean that it never expires.
    expiresAt: lineItem.expiryTime ?? observedAt,
    accountToken:
      purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId ??
      resubscription?.expiredExternalAccountIdentifiers
        ?.obfuscatedExternalAccountId ??
      null,
    previousStoreToken:
      purchase.linkedPurchaseToken ??
      resubscription?.expiredPurchaseToken ??
      null,
    needsAcknowledgement: purchase.acknowledgementState !== ACKNOWLEDGED,
    observedAt,
  };
}
