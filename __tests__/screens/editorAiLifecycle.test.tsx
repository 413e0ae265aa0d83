import {act, screen, waitFor} from '@testing-library/react-native';
import {grantAiConsent} from '../../src/workflows/consent';
import {FakeJobApi} from '../support/FakeJobApi';
import {blockResponses} from '../support/faults';
import {pressButton, renderApp, selectTab} from '../support/renderApp';
import {listStoredProjects, renderEditor} from '../support/renderEditor';
import {BALANCE_ROUTE, POLL_ROUTE} from '../support/routes';
import {createTestContext} from '../support/testContext';
import {createTestServices, type TestServices} from '../support/testServices';

let services: TestServices;
let jobApi: FakeJobApi;

async function renderEditorWithBalance(balance: number): Promise<void> {
  services.server.balance = balance;
  await renderEditor(services);
  await selectTab('Re-shoot');
}

beforeEach(async () => {
  services = createTestServices();
  jobApi = new FakeJobApi(services.server);
  await grantAiConsent(await createTestContext(services));
});

it('keeps one run of a job when the app remounts', async () => {
  await renderEditorWithBalance(20);
  const poll = blockResponses(services.server, POLL_ROUTE);
  await pressButton('Movie Still, 2 credits');
  await pressButton('Apply Movie Still for 2 credits');
  await act(() => poll.requestHandled);
  await screen.unmountAsync();

  await renderApp(services);
  poll.releaseResponses();

  await waitFor(() => expect(listStoredProjects(services)[0]!.aestheticId).toBe('movie-still'));
  expect(jobApi.uploads).toHaveLength(1);
  expect(services.server.requestLog.filter(route => route === POLL_ROUTE)).toHaveLength(1);
});

it('does not open the store after the user has left the Editor', async () => {
  await renderEditorWithBalance(0);
  const balanceRequest = blockResponses(services.server, BALANCE_ROUTE);
  await pressButton('Movie Still, 2 credits');
  await act(() => balanceRequest.requestHandled);
  await pressButton('Back');

  await act(async () => balanceRequest.releaseResponses());

  expect(screen.queryByText('Movie Still needs 2 credits.')).toBeNull();
});

it('only queues a tapped edit after the store that a 402 opened is closed', async () => {
  await renderEditorWithBalance(20);
  await pressButton('Movie Still, 2 credits');
  services.server.balance = 0;
  await pressButton('Apply Movie Still for 2 credits');
  await screen.findByText('Movie Still needs 2 credits.');
  await pressButton('Close');

  await pressButton('Quiet Luxury, 2 credits');

  expect(await screen.findByLabelText('Apply Quiet Luxury for 2 credits')).toBeOnTheScreen();
  expect(screen.queryByText('Quiet Luxury needs 2 credits.')).toBeNull();
});
