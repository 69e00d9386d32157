import {randomUUID} from 'node:crypto';
import type {ErrorHandler} from 'hono';
import {HTTPException} from 'hono/http-exception';
import {routePath} from 'hono/route';
import type {Logger} from 'pino';
import type {ZodError} from 'zod';
import {isConnectionError} from '../db/connection-errors.ts';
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

export function createErrorHandler(logger: Logger): ErrorHandler {
  return (error, context) => {
    const {code, message, status, headers, cause} = convertToApiError(error);
    const requestId = randomUUID();
    if (status >= 500 || cause) {
      const route = `${context.req.method} ${routePath(context)}`;
      logger[status >= 500 ? 'error' : 'warn'](
        {err: error, requestId, route, status},
        'Request failed',
      );
    }
    return context.json({code, message, requestId}, status, headers);
  };
}
