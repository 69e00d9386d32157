import {getWeekStart} from '../../calendar/local-date.ts';
import {getSingleRow, type Database} from '../../db/database.ts';
import {
  buildSetProgress,
  SELECT_NEWEST_ATTEMPTS,
  type NewestAttemptRow,
  type SetProgress,
} from '../attempts/set-progress.ts';
import {SELECT_WEEK_CAPSULES} from '../capsules/queries.ts';
import type {CapsuleRow} from '../capsules/tables.ts';
import type {RainbowScope, SlotUsage} from '../rainbow/summary.ts';

interface DailyRows {
  weekCapsules: CapsuleRow[];
  rainbowDays: SlotUsage[];
}

// One statement, because a round trip costs more than these index scans.
const SELECT_HOME_ROWS = `
  select
    to_json(array(
      select attempt from (${SELECT_NEWEST_ATTEMPTS}) as attempt
    )) as attempts,
    to_json(array(
      select capsule from (${SELECT_WEEK_CAPSULES}) as capsule
    )) as "weekCapsules",
    to_json(array(
      select rainbow_day from (
        select date, opened_slots as "openedSlots", free_slot as "freeSlot"
        from rainbow_days where user_id = $1 and date between $4 and $2
      ) as rainbow_day
    )) as "rainbowDays"`;

/** JSON carries timestamps as strings. */
function parseTimestamps(attempt: NewestAttemptRow): NewestAttemptRow {
  const {submittedAt, generationDeadline} = attempt;
  return {
    ...attempt,
    submittedAt: new Date(submittedAt),
    generationDeadline: generationDeadline && new Date(generationDeadline),
  };
}

export async function selectHomeRows(
  database: Database,
  userId: string,
  {date, eveningDate}: RainbowScope,
): Promise<DailyRows & {progress: SetProgress}> {
  const {rows} = await database.$client.query<
    DailyRows & {attempts: NewestAttemptRow[]}
  >({
    name: 'select_home_rows',
    text: SELECT_HOME_ROWS,
    values: [userId, date, getWeekStart(date), eveningDate],
  });
  const {attempts, ...dailyRows} = getSingleRow(rows);
  return {
    ...dailyRows,
    progress: buildSetProgress(attempts.map(parseTimestamps)),
  };
}
