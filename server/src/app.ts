import {OpenAPIHono} from '@hono/zod-openapi';
import {Hono} from 'hono';
import type {Dependencies} from './dependencies.ts';
import {limitBodySize} from './http/body-limit.ts';
import {
  createErrorHandler,
  rejectInvalidRequest,
} from './http/error-handler.ts';
import {ApiError} from './http/errors.ts';
import type {PublicEnv, SessionEnv} from './http/router.ts';
import {requireSession} from './modules/auth/middleware.ts';
import {publicRouters, sessionRouters} from './modules/index.ts';
import {pagesRouter} from './modules/pages/handlers.ts';

export function createApiRouter(): OpenAPIHono<SessionEnv> {
  const apiRouter = new OpenAPIHono<SessionEnv>({
    defaultHook: rejectInvalidRequest,
  });
  for (const router of publicRouters) {
    apiRouter.route('/', router);
  }
  apiRouter.use(requireSession);
  for (const router of sessionRouters) {
    apiRouter.route('/', router);
  }
  return apiRouter;
}

export function createApp(dependencies: Dependencies): Hono<PublicEnv> {
  const app = new Hono<PublicEnv>();
  app.use(async (context, next) => {
    context.set('dependencies', dependencies);
    context.header('Cache-Control', 'no-store');
    await next();
  });
  app.on(['POST', 'PUT', 'PATCH'], '*', limitBodySize);
  app.route('/', pagesRouter);
  app.route('/', createApiRouter());
  app.all('*', () => {
    throw new ApiError('not_found', 'No route matches the method and path.');
  });
  app.onError(createErrorHandler(dependencies.logger));
  return app;
}
