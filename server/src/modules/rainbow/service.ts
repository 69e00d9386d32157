import {
  RAINBOW_REPEAT_INTERVAL_DAYS,
  RAINBOW_SLOTS,
  type RainbowSlot,
} from '../../content/index.ts';
import type {QueryExecutor} from '../../db/database.ts';
import type {Dependencies} from '../../dependencies.ts';
import {ApiError} from '../../http/errors.ts';
import {buildAudioUrl} from '../audio/audio-text.ts';
import {generateDailyContent} from '../daily/generation.ts';
import {defineHistoryQuery} from '../daily/history.ts';
import type {UserContext} from '../users/user-context.ts';
import {getRainbowAudioText} from './audio-text.ts';
import {
  SELECT_CURRENT_RAINBOW_DAYS,
  selectCurrentRainbowDays,
  upsertOpenedSlot,
} from './queries.ts';
import type {RainbowDay} from './schemas.ts';
import {
  findShownRow,
  getRainbowScope,
  summarizeRainbow,
  type RainbowScope,
} from './summary.ts';
import type {RainbowRow} from './tables.ts';

const getRainbowHistory = defineHistoryQuery<RainbowRow>({
  tableName: 'rainbow_days',
  repeatIntervalDays: RAINBOW_REPEAT_INTERVAL_DAYS,
  currentRowsQuery: SELECT_CURRENT_RAINBOW_DAYS,
  startDateName: 'eveningDate',
});

function serializeRainbowDay(
  rows: RainbowRow[],
  scope: RainbowScope,
): RainbowDay {
  const day: RainbowDay = {
    date: scope.date,
    morning: null,
    midday: null,
    evening: null,
    ...summarizeRainbow(rows, scope),
    parts: [],
  };
  for (const slot of RAINBOW_SLOTS) {
    const row = findShownRow(rows, scope, slot);
    if (row) {
      const {theme, source, basis} = row.content;
      day[slot] = row.content[slot];
      day.parts.push({
        slot,
        contentId: row.id,
        date: row.date,
        theme,
        audioUrl: buildAudioUrl(
          'rainbow',
          row.id,
          getRainbowAudioText(row, slot),
        ),
        isFree: slot === row.freeSlot,
        source,
        basis,
      });
    }
  }
  return day;
}

export async function getRainbowDay(
  {clock, database}: Dependencies,
  userContext: UserContext,
): Promise<RainbowDay> {
  const scope = getRainbowScope(userContext, clock.getCurrentTime());
  const rows = await selectCurrentRainbowDays(database, {
    userId: userContext.user.id,
    ...scope,
  });
  return serializeRainbowDay(rows, scope);
}

export async function openRainbowSlot(
  dependencies: Dependencies,
  userContext: UserContext,
  slot: RainbowSlot,
): Promise<RainbowDay> {
  const {clock, database} = dependencies;
  const scope = getRainbowScope(userContext, clock.getCurrentTime());
  const {date, eveningDate, isPaid} = scope;
  const history = await getRainbowHistory(database, userContext, {
    date,
    startDate: eveningDate,
  });
  const rows = history.currentRows;
  if (findShownRow(rows, scope, slot)) {
    return serializeRainbowDay(rows, scope);
  }

  const storeOpenedSlot = (
    executor: QueryExecutor,
    {templateId, content}: Pick<RainbowRow, 'templateId' | 'content'>,
  ): Promise<RainbowRow | undefined> =>
    upsertOpenedSlot(executor, {
      userId: userContext.user.id,
      date,
      slot,
      freeSlot: isPaid ? null : slot,
      templateId,
      content,
    });

  const existingRow = rows.find(row => row.date === date);
  const storedRow = existingRow
    ? await storeOpenedSlot(database, existingRow)
    : await generateDailyContent(dependencies, userContext, {
        kind: 'rainbow',
        date,
        slot,
        history,
        templates: userContext.catalog.templates.rainbow,
        insertRow: storeOpenedSlot,
      });
  if (!storedRow) {
    throw new ApiError(
      'quota_exceeded',
      `The free Rainbow slot of ${date} has been used.`,
    );
  }
  return serializeRainbowDay(
    [storedRow, ...rows.filter(row => row !== existingRow)],
    scope,
  );
}
