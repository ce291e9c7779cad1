import type { PostgresCursor, PostgresPool, PostgresPoolClient, PostgresQueryResult } from 'kysely';
import type { Pool, PoolClient } from 'pg';

// Values are parameters, so the code has a fixed number of statement texts. The limit guards against one that does not.
const MAX_STATEMENT_COUNT = 500;

const statementNames = new Map<string, string>();

function getStatementName(text: string): string | undefined {
  if (!statementNames.has(text) && statementNames.size < MAX_STATEMENT_COUNT) {
    statementNames.set(text, `statement_${statementNames.size}`);
  }
  return statementNames.get(text);
}

class PreparingClient implements PostgresPoolClient {
  constructor(private readonly client: PoolClient) {}

  query<Row>(text: string, values: readonly unknown[]): Promise<PostgresQueryResult<Row>>;
  query<Row>(cursor: PostgresCursor<Row>): PostgresCursor<Row>;
  query(text: unknown, values: readonly unknown[] = []): unknown {
    if (typeof text !== 'string') throw new Error('text must be a string: cursors are not configured');
    return this.client.query({ name: getStatementName(text), text, values: [...values] });
  }

  release(shouldDestroy?: boolean): void {
    this.client.release(shouldDestroy);
  }
}

/** Makes Kysely's statements prepared ones, which it has no option for. Planning costs more than running most reads. */
export function createPreparingPool(pool: Pool): PostgresPool {
  return { connect: async () => new PreparingClient(await pool.connect()), end: () => pool.end() };
}
