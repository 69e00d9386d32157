import {addDays} from '../../calendar/local-date.ts';
import {PILL_IDS, resolveAnswers, type TopTraits} from '../../content/index.ts';
import {defineBatchedQuery} from '../../db/batched-query.ts';
import {getSingleRow, type Database} from '../../db/database.ts';
import {getPlayedSet} from '../attempts/cards.ts';
import type {AttemptRow} from '../attempts/tables.ts';
import type {UserContext} from '../users/user-context.ts';
import type {DailyHistory} from './topic.ts';

interface HistorySource {
  tableName: string;
  repeatIntervalDays: number;
  /** Selects the rows that decide the quota, from the inputs `userId`, `date` and `startDateName`. */
  currentRowsQuery: string;
  /** The input under which `currentRowsQuery` reads `startDate`. */
  startDateName: string;
}

type HistoryQuery<Row> = (
  database: Database,
  userContext: UserContext,
  dates: {date: string; startDate: string},
) => Promise<DailyHistory & {currentRows: Row[]}>;

interface HistoryRow<Row> {
  currentRows: Row[];
  attempts: (Pick<
    AttemptRow,
    'pillId' | 'setIndex' | 'setRevision' | 'answers'
  > & {traits: TopTraits})[];
  recentTemplateIds: string[];
}

function buildHistoryQuery({
  tableName,
  currentRowsQuery,
}: HistorySource): string {
  return `
    select
      array(
        select current_row from (${currentRowsQuery}) as current_row
      ) as "currentRows",
      array(
        select result
        from unnest('{${PILL_IDS.join()}}'::text[]) as pills (id)
        cross join lateral (
          select pill_id as "pillId", set_index as "setIndex",
            set_revision as "setRevision", answers, card->'traits' as traits
          from attempts
          where user_id = input."userId" and pill_id = pills.id
            and card is not null
          order by submitted_at desc, sequence_number desc
          limit 1
        ) as result
      ) as attempts,
      array(
        select template_id from ${tableName}
        where user_id = input."userId"
          and date between input."repeatStartDate" and input.date
        order by date desc
      ) as "recentTemplateIds"`;
}

/** Defines one query for all that opening a capsule or a Rainbow part reads. */
export function defineHistoryQuery<Row>(
  source: HistorySource,
): HistoryQuery<Row> {
  const selectHistory = defineBatchedQuery<
    Record<string, string>,
    HistoryRow<Row>
  >({
    name: `select_${source.tableName}_history`,
    inputTypes: {
      userId: 'uuid',
      date: 'date',
      [source.startDateName]: 'date',
      repeatStartDate: 'date',
    },
    text: buildHistoryQuery(source),
  });
  return async (database, {catalog, user}, {date, startDate}) => {
    const rows = await selectHistory(database, {
      userId: user.id,
      date,
      [source.startDateName]: startDate,
      repeatStartDate: addDays(date, -source.repeatIntervalDays),
    });
    const {attempts, currentRows, recentTemplateIds} = getSingleRow(rows);
    const results = attempts.map(attempt => ({
      pillId: attempt.pillId,
      traits: attempt.traits,
      choices: resolveAnswers(getPlayedSet(catalog, attempt)).map(
        ({choice}) => choice,
      ),
    }));
    return {currentRows, results, recentTemplateIds};
  };
}
