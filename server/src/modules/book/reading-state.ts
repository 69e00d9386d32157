import {sql} from 'drizzle-orm';
import {capTimestamp} from '../../clock.ts';
import {definePreparedQuery} from '../../db/database.ts';
import type {Dependencies} from '../../dependencies.ts';
import type {UserRow} from '../users/tables.ts';
import {getChapterSummary} from './queries.ts';
import type {ReadingState} from './schemas.ts';
import {readingStates} from './tables.ts';

const upsertReadingState = definePreparedQuery(database =>
  database
    .insert(readingStates)
    .values({
      userId: sql.placeholder('userId'),
      chapterId: sql.placeholder('chapterId'),
      revision: sql.placeholder('revision'),
      position: sql.placeholder('position'),
      page: sql.placeholder('page'),
      pageCount: sql.placeholder('pageCount'),
      readAt: sql.placeholder('readAt'),
    })
    .onConflictDoUpdate({
      target: readingStates.userId,
      set: {
        chapterId: sql`excluded.chapter_id`,
        revision: sql`excluded.revision`,
        position: sql`excluded.position`,
        page: sql`excluded.page`,
        pageCount: sql`excluded.page_count`,
        readAt: sql`excluded.read_at`,
      },
      setWhere: sql`${readingStates.readAt} <= excluded.read_at`,
    })
    .prepare('upsert_reading_state'),
);

/** Requires no entitlement, because a state that was queued offline may predate a refund. */
export async function saveReadingState(
  {clock, database}: Dependencies,
  user: UserRow,
  state: ReadingState,
): Promise<void> {
  if (state.chapterId !== null) {
    await getChapterSummary(database, user.id, state.chapterId);
  }
  // A phone whose clock runs ahead must not win against later reading.
  const readAt = capTimestamp(state.readAt, clock.getCurrentTime());
  await upsertReadingState(database).execute({
    ...state,
    userId: user.id,
    readAt: new Date(Math.max(readAt.getTime(), 0)),
  });
}
