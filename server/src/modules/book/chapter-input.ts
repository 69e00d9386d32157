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
import type {Database} from '../../db/database.ts';
import {getPlayedSet} from '../attempts/cards.ts';
import type {AttemptRow} from '../attempts/tables.ts';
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

type PillResultRow = Pick<
  AttemptRow,
  'id' | 'pillId' | 'setIndex' | 'setRevision' | 'answers'
> & {completedAt: string; firstSequenceNumber: number};

const selectPillResults = defineBatchedQuery<
  {userId: string; pillId: PillId},
  PillResultRow
>({
  name: 'select_pill_results',
  inputTypes: {userId: 'uuid', pillId: 'text'},
  text: `
    select distinct on (set_index) id, pill_id as "pillId",
      set_index as "setIndex", set_revision as "setRevision", answers,
      min(submitted_at) over () as "completedAt",
      min(sequence_number) over () as "firstSequenceNumber"
    from attempts
    where user_id = input."userId" and pill_id = input."pillId"
      and card is not null
    order by set_index, submitted_at desc, sequence_number desc`,
});

/** Reads the newest result of each played set of a completed pill. */
export async function loadChapterInput(
  database: Database,
  {catalog, user}: UserContext,
  pillId: PillId,
): Promise<ChapterInput> {
  const results = await selectPillResults(database, {userId: user.id, pillId});
  const lastResult = requireValue(results.at(-1), `result of pill ${pillId}`);
  const playedSets = results.map(result => getPlayedSet(catalog, result));
  const answers = resolveChapterAnswers(playedSets);
  const traits = getTopTraits(answers);
  const {imageKeyByTrait} = getPlayedSet(catalog, lastResult).set;
  return {
    pillId,
    completedAt: new Date(lastResult.completedAt),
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
