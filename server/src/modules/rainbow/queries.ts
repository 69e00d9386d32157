import {and, between, eq, sql} from 'drizzle-orm';
import {definePreparedQuery} from '../../db/database.ts';
import {rainbowDays} from './tables.ts';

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

export const selectCurrentRainbowDays = definePreparedQuery(database =>
  database
    .select()
    .from(rainbowDays)
    .where(
      and(
        belongsToUser,
        between(date, sql.placeholder('eveningDate'), sql.placeholder('date')),
      ),
    )
    .prepare('select_current_rainbow_days'),
);

/** The same rows, as a subquery. $1 is the user id, $2 the date and $3 the evening date. */
export const SELECT_CURRENT_RAINBOW_DAYS = `
  select id, user_id as "userId", date, opened_slots as "openedSlots",
    free_slot as "freeSlot", template_id as "templateId", content
  from rainbow_days where user_id = $1 and date between $3 and $2`;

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
