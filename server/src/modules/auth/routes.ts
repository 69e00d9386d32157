import {createRoute} from '@hono/zod-openapi';
import {
  describeJsonBody,
  describeJsonResponse,
  errorResponses,
} from '../../http/contract.ts';
import {
  codeRequestSchema,
  codeVerificationSchema,
  sessionSchema,
} from './schemas.ts';

export const requestCodeRoute = createRoute({
  operationId: 'requestCode',
  method: 'post',
  path: '/auth/code',
  security: [],
  request: {body: describeJsonBody(codeRequestSchema)},
  responses: {
    204: {description: 'A code was sent. It replaces any earlier code.'},
    ...errorResponses,
  },
});

export const verifyCodeRoute = createRoute({
  operationId: 'verifyCode',
  method: 'post',
  path: '/auth/verify',
  description: 'Fails with code_invalid, code_expired or code_locked.',
  security: [],
  request: {body: describeJsonBody(codeVerificationSchema)},
  responses: {
    200: describeJsonResponse(sessionSchema, 'A new session.'),
    ...errorResponses,
  },
});

export const deleteSessionRoute = createRoute({
  operationId: 'deleteSession',
  method: 'delete',
  path: '/auth/session',
  responses: {
    204: {description: 'The current token is revoked.'},
    ...errorResponses,
  },
});
