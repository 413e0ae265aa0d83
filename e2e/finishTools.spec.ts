import {describeEntryPoints} from './support/entryPoints';
import {expect, test} from './support/fixtures';
import {createPlainPhoto, getPixelSize} from './support/images';
import {dragFinger, getPointIn, performTouchGesture} from './support/touch';

describeEntryPoints(() => {
  test('acceptance 2: two undos restore the original, and two redos both edits', async ({
    app,
    editor,
  }) => {
    await app.openEditor();
    await app.selectTabs('Finish');
    const originalHash = await editor.getCanvasHash();
    await app.tapButton('Sepia');
    const sepiaHash = await editor.waitForCanvasChange(originalHash);
    await editor.dragSlider('Warmth', 40);
    const editedHash = await editor.waitForCanvasChange(sepiaHash);

    await app.tapButton('Undo');
    await app.tapButton('Undo');
    await editor.expectCanvasHash(originalHash);

    await app.tapButton('Redo');
    await app.tapButton('Redo');
    await editor.expectCanvasHash(editedHash);
  });

  test('acceptance 3: a frame, a sticker and a crop are saved offline with no request', async ({
    app,
    editor,
    context,
  }) => {
    await app.waitForLaunchRequests();
    await context.setOffline(true);
    await expect(app.getButton('Last known balance: 0 credits')).toBeVisible();
    const requestUrls: string[] = [];
    context.on('request', request => requestUrls.push(request.url()));

    await app.openEditor(await createPlainPhoto(1000, 1000, 'teal'));
    await editor.applyFreeEdit('Frames', 'Date Stamp');
    await editor.applyFreeEdit('Stickers', 'Heart');
    await editor.applyFreeEdit('Crop', '4:5');
    await app.tapButton('Done');
    const savedImage = await app.saveAndLeaveEditor();
    await app.selectTabs('Prints');

    expect(await getPixelSize(savedImage)).toEqual([800, 1000]);
    await expect(app.root.getByTestId('project-cell')).toHaveCount(1);
    expect(requestUrls.filter(url => url.startsWith('http'))).toEqual([]);
  });
});

test('a 12 MP photo with free edits is saved at its full pixel size', async ({app}) => {
  await app.openEditor(await createPlainPhoto(4032, 3024, 'teal'));
  await app.tapButton('Vivid');

  expect(await getPixelSize(await app.tapAndReceiveImage('Save'))).toEqual([4032, 3024]);
});

test('dragging the right crop edge to the centre saves the left half', async ({app, page}) => {
  await app.openEditor(await createPlainPhoto(1200, 800, 'teal'));
  await app.selectTabs('Crop');
  const center = await getPointIn(app.root.getByRole('img', {name: /^Crop area/}));
  const cropMargin = 24;

  await dragFinger(page, {...center, x: 2 * center.x - cropMargin}, center);
  await app.tapButton('Done');

  expect(await getPixelSize(await app.tapAndReceiveImage('Save'))).toEqual([600, 800]);
});

test('holding the photo shows the original until the finger lifts', async ({app, editor, page}) => {
  await app.openEditor();
  const originalHash = await editor.getCanvasHash();
  await app.tapButton('Noir B&W');
  const editedHash = await editor.waitForCanvasChange(originalHash);
  const center = await getPointIn(app.getCanvas());

  await dragFinger(page, center, center, () => editor.expectCanvasHash(originalHash));

  await editor.expectCanvasHash(editedHash);
});

test('a double tap undoes the zoom of a pinch', async ({app, editor, page}) => {
  await app.openEditor();
  const unzoomedHash = await editor.getCanvasHash();
  const {x, y} = await getPointIn(app.getCanvas());
  await performTouchGesture(page, progress => [
    {x: x - 30 - 120 * progress, y},
    {x: x + 30 + 120 * progress, y},
  ]);
  await editor.waitForCanvasChange(unzoomedHash);

  await page.mouse.dblclick(x, y);

  await editor.expectCanvasHash(unzoomedHash);
});

test('the before-and-after card is 1440 px wide on a screen of 390 px', async ({app}) => {
  await app.openEditor();
  await app.tapButton('Sepia');
  await app.tapAndReceiveImage('Save');
  await app.tapButton('Share before and after');

  const [width] = await getPixelSize(await app.tapAndReceiveImage('Save to gallery'));

  expect(width).toBe(1440);
});
