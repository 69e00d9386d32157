import {getLocalDate, getWeekStart} from '../../calendar/local-date.ts';
import {CAPSULE_REPEAT_INTERVAL_DAYS} from '../../content/index.ts';
import type {Database} from '../../db/database.ts';
import type {Dependencies} from '../../dependencies.ts';
import {ApiError} from '../../http/errors.ts';
import {generateDailyContent} from '../daily/generation.ts';
import {defineHistoryQuery} from '../daily/history.ts';
import type {UserContext} from '../users/user-context.ts';
import {
  insertCapsule,
  PAGE_SIZE,
  selectCapsulePage,
  SELECT_WEEK_CAPSULES,
  updateCapsuleDone,
} from './queries.ts';
import type {Capsule, CapsulePage} from './schemas.ts';
import {
  countFreeCapsules,
  serializeCapsule,
  summarizeCapsules,
} from './summary.ts';
import type {CapsuleRow} from './tables.ts';

const getCapsuleHistory = defineHistoryQuery<CapsuleRow>({
  tableName: 'capsules',
  repeatIntervalDays: CAPSULE_REPEAT_INTERVAL_DAYS,
  currentRowsQuery: SELECT_WEEK_CAPSULES,
  startDateName: 'weekStart',
});

export async function openCapsule(
  dependencies: Dependencies,
  userContext: UserContext,
): Promise<Capsule> {
  const {clock, database} = dependencies;
  const {access, catalog, user} = userContext;
  const {isPaid} = access.current;
  const date = getLocalDate(user, clock.getCurrentTime());
  const weekStart = getWeekStart(date);
  const history = await getCapsuleHistory(database, userContext, {
    date,
    startDate: weekStart,
  });
  const weekCapsules = history.currentRows;

  const summary = summarizeCapsules(weekCapsules, date, isPaid);
  if (summary.today) {
    return summary.today;
  }
  if (summary.state === 'locked') {
    throw new ApiError(
      'quota_exceeded',
      `No free capsule is left until ${summary.nextFreeDate}.`,
    );
  }

  const quotaIndex = isPaid ? null : countFreeCapsules(weekCapsules);
  const row = await generateDailyContent(dependencies, userContext, {
    kind: 'capsule',
    date,
    history,
    templates: catalog.templates.capsules,
    insertRow: (executor, values) =>
      insertCapsule(executor, {
        ...values,
        userId: user.id,
        weekStart,
        date,
        quotaIndex,
      }),
  });
  // Without a row, a parallel request took the date or quotaIndex; the next read includes it.
  return row ? serializeCapsule(row) : openCapsule(dependencies, userContext);
}

export async function setCapsuleDone(
  database: Database,
  userId: string,
  capsuleId: string,
  isDone: boolean,
): Promise<Capsule> {
  const row = await updateCapsuleDone(database, {
    userId,
    capsuleId,
    isDone,
  });
  if (!row) {
    throw new ApiError('not_found', `Capsule ${capsuleId} was not found.`);
  }
  return serializeCapsule(row);
}

/** Lists the capsules dated before `cursor`. PostgreSQL orders `infinity` after every date. */
export async function listCapsules(
  database: Database,
  userId: string,
  cursor = 'infinity',
): Promise<CapsulePage> {
  const rows = await selectCapsulePage(database, {userId, cursor});
  const cursorRow = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    capsules: rows.slice(0, PAGE_SIZE).map(serializeCapsule),
    nextCursor: cursorRow?.date ?? null,
  };
}
