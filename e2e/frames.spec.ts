import sharp from 'sharp';
import {takeStableScreenshot} from './support/captureScreen';
import {expect, test} from './support/fixtures';

test.use({timezoneId: 'Pacific/Auckland'});

test('a frame prints the day on which the photo was taken, in any time zone', async ({
  app,
  editor,
}) => {
  const buffer = await sharp({create: {width: 300, height: 300, channels: 3, background: 'gray'}})
    .withExif({IFD2: {DateTimeOriginal: '2019:07:04 23:30:00'}})
    .jpeg()
    .toBuffer();
  await app.openEditor({name: 'dated.jpg', mimeType: 'image/jpeg', buffer});

  await editor.applyFreeEdit('Frames', 'Date Stamp');

  await expect(app.getButton('Date, 4 July 2019')).toBeVisible();
});

test('a caption shows on the photo while it is typed', async ({app, editor, page}) => {
  await app.openEditor();
  await editor.applyFreeEdit('Frames', 'Instant Film');
  await app.tapButton('Caption');
  const canvasBox = (await app.getCanvas().boundingBox())!;
  const uncaptioned = await takeStableScreenshot(page, canvasBox);

  await app.root.getByRole('textbox', {name: 'Caption'}).fill('Porto');

  await expect
    .poll(async () => (await takeStableScreenshot(page, canvasBox)).equals(uncaptioned))
    .toBe(false);
});
