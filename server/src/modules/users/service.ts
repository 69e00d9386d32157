import {and, eq, isNull, lte, sql} from 'drizzle-orm';
import type {PgUpdateSetSource} from 'drizzle-orm/pg-core';
import {changeTimezone} from '../../calendar/local-date.ts';
import {capTimestamp} from '../../clock.ts';
import type {Database} from '../../db/database.ts';
import type {Dependencies} from '../../dependencies.ts';
import type {LanguageService} from '../../generation/language-service.ts';
import {ApiError} from '../../http/errors.ts';
import {isConsentRequired} from './consent.ts';
import type {User, UserUpdate} from './schemas.ts';
import {users, type UserRow} from './tables.ts';

export function serializeUser(
  user: UserRow,
  languageService: LanguageService | null,
): User {
  return {
    id: user.id,
    email: user.email,
    createdAt: user.createdAt.toISOString(),
    aiConsent: user.aiConsent,
    isConsentRequired: isConsentRequired(user, languageService),
    languageServiceProvider: languageService?.providerName ?? null,
    reminderTime: user.reminderTime,
    timezone: user.timezone,
    deleteRequestedAt: user.deleteRequestedAt?.toISOString() ?? null,
  };
}

/** Ignores users who have requested deletion. */
export async function findUserByEmail(
  database: Database,
  email: string,
): Promise<UserRow | undefined> {
  const [user] = await database
    .select()
    .from(users)
    .where(and(eq(users.email, email), isNull(users.deleteRequestedAt)));
  return user;
}

function getConsentChanges(
  {clock, languageService}: Dependencies,
  {aiConsent, aiConsentChosenAt, languageServiceProvider}: UserUpdate,
): PgUpdateSetSource<typeof users> {
  const now = clock.getCurrentTime();
  const chosenAt = capTimestamp(aiConsentChosenAt ?? now.toISOString(), now);
  const provider = languageService?.providerName ?? null;
  // A choice that was queued offline does not cover a provider configured since.
  const wasProviderShown =
    languageServiceProvider === undefined ||
    languageServiceProvider === provider;
  const hasNoLaterOptOut = sql`(${users.aiConsent} or ${lte(users.consentConfirmedAt, chosenAt)})`;
  return {
    aiConsent: aiConsent ? hasNoLaterOptOut : false,
    consentConfirmedAt: sql`greatest(${users.consentConfirmedAt}, ${chosenAt.toISOString()})`,
    consentProvider: wasProviderShown ? provider : null,
  };
}

export async function updateUser(
  dependencies: Dependencies,
  user: UserRow,
  update: UserUpdate,
): Promise<UserRow> {
  const {clock, database} = dependencies;
  const {aiConsent, reminderTime, timezone} = update;
  const changes = {
    ...(aiConsent !== undefined && getConsentChanges(dependencies, update)),
    ...(reminderTime !== undefined && {reminderTime}),
    ...(timezone !== undefined &&
      changeTimezone(user, timezone, clock.getCurrentTime())),
  };
  if (Object.keys(changes).length === 0) {
    return user;
  }
  const [updatedUser] = await database
    .update(users)
    .set(changes)
    .where(eq(users.id, user.id))
    .returning();
  if (!updatedUser) {
    throw new ApiError('unauthorized', 'The user has been deleted.');
  }
  return updatedUser;
}
