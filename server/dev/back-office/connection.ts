import { Pool, type PoolClient, type QueryResultRow } from 'pg';

/** A pool or a transaction's client. */
export type BackOffice = Pick<Pool, 'query'>;
/** For functions that open their own transaction. */
export type BackOfficePool = Pool;

/** Connects with only the grants of grants/back-office.sql, as the estate's real back office does. */
export function connectBackOffice(databaseUrl: string): Pool {
  const pool = new Pool({ connectionString: databaseUrl, options: '-c role=gatehouse_back_office', max: 4 });
  // Without this listener, an idle connection that the database terminates also terminates the process.
  return pool.on('error', () => undefined);
}

export async function queryRow<Row extends QueryResultRow>(
  backOffice: BackOffice,
  text: string,
  values: unknown[],
): Promise<Row> {
  const { rows } = await backOffice.query<Row>(text, values);
  if (!rows[0]) throw new Error(`No row matched the values ${JSON.stringify(values)} in: ${text}`);
  return rows[0];
}

/** Runs a statement that ends in `RETURNING id`. */
export async function queryId(backOffice: BackOffice, text: string, values: unknown[]): Promise<string> {
  return (await queryRow<{ id: string }>(backOffice, text, values)).id;
}

export async function runTransaction<Result>(
  pool: Pool,
  operation: (transaction: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await operation(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK');
    throw error;
  } finally {
    client.release();
  }
}
