import {PILL_IDS, SET_INDEXES, type TopTraits} from '../../content/index.ts';
import {
  defineBatchedQuery,
  formatUtcColumn,
  type JsonRow,
} from '../../db/batched-query.ts';
import type {Database} from '../../db/database.ts';
import type {AttemptRow} from './tables.ts';

type NewestAttempt = JsonRow<
  Pick<
    AttemptRow,
    'id' | 'pillId' | 'setIndex' | 'submittedAt' | 'generationDeadline'
  >
>;
type GeneratedAttempt = NewestAttempt & {title: string; traits: TopTraits};
type UnfinishedAttempt = NewestAttempt & {title: null; traits: null};

export type NewestAttemptRow = GeneratedAttempt | UnfinishedAttempt;

export interface SetProgress {
  /** The newest generated attempt of each played set, newest first. */
  results: GeneratedAttempt[];
  /** The newest attempt of each set, where that attempt has no card. */
  unfinishedAttempts: UnfinishedAttempt[];
}

const COLUMNS = `
  id, pill_id, set_index, submitted_at, sequence_number, generation_deadline,
  card->>'title' as title, card->'traits' as traits`;

/**
 * A subquery of a batched query. It probes the index once per set, so it reads
 * at most one row for each, however many results the user has.
 */
export const SELECT_NEWEST_RESULTS = `
  select result.*
  from unnest('{${PILL_IDS.join()}}'::text[]) as pills (id)
  cross join unnest('{${SET_INDEXES.join()}}'::int[]) as sets (index)
  cross join lateral (
    select ${COLUMNS} from attempts
    where user_id = input."userId" and pill_id = pills.id
      and set_index = sets.index and card is not null
    order by submitted_at desc, sequence_number desc
    limit 1
  ) as result`;

/** Yields `NewestAttemptRow`s, as a batched query or a subquery of one. */
export const SELECT_NEWEST_ATTEMPTS = `
  select id, pill_id as "pillId", set_index as "setIndex", title, traits,
    ${formatUtcColumn('submitted_at')} as "submittedAt",
    ${formatUtcColumn('generation_deadline')} as "generationDeadline"
  from (
    ${SELECT_NEWEST_RESULTS}
    union all (
      select distinct on (pill_id, set_index) ${COLUMNS} from attempts
      where user_id = input."userId" and card is null
      order by pill_id, set_index, submitted_at desc, sequence_number desc
    )
  ) as newest
  order by submitted_at desc, sequence_number desc`;

const selectNewestAttempts = defineBatchedQuery<
  {userId: string},
  NewestAttemptRow
>({
  name: 'select_newest_attempts',
  inputTypes: {userId: 'uuid'},
  text: SELECT_NEWEST_ATTEMPTS,
});

export async function getSetProgress(
  database: Database,
  userId: string,
): Promise<SetProgress> {
  return buildSetProgress(await selectNewestAttempts(database, {userId}));
}

export function buildSetProgress(rows: NewestAttemptRow[]): SetProgress {
  const isNewestOfSet = (attempt: NewestAttempt): boolean =>
    attempt ===
    rows.find(
      row => row.pillId === attempt.pillId && row.setIndex === attempt.setIndex,
    );
  return {
    results: rows.filter(row => row.title !== null),
    unfinishedAttempts: rows
      .filter(row => row.title === null)
      .filter(isNewestOfSet),
  };
}
