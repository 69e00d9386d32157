import {
  buildInputQuery,
  defineBatchLoader,
  type InputTypes,
} from './batch-loader.ts';
import {isConnectionError} from './database-errors.ts';
import type {QueryExecutor} from './database.ts';

interface BatchedWriteDefinition<Input> {
  name: string;
  inputTypes: InputTypes<Input>;
  /** Identifies what an input writes. Inputs with equal keys never share a statement. */
  getKey: (input: Input) => string;
  /** The WITH queries that `text` reads, by name. */
  auxiliaryStatements?: Record<string, string>;
  /** Writes all rows of `input`, and returns at most one row for each, with a `key` column. */
  text: string;
}

/**
 * Defines a write whose parallel calls share a statement and its commit. A call
 * resolves after the statement, with its returned row or with undefined.
 */
export function defineBatchedWrite<Input, Row = object>({
  name,
  inputTypes,
  getKey,
  auxiliaryStatements,
  text,
}: BatchedWriteDefinition<Input>): (
  executor: QueryExecutor,
  input: Input,
) => Promise<Row | undefined> {
  const statements = Object.entries({
    input: buildInputQuery(inputTypes),
    ...auxiliaryStatements,
    output: text,
  }).map(([tableName, statement]) => `${tableName} as (${statement})`);
  const batchText = `with ${statements.join()} select key, to_json(output) as output from output`;

  async function writeTogether(
    {$client}: QueryExecutor,
    inputs: readonly Input[],
  ): Promise<(Row | undefined)[]> {
    const {rows} = await $client.query<{key: string; output: Row}>({
      name,
      text: batchText,
      values: [JSON.stringify(inputs)],
    });
    const outputsByKey = new Map(rows.map(({key, output}) => [key, output]));
    return inputs.map(input => outputsByKey.get(getKey(input)));
  }

  function writeSeparately(
    executor: QueryExecutor,
    inputs: readonly Input[],
  ): Promise<(Row | undefined | Error)[]> {
    return Promise.all(
      inputs.map(input =>
        writeTogether(executor, [input]).then(
          ([output]) => output,
          (error: Error) => error,
        ),
      ),
    );
  }

  return defineBatchLoader<QueryExecutor, Input, Row | undefined>(
    async (executor, inputs) => {
      if (new Set(inputs.map(getKey)).size < inputs.length) {
        return writeSeparately(executor, inputs);
      }
      try {
        return await writeTogether(executor, inputs);
      } catch (error) {
        // After a connection error, the statement may have been committed.
        if (inputs.length === 1 || isConnectionError(error)) {
          throw error;
        }
        // The statement was rolled back, and only the input that caused it may fail.
        return writeSeparately(executor, inputs);
      }
    },
  );
}
