import type {Database} from '../../src/db/database.ts';

/** Searches every column of every table in every schema except PostgreSQL's own. */
export async function findTablesContaining(
  database: Database,
  values: string[],
) {
  const {rows} = await database.$client.query(
    `with user_tables as materialized (
       select format('%I.%I', schemaname, tablename) as name from pg_tables
       where schemaname not in ('pg_catalog', 'information_schema')
     )
     select name from user_tables
     where query_to_xml('table ' || name, false, false, '')::text ilike any($1)
     order by name`,
    [values.map(value => `%${value}%`)],
  );
  return rows.map(row => row.name);
}
