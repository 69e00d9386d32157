import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export type PlayOffer = {
  productId: string;
  basePlanId: string | null;
  /** Null for the regular price; set for a discount or trial. */
  offerId: string | null;
  offerToken: string | null;
  formattedPrice: string;
  priceAmountMicros: number;
  currencyCode: string;
};

export type PlayPurchase = {
  productId: string;
  purchaseToken: string;
  /** A `Purchase.PurchaseState` constant. */
  purchaseState: number;
  isAcknowledged: boolean;
  obfuscatedAccountId: string | null;
};

export type PlayPurchasesUpdate = {
  responseCode: number;
  debugMessage: string;
  purchases: PlayPurchase[];
};

/** Play Billing. A rejection's `code` is the `BillingResponseCode` in decimal, such as "3". */
export interface Spec extends TurboModule {
  /** Resolves at once when the client is already connected. */
  startConnection(): Promise<void>;
  queryOffers(
    productType: string,
    productIds: ReadonlyArray<string>,
  ): Promise<PlayOffer[]>;
  queryPurchases(productType: string): Promise<PlayPurchase[]>;
  /**
   * Resolves when the sheet opens; its result arrives through `onPurchasesUpdated`.
   * `productId` must come from an earlier `queryOffers` call.
   */
  launchBillingFlow(
    productId: string,
    offerToken: string | null,
    obfuscatedAccountId: string,
    oldPurchaseToken: string | null,
  ): Promise<void>;
  readonly onPurchasesUpdated: CodegenTypes.EventEmitter<PlayPurchasesUpdate>;
}

/** Null on iOS. */
export default TurboModuleRegistry.get<Spec>('PlayBilling');
