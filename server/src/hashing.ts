import {createHash, createHmac} from 'node:crypto';

export function computeHash(value: string): string {
  return createHash('sha256').update(value).digest('hex');
}

/** For values that could be guessed from a plain hash: codes, email addresses and IP addresses. */
export function computeKeyedHash(secret: string, value: string): string {
  return createHmac('sha256', secret).update(value).digest('hex');
}
