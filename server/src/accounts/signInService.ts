import {randomBytes, randomInt, randomUUID} from 'node:crypto';
import {withTransaction, type Transaction} from '../db/pool.js';
import type {Dependencies} from '../dependencies.js';
import {computeHash, computeKeyedHash} from '../hashing.js';
import {HttpError} from '../http/httpError.js';
import {createRateLimiter} from '../http/rateLimit.js';
import {insertOwner} from '../owners/repository.js';
import {
  deleteMatchingCode,
  incrementAttemptCount,
  upsertCode,
  type HashedCode,
} from './codeRepository.js';
import {findUserIdByEmail, insertAccount, insertSession} from './repository.js';
import type {Session} from './schemas.js';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;
const RESEND_LIMIT = {name: 'code_resend', requestCount: 1, windowSeconds: 30};
const HOURLY_LIMIT = {name: 'codes_per_email', requestCount: 5, windowSeconds: 3600};

interface SignInService {
  sendCode(email: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<Session>;
}

async function createSession(transaction: Transaction, email: string): Promise<Session> {
  let userId = await findUserIdByEmail(transaction, email);
  if (!userId) {
    userId = randomUUID();
    await insertOwner(transaction, userId);
    await insertAccount(transaction, {userId, email});
  }
  const token = randomBytes(32).toString('base64url');
  await insertSession(transaction, computeHash(token), userId);
  return {token, userId};
}

/** One error for every cause, so that a response does not reveal who requested a code. */
function createInvalidCodeError(): HttpError {
  return new HttpError(400, 'invalid_code', 'code is wrong, expired or already used');
}

export function createSignInService(dependencies: Dependencies): SignInService {
  const {pool, mailer, settings} = dependencies;
  const resendLimiter = createRateLimiter(dependencies, RESEND_LIMIT);
  const hourlyLimiter = createRateLimiter(dependencies, HOURLY_LIMIT);

  function hashCode(email: string, code: string): HashedCode {
    return {
      emailHash: computeKeyedHash(settings.hashSecret, email),
      codeHash: computeKeyedHash(settings.hashSecret, `${email}:${code}`),
    };
  }

  return {
    async sendCode(email) {
      await resendLimiter.consumeRequest(email);
      await hourlyLimiter.consumeRequest(email);
      const code = randomInt(1_000_000).toString().padStart(6, '0');
      try {
        await mailer.sendSignInCode({email, code, lifetimeMinutes: CODE_LIFETIME_MINUTES});
      } catch (error) {
        await resendLimiter.resetCount(email);
        await hourlyLimiter.decrementCount(email);
        throw error;
      }
      // Stored last, so that a failed delivery neither replaces the earlier code nor adds attempts.
      await upsertCode(pool, hashCode(email, code), CODE_LIFETIME_MINUTES);
    },

    async verifyCode(email, code) {
      const hashedCode = hashCode(email, code);
      // Counted outside the transaction below, which rolls back on a wrong code.
      const attemptCount = await incrementAttemptCount(pool, hashedCode.emailHash);
      if (attemptCount === undefined) {
        throw createInvalidCodeError();
      }
      if (attemptCount > MAX_ATTEMPT_COUNT) {
        throw new HttpError(429, 'too_many_attempts', `code allows ${MAX_ATTEMPT_COUNT} attempts`);
      }
      const session = await withTransaction(pool, async transaction => {
        if (!(await deleteMatchingCode(transaction, hashedCode))) {
          throw createInvalidCodeError();
        }
        return createSession(transaction, email);
      });
      // The next sign-in, as on a second device, is not a resend.
      await resendLimiter.resetCount(email);
      return session;
    },
  };
}
