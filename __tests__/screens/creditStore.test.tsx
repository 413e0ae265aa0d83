import {onlineManager} from '@tanstack/react-query';
import {act, fireEvent, fireEventAsync, screen} from '@testing-library/react-native';
import {
  type AccountContext,
  createAnonymousContext,
  signInTestUser,
} from '../support/accountContext';
import {BUYER_ID} from '../support/FakeAccountApi';
import {dropRequests, installFakeClock} from '../support/faults';
import {pressButton, renderApp} from '../support/renderApp';
import {PURCHASE_ROUTE} from '../support/routes';
import type {TestServices} from '../support/testServices';

const BUY_BUTTON = 'Buy 60 credits · $6.99';

let context: AccountContext;
let services: TestServices;

installFakeClock();

beforeEach(async () => {
  context = await createAnonymousContext();
  services = context.services;
});

async function openStore(): Promise<void> {
  await renderApp(services);
  await pressButton(/balance: /i);
}

it('buys the selected pack and returns with the new balance', async () => {
  await openStore();

  await fireEventAsync.press(await screen.findByRole('radio', {name: /150 credits/}));
  await pressButton('Buy 150 credits · $14.99');

  expect(await screen.findByLabelText('Balance: 150 credits')).toBeOnTheScreen();
});

it("offers only the packs that the app store sells, at the store's prices", async () => {
  jest
    .spyOn(services.billing, 'listPacks')
    .mockResolvedValue([{packId: 'credits_20', displayPrice: '3,49 €'}]);

  await openStore();

  expect(await screen.findByRole('button', {name: 'Buy 20 credits · 3,49 €'})).toBeEnabled();
  expect(screen.getAllByRole('radio')).toHaveLength(1);
});

it('buys once on a double tap', async () => {
  await openStore();
  const buyButton = await screen.findByRole('button', {name: BUY_BUTTON});
  const buySpy = jest.spyOn(services.billing, 'buy');

  fireEvent.press(buyButton);
  fireEvent.press(buyButton);
  await screen.findByText('60 credits added');

  expect(buySpy).toHaveBeenCalledTimes(1);
});

it('does not offer sign-in to a buyer who is signed in', async () => {
  await signInTestUser(context);
  await openStore();

  await pressButton(BUY_BUTTON);
  await screen.findByText('60 credits added');

  expect(screen.queryByRole('button', {name: 'Sign in'})).toBeNull();
});

it('shows no Buy button while offline', async () => {
  onlineManager.setOnline(false);

  await openStore();

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: BUY_BUTTON})).toBeNull();
});

it('loads the packs on "Retry" after the store was unavailable', async () => {
  services.billing.outcome = 'unavailable';
  await openStore();
  await screen.findByText('The store is unavailable');
  services.billing.outcome = 'success';

  await pressButton('Retry');

  expect(await screen.findAllByRole('radio')).toHaveLength(3);
});

it.each([
  ['hang', 'Completing your purchase'],
  ['cancelled', 'Purchase cancelled'],
  ['failed', "The purchase didn't go through"],
] as const)('shows the outcome %s as "%s"', async (outcome, expectedText) => {
  services.billing.outcome = outcome;
  await openStore();

  await pressButton(BUY_BUTTON);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('replaces the pending notice with the credits when the purchase is approved', async () => {
  services.billing.outcome = 'pending';
  await openStore();
  await pressButton(BUY_BUTTON);
  await screen.findByText('Waiting for approval');

  await act(() => services.billing.approvePendingPurchases());

  expect(await screen.findByLabelText('Your balance: 60 credits')).toBeOnTheScreen();
  expect(screen.queryByText('Waiting for approval')).toBeNull();
});

it('removes "Purchase cancelled" when a pending purchase is credited', async () => {
  services.billing.outcome = 'pending';
  await services.billing.buy('credits_20', BUYER_ID);
  services.billing.outcome = 'cancelled';
  await openStore();
  await pressButton(BUY_BUTTON);
  await screen.findByText('Purchase cancelled');

  await act(() => services.billing.approvePendingPurchases());
  await screen.findByText('20 credits added');

  expect(screen.queryByText('Purchase cancelled')).toBeNull();
});

it('credits a paid purchase on Retry, also after the store was reopened', async () => {
  const restoreRoute = dropRequests(services.server, PURCHASE_ROUTE);
  await openStore();
  await pressButton(BUY_BUTTON);
  await screen.findByText('Paid, but not added yet');
  await pressButton('Close');
  await pressButton(/^Balance: /);
  restoreRoute();

  await pressButton('Retry');

  expect(await screen.findByLabelText('Balance: 60 credits')).toBeOnTheScreen();
});

it('reports a receipt that fails after the store was closed', async () => {
  let dropConnection: (() => void) | undefined;
  services.server.setRoute(
    PURCHASE_ROUTE,
    () => new Promise((_resolve, reject) => (dropConnection = reject)),
  );
  await openStore();
  await pressButton(BUY_BUTTON);
  await pressButton('Close');

  await act(async () => dropConnection?.());

  expect(await screen.findByText('Paid, but not added yet')).toBeOnTheScreen();
});

it('shows an empty restore in the store instead of a toast', async () => {
  await openStore();

  await pressButton('Restore purchases');

  expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Dismiss'})).toBeNull();
});
