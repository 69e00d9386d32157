import {and, eq, isNull, sql, type SQLWrapper} from 'drizzle-orm';
import {latestSeedVersion} from '../../catalog/catalog-cache.ts';
import type {Catalog} from '../../catalog/catalog.ts';
import {
  definePreparedQuery,
  type QueryExecutor,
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

interface UserContextQuery {
  execute(values: Record<string, string>): Promise<UserContextRow[]>;
}

function prepareUserContextQuery(
  database: QueryExecutor,
  name: string,
  userId: SQLWrapper,
): UserContextQuery {
  const {kind, pillId, expiresAt, state, productId, store, environment} =
    entitlements;
  return database
    .select({
      user: users,
      entitlement: {
        kind,
        pillId,
        expiresAt,
        state,
        productId,
        store,
        environment,
      },
      seedVersion: latestSeedVersion,
    })
    .from(users)
    .leftJoin(entitlements, eq(entitlements.userId, users.id))
    .where(and(eq(users.id, userId), isNull(users.deleteRequestedAt)))
    .prepare(name);
}

const selectByUserId = definePreparedQuery(database =>
  prepareUserContextQuery(
    database,
    'select_user_context_by_id',
    sql.placeholder('userId'),
  ),
);

const selectByTokenHash = definePreparedQuery(database =>
  prepareUserContextQuery(
    database,
    'select_user_context_by_token_hash',
    database
      .select({userId: sessions.userId})
      .from(sessions)
      .where(eq(sessions.tokenHash, sql.placeholder('tokenHash'))),
  ),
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
    await selectByTokenHash(dependencies.database).execute({tokenHash}),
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
    .where(and(eq(users.id, userId), isNull(users.deleteRequestedAt)))
    .for('no key update');
  return user ?? null;
}
