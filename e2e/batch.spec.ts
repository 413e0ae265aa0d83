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

test('a failed job and an unreadable file cost nothing', async ({app, server}) => {
  await createAiBatch(app, [...(await createPlainPhotos('red', 'green')), UNREADABLE_PHOTO]);
  await server.queueModelOutcomes('success', 'error');

  await app.tapButton('Apply to 2 photos · 4 credits');
  await app.tapButton('Allow');
  await expect(app.getText("2 of 3 photos weren't edited")).toBeVisible();
  await app.tapButton('Close');
  await app.tapButton('Close set');

  await app.selectTabs('Re-shoot');
  await app.expectBalance(18);
});

test('a double tap on Apply does not cancel the batch', async ({app, server}) => {
  await createAiBatch(app, await createPlainPhotos('red'));
  await server.queueModelOutcomes('error', 'hang');
  await app.tapButton('Apply to 1 photo · 2 credits');
  await app.tapButton('Allow');
  await app.tapButton('Done');
  await app.tapButton('Close set');
  await new PrintsDriver(app).createBatch('Movie Still', await createPlainPhotos('green'));

  await app.getButton('Apply to 1 photo · 2 credits').dblclick({delay: 100});

  await expect(app.root.getByRole('img', {name: 'Photo 1: Developing'})).toBeVisible();
});

test('no Retry button appears where "Cancel the rest" was', async ({app, server}) => {
  await createAiBatch(app, await createPlainPhotos('red', 'green'));
  await server.queueModelOutcomes('success', 'hang');
  await app.tapButton('Apply to 2 photos · 4 credits');
  await app.tapButton('Allow');
  await expect(app.getText('1 of 2 done')).toBeVisible();
  const cancelBox = (await app.getButton('Cancel the rest').boundingBox())!;

  await app.tapButton('Cancel the rest');

  const retryBox = (await app.getButton('Retry 1 photo · 2 credits').boundingBox())!;
  expect(retryBox.y + retryBox.height).toBeLessThan(cancelBox.y);
});

test('a failure in a running batch is in view and moves no photo', async ({app, server}) => {
  await createAiBatch(app, await createPlainPhotos('red', 'green', 'blue', 'teal', 'gray'));
  await server.queueModelOutcomes('hang', 'hang', 'hang', 'error', 'hang');
  await app.tapButton('Apply to 5 photos · 10 credits');
  await app.tapButton('Allow');
  await server.waitForModelRequests(3);
  const grid = app.root.getByRole('list', {name: 'Your set'});
  const gridBox = await grid.boundingBox();

  await server.releaseModel();

  await expect(app.root.getByText(/: That edit didn't work$/)).toBeInViewport();
  expect(await grid.boundingBox()).toEqual(gridBox);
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

  await expect(app.getText('3 photos saved to your gallery')).toBeVisible();
  expect(requestUrls.filter(url => url.includes('/api/'))).toEqual([]);
});
