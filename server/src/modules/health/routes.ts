import {createRoute, z} from '@hono/zod-openapi';
import {describeJsonResponse, errorResponses} from '../../http/contract.ts';

const healthSchema = z.object({status: z.literal('ok')}).openapi('Health');

export const getHealthRoute = createRoute({
  operationId: 'getHealth',
  method: 'get',
  path: '/health',
  security: [],
  responses: {
    200: describeJsonResponse(healthSchema, 'The database answers.'),
    ...errorResponses,
  },
});
