import {createRoute} from '@hono/zod-openapi';
import {
  describeJsonBody,
  describeJsonResponse,
  errorResponses,
  idParamsSchema,
} from '../../http/contract.ts';
import {bookSchema, chapterBodySchema, readingStateSchema} from './schemas.ts';

const bookResponses = {
  200: describeJsonResponse(
    bookSchema,
    'The book, without its chapters’ bodies. Poll while a chapter is pending.',
  ),
  ...errorResponses,
};

export const getBookRoute = createRoute({
  operationId: 'getBook',
  method: 'get',
  path: '/book',
  description: 'Also starts each readable chapter that has no text yet.',
  responses: bookResponses,
});

export const getChapterBodyRoute = createRoute({
  operationId: 'getChapterBody',
  method: 'get',
  path: '/book/chapters/{id}',
  request: {params: idParamsSchema},
  responses: {
    200: describeJsonResponse(
      chapterBodySchema,
      'The body, which changes only with the chapter’s revision.',
    ),
    ...errorResponses,
  },
});

export const rewriteChapterRoute = createRoute({
  operationId: 'rewriteChapter',
  method: 'post',
  path: '/book/chapters/{id}/rewrite',
  description: 'Confirms an offered rewrite.',
  request: {params: idParamsSchema},
  responses: bookResponses,
});

export const retryChapterRoute = createRoute({
  operationId: 'retryChapter',
  method: 'post',
  path: '/book/chapters/{id}/retry',
  description: 'Restarts a failed chapter or rewrite.',
  request: {params: idParamsSchema},
  responses: bookResponses,
});

export const createTemplateChapterRoute = createRoute({
  operationId: 'createTemplateChapter',
  method: 'post',
  path: '/book/chapters/{id}/template-result',
  description: 'Completes a pending or failed chapter from templates.',
  request: {params: idParamsSchema},
  responses: bookResponses,
});

export const saveReadingStateRoute = createRoute({
  operationId: 'saveReadingState',
  method: 'put',
  path: '/book/reading-state',
  request: {body: describeJsonBody(readingStateSchema)},
  responses: {
    204: {description: 'Stored, unless the stored state was read later.'},
    ...errorResponses,
  },
});
