import type {Request} from 'express';
import {z} from 'zod';
import type {Pool} from '../db/pool.js';
import {computeHash} from '../hashing.js';
import {HttpError} from '../http/httpError.js';
import {parseInput} from '../http/parseInput.js';
import {uuidSchema} from '../http/schemas.js';
import {getDeviceOwner, type Owner} from '../owners/service.js';
import {findAccountByTokenHash} from './repository.js';

const deviceHeadersSchema = z.object({'x-device-id': uuidSchema});

/** Hashes the bearer token. Without one, the result matches no session. */
export function getTokenHash(request: Request): string {
  const token = request.get('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
  return computeHash(token ?? '');
}

export function authenticateDevice(request: Request): Owner {
  return getDeviceOwner(parseInput(deviceHeadersSchema, request.headers)['x-device-id']);
}

/** For the routes that also accept a request without a device id. */
export function findDevice(request: Request): Owner | undefined {
  return request.get('X-Device-Id') ? authenticateDevice(request) : undefined;
}

export async function authenticateAccount(pool: Pool, request: Request): Promise<Owner> {
  const account = await findAccountByTokenHash(pool, getTokenHash(request));
  if (!account) {
    throw new HttpError(401, 'invalid_token', 'the Authorization header names no session');
  }
  return {kind: 'account', id: account.userId};
}

/** Returns the account when the request has an Authorization header, otherwise the device. */
export async function authenticateOwner(pool: Pool, request: Request): Promise<Owner> {
  if (request.get('Authorization')) {
    return authenticateAccount(pool, request);
  }
  return authenticateDevice(request);
}
