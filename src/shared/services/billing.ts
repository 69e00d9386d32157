export const ONE_TIME_PRODUCT_IDS = [
  'pill.love',
  'pill.career',
  'pill.money',
  'pill.mind',
  'pill.friendship',
  'pill.family',
  'pill.purpose',
  'pill.creativity',
  'book',
] as const;

export const PLAN_PRODUCT_IDS = [
  'all_access.monthly',
  'all_access.yearly',
] as const;

export const STORE_PRODUCT_IDS = [
  ...ONE_TIME_PRODUCT_IDS,
  ...PLAN_PRODUCT_IDS,
] as const;

export type StoreProductId = (typeof STORE_PRODUCT_IDS)[number];

export type StoreName = 'appStore' | 'googlePlay';

export interface StoreProduct {
  productId: StoreProductId;
  /** Formatted by the store for the user's storefront, such as "£2.99". */
  displayPrice: string;
  /** In major units of `currencyCode`, such as 2.99. */
  priceAmount: number;
  currencyCode: string;
}

/** A paid transaction. Only the server can tell whether it has since expired or been refunded. */
export interface StoreTransaction {
  transactionId: string;
  /** The `receipt` of `POST /purchases/verify`. */
  receipt: string;
  /** The lower-case user id given to `buy`; null for a purchase made outside the app. */
  accountToken: string | null;
  /** False until the server has stored the transaction. */
  isFinished: boolean;
}

export type PurchaseResult =
  | {status: 'purchased'; transaction: StoreTransaction}
  | {status: 'pending'}
  | {status: 'cancelled'};

export type RestoreResult =
  | {status: 'restored'; transactions: StoreTransaction[]}
  | {status: 'cancelled'};

export type BillingErrorCode =
  | 'store_unavailable'
  | 'product_unavailable'
  | 'purchase_not_allowed'
  | 'network_error'
  | 'failed';

export class BillingError extends Error {
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode, message: string) {
    super(message);
    this.name = 'BillingError';
    this.code = code;
  }
}

/** A store failure rejects with a `BillingError`. A cancellation is a result, not an error. */
export interface Billing {
  store: StoreName;
  /** The store's page for changing or cancelling All-access. */
  manageSubscriptionUrl: string;
  /** Omits products that the store does not offer, so the list can be empty. */
  listProducts(): Promise<StoreProduct[]>;
  /**
   * Opens the store's purchase sheet. `accountToken` is the user id. Buying a plan replaces the
   * other plan; buying an owned product returns its existing transaction. Verify and finish
   * unfinished transactions first, or the App Store can return one of them without charging.
   */
  buy(productId: StoreProductId, accountToken: string): Promise<PurchaseResult>;
  /** Can prompt for store credentials, so call it only from the Restore button. */
  restore(): Promise<RestoreResult>;
  /** Unfinished and owned transactions of the store account, whatever their `accountToken`. Never prompts. */
  listTransactions(): Promise<StoreTransaction[]>;
  /** Products that `accountToken` bought and that await approval or payment. Survives a restart. */
  listPendingProductIds(accountToken: string): Promise<StoreProductId[]>;
  /** Call once the server has stored `transaction`, also when it is expired or revoked. */
  finishTransaction(transaction: StoreTransaction): Promise<void>;
  /**
   * Calls `listener` for transactions that arrive outside `buy`: approvals, renewals and refunds.
   * One transaction can arrive repeatedly. Returns the unsubscribe function.
   */
  onUpdate(listener: (transaction: StoreTransaction) => void): () => void;
}
