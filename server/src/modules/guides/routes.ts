import {createRoute} from '@hono/zod-openapi';
import {
  describeJsonResponse,
  errorResponses,
  idParamsSchema,
} from '../../http/contract.ts';
import {guideResultSchema} from './schemas.ts';

export const getGuideRoute = createRoute({
  operationId: 'getGuide',
  method: 'get',
  path: '/attempts/{id}/guide',
  request: {params: idParamsSchema},
  responses: {
    200: describeJsonResponse(
      guideResultSchema,
      'The guide. Poll while its status is pending.',
    ),
    ...errorResponses,
  },
});

export const retryGuideRoute = createRoute({
  operationId: 'retryGuide',
  method: 'post',
  path: '/attempts/{id}/guide/retry',
  request: {params: idParamsSchema},
  responses: {
    200: describeJsonResponse(
      guideResultSchema,
      'The guide. Generation has restarted if it had failed.',
    ),
    ...errorResponses,
  },
});

export const createTemplateGuideRoute = createRoute({
  operationId: 'createTemplateGuide',
  method: 'post',
  path: '/attempts/{id}/guide/template-result',
  request: {params: idParamsSchema},
  responses: {
    200: describeJsonResponse(
      guideResultSchema,
      'A template guide, or the guide that was already stored.',
    ),
    ...errorResponses,
  },
});
