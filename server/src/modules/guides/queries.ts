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
import {createPlaceholders} from '../../db/placeholders.ts';
import type {ContentSource} from '../../generation/schemas.ts';
import {createAttemptNotFoundError} from '../attempts/queries.ts';
import {attempts, type AttemptRow} from '../attempts/tables.ts';
import {requireUnlockedPill} from '../entitlements/access.ts';
import type {UserContext} from '../users/user-context.ts';
import {guides, type GuideRow, type StoredGuide} from './tables.ts';

const {id, pillId, setIndex, setRevision, answers} = attempts;
const attemptColumns = {id, pillId, setIndex, setRevision, answers};

export interface AttemptWithGuide extends Pick<
  AttemptRow,
  keyof typeof attemptColumns
> {
  /** Null when the guide has not been started. */
  guide: GuideRow | null;
}

const selectGuide = definePreparedQuery(database =>
  database
    .select({...attemptColumns, guide: guides})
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

/** Throws for another user's attempt and for a locked pill. */
export async function getAttemptWithGuide(
  database: Database,
  {access, user}: UserContext,
  attemptId: string,
): Promise<AttemptWithGuide> {
  const [row] = await selectGuide(database).execute({
    attemptId,
    userId: user.id,
  });
  if (!row) {
    throw createAttemptNotFoundError(attemptId);
  }
  requireUnlockedPill(access, row.pillId);
  return row;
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

const upsertGuide = definePreparedQuery(database =>
  database
    .insert(guides)
    .values(createPlaceholders(guides, ['attemptId', 'content']))
    .onConflictDoUpdate({
      target: guides.attemptId,
      set: {content: sql`excluded.content`, generationDeadline: null},
      setWhere: isNull(guides.content),
    })
    .prepare('upsert_guide'),
);

/** Returns false, and stores nothing, when the attempt already has a written guide. */
export async function storeGuide(
  executor: QueryExecutor,
  attemptId: string,
  content: StoredGuide,
): Promise<boolean> {
  const {rowCount} = await upsertGuide(executor).execute({attemptId, content});
  return rowCount === 1;
}
