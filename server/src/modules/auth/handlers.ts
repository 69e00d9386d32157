import {getClientIp} from '../../http/client-ip.ts';
import {createPublicRouter, createRouter} from '../../http/router.ts';
import {
  deleteSessionRoute,
  requestCodeRoute,
  verifyCodeRoute,
} from './routes.ts';
import {createSession, deleteSession} from './sessions.ts';
import {consumeCode, sendCode} from './sign-in-codes.ts';

export const signInRouter = createPublicRouter();

signInRouter.openapi(requestCodeRoute, async context => {
  const {email} = context.req.valid('json');
  await sendCode(
    context.var.dependencies,
    {email, purpose: 'signIn'},
    getClientIp(context),
  );
  return context.body(null, 204);
});

signInRouter.openapi(verifyCodeRoute, async context => {
  const {dependencies} = context.var;
  const verification = context.req.valid('json');
  await consumeCode(
    dependencies,
    {...verification, purpose: 'signIn'},
    getClientIp(context),
  );
  return context.json(await createSession(dependencies, verification), 200);
});

export const signOutRouter = createRouter();

signOutRouter.openapi(deleteSessionRoute, async context => {
  const {dependencies, tokenHash} = context.var;
  await deleteSession(dependencies.database, tokenHash);
  return context.body(null, 204);
});
