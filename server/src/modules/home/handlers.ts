import {createRouter} from '../../http/router.ts';
import {getHomeRoute} from './routes.ts';
import {getHome} from './service.ts';

export const homeRouter = createRouter();

homeRouter.openapi(getHomeRoute, async context => {
  const {dependencies, userContext} = context.var;
  return context.json(await getHome(dependencies, userContext), 200);
});
