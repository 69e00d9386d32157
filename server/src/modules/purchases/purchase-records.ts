import {randomUUID} from 'node:crypto';
import {and, eq, sql, type SQL} from 'drizzle-orm';
import {z} from 'zod';
import type {Transaction} from '../../db/database.ts';
import {entitlements, type EntitlementRow} from '../entitlements/tables.ts';
import {lockUser} from '../users/user-context.ts';
import type {StorePurchase} from './receipt-verifier.ts';
import {purchaseRevocations, type PurchaseRevocation} from './tables.ts';

type PurchaseKey = Pick<StorePurchase, 'store' | 'storeToken'>;

export interface PurchaseRecord {
  /** Null when no existing user owns the purchase; its entitlement is then not stored. */
  ownerId: string | null;
  entitlement: Omit<EntitlementRow, 'id' | 'userId'>;
}

/**
 * Stores `purchase` as its owner's entitlement; `newOwnerId` transfers it.
 * Returns null for a purchase that was never paid.
 */
export async function recordPurchase(
  transaction: Transaction,
  purchase: StorePurchase,
  newOwnerId?: string,
): Promise<PurchaseRecord | null> {
  const {
    store,
    environment,
    storeToken,
    transactionId,
    product,
    state,
    expiresAt,
    previousStoreToken,
    observedAt,
  } = purchase;
  await lockPurchase(transaction, purchase);
  const storedEntitlement = await findEntitlement(transaction, purchase);
  if (state === 'pending' || (state === 'voided' && !storedEntitlement)) {
    return null;
  }
  if (previousStoreToken) {
    await recordRevocation(transaction, {
      store,
      storeToken: previousStoreToken,
      transactionId: null,
      state: 'expired',
    });
  }

  const revocation = await findRevocation(transaction, purchase);
  const observedEntitlement = {
    ...product,
    store,
    environment,
    storeToken,
    transactionId,
    state: revocation?.state ?? (state === 'voided' ? 'revoked' : state),
    expiresAt,
    observedAt,
  };
  const isOutdated =
    storedEntitlement && storedEntitlement.observedAt > observedAt;
  const entitlement = isOutdated ? storedEntitlement : observedEntitlement;

  const userId =
    newOwnerId ??
    storedEntitlement?.userId ??
    (await findPurchaserId(transaction, purchase));
  if (!userId || !(await lockUser(transaction, userId))) {
    return {ownerId: null, entitlement};
  }
  if (storedEntitlement && storedEntitlement.userId !== userId) {
    await detachEntitlement(transaction, storedEntitlement.id);
  }
  await transaction
    .insert(entitlements)
    .values({...entitlement, id: randomUUID(), userId})
    .onConflictDoUpdate({
      target: [
        entitlements.store,
        entitlements.storeToken,
        entitlements.environment,
      ],
      set: entitlement,
    });
  return {ownerId: userId, entitlement};
}

/** Applies to the entitlement now, if there is one, and to every later recordPurchase call. */
export async function recordRevocation(
  transaction: Transaction,
  revocation: PurchaseRevocation,
): Promise<void> {
  const {transactionId, state} = revocation;
  await lockPurchase(transaction, revocation);
  await transaction
    .insert(purchaseRevocations)
    .values(revocation)
    .onConflictDoNothing();
  await transaction
    .update(entitlements)
    .set({state})
    .where(
      and(
        matchEntitlement(revocation),
        transactionId === null
          ? undefined
          : eq(entitlements.transactionId, transactionId),
      ),
    );
}

/** The previous owner keeps a revoked row, so that answers queued before the transfer are still accepted. */
async function detachEntitlement(
  transaction: Transaction,
  id: string,
): Promise<void> {
  await transaction
    .update(entitlements)
    .set({state: 'revoked', expiresAt: null, storeToken: `transferred:${id}`})
    .where(eq(entitlements.id, id));
}

/** An advisory lock, because a new purchase has no row to lock. */
async function lockPurchase(
  transaction: Transaction,
  {store, storeToken}: PurchaseKey,
): Promise<void> {
  await transaction.execute(
    sql`select pg_advisory_xact_lock(hashtext(${store}), hashtext(${storeToken}))`,
  );
}

function matchEntitlement({store, storeToken}: PurchaseKey): SQL | undefined {
  return and(
    eq(entitlements.store, store),
    eq(entitlements.storeToken, storeToken),
  );
}

async function findEntitlement(
  transaction: Transaction,
  purchase: StorePurchase,
): Promise<EntitlementRow | undefined> {
  const [entitlement] = await transaction
    .select()
    .from(entitlements)
    .where(
      and(
        matchEntitlement(purchase),
        eq(entitlements.environment, purchase.environment),
      ),
    );
  return entitlement;
}

/** Renewals share a storeToken, so the refund of an earlier charge does not match. */
async function findRevocation(
  transaction: Transaction,
  purchase: StorePurchase,
): Promise<PurchaseRevocation | undefined> {
  const revocations = await transaction
    .select()
    .from(purchaseRevocations)
    .where(
      and(
        eq(purchaseRevocations.store, purchase.store),
        eq(purchaseRevocations.storeToken, purchase.storeToken),
      ),
    );
  return revocations.find(
    ({transactionId}) =>
      transactionId === null || transactionId === purchase.transactionId,
  );
}

/** The replaced subscription's owner comes first, because Play's account token cannot follow a transfer. */
async function findPurchaserId(
  transaction: Transaction,
  purchase: StorePurchase,
): Promise<string | undefined> {
  const {previousStoreToken, accountToken} = purchase;
  const previousEntitlement = previousStoreToken
    ? await findEntitlement(transaction, {
        ...purchase,
        storeToken: previousStoreToken,
      })
    : undefined;
  return (
    previousEntitlement?.userId ??
    z.uuid().toLowerCase().safeParse(accountToken).data
  );
}
