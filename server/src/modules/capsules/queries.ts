import {defineBatchedQuery} from '../../db/batched-query.ts';
import {defineBatchedWrite} from '../../db/batched-write.ts';
import type {CapsuleRow, capsules} from './tables.ts';

export const PAGE_SIZE = 10;

/** The columns of a `CapsuleRow`. */
export const CAPSULE_COLUMNS =
  'id, date, quota_index as "quotaIndex", content, done';

/** Yields the `CapsuleRow`s of the date and of its week's free capsules, as a subquery of a batched query. */
export const SELECT_WEEK_CAPSULES = `
  select ${CAPSULE_COLUMNS} from capsules
  where user_id = input."userId"
    and date between input."weekStart" and input."weekStart" + 6
    and (date = input.date or quota_index is not null)`;

export const selectCapsulePage = defineBatchedQuery<
  {userId: string; cursor: string},
  CapsuleRow
>({
  name: 'select_capsule_page',
  inputTypes: {userId: 'uuid', cursor: 'date'},
  text: `
    select ${CAPSULE_COLUMNS} from capsules
    where user_id = input."userId" and date < input.cursor
    order by date desc limit ${PAGE_SIZE + 1}`,
});

/** Returns no row when the date or the quota index is taken. */
export const insertCapsule = defineBatchedWrite<
  Omit<typeof capsules.$inferSelect, 'id' | 'done'>,
  CapsuleRow
>({
  name: 'insert_capsules',
  inputTypes: {
    userId: 'uuid',
    date: 'date',
    weekStart: 'date',
    quotaIndex: 'int',
    templateId: 'text',
    content: 'jsonb',
  },
  getKey: input => input.userId,
  text: `
    insert into capsules (user_id, date, week_start, quota_index, template_id, content)
    select "userId", date, "weekStart", "quotaIndex", "templateId", content
    from input
    on conflict do nothing
    returning user_id as key, ${CAPSULE_COLUMNS}`,
});

export const updateCapsuleDone = defineBatchedWrite<
  {userId: string; capsuleId: string; isDone: boolean},
  CapsuleRow
>({
  name: 'update_capsules_done',
  inputTypes: {userId: 'uuid', capsuleId: 'uuid', isDone: 'boolean'},
  getKey: input => input.userId,
  text: `
    update capsules set done = input."isDone"
    from input where user_id = input."userId" and id = input."capsuleId"
    returning user_id as key, ${CAPSULE_COLUMNS}`,
});
