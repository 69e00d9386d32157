import {createRouter} from '../../http/router.ts';
import {requestUserDeletion} from './deletion.ts';
import {deleteUserRoute, getUserRoute, updateUserRoute} from './routes.ts';
import {serializeUser, updateUser} from './service.ts';

export const usersRouter = createRouter();

usersRouter.openapi(getUserRoute, context => {
  const {dependencies, userContext} = context.var;
  return context.json(
    serializeUser(userContext.user, dependencies.languageService),
    200,
  );
});

usersRouter.openapi(updateUserRoute, async context => {
  const {dependencies, userContext} = context.var;
  const user = await updateUser(
    dependencies,
    userContext.user,
    context.req.valid('json'),
  );
  return context.json(serializeUser(user, dependencies.languageService), 200);
});

usersRouter.openapi(deleteUserRoute, async context => {
  const {dependencies, userContext} = context.var;
  await requestUserDeletion(dependencies, userContext.user.id);
  return context.body(null, 204);
});
