import type {Clock} from '../../clock.ts';
import {rankTraits, resolveAnswers} from '../../content/index.ts';
import type {Dependencies} from '../../dependencies.ts';
import {getPlayedSet} from '../attempts/cards.ts';
import {explainScene} from '../attempts/explanation.ts';
import {serializeAttempt} from '../attempts/service.ts';
import {exportBook} from '../book/export.ts';
import {serializeCapsule} from '../capsules/summary.ts';
import {isPillUnlocked, serializeEntitlement} from '../entitlements/access.ts';
import {serializeGuide} from '../guides/service.ts';
import {getReadableSlots} from '../rainbow/summary.ts';
import type {RainbowRow} from '../rainbow/tables.ts';
import {serializeUser} from '../users/service.ts';
import type {UserContext} from '../users/user-context.ts';
import {getExportRows, type ExportedAttemptRow} from './queries.ts';
import type {UserExport} from './schemas.ts';

function exportAttempt(
  attempt: ExportedAttemptRow,
  {access, catalog}: UserContext,
  clock: Clock,
): UserExport['attempts'][number] {
  const answers = resolveAnswers(getPlayedSet(catalog, attempt));
  return {
    ...serializeAttempt(attempt, clock),
    startedAt: attempt.startedAt,
    answers: answers.map(explainScene),
    traitScores: rankTraits(answers),
    guide:
      attempt.guide && isPillUnlocked(access, attempt.pillId)
        ? serializeGuide(attempt.guide, clock).guide
        : null,
  };
}

function exportRainbowParts(
  row: RainbowRow,
  {access}: UserContext,
): UserExport['rainbowParts'] {
  return getReadableSlots(row, access.current.isPaid).map(slot => ({
    date: row.date,
    slot,
    theme: row.content.theme,
    text: row.content[slot],
    source: row.content.source,
    basis: row.content.basis,
  }));
}

/** Reads only: it starts no generation and uses no quota. */
export async function exportUserData(
  dependencies: Dependencies,
  userContext: UserContext,
): Promise<UserExport> {
  const {clock, database, languageService} = dependencies;
  const {entitlements, user} = userContext;
  const [rows, book] = await Promise.all([
    getExportRows(database, user.id),
    exportBook(dependencies, userContext),
  ]);
  return {
    exportedAt: clock.getCurrentTime().toISOString(),
    user: serializeUser(user, languageService),
    consent: {
      confirmedAt: user.consentConfirmedAt?.toISOString() ?? null,
      provider: user.consentProvider,
    },
    entitlements: entitlements.map(serializeEntitlement),
    attempts: rows.attempts.map(row => exportAttempt(row, userContext, clock)),
    book,
    capsules: rows.capsules.map(serializeCapsule),
    rainbowParts: rows.rainbowDays.flatMap(row =>
      exportRainbowParts(row, userContext),
    ),
    reports: rows.reports,
  };
}
