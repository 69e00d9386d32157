import {createRoute} from '@hono/zod-openapi';
import {
  describeJsonBody,
  describeJsonResponse,
  errorResponses,
  idParamsSchema,
} from '../../http/contract.ts';
import {
  capsulePageSchema,
  capsuleQuerySchema,
  capsuleSchema,
  capsuleUpdateSchema,
} from './schemas.ts';

export const openCapsuleRoute = createRoute({
  operationId: 'openCapsule',
  method: 'put',
  path: '/capsules/today',
  responses: {
    200: describeJsonResponse(
      capsuleSchema,
      'The capsule of the current date. Only the first request uses quota.',
    ),
    ...errorResponses,
  },
});

export const updateCapsuleRoute = createRoute({
  operationId: 'updateCapsule',
  method: 'patch',
  path: '/capsules/{id}',
  request: {
    params: idParamsSchema,
    body: describeJsonBody(capsuleUpdateSchema),
  },
  responses: {
    200: describeJsonResponse(capsuleSchema, 'The updated capsule.'),
    ...errorResponses,
  },
});

export const listCapsulesRoute = createRoute({
  operationId: 'listCapsules',
  method: 'get',
  path: '/capsules',
  request: {query: capsuleQuerySchema},
  responses: {
    200: describeJsonResponse(
      capsulePageSchema,
      'Opened capsules, newest first.',
    ),
    ...errorResponses,
  },
});
