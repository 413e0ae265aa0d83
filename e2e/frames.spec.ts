import sharp from 'sharp';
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
