import {hash, randomBytes} from 'node:crypto';
import {eq} from 'drizzle-orm';
import {defineBatchedWrite} from '../../db/batched-write.ts';
import type {Database} from '../../db/database.ts';
import type {Dependencies} from '../../dependencies.ts';
import {ApiError} from '../../http/errors.ts';
import {serializeUser} from '../users/service.ts';
import {findUserContextByTokenHash} from '../users/user-context.ts';
import type {Session} from './schemas.ts';
import {sessions} from './tables.ts';

export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

const upsertUserWithSession = defineBatchedWrite<{
  email: string;
  timezone: string;
  tokenHash: string;
  createdAt: Date;
}>({
  name: 'upsert_users_with_sessions',
  inputTypes: {
    email: 'text',
    timezone: 'text',
    tokenHash: 'text',
    createdAt: 'timestamptz',
  },
  getKey: input => input.email,
  auxiliaryStatements: {
    upserted_users: `
      insert into users (email, timezone, created_at)
      select email, timezone, "createdAt" from input
      on conflict (email) where delete_requested_at is null
        do update set email = excluded.email
      returning id, email`,
    inserted_sessions: `
      insert into sessions (token_hash, user_id, created_at)
      select "tokenHash", id, "createdAt"
      from input join upserted_users using (email)`,
  },
  text: 'select email as key from upserted_users',
});

/** Creates a session for a verified address. `timezone` applies to a new user only. */
export async function createSession(
  dependencies: Dependencies,
  {email, timezone}: {email: string; timezone: string},
): Promise<Session> {
  const {clock, database, languageService} = dependencies;
  const token = randomBytes(32).toString('base64url');
  const tokenHash = hashToken(token);
  await upsertUserWithSession(database, {
    email,
    timezone,
    tokenHash,
    createdAt: clock.getCurrentTime(),
  });
  const userContext = await findUserContextByTokenHash(dependencies, tokenHash);
  if (!userContext) {
    throw new ApiError('unauthorized', 'The user has been deleted.');
  }
  return {token, user: serializeUser(userContext.user, languageService)};
}

export async function deleteSession(
  database: Database,
  tokenHash: string,
): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}
