import {z} from 'zod';

const epochMillisecondsSchema = z
  .number()
  .transform(milliseconds => new Date(milliseconds));

// Apple signs nothing in its other two environments, Xcode and LocalTesting.
const environmentSchema = z
  .enum(['Production', 'Sandbox'])
  .transform(name => (name === 'Production' ? 'production' : 'sandbox'));

export const transactionSchema = z.object({
  transactionId: z.string(),
  originalTransactionId: z.string(),
  bundleId: z.string(),
  productId: z.string(),
  environment: environmentSchema,
  appAccountToken: z.string().toLowerCase().optional(),
  purchaseDate: epochMillisecondsSchema,
  expiresDate: epochMillisecondsSchema.optional(),
  revocationDate: epochMillisecondsSchema.optional(),
  signedDate: epochMillisecondsSchema,
});
export type AppStoreTransaction = z.infer<typeof transactionSchema>;

export const gracePeriodRenewalSchema = z.object({
  gracePeriodExpiresDate: epochMillisecondsSchema,
});

export const notificationBodySchema = z.object({signedPayload: z.string()});

export const notificationSchema = z.object({
  notificationUUID: z.string(),
  data: z
    .object({
      bundleId: z.string(),
      appAppleId: z.number().optional(),
      environment: environmentSchema,
      signedTransactionInfo: z.string().optional(),
    })
    .optional(),
});

export type AppStoreNotification = z.infer<typeof notificationSchema>;

export const historyPageSchema = z.object({
  signedTransactions: z.array(z.string()),
  hasMore: z.boolean(),
  revision: z.string().optional(),
});

const subscriptionStatusSchema = z.object({
  originalTransactionId: z.string(),
  status: z.literal([1, 2, 3, 4, 5]),
  signedTransactionInfo: z.string(),
  signedRenewalInfo: z.string(),
});
export type SubscriptionStatus = z.infer<typeof subscriptionStatusSchema>;

export const subscriptionGroupsSchema = z.object({
  data: z.array(
    z.object({lastTransactions: z.array(subscriptionStatusSchema)}),
  ),
});
