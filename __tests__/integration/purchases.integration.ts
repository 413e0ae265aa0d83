import {randomUUID} from 'node:crypto';
import {Platform} from 'react-native';
import {createBilling} from '../../src/native/billing';
import NativeBilling from '../../src/native/specs/NativeBilling';
import {signIn} from '../../src/workflows/account/signIn';
import {signOut} from '../../src/workflows/account/signOut';
import type {AppContext} from '../../src/workflows/AppContext';
import {refetchBalance} from '../../src/workflows/balance';
import {createAppContext} from '../../src/workflows/createAppContext';
import {purchasePack} from '../../src/workflows/purchases/purchasePack';
import {resumeUnfinishedPurchases} from '../../src/workflows/purchases/purchaseSync';
import {MemoryKeyValueStorage} from '../support/MemoryKeyValueStorage';
import {createTestServices} from '../support/testServices';
import {FakeNativeStore} from './FakeNativeStore';
import {type Servers, startServers} from './servers';

jest.mock('../../src/native/specs/NativeBilling', () => ({__esModule: true, default: {}}));

let servers: Servers;
let nativeStore: FakeNativeStore;
let storage: MemoryKeyValueStorage;
let isServerReachable: boolean;

beforeAll(async () => {
  servers = await startServers();
});
afterAll(() => servers.stop());
afterEach(() => jest.restoreAllMocks());

/** Launches the app with the real billing adapter. Each launch reads the same storage. */
function launchApp(): Promise<AppContext> {
  const services = {...createTestServices(), keyValueStorage: storage};
  return createAppContext({
    ...services,
    apiBaseUrl: servers.storeApiUrl,
    sendRequest: request =>
      isServerReachable ? fetch(request) : Promise.reject(new Error('connection refused')),
    billing: createBilling(services),
  });
}

/** Returns the address, which is a new one by default. */
async function signInByEmail(
  context: AppContext,
  email = `${randomUUID()}@example.com`,
): Promise<string> {
  await context.api.requestSignInCode(email);
  await signIn(context, email, await servers.getCode(email));
  return email;
}

describe.each(['ios', 'android'] as const)('on %s', platform => {
  let context: AppContext;

  beforeEach(async () => {
    jest.replaceProperty(Platform, 'OS', platform);
    nativeStore = new FakeNativeStore(servers.mockControlUrl);
    Object.assign(NativeBilling, nativeStore);
    storage = new MemoryKeyValueStorage();
    isServerReachable = true;
    context = await launchApp();
  });

  it('credits a purchase and finishes its transaction', async () => {
    await purchasePack(context, 'credits_60');

    expect(await refetchBalance(context)).toBe(60);
    expect(await nativeStore.getUnfinishedTransactions()).toEqual([]);
  });

  it('lists a pending purchase after a relaunch', async () => {
    nativeStore.requiresApproval = true;
    await purchasePack(context, 'credits_60');
    context = await launchApp();

    await resumeUnfinishedPurchases(context);

    expect(context.stores.purchases.getState().pendingPackIds).toEqual(['credits_60']);
  });

  it('credits a pending purchase to its buyer after sign-out, relaunch and another sign-in', async () => {
    const buyerEmail = await signInByEmail(context);
    nativeStore.requiresApproval = true;
    await purchasePack(context, 'credits_60');
    await signOut(context);
    context = await launchApp();
    await signInByEmail(context);

    await nativeStore.approvePendingOrders();
    await resumeUnfinishedPurchases(context);

    expect(await refetchBalance(context)).toBe(0);
    await signOut(context);
    await signInByEmail(context, buyerEmail);
    expect(await refetchBalance(context)).toBe(60);
  });

  it('credits a purchase made during an outage to the account that the device joined', async () => {
    isServerReachable = false;
    await purchasePack(context, 'credits_20');
    isServerReachable = true;
    const buyerEmail = await signInByEmail(context);
    await signOut(context);

    await resumeUnfinishedPurchases(context);

    expect(await refetchBalance(context)).toBe(0);
    await signInByEmail(context, buyerEmail);
    expect(await refetchBalance(context)).toBe(20);
  });

  it('credits the device for a purchase made after sign-out', async () => {
    await purchasePack(context, 'credits_60');
    await signInByEmail(context);
    await signOut(context);

    await purchasePack(context, 'credits_20');

    expect(await refetchBalance(context)).toBe(20);
  });
});
