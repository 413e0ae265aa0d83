import {ApiError, hasApiErrorCode} from '../api/errors';
import {type ErrorMessage, getErrorMessage} from './errorMessages';
import {formatCount, formatWait} from './formatting';

const MAX_EMAIL_LENGTH = 254;

/** The first rule that matches names why the server refused an address. */
const EMAIL_PROBLEMS: [pattern: RegExp, detail: string][] = [
  [/^[^@]*$/, 'It needs an @, as in you@example.com.'],
  [/@[^@]*@/, 'Enter one address, with a single @.'],
  [/\s/, "It can't contain spaces."],
  [/^@/, 'Add the part before the @.'],
  [/@$/, 'Add the part after the @, such as example.com.'],
  [
    /[^\w.!#$%&'*+/=?^`{|}~-].*@/,
    "The part before the @ can't have accents, commas, quotes or brackets.",
  ],
  [
    /@.*[!-,/:-@[-`{-~]|@[.-]|@.*[.-](\.|$)|@.*\.-/,
    'Check the part after the @. It should look like example.com.',
  ],
];

function describeEmailProblem(email: string): string {
  if (email.length > MAX_EMAIL_LENGTH) {
    return `It can have at most ${MAX_EMAIL_LENGTH} characters.`;
  }
  const problem = EMAIL_PROBLEMS.find(([pattern]) => pattern.test(email));
  return problem?.[1] ?? "The mail server doesn't know this address. Check it for typos.";
}

/** Adds the cause of a refused address, and the wait of a rate limit, to `getErrorMessage`. */
export function getSignInErrorMessage(error: unknown, email: string): ErrorMessage {
  const message = getErrorMessage(error);
  if (hasApiErrorCode(error, 'invalid_email')) {
    return {...message, detail: describeEmailProblem(email)};
  }
  if (error instanceof ApiError && error.retryAfterSeconds !== undefined) {
    return {...message, detail: `Try again in ${formatWait(error.retryAfterSeconds)}.`};
  }
  return message;
}

/** "3 prints", "1 unsaved edit" or "3 prints and 1 unsaved edit". */
export function formatProjectCounts(savedCount: number, draftCount: number): string {
  return [
    ...(savedCount > 0 ? [formatCount(savedCount, 'print')] : []),
    ...(draftCount > 0 ? [formatCount(draftCount, 'unsaved edit')] : []),
  ].join(' and ');
}
