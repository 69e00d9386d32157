// Socket errors, and the SQLSTATE prefixes for connection failures (0800),
// insufficient resources (53) and server shutdown (57P).
const CONNECTION_ERROR_CODE =
  /^(ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|ENETUNREACH|0800|53|57P)/;
// node-postgres gives these errors no code.
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|Query read timeout|timeout exceeded when trying to connect|Client has encountered a connection error)/;
const FOREIGN_KEY_VIOLATION_CODE = '23503';

/** Reports whether the error or one of its causes is a lost, refused or unresponsive connection. */
export function isConnectionError(error: unknown): boolean {
  if (!(error instanceof Error)) {
    return false;
  }
  return (
    ('code' in error && CONNECTION_ERROR_CODE.test(String(error.code))) ||
    CONNECTION_ERROR_MESSAGE.test(error.message) ||
    isConnectionError(error.cause)
  );
}

export function isForeignKeyViolation(error: unknown): boolean {
  return (
    error instanceof Error &&
    (('code' in error && error.code === FOREIGN_KEY_VIOLATION_CODE) ||
      isForeignKeyViolation(error.cause))
  );
}
