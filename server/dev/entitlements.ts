import {z} from 'zod';
import type {Database} from '../src/db/database.ts';
import {
  entitlementKindSchema,
  entitlementStateSchema,
} from '../src/modules/entitlements/schemas.ts';
import {entitlements} from '../src/modules/entitlements/tables.ts';
import {pillIdSchema} from '../src/modules/pills/schemas.ts';

export const entitlementSettingSchema = z.object({
  kind: entitlementKindSchema,
  pillId: pillIdSchema.nullish(),
  state: entitlementStateSchema.optional(),
  expiresAt: z.iso.datetime().nullish(),
});

export type EntitlementSetting = z.infer<typeof entitlementSettingSchema>;

/** Grants an entitlement without a store, or changes one that was granted this way. */
export async function setEntitlement(
  database: Database,
  userId: string,
  {kind, pillId = null, state = 'active', expiresAt}: EntitlementSetting,
): Promise<void> {
  const productId = {
    pill: `pill.${pillId}`,
    book: 'book',
    allAccess: 'all_access.yearly',
  }[kind];
  const status = {state, expiresAt: expiresAt ? new Date(expiresAt) : null};
  await database
    .insert(entitlements)
    .values({
      userId,
      kind,
      pillId,
      productId,
      store: 'appStore',
      storeToken: `granted:${userId}:${productId}`,
      ...status,
    })
    .onConflictDoUpdate({
      target: [
        entitlements.store,
        entitlements.storeToken,
        entitlements.environment,
      ],
      set: status,
    });
}
