import {ApiError} from '../../src/api/errors';
import {formatProjectCounts, getSignInErrorMessage} from '../../src/text/accountText';

it.each([
  ['you.example.com', 'It needs an @, as in you@example.com.'],
  ['a@example.com,b@example.com', 'Enter one address, with a single @.'],
  ['first last@example.com', "It can't contain spaces."],
  ['@example.com', 'Add the part before the @.'],
  ['you@', 'Add the part after the @, such as example.com.'],
  ['zoë@example.com', "The part before the @ can't have accents, commas, quotes or brackets."],
  ['you@example,com', 'Check the part after the @. It should look like example.com.'],
  ['you@example..com', 'Check the part after the @. It should look like example.com.'],
  ['you@example.com.', 'Check the part after the @. It should look like example.com.'],
  [`${'a'.repeat(250)}@example.com`, 'It can have at most 254 characters.'],
  ['r&d@example.xn--p1ai', "The mail server doesn't know this address. Check it for typos."],
])('names the cause for the refused address %s', (email, expectedDetail) => {
  const error = new ApiError('invalid_email', 'email is refused');

  expect(getSignInErrorMessage(error, email).detail).toBe(expectedDetail);
});

it.each([
  [1, 'Try again in 1 second.'],
  [24, 'Try again in 24 seconds.'],
  [3421, 'Try again in 58 minutes.'],
])('states a rate limit of %i s', (retryAfterSeconds, expectedDetail) => {
  const error = new ApiError('rate_limited', 'limit is exceeded', retryAfterSeconds);

  expect(getSignInErrorMessage(error, 'you@example.com').detail).toBe(expectedDetail);
});

it.each([
  [2, 0, '2 prints'],
  [0, 1, '1 unsaved edit'],
  [1, 2, '1 print and 2 unsaved edits'],
])('formats %i saved projects and %i drafts', (savedCount, draftCount, expectedText) => {
  expect(formatProjectCounts(savedCount, draftCount)).toBe(expectedText);
});
