import {RAINBOW_SLOTS, type RainbowSlot} from '../../content/index.ts';
import type {QueryExecutor} from '../../db/database.ts';
import type {Dependencies} from '../../dependencies.ts';
import {ApiError} from '../../http/errors.ts';
import {buildAudioUrl} from '../audio/audio-text.ts';
import {generateDailyContent} from '../daily/generation.ts';
import type {UserContext} from '../users/user-context.ts';
import {getRainbowAudioText} from './audio-text.ts';
import {selectCurrentRainbowDays, upsertOpenedSlot} from './queries.ts';
import type {RainbowDay} from './schemas.ts';
import {
  findShownRow,
  getRainbowScope,
  summarizeRainbow,
  type RainbowScope,
} from './summary.ts';
import type {RainbowRow} from './tables.ts';

interface RainbowState {
  /** The rows of `scope.date` and `scope.eveningDate`. */
  rows: RainbowRow[];
  scope: RainbowScope;
}

async function getRainbowState(
  {clock, database}: Dependencies,
  userContext: UserContext,
): Promise<RainbowState> {
  const scope = getRainbowScope(userContext, clock.getCurrentTime());
  const rows = await selectCurrentRainbowDays(database).execute({
    userId: userContext.user.id,
    eveningDate: scope.eveningDate,
  });
  return {rows, scope};
}

function serializeRainbowDay({rows, scope}: RainbowState): RainbowDay {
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
  dependencies: Dependencies,
  userContext: UserContext,
): Promise<RainbowDay> {
  return serializeRainbowDay(await getRainbowState(dependencies, userContext));
}

export async function openRainbowSlot(
  dependencies: Dependencies,
  userContext: UserContext,
  slot: RainbowSlot,
): Promise<RainbowDay> {
  const {rows, scope} = await getRainbowState(dependencies, userContext);
  if (findShownRow(rows, scope, slot)) {
    return serializeRainbowDay({rows, scope});
  }

  const {date, isPaid} = scope;
  const storeOpenedSlot = (
    executor: QueryExecutor,
    {templateId, content}: Pick<RainbowRow, 'templateId' | 'content'>,
  ): Promise<RainbowRow[]> =>
    upsertOpenedSlot(executor).execute({
      userId: userContext.user.id,
      date,
      slot,
      freeSlot: isPaid ? null : slot,
      templateId,
      content,
    });

  const existingRow = rows.find(row => row.date === date);
  const storedRow = existingRow
    ? (await storeOpenedSlot(dependencies.database, existingRow)).at(0)
    : await generateDailyContent(dependencies, userContext, {
        kind: 'rainbow',
        date,
        slot,
        templates: userContext.catalog.templates.rainbow,
        insertRow: storeOpenedSlot,
      });
  if (!storedRow) {
    throw new ApiError(
      'quota_exceeded',
      `The free Rainbow slot of ${date} has been used.`,
    );
  }
  return serializeRainbowDay({
    rows: [storedRow, ...rows.filter(row => row !== existingRow)],
    scope,
  });
}
