import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';
import type {Dependencies} from '../dependencies.js';
import {computeKeyedHash} from '../hashing.js';
import {HttpError} from './httpError.js';

interface RateLimit {
  name: string;
  requestCount: number;
  windowSeconds: number;
}

interface RateLimiter {
  /** Counts one request for `key`, and throws a 429 above the limit. */
  consumeRequest(key: string): Promise<void>;
  /** Subtracts 1 from the request count of `key`. */
  decrementCount(key: string): Promise<void>;
  resetCount(key: string): Promise<void>;
}

/** Counters are in PostgreSQL under hashed keys, so all API processes share them. */
export function createRateLimiter(
  {pool, settings}: Dependencies,
  {name, requestCount, windowSeconds}: RateLimit,
): RateLimiter {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix: name,
    points: requestCount,
    duration: windowSeconds,
  });
  const hashKey = (key: string): string => computeKeyedHash(settings.hashSecret, key);

  return {
    async consumeRequest(key) {
      try {
        await limiter.consume(hashKey(key));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) {
          throw rejection;
        }
        const message = `limit ${name} of ${requestCount} per ${windowSeconds} s is exceeded`;
        const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / 1000);
        throw new HttpError(429, 'rate_limited', message, retryAfterSeconds);
      }
    },
    async decrementCount(key) {
      await limiter.reward(hashKey(key));
    },
    async resetCount(key) {
      await limiter.delete(hashKey(key));
    },
  };
}
