import {DrizzleQueryError} from 'drizzle-orm';
import {
  pino,
  type DestinationStream,
  type LevelWithSilent,
  type Logger,
} from 'pino';

/**
 * Keeps only the fields that hold no user data. A DrizzleQueryError's message
 * lists parameter values and a PostgreSQL error's detail quotes rows.
 */
function serializeError(error: unknown): object | undefined {
  if (error instanceof DrizzleQueryError) {
    return {query: error.query, cause: serializeError(error.cause)};
  }
  if (typeof error !== 'object' || error === null) {
    return undefined;
  }
  const {message, code, stack, cause} = error as NodeJS.ErrnoException;
  return {message, code, stack, cause: serializeError(cause)};
}

export function createLogger(
  level: LevelWithSilent,
  destination?: DestinationStream,
): Logger {
  return pino({level, serializers: {err: serializeError}}, destination);
}
