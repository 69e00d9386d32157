import {z} from '@hono/zod-openapi';

const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  code_invalid: 400,
  code_expired: 400,
  code_locked: 400,
  answers_invalid: 400,
  receipt_invalid: 400,
  unauthorized: 401,
  content_locked: 403,
  quota_exceeded: 403,
  not_found: 404,
  transfer_required: 409,
  payload_too_large: 413,
  range_not_satisfiable: 416,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;
export type ErrorStatus = (typeof STATUS_BY_ERROR_CODE)[ErrorCode];

const ERROR_CODES = Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[];

export const errorResponseSchema = z
  .object({
    code: z.enum(ERROR_CODES).openapi('ErrorCode'),
    message: z.string(),
    requestId: z.string(),
  })
  .openapi('ErrorResponse');

interface ApiErrorOptions extends ErrorOptions {
  headers?: Record<string, string>;
}

/** An expected failure. Its code and message are sent to the client. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: ErrorStatus;
  readonly headers: Record<string, string>;

  constructor(code: ErrorCode, message: string, options: ApiErrorOptions = {}) {
    super(message, options);
    this.name = 'ApiError';
    this.code = code;
    this.status = STATUS_BY_ERROR_CODE[code];
    this.headers = options.headers ?? {};
  }
}
