import type {Entitlement} from '../entitlements/schemas.ts';
import {pillIdSchema} from '../pills/schemas.ts';

export type Product = Pick<Entitlement, 'productId' | 'kind' | 'pillId'>;

const PRODUCTS: Product[] = [
  ...pillIdSchema.options.map((pillId): Product => ({
    productId: `pill.${pillId}`,
    kind: 'pill',
    pillId,
  })),
  {productId: 'book', kind: 'book', pillId: null},
  {productId: 'all_access.monthly', kind: 'allAccess', pillId: null},
  {productId: 'all_access.yearly', kind: 'allAccess', pillId: null},
];

export function findProduct(productId: string): Product | undefined {
  return PRODUCTS.find(product => product.productId === productId);
}
