import {createRoute} from '@hono/zod-openapi';
import {errorResponses} from '../../http/contract.ts';
import {audioParamsSchema, audioQuerySchema} from './schemas.ts';

const audioContent = {
  'audio/mpeg': {schema: {type: 'string', format: 'binary'}},
} as const;

export const getAudioRoute = createRoute({
  operationId: 'getAudio',
  method: 'get',
  path: '/audio/{kind}/{contentId}',
  request: {params: audioParamsSchema, query: audioQuerySchema},
  responses: {
    200: {
      content: audioContent,
      description: 'The recording. The first request waits for its synthesis.',
    },
    206: {
      content: audioContent,
      description: 'The bytes that the Range header names.',
    },
    ...errorResponses,
  },
});
