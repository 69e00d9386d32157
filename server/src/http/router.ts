import type {HttpBindings} from '@hono/node-server';
import {OpenAPIHono} from '@hono/zod-openapi';
import type {Dependencies} from '../dependencies.ts';
import type {UserContext} from '../modules/users/user-context.ts';

export interface PublicEnv {
  Bindings: HttpBindings;
  Variables: {dependencies: Dependencies};
}

export interface SessionEnv {
  Bindings: HttpBindings;
  Variables: {
    dependencies: Dependencies;
    userContext: UserContext;
    tokenHash: string;
  };
}

/** For routes that need a session. */
export function createRouter(): OpenAPIHono<SessionEnv> {
  return new OpenAPIHono();
}

/** For routes that anyone may call. Their contracts set `security: []`. */
export function createPublicRouter(): OpenAPIHono<PublicEnv> {
  return new OpenAPIHono();
}
