import type {Request, RequestHandler} from 'express';
import ipaddr from 'ipaddr.js';
import {authenticateOwner, findDevice} from '../accounts/authentication.js';
import type {Dependencies} from '../dependencies.js';
import type {Owner} from '../owners/service.js';
import {createRateLimiter} from './rateLimit.js';

/** Some proxies forward `192.0.2.1:4711` or `[2001:db8::1]:4711`. */
const ADDRESS_WITH_PORT_PATTERN = /^(?:\[(.+)\](?::\d+)?|([\d.]+):\d+)$/;

interface RequestLimit {
  name: string;
  windowSeconds: number;
  ownerRequestCount: number;
  /** Much higher, because a mobile carrier puts many users behind one address. */
  ipRequestCount: number;
  /** A request without an owner counts only against its address. */
  findOwner: (request: Request) => Promise<Owner> | Owner | undefined;
}

/** One IPv6 client controls a whole /64 network, so that network counts as one address. */
function getClientNetwork(request: Request): string {
  const ip = (request.ip ?? '').replace(ADDRESS_WITH_PORT_PATTERN, '$1$2');
  if (!ipaddr.isValid(ip)) {
    return ip;
  }
  const address = ipaddr.process(ip);
  if (address.kind() === 'ipv4') {
    return address.toString();
  }
  return ipaddr.IPv6.networkAddressFromCIDR(`${ip}/64`).toString();
}

function createRequestLimit(dependencies: Dependencies, limit: RequestLimit): RequestHandler {
  const {name, windowSeconds} = limit;
  const ipLimiter = createRateLimiter(dependencies, {
    name: `${name}_per_ip`,
    requestCount: limit.ipRequestCount,
    windowSeconds,
  });
  const ownerLimiter = createRateLimiter(dependencies, {
    name: `${name}_per_owner`,
    requestCount: limit.ownerRequestCount,
    windowSeconds,
  });
  return async (request, _response, next) => {
    const network = getClientNetwork(request);
    // The IP limit is checked first, so that it also bounds the counter rows of new device ids.
    await ipLimiter.consumeRequest(network);
    const owner = await limit.findOwner(request);
    if (owner) {
      await ownerLimiter.consumeRequest(owner.id).catch(async (error: unknown) => {
        // An owner above its limit must not exhaust the limit of the others at its address.
        await ipLimiter.decrementCount(network);
        throw error;
      });
    }
    next();
  };
}

function createPerMinuteLimit(dependencies: Dependencies, name: string): RequestHandler {
  return createRequestLimit(dependencies, {
    name,
    windowSeconds: 60,
    ownerRequestCount: dependencies.settings.writesPerOwnerPerMinute,
    ipRequestCount: dependencies.settings.writesPerIpPerMinute,
    findOwner: request => authenticateOwner(dependencies.pool, request),
  });
}

/** One counter for the routes that decode an image or insert a row for any caller. */
export function createWriteLimit(dependencies: Dependencies): RequestHandler {
  return createPerMinuteLimit(dependencies, 'writes');
}

/** Has its own counter, so that other requests never block a paid purchase. */
export function createPurchaseLimit(dependencies: Dependencies): RequestHandler {
  return createPerMinuteLimit(dependencies, 'purchases');
}

/** Bounds the rows that cancels of unknown job ids insert, which needs no credits. */
export function createUnknownCancelLimit(dependencies: Dependencies): RequestHandler {
  return createRequestLimit(dependencies, {
    name: 'unknown_cancels',
    windowSeconds: 3600,
    ownerRequestCount: 100,
    ipRequestCount: 1000,
    findOwner: request => authenticateOwner(dependencies.pool, request),
  });
}

export function createSignInLimit(dependencies: Dependencies): RequestHandler {
  return createRequestLimit(dependencies, {
    name: 'sign_ins',
    windowSeconds: 3600,
    ownerRequestCount: dependencies.settings.signInsPerDevicePerHour,
    ipRequestCount: dependencies.settings.signInsPerIpPerHour,
    findOwner: findDevice,
  });
}
