export interface StoreProduct {
  productId: string;
  displayPrice: string;
  priceAmount: number;
  currencyCode: string;
}

export interface StoreTransaction {
  store: 'appStore' | 'googlePlay';
  transactionId: string;
  productId: string;
  receipt: string;
}

export type PurchaseResult =
  | {status: 'purchased'; transaction: StoreTransaction}
  | {status: 'pending'}
  | {status: 'cancelled'};

export interface Billing {
  listProducts(): Promise<StoreProduct[]>;
  buy(productId: string, accountToken: string): Promise<PurchaseResult>;
  restore(): Promise<StoreTransaction[]>;
  onUpdate(listener: (transaction: StoreTransaction) => void): () => void;
}
