import type {Store} from '../entitlements/schemas.ts';
import type {Product} from './catalog.ts';

export type StoreEnvironment = 'production' | 'sandbox';

/** Locates a purchase in its store. It is a job payload, so it identifies no user. */
export interface PurchaseReference {
  store: Store;
  /** Apple's originalTransactionId or Play's purchase token. Renewals keep it. */
  storeToken: string;
  isSubscription: boolean;
  /** Selects the App Store's API origin. Play has one origin for both environments. */
  environment?: StoreEnvironment;
}

/** A purchase as its store reported it at `observedAt`. */
export interface StorePurchase {
  store: Store;
  environment: StoreEnvironment;
  storeToken: string;
  /** The latest charge: Apple's transactionId or Play's order id. */
  transactionId: string | null;
  product: Product;
  /** `voided` is a payment that was declined or reversed; Play reports both alike. */
  state: 'active' | 'grace' | 'expired' | 'revoked' | 'pending' | 'voided';
  /** The end of the paid period, or of the grace period. Null for a one-time product. */
  expiresAt: Date | null;
  /** The user id that the app embedded in the purchase. */
  accountToken: string | null;
  /** The Play subscription that this one replaces after a plan change or resubscription. */
  previousStoreToken: string | null;
  /** Play refunds a purchase that is not acknowledged within three days. */
  needsAcknowledgement: boolean;
  observedAt: Date;
}

/** A refund that `fetchPurchase` will not report. */
export interface StoreRefund {
  storeToken: string;
  /** The refunded charge, or null when the whole purchase is revoked. */
  transactionId: string | null;
}

export interface NotificationRequest {
  body: unknown;
  authorization?: string;
}

export interface StoreNotification {
  store: Store;
  notificationId: string;
  reference: PurchaseReference | null;
  refund: StoreRefund | null;
}

/** One store's server API. A store outage rejects with the ApiError `service_unavailable`. */
export interface ReceiptVerifier {
  /** Returns the purchase's current state, not the state in `receipt`. Rejects with `receipt_invalid`. */
  verifyReceipt(receipt: string): Promise<StorePurchase>;
  /** Returns null when the store has no such purchase of a catalog product. */
  fetchPurchase(reference: PurchaseReference): Promise<StorePurchase | null>;
  /** Tells the store that `ownerId` received `purchase`, unless it already knows. */
  confirmGrant(purchase: StorePurchase, ownerId: string): Promise<void>;
  /** Rejects with `unauthorized` unless the store sent `request` for this app. */
  verifyNotification(request: NotificationRequest): Promise<StoreNotification>;
  listRefunds(): Promise<StoreRefund[]>;
}

/** A store without credentials has no verifier. */
export type ReceiptVerifiers = Partial<Record<Store, ReceiptVerifier>>;
