import {createPublicRouter} from '../../http/router.ts';
import {getHealthRoute} from './routes.ts';

export const healthRouter = createPublicRouter();

healthRouter.openapi(getHealthRoute, async context => {
  await context.var.dependencies.database.execute('select 1');
  return context.json({status: 'ok' as const}, 200);
});
