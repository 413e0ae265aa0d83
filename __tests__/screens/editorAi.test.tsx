import {onlineManager} from '@tanstack/react-query';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {FakeJobApi} from '../support/FakeJobApi';
import {blockResponses} from '../support/faults';
import {decodeBitmap} from '../support/pixels';
import {pressButton, selectTab} from '../support/renderApp';
import {listStoredProjects, renderEditor} from '../support/renderEditor';
import {DOWNLOAD_ROUTE} from '../support/routes';
import {createTestServices, type TestServices} from '../support/testServices';

let services: TestServices;
let jobApi: FakeJobApi;

beforeEach(async () => {
  services = createTestServices();
  services.server.balance = 20;
  jobApi = new FakeJobApi(services.server);
  await renderEditor(services);
  await selectTab('Re-shoot');
});

it('lists the scene edits in order with their cost', async () => {
  await selectTab('Scene');

  expect(
    screen.getAllByLabelText(/, 1 credit$/).map(tile => tile.props.accessibilityLabel),
  ).toEqual(['Enhance, 1 credit', 'Sky, 1 credit', 'Background, 1 credit', 'Clean Up, 1 credit']);
});

it('only queues a tapped edit after Not now', async () => {
  await pressButton('Movie Still, 2 credits');
  await pressButton('Not now');

  await pressButton('Quiet Luxury, 2 credits');

  expect(await screen.findByLabelText('Apply Quiet Luxury for 2 credits')).toBeOnTheScreen();
  expect(screen.queryByText('Send this photo to AI?')).toBeNull();
});

it('names the edit and its cost on the consent screen', async () => {
  await pressButton('Movie Still, 2 credits');

  expect(await screen.findByText('Movie Still costs 2 credits.')).toBeOnTheScreen();
});

it('checks the connection before the consent', async () => {
  await act(async () => onlineManager.setOnline(false));

  await pressButton('Movie Still, 2 credits');

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(screen.queryByText('Send this photo to AI?')).toBeNull();
});

it('sends nothing after Not now', async () => {
  await pressButton('Movie Still, 2 credits');

  await pressButton('Not now');

  expect(screen.getByLabelText('Your photo')).toBeOnTheScreen();
  expect(jobApi.uploads).toEqual([]);
});

it('shows the cropped image on the consent screen', async () => {
  await selectTab('Finish');
  await selectTab('Crop');
  await pressButton('3:2');
  await selectTab('Re-shoot');

  await pressButton('Movie Still, 2 credits');

  const {uri} = (await screen.findByLabelText('The photo that is sent')).props.source;
  expect(await decodeBitmap(Buffer.from(uri.split(',')[1], 'base64'))).toMatchObject({
    width: 300,
    height: 200,
  });
});

it('names the processor on the consent screen', async () => {
  await pressButton('Movie Still, 2 credits');

  expect(await screen.findByText(/Through our server to Example Processor/)).toBeOnTheScreen();
});

it('runs the edit that the consent screen names when two tiles were tapped', async () => {
  const tiles = ['Movie Still, 2 credits', 'Quiet Luxury, 2 credits'].map(name =>
    screen.getByRole('button', {name}),
  );
  await act(async () => tiles.forEach(tile => fireEvent.press(tile)));
  await screen.findByText(/Example Processor/);
  expect(screen.getByText('Movie Still costs 2 credits.')).toBeOnTheScreen();

  await pressButton('Allow');

  await waitFor(() => expect(jobApi.uploads).toMatchObject([{editId: 'movie-still'}]));
});

describe('after Allow', () => {
  async function applyMovieStill(): Promise<void> {
    await pressButton('Movie Still, 2 credits');
    await screen.findByText(/Example Processor/);
    await pressButton('Allow');
  }

  it('opens the store when the server answers 402', async () => {
    services.server.balance = 0;

    await applyMovieStill();

    expect(await screen.findByText('Movie Still needs 2 credits.')).toBeOnTheScreen();
  });

  it('charges once for a failed edit and its Retry', async () => {
    jobApi.queueOutcomes('error');
    await applyMovieStill();

    await pressButton('Retry · 2 credits');

    await waitFor(() => expect(listStoredProjects(services)[0]!.aestheticId).toBe('movie-still'));
    expect(await screen.findByLabelText('Balance: 18 credits')).toBeOnTheScreen();
  });

  it('keeps the edit queued after a cancellation, and announces the refund', async () => {
    jobApi.queueOutcomes('hang');
    await applyMovieStill();
    await screen.findByText('Developing your photo');

    await pressButton('Cancel');

    expect(await screen.findByLabelText('Apply Movie Still for 2 credits')).toBeOnTheScreen();
    expect(
      screen.getByText('Your photo is unchanged and your credits come back.'),
    ).toBeOnTheScreen();
  });

  it('offers no Cancel once the download has begun', async () => {
    blockResponses(services.server, DOWNLOAD_ROUTE);

    await applyMovieStill();
    await screen.findByText('Finishing your photo');

    expect(screen.queryByRole('button', {name: 'Cancel'})).toBeNull();
  });
});
