import {createRoute} from '@hono/zod-openapi';
import {
  describeJsonBody,
  describeJsonResponse,
  errorResponses,
} from '../../http/contract.ts';
import {userSchema, userUpdateSchema} from './schemas.ts';

export const getUserRoute = createRoute({
  operationId: 'getUser',
  method: 'get',
  path: '/me',
  responses: {
    200: describeJsonResponse(userSchema, 'The signed-in user.'),
    ...errorResponses,
  },
});

export const updateUserRoute = createRoute({
  operationId: 'updateUser',
  method: 'patch',
  path: '/me',
  description: 'Sending aiConsent confirms it for languageServiceProvider.',
  request: {body: describeJsonBody(userUpdateSchema)},
  responses: {
    200: describeJsonResponse(userSchema, 'The updated user.'),
    ...errorResponses,
  },
});

export const deleteUserRoute = createRoute({
  operationId: 'deleteUser',
  method: 'delete',
  path: '/me',
  responses: {
    204: {
      description:
        'Every session has ended and the address is released. A job removes the data.',
    },
    ...errorResponses,
  },
});
