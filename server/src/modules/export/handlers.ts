import {enforceRateLimit} from '../../http/rate-limits.ts';
import {createRouter} from '../../http/router.ts';
import {exportUserDataRoute} from './routes.ts';
import {exportUserData} from './service.ts';

export const exportRouter = createRouter();

exportRouter.openapi(exportUserDataRoute, async context => {
  const {dependencies, userContext} = context.var;
  await enforceRateLimit(
    dependencies.rateLimiters.exportsPerUser,
    userContext.user.id,
  );
  return context.json(await exportUserData(dependencies, userContext), 200);
});
