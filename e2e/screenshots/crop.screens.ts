import {captureScreen, DEFAULT_VIEWPORT, SMALL_VIEWPORT} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {dragFinger, getPointIn} from '../support/touch';

test('Straighten, and the view zoomed to a crop', async ({app, editor, page}) => {
  await app.openEditor('Street');
  await app.tapButton('Golden Hour');
  await editor.applyFreeEdit('Stickers', 'Sparkles');
  await editor.applyFreeEdit('Crop', '4:5');
  const dial = await getPointIn(app.root.getByLabel('Straighten'));
  await dragFinger(page, dial, {...dial, x: dial.x - 50}, () =>
    captureScreen(app, 'crop-straighten'),
  );

  const area = app.root.getByRole('img', {name: /^Crop area/});
  await dragFinger(page, await getPointIn(area, 0.5, 0.94), await getPointIn(area, 0.5, 0.6), () =>
    captureScreen(app, 'crop-dragging'),
  );
  await captureScreen(app, 'crop-zoomed');
  await page.setViewportSize(SMALL_VIEWPORT);
  await captureScreen(app, 'crop-zoomed');
});

test('Stickers in each copy of the photo, and their handles', async ({app, editor, page}) => {
  await app.openEditor('Portrait');
  await editor.applyFreeEdit('Stickers', 'Heart');
  await app.tapButton('Daisy');
  await app.tapButton('Smiley');
  await captureScreen(app, 'stickers-new');
  await page.setViewportSize(SMALL_VIEWPORT);
  await captureScreen(app, 'stickers-new');
  await page.setViewportSize(DEFAULT_VIEWPORT);
  const smiley = app.root.getByRole('img', {name: 'Smiley sticker'});
  await dragFinger(page, await getPointIn(smiley), await getPointIn(app.getCanvas(), 0.5, 0.4));
  await editor.applyFreeEdit('Frames', 'Booth Strip');
  await editor.applyFreeEdit('Stickers', 'Sparkles');
  await captureScreen(app, 'stickers-booth-strip');
});
