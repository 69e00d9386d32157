import {
  and,
  eq,
  inArray,
  isNotNull,
  isNull,
  min,
  sql,
  type SQL,
} from 'drizzle-orm';
import {
  composeChapter,
  getTopTraits,
  resolveChapterAnswers,
  type ChapterText,
  type PillId,
  type ResolvedAnswer,
} from '../../content/index.ts';
import {requireValue} from '../../content/require-value.ts';
import {countWords} from '../../content/text.ts';
import type {Database, QueryExecutor} from '../../db/database.ts';
import type {ContentSource} from '../../generation/schemas.ts';
import {getPlayedSet} from '../attempts/cards.ts';
import {getSetProgress} from '../attempts/set-progress.ts';
import {attempts} from '../attempts/tables.ts';
import {buildAudioUrl} from '../audio/audio-text.ts';
import {lockUser, type UserContext} from '../users/user-context.ts';
import {getChapterAudioText} from './audio-text.ts';
import {PARAGRAPH_SEPARATOR} from './schemas.ts';
import {chapters, type ChapterRow} from './tables.ts';

/** The columns that follow from the answers, whichever source words the text. */
type ChapterOutline = Pick<ChapterRow, 'attemptIds' | 'traits' | 'imageKey'>;

/** Identifies a chapter and the text that it had when it was read. */
export type ChapterVersion = Pick<
  ChapterRow,
  'id' | 'pillId' | 'revision' | 'wordCount'
>;

interface ChapterInput {
  outline: ChapterOutline;
  answers: ResolvedAnswer[];
  templateText: ChapterText;
}

interface WrittenChapter {
  outline: ChapterOutline;
  text: ChapterText;
  source: ContentSource;
  generatedAt: Date;
}

/** Reads the newest result of each played set of a completed pill. */
export async function loadChapterInput(
  database: Database,
  {catalog, user}: UserContext,
  pillId: PillId,
): Promise<ChapterInput> {
  const {results} = await getSetProgress(database, user.id);
  const attemptIds = results
    .filter(result => result.pillId === pillId)
    .map(result => result.id);
  const attemptRows = await database
    .select()
    .from(attempts)
    .where(inArray(attempts.id, attemptIds))
    .orderBy(attempts.setIndex);
  const playedSets = attemptRows.map(row => getPlayedSet(catalog, row));
  const {set} = requireValue(playedSets.at(-1), `result of pill ${pillId}`);
  const answers = resolveChapterAnswers(playedSets);
  const traits = getTopTraits(answers);
  return {
    outline: {attemptIds, traits, imageKey: set.imageKeyByTrait[traits[0]]},
    answers,
    templateText: composeChapter(catalog.templates, pillId, playedSets),
  };
}

function listInCompletionOrder(
  database: Database,
  userId: string,
  pillIds: PillId[],
): Promise<Pick<ChapterRow, 'pillId' | 'completedAt'>[]> {
  const completedAt = sql`min(${attempts.submittedAt})`.mapWith(
    attempts.submittedAt,
  );
  return database
    .select({pillId: attempts.pillId, completedAt})
    .from(attempts)
    .where(
      and(
        eq(attempts.userId, userId),
        inArray(attempts.pillId, pillIds),
        isNotNull(attempts.card),
      ),
    )
    .groupBy(attempts.pillId)
    .orderBy(completedAt, min(attempts.sequenceNumber));
}

/** Appends a chapter for each of `pillIds`, or updates its title page while it has no body. */
export async function storeTitlePages(
  database: Database,
  userContext: UserContext,
  pillIds: PillId[],
): Promise<void> {
  const userId = userContext.user.id;
  for (const completion of await listInCompletionOrder(
    database,
    userId,
    pillIds,
  )) {
    const {outline, templateText} = await loadChapterInput(
      database,
      userContext,
      completion.pillId,
    );
    const titlePage = {...outline, title: templateText.title};
    await database.transaction(async transaction => {
      // The lock keeps parallel requests from assigning the same order.
      if (!(await lockUser(transaction, userId))) {
        return;
      }
      const chapterCount = await transaction.$count(
        chapters,
        eq(chapters.userId, userId),
      );
      await transaction
        .insert(chapters)
        .values({...completion, ...titlePage, userId, order: chapterCount + 1})
        .onConflictDoUpdate({
          target: [chapters.userId, chapters.pillId],
          set: titlePage,
          setWhere: isNull(chapters.body),
        });
    });
  }
}

/** Matches the row of `chapter` unless a text has been stored since it was read. */
export function hasSameText({
  id,
  wordCount,
  revision,
}: ChapterVersion): SQL | undefined {
  return and(
    eq(chapters.id, id),
    wordCount === null
      ? isNull(chapters.body)
      : eq(chapters.revision, revision),
  );
}

export async function storeChapterText(
  executor: QueryExecutor,
  chapter: ChapterVersion,
  {outline, text, source, generatedAt}: WrittenChapter,
): Promise<void> {
  const isRewrite = chapter.wordCount !== null;
  const body = text.paragraphs.join(PARAGRAPH_SEPARATOR);
  await executor
    .update(chapters)
    .set({
      ...outline,
      title: text.title,
      body,
      wordCount: countWords(body),
      audioUrl: buildAudioUrl('chapter', chapter.id, getChapterAudioText(text)),
      source,
      generatedAt,
      revision: isRewrite ? chapter.revision + 1 : chapter.revision,
      generationDeadline: null,
    })
    .where(hasSameText(chapter));
}
