import type {Catalog} from '../../catalog/catalog.ts';
import {
  composeChapter,
  getTopTraits,
  resolveChapterAnswers,
  type ChapterText,
  type PillId,
  type ResolvedAnswer,
} from '../../content/index.ts';
import {requireValue} from '../../content/require-value.ts';
import {defineBatchedQuery} from '../../db/batched-query.ts';
import {getSingleRow, type Database} from '../../db/database.ts';
import {getPlayedSet} from '../attempts/cards.ts';
import type {AttemptRow} from '../attempts/tables.ts';
import type {UserContext} from '../users/user-context.ts';
import {requireReadableChapter} from './access.ts';
import {
  requireChapter,
  SELECT_BOOK,
  type BookRows,
  type ChapterSummary,
} from './queries.ts';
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
  outline: ChapterOutline;
  answers: ResolvedAnswer[];
  templateText: ChapterText;
}

type PillResultRow = Pick<
  AttemptRow,
  'id' | 'pillId' | 'setIndex' | 'setRevision' | 'answers'
> & {completedAt: string; firstSequenceNumber: number};

/** Yields the newest result of each played set of the pill in `pillIdExpression`. */
function buildResultsQuery(pillIdExpression: string): string {
  return `
    select distinct on (set_index) id, pill_id as "pillId",
      set_index as "setIndex", set_revision as "setRevision", answers,
      min(submitted_at) over () as "completedAt",
      min(sequence_number) over () as "firstSequenceNumber"
    from attempts
    where user_id = input."userId" and pill_id = ${pillIdExpression}
      and card is not null
    order by set_index, submitted_at desc, sequence_number desc`;
}

function buildChapterInput(
  catalog: Catalog,
  pillId: PillId,
  results: PillResultRow[],
): ChapterInput {
  const lastResult = requireValue(results.at(-1), `result of pill ${pillId}`);
  const playedSets = results.map(result => getPlayedSet(catalog, result));
  const answers = resolveChapterAnswers(playedSets);
  const traits = getTopTraits(answers);
  const {imageKeyByTrait} = getPlayedSet(catalog, lastResult).set;
  return {
    pillId,
    completedAt: new Date(lastResult.completedAt),
    firstSequenceNumber: lastResult.firstSequenceNumber,
    outline: {
      attemptIds: results.map(result => result.id),
      traits,
      imageKey: imageKeyByTrait[traits[0]],
    },
    answers,
    templateText: composeChapter(catalog.templates, pillId, playedSets),
  };
}

const selectPillResults = defineBatchedQuery<
  {userId: string; pillId: PillId},
  PillResultRow
>({
  name: 'select_pill_results',
  inputTypes: {userId: 'uuid', pillId: 'text'},
  text: buildResultsQuery('input."pillId"'),
});

/** The pill must be completed. */
export async function loadChapterInput(
  database: Database,
  {catalog, user}: UserContext,
  pillId: PillId,
): Promise<ChapterInput> {
  const results = await selectPillResults(database, {userId: user.id, pillId});
  return buildChapterInput(catalog, pillId, results);
}

const SELECT_CHAPTER_RESULTS = buildResultsQuery(
  '(select pill_id from chapters where id = input."chapterId")',
);

const selectBookWithChapterResults = defineBatchedQuery<
  {userId: string; chapterId: string},
  BookRows & {chapterResults: PillResultRow[]}
>({
  name: 'select_book_with_chapter_results',
  inputTypes: {userId: 'uuid', chapterId: 'uuid'},
  text: `
    select book.*, array(
      select result from (${SELECT_CHAPTER_RESULTS}) as result
    ) as "chapterResults"
    from (${SELECT_BOOK}) as book`,
});

/** Throws for another user's chapter and for a locked one. */
export async function loadBookWithChapterInput(
  database: Database,
  {access, catalog, user}: UserContext,
  chapterId: string,
): Promise<{rows: BookRows; chapter: ChapterSummary; input: ChapterInput}> {
  const rows = getSingleRow(
    await selectBookWithChapterResults(database, {userId: user.id, chapterId}),
  );
  const chapter = requireChapter(
    rows.chapterRows.filter(row => row.id === chapterId),
    chapterId,
  );
  requireReadableChapter(access, chapter);
  const input = buildChapterInput(catalog, chapter.pillId, rows.chapterResults);
  return {rows, chapter, input};
}

export function compareCompletion(a: ChapterInput, b: ChapterInput): number {
  return (
    a.completedAt.getTime() - b.completedAt.getTime() ||
    a.firstSequenceNumber - b.firstSequenceNumber
  );
}
