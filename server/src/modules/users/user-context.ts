import {and, eq, isNull, sql} from 'drizzle-orm';
import {latestSeedVersion} from '../../catalog/catalog-cache.ts';
import type {Catalog} from '../../catalog/catalog.ts';
import {defineBatchLoader} from '../../db/batch-loader.ts';
import {
  definePreparedQuery,
  type Database,
  type Transaction,
} from '../../db/database.ts';
import type {Dependencies} from '../../dependencies.ts';
import {sessions} from '../auth/tables.ts';
import {getAccess, type HeldEntitlement} from '../entitlements/access.ts';
import type {Access} from '../entitlements/schemas.ts';
import {entitlements} from '../entitlements/tables.ts';
import {users, type UserRow} from './tables.ts';

/** What a request or job knows about its user, read with one query. */
export interface UserContext {
  user: UserRow;
  entitlements: HeldEntitlement[];
  access: Access;
  catalog: Catalog;
}

interface UserContextRow {
  user: UserRow;
  entitlement: HeldEntitlement | null;
  seedVersion: number | null;
}

const {kind, pillId, expiresAt, state, productId, store, environment} =
  entitlements;
const contextColumns = {
  user: users,
  entitlement: {kind, pillId, expiresAt, state, productId, store, environment},
  seedVersion: latestSeedVersion,
};
const isActive = isNull(users.deleteRequestedAt);

const selectByUserId = definePreparedQuery(database =>
  database
    .select(contextColumns)
    .from(users)
    .leftJoin(entitlements, eq(entitlements.userId, users.id))
    .where(and(eq(users.id, sql.placeholder('userId')), isActive))
    .prepare('select_user_context_by_id'),
);

const selectByTokenHashes = definePreparedQuery(database => {
  const hasRequestedToken = sql`${sessions.tokenHash} = any(${sql.placeholder('tokenHashes')})`;
  return database
    .select({...contextColumns, tokenHash: sessions.tokenHash})
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(entitlements, eq(entitlements.userId, users.id))
    .where(and(hasRequestedToken, isActive))
    .prepare('select_user_contexts_by_token_hashes');
});

const SESSION_BATCH_SIZE = 100;

const loadSessionRows = defineBatchLoader<Database, string, UserContextRow[]>(
  async (database, tokenHashes) => {
    const rows = await selectByTokenHashes(database).execute({tokenHashes});
    return tokenHashes.map(hash => rows.filter(row => row.tokenHash === hash));
  },
  SESSION_BATCH_SIZE,
);

async function buildUserContext(
  {catalogCache, clock}: Dependencies,
  rows: UserContextRow[],
): Promise<UserContext | null> {
  const [firstRow] = rows;
  if (!firstRow) {
    return null;
  }
  const heldEntitlements = rows.flatMap(row => row.entitlement ?? []);
  return {
    user: firstRow.user,
    entitlements: heldEntitlements,
    access: getAccess(heldEntitlements, clock.getCurrentTime()),
    catalog: await catalogCache.getCatalog(firstRow.seedVersion),
  };
}

/** Returns null once the user has requested deletion. */
export async function findUserContext(
  dependencies: Dependencies,
  userId: string,
): Promise<UserContext | null> {
  return buildUserContext(
    dependencies,
    await selectByUserId(dependencies.database).execute({userId}),
  );
}

export async function findUserContextByTokenHash(
  dependencies: Dependencies,
  tokenHash: string,
): Promise<UserContext | null> {
  return buildUserContext(
    dependencies,
    await loadSessionRows(dependencies.database, tokenHash),
  );
}

/**
 * Locks the user's row until the transaction ends, which holds back a consent
 * change or deletion. Returns null once the user has requested deletion.
 */
export async function lockUser(
  transaction: Transaction,
  userId: string,
): Promise<UserRow | null> {
  const [user] = await transaction
    .select()
    .from(users)
    .where(and(eq(users.id, userId), isActive))
    .for('no key update');
  return user ?? null;
}
