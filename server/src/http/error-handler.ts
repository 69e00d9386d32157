import {randomUUID} from 'node:crypto';
import type {Context, ErrorHandler} from 'hono';
import {HTTPException} from 'hono/http-exception';
import {routePath} from 'hono/route';
import type {Logger} from 'pino';
import type {ZodError} from 'zod';
import {
  isConnectionError,
  isForeignKeyViolation,
} from '../db/database-errors.ts';
import {ApiError} from './errors.ts';

const MAX_REPORTED_ISSUE_COUNT = 5;

export function rejectInvalidRequest(
  result: {success: true} | {success: false; error: ZodError},
): void {
  if (!result.success) {
    const message = result.error.issues
      .slice(0, MAX_REPORTED_ISSUE_COUNT)
      .map(issue => `${issue.path.join('.') || 'body'}: ${issue.message}`)
      .join('; ');
    throw new ApiError('invalid_request', message);
  }
}

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  // Hono throws these for malformed JSON and for a wrong content type.
  if (error instanceof HTTPException && error.status < 500) {
    return new ApiError('invalid_request', error.message);
  }
  // Every foreign key leads to a user, so that user was deleted during the request.
  if (isForeignKeyViolation(error)) {
    return new ApiError('unauthorized', 'The user has been deleted.', {
      cause: error,
    });
  }
  if (isConnectionError(error)) {
    return new ApiError(
      'service_unavailable',
      'The database is unavailable. Retry shortly.',
    );
  }
  return new ApiError(
    'internal_error',
    'The server failed to handle the request.',
  );
}

/** Converts `error`, and logs it under a new request id if an operator should see it. */
export function reportError(
  logger: Logger,
  context: Context,
  error: unknown,
): {apiError: ApiError; requestId: string} {
  const apiError = convertToApiError(error);
  const {status, cause} = apiError;
  const requestId = randomUUID();
  if (status >= 500 || cause) {
    const route = `${context.req.method} ${routePath(context)}`;
    logger[status >= 500 ? 'error' : 'warn'](
      {err: error, requestId, route, status},
      'Request failed',
    );
  }
  return {apiError, requestId};
}

export function createErrorHandler(logger: Logger): ErrorHandler {
  return (error, context) => {
    const {apiError, requestId} = reportError(logger, context, error);
    const {code, message, status, headers} = apiError;
    return context.json({code, message, requestId}, status, headers);
  };
}
