import {addDays, getWeekStart} from '../../calendar/local-date.ts';
import type {Capsule, CapsuleSummary} from './schemas.ts';
import type {CapsuleRow} from './tables.ts';

const FREE_CAPSULES_PER_WEEK = 3;

export function serializeCapsule({
  id,
  date,
  content,
  done,
}: CapsuleRow): Capsule {
  const {insight, task, source, basis} = content;
  return {id, date, insight, task, done, source, basis};
}

export function countFreeCapsules(weekCapsules: CapsuleRow[]): number {
  return weekCapsules.filter(({quotaIndex}) => quotaIndex !== null).length;
}

/** Decides the quota, for Home and for opening. `weekCapsules` are the rows of SELECT_WEEK_CAPSULES. */
export function summarizeCapsules(
  weekCapsules: CapsuleRow[],
  date: string,
  isPaid: boolean,
): CapsuleSummary {
  const remainingCount = isPaid
    ? null
    : FREE_CAPSULES_PER_WEEK - countFreeCapsules(weekCapsules);
  const isQuotaUsed = remainingCount === 0;
  const quota = {
    remainingCount,
    nextFreeDate: isQuotaUsed ? addDays(getWeekStart(date), 7) : null,
  };
  const capsule = weekCapsules.find(row => row.date === date);
  return capsule
    ? {state: 'opened', ...quota, today: serializeCapsule(capsule)}
    : {state: isQuotaUsed ? 'locked' : 'available', ...quota, today: null};
}
