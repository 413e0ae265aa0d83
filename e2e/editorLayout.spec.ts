import {expect, test} from './support/fixtures';
import {PrintsDriver} from './support/PrintsDriver';

test.use({viewport: {width: 320, height: 568}});

test("no control of the Editor's header overlaps another with 150 credits", async ({app}) => {
  await app.buyCredits(150);
  await app.openEditor();

  const names = ['Back', 'Undo', 'Redo', 'History', /^Balance: 150/, 'Save'];
  const boxes = await Promise.all(names.map(name => app.getButton(name).boundingBox()));

  const edges = [0, ...boxes.flatMap(box => [box!.x, box!.x + box!.width]), 320];
  expect(edges).toEqual([...edges].sort((first, second) => first - second));
});

test('the canvas has the same bounds with and without a job failure', async ({app}) => {
  const edit = {editId: 'enhance', variantId: null} as const;
  await new PrintsDriver(app).seedProjects({
    photoName: 'portrait',
    update: project => ({...project, jobFailure: {jobId: 'job', edit, errorCode: 'model_error'}}),
  });
  await app.tapButton(/^Print\. /);
  await expect(app.getCanvas()).toBeVisible();
  const canvasArea = app.root.getByTestId('canvas-area');
  const boundsWithFailure = await canvasArea.boundingBox();

  await app.tapButton('Dismiss');

  await expect(app.getButton('Dismiss')).toBeHidden();
  expect(await canvasArea.boundingBox()).toEqual(boundsWithFailure);
});

test('the canvas has the same bounds with a queued edit and with a free tool', async ({app}) => {
  await app.openEditor('Portrait', 'Paparazzi Night Out');
  const boundsWithQueuedEdit = await app.getCanvas().boundingBox();

  await app.selectTabs('Finish', 'Adjust');

  expect(await app.getCanvas().boundingBox()).toEqual(boundsWithQueuedEdit);
});

test('the canvas takes more than 40% of the height', async ({app}) => {
  await app.openEditor();

  const canvasBox = (await app.getCanvas().boundingBox())!;

  expect(canvasBox.height / 568).toBeGreaterThan(0.4);
});

test('a toast covers neither the photo nor Apply', async ({app, context}) => {
  await app.openEditor('Portrait', 'Movie Still');
  await context.setOffline(true);

  await app.tapButton(/^Apply/);

  const toastBox = (await app.root.getByRole('alert').boundingBox())!;
  const applyBox = (await app.getButton(/^Apply/).boundingBox())!;
  expect(toastBox.y).toBeGreaterThan(applyBox.y + applyBox.height);
});
