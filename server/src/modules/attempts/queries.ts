import {
  defineBatchedQuery,
  formatUtcColumn,
  type BatchedQuery,
  type JsonRow,
} from '../../db/batched-query.ts';
import {defineBatchedWrite} from '../../db/batched-write.ts';
import type {Database} from '../../db/database.ts';
import {ApiError} from '../../http/errors.ts';
import type {AttemptQuery} from './schemas.ts';
import type {AttemptRow} from './tables.ts';

const PAGE_SIZE = 10;

/** The columns that a response needs. */
export type AttemptSummary = JsonRow<
  Pick<
    AttemptRow,
    'id' | 'pillId' | 'setIndex' | 'submittedAt' | 'card' | 'generationDeadline'
  >
>;

export type AnsweredAttempt = AttemptSummary &
  Pick<AttemptRow, 'setRevision' | 'answers'>;

export interface AttemptReference {
  userId: string;
  attemptId: string;
}

const SUMMARY_COLUMNS = `
  id, pill_id as "pillId", set_index as "setIndex", card,
  ${formatUtcColumn('submitted_at')} as "submittedAt",
  ${formatUtcColumn('generation_deadline')} as "generationDeadline"`;

export const ANSWERED_ATTEMPT_COLUMNS = `${SUMMARY_COLUMNS}, set_revision as "setRevision", answers`;

const NEWEST_FIRST = 'order by submitted_at desc, sequence_number desc';

/** Returns no row when the id exists. */
export const insertAttempt = defineBatchedWrite<
  JsonRow<Omit<AttemptRow, 'sequenceNumber'>>
>({
  name: 'insert_attempts',
  inputTypes: {
    id: 'uuid',
    userId: 'uuid',
    pillId: 'text',
    setIndex: 'int',
    setRevision: 'int',
    answers: 'jsonb',
    startedAt: 'timestamptz',
    submittedAt: 'timestamptz',
    card: 'jsonb',
    generationDeadline: 'timestamptz',
  },
  getKey: input => input.userId,
  text: `
    insert into attempts (id, user_id, pill_id, set_index, set_revision,
      answers, started_at, submitted_at, card, generation_deadline)
    select id, "userId", "pillId", "setIndex", "setRevision",
      answers, "startedAt", "submittedAt", card, "generationDeadline"
    from input
    on conflict do nothing
    returning user_id as key`,
});

export function createAttemptNotFoundError(attemptId: string): ApiError {
  return new ApiError('not_found', `Attempt ${attemptId} was not found.`);
}

export function requireAttempt<Row>([attempt]: Row[], attemptId: string): Row {
  if (!attempt) {
    throw createAttemptNotFoundError(attemptId);
  }
  return attempt;
}

const selectAttempt = defineBatchedQuery<AttemptReference, AnsweredAttempt>({
  name: 'select_attempt',
  inputTypes: {userId: 'uuid', attemptId: 'uuid'},
  text: `
    select ${ANSWERED_ATTEMPT_COLUMNS} from attempts
    where id = input."attemptId" and user_id = input."userId"`,
});

export async function getAttempt(
  database: Database,
  userId: string,
  attemptId: string,
): Promise<AnsweredAttempt> {
  const rows = await selectAttempt(database, {userId, attemptId});
  return requireAttempt(rows, attemptId);
}

type PageInput = AttemptQuery & {userId: string};

function definePageQuery(
  name: string,
  condition: string,
): BatchedQuery<PageInput, AttemptSummary> {
  return defineBatchedQuery<PageInput, AttemptSummary>({
    name,
    inputTypes: {userId: 'uuid', pillId: 'text', cursor: 'uuid'},
    text: `
      select ${SUMMARY_COLUMNS} from attempts
      where user_id = input."userId" and pill_id = input."pillId"
        and card is not null and ${condition}
      ${NEWEST_FIRST} limit ${PAGE_SIZE + 1}`,
  });
}

const selectFirstPage = definePageQuery('select_first_attempt_page', 'true');

const selectNextPage = definePageQuery(
  'select_next_attempt_page',
  `(submitted_at, sequence_number) < (
    select submitted_at, sequence_number from attempts
    where id = input.cursor and user_id = input."userId"
  )`,
);

export async function listGeneratedAttempts(
  database: Database,
  userId: string,
  query: AttemptQuery,
): Promise<{rows: AttemptSummary[]; nextCursor: string | null}> {
  const selectPage = query.cursor ? selectNextPage : selectFirstPage;
  const rows = await selectPage(database, {userId, ...query});
  const cursorRow = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {rows: rows.slice(0, PAGE_SIZE), nextCursor: cursorRow?.id ?? null};
}

interface AttemptWithPrevious extends AnsweredAttempt {
  /** The generated attempt of the same set that was finished before this one. */
  previous: AnsweredAttempt | null;
}

const selectAttemptWithPrevious = defineBatchedQuery<
  AttemptReference,
  AttemptWithPrevious
>({
  name: 'select_attempt_with_previous',
  inputTypes: {userId: 'uuid', attemptId: 'uuid'},
  text: `
    select ${ANSWERED_ATTEMPT_COLUMNS},
      (select previous from (
        select ${ANSWERED_ATTEMPT_COLUMNS} from attempts
        where user_id = attempt.user_id and pill_id = attempt.pill_id
          and set_index = attempt.set_index and card is not null
          and (submitted_at, sequence_number)
            < (attempt.submitted_at, attempt.sequence_number)
        ${NEWEST_FIRST} limit 1
      ) as previous) as previous
    from attempts as attempt
    where id = input."attemptId" and user_id = input."userId"`,
});

export async function getAttemptWithPrevious(
  database: Database,
  userId: string,
  attemptId: string,
): Promise<AttemptWithPrevious> {
  const rows = await selectAttemptWithPrevious(database, {userId, attemptId});
  return requireAttempt(rows, attemptId);
}
