import {randomInt} from 'node:crypto';
import {withTransaction, type Transaction} from '../db/pool.js';
import type {Dependencies} from '../dependencies.js';
import {computeKeyedHash} from '../hashing.js';
import {HttpError} from '../http/httpError.js';
import {createRateLimiter} from '../http/rateLimit.js';
import type {CodePurpose} from '../mail/mailer.js';
import {claimCode, incrementAttemptCount, upsertCode, type HashedCode} from './codeRepository.js';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;
const RESEND_LIMIT = {name: 'code_resend', requestCount: 1, windowSeconds: 30};
const HOURLY_LIMIT = {name: 'codes_per_email', requestCount: 5, windowSeconds: 3600};
const HASH_PREFIXES: Record<CodePurpose, string> = {sign_in: '', account_deletion: 'deletion:'};

export interface CodeSubmission {
  email: string;
  code: string;
  /** Only a submission with the same id can use the code again. */
  clientId: string;
}

export interface CodeService {
  sendCode(email: string): Promise<void>;
  /** Runs `runAction` in the transaction that uses the code. Throws for a code that is not valid. */
  redeemCode<Result>(
    submission: CodeSubmission,
    runAction: (transaction: Transaction, emailHash: string) => Promise<Result>,
  ): Promise<Result>;
}

/** One error for every cause, so that a response does not reveal who requested a code. */
function createInvalidCodeError(): HttpError {
  return new HttpError(400, 'invalid_code', 'code is wrong, expired or already used');
}

/** A code works only for its `purpose`. The limits per address count all purposes together. */
export function createCodeService(dependencies: Dependencies, purpose: CodePurpose): CodeService {
  const {pool, mailer, settings} = dependencies;
  const resendLimiter = createRateLimiter(dependencies, RESEND_LIMIT);
  const hourlyLimiter = createRateLimiter(dependencies, HOURLY_LIMIT);
  const hashValue = (value: string): string =>
    computeKeyedHash(settings.hashSecret, HASH_PREFIXES[purpose] + value);

  function hashCode(email: string, code: string): HashedCode {
    return {emailHash: hashValue(email), codeHash: hashValue(`${email}:${code}`)};
  }

  async function deliverCode(email: string): Promise<void> {
    await resendLimiter.consumeRequest(email);
    const code = randomInt(1_000_000).toString().padStart(6, '0');
    try {
      await mailer.sendCode({email, code, purpose, lifetimeMinutes: CODE_LIFETIME_MINUTES});
    } catch (error) {
      await resendLimiter.resetCount(email);
      throw error;
    }
    // Stored last, so that a failed delivery neither replaces the earlier code nor adds attempts.
    await upsertCode(pool, hashCode(email, code), CODE_LIFETIME_MINUTES);
  }

  return {
    async sendCode(email) {
      // The hourly limit is checked first, so that `retryAfterSeconds` is the longer delay.
      await hourlyLimiter.consumeRequest(email);
      try {
        await deliverCode(email);
      } catch (error) {
        await hourlyLimiter.decrementCount(email);
        throw error;
      }
    },

    async redeemCode({email, code, clientId}, runAction) {
      const attempt = {...hashCode(email, code), clientHash: hashValue(clientId)};
      // Counted outside the transaction below, which rolls back on a wrong code.
      const attemptCount = await incrementAttemptCount(pool, attempt);
      if (attemptCount === undefined) {
        throw createInvalidCodeError();
      }
      if (attemptCount > MAX_ATTEMPT_COUNT) {
        throw new HttpError(429, 'too_many_attempts', `code allows ${MAX_ATTEMPT_COUNT} attempts`);
      }
      const result = await withTransaction(pool, async transaction => {
        if (!(await claimCode(transaction, attempt))) {
          throw createInvalidCodeError();
        }
        return runAction(transaction, attempt.emailHash);
      });
      // The next code, as for a second device, is not a resend.
      await resendLimiter.resetCount(email);
      return result;
    },
  };
}
