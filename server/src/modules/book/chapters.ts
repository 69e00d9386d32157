import {randomUUID} from 'node:crypto';
import {and, eq, isNull} from 'drizzle-orm';
import type {ChapterText} from '../../content/index.ts';
import {countWords} from '../../content/text.ts';
import {defineBatchedWrite} from '../../db/batched-write.ts';
import type {Database, QueryExecutor} from '../../db/database.ts';
import type {ContentSource} from '../../generation/schemas.ts';
import {buildAudioUrl} from '../audio/audio-text.ts';
import {getChapterAudioText} from './audio-text.ts';
import type {ChapterInput, ChapterOutline} from './chapter-input.ts';
import {CHAPTER_SUMMARY_COLUMNS, type ChapterSummary} from './queries.ts';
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

const CONTENT_TYPES = {
  attemptIds: 'jsonb',
  traits: 'jsonb',
  imageKey: 'text',
  title: 'text',
  body: 'text',
  wordCount: 'int',
  audioUrl: 'text',
  source: 'text',
  generatedAt: 'timestamptz',
};

type ContentColumn = keyof typeof CONTENT_TYPES;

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

const insertChapter = defineBatchedWrite<
  Pick<ChapterRow, 'id' | 'userId' | 'pillId' | 'completedAt' | ContentColumn>,
  ChapterSummary
>({
  name: 'insert_chapters',
  inputTypes: {
    id: 'uuid',
    userId: 'uuid',
    pillId: 'text',
    completedAt: 'timestamptz',
    ...CONTENT_TYPES,
  },
  getKey: input => input.userId,
  text: `
    insert into chapters (id, user_id, pill_id, completed_at, attempt_ids,
      traits, image_key, title, body, word_count, audio_url, source,
      generated_at, "order")
    select id, "userId", "pillId", "completedAt", "attemptIds",
      traits, "imageKey", title, body, "wordCount", "audioUrl", source,
      "generatedAt",
      (select coalesce(max("order"), 0) + 1 from chapters
        where user_id = input."userId")
    from input
    on conflict do nothing
    returning user_id as key, ${CHAPTER_SUMMARY_COLUMNS}`,
});

/**
 * Appends a chapter, which is only a title page when `writtenChapter` is null.
 * Returns undefined when a parallel request took its pill or its order.
 */
export function appendChapter(
  database: Database,
  userId: string,
  {pillId, completedAt, outline, templateText}: ChapterInput,
  writtenChapter: WrittenChapter | null,
): Promise<ChapterSummary | undefined> {
  const id = randomUUID();
  return insertChapter(database, {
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
function getNextRevision({revision, wordCount}: ChapterVersion): number {
  return wordCount === null ? 1 : revision + 1;
}

/** Matches the chapter until its text of `input.revision` has been stored. */
const AWAITS_REVISION = `
  chapters.id = input.id
  and (chapters.body is null or chapters.revision < input.revision)`;

const updateChapterDeadline = defineBatchedWrite<
  Pick<ChapterRow, 'id' | 'revision'> & {deadline: Date; now: Date}
>({
  name: 'update_chapter_deadlines',
  inputTypes: {
    id: 'uuid',
    revision: 'int',
    deadline: 'timestamptz',
    now: 'timestamptz',
  },
  getKey: input => input.id,
  text: `
    update chapters set generation_deadline = input.deadline
    from input
    where ${AWAITS_REVISION}
      and (generation_deadline is null or generation_deadline <= input.now)
    returning chapters.id as key`,
});

/** Returns false for a pending chapter, and when a text has been stored since `chapter` was read. */
export async function storeChapterDeadline(
  executor: QueryExecutor,
  chapter: ChapterVersion,
  deadline: Date,
  now: Date,
): Promise<boolean> {
  const row = await updateChapterDeadline(executor, {
    id: chapter.id,
    revision: getNextRevision(chapter),
    deadline,
    now,
  });
  return row !== undefined;
}

const updateChapterText = defineBatchedWrite<
  Pick<ChapterRow, 'id' | 'revision' | ContentColumn>,
  ChapterSummary
>({
  name: 'update_chapter_texts',
  inputTypes: {id: 'uuid', revision: 'int', ...CONTENT_TYPES},
  getKey: input => input.id,
  text: `
    update chapters set revision = input.revision,
      attempt_ids = input."attemptIds", traits = input.traits,
      image_key = input."imageKey", title = input.title, body = input.body,
      word_count = input."wordCount", audio_url = input."audioUrl",
      source = input.source, generated_at = input."generatedAt",
      generation_deadline = null
    from input where ${AWAITS_REVISION}
    returning chapters.id as key, ${CHAPTER_SUMMARY_COLUMNS}`,
});

/** Returns undefined, and stores nothing, when a text has been stored since `chapter` was read. */
export function storeChapterText(
  executor: QueryExecutor,
  chapter: ChapterVersion,
  writtenChapter: WrittenChapter,
): Promise<ChapterSummary | undefined> {
  return updateChapterText(executor, {
    id: chapter.id,
    revision: getNextRevision(chapter),
    ...writtenChapter.outline,
    title: writtenChapter.text.title,
    ...buildTextColumns(chapter.id, writtenChapter),
  });
}
