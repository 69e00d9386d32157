import {getTableName} from 'drizzle-orm';
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';
import type {Database} from '../db/database.ts';
import {ApiError} from './errors.ts';
import {rateLimits} from './tables.ts';

/** Each limit allows `points` requests in `duration` seconds. */
export const DEFAULT_RATE_LIMITS = {
  codesPerAddress: {points: 6, duration: 3600},
  codesPerIp: {points: 60, duration: 3600},
  verificationsPerIp: {points: 120, duration: 3600},
  transfersPerPurchase: {points: 3, duration: 7 * 24 * 3600},
  requestsPerUser: {points: 600, duration: 60},
  exportsPerUser: {points: 5, duration: 60},
};

export type RateLimits = typeof DEFAULT_RATE_LIMITS;
export type RateLimiters = Record<keyof RateLimits, RateLimiterAbstract>;

export function createRateLimiters(
  database: Database,
  limits: RateLimits,
): RateLimiters {
  const createSharedLimiter = (name: keyof RateLimits): RateLimiterAbstract =>
    new RateLimiterPostgres({
      ...limits[name],
      keyPrefix: name,
      storeClient: database.$client,
      tableName: getTableName(rateLimits),
      tableCreated: true,
    });
  return {
    codesPerAddress: createSharedLimiter('codesPerAddress'),
    codesPerIp: createSharedLimiter('codesPerIp'),
    verificationsPerIp: createSharedLimiter('verificationsPerIp'),
    transfersPerPurchase: createSharedLimiter('transfersPerPurchase'),
    // Counted per process, so that a read costs no database write and no row holds a user id.
    requestsPerUser: new RateLimiterMemory(limits.requestsPerUser),
    exportsPerUser: new RateLimiterMemory(limits.exportsPerUser),
  };
}

export async function enforceRateLimit(
  limiter: RateLimiterAbstract,
  key: string,
): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) {
      throw rejection;
    }
    const delaySeconds = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
    throw new ApiError(
      'rate_limited',
      `Too many requests. Retry in ${delaySeconds} seconds.`,
      {
        headers: {'Retry-After': String(delaySeconds)},
      },
    );
  }
}
