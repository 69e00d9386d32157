import {eq, sql} from 'drizzle-orm';
import {definePreparedQuery} from '../../db/database.ts';
import type {Dependencies} from '../../dependencies.ts';
import type {UserContext} from '../users/user-context.ts';
import {getBookRows} from './queries.ts';
import type {ExportedBook} from './schemas.ts';
import {serializeBook} from './serialization.ts';
import {chapters} from './tables.ts';

const selectBodies = definePreparedQuery(database =>
  database
    .select({id: chapters.id, body: chapters.body})
    .from(chapters)
    .where(eq(chapters.userId, sql.placeholder('userId')))
    .prepare('select_chapter_bodies'),
);

/** Returns the book with each readable body, and starts no generation. */
export async function exportBook(
  {clock, database}: Dependencies,
  userContext: UserContext,
): Promise<ExportedBook> {
  const userId = userContext.user.id;
  const book = serializeBook(
    await getBookRows(database, userId),
    userContext,
    clock.getCurrentTime(),
  );
  const rows = await selectBodies(database).execute({userId});
  const bodiesById = new Map(rows.map(({id, body}) => [id, body]));
  return {
    ...book,
    chapters: book.chapters.map(chapter => ({
      ...chapter,
      body:
        chapter.status === 'locked'
          ? null
          : (bodiesById.get(chapter.id) ?? null),
    })),
  };
}
