import {randomUUID} from 'node:crypto';
import {Hono} from 'hono';
import moment from 'moment-timezone';
import {z} from 'zod';
import type {Dependencies} from '../src/dependencies.ts';
import {ApiError} from '../src/http/errors.ts';
import {storeSchema, type Store} from '../src/modules/entitlements/schemas.ts';
import {findProduct} from '../src/modules/purchases/catalog.ts';
import {recordNotification} from '../src/modules/purchases/notifications.ts';
import type {
  ReceiptVerifier,
  ReceiptVerifiers,
  StorePurchase,
} from '../src/modules/purchases/receipt-verifier.ts';

const PERIOD_BY_PRODUCT_ID: Record<string, 'month' | 'year'> = {
  'all_access.monthly': 'month',
  'all_access.yearly': 'year',
};

const fakeReceiptSchema = z.object({
  fakeTransactionId: z.string().min(1),
  productId: z.string(),
  accountToken: z.string(),
  purchasedAt: z.coerce.date(),
});

/** Trusts the receipts of the app's fake Billing. */
export const fakeReceiptVerifiers: ReceiptVerifiers = {
  appStore: createFakeVerifier('appStore'),
  googlePlay: createFakeVerifier('googlePlay'),
};

/** Refunds a fake purchase as a store's notification would. */
export function createRefundRouter(dependencies: Dependencies): Hono {
  const router = new Hono();
  router.put('/dev/refunds/:fakeTransactionId', async context => {
    const refund = {
      storeToken: context.req.param('fakeTransactionId'),
      transactionId: null,
    };
    for (const store of storeSchema.options) {
      await recordNotification(dependencies, {
        store,
        notificationId: randomUUID(),
        reference: null,
        refund,
      });
    }
    return context.body(null, 204);
  });
  return router;
}

function createFakeVerifier(store: Store): ReceiptVerifier {
  return {
    verifyReceipt: receipt =>
      new Promise(resolve => resolve(parseFakeReceipt(store, receipt))),
    fetchPurchase: () => Promise.resolve(null),
    confirmGrant: () => Promise.resolve(),
    verifyNotification: () =>
      Promise.reject(
        new ApiError('unauthorized', 'The fake store sends no notifications.'),
      ),
    listRefunds: () => Promise.resolve([]),
  };
}

function parseFakeReceipt(store: Store, receipt: string): StorePurchase {
  try {
    const {fakeTransactionId, productId, accountToken, purchasedAt} =
      fakeReceiptSchema.parse(JSON.parse(receipt));
    const product = findProduct(productId);
    if (!product) {
      throw new Error(`productId "${productId}" is not in the catalog.`);
    }
    const period = PERIOD_BY_PRODUCT_ID[productId];
    return {
      store,
      environment: 'production',
      storeToken: fakeTransactionId,
      transactionId: fakeTransactionId,
      product,
      state: 'active',
      expiresAt: period
        ? moment.utc(purchasedAt).add(1, period).toDate()
        : null,
      accountToken,
      previousStoreToken: null,
      needsAcknowledgement: false,
      observedAt: purchasedAt,
    };
  } catch (cause) {
    throw new ApiError(
      'receipt_invalid',
      'receipt is not a fake receipt for a catalog product.',
      {cause},
    );
  }
}
