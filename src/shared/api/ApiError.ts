import type {ErrorCode, ErrorResponse} from './generated/types.gen';

/**
 * An error response of the API itself. Connection errors, timeouts and the responses of proxies or
 * Wi-Fi login pages are never an `ApiError`.
 */
export class ApiError extends Error {
  readonly status: number;
  readonly code: ErrorCode;

  constructor(status: number, {code, message}: ErrorResponse) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
  }
}

export function getErrorCode(error: unknown): ErrorCode | null {
  return error instanceof ApiError ? error.code : null;
}

/** True when repeating the same request cannot succeed. */
export function isPermanentError(error: unknown): error is ApiError {
  return (
    error instanceof ApiError && error.status < 500 && error.status !== 429
  );
}
