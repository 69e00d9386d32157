import DataLoader from 'dataloader';
import {definePreparedQuery} from './database.ts';

/** Small enough that a burst of requests still runs on several connections. */
const MAX_BATCH_SIZE = 8;

/** The SQL type of each input. */
export type InputTypes<Input> = Record<keyof Input, string>;

/** Returns a SELECT with a row for each item of the JSON array in $1, numbered in `ordinality`. */
export function buildInputQuery<Input>(inputTypes: InputTypes<Input>): string {
  const columns = Object.entries<string>(inputTypes)
    .map(([columnName, type]) => `"${columnName}" ${type}`)
    .join();
  // Without the limit, the planner expects 100 rows and scans small tables.
  return `
    select * from rows from (json_to_recordset($1) as (${columns})) with ordinality
    limit ${MAX_BATCH_SIZE}`;
}

/**
 * Passes the calls made in one turn of the event loop to `runBatch` together,
 * because a round trip costs more than an index scan. Nothing is cached.
 */
export function defineBatchLoader<Executor extends object, Input, Output>(
  runBatch: (
    executor: Executor,
    inputs: readonly Input[],
  ) => Promise<(Output | Error)[]>,
  maxBatchSize = MAX_BATCH_SIZE,
): (executor: Executor, input: Input) => Promise<Output> {
  const getLoader = definePreparedQuery(
    (executor: Executor) =>
      new DataLoader<Input, Output>(inputs => runBatch(executor, inputs), {
        cache: false,
        maxBatchSize,
        batchScheduleFn: setImmediate,
      }),
  );
  return (executor, input) => getLoader(executor).load(input);
}
