import {createRouter} from '../../http/router.ts';
import {getRainbowDayRoute, openRainbowSlotRoute} from './routes.ts';
import {getRainbowDay, openRainbowSlot} from './service.ts';

export const rainbowRouter = createRouter();

rainbowRouter.openapi(getRainbowDayRoute, async context => {
  const {dependencies, userContext} = context.var;
  return context.json(await getRainbowDay(dependencies, userContext), 200);
});

rainbowRouter.openapi(openRainbowSlotRoute, async context => {
  const {dependencies, userContext} = context.var;
  const {slot} = context.req.valid('param');
  const shouldOpen =
    userContext.access.current.isPaid ||
    context.req.valid('query').useFreeSlot === 'true';
  const day = shouldOpen
    ? await openRainbowSlot(dependencies, userContext, slot)
    : await getRainbowDay(dependencies, userContext);
  return context.json(day, 200);
});
