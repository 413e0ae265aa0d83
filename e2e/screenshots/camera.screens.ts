import type {AppDriver} from '../support/AppDriver';
import {captureScreen, OTHER_VIEWPORTS} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';
import {openCamera} from '../support/openCamera';

const STATES = [
  {cameraMode: 'prompt', text: 'Allow the camera', name: 'camera-permission'},
  {cameraMode: 'denied', text: 'Camera access is off', name: 'camera-denied'},
  {cameraMode: 'no camera', text: 'No camera found', name: 'camera-missing'},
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

  await app.tapButton('Euphoria Neon');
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

test('Camera without a picture', async ({app}) => {
  await app.setDevSetting('Camera', 'prompt');
  await openCamera(app, 'Dark Academia');
  for (const {cameraMode, text, name} of STATES) {
    await app.setDevSetting('Camera', cameraMode);
    await expect(app.getText(text)).toBeVisible();
    await captureScreen(app, name);
  }
});
