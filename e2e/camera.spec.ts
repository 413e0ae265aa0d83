import sharp from 'sharp';
import {expect, test} from './support/fixtures';
import {openCamera} from './support/openCamera';
import {getPointIn, performTouchGesture} from './support/touch';

/** Returns the RGB bytes of the image's central 3:4 area, at 6 × 8 pixels. */
function readCoarsePixels(image: Buffer | string): Promise<Buffer> {
  return sharp(image).resize(6, 8).removeAlpha().raw().toBuffer();
}

test('acceptance 11: a denied camera permission shows an explanation and "Open settings"', async ({
  app,
  page,
}) => {
  await app.setDevSetting('Camera', 'denied');

  await openCamera(app, 'Movie Still');
  await app.tapButton('Open settings');

  await expect(app.getText('Camera access is off')).toBeVisible();
  await expect(page.getByLabel('Last system call')).toContainText('open settings');
});

test('a capture opens the Editor with the aesthetic queued, and saves without it', async ({
  app,
}) => {
  await openCamera(app, 'Euphoria Neon');

  await app.tapButton('Take photo');
  await expect(app.getButton(/^Apply Euphoria Neon/)).toBeVisible();
  await expect(app.getText('Approximate preview')).toBeVisible();
  await app.tapButton('Save');
  const savedPixels = await readCoarsePixels(await app.tapAndReceiveImage('Save without it'));

  const scene = await sharp('dev/photos/street.jpg').resize(900, 1200).toBuffer();
  const scenePixels = await readCoarsePixels(scene);
  const differences = savedPixels.map((value, index) => Math.abs(value - scenePixels[index]!));
  // Three JPEG encodings move a channel by a few levels. The aesthetic would move it by about 100.
  expect(Math.max(...differences)).toBeLessThan(8);
});

test("the viewfinder keeps the photo's 3:4 proportions on a short screen", async ({app, page}) => {
  await page.setViewportSize({width: 360, height: 640});

  await openCamera(app);
  await expect(app.getButton('Take photo')).toBeEnabled();

  const {width, height} = (await app.root.getByRole('img', {name: 'Viewfinder'}).boundingBox())!;
  expect(width / height).toBeCloseTo(0.75);
});

test('a pinch on the viewfinder zooms the camera', async ({app, page}) => {
  await openCamera(app);
  const {x, y} = await getPointIn(app.root.getByRole('img', {name: 'Viewfinder'}));

  await performTouchGesture(page, progress => [
    {x: x - 20 - 150 * progress, y},
    {x: x + 20 + 150 * progress, y},
  ]);

  await expect(app.getButton(/^Zoom/).and(page.locator('[aria-selected=true]'))).toHaveText(
    /^[2-6]/,
  );
});

test('a roll is in Prints after a kill', async ({app}) => {
  await openCamera(app);
  await app.tapButton('Noir B&W');
  await app.root.getByRole('switch', {name: 'Roll'}).click();
  for (const count of [1, 2]) {
    await app.tapButton('Take photo');
    await expect(app.getText(`Roll · ${count}`)).toBeVisible();
  }

  await app.launch();
  await app.selectTabs('Prints');

  await expect(app.getButton('Unsaved edit. Today · 1 edit')).toHaveCount(2);
});
