import {onlineManager} from '@tanstack/react-query';
import {act, fireEventAsync, screen, waitFor} from '@testing-library/react-native';
import {ScrollView} from 'react-native';
import {getWorkingEdits} from '../../src/project/project';
import {grantAiConsent} from '../../src/workflows/consent';
import {FakeJobApi} from '../support/FakeJobApi';
import {createErrorResponse} from '../support/FakeServer';
import {dropRequests} from '../support/faults';
import {decodeBitmap, getPixel} from '../support/pixels';
import {pressButton, pressButtons, selectTab} from '../support/renderApp';
import {fireLayout, getStoredProject, renderEditor} from '../support/renderEditor';
import {DOWNLOAD_ROUTE} from '../support/routes';
import {createTestContext} from '../support/testContext';
import {createTestServices, type TestServices} from '../support/testServices';

let services: TestServices;
let jobApi: FakeJobApi;

beforeEach(async () => {
  services = createTestServices();
  services.server.balance = 20;
  jobApi = new FakeJobApi(services.server);
  await grantAiConsent(await createTestContext(services));
  await renderEditor(services);
  await selectTab('Re-shoot');
});

async function applyAesthetic(name: string): Promise<void> {
  await pressButton(`${name}, 2 credits`);
  await pressButton(`Apply ${name} for 2 credits`);
  await screen.findByLabelText(`${name}, yours`);
}

describe('with a queued aesthetic', () => {
  beforeEach(() => pressButton('Movie Still, 2 credits'));

  it('states its description and the size limit of its result', () => {
    expect(screen.getByText('One frame of a story')).toBeOnTheScreen();
    expect(screen.getByText('up to 2048 px')).toBeOnTheScreen();
  });

  it('previews another tapped aesthetic without a charge', async () => {
    await pressButton('Dark Academia, 2 credits');

    expect(await screen.findByText('Approximate preview')).toBeOnTheScreen();
    expect(jobApi.uploads).toEqual([]);
  });

  it('exports the photo without the approximation', async () => {
    await screen.findByText('Approximate preview');

    await pressButton('Save');
    await pressButton('Save without it');

    await waitFor(() => expect(services.gallery.saveImage).toHaveBeenCalled());
    const image = services.fileStorage.getBytes(services.gallery.saveImage.mock.lastCall![0]);
    expect(Math.min(...getPixel(await decodeBitmap(image), 290, 290))).toBeGreaterThan(250);
  });

  it('saves without asking while the Finish group hides the preview', async () => {
    await selectTab('Finish');

    await pressButton('Save');

    expect(await screen.findByRole('heading', {name: 'Saved'})).toBeOnTheScreen();
  });
});

describe('with a result', () => {
  beforeEach(() => applyAesthetic('Movie Still'));

  it('charges 4 credits for Movie Still, Dark Academia and Movie Still', async () => {
    await applyAesthetic('Dark Academia');

    await pressButton('Movie Still, yours');

    await waitFor(() => expect(getStoredProject(services).aestheticId).toBe('movie-still'));
    expect(services.server.balance).toBe(16);
  });

  it('does nothing on a tap of the current aesthetic', async () => {
    await pressButton('Movie Still, yours');

    expect(getStoredProject(services)).toMatchObject({
      queuedEdit: null,
      ops: [{kind: 'ai_aesthetic'}],
    });
    expect(services.server.balance).toBe(18);
  });

  it('lists a new take after Original and before the first take', async () => {
    await selectTab('Results');

    await pressButton('New take Movie Still for 2 credits');

    await screen.findByLabelText('Movie Still, Take 2');
    const tiles = screen.getAllByLabelText(/^Original$|, Take \d/);
    expect(tiles.map(tile => tile.props.accessibilityLabel)).toEqual([
      'Original',
      'Movie Still, Take 2',
      'Movie Still, Take 1',
    ]);
  });

  it('restores Original offline, as an AI op without a result', async () => {
    await act(async () => onlineManager.setOnline(false));
    await selectTab('Results');

    await pressButton('Original');

    await waitFor(() => expect(getStoredProject(services).ops[1]).toMatchObject({resultUri: null}));
  });

  it('reports the result with the chosen reason', async () => {
    const reports: unknown[] = [];
    services.server.setRoute('POST /ai/jobs/:id/report', async (request, jobId) => {
      reports.push({jobId, ...(await request.json())});
    });

    await pressButton('Actions for Movie Still');
    await pressButton(/Report this result/);
    await pressButton(/It's sexual/);

    await screen.findByText('Report sent');
    expect(reports).toEqual([{jobId: jobApi.uploads[0]!.jobId, reason: 'sexual'}]);
  });

  it("names the cause when the result's job has another owner", async () => {
    services.server.setRoute('POST /ai/jobs/:id/report', () =>
      createErrorResponse(404, 'not_found'),
    );

    await pressButton('Actions for Movie Still');
    await pressButton(/Report this result/);
    await pressButton(/Something else/);

    expect(await screen.findByText(/^Sign in to the account that paid/)).toBeOnTheScreen();
  });

  it('deletes the result after a confirmation', async () => {
    await pressButton('Actions for Movie Still');
    await pressButton(/Delete this result/);
    await pressButton('Delete result');

    await waitFor(() => expect(getStoredProject(services).aiResults).toEqual([]));
  });
});

/** Starts a job whose download fails. Returns a function that delivers its result. */
async function startLateJob(buttonName: string): Promise<() => Promise<void>> {
  const expectedCount = getStoredProject(services).aiResults.length + 1;
  const restoreRoute = dropRequests(services.server, DOWNLOAD_ROUTE);
  await pressButtons(buttonName, 'Dismiss');
  return async () => {
    restoreRoute();
    await act(async () => onlineManager.setOnline(false));
    await act(async () => onlineManager.setOnline(true));
    await waitFor(() => expect(getStoredProject(services).aiResults).toHaveLength(expectedCount));
  };
}

describe('with a late result of a 4:5 crop that arrives while Crop is open', () => {
  let deliverResult: () => Promise<void>;

  async function openCrop(): Promise<void> {
    await selectTab('Finish');
    await selectTab('Crop');
  }

  beforeEach(async () => {
    await openCrop();
    await pressButtons('4:5', 'Done');
    await selectTab('Re-shoot');
    await pressButton('Movie Still, 2 credits');
    deliverResult = await startLateJob('Apply Movie Still for 2 credits');
    await openCrop();
  });

  it('applies the crop to the result when the result covers it', async () => {
    await pressButton('Flip');

    await deliverResult();
    await pressButton('Done');

    expect(getWorkingEdits(getStoredProject(services))).toMatchObject({
      base: {aestheticId: 'movie-still'},
      crop: {isFlipped: true},
    });
  });

  it('keeps the crop and its base when the result does not cover it', async () => {
    await pressButton('16:9');

    await deliverResult();
    await pressButton('Done');

    expect(await screen.findByText('Movie Still is ready')).toBeOnTheScreen();
    expect(getWorkingEdits(getStoredProject(services))).toMatchObject({
      base: {aestheticId: null},
      crop: {ratio: '16:9'},
    });
  });
});

describe('with a new take whose download failed', () => {
  let deliverResult: () => Promise<void>;

  beforeEach(async () => {
    await applyAesthetic('Movie Still');
    deliverResult = await startLateJob('New take Movie Still for 2 credits');
  });

  it('announces the take when it arrives after another edit', async () => {
    await pressButton('Undo');

    await deliverResult();

    expect(screen.getByText('Movie Still is ready')).toBeOnTheScreen();
  });

  it('withdraws the question about deleting the first take when the second replaces it', async () => {
    await pressButton('Actions for Movie Still');
    await pressButton(/Delete this result/);

    await deliverResult();

    expect(screen.queryByRole('button', {name: 'Delete result'})).toBeNull();
  });
});

it('scrolls the chip of the chosen variant to the centre', async () => {
  await selectTab('Portrait');
  await pressButton('Hair, 1 credit');
  const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo');
  await fireLayout(screen.getByTestId('variant-chips'), 320, 50);
  const layout = {x: 350, y: 0, width: 100, height: 44};
  await fireEventAsync(screen.getByLabelText('Jet black'), 'layout', {nativeEvent: {layout}});

  await pressButton('Jet black');

  expect(scrollTo).toHaveBeenLastCalledWith(expect.objectContaining({x: 240}));
});

describe('a retouch with variants', () => {
  beforeEach(async () => {
    await selectTab('Portrait');
    await pressButton('Hair, 1 credit');
    await pressButton('Copper');
    await pressButton('Apply Hair: Copper for 1 credit');
    await screen.findByLabelText('New take Hair: Copper for 1 credit');
  });

  it('sends the chosen variant', () => {
    expect(jobApi.uploads).toMatchObject([{editId: 'hair', variantId: 'copper'}]);
  });

  it('marks the chip of a bought variant as yours', async () => {
    await pressButton('Hair, 1 credit');

    expect(await screen.findByLabelText('Copper, yours')).toBeOnTheScreen();
  });
});
