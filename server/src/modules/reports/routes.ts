import {createRoute} from '@hono/zod-openapi';
import {
  describeJsonBody,
  errorResponses,
  idParamsSchema,
} from '../../http/contract.ts';
import {reportSubmissionSchema} from './schemas.ts';

export const submitReportRoute = createRoute({
  operationId: 'submitReport',
  method: 'put',
  path: '/reports/{id}',
  request: {
    params: idParamsSchema,
    body: describeJsonBody(reportSubmissionSchema),
  },
  responses: {
    204: {description: 'The report is stored for the operator.'},
    ...errorResponses,
  },
});
