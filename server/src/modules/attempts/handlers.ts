import {createRouter} from '../../http/router.ts';
import {getExplanation} from './explanation.ts';
import {getAttempt, listGeneratedAttempts} from './queries.ts';
import {
  createTemplateCardRoute,
  getAttemptRoute,
  getExplanationRoute,
  listAttemptsRoute,
  retryAttemptRoute,
  submitAttemptRoute,
} from './routes.ts';
import {
  createTemplateCard,
  retryAttempt,
  serializeAttempt,
  submitAttempt,
} from './service.ts';

export const attemptsRouter = createRouter();

attemptsRouter.openapi(submitAttemptRoute, async context => {
  const {dependencies, userContext} = context.var;
  const {id} = context.req.valid('param');
  const attempt = await submitAttempt(
    dependencies,
    userContext,
    id,
    context.req.valid('json'),
  );
  return context.json(serializeAttempt(attempt, dependencies.clock), 200);
});

attemptsRouter.openapi(getAttemptRoute, async context => {
  const {dependencies, userContext} = context.var;
  const {id} = context.req.valid('param');
  const attempt = await getAttempt(
    dependencies.database,
    userContext.user.id,
    id,
  );
  return context.json(serializeAttempt(attempt, dependencies.clock), 200);
});

attemptsRouter.openapi(retryAttemptRoute, async context => {
  const {dependencies, userContext} = context.var;
  const {id} = context.req.valid('param');
  const attempt = await retryAttempt(dependencies, userContext, id);
  return context.json(serializeAttempt(attempt, dependencies.clock), 200);
});

attemptsRouter.openapi(createTemplateCardRoute, async context => {
  const {dependencies, userContext} = context.var;
  const {id} = context.req.valid('param');
  const attempt = await createTemplateCard(dependencies, userContext, id);
  return context.json(serializeAttempt(attempt, dependencies.clock), 200);
});

attemptsRouter.openapi(listAttemptsRoute, async context => {
  const {dependencies, userContext} = context.var;
  const {rows, nextCursor} = await listGeneratedAttempts(
    dependencies.database,
    userContext.user.id,
    context.req.valid('query'),
  );
  const attempts = rows.map(row => serializeAttempt(row, dependencies.clock));
  return context.json({attempts, nextCursor}, 200);
});

attemptsRouter.openapi(getExplanationRoute, async context => {
  const {dependencies, userContext} = context.var;
  const {id} = context.req.valid('param');
  return context.json(
    await getExplanation(dependencies.database, userContext, id),
    200,
  );
});
