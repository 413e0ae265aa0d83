import {getOwnerId} from '../../src/store/sessionStore';
import {signIn} from '../../src/workflows/account/signIn';
import {createBalanceQuery} from '../../src/workflows/balance';
import {FakeAccountApi, SIGN_IN_CODE} from './FakeAccountApi';
import {createTestContext, type TestContext} from './testContext';

export type AccountContext = TestContext & {accountApi: FakeAccountApi};

/** An anonymous device with `balance` credits. */
export async function createAnonymousContext(balance = 0): Promise<AccountContext> {
  const context = await createTestContext();
  context.services.server.balance = balance;
  return Object.assign(context, {accountApi: new FakeAccountApi(context.services.server)});
}

export function signInTestUser(context: TestContext): Promise<void> {
  return signIn(context, 'you@example.com', SIGN_IN_CODE);
}

export async function createSignedInContext(balance = 0): Promise<AccountContext> {
  const context = await createAnonymousContext(balance);
  await signInTestUser(context);
  return context;
}

/** Returns the balance that a screen would show, from the cache while that is fresh. */
export function fetchBalance(context: TestContext): Promise<number> {
  const ownerId = getOwnerId(context.stores.session.getState());
  return context.queryClient.fetchQuery(createBalanceQuery(context, ownerId));
}
