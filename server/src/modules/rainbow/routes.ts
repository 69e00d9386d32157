import {createRoute} from '@hono/zod-openapi';
import {describeJsonResponse, errorResponses} from '../../http/contract.ts';
import {
  rainbowDaySchema,
  rainbowParamsSchema,
  rainbowQuerySchema,
} from './schemas.ts';

export const getRainbowDayRoute = createRoute({
  operationId: 'getRainbowDay',
  method: 'get',
  path: '/rainbow/today',
  responses: {
    200: describeJsonResponse(
      rainbowDaySchema,
      'The current date. Reading it opens nothing.',
    ),
    ...errorResponses,
  },
});

export const openRainbowSlotRoute = createRoute({
  operationId: 'openRainbowSlot',
  method: 'put',
  path: '/rainbow/today/{slot}',
  request: {params: rainbowParamsSchema, query: rainbowQuerySchema},
  responses: {
    200: describeJsonResponse(
      rainbowDaySchema,
      'The current date, with the slot opened.',
    ),
    ...errorResponses,
  },
});
