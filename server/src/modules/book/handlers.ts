import {createRouter} from '../../http/router.ts';
import {saveReadingState} from './reading-state.ts';
import {
  createTemplateChapterRoute,
  getBookRoute,
  getChapterBodyRoute,
  retryChapterRoute,
  rewriteChapterRoute,
  saveReadingStateRoute,
} from './routes.ts';
import {
  createTemplateChapter,
  getBook,
  getChapterBody,
  retryChapter,
  rewriteChapter,
} from './service.ts';

export const bookRouter = createRouter();

bookRouter.openapi(getBookRoute, async context => {
  const {dependencies, userContext} = context.var;
  return context.json(await getBook(dependencies, userContext), 200);
});

bookRouter.openapi(getChapterBodyRoute, async context => {
  const {dependencies, userContext} = context.var;
  const {id} = context.req.valid('param');
  return context.json(await getChapterBody(dependencies, userContext, id), 200);
});

bookRouter.openapi(rewriteChapterRoute, async context => {
  const {dependencies, userContext} = context.var;
  const {id} = context.req.valid('param');
  return context.json(await rewriteChapter(dependencies, userContext, id), 200);
});

bookRouter.openapi(retryChapterRoute, async context => {
  const {dependencies, userContext} = context.var;
  const {id} = context.req.valid('param');
  return context.json(await retryChapter(dependencies, userContext, id), 200);
});

bookRouter.openapi(createTemplateChapterRoute, async context => {
  const {dependencies, userContext} = context.var;
  const {id} = context.req.valid('param');
  return context.json(
    await createTemplateChapter(dependencies, userContext, id),
    200,
  );
});

bookRouter.openapi(saveReadingStateRoute, async context => {
  const {dependencies, userContext} = context.var;
  await saveReadingState(
    dependencies,
    userContext.user,
    context.req.valid('json'),
  );
  return context.body(null, 204);
});
