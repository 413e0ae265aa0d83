import {NO_ADJUST} from '../../src/project/colorParams';
import {createFrame} from '../../src/project/frameParams';
import type {AppDriver, PhotoChoice} from '../support/AppDriver';
import {
  captureScreen,
  DEFAULT_VIEWPORT,
  OTHER_VIEWPORTS,
  SMALL_VIEWPORT,
} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';
import {createSamplePhoto, PrintsDriver, UNREADABLE_PHOTO} from '../support/PrintsDriver';

test.use({allowsFailedRequests: true});

function createSamplePhotos(): Promise<PhotoChoice[]> {
  const photoNames = ['dogs', 'coffee', 'skyline', 'portrait', 'dandelion', 'street'];
  return Promise.all(photoNames.map(createSamplePhoto));
}

async function waitForThumbnails(app: AppDriver, thumbnailCount: number): Promise<void> {
  const grid = app.root.getByRole('list', {name: 'Your set'});
  await expect(grid.getByTestId('thumbnail')).toHaveCount(thumbnailCount);
}

test('Batch with an aesthetic', async ({app, context, page, server}) => {
  const prints = new PrintsDriver(app);
  await prints.seedProjects({
    photoName: 'street',
    edits: {aestheticId: '35mm-golden-hour', adjust: {...NO_ADJUST, warmth: 40}},
  });
  await prints.buyCredits();
  await prints.createBatch('35mm Golden Hour', await createSamplePhotos());
  await waitForThumbnails(app, 6);
  await captureScreen(app, 'batch-review');
  await app.tapButton('Photo 4: Reframe');
  await captureScreen(app, 'batch-reframe');
  await app.tapButton('Cancel');

  await server.queueModelOutcomes('success', 'error', 'hang', 'hang', 'hang');
  await app.tapButton(/^Apply to /);
  await app.tapButton('Allow');
  await server.waitForModelRequests(5);
  await app.tapButton('Close');
  await captureScreen(app, 'prints-batch-row');
  await app.tapButton(/^Matching your set/);
  await context.setOffline(true);
  await captureScreen(app, 'batch-offline');
  await context.setOffline(false);
  for (const viewport of [...OTHER_VIEWPORTS, DEFAULT_VIEWPORT]) {
    await page.setViewportSize(viewport);
    await captureScreen(app, 'batch-running');
  }

  await app.tapButton('Cancel the rest');
  await expect(app.getButton('Save all')).toBeVisible();
  await captureScreen(app, 'batch-cancelled');
  await app.tapButton(/^Photo \d: Failed$/);
  await captureScreen(app, 'batch-failed-photo');
  await app.tapButton('Remove from the set');
  await app.tapButton('Done');
  await captureScreen(app, 'batch-close');
});

test('Batch in which every photo fails', async ({app, page, server}) => {
  await page.setViewportSize(SMALL_VIEWPORT);
  const prints = new PrintsDriver(app);
  await prints.seedProjects({photoName: 'street', edits: {aestheticId: '35mm-golden-hour'}});
  await prints.buyCredits();
  await prints.createBatch('35mm Golden Hour', (await createSamplePhotos()).slice(0, 2));
  await server.queueModelOutcomes('refused', 'error');
  await waitForThumbnails(app, 2);
  await captureScreen(app, 'batch-review');
  await app.tapButton('Photo 1: Reframe');
  await captureScreen(app, 'batch-reframe');
  await app.tapButton('Done');
  const error = {code: 'server_busy', message: 'the queue is full', retryAfterSeconds: 3};
  await page.route('**/ai/jobs', route => route.fulfill({status: 503, json: {error}}));
  await app.tapButton(/^Apply to /);
  await app.tapButton('Allow');
  await expect(app.getText('The darkroom is busy')).toBeVisible();
  await captureScreen(app, 'batch-busy');
  await page.unroute('**/ai/jobs');
  await expect(app.getText('No prints were made')).toBeVisible();
  await captureScreen(app, 'batch-failed');
});

test('Free batch', async ({app, page}) => {
  const prints = new PrintsDriver(app);
  await prints.seedProjects({
    photoName: 'street',
    edits: {
      filter: {filterId: 'vintage', strength: 100, grain: 0, isGrainCustom: false},
      frame: createFrame('instant-film'),
    },
  });
  await prints.createBatch('Vintage', [
    ...(await createSamplePhotos()).slice(0, 5),
    UNREADABLE_PHOTO,
  ]);
  await waitForThumbnails(app, 5);
  await captureScreen(app, 'batch-review-free');
  await app.root.getByRole('switch', {name: 'Even out light'}).click();
  await expect(app.root.getByRole('switch', {name: 'Even out light'})).toBeChecked();
  await captureScreen(app, 'batch-even-light');
  await app.tapButton(/^Apply to /);
  await expect(app.getButton('Save all')).toBeVisible();
  await captureScreen(app, 'batch-finished');
  await page.emulateMedia({colorScheme: 'dark'});
  await app.tapButton('Save all');
  await expect(app.getText('6 photos saved to your gallery')).toBeVisible();
  await captureScreen(app, 'batch-saved-dark');
});
