import { DatabaseError } from 'pg';
import pino, { type Logger } from 'pino';

// One write for many lines. pino flushes the rest every second, and when the process exits.
const BUFFERED_OUTPUT = { sync: false, minLength: 8192, periodicFlush: 1000 };

/** PostgreSQL quotes row values in `message` and `detail`, so its errors are logged by code and constraint only. */
function serializeError(error: unknown): object {
  if (error instanceof DatabaseError) {
    return { type: 'DatabaseError', code: error.code, table: error.table, constraint: error.constraint };
  }
  return error instanceof Error ? { type: error.name, stack: error.stack } : { type: typeof error };
}

/** Log an error as `{ error }`. Never log a name, email, token, resident's text or coordinate. */
export function createLogger(
  level: string,
  destination: pino.DestinationStream = pino.destination(BUFFERED_OUTPUT),
): Logger {
  return pino({ level, base: undefined, serializers: { error: serializeError } }, destination);
}
