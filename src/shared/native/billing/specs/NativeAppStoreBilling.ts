import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export type AppStoreProduct = {
  id: string;
  displayPrice: string;
  price: number;
  currencyCode: string;
};

export type AppStoreTransaction = {
  /** `Transaction.id` in decimal, because a UInt64 can exceed `Number.MAX_SAFE_INTEGER`. */
  id: string;
  productId: string;
  jws: string;
  appAccountToken?: string;
};

export type AppStorePurchaseResult = {
  /** Absent while the purchase is pending. */
  transaction?: AppStoreTransaction;
};

/** StoreKit 2. A rejection's `code` is the name of the StoreKit error case, such as "userCancelled". */
export interface Spec extends TurboModule {
  fetchProducts(productIds: ReadonlyArray<string>): Promise<AppStoreProduct[]>;
  purchaseProduct(
    productId: string,
    appAccountToken: string,
  ): Promise<AppStorePurchaseResult>;
  getUnfinishedTransactions(): Promise<AppStoreTransaction[]>;
  getCurrentEntitlements(): Promise<AppStoreTransaction[]>;
  syncTransactions(): Promise<void>;
  finishTransaction(transactionId: string): Promise<void>;
  /** Starts emitting `onTransactionUpdated`. Further calls do nothing. */
  observeTransactions(): void;
  readonly onTransactionUpdated: CodegenTypes.EventEmitter<AppStoreTransaction>;
}

/** Null on Android. */
export default TurboModuleRegistry.get<Spec>('AppStoreBilling');
