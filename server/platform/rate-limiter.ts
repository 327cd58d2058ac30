import type { ErrorCode } from '@renolark/contract';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from './api-error';
import { computeHmac } from './hashing';

export interface RateLimit {
  name: string;
  maxPerHour: number;
  errorCode?: ErrorCode;
}

export interface RateLimiter {
  /** Counts one use by `subject` across all processes, and throws an `ApiError` past the limit. */
  consume(limit: RateLimit, subject: string): Promise<void>;
}

/** `pool` must not be the main pool: callers consume inside transactions, which could exhaust it. */
export function createRateLimiter(pool: Pool, secretKey: string): RateLimiter {
  return {
    async consume({ name, maxPerHour, errorCode = 'rate_limited' }, subject) {
      const limiter = new RateLimiterPostgres({
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: name,
        points: maxPerHour,
        duration: 3600,
      });
      try {
        await limiter.consume(computeHmac(secretKey, subject));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / 1000);
        throw new ApiError(errorCode, `${name} is limited to ${maxPerHour} per hour`, retryAfterSeconds);
      }
    },
  };
}
