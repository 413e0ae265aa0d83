import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {FakeAccountApi} from '../support/FakeAccountApi';
import {createErrorResponse, type FakeServer} from '../support/FakeServer';
import {installFakeClock} from '../support/faults';
import {pressButton, renderApp, selectTab} from '../support/renderApp';

let server: FakeServer;
let accountApi: FakeAccountApi;

installFakeClock();

beforeEach(async () => {
  server = (await renderApp()).server;
  accountApi = new FakeAccountApi(server);
  await selectTab('Me');
  await pressButton(/^Sign in/);
});

async function submitEmail(email = 'you@example.com'): Promise<void> {
  await fireEventAsync.changeText(await screen.findByLabelText('Email address'), email);
  await pressButton('Send code');
}

async function enterCode(text: string): Promise<void> {
  await fireEventAsync.changeText(await screen.findByLabelText('Six-digit code'), text);
}

it('sends the code to the trimmed, lower-case address', async () => {
  await submitEmail(' You@Example.COM ');
  await screen.findByText('Check your email');

  expect(accountApi.codeRecipients).toEqual(['you@example.com']);
});

it.each([
  [400, 'invalid_email', 'Email address not valid'],
  [503, 'mail_unavailable', "We couldn't send the email"],
] as const)('explains %d %s and keeps the address', async (status, code, expectedText) => {
  server.setRoute('POST /auth/code', () => createErrorResponse(status, code));

  await submitEmail('you@example');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue('you@example');
});

it('shows the wait of a rate limit', async () => {
  server.setRoute('POST /auth/code', () => createErrorResponse(429, 'rate_limited', 3480));

  await submitEmail();

  expect(await screen.findByText('Try again in 58 minutes.')).toBeOnTheScreen();
});

it('accepts an earlier code when a new one is rate-limited', async () => {
  server.setRoute('POST /auth/code', () => createErrorResponse(429, 'rate_limited'));
  await submitEmail();

  await pressButton('I already have a code');
  await enterCode('482917');

  expect(await screen.findByText("You're signed in")).toBeOnTheScreen();
});

it('returns to Me, signed in, when a code with spaces is pasted', async () => {
  await submitEmail();

  await enterCode(' 482 917 ');

  expect(await screen.findByRole('button', {name: 'Sign out'})).toBeOnTheScreen();
});

it('does not submit fewer than six digits', async () => {
  await submitEmail();

  await enterCode('48291');
  await pressButton('Sign in');

  expect(server.requestLog).not.toContain('POST /auth/verify');
});

it('shows "Code not valid" for a wrong code', async () => {
  await submitEmail();

  await enterCode('111111');

  expect(await screen.findByText('Code not valid')).toBeOnTheScreen();
});

it('disables Sign in after too many attempts', async () => {
  server.setRoute('POST /auth/verify', () => createErrorResponse(429, 'too_many_attempts'));
  await submitEmail();

  await enterCode('111111');
  await screen.findByText('Too many attempts');

  expect(screen.getByRole('button', {name: 'Sign in'})).toBeDisabled();
});

it('signs in on Retry after the 15 s timeout', async () => {
  const verifyCode = server.setRoute('POST /auth/verify', () => new Promise(() => {}));
  await submitEmail();
  await enterCode('482917');
  await act(() => jest.advanceTimersByTimeAsync(15_100));
  expect(screen.getByText('That took too long')).toBeOnTheScreen();
  server.setRoute('POST /auth/verify', verifyCode);

  await pressButton('Retry');

  expect(await screen.findByText("You're signed in")).toBeOnTheScreen();
});

it('sends a new code after the 30 s countdown, which then restarts', async () => {
  await submitEmail();
  await screen.findByText('Send a new code in 0:30');
  await act(() => jest.advanceTimersByTimeAsync(30_000));

  await fireEventAsync.press(screen.getByRole('button', {name: 'Send a new code'}));

  expect(await screen.findByText('Send a new code in 0:30')).toBeOnTheScreen();
  expect(accountApi.codeRecipients).toHaveLength(2);
});
