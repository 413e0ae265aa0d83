import type {RequestHandler} from 'express';
import ipaddr from 'ipaddr.js';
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

/** One IPv6 client controls a whole /64 network, so that network counts as one address. */
function getClientNetwork(ip: string): string {
  if (!ipaddr.isValid(ip)) {
    return ip;
  }
  const address = ipaddr.process(ip);
  if (address.kind() === 'ipv4') {
    return address.toString();
  }
  return ipaddr.IPv6.networkAddressFromCIDR(`${ip}/64`).toString();
}

export function limitRequestsByIp(dependencies: Dependencies, limit: RateLimit): RequestHandler {
  const limiter = createRateLimiter(dependencies, limit);
  return async (request, _response, next) => {
    await limiter.consumeRequest(getClientNetwork(request.ip ?? ''));
    next();
  };
}

/** One counter for the routes that decode an image, call a store or insert a row for any caller. */
export function limitWritesByIp(dependencies: Dependencies): RequestHandler {
  const requestCount = dependencies.settings.writesPerIpPerMinute;
  return limitRequestsByIp(dependencies, {name: 'writes_per_ip', requestCount, windowSeconds: 60});
}
