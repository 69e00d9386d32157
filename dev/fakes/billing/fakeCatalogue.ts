import {
  STORE_PRODUCT_IDS,
  type StoreProduct,
  type StoreProductId,
} from '../../../src/shared/services';

const PILL_PRICE = 2.99;

const PRICES: Partial<Record<StoreProductId, number>> = {
  book: 6.99,
  'all_access.monthly': 4.99,
  'all_access.yearly': 29.99,
};

export const FAKE_CATALOGUE: StoreProduct[] = STORE_PRODUCT_IDS.map(
  productId => {
    const priceAmount = PRICES[productId] ?? PILL_PRICE;
    return {
      productId,
      priceAmount,
      displayPrice: `$${priceAmount}`,
      currencyCode: 'USD',
    };
  },
);
