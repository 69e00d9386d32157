import {and, desc, eq, isNotNull, sql} from 'drizzle-orm';
import {
  composeChapter,
  getTopTraits,
  resolveChapterAnswers,
  type ChapterText,
  type PillId,
  type ResolvedAnswer,
} from '../../content/index.ts';
import {requireValue} from '../../content/require-value.ts';
import {definePreparedQuery, type Database} from '../../db/database.ts';
import {getPlayedSet} from '../attempts/cards.ts';
import {attempts} from '../attempts/tables.ts';
import type {UserContext} from '../users/user-context.ts';
import type {BookRows} from './queries.ts';
import type {ChapterRow} from './tables.ts';

/** The columns that follow from the answers, whichever source words the text. */
export type ChapterOutline = Pick<
  ChapterRow,
  'attemptIds' | 'traits' | 'imageKey'
>;

export interface ChapterInput {
  pillId: PillId;
  completedAt: Date;
  /** Breaks ties between equal `completedAt` values. */
  firstSequenceNumber: number;
  results: BookRows['results'];
  outline: ChapterOutline;
  answers: ResolvedAnswer[];
  templateText: ChapterText;
}

const selectPillResults = definePreparedQuery(database =>
  database
    .selectDistinctOn([attempts.setIndex], {
      id: attempts.id,
      pillId: attempts.pillId,
      setIndex: attempts.setIndex,
      setRevision: attempts.setRevision,
      answers: attempts.answers,
      completedAt: sql`min(${attempts.submittedAt}) over ()`.mapWith(
        attempts.submittedAt,
      ),
      firstSequenceNumber: sql`min(${attempts.sequenceNumber}) over ()`.mapWith(
        Number,
      ),
    })
    .from(attempts)
    .where(
      and(
        eq(attempts.userId, sql.placeholder('userId')),
        eq(attempts.pillId, sql.placeholder('pillId')),
        isNotNull(attempts.card),
      ),
    )
    .orderBy(
      attempts.setIndex,
      desc(attempts.submittedAt),
      desc(attempts.sequenceNumber),
    )
    .prepare('select_pill_results'),
);

/** Reads the newest result of each played set of a completed pill. */
export async function loadChapterInput(
  database: Database,
  {catalog, user}: UserContext,
  pillId: PillId,
): Promise<ChapterInput> {
  const results = await selectPillResults(database).execute({
    userId: user.id,
    pillId,
  });
  const lastResult = requireValue(results.at(-1), `result of pill ${pillId}`);
  const playedSets = results.map(result => getPlayedSet(catalog, result));
  const answers = resolveChapterAnswers(playedSets);
  const traits = getTopTraits(answers);
  const {imageKeyByTrait} = getPlayedSet(catalog, lastResult).set;
  return {
    pillId,
    completedAt: lastResult.completedAt,
    firstSequenceNumber: lastResult.firstSequenceNumber,
    results,
    outline: {
      attemptIds: results.map(result => result.id),
      traits,
      imageKey: imageKeyByTrait[traits[0]],
    },
    answers,
    templateText: composeChapter(catalog.templates, pillId, playedSets),
  };
}

export function compareCompletion(a: ChapterInput, b: ChapterInput): number {
  return (
    a.completedAt.getTime() - b.completedAt.getTime() ||
    a.firstSequenceNumber - b.firstSequenceNumber
  );
}
