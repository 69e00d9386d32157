import {createRoute} from '@hono/zod-openapi';
import {describeJsonResponse, errorResponses} from '../../http/contract.ts';
import {userExportSchema} from './schemas.ts';

export const exportUserDataRoute = createRoute({
  operationId: 'exportUserData',
  method: 'get',
  path: '/me/export',
  responses: {
    200: describeJsonResponse(
      userExportSchema,
      'Everything that the user entered and every stored text that they can read, oldest first.',
    ),
    ...errorResponses,
  },
});
