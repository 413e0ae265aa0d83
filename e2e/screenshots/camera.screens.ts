import type {AppDriver} from '../support/AppDriver';
import {
  captureScreen,
  DEFAULT_VIEWPORT,
  OTHER_VIEWPORTS,
  SMALL_VIEWPORT,
} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';
import {openCamera} from '../support/openCamera';

const STATES = [
  {cameraMode: 'prompt', text: 'Allow the camera', name: 'camera-permission'},
  {cameraMode: 'denied', text: 'Camera access is off', name: 'camera-denied'},
  {cameraMode: 'no camera', text: 'No supported camera', name: 'camera-missing'},
  {cameraMode: 'slow start', text: 'Starting the camera', name: 'camera-starting'},
  {cameraMode: 'start fails', text: "The camera isn't responding", name: 'camera-start-failed'},
];

async function captureRunningCamera(app: AppDriver, name: string): Promise<void> {
  await expect(app.getButton('Take photo')).toBeEnabled();
  await captureScreen(app, name);
}

test('Camera', async ({app, page}) => {
  await openCamera(app, '35mm Golden Hour');
  await captureRunningCamera(app, 'camera');

  await app.tapButton('No look');
  await app.root.getByRole('switch', {name: 'Flash'}).click();
  await app.tapButton('Zoom 2×');
  await app.root.getByRole('img', {name: 'Viewfinder'}).tap({position: {x: 130, y: 360}});
  await captureRunningCamera(app, 'camera-no-look-flash-zoom-focus');

  await app.tapButton(/^Euphoria Neon/);
  await app.tapButton('Switch to front camera');
  await captureRunningCamera(app, 'camera-front');

  await app.setDevSetting('Camera', 'capture fails');
  await app.tapButton('Take photo');
  await expect(app.getText("That photo wasn't taken")).toBeVisible();
  await captureRunningCamera(app, 'camera-capture-failed');

  for (const viewport of OTHER_VIEWPORTS) {
    await page.setViewportSize(viewport);
    await app.launch();
    await openCamera(app, 'Movie Still');
    await captureRunningCamera(app, 'camera');
  }
});

test('Camera with a filter, Roll and the timer', async ({app, page}) => {
  await openCamera(app);
  await app.tapButton('Golden Hour');
  await app.root.getByRole('switch', {name: 'Grid'}).click();
  await app.root.getByRole('switch', {name: 'Roll'}).click();
  for (const count of [1, 2]) {
    await app.tapButton('Take photo');
    await expect(app.getText(`Roll · ${count}`)).toBeVisible();
  }
  await expect(app.getButton('Done').locator('img')).toBeAttached();
  await captureRunningCamera(app, 'camera-roll');

  await page.setViewportSize(SMALL_VIEWPORT);
  await captureRunningCamera(app, 'camera-roll');
  await page.setViewportSize(DEFAULT_VIEWPORT);

  await app.tapButton('Timer');
  await app.tapButton('Timer');
  await page.clock.install();
  await app.tapButton('Take photo');
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 1000));
  await captureScreen(app, 'camera-countdown');
  await page.clock.resume();
  await app.tapButton('Cancel timer');

  await app.tapButton('Done');
  await expect(app.getButton(/^Apply/)).toBeVisible();
  await captureScreen(app, 'camera-roll-set');
});

test('Camera with a saved preset', async ({app, editor}) => {
  await app.openEditor('Street');
  await app.tapButton('Vintage');
  await editor.applyFreeEdit('Frames', 'Date Stamp');
  await editor.applyFreeEdit('Frames', 'Light Leak');
  await editor.applyFreeEdit('Crop', '1:1');
  await app.tapButton('Done');
  await app.tapAndReceiveImage('Save');
  await app.tapButton('Save this look');
  await app.page.getByRole('textbox', {name: 'Name'}).fill('Lisbon');
  await app.tapButton('Save look');
  await expect(app.getText('In My looks as “Lisbon”')).toBeVisible();
  await app.launch();

  await openCamera(app, 'Lisbon');

  await captureRunningCamera(app, 'camera-saved-look');
});

test('Camera without a picture', async ({app}) => {
  await app.setDevSetting('Camera', 'prompt');
  await openCamera(app, 'Dark Academia');
  for (const {cameraMode, text, name} of STATES) {
    await app.setDevSetting('Camera', cameraMode);
    await expect(app.getText(text)).toBeVisible();
    await captureScreen(app, name);
  }
});
