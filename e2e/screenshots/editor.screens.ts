import {captureScreen, OTHER_VIEWPORTS, SMALL_VIEWPORT} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';
import {dragFinger, getPointIn, performTouchGesture} from '../support/touch';

test('Strength and Grain', async ({app, page}) => {
  await app.openEditor('Dogs');
  await captureScreen(app, 'editor-filter-none');
  await app.tapButton('Vintage');
  await app.selectTabs('Grain');
  await captureScreen(app, 'editor-filter-grain');
  await page.setViewportSize(SMALL_VIEWPORT);
  await app.selectTabs('Strength');
  await captureScreen(app, 'editor-filter-strength');
});

test('Filters, Adjust, compare and history', async ({app, editor, page}) => {
  await app.openEditor('Dogs');
  await app.tapButton('Sepia');
  await captureScreen(app, 'editor-filters');
  await app.tapButton('None');
  await editor.dragSlider('Exposure', 12);
  await editor.dragSlider('Warmth', 40);
  await captureScreen(app, 'editor-adjust');
  const center = await getPointIn(app.getCanvas());
  await performTouchGesture(
    page,
    () => [center],
    async () => {
      await expect(app.getText('Original')).toBeVisible();
      await captureScreen(app, 'editor-compare');
    },
  );
  await app.tapButton('Undo');
  await app.tapButton('History');
  await captureScreen(app, 'editor-history');
});

test('Frames and Crop', async ({app, editor}) => {
  await app.openEditor('Street');
  await editor.applyFreeEdit('Crop', '3:4');
  await captureScreen(app, 'editor-crop');
  await editor.applyFreeEdit('Filters', 'Vintage');
  await editor.applyFreeEdit('Frames', 'Film Strip');
  await captureScreen(app, 'editor-frames');
});

test('Stickers, the Saved sheet and the before-and-after card', async ({app, editor, page}) => {
  await app.openEditor();
  await app.tapButton('Golden Hour');
  await editor.applyFreeEdit('Frames', 'Instant Film');
  await editor.applyFreeEdit('Stickers', 'Sparkles');
  await app.tapButton('Heart');
  await dragFinger(
    page,
    await getPointIn(app.root.getByRole('img', {name: 'Heart sticker'})),
    await getPointIn(app.getCanvas(), 0.3, 0.7),
  );
  await captureScreen(app, 'editor-stickers');
  await app.tapAndReceiveImage('Save');
  await captureScreen(app, 'editor-saved');
});

test('Import and save errors', async ({app}) => {
  await app.tapButton('Free tools');
  await app.tapButton('Library');
  await app.choosePhoto({name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text')});
  await expect(app.getText('Unsupported image')).toBeVisible();
  await captureScreen(app, 'import-unsupported');
  await app.launch();
  await app.openEditor('Skyline');
  await app.setDevSetting('Storage', 'full');
  await app.tapButton('Save');
  await expect(app.getText('Your storage is full')).toBeVisible();
  await captureScreen(app, 'editor-storage-full');
  await app.dismissToast();
  await app.tapButton('Sepia');
  await expect(app.root.getByText(/^Your latest edits aren't stored/)).toBeVisible();
  await captureScreen(app, 'editor-edits-not-stored');
});

for (const viewport of OTHER_VIEWPORTS) {
  test(`Editor at width ${viewport.width}`, async ({app, editor, page}) => {
    await page.setViewportSize(viewport);
    await app.openEditor('Portrait', 'Paparazzi Night Out');
    await captureScreen(app, 'editor-queued-long-name');
    await app.tapButton(/^Apply/);
    await expect(app.getButton('Allow')).toBeEnabled();
    await captureScreen(app, 'consent-long-name');
    await app.tapButton('Not now');
    await app.tapButton(/^Remove/);
    await editor.applyFreeEdit('Crop', '4:5');
    await captureScreen(app, 'editor-crop');
    await editor.dragSlider('Saturation', -30);
    await captureScreen(app, 'editor-adjust');
    await app.tapAndReceiveImage('Save');
    await captureScreen(app, 'editor-saved');
  });
}

test('Save in progress', async ({app, page}) => {
  await app.openEditor('Skyline');
  // The preview stores files in Cache Storage.
  await page.evaluate(() => Object.assign(Cache.prototype, {put: () => new Promise(() => {})}));
  await app.tapButton('Save');
  await captureScreen(app, 'editor-saving');
});

test('Error boundary', async ({app, page}) => {
  await app.openEditor();
  await page.evaluate('CanvasKit.PictureRecorder = undefined');
  // React logs the error that the boundary catches.
  page.removeAllListeners('console').removeAllListeners('pageerror');
  await app.tapButton('Sepia');
  await expect(app.getButton('Restart Safelight')).toBeVisible();
  await captureScreen(app, 'error-boundary');
});
