import {randomUUID} from 'node:crypto';
import {and, eq, isNull, sql, type Placeholder, type SQL} from 'drizzle-orm';
import type {ChapterText} from '../../content/index.ts';
import {countWords} from '../../content/text.ts';
import {
  definePreparedQuery,
  type Database,
  type QueryExecutor,
} from '../../db/database.ts';
import {createPlaceholders} from '../../db/placeholders.ts';
import type {ContentSource} from '../../generation/schemas.ts';
import {buildAudioUrl} from '../audio/audio-text.ts';
import {getChapterAudioText} from './audio-text.ts';
import type {ChapterInput, ChapterOutline} from './chapter-input.ts';
import {PARAGRAPH_SEPARATOR} from './schemas.ts';
import {chapters, type ChapterRow} from './tables.ts';

/** Identifies a chapter and the text that it had when it was read. */
export type ChapterVersion = Pick<
  ChapterRow,
  'id' | 'pillId' | 'revision' | 'wordCount'
>;

export interface WrittenChapter {
  outline: ChapterOutline;
  text: ChapterText;
  source: ContentSource;
  generatedAt: Date;
}

const EMPTY_TEXT_COLUMNS = {
  body: null,
  wordCount: null,
  audioUrl: null,
  source: null,
  generatedAt: null,
};

const contentPlaceholders = createPlaceholders(chapters, [
  'attemptIds',
  'traits',
  'imageKey',
  'title',
  'body',
  'wordCount',
  'audioUrl',
  'source',
  'generatedAt',
]);

function buildTextColumns(
  chapterId: string,
  {text, source, generatedAt}: WrittenChapter,
): Pick<ChapterRow, keyof typeof EMPTY_TEXT_COLUMNS> {
  const body = text.paragraphs.join(PARAGRAPH_SEPARATOR);
  return {
    body,
    wordCount: countWords(body),
    audioUrl: buildAudioUrl('chapter', chapterId, getChapterAudioText(text)),
    source,
    generatedAt,
  };
}

const insertChapter = definePreparedQuery(database =>
  database
    .insert(chapters)
    .values({
      ...createPlaceholders(chapters, [
        'id',
        'userId',
        'pillId',
        'completedAt',
      ]),
      ...contentPlaceholders,
      order: sql`(select coalesce(max("order"), 0) + 1 from ${chapters} where user_id = ${sql.placeholder('userId')})`,
    })
    .onConflictDoNothing()
    .prepare('insert_chapter'),
);

/**
 * Appends a chapter, which is only a title page when `writtenChapter` is null.
 * Returns false when a parallel request took its pill or its order.
 */
export async function appendChapter(
  database: Database,
  userId: string,
  {pillId, completedAt, outline, templateText}: ChapterInput,
  writtenChapter: WrittenChapter | null,
): Promise<boolean> {
  const id = randomUUID();
  const {rowCount} = await insertChapter(database).execute({
    id,
    userId,
    pillId,
    completedAt,
    ...outline,
    title: templateText.title,
    ...(writtenChapter
      ? buildTextColumns(id, writtenChapter)
      : EMPTY_TEXT_COLUMNS),
  });
  return rowCount === 1;
}

/** Does nothing once the chapter has a body. */
export async function updateTitlePage(
  database: Database,
  chapterId: string,
  {outline, templateText}: ChapterInput,
): Promise<void> {
  await database
    .update(chapters)
    .set({...outline, title: templateText.title})
    .where(and(eq(chapters.id, chapterId), isNull(chapters.body)));
}

/** The first text is revision 1. */
export function getNextRevision({revision, wordCount}: ChapterVersion): number {
  return wordCount === null ? 1 : revision + 1;
}

/** Matches the chapter until its text of `revision` has been stored. */
export function awaitsRevision(
  chapterId: string | Placeholder,
  revision: number | Placeholder,
): SQL {
  return sql`${chapters.id} = ${chapterId} and (${chapters.body} is null or ${chapters.revision} < ${revision})`;
}

const updateChapterText = definePreparedQuery(database =>
  database
    .update(chapters)
    .set({
      ...contentPlaceholders,
      ...createPlaceholders(chapters, ['revision']),
      generationDeadline: null,
    })
    .where(awaitsRevision(sql.placeholder('id'), sql.placeholder('revision')))
    .prepare('update_chapter_text'),
);

/** Does nothing when a text has been stored since `chapter` was read. */
export async function storeChapterText(
  executor: QueryExecutor,
  chapter: ChapterVersion,
  writtenChapter: WrittenChapter,
): Promise<void> {
  await updateChapterText(executor).execute({
    id: chapter.id,
    revision: getNextRevision(chapter),
    ...writtenChapter.outline,
    title: writtenChapter.text.title,
    ...buildTextColumns(chapter.id, writtenChapter),
  });
}
