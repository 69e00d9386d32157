import {z} from '@hono/zod-openapi';
import {timestampSchema} from '../../http/contract.ts';
import {pillIdSchema} from '../pills/schemas.ts';

export const entitlementKindSchema = z
  .enum(['pill', 'book', 'allAccess'])
  .openapi('EntitlementKind');

export const entitlementStateSchema = z
  .enum(['active', 'grace', 'expired', 'revoked'])
  .openapi('EntitlementState');

export const storeSchema = z.enum(['appStore', 'googlePlay']).openapi('Store');

export const entitlementSchema = z
  .object({
    kind: entitlementKindSchema,
    pillId: z.union([pillIdSchema, z.null()]),
    expiresAt: timestampSchema.nullable(),
    state: entitlementStateSchema,
    productId: z.string(),
    store: storeSchema,
  })
  .openapi('Entitlement');

const accessGrantSchema = z
  .object({
    unlockedPillIds: z.array(pillIdSchema),
    hasBook: z.boolean(),
    isPaid: z.boolean(),
    hasAllAccess: z.boolean(),
  })
  .openapi('AccessGrant');

export const accessSchema = z
  .object({
    current: accessGrantSchema,
    currentUntil: timestampSchema
      .nullable()
      .describe(
        'An offline app applies afterExpiry instead of current from this time.',
      ),
    afterExpiry: accessGrantSchema,
  })
  .openapi('Access');

export type EntitlementKind = z.infer<typeof entitlementKindSchema>;
export type EntitlementState = z.infer<typeof entitlementStateSchema>;
export type Store = z.infer<typeof storeSchema>;
export type Entitlement = z.infer<typeof entitlementSchema>;
export type AccessGrant = z.infer<typeof accessGrantSchema>;
export type Access = z.infer<typeof accessSchema>;
