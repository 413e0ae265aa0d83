import type {HttpError} from '../http/httpError.js';
import type {ErrorCode} from '../http/schemas.js';

/** The user-facing text of an error on the deletion page. */
export interface PageError {
  title: string;
  detail: string;
}

const ERROR_BY_CODE: Partial<Record<ErrorCode, PageError>> = {
  invalid_email: {
    title: 'Email address not valid',
    detail: 'We can’t send mail to it. Check it for typos.',
  },
  mail_unavailable: {
    title: 'We couldn’t send the email',
    detail: 'Check the address, or try again soon.',
  },
  invalid_code: {title: 'Code not valid', detail: 'Use the latest email, or send a new code.'},
  too_many_attempts: {
    title: 'Too many attempts',
    detail: 'That code no longer works. Send a new one.',
  },
};

const FALLBACK_ERROR: PageError = {title: 'Something went wrong', detail: 'Please try again.'};

export function describeDeletionError({code, retryAfterSeconds}: HttpError): PageError {
  if (retryAfterSeconds === undefined) {
    return ERROR_BY_CODE[code] ?? FALLBACK_ERROR;
  }
  const formatter = new Intl.RelativeTimeFormat('en');
  const wait =
    retryAfterSeconds < 60
      ? formatter.format(retryAfterSeconds, 'second')
      : formatter.format(Math.ceil(retryAfterSeconds / 60), 'minute');
  return {title: 'Too many requests', detail: `Try again ${wait}.`};
}
