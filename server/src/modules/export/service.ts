import {eq, sql} from 'drizzle-orm';
import {rankTraits, resolveAnswers} from '../../content/index.ts';
import {definePreparedQuery, type Database} from '../../db/database.ts';
import type {Dependencies} from '../../dependencies.ts';
import {getPlayedSet} from '../attempts/cards.ts';
import {explainScene} from '../attempts/explanation.ts';
import {serializeAttempt} from '../attempts/service.ts';
import {attempts} from '../attempts/tables.ts';
import {exportBook} from '../book/export.ts';
import {serializeCapsule} from '../capsules/summary.ts';
import {capsules} from '../capsules/tables.ts';
import {isPillUnlocked, serializeEntitlement} from '../entitlements/access.ts';
import {serializeGuide} from '../guides/service.ts';
import {guides} from '../guides/tables.ts';
import {getReadableSlots} from '../rainbow/summary.ts';
import {rainbowDays} from '../rainbow/tables.ts';
import {reports} from '../reports/tables.ts';
import {serializeUser} from '../users/service.ts';
import type {UserContext} from '../users/user-context.ts';
import type {UserExport} from './schemas.ts';

const selectAttempts = definePreparedQuery(database =>
  database
    .select({attempt: attempts, guide: guides})
    .from(attempts)
    .leftJoin(guides, eq(guides.attemptId, attempts.id))
    .where(eq(attempts.userId, sql.placeholder('userId')))
    .orderBy(attempts.submittedAt, attempts.sequenceNumber)
    .prepare('select_exported_attempts'),
);

async function exportAttempts(
  {clock, database}: Dependencies,
  {access, catalog, user}: UserContext,
): Promise<UserExport['attempts']> {
  const rows = await selectAttempts(database).execute({userId: user.id});
  return rows.map(({attempt, guide}) => {
    const answers = resolveAnswers(getPlayedSet(catalog, attempt));
    return {
      ...serializeAttempt(attempt, clock),
      startedAt: attempt.startedAt.toISOString(),
      answers: answers.map(explainScene),
      traitScores: rankTraits(answers),
      guide:
        guide && isPillUnlocked(access, attempt.pillId)
          ? serializeGuide(guide, clock).guide
          : null,
    };
  });
}

const selectCapsules = definePreparedQuery(database =>
  database
    .select()
    .from(capsules)
    .where(eq(capsules.userId, sql.placeholder('userId')))
    .orderBy(capsules.date)
    .prepare('select_exported_capsules'),
);

async function exportCapsules(
  database: Database,
  userId: string,
): Promise<UserExport['capsules']> {
  const rows = await selectCapsules(database).execute({userId});
  return rows.map(serializeCapsule);
}

const selectRainbowDays = definePreparedQuery(database =>
  database
    .select()
    .from(rainbowDays)
    .where(eq(rainbowDays.userId, sql.placeholder('userId')))
    .orderBy(rainbowDays.date)
    .prepare('select_exported_rainbow_days'),
);

async function exportRainbowParts(
  database: Database,
  {access, user}: UserContext,
): Promise<UserExport['rainbowParts']> {
  const rows = await selectRainbowDays(database).execute({userId: user.id});
  return rows.flatMap(row =>
    getReadableSlots(row, access.current.isPaid).map(slot => ({
      date: row.date,
      slot,
      theme: row.content.theme,
      text: row.content[slot],
      source: row.content.source,
      basis: row.content.basis,
    })),
  );
}

const selectReports = definePreparedQuery(database =>
  database
    .select({
      contentKind: reports.contentKind,
      contentId: reports.contentId,
      reason: reports.reason,
      createdAt: reports.createdAt,
    })
    .from(reports)
    .where(eq(reports.userId, sql.placeholder('userId')))
    .orderBy(reports.createdAt)
    .prepare('select_exported_reports'),
);

/** Omits each report's copy of the content, because that text can be locked. */
async function exportReports(
  database: Database,
  userId: string,
): Promise<UserExport['reports']> {
  const rows = await selectReports(database).execute({userId});
  return rows.map(row => ({...row, createdAt: row.createdAt.toISOString()}));
}

/** Reads only: it starts no generation and uses no quota. */
export async function exportUserData(
  dependencies: Dependencies,
  userContext: UserContext,
): Promise<UserExport> {
  const {clock, database, languageService} = dependencies;
  const {entitlements, user} = userContext;
  return {
    exportedAt: clock.getCurrentTime().toISOString(),
    user: serializeUser(user, languageService),
    consent: {
      confirmedAt: user.consentConfirmedAt?.toISOString() ?? null,
      provider: user.consentProvider,
    },
    entitlements: entitlements.map(serializeEntitlement),
    attempts: await exportAttempts(dependencies, userContext),
    book: await exportBook(dependencies, userContext),
    capsules: await exportCapsules(database, user.id),
    rainbowParts: await exportRainbowParts(database, userContext),
    reports: await exportReports(database, user.id),
  };
}
