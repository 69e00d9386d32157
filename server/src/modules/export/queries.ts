import {defineBatchedQuery, formatUtcColumn} from '../../db/batched-query.ts';
import {getSingleRow, type Database} from '../../db/database.ts';
import {
  ANSWERED_ATTEMPT_COLUMNS,
  type AnsweredAttempt,
} from '../attempts/queries.ts';
import {CAPSULE_COLUMNS} from '../capsules/queries.ts';
import type {CapsuleRow} from '../capsules/tables.ts';
import {GUIDE_COLUMN} from '../guides/queries.ts';
import type {GuideRow} from '../guides/tables.ts';
import {RAINBOW_COLUMNS} from '../rainbow/queries.ts';
import type {RainbowRow} from '../rainbow/tables.ts';
import type {UserExport} from './schemas.ts';

export interface ExportedAttemptRow extends AnsweredAttempt {
  startedAt: string;
  guide: GuideRow | null;
}

interface ExportRows {
  attempts: ExportedAttemptRow[];
  capsules: CapsuleRow[];
  rainbowDays: RainbowRow[];
  /** Without each report's copy of the content, because that text can be locked. */
  reports: UserExport['reports'];
}

const selectExportRows = defineBatchedQuery<{userId: string}, ExportRows>({
  name: 'select_export_rows',
  inputTypes: {userId: 'uuid'},
  text: `
    select
      array(select attempt from (
        select ${ANSWERED_ATTEMPT_COLUMNS}, ${GUIDE_COLUMN},
          ${formatUtcColumn('started_at')} as "startedAt"
        from attempts where user_id = input."userId"
        order by submitted_at, sequence_number
      ) as attempt) as attempts,
      array(select capsule from (
        select ${CAPSULE_COLUMNS} from capsules
        where user_id = input."userId" order by date
      ) as capsule) as capsules,
      array(select rainbow_day from (
        select ${RAINBOW_COLUMNS} from rainbow_days
        where user_id = input."userId" order by date
      ) as rainbow_day) as "rainbowDays",
      array(select report from (
        select content_kind as "contentKind", content_id as "contentId", reason,
          ${formatUtcColumn('created_at')} as "createdAt"
        from reports where user_id = input."userId" order by created_at
      ) as report) as reports`,
});

export async function getExportRows(
  database: Database,
  userId: string,
): Promise<ExportRows> {
  return getSingleRow(await selectExportRows(database, {userId}));
}
