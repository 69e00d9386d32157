import {and, eq, isNull, sql} from 'drizzle-orm';
import {
  pairTraitsWithChoices,
  resolveAnswers,
  type GuideText,
  type PlayedSet,
} from '../../content/index.ts';
import {
  definePreparedQuery,
  type Database,
  type QueryExecutor,
} from '../../db/database.ts';
import type {ContentSource} from '../../generation/schemas.ts';
import {createAttemptNotFoundError} from '../attempts/queries.ts';
import {attempts} from '../attempts/tables.ts';
import {requireUnlockedPill} from '../entitlements/access.ts';
import type {UserContext} from '../users/user-context.ts';
import {guides, type GuideRow, type StoredGuide} from './tables.ts';

const selectGuide = definePreparedQuery(database =>
  database
    .select({pillId: attempts.pillId, guide: guides})
    .from(attempts)
    .leftJoin(guides, eq(guides.attemptId, attempts.id))
    .where(
      and(
        eq(attempts.id, sql.placeholder('attemptId')),
        eq(attempts.userId, sql.placeholder('userId')),
      ),
    )
    .prepare('select_guide'),
);

/**
 * Returns null when the guide has not been started. Throws for another user's
 * attempt and for a locked pill.
 */
export async function findAccessibleGuide(
  database: Database,
  {access, user}: UserContext,
  attemptId: string,
): Promise<GuideRow | null> {
  const [row] = await selectGuide(database).execute({
    attemptId,
    userId: user.id,
  });
  if (!row) {
    throw createAttemptNotFoundError(attemptId);
  }
  requireUnlockedPill(access, row.pillId);
  return row.guide;
}

export function buildGuide(
  playedSet: PlayedSet,
  text: GuideText,
  source: ContentSource,
): StoredGuide {
  const strengthEvidence = pairTraitsWithChoices(resolveAnswers(playedSet)).map(
    ({trait, choice}) => ({trait, choiceLabel: choice.label}),
  );
  return {...text, strengthEvidence, source};
}

/** Does nothing when the attempt already has a written guide. */
export async function storeGuide(
  executor: QueryExecutor,
  attemptId: string,
  content: StoredGuide,
): Promise<void> {
  await executor
    .insert(guides)
    .values({attemptId, content})
    .onConflictDoUpdate({
      target: guides.attemptId,
      set: {content, generationDeadline: null},
      setWhere: isNull(guides.content),
    });
}
