import type {RainbowSlot} from '../../content/index.ts';
import {defineBatchedQuery} from '../../db/batched-query.ts';
import {defineBatchedWrite} from '../../db/batched-write.ts';
import type {RainbowRow} from './tables.ts';

/** The columns of a `RainbowRow`. */
export const RAINBOW_COLUMNS = `
  id, user_id as "userId", date, opened_slots as "openedSlots",
  free_slot as "freeSlot", template_id as "templateId", content`;

export const selectRainbowDay = defineBatchedQuery<
  {userId: string; contentId: string},
  RainbowRow
>({
  name: 'select_rainbow_day',
  inputTypes: {userId: 'uuid', contentId: 'uuid'},
  text: `
    select ${RAINBOW_COLUMNS} from rainbow_days
    where user_id = input."userId" and id = input."contentId"`,
});

/** Yields `RainbowRow`s, as a batched query or a subquery of one. */
export const SELECT_CURRENT_RAINBOW_DAYS = `
  select ${RAINBOW_COLUMNS} from rainbow_days
  where user_id = input."userId"
    and date between input."eveningDate" and input.date`;

export const selectCurrentRainbowDays = defineBatchedQuery<
  {userId: string; date: string; eveningDate: string},
  RainbowRow
>({
  name: 'select_current_rainbow_days',
  inputTypes: {userId: 'uuid', date: 'date', eveningDate: 'date'},
  text: SELECT_CURRENT_RAINBOW_DAYS,
});

/** Keeps the stored text. Returns no row when the date already has a different free slot. */
export const upsertOpenedSlot = defineBatchedWrite<
  Omit<RainbowRow, 'id' | 'openedSlots'> & {slot: RainbowSlot},
  RainbowRow
>({
  name: 'upsert_opened_rainbow_slots',
  inputTypes: {
    userId: 'uuid',
    date: 'date',
    slot: 'text',
    freeSlot: 'text',
    templateId: 'text',
    content: 'jsonb',
  },
  getKey: input => input.userId,
  text: `
    insert into rainbow_days as stored
      (user_id, date, opened_slots, free_slot, template_id, content)
    select "userId", date, array[slot], "freeSlot", "templateId", content
    from input
    on conflict (user_id, date) do update
      set opened_slots = array_remove(stored.opened_slots, excluded.opened_slots[1])
          || excluded.opened_slots,
        free_slot = coalesce(stored.free_slot, excluded.free_slot)
      where excluded.free_slot is null or stored.free_slot is null
        or stored.free_slot = excluded.free_slot
    returning user_id as key, ${RAINBOW_COLUMNS}`,
});
