import type {PillId} from '../../content/index.ts';
import {
  defineBatchedQuery,
  formatUtcColumn,
  type JsonRow,
} from '../../db/batched-query.ts';
import {getSingleRow, type Database} from '../../db/database.ts';
import {ApiError} from '../../http/errors.ts';
import {SELECT_NEWEST_RESULTS} from '../attempts/set-progress.ts';
import type {UserContext} from '../users/user-context.ts';
import {requireReadableChapter} from './access.ts';
import type {ReadingState} from './schemas.ts';
import type {ChapterRow} from './tables.ts';

export type ChapterSummary = JsonRow<Omit<ChapterRow, 'userId' | 'body'>>;

export interface BookRows {
  /** In chapter order. */
  chapterRows: ChapterSummary[];
  readingState: ReadingState | null;
  /** The newest result of each played set. */
  results: {id: string; pillId: PillId}[];
}

/** The columns of a `ChapterSummary`. */
export const CHAPTER_SUMMARY_COLUMNS = `
  chapters.id, chapters.title, chapters.traits, chapters.source, chapters.revision,
  pill_id as "pillId", "order", attempt_ids as "attemptIds",
  image_key as "imageKey", word_count as "wordCount", audio_url as "audioUrl",
  ${formatUtcColumn('completed_at')} as "completedAt",
  ${formatUtcColumn('generated_at')} as "generatedAt",
  ${formatUtcColumn('generation_deadline')} as "generationDeadline"`;

const SELECT_CHAPTER_SUMMARIES = `
  select ${CHAPTER_SUMMARY_COLUMNS} from chapters where user_id = input."userId"`;

/** Yields `BookRows`, as a batched query or a subquery of one. */
export const SELECT_BOOK = `
  select
    array(
      select chapter from (${SELECT_CHAPTER_SUMMARIES}) as chapter
      order by "order"
    ) as "chapterRows",
    (select state from (
      select chapter_id as "chapterId", revision, position, page,
        page_count as "pageCount", ${formatUtcColumn('read_at')} as "readAt"
      from reading_states where user_id = input."userId"
    ) as state) as "readingState",
    array(
      select result from (
        select id, pill_id as "pillId" from (${SELECT_NEWEST_RESULTS}) as newest
      ) as result
    ) as results`;

const selectBook = defineBatchedQuery<{userId: string}, BookRows>({
  name: 'select_book',
  inputTypes: {userId: 'uuid'},
  text: SELECT_BOOK,
});

export async function getBookRows(
  database: Database,
  userId: string,
): Promise<BookRows> {
  return getSingleRow(await selectBook(database, {userId}));
}

export function hasNewerResult(
  {pillId, attemptIds}: Pick<ChapterRow, 'pillId' | 'attemptIds'>,
  results: BookRows['results'],
): boolean {
  return results.some(
    result => result.pillId === pillId && !attemptIds.includes(result.id),
  );
}

type ChapterWithBody = Pick<ChapterRow, 'id' | 'pillId' | 'title' | 'body'>;

const selectChapter = defineBatchedQuery<
  {userId: string; chapterId: string},
  ChapterWithBody
>({
  name: 'select_chapter',
  inputTypes: {userId: 'uuid', chapterId: 'uuid'},
  text: `
    select id, pill_id as "pillId", title, body from chapters
    where user_id = input."userId" and id = input."chapterId"`,
});

const selectChapterSummary = defineBatchedQuery<
  {userId: string; chapterId: string},
  ChapterSummary
>({
  name: 'select_chapter_summary',
  inputTypes: {userId: 'uuid', chapterId: 'uuid'},
  text: `${SELECT_CHAPTER_SUMMARIES} and id = input."chapterId"`,
});

export function requireChapter<Row>([chapter]: Row[], chapterId: string): Row {
  if (!chapter) {
    throw new ApiError('not_found', `Chapter ${chapterId} was not found.`);
  }
  return chapter;
}

export async function getChapterSummary(
  database: Database,
  userId: string,
  chapterId: string,
): Promise<ChapterSummary> {
  const rows = await selectChapterSummary(database, {userId, chapterId});
  return requireChapter(rows, chapterId);
}

export async function getReadableChapter(
  database: Database,
  {access, user}: UserContext,
  chapterId: string,
): Promise<ChapterWithBody> {
  const rows = await selectChapter(database, {userId: user.id, chapterId});
  const chapter = requireChapter(rows, chapterId);
  requireReadableChapter(access, chapter);
  return chapter;
}
