import {writeFile} from 'node:fs/promises';
import sharp from 'sharp';
import type {AppDriver, PhotoFile} from '../support/AppDriver';
import {captureScreen, DEFAULT_VIEWPORT, SMALL_VIEWPORT} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';
import {PrintsDriver} from '../support/PrintsDriver';
import {tapOnce} from '../support/tapOnce';

const COMPARISON_PHOTOS = [
  {shape: 'portrait', photoName: 'portrait', width: 750, height: 1000, frame: 'Instant Film'},
  {shape: 'square', photoName: 'dogs', width: 900, height: 900, frame: 'Light Leak'},
  {shape: 'strip', photoName: 'portrait', width: 750, height: 1000, frame: 'Booth Strip'},
  {shape: 'landscape', photoName: 'coffee', width: 1200, height: 800, frame: 'Film Strip'},
  {shape: 'panorama', photoName: 'skyline', width: 1600, height: 400, frame: 'Light Leak'},
];

async function createPhoto(photoName: string, width: number, height: number): Promise<PhotoFile> {
  const buffer = await sharp(`dev/photos/${photoName}.jpg`)
    .autoOrient()
    .resize(width, height)
    .toBuffer();
  return {name: `${photoName}.jpg`, mimeType: 'image/jpeg', buffer};
}

function selectOption(app: AppDriver, name: string): Promise<void> {
  return tapOnce(app.root.getByRole('radio', {name, exact: true}));
}

for (const viewport of [DEFAULT_VIEWPORT, SMALL_VIEWPORT]) {
  test(`The Saved sheet's share formats at width ${viewport.width}`, async ({
    app,
    editor,
    page,
  }) => {
    await page.setViewportSize(viewport);
    await app.openEditor('Portrait');
    await editor.applyFreeEdit('Frames', 'Instant Film');
    await app.setDevSetting('Gallery permission', 'denied');
    await app.tapButton('Save');
    await expect(app.root.getByRole('img', {name: 'Preview: Full size'})).toBeVisible();
    await captureScreen(app, 'saved-gallery-denied');
    await app.setDevSetting('Gallery permission', 'granted');
    await app.tapAndReceiveImage('Save to gallery');
    await captureScreen(app, 'saved-full-size');
    await selectOption(app, 'Post 4:5');
    await captureScreen(app, 'saved-post');
    await writeFile('screenshots/post.jpg', await app.tapAndReceiveImage('Share post'));
    await selectOption(app, 'Story 9:16');
    await selectOption(app, 'Blur');
    await captureScreen(app, 'saved-story');
    await writeFile('screenshots/story.jpg', await app.tapAndReceiveImage('Share story'));
    await app.tapButton('Share before and after');
    await expect(app.getButton('Share')).toBeEnabled();
    await captureScreen(app, 'before-and-after');
  });
}

test('The share sheet of a selection', async ({app, page}) => {
  await new PrintsDriver(app).seedProjects({photoName: 'dogs'}, {photoName: 'coffee'});
  await expect(app.root.getByTestId('thumbnail')).toHaveCount(2);
  await app.tapButton('Select');
  for (const cell of await app.root.getByRole('checkbox').all()) {
    await tapOnce(cell);
  }
  await app.tapButton('Share');
  await selectOption(app, 'Post 4:5');
  await expect(app.root.getByRole('img', {name: 'Preview: Post 4:5, Paper'})).toBeVisible();
  await captureScreen(app, 'share-sheet');
  await page.emulateMedia({colorScheme: 'dark'});
  await selectOption(app, 'Black');
  await captureScreen(app, 'share-sheet-dark');
  await app.setDevSetting('Storage', 'full');
  await app.tapButton('Share 2 posts');
  await expect(app.getText("2 of 2 prints weren't shared")).toBeVisible();
  await captureScreen(app, 'share-sheet-failed');
});

test('The Saved sheet of a photo that was reduced on import', async ({app}) => {
  await app.openEditor(await createPhoto('skyline', 17_000, 1000));
  await app.tapAndReceiveImage('Save');
  await expect(app.root.getByRole('img', {name: 'Preview: Full size'})).toBeVisible();
  await captureScreen(app, 'saved-reduced');
});

for (const {shape, photoName, width, height, frame} of COMPARISON_PHOTOS) {
  test(`The before-and-after card of a ${shape} photo`, async ({app, editor}) => {
    await app.openEditor(await createPhoto(photoName, width, height));
    await app.tapButton('Vintage');
    await editor.applyFreeEdit('Frames', frame);
    await captureScreen(app, `editor-${shape}`);
    await app.tapAndReceiveImage('Save');
    await app.tapButton('Share before and after');
    await expect(app.getButton('Save to gallery')).toBeEnabled();
    await captureScreen(app, `before-and-after-${shape}`);
    const card = await app.tapAndReceiveImage('Save to gallery');
    await writeFile(`screenshots/before-and-after-${shape}.jpg`, card);
  });
}
