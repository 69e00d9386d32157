import {hash, randomBytes} from 'node:crypto';
import {eq, isNull, sql} from 'drizzle-orm';
import {
  definePreparedQuery,
  getSingleRow,
  type Database,
} from '../../db/database.ts';
import {createPlaceholders} from '../../db/placeholders.ts';
import type {Dependencies} from '../../dependencies.ts';
import {serializeUser} from '../users/service.ts';
import {users} from '../users/tables.ts';
import type {Session} from './schemas.ts';
import {sessions} from './tables.ts';

export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

const upsertUserWithSession = definePreparedQuery(database => {
  const user = database.$with('upserted_user').as(
    database
      .insert(users)
      .values(createPlaceholders(users, ['email', 'timezone', 'createdAt']))
      .onConflictDoUpdate({
        target: users.email,
        targetWhere: isNull(users.deleteRequestedAt),
        set: {email: sql`excluded.email`},
      })
      .returning(),
  );
  const session = database.$with('inserted_session').as(
    database.insert(sessions).values({
      ...createPlaceholders(sessions, ['tokenHash', 'createdAt']),
      userId: sql`(select ${user.id} from ${user})`,
    }),
  );
  return database
    .with(user, session)
    .select()
    .from(user)
    .prepare('upsert_user_with_session');
});

/** Creates a session for a verified address. `timezone` applies to a new user only. */
export async function createSession(
  {clock, database, languageService}: Dependencies,
  {email, timezone}: {email: string; timezone: string},
): Promise<Session> {
  const token = randomBytes(32).toString('base64url');
  const rows = await upsertUserWithSession(database).execute({
    email,
    timezone,
    tokenHash: hashToken(token),
    createdAt: clock.getCurrentTime(),
  });
  return {token, user: serializeUser(getSingleRow(rows), languageService)};
}

export async function deleteSession(
  database: Database,
  tokenHash: string,
): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}
