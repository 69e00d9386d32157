import {
  pairTraitsWithChoices,
  resolveAnswers,
  type GuideText,
  type PlayedSet,
} from '../../content/index.ts';
import {defineBatchedQuery, formatUtcColumn} from '../../db/batched-query.ts';
import {defineBatchedWrite} from '../../db/batched-write.ts';
import type {Database, QueryExecutor} from '../../db/database.ts';
import type {ContentSource} from '../../generation/schemas.ts';
import {requireAttempt, type AttemptReference} from '../attempts/queries.ts';
import type {AttemptRow} from '../attempts/tables.ts';
import {requireUnlockedPill} from '../entitlements/access.ts';
import type {UserContext} from '../users/user-context.ts';
import type {GuideRow, StoredGuide} from './tables.ts';

export interface AttemptWithGuide extends Pick<
  AttemptRow,
  'id' | 'pillId' | 'setIndex' | 'setRevision' | 'answers'
> {
  /** Null when the guide has not been started. */
  guide: GuideRow | null;
}

/** A column of a batched query on `attempts`, with the attempt's `GuideRow` or null. */
export const GUIDE_COLUMN = `
  (select guide from (
    select attempt_id as "attemptId", content,
      ${formatUtcColumn('guides.generation_deadline')} as "generationDeadline"
    from guides where attempt_id = attempts.id
  ) as guide) as guide`;

const selectGuide = defineBatchedQuery<AttemptReference, AttemptWithGuide>({
  name: 'select_guide',
  inputTypes: {userId: 'uuid', attemptId: 'uuid'},
  text: `
    select id, pill_id as "pillId", set_index as "setIndex",
      set_revision as "setRevision", answers, ${GUIDE_COLUMN}
    from attempts where id = input."attemptId" and user_id = input."userId"`,
});

/** Throws for another user's attempt and for a locked pill. */
export async function getAttemptWithGuide(
  database: Database,
  {access, user}: UserContext,
  attemptId: string,
): Promise<AttemptWithGuide> {
  const rows = await selectGuide(database, {userId: user.id, attemptId});
  const attempt = requireAttempt(rows, attemptId);
  requireUnlockedPill(access, attempt.pillId);
  return attempt;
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

const upsertGuide = defineBatchedWrite<{
  attemptId: string;
  content: StoredGuide;
}>({
  name: 'upsert_guides',
  inputTypes: {attemptId: 'uuid', content: 'jsonb'},
  getKey: input => input.attemptId,
  text: `
    insert into guides (attempt_id, content)
    select "attemptId", content from input
    on conflict (attempt_id) do update
      set content = excluded.content, generation_deadline = null
      where guides.content is null
    returning attempt_id as key`,
});

/** Returns false, and stores nothing, when the attempt already has a written guide. */
export async function storeGuide(
  executor: QueryExecutor,
  attemptId: string,
  content: StoredGuide,
): Promise<boolean> {
  return Boolean(await upsertGuide(executor, {attemptId, content}));
}
