import {createRouter} from '../../http/router.ts';
import {
  createTemplateGuideRoute,
  getGuideRoute,
  retryGuideRoute,
} from './routes.ts';
import {
  createTemplateGuide,
  getOrStartGuide,
  retryGuide,
  serializeGuide,
} from './service.ts';

export const guidesRouter = createRouter();

guidesRouter.openapi(getGuideRoute, async context => {
  const {dependencies, userContext} = context.var;
  const {id} = context.req.valid('param');
  const guide = await getOrStartGuide(dependencies, userContext, id);
  return context.json(serializeGuide(guide, dependencies.clock), 200);
});

guidesRouter.openapi(retryGuideRoute, async context => {
  const {dependencies, userContext} = context.var;
  const {id} = context.req.valid('param');
  const guide = await retryGuide(dependencies, userContext, id);
  return context.json(serializeGuide(guide, dependencies.clock), 200);
});

guidesRouter.openapi(createTemplateGuideRoute, async context => {
  const {dependencies, userContext} = context.var;
  const {id} = context.req.valid('param');
  const guide = await createTemplateGuide(dependencies, userContext, id);
  return context.json(serializeGuide(guide, dependencies.clock), 200);
});
