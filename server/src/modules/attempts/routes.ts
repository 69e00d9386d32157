import {createRoute} from '@hono/zod-openapi';
import {
  describeJsonBody,
  describeJsonResponse,
  errorResponses,
  idParamsSchema,
} from '../../http/contract.ts';
import {
  attemptPageSchema,
  attemptQuerySchema,
  attemptSchema,
  attemptSubmissionSchema,
  explanationSchema,
} from './schemas.ts';

export const submitAttemptRoute = createRoute({
  operationId: 'submitAttempt',
  method: 'put',
  path: '/attempts/{id}',
  request: {
    params: idParamsSchema,
    body: describeJsonBody(attemptSubmissionSchema),
  },
  responses: {
    200: describeJsonResponse(
      attemptSchema,
      'The stored attempt. Repeating the request returns the same attempt.',
    ),
    ...errorResponses,
  },
});

export const getAttemptRoute = createRoute({
  operationId: 'getAttempt',
  method: 'get',
  path: '/attempts/{id}',
  request: {params: idParamsSchema},
  responses: {
    200: describeJsonResponse(
      attemptSchema,
      'The attempt. Poll while its status is submitted.',
    ),
    ...errorResponses,
  },
});

export const retryAttemptRoute = createRoute({
  operationId: 'retryAttempt',
  method: 'post',
  path: '/attempts/{id}/retry',
  request: {params: idParamsSchema},
  responses: {
    200: describeJsonResponse(
      attemptSchema,
      'The attempt. Generation has restarted if it had failed.',
    ),
    ...errorResponses,
  },
});

export const createTemplateCardRoute = createRoute({
  operationId: 'createTemplateCard',
  method: 'post',
  path: '/attempts/{id}/template-result',
  request: {params: idParamsSchema},
  responses: {
    200: describeJsonResponse(
      attemptSchema,
      'The attempt with a template card, or with the card that it already had.',
    ),
    ...errorResponses,
  },
});

export const listAttemptsRoute = createRoute({
  operationId: 'listAttempts',
  method: 'get',
  path: '/attempts',
  request: {query: attemptQuerySchema},
  responses: {
    200: describeJsonResponse(
      attemptPageSchema,
      'Up to 10 generated attempts, newest first.',
    ),
    ...errorResponses,
  },
});

export const getExplanationRoute = createRoute({
  operationId: 'getExplanation',
  method: 'get',
  path: '/attempts/{id}/explanation',
  request: {params: idParamsSchema},
  responses: {
    200: describeJsonResponse(
      explanationSchema,
      'How the answers led to the result.',
    ),
    ...errorResponses,
  },
});
