import {
  and,
  desc,
  eq,
  isNotNull,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import {
  definePreparedQuery,
  type Database,
  type QueryExecutor,
} from '../../db/database.ts';
import {ApiError} from '../../http/errors.ts';
import type {AttemptQuery} from './schemas.ts';
import {attempts, type AttemptRow} from './tables.ts';

const PAGE_SIZE = 10;

const belongsToUser = eq(attempts.userId, sql.placeholder('userId'));
const belongsToPill = eq(attempts.pillId, sql.placeholder('pillId'));
const hasCard = isNotNull(attempts.card);
const newestFirst = [desc(attempts.submittedAt), desc(attempts.sequenceNumber)];

function isOlderThan(attemptId: SQLWrapper): SQL {
  return sql`(${attempts.submittedAt}, ${attempts.sequenceNumber}) < (
    select other.submitted_at, other.sequence_number from ${attempts} other
    where other.id = ${attemptId} and other.user_id = ${sql.placeholder('userId')}
  )`;
}

const selectAttempt = definePreparedQuery(database =>
  database
    .select()
    .from(attempts)
    .where(and(eq(attempts.id, sql.placeholder('attemptId')), belongsToUser))
    .prepare('select_attempt'),
);

export function createAttemptNotFoundError(attemptId: string): ApiError {
  return new ApiError('not_found', `Attempt ${attemptId} was not found.`);
}

export async function getAttempt(
  database: Database,
  userId: string,
  attemptId: string,
): Promise<AttemptRow> {
  const [attempt] = await selectAttempt(database).execute({userId, attemptId});
  if (!attempt) {
    throw createAttemptNotFoundError(attemptId);
  }
  return attempt;
}

const summaryColumns = {
  id: attempts.id,
  pillId: attempts.pillId,
  setIndex: attempts.setIndex,
  submittedAt: attempts.submittedAt,
  card: attempts.card,
  generationDeadline: attempts.generationDeadline,
};

export type AttemptSummary = Pick<AttemptRow, keyof typeof summaryColumns>;

interface PageQuery {
  execute(values: AttemptQuery & {userId: string}): Promise<AttemptSummary[]>;
}

function preparePageQuery(
  database: QueryExecutor,
  name: string,
  condition?: SQL,
): PageQuery {
  return database
    .select(summaryColumns)
    .from(attempts)
    .where(and(belongsToUser, belongsToPill, hasCard, condition))
    .orderBy(...newestFirst)
    .limit(PAGE_SIZE + 1)
    .prepare(name);
}

const selectFirstPage = definePreparedQuery(database =>
  preparePageQuery(database, 'select_first_attempt_page'),
);

const selectNextPage = definePreparedQuery(database =>
  preparePageQuery(
    database,
    'select_next_attempt_page',
    isOlderThan(sql.placeholder('cursor')),
  ),
);

export async function listGeneratedAttempts(
  database: Database,
  userId: string,
  query: AttemptQuery,
): Promise<{rows: AttemptSummary[]; nextCursor: string | null}> {
  const selectPage = query.cursor ? selectNextPage : selectFirstPage;
  const rows = await selectPage(database).execute({userId, ...query});
  const cursorRow = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {rows: rows.slice(0, PAGE_SIZE), nextCursor: cursorRow?.id ?? null};
}

const selectAttemptWithPrevious = definePreparedQuery(database => {
  const attempt = alias(attempts, 'attempt');
  const previous = database
    .select({
      id: attempts.id,
      submittedAt: attempts.submittedAt,
      answers: attempts.answers,
      card: attempts.card,
    })
    .from(attempts)
    .where(
      and(
        belongsToUser,
        eq(attempts.pillId, attempt.pillId),
        eq(attempts.setIndex, attempt.setIndex),
        hasCard,
        isOlderThan(sql.placeholder('attemptId')),
      ),
    )
    .orderBy(...newestFirst)
    .limit(1)
    .as('previous');
  return database
    .select()
    .from(attempt)
    .leftJoinLateral(previous, sql`true`)
    .where(
      and(
        eq(attempt.id, sql.placeholder('attemptId')),
        eq(attempt.userId, sql.placeholder('userId')),
      ),
    )
    .prepare('select_attempt_with_previous');
});

export type PreviousAttempt = Pick<
  AttemptRow,
  'id' | 'submittedAt' | 'answers' | 'card'
>;

/** `previous` is the generated attempt of the same set that was finished before this one. */
export async function getAttemptWithPrevious(
  database: Database,
  userId: string,
  attemptId: string,
): Promise<{attempt: AttemptRow; previous: PreviousAttempt | null}> {
  const [row] = await selectAttemptWithPrevious(database).execute({
    userId,
    attemptId,
  });
  if (!row) {
    throw createAttemptNotFoundError(attemptId);
  }
  return row;
}
