import {Hono} from 'hono';
import {z} from 'zod';
import type {Dependencies} from '../src/dependencies.ts';
import {createErrorHandler} from '../src/http/error-handler.ts';
import {ApiError} from '../src/http/errors.ts';
import {emailSchema} from '../src/modules/auth/schemas.ts';
import {createSession} from '../src/modules/auth/sessions.ts';
import {timezoneSchema} from '../src/modules/users/schemas.ts';
import {findUserByEmail} from '../src/modules/users/service.ts';
import type {AdjustableClock} from './adjustable-clock.ts';
import {entitlementSettingSchema, setEntitlement} from './entitlements.ts';

const clockBodySchema = z.object({
  time: z.iso.datetime({offset: true}).nullable(),
});
const sessionBodySchema = z.object({
  email: emailSchema,
  timezone: timezoneSchema.default('Europe/London'),
});
const entitlementBodySchema = entitlementSettingSchema.extend({
  email: emailSchema,
});

function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new ApiError('invalid_request', z.prettifyError(result.error));
  }
  return result.data;
}

export function createDevRouter(
  dependencies: Dependencies,
  clock: AdjustableClock,
  codesByEmail: ReadonlyMap<string, string | undefined>,
): Hono {
  const {database, logger} = dependencies;
  const router = new Hono().basePath('/dev');
  router.onError(createErrorHandler(logger));

  router.get('/codes', context => {
    const email = parseInput(emailSchema, context.req.query('email'));
    const code = codesByEmail.get(email);
    if (!code) {
      throw new ApiError('not_found', `No code was sent to ${email}.`);
    }
    return context.json({code});
  });

  router.post('/sessions', async context => {
    const body = parseInput(sessionBodySchema, await context.req.json());
    return context.json(await createSession(dependencies, body));
  });

  router.put('/clock', async context => {
    clock.setTime(parseInput(clockBodySchema, await context.req.json()).time);
    return context.body(null, 204);
  });

  router.put('/entitlements', async context => {
    const {email, ...setting} = parseInput(
      entitlementBodySchema,
      await context.req.json(),
    );
    const user = await findUserByEmail(database, email);
    if (!user) {
      throw new ApiError('not_found', `No user has the address ${email}.`);
    }
    await setEntitlement(database, user.id, setting);
    return context.body(null, 204);
  });

  return router;
}
