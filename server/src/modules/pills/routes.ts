import {createRoute, z} from '@hono/zod-openapi';
import {describeJsonResponse, errorResponses} from '../../http/contract.ts';
import {illustrationsSchema, pillIdSchema, pillListSchema} from './schemas.ts';

export const listPillsRoute = createRoute({
  operationId: 'listPills',
  method: 'get',
  path: '/pills',
  responses: {
    200: describeJsonResponse(
      pillListSchema,
      'Every pill with its sets. Carries an ETag.',
    ),
    304: {description: 'If-None-Match matches the ETag.'},
    ...errorResponses,
  },
});

export const getIllustrationsRoute = createRoute({
  operationId: 'getIllustrations',
  method: 'get',
  path: '/pills/{pillId}/illustrations',
  request: {params: z.object({pillId: pillIdSchema})},
  responses: {
    200: describeJsonResponse(
      illustrationsSchema,
      'Every cover, and the scenes of the sets that the user can play or has played. Carries an ETag.',
    ),
    304: {description: 'If-None-Match matches the ETag.'},
    ...errorResponses,
  },
});
