import {waitFor} from '@testing-library/react-native';
import {getSignInErrorMessage} from '../../src/text/accountText';
import {deleteAccount} from '../../src/workflows/account/deleteAccount';
import {signIn} from '../../src/workflows/account/signIn';
import type {AppContext} from '../../src/workflows/AppContext';
import {createAppContext} from '../../src/workflows/createAppContext';
import {createTestServices} from '../support/testServices';
import {type Servers, startServers} from './servers';

let servers: Servers;
let context: AppContext;
let sendRequest: jest.Mock<Promise<Response>, [Request]>;

beforeAll(async () => {
  servers = await startServers();
});
afterAll(() => servers.stop());

beforeEach(async () => {
  sendRequest = jest.fn(request => fetch(request));
  context = await createAppContext({
    ...createTestServices(),
    apiBaseUrl: servers.productionApiUrl,
    sendRequest,
  });
});

async function requestCode(email: string): Promise<string> {
  await context.api.requestSignInCode(email);
  return servers.getCode(email);
}

function dropNextResponse(): void {
  sendRequest.mockImplementationOnce(async request => {
    await fetch(request);
    throw new Error('the response was dropped');
  });
}

async function getRefusalDetail(email: string): Promise<string> {
  const error = await context.api.requestSignInCode(email).catch((cause: unknown) => cause);
  return getSignInErrorMessage(error, email).detail;
}

it.each(['r&d@example.com', 'name@example.xn--p1ai'])('signs in as %s', async email => {
  await signIn(context, email, await requestCode(email));

  expect(await context.api.getAccount()).toMatchObject({email});
});

it('signs in on a retry after the response to the right code was lost', async () => {
  const email = 'retry@example.com';
  const code = await requestCode(email);
  dropNextResponse();
  await expect(signIn(context, email, code)).rejects.toMatchObject({code: 'unreachable'});

  await signIn(context, email, code);

  expect(await context.api.getAccount()).toMatchObject({email});
});

it('states the wait for a sixth code within an hour', async () => {
  const email = 'frequent@example.com';
  for (let codeCount = 0; codeCount < 5; codeCount += 1) {
    await context.api.verifySignInCode(email, await requestCode(email));
  }

  expect(await getRefusalDetail(email)).toBe('Try again in 60 minutes.');
});

it('names the cause when the SMTP server rejects the address', async () => {
  expect(await getRefusalDetail('unknown@example.com')).toBe(
    "The mail server doesn't know this address. Check it for typos.",
  );
});

it('finishes a deletion on a retry after its response was lost', async () => {
  await signIn(context, 'leaving@example.com', await requestCode('leaving@example.com'));
  dropNextResponse();
  await expect(deleteAccount(context, {shouldDeleteProjects: true})).rejects.toThrow();

  await deleteAccount(context, {shouldDeleteProjects: true});

  await waitFor(() =>
    expect(context.stores.toasts.getState().toast?.title).toBe('Account deleted'),
  );
});
