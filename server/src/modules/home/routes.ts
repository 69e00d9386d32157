import {createRoute} from '@hono/zod-openapi';
import {describeJsonResponse, errorResponses} from '../../http/contract.ts';
import {homeSchema} from './schemas.ts';

export const getHomeRoute = createRoute({
  operationId: 'getHome',
  method: 'get',
  path: '/home',
  responses: {
    200: describeJsonResponse(homeSchema, 'Everything that Home shows.'),
    ...errorResponses,
  },
});
