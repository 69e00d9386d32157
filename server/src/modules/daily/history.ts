import {addDays} from '../../calendar/local-date.ts';
import {PILL_IDS, resolveAnswers, type TopTraits} from '../../content/index.ts';
import {getSingleRow, type Database} from '../../db/database.ts';
import {getPlayedSet} from '../attempts/cards.ts';
import type {AttemptRow} from '../attempts/tables.ts';
import type {UserContext} from '../users/user-context.ts';
import type {DailyHistory} from './topic.ts';

export interface HistorySource {
  tableName: string;
  repeatIntervalDays: number;
  /** Selects the rows that decide the quota. $1 is the user id, $2 `date` and $3 `startDate`. */
  currentRowsQuery: string;
}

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
      to_json(array(
        select current_row from (${currentRowsQuery}) as current_row
      )) as "currentRows",
      to_json(array(
        select result
        from unnest('{${PILL_IDS.join()}}'::text[]) as pills (id)
        cross join lateral (
          select pill_id as "pillId", set_index as "setIndex",
            set_revision as "setRevision", answers, card->'traits' as traits
          from attempts
          where user_id = $1 and pill_id = pills.id and card is not null
          order by submitted_at desc, sequence_number desc
          limit 1
        ) as result
      )) as attempts,
      to_json(array(
        select template_id from ${tableName}
        where user_id = $1 and date between $4 and $2
        order by date desc
      )) as "recentTemplateIds"`;
}

/** Reads all that opening a capsule or a Rainbow part needs, in one round trip. */
export async function getDailyHistory<Row>(
  database: Database,
  {catalog, user}: UserContext,
  source: HistorySource,
  {date, startDate}: {date: string; startDate: string},
): Promise<DailyHistory & {currentRows: Row[]}> {
  const {rows} = await database.$client.query<HistoryRow<Row>>({
    name: `select_${source.tableName}_history`,
    text: buildHistoryQuery(source),
    values: [
      user.id,
      date,
      startDate,
      addDays(date, -source.repeatIntervalDays),
    ],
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
}
