import type {AppDriver, PhotoChoice} from './support/AppDriver';
import {expect, test} from './support/fixtures';
import {createPlainPhoto} from './support/images';
import {PrintsDriver, UNREADABLE_PHOTO} from './support/PrintsDriver';

function createPlainPhotos(...colors: string[]): Promise<PhotoChoice[]> {
  return Promise.all(colors.map(color => createPlainPhoto(300, 200, color)));
}

/** Reaches the review of a Movie Still batch with 20 credits and one saved project. */
async function createAiBatch(app: AppDriver, photos: PhotoChoice[]): Promise<void> {
  const prints = new PrintsDriver(app);
  await prints.seedProjects({photoName: 'street', edits: {aestheticId: 'movie-still'}});
  await prints.buyCredits();
  await prints.createBatch('Movie Still', photos);
}

test('six photos with a failed job and an unreadable file make four projects for 8 credits', async ({
  app,
  server,
}) => {
  const photos = await createPlainPhotos('red', 'green', 'blue', 'teal', 'gold');
  await createAiBatch(app, [...photos, UNREADABLE_PHOTO]);
  await server.queueModelOutcomes('success', 'error');

  await app.tapButton('Apply to 5 photos · 10 credits');
  await app.tapButton('Allow');
  await expect(app.getButton('Save all')).toBeVisible();
  await expect(app.getText("2 of 6 photos weren't edited")).toBeVisible();
  await expect(app.getText('Photo 6: Unsupported image')).toBeVisible();
  await expect(app.getButton(/^Photo \d: Retry$/)).toBeVisible();
  await app.tapButton('Close');

  // The fifth is the batch's source project.
  await expect(app.root.getByTestId('project-cell')).toHaveCount(5);
  await expect(app.root.getByTestId('draft-row')).toHaveCount(0);
  await app.selectTabs('Re-shoot');
  await app.expectBalance(12);
});

test('a restart in the middle of a batch charges each photo once', async ({app, server}) => {
  await createAiBatch(app, await createPlainPhotos('red', 'green', 'blue', 'teal'));
  await server.queueModelOutcomes('hang', 'hang', 'hang');
  await app.tapButton('Apply to 4 photos · 8 credits');
  await app.tapButton('Allow');
  await server.waitForModelRequests(3);

  await app.launch();
  await app.selectTabs('Prints');
  await app.tapButton('Matching your set. 0 of 4 done');
  await server.releaseModel();
  await app.tapButton('Done');

  await expect(app.getText('5 prints')).toBeVisible();
  expect(await server.getModelRequestCount()).toBe(4);
  await app.selectTabs('Re-shoot');
  await app.expectBalance(12);
});

test('a free batch from the Saved sheet runs offline with no request', async ({
  app,
  context,
  page,
}) => {
  await app.openEditor(await createPlainPhoto(300, 200, 'teal'));
  await app.selectTabs('Finish', 'Filters');
  await app.tapButton('Sepia');
  await app.tapButton('Save');
  await context.setOffline(true);
  const requestUrls: string[] = [];
  page.on('request', request => requestUrls.push(request.url()));

  await new PrintsDriver(app).duplicateToPhotos(await createPlainPhotos('red', 'green'));
  await app.tapButton('Apply to 2 photos · Free');
  await app.tapButton('Save all');

  await expect(app.getText('2 photos saved to your gallery')).toBeVisible();
  expect(requestUrls.filter(url => url.includes('/api/'))).toEqual([]);
});
