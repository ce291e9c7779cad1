import { databaseOwner } from '../support/testServer';

/** Every table of the database, the job queue's included. Names outside `public` carry their schema. */
export async function listTables() {
  const { rows } = await databaseOwner.query<{ name: string }>(
    `SELECT oid::regclass::text AS name FROM pg_class
     WHERE relkind IN ('r', 'p', 'm') AND relpersistence <> 't'
       AND relnamespace NOT IN ('pg_catalog'::regnamespace, 'information_schema'::regnamespace)`,
  );
  return rows.map(({ name }) => name);
}

/** `residents`, and every table that reaches it through foreign keys. */
export async function listResidentTables() {
  const { rows } = await databaseOwner.query<{ name: string }>(
    `WITH RECURSIVE dependent (table_id) AS (
       SELECT 'residents'::regclass::oid
       UNION SELECT conrelid FROM pg_constraint JOIN dependent ON confrelid = table_id
     )
     SELECT table_id::regclass::text AS name FROM dependent`,
  );
  return rows.map(({ name }) => name);
}

/** Returns, by table, the rows in which any column contains one of `values`. Binary columns are searched as hex. */
export async function searchTables(tableNames: string[], values: string[]) {
  const matches: Record<string, string[]> = {};
  for (const tableName of tableNames) {
    const { rows } = await databaseOwner.query<{ text: string }>(
      `SELECT candidate::text AS text FROM ${tableName} AS candidate WHERE candidate::text LIKE ANY ($1) ORDER BY 1`,
      [values.map((value) => `%${value}%`)],
    );
    if (rows.length > 0) matches[tableName] = rows.map(({ text }) => text);
  }
  return matches;
}
