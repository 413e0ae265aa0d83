import {expect, test} from './support/fixtures';
import {createPlainPhoto, getPixelSize} from './support/images';
import {getPointIn, performTouchGesture, tapTwice} from './support/touch';

test.beforeEach(async ({app}) => {
  await app.openEditor(await createPlainPhoto(1200, 800, 'teal'));
  await app.selectTabs('Crop');
});

for (const [buttonName, coveredButtonName] of [
  ['Done', 'Save'],
  ['Cancel', 'Back'],
] as const) {
  test(`a double tap on ${buttonName} only closes Crop`, async ({app, editor, page}) => {
    const point = await getPointIn(app.getButton(buttonName), 0.3);

    await tapTwice(page, point, () => expect(app.getButton(coveredButtonName)).toBeEnabled());

    // The Saved sheet or the previous screen would take these taps.
    await editor.applyFreeEdit('Stickers', 'Heart');
    await expect(app.getButton('Remove sticker')).toBeVisible();
    await expect(app.getButton('Share before and after')).toBeHidden();
  });
}

test('a pinch zooms the photo under the crop', async ({app, page}) => {
  const center = await getPointIn(app.root.getByRole('img', {name: /^Crop area/}));

  await performTouchGesture(page, progress =>
    [-1, 1].map(side => ({...center, x: center.x + side * (40 + 100 * progress)})),
  );
  await app.tapButton('Done');

  const [width, height] = await getPixelSize(await app.tapAndReceiveImage('Save'));
  expect(width).toBeLessThan(700);
  expect(width! / height!).toBeCloseTo(1.5, 1);
});
