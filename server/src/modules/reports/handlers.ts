import {createRouter} from '../../http/router.ts';
import {submitReportRoute} from './routes.ts';
import {submitReport} from './service.ts';

export const reportsRouter = createRouter();

reportsRouter.openapi(submitReportRoute, async context => {
  const {dependencies, userContext} = context.var;
  const {id} = context.req.valid('param');
  await submitReport(
    dependencies,
    userContext.user.id,
    id,
    context.req.valid('json'),
  );
  return context.body(null, 204);
});
