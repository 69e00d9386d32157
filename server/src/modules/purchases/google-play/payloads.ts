import {z} from 'zod';

// A token becomes a URL path segment: printable ASCII, and never "." or "..".
const purchaseTokenSchema = z
  .string()
  .max(2000)
  .regex(/^[\w-][!-~]*$/);

export const receiptSchema = z.object({
  productId: z.string(),
  purchaseToken: purchaseTokenSchema,
});

export const accessTokenSchema = z.object({
  access_token: z.string(),
  expires_in: z.number(),
});

export const productPurchaseSchema = z.object({
  purchaseStateContext: z.object({
    purchaseState: z.enum(['PURCHASED', 'PENDING', 'CANCELLED']),
  }),
  productLineItem: z.array(z.object({productId: z.string()})),
  acknowledgementState: z.string().optional(),
  orderId: z.string().optional(),
  obfuscatedExternalAccountId: z.string().optional(),
  testPurchaseContext: z.object({}).optional(),
});
export type ProductPurchase = z.infer<typeof productPurchaseSchema>;

const accountIdentifiersSchema = z.object({
  obfuscatedExternalAccountId: z.string().optional(),
});

export const subscriptionPurchaseSchema = z.object({
  subscriptionState: z.enum([
    'SUBSCRIPTION_STATE_ACTIVE',
    'SUBSCRIPTION_STATE_CANCELED',
    'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
    'SUBSCRIPTION_STATE_ON_HOLD',
    'SUBSCRIPTION_STATE_PAUSED',
    'SUBSCRIPTION_STATE_EXPIRED',
    'SUBSCRIPTION_STATE_PENDING',
    'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED',
  ]),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      offerDetails: z.object({basePlanId: z.string()}),
      expiryTime: z.coerce.date().optional(),
      latestSuccessfulOrderId: z.string().optional(),
    }),
  ),
  acknowledgementState: z.string().optional(),
  externalAccountIdentifiers: accountIdentifiersSchema.optional(),
  linkedPurchaseToken: z.string().optional(),
  outOfAppPurchaseContext: z
    .object({
      expiredExternalAccountIdentifiers: accountIdentifiersSchema.optional(),
      expiredPurchaseToken: z.string().optional(),
    })
    .optional(),
  testPurchase: z.object({}).optional(),
});
export type SubscriptionPurchase = z.infer<typeof subscriptionPurchaseSchema>;

const voidedPurchaseSchema = z.object({
  purchaseToken: z.string(),
  orderId: z.string(),
});
export type VoidedPurchase = z.infer<typeof voidedPurchaseSchema>;

export const voidedPurchasePageSchema = z.object({
  voidedPurchases: z.array(voidedPurchaseSchema).default([]),
  tokenPagination: z.object({nextPageToken: z.string().optional()}).optional(),
});

export const pushBodySchema = z.object({
  message: z.object({messageId: z.string(), data: z.base64()}),
});

export const developerNotificationSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: z
    .object({purchaseToken: z.string(), notificationType: z.number()})
    .optional(),
  oneTimeProductNotification: z.object({purchaseToken: z.string()}).optional(),
  voidedPurchaseNotification: voidedPurchaseSchema
    .extend({productType: z.number()})
    .optional(),
});
export type DeveloperNotification = z.infer<typeof developerNotificationSchema>;
