import DataLoader from 'dataloader';
import {definePreparedQuery, type Database} from './database.ts';

/** Small enough that a burst of requests still runs on several connections. */
const MAX_BATCH_SIZE = 8;

/** A row as PostgreSQL writes it in JSON, where a timestamp is a string with an offset. */
export type JsonRow<Row> = {
  [Key in keyof Row]: Date extends Row[Key]
    ? Exclude<Row[Key], Date> | string
    : Row[Key];
};

interface BatchedQueryDefinition<Input> {
  name: string;
  /** The SQL type of each input. Validate values first: one invalid value fails its whole batch. */
  inputTypes: Record<keyof Input, string>;
  /** A SELECT that refers to each value as a column of `input`. */
  text: string;
}

/**
 * Defines a read whose calls in one turn of the event loop share a round trip,
 * which costs more than an index scan. Nothing is cached.
 */
export function defineBatchedQuery<Input, Row>({
  name,
  inputTypes,
  text,
}: BatchedQueryDefinition<Input>): (
  database: Database,
  input: Input,
) => Promise<Row[]> {
  const inputColumns = Object.entries<string>(inputTypes)
    .map(([columnName, type]) => `"${columnName}" ${type}`)
    .join();
  const batchText = `
    select to_json(array(select output from (${text}) as output)) as outputs
    from rows from (json_to_recordset($1) as (${inputColumns})) with ordinality as input
    order by ordinality`;

  const getLoader = definePreparedQuery(
    (database: Database) =>
      new DataLoader<Input, Row[]>(
        async inputs => {
          const {rows} = await database.$client.query<{outputs: Row[]}>({
            name,
            text: batchText,
            values: [JSON.stringify(inputs)],
          });
          return rows.map(row => row.outputs);
        },
        {
          cache: false,
          maxBatchSize: MAX_BATCH_SIZE,
          batchScheduleFn: setImmediate,
        },
      ),
  );
  return (database, input) => getLoader(database).load(input);
}
