import {
  getTableColumns,
  sql,
  type Column,
  type SQL,
  type Table,
} from 'drizzle-orm';

function createPlaceholder(name: string, column: Column): SQL {
  // Drizzle passes a placeholder's null to the encoder, and a timestamp's encoder throws on it.
  const mapToDriverValue = (value: unknown): unknown =>
    value === null ? null : column.mapToDriverValue(value);
  return sql`${sql.param(sql.placeholder(name), {mapToDriverValue})}`;
}

/**
 * Returns the `values` or `set` of a prepared statement. Each placeholder has
 * its column's name and encoding.
 */
export function createPlaceholders<
  TargetTable extends Table,
  Name extends keyof TargetTable['$inferInsert'] & string,
>(table: TargetTable, names: readonly Name[]): Record<Name, SQL> {
  const columns: Record<string, Column> = getTableColumns(table);
  return Object.fromEntries(
    names.map(name => [name, createPlaceholder(name, columns[name]!)]),
  ) as Record<Name, SQL>;
}
