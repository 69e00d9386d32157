import {describe, expect, it} from 'vitest';
import {createTestServer} from '../../test/support/index.ts';
import {rateLimits} from '../http/tables.ts';
import {defineBatchedWrite} from './batched-write.ts';

const insertPoints = defineBatchedWrite<
  {key: string; points: number | null},
  {points: number; transactionId: string}
>({
  name: 'insert_points',
  inputTypes: {key: 'text', points: 'int'},
  getKey: input => input.key,
  text: `
    insert into rate_limits (key, points) select key, points from input
    on conflict do nothing
    returning key, points, pg_current_xact_id() as "transactionId"`,
});

describe('defineBatchedWrite', () => {
  it('returns each parallel call its own row, or none', async () => {
    const {database} = await createTestServer();
    await insertPoints(database, {key: 'existing', points: 0});

    const rows = await Promise.all([
      insertPoints(database, {key: 'first', points: 1}),
      insertPoints(database, {key: 'existing', points: 2}),
      insertPoints(database, {key: 'last', points: 3}),
    ]);

    expect(rows.map(row => row?.points)).toEqual([1, undefined, 3]);
  });

  it('commits parallel calls together', async () => {
    const {database} = await createTestServer();

    const [first, second] = await Promise.all([
      insertPoints(database, {key: 'first', points: 1}),
      insertPoints(database, {key: 'second', points: 2}),
    ]);

    expect(second!.transactionId).toBe(first!.transactionId);
  });

  it('reports the write to only one of two parallel calls with the same key', async () => {
    const {database} = await createTestServer();

    const rows = await Promise.all([
      insertPoints(database, {key: 'same', points: 1}),
      insertPoints(database, {key: 'same', points: 2}),
    ]);

    expect(rows.filter(row => row !== undefined)).toHaveLength(1);
  });

  it('fails only the call whose input violates a constraint', async () => {
    const {database} = await createTestServer();

    const results = await Promise.allSettled([
      insertPoints(database, {key: 'valid', points: 1}),
      insertPoints(database, {key: 'invalid', points: null}),
    ]);

    expect(results).toMatchObject([
      {status: 'fulfilled', value: {points: 1}},
      {status: 'rejected', reason: {column: 'points'}},
    ]);
  });

  it('completes a call while a parallel call waits for a lock', async () => {
    const {database} = await createTestServer();

    const calls = await database.transaction(async transaction => {
      await insertPoints(transaction, {key: 'locked', points: 0});
      const lockedCall = insertPoints(database, {key: 'locked', points: 1});
      const unlockedCall = insertPoints(database, {key: 'unlocked', points: 2});
      await unlockedCall;
      return [lockedCall, unlockedCall];
    });

    const rows = await Promise.all(calls);
    expect(rows.map(row => row?.points)).toEqual([undefined, 2]);
  });

  it('rolls back a call in a transaction, and keeps a parallel call outside it', async () => {
    const {database} = await createTestServer();

    const result = database.transaction(async transaction => {
      await Promise.all([
        insertPoints(transaction, {key: 'inside', points: 1}),
        insertPoints(database, {key: 'outside', points: 2}),
      ]);
      transaction.rollback();
    });

    await expect(result).rejects.toThrow('Rollback');
    expect(await database.select().from(rateLimits)).toMatchObject([
      {key: 'outside'},
    ]);
  });
});
