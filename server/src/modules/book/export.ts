import {eq} from 'drizzle-orm';
import type {Dependencies} from '../../dependencies.ts';
import type {UserContext} from '../users/user-context.ts';
import {getBookRows} from './queries.ts';
import type {ExportedBook} from './schemas.ts';
import {serializeBook} from './serialization.ts';
import {chapters} from './tables.ts';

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
  const rows = await database
    .select()
    .from(chapters)
    .where(eq(chapters.userId, userId));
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
