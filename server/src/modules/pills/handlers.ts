import {createRouter} from '../../http/router.ts';
import {sendCachedJson} from './response-cache.ts';
import {getIllustrationsRoute, listPillsRoute} from './routes.ts';
import {getIllustrationsJson, getPillListJson} from './service.ts';

export const pillsRouter = createRouter();

pillsRouter.openapi(listPillsRoute, context =>
  sendCachedJson(context, getPillListJson(context.var.userContext)),
);

pillsRouter.openapi(getIllustrationsRoute, async context => {
  const {dependencies, userContext} = context.var;
  const {pillId} = context.req.valid('param');
  return sendCachedJson(
    context,
    await getIllustrationsJson(dependencies.database, userContext, pillId),
  );
});
