import pg from 'pg';

const UNIQUE_VIOLATION = '23505';
// SQLSTATE classes: connection exception, transaction rollback, insufficient resources, operator
// intervention. Codes: read-only transaction (during a failover), idle transaction timeout.
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|57|25006|25P03)/;
const SOCKET_ERROR_CODES = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EAI_AGAIN',
];
// pg raises these as plain errors without a code.
const CONNECTION_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Query read timeout)|is not queryable$/;

export function isUniqueViolation(error: unknown, constraint: string): boolean {
  return (
    error instanceof pg.DatabaseError &&
    error.code === UNIQUE_VIOLATION &&
    error.constraint === constraint
  );
}

/** True if the same operation can succeed on a later attempt. */
export function isTransientDatabaseError(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return TRANSIENT_SQLSTATE_PATTERN.test(error.code ?? '');
  if (!(error instanceof Error)) return false;
  return (
    SOCKET_ERROR_CODES.includes((error as NodeJS.ErrnoException).code ?? '') ||
    CONNECTION_MESSAGE_PATTERN.test(error.message)
  );
}
