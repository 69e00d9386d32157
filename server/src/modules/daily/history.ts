import {addDays} from '../../calendar/local-date.ts';
import {
  CAPSULE_REPEAT_INTERVAL_DAYS,
  PILL_IDS,
  RAINBOW_REPEAT_INTERVAL_DAYS,
  resolveAnswers,
  type TopTraits,
} from '../../content/index.ts';
import {getSingleRow, type Database} from '../../db/database.ts';
import {getPlayedSet} from '../attempts/cards.ts';
import type {AttemptRow} from '../attempts/tables.ts';
import type {UserContext} from '../users/user-context.ts';
import type {DailyHistory} from './topic.ts';

const HISTORY_SOURCES = {
  capsule: {tableName: 'capsules', dayCount: CAPSULE_REPEAT_INTERVAL_DAYS},
  rainbow: {tableName: 'rainbow_days', dayCount: RAINBOW_REPEAT_INTERVAL_DAYS},
};

export type DailyKind = keyof typeof HISTORY_SOURCES;

interface HistoryRow {
  attempts: (Pick<
    AttemptRow,
    'pillId' | 'setIndex' | 'setRevision' | 'answers'
  > & {traits: TopTraits})[];
  recentTemplateIds: string[];
}

function buildHistoryQuery(tableName: string): string {
  return `
    select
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
        where user_id = $1 and date >= $2
        order by date desc
      )) as "recentTemplateIds"`;
}

export async function getDailyHistory(
  database: Database,
  {catalog, user}: UserContext,
  kind: DailyKind,
  date: string,
): Promise<DailyHistory> {
  const {tableName, dayCount} = HISTORY_SOURCES[kind];
  const {rows} = await database.$client.query<HistoryRow>({
    name: `select_${kind}_history`,
    text: buildHistoryQuery(tableName),
    values: [user.id, addDays(date, -dayCount)],
  });
  const {attempts, recentTemplateIds} = getSingleRow(rows);
  const results = attempts.map(attempt => ({
    pillId: attempt.pillId,
    traits: attempt.traits,
    choices: resolveAnswers(getPlayedSet(catalog, attempt)).map(
      ({choice}) => choice,
    ),
  }));
  return {results, recentTemplateIds};
}
