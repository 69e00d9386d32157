import {createMiddleware} from 'hono/factory';
import {ApiError} from '../../http/errors.ts';
import {enforceRateLimit} from '../../http/rate-limits.ts';
import type {SessionEnv} from '../../http/router.ts';
import {findUserContextByTokenHash} from '../users/user-context.ts';
import {hashToken} from './sessions.ts';

export const requireSession = createMiddleware<SessionEnv>(
  async (context, next) => {
    const dependencies = context.get('dependencies');
    const token = context.req
      .header('Authorization')
      ?.match(/^Bearer +(\S+)$/i)?.[1];
    if (!token) {
      throw new ApiError(
        'unauthorized',
        'The Authorization header has no bearer token.',
      );
    }
    const tokenHash = hashToken(token);
    const userContext = await findUserContextByTokenHash(
      dependencies,
      tokenHash,
    );
    if (!userContext) {
      throw new ApiError(
        'unauthorized',
        'The bearer token matches no session.',
      );
    }
    await enforceRateLimit(
      dependencies.rateLimiters.requestsPerUser,
      userContext.user.id,
    );
    context.set('userContext', userContext);
    context.set('tokenHash', tokenHash);
    await next();
  },
);
