import pg from "pg";

/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const SQL_STATE_PATTERN = /^(08|53|57)/;
/** Socket errors, and the errors to which pg gives no code. */
const MESSAGE_PATTERN =
  /^(connect|read|write|getaddrinfo) E[A-Z]+|Connection terminated|trying to connect|not queryable/;

/** Tells whether `error` means that PostgreSQL is unreachable, so that a retry can succeed. */
export function isConnectionError(error: Error): boolean {
  if (error instanceof pg.DatabaseError) {
    return SQL_STATE_PATTERN.test(error.code ?? "");
  }
  // A host name with several addresses fails with an AggregateError.
  if ("errors" in error && Array.isArray(error.errors)) {
    return error.errors.some(isConnectionError);
  }
  return MESSAGE_PATTERN.test(error.message);
}
