import { DatabaseError } from 'pg';

// SQLSTATE classes: connection exception, insufficient resources, operator intervention (includes statement timeout).
// 25P03 is idle_in_transaction_session_timeout.
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57|25P03)/;
// pg reports socket failures and its own timeouts as plain errors.
const CONNECTION_FAILURE_PATTERN =
  /E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)|connect ENOENT|Connection terminated|timeout exceeded when trying to connect|timeout expired|Query read timeout|not queryable/;

export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof DatabaseError) return UNAVAILABLE_SQLSTATE_PATTERN.test(error.code ?? '');
  if (error instanceof AggregateError) return error.errors.some(isDatabaseUnavailable);
  return error instanceof Error && CONNECTION_FAILURE_PATTERN.test(error.message);
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return error instanceof DatabaseError && error.constraint === constraintName;
}
