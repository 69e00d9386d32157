import {getEveningDate, getLocalDate} from '../../calendar/local-date.ts';
import {RAINBOW_SLOTS, type RainbowSlot} from '../../content/index.ts';
import type {UserContext} from '../users/user-context.ts';
import type {RainbowSummary} from './schemas.ts';
import type {RainbowRow} from './tables.ts';

export type SlotUsage = Pick<RainbowRow, 'date' | 'openedSlots' | 'freeSlot'>;

/** What decides the parts that a user sees at one instant. */
export interface RainbowScope {
  date: string;
  eveningDate: string;
  isPaid: boolean;
}

export function getRainbowScope(
  {access, user}: UserContext,
  now: Date,
): RainbowScope {
  return {
    date: getLocalDate(user, now),
    eveningDate: getEveningDate(user, now),
    isPaid: access.current.isPaid,
  };
}

/** A part that was opened by a paid user locks when that access ends. */
export function getReadableSlots(
  {openedSlots, freeSlot}: SlotUsage,
  isPaid: boolean,
): RainbowSlot[] {
  return openedSlots.filter(slot => isPaid || slot === freeSlot);
}

/** Finds the row whose text the tab of `slot` shows. */
export function findShownRow<Row extends SlotUsage>(
  rows: Row[],
  {date, eveningDate, isPaid}: RainbowScope,
  slot: RainbowSlot,
): Row | undefined {
  const findReadableRow = (rowDate: string): Row | undefined =>
    rows.find(
      row =>
        row.date === rowDate && getReadableSlots(row, isPaid).includes(slot),
    );
  return (
    findReadableRow(date) ??
    (slot === 'evening' ? findReadableRow(eveningDate) : undefined)
  );
}

export function summarizeRainbow(
  rows: SlotUsage[],
  scope: RainbowScope,
): RainbowSummary {
  const freeSlot = rows.find(row => row.date === scope.date)?.freeSlot ?? null;
  const openedSlots = RAINBOW_SLOTS.filter(slot =>
    findShownRow(rows, scope, slot),
  );
  const canOpenSlot = scope.isPaid || freeSlot === null;
  return {
    freeSlot,
    openedSlots,
    lockedSlots: canOpenSlot
      ? []
      : RAINBOW_SLOTS.filter(slot => !openedSlots.includes(slot)),
  };
}
