import {z} from '@hono/zod-openapi';
import {
  accessSchema,
  entitlementSchema,
  storeSchema,
} from '../entitlements/schemas.ts';

export const purchaseVerificationSchema = z
  .object({
    store: storeSchema,
    receipt: z
      .string()
      .min(1)
      .describe(
        'App Store: the signed transaction. Google Play: a JSON object with productId and purchaseToken.',
      ),
    transferConfirmed: z
      .boolean()
      .describe(
        'True only after the user agreed to move the purchase to this account.',
      ),
  })
  .openapi('PurchaseVerification');

export const purchaseOutcomeSchema = z
  .object({
    status: z
      .enum(['verified', 'pending'])
      .describe(
        'verified means that the app can finish the transaction. It may be expired or refunded: access says what is unlocked.',
      ),
    entitlements: z.array(entitlementSchema),
    access: accessSchema,
  })
  .openapi('PurchaseOutcome');

export const storeParamsSchema = z.object({store: storeSchema});

export const storeNotificationBodySchema = z
  .looseObject({})
  .describe(
    'An App Store Server Notification (version 2) or a Pub/Sub push message.',
  )
  .openapi('StoreNotificationBody');

export type PurchaseVerification = z.infer<typeof purchaseVerificationSchema>;
export type PurchaseOutcome = z.infer<typeof purchaseOutcomeSchema>;
