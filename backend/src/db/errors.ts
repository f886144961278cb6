import pg from 'pg';

const FOREIGN_KEY_VIOLATION = '23503';
const UNIQUE_VIOLATION = '23505';
const USER_FOREIGN_KEY_PATTERN = /_(issued_by|user_id)_fkey$/;
// SQLSTATE classes: connection exception, invalid authorization, invalid catalog name, transaction
// rollback, insufficient resources, object not in prerequisite state, operator intervention, system
// error. Codes: read-only transaction (during a failover), idle transaction timeout.
const TRANSIENT_SQLSTATE_PATTERN = /^(08|28|3D|40|53|55|57|58|25006|25P03)/;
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

/** True if a statement referenced a user whose row has been deleted. */
export function isMissingUserError(error: unknown): boolean {
  return (
    error instanceof pg.DatabaseError &&
    error.code === FOREIGN_KEY_VIOLATION &&
    USER_FOREIGN_KEY_PATTERN.test(error.constraint ?? '')
  );
}

/** True if the same operation can succeed on a later attempt. */
export function isTransientDatabaseError(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return TRANSIENT_SQLSTATE_PATTERN.test(error.code ?? '');
  // A host name with several addresses fails with one error per address.
  if (error instanceof AggregateError) return error.errors.some(isTransientDatabaseError);
  if (!(error instanceof Error)) return false;
  const { syscall, code } = error as NodeJS.ErrnoException;
  // An interrupted TLS handshake sets `code` only.
  return (
    syscall !== undefined || code === 'ECONNRESET' || CONNECTION_MESSAGE_PATTERN.test(error.message)
  );
}
