import {createRouter} from '../../http/router.ts';
import {
  listCapsulesRoute,
  openCapsuleRoute,
  updateCapsuleRoute,
} from './routes.ts';
import {listCapsules, openCapsule, setCapsuleDone} from './service.ts';

export const capsulesRouter = createRouter();

capsulesRouter.openapi(openCapsuleRoute, async context => {
  const {dependencies, userContext} = context.var;
  return context.json(await openCapsule(dependencies, userContext), 200);
});

capsulesRouter.openapi(updateCapsuleRoute, async context => {
  const {dependencies, userContext} = context.var;
  const capsule = await setCapsuleDone(
    dependencies.database,
    userContext.user.id,
    context.req.valid('param').id,
    context.req.valid('json').done,
  );
  return context.json(capsule, 200);
});

capsulesRouter.openapi(listCapsulesRoute, async context => {
  const {dependencies, userContext} = context.var;
  const page = await listCapsules(
    dependencies.database,
    userContext.user.id,
    context.req.valid('query').cursor,
  );
  return context.json(page, 200);
});
