import {createHash, randomBytes} from 'node:crypto';
import {eq, isNull} from 'drizzle-orm';
import {getSingleRow, type Database} from '../../db/database.ts';
import type {Dependencies} from '../../dependencies.ts';
import {serializeUser} from '../users/service.ts';
import {users} from '../users/tables.ts';
import type {Session} from './schemas.ts';
import {sessions} from './tables.ts';

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

/** Creates a session for a verified address. `timezone` applies to a new user only. */
export async function createSession(
  {clock, database, languageService}: Dependencies,
  {email, timezone}: {email: string; timezone: string},
): Promise<Session> {
  const token = randomBytes(32).toString('base64url');
  const createdAt = clock.getCurrentTime();
  return database.transaction(async transaction => {
    const user = getSingleRow(
      await transaction
        .insert(users)
        .values({email, timezone, createdAt})
        .onConflictDoUpdate({
          target: users.email,
          targetWhere: isNull(users.deleteRequestedAt),
          set: {email},
        })
        .returning(),
    );
    await transaction
      .insert(sessions)
      .values({tokenHash: hashToken(token), userId: user.id, createdAt});
    return {token, user: serializeUser(user, languageService)};
  });
}

export async function deleteSession(
  database: Database,
  tokenHash: string,
): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}
