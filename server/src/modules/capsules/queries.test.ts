import {expect, it} from 'vitest';
import {createSignedInUser} from '../../../test/support/index.ts';
import {selectCapsulePage} from './queries.ts';

it('reads one page of a long history when most users have few capsules', async () => {
  const {database, user} = await createSignedInUser();
  await database.execute(`
    insert into users (email, timezone, created_at)
    select number || '@example.com', 'UTC', now() from generate_series(1, 500) as number`);
  await database.$client.query(
    `insert into capsules (user_id, date, week_start, template_id, content)
     select id, current_date - day_offset, current_date, 'example', '{}'
     from users, generate_series(1, case when id = $1 then 1000 else 20 end) as day_offset
     order by day_offset desc`,
    [user.id],
  );
  await database.execute('analyze capsules');

  const readRowCount = await database.transaction(async transaction => {
    const countReadRows = async () => {
      const {rows} = await transaction.$client.query(
        "select seq_tup_read + idx_tup_fetch as count from pg_stat_xact_user_tables where relname = 'capsules'",
      );
      return Number(rows[0].count);
    };
    const initialCount = await countReadRows();
    await selectCapsulePage(transaction, {userId: user.id, cursor: 'infinity'});
    return (await countReadRows()) - initialCount;
  });

  expect(readRowCount).toBe(11);
});
