import {getWeekStart} from '../../calendar/local-date.ts';
import {defineBatchedQuery} from '../../db/batched-query.ts';
import {getSingleRow, type Database} from '../../db/database.ts';
import {
  buildSetProgress,
  SELECT_NEWEST_ATTEMPTS,
  type NewestAttemptRow,
  type SetProgress,
} from '../attempts/set-progress.ts';
import {SELECT_WEEK_CAPSULES} from '../capsules/queries.ts';
import type {CapsuleRow} from '../capsules/tables.ts';
import {SELECT_CURRENT_RAINBOW_DAYS} from '../rainbow/queries.ts';
import type {RainbowScope, SlotUsage} from '../rainbow/summary.ts';

interface DailyRows {
  weekCapsules: CapsuleRow[];
  rainbowDays: SlotUsage[];
}

// One statement, because a round trip costs more than these index scans.
const SELECT_HOME_ROWS = `
  select
    array(
      select attempt from (${SELECT_NEWEST_ATTEMPTS}) as attempt
    ) as attempts,
    array(
      select capsule from (${SELECT_WEEK_CAPSULES}) as capsule
    ) as "weekCapsules",
    array(
      select rainbow_day from (
        select date, "openedSlots", "freeSlot"
        from (${SELECT_CURRENT_RAINBOW_DAYS}) as current_day
      ) as rainbow_day
    ) as "rainbowDays"`;

const selectHome = defineBatchedQuery<
  {userId: string; date: string; weekStart: string; eveningDate: string},
  DailyRows & {attempts: NewestAttemptRow[]}
>({
  name: 'select_home_rows',
  inputTypes: {
    userId: 'uuid',
    date: 'date',
    weekStart: 'date',
    eveningDate: 'date',
  },
  text: SELECT_HOME_ROWS,
});

export async function selectHomeRows(
  database: Database,
  userId: string,
  {date, eveningDate}: RainbowScope,
): Promise<DailyRows & {progress: SetProgress}> {
  const rows = await selectHome(database, {
    userId,
    date,
    weekStart: getWeekStart(date),
    eveningDate,
  });
  const {attempts, weekCapsules, rainbowDays} = getSingleRow(rows);
  return {weekCapsules, rainbowDays, progress: buildSetProgress(attempts)};
}
