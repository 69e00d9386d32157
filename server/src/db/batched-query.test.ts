import {describe, expect, it} from 'vitest';
import {createTestServer} from '../../test/support/index.ts';
import {defineBatchedQuery} from './batched-query.ts';

const selectNumbers = defineBatchedQuery({
  name: 'select_numbers',
  inputTypes: {rowCount: 'int'},
  text: 'select generate_series(1, input."rowCount") as number',
});

describe('defineBatchedQuery', () => {
  it('returns each parallel call its own rows', async () => {
    const {database} = await createTestServer();

    const results = await Promise.all(
      [2, 0, 1].map(rowCount => selectNumbers(database, {rowCount})),
    );

    expect(results).toEqual([[{number: 1}, {number: 2}], [], [{number: 1}]]);
  });

  it('runs parallel calls in one transaction', async () => {
    const {database} = await createTestServer();
    const selectTransactionId = defineBatchedQuery({
      name: 'select_transaction_id',
      inputTypes: {callIndex: 'int'},
      text: 'select pg_current_xact_id() as id',
    });

    const [firstRows, secondRows] = await Promise.all(
      [0, 1].map(callIndex => selectTransactionId(database, {callIndex})),
    );

    expect(secondRows).toEqual(firstRows);
  });

  it('reads a change made after an identical call', async () => {
    const {database} = await createTestServer();
    const selectPoints = defineBatchedQuery({
      name: 'select_points',
      inputTypes: {key: 'text'},
      text: 'select points from rate_limits where key = input.key',
    });
    await selectPoints(database, {key: 'example'});

    await database.execute("insert into rate_limits values ('example', 3)");

    expect(await selectPoints(database, {key: 'example'})).toEqual([
      {points: 3},
    ]);
  });
});
