import {
  and,
  desc,
  eq,
  isNotNull,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import {
  definePreparedQuery,
  type Database,
  type QueryExecutor,
} from '../../db/database.ts';
import {ApiError} from '../../http/errors.ts';
import type {AttemptQuery} from './schemas.ts';
import {attempts, type AttemptRow} from './tables.ts';

const PAGE_SIZE = 20;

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

const selectPreviousAttempt = definePreparedQuery(database =>
  database
    .select()
    .from(attempts)
    .where(
      and(
        belongsToUser,
        belongsToPill,
        eq(attempts.setIndex, sql.placeholder('setIndex')),
        hasCard,
        isOlderThan(sql.placeholder('id')),
      ),
    )
    .orderBy(...newestFirst)
    .limit(1)
    .prepare('select_previous_attempt'),
);

/** Finds the generated attempt of the same set that was finished before this one. */
export async function findPreviousAttempt(
  database: Database,
  {id, userId, pillId, setIndex}: AttemptRow,
): Promise<AttemptRow | undefined> {
  const [attempt] = await selectPreviousAttempt(database).execute({
    id,
    userId,
    pillId,
    setIndex,
  });
  return attempt;
}
