import {fireEventAsync, screen, waitFor, within} from '@testing-library/react-native';
import {createDefaultChoice} from '../../src/catalog/aiEdits';
import {runAiJob} from '../../src/workflows/aiJobs/runAiJob';
import {grantAiConsent} from '../../src/workflows/consent';
import {purchasePack} from '../../src/workflows/purchases/purchasePack';
import {
  createAnonymousContext,
  createSignedInContext,
  fetchBalance,
  signInTestUser,
} from '../support/accountContext';
import {FakeJobApi} from '../support/FakeJobApi';
import {createErrorResponse} from '../support/FakeServer';
import {blockResponses, dropRequests, installFakeClock} from '../support/faults';
import {pressButton, renderApp, selectTab} from '../support/renderApp';
import {BALANCE_ROUTE, POLL_ROUTE} from '../support/routes';
import {
  importTestPhoto,
  readStoredIndex,
  relaunchApp,
  type TestContext,
} from '../support/testContext';

installFakeClock();

async function openMe({services}: TestContext): Promise<void> {
  await renderApp(services);
  await selectTab('Me');
}

async function toggleAiSharing(): Promise<void> {
  await fireEventAsync.press(await screen.findByRole('switch', {name: 'AI sharing'}));
}

async function confirmDeletion(): Promise<void> {
  const sheet = within(await screen.findByLabelText('Delete your account?'));
  await fireEventAsync.press(sheet.getByRole('button', {name: 'Delete account'}));
}

it('marks the cached balance as stale when the server is unreachable', async () => {
  const context = await createAnonymousContext(18);
  await fetchBalance(context);
  dropRequests(context.services.server, BALANCE_ROUTE);

  await openMe(context);

  expect(
    await screen.findByRole('group', {name: 'Last known balance: 18 credits'}),
  ).toBeOnTheScreen();
});

it("shows an account's balance as unknown until it has loaded", async () => {
  const context = await createSignedInContext(18);
  blockResponses(context.services.server, BALANCE_ROUTE);

  await openMe(context);

  expect(await screen.findByRole('group', {name: 'Your balance: unknown'})).toBeOnTheScreen();
});

it.each([
  ['Credit history', 'Balance: 78 credits'],
  ['Buy credits', 'Your balance: 78 credits'],
])('refetches the balance when "%s" is pressed', async (buttonName, expectedLabel) => {
  const context = await createSignedInContext(18);
  await openMe(context);
  await screen.findByLabelText('Your balance: 18 credits');
  context.accountApi.accountBalance = 78;

  await pressButton(buttonName);

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

it('refetches the balance when the tab opens', async () => {
  const context = await createSignedInContext(18);
  await renderApp(context.services);
  await screen.findByLabelText('Balance: 18 credits');
  context.accountApi.accountBalance = 78;

  await selectTab('Me');

  expect(await screen.findByLabelText('Your balance: 78 credits')).toBeOnTheScreen();
});

it('shows a purchase that was pending before the launch', async () => {
  const context = await createAnonymousContext();
  context.services.billing.outcome = 'pending';
  await purchasePack(context, 'credits_60');

  await openMe(await relaunchApp(context));

  expect(await screen.findByText('Waiting for approval')).toBeOnTheScreen();
});

it('withdraws the consent when AI sharing is switched off', async () => {
  const context = await createAnonymousContext();
  await grantAiConsent(context);
  await openMe(context);

  await toggleAiSharing();

  expect((await relaunchApp(context)).stores.settings.getState().aiConsent).toBe(false);
});

it.each([
  ['Allow', true],
  ['Not now', false],
])(
  'asks for consent when AI sharing is switched on, and "%s" sets it to %s',
  async (answer, checked) => {
    await openMe(await createAnonymousContext());

    await toggleAiSharing();
    await screen.findByText(/Example Processor/);
    await pressButton(answer);

    expect(await screen.findByRole('switch', {checked})).toBeOnTheScreen();
  },
);

it('shows "Nothing to restore" when no purchase is unfinished', async () => {
  await openMe(await createAnonymousContext());

  await pressButton('Restore purchases');

  expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
});

it("shows the device's balance after sign-out", async () => {
  await openMe(await createSignedInContext(18));
  await screen.findByLabelText('Your balance: 18 credits');

  await pressButton('Sign out');

  expect(await screen.findByLabelText('Your balance: 0 credits')).toBeOnTheScreen();
});

it('asks before sign-out while the merge is unfinished', async () => {
  const context = await createAnonymousContext(20);
  dropRequests(context.services.server, 'POST /auth/merge');
  await signInTestUser(context);
  await openMe(context);

  await pressButton('Sign out');

  expect(await screen.findByText(/They stay on this phone/)).toBeOnTheScreen();
});

it('asks before sign-out while a job is unfinished', async () => {
  const context = await createSignedInContext();
  const {server} = context.services;
  server.balance = 1;
  new FakeJobApi(server).queueOutcomes('hang');
  await grantAiConsent(context);
  runAiJob(context, await importTestPhoto(context), createDefaultChoice('hair'));
  await waitFor(() => expect(server.requestLog).toContain(POLL_ROUTE));
  await openMe(await relaunchApp(context));

  await pressButton('Sign out');

  expect(
    await screen.findByText(/will be cancelled, and their credits refunded/),
  ).toBeOnTheScreen();
});

it.each([
  ['GET /account', 404, 'account_not_found'],
  [BALANCE_ROUTE, 401, 'invalid_token'],
] as const)('signs out with a toast when %s answers %d at launch', async (route, status, code) => {
  const context = await createSignedInContext();
  context.services.server.setRoute(route, () => createErrorResponse(status, code));

  await openMe(context);

  expect(await screen.findByText("You've been signed out")).toBeOnTheScreen();
  expect(screen.queryByText('you@example.com')).toBeNull();
});

it('warns how many credits the deletion loses', async () => {
  await openMe(await createSignedInContext(18));

  await pressButton('Delete account');

  expect(await screen.findByText('Your 18 unused credits will be lost.')).toBeOnTheScreen();
});

it('deletes the projects when "Delete local prints" is checked', async () => {
  const context = await createSignedInContext();
  await importTestPhoto(context);
  await openMe(context);
  await pressButton('Delete account');

  await fireEventAsync.press(await screen.findByRole('checkbox', {name: 'Delete local prints'}));
  await confirmDeletion();
  await screen.findByText('Account deleted');

  expect((await readStoredIndex(context)).draftIds).toEqual([]);
});

it('hides "Delete local prints" when there is no project', async () => {
  await openMe(await createSignedInContext());

  await pressButton('Delete account');

  await screen.findByLabelText('Delete your account?');
  expect(screen.queryByRole('checkbox')).toBeNull();
});

it('can retry a deletion that did not reach the server', async () => {
  const context = await createSignedInContext();
  const restoreRoute = dropRequests(context.services.server, 'DELETE /account');
  await openMe(context);
  await pressButton('Delete account');
  await confirmDeletion();
  await screen.findByText("Can't reach the server");
  restoreRoute();

  await pressButton('Retry deletion');

  expect(await screen.findByText('Account deleted')).toBeOnTheScreen();
});

it.each([
  ['the support id', /3F2A-91BC-77D0/],
  ['the version', /Version 1\.2\.3/],
  ["the server's processor name", /our AI processor, Example Processor\./],
])('shows %s in About and privacy', async (_subject, expectedText) => {
  await openMe(await createAnonymousContext());

  await pressButton('About and privacy');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
