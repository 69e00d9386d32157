import {and, eq, isNull} from 'drizzle-orm';
import {changeTimezone} from '../../calendar/local-date.ts';
import type {Database} from '../../db/database.ts';
import type {Dependencies} from '../../dependencies.ts';
import type {LanguageService} from '../../generation/language-service.ts';
import {ApiError} from '../../http/errors.ts';
import {enqueueJob} from '../../jobs/job-queue.ts';
import {sessions} from '../auth/tables.ts';
import {isConsentRequired} from './consent.ts';
import {deleteUsersJob} from './jobs.ts';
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

export async function updateUser(
  {clock, database, languageService}: Dependencies,
  user: UserRow,
  {languageServiceProvider: shownProvider, ...update}: UserUpdate,
): Promise<UserRow> {
  if (Object.keys(update).length === 0) {
    return user;
  }
  const changes: Partial<UserRow> = {...update};
  if (update.aiConsent !== undefined) {
    const provider = languageService?.providerName ?? null;
    // A choice that was queued offline does not cover a provider configured since.
    const wasProviderShown =
      shownProvider === undefined || shownProvider === provider;
    changes.consentConfirmedAt = clock.getCurrentTime();
    changes.consentProvider = wasProviderShown ? provider : null;
  }
  if (update.timezone !== undefined) {
    Object.assign(
      changes,
      changeTimezone(user, update.timezone, clock.getCurrentTime()),
    );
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

export async function requestUserDeletion(
  {clock, database, jobQueue}: Dependencies,
  userId: string,
): Promise<void> {
  await database.transaction(async transaction => {
    await transaction
      .update(users)
      .set({deleteRequestedAt: clock.getCurrentTime()})
      .where(eq(users.id, userId));
    await transaction.delete(sessions).where(eq(sessions.userId, userId));
    await enqueueJob(jobQueue, deleteUsersJob, {}, transaction);
  });
}
