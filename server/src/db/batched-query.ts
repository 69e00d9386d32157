import {
  buildInputQuery,
  defineBatchLoader,
  type InputTypes,
} from './batch-loader.ts';
import type {QueryExecutor} from './database.ts';

/** A row in JSON, whose timestamps are selected with `formatUtcColumn`. */
export type JsonRow<Row> = {
  [Key in keyof Row]: Date extends Row[Key]
    ? Exclude<Row[Key], Date> | string
    : Row[Key];
};

export type BatchedQuery<Input, Row> = (
  executor: QueryExecutor,
  input: Input,
) => Promise<Row[]>;

interface BatchedQueryDefinition<Input> {
  name: string;
  /** Validate values first: one invalid value fails its whole batch. */
  inputTypes: InputTypes<Input>;
  /** A SELECT that refers to each value as a column of `input`. */
  text: string;
}

/** Returns an SQL expression that formats a timestamp as Date.toISOString() does. */
export function formatUtcColumn(column: string): string {
  return `to_char(${column} at time zone interval '0', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** Defines a read whose parallel calls share a statement. */
export function defineBatchedQuery<Input, Row>({
  name,
  inputTypes,
  text,
}: BatchedQueryDefinition<Input>): BatchedQuery<Input, Row> {
  const batchText = `
    select to_json(array(select output from (${text}) as output)) as outputs
    from (${buildInputQuery(inputTypes)}) as input
    order by ordinality`;

  return defineBatchLoader<QueryExecutor, Input, Row[]>(
    async ({$client}, inputs) => {
      const {rows} = await $client.query<{outputs: Row[]}>({
        name,
        text: batchText,
        values: [JSON.stringify(inputs)],
      });
      return rows.map(row => row.outputs);
    },
  );
}
