import {and, desc, eq, lt, sql} from 'drizzle-orm';
import {definePreparedQuery} from '../../db/database.ts';
import {capsules} from './tables.ts';

export const PAGE_SIZE = 10;

const {id, date, quotaIndex, content, done} = capsules;
const rowColumns = {id, date, quotaIndex, content, done};
const belongsToUser = eq(capsules.userId, sql.placeholder('userId'));

/** Yields the `CapsuleRow`s of the date and of its week's free capsules, as a subquery of a batched query. */
export const SELECT_WEEK_CAPSULES = `
  select id, date, quota_index as "quotaIndex", content, done
  from capsules
  where user_id = input."userId"
    and date between input."weekStart" and input."weekStart" + 6
    and (date = input.date or quota_index is not null)`;

export const selectCapsulePage = definePreparedQuery(database =>
  database
    .select(rowColumns)
    .from(capsules)
    .where(and(belongsToUser, lt(date, sql.placeholder('cursor'))))
    .orderBy(desc(date))
    .limit(PAGE_SIZE + 1)
    .prepare('select_capsule_page'),
);

export const insertCapsule = definePreparedQuery(database =>
  database
    .insert(capsules)
    .values({
      userId: sql.placeholder('userId'),
      date: sql.placeholder('date'),
      weekStart: sql.placeholder('weekStart'),
      quotaIndex: sql.placeholder('quotaIndex'),
      templateId: sql.placeholder('templateId'),
      content: sql.placeholder('content'),
    })
    .onConflictDoNothing()
    .returning(rowColumns)
    .prepare('insert_capsule'),
);

export const updateCapsuleDone = definePreparedQuery(database =>
  database
    .update(capsules)
    .set({done: sql`${sql.placeholder('done')}`})
    .where(and(belongsToUser, eq(id, sql.placeholder('capsuleId'))))
    .returning(rowColumns)
    .prepare('update_capsule_done'),
);
