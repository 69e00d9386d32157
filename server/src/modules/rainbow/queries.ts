import {and, eq, sql} from 'drizzle-orm';
import {defineBatchedQuery} from '../../db/batched-query.ts';
import {definePreparedQuery} from '../../db/database.ts';
import {rainbowDays, type RainbowRow} from './tables.ts';

const {id, userId, date, openedSlots, freeSlot} = rainbowDays;
const belongsToUser = eq(userId, sql.placeholder('userId'));
const slot = sql`${sql.placeholder('slot')}::text`;

export const selectRainbowDay = definePreparedQuery(database =>
  database
    .select()
    .from(rainbowDays)
    .where(and(belongsToUser, eq(id, sql.placeholder('contentId'))))
    .prepare('select_rainbow_day'),
);

/** Yields `RainbowRow`s, as a batched query or a subquery of one. */
export const SELECT_CURRENT_RAINBOW_DAYS = `
  select id, user_id as "userId", date, opened_slots as "openedSlots",
    free_slot as "freeSlot", template_id as "templateId", content
  from rainbow_days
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
export const upsertOpenedSlot = definePreparedQuery(database =>
  database
    .insert(rainbowDays)
    .values({
      userId: sql.placeholder('userId'),
      date: sql.placeholder('date'),
      openedSlots: sql`array[${slot}]`,
      freeSlot: sql.placeholder('freeSlot'),
      templateId: sql.placeholder('templateId'),
      content: sql.placeholder('content'),
    })
    .onConflictDoUpdate({
      target: [userId, date],
      set: {
        openedSlots: sql`array_append(array_remove(${openedSlots}, ${slot}), ${slot})`,
        freeSlot: sql`coalesce(${freeSlot}, excluded.free_slot)`,
      },
      setWhere: sql`excluded.free_slot is null or ${freeSlot} is null or ${freeSlot} = excluded.free_slot`,
    })
    .returning()
    .prepare('upsert_opened_rainbow_slot'),
);
