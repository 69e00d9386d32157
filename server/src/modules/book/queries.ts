import {and, eq, sql} from 'drizzle-orm';
import type {PillId} from '../../content/index.ts';
import {
  definePreparedQuery,
  getSingleRow,
  type Database,
} from '../../db/database.ts';
import {ApiError} from '../../http/errors.ts';
import {SELECT_NEWEST_ATTEMPTS} from '../attempts/set-progress.ts';
import type {UserContext} from '../users/user-context.ts';
import {isChapterReadable} from './access.ts';
import type {ReadingState} from './schemas.ts';
import {chapters, type ChapterRow} from './tables.ts';

/** A row as PostgreSQL writes it in JSON, where a timestamp is a string with an offset. */
type JsonRow<Row> = {
  [Key in keyof Row]: Date extends Row[Key]
    ? Exclude<Row[Key], Date> | string
    : Row[Key];
};

export type ChapterSummary = JsonRow<Omit<ChapterRow, 'userId' | 'body'>>;

export interface BookRows {
  /** In chapter order. */
  chapterRows: ChapterSummary[];
  readingState: ReadingState | null;
  /** The newest result of each played set. */
  results: {id: string; pillId: PillId}[];
}

// One row of JSON, because round trips and column parsing dominate this read.
const SELECT_BOOK = `
  select
    (select coalesce(json_agg(chapter order by "order"), '[]') from (
      select id, pill_id as "pillId", "order", completed_at as "completedAt",
        attempt_ids as "attemptIds", traits, title, image_key as "imageKey",
        word_count as "wordCount", audio_url as "audioUrl", source, revision,
        generated_at as "generatedAt", generation_deadline as "generationDeadline"
      from chapters where user_id = $1
    ) as chapter) as "chapterRows",
    (select to_json(state) from (
      select chapter_id as "chapterId", revision, position, page,
        page_count as "pageCount", read_at as "readAt"
      from reading_states where user_id = $1
    ) as state) as "readingState",
    (select coalesce(json_agg(result), '[]') from (
      select id, "pillId" from (${SELECT_NEWEST_ATTEMPTS}) as attempt
      where title is not null
    ) as result) as results`;

export async function getBookRows(
  database: Database,
  userId: string,
): Promise<BookRows> {
  const {rows} = await database.$client.query<BookRows>({
    name: 'select_book',
    text: SELECT_BOOK,
    values: [userId],
  });
  return getSingleRow(rows);
}

export function hasNewerResult(
  {pillId, attemptIds}: Pick<ChapterRow, 'pillId' | 'attemptIds'>,
  results: BookRows['results'],
): boolean {
  return results.some(
    result => result.pillId === pillId && !attemptIds.includes(result.id),
  );
}

const selectChapter = definePreparedQuery(database =>
  database
    .select()
    .from(chapters)
    .where(
      and(
        eq(chapters.id, sql.placeholder('chapterId')),
        eq(chapters.userId, sql.placeholder('userId')),
      ),
    )
    .prepare('select_chapter'),
);

export async function getChapter(
  database: Database,
  userId: string,
  chapterId: string,
): Promise<ChapterRow> {
  const [chapter] = await selectChapter(database).execute({userId, chapterId});
  if (!chapter) {
    throw new ApiError('not_found', `Chapter ${chapterId} was not found.`);
  }
  return chapter;
}

export async function getReadableChapter(
  database: Database,
  {access, user}: UserContext,
  chapterId: string,
): Promise<ChapterRow> {
  const chapter = await getChapter(database, user.id, chapterId);
  if (!isChapterReadable(access, chapter.pillId)) {
    throw new ApiError(
      'content_locked',
      `Chapter ${chapterId} requires the book and pill "${chapter.pillId}".`,
    );
  }
  return chapter;
}

/** Selects the text that a report quotes. */
export async function selectChapterContent(
  database: Database,
  userId: string,
  chapterId: string,
): Promise<{content: object | null}[]> {
  const {title, body, source} = await getChapter(database, userId, chapterId);
  return body === null ? [] : [{content: {title, body, source}}];
}
