import {captureScreen, OTHER_VIEWPORTS, SMALL_VIEWPORT} from '../support/captureScreen';
import {test} from '../support/fixtures';

test('Re-shoot tab', async ({app}) => {
  await captureScreen(app, 'reshoot');
  await app.getButton(/^Movie Still/).scrollIntoViewIfNeeded();
  await captureScreen(app, 'reshoot-scrolled');
});

test('Re-shoot tab in dark mode and offline', async ({app, page, context}) => {
  await page.emulateMedia({colorScheme: 'dark'});
  await captureScreen(app, 'reshoot-dark');
  await context.setOffline(true);
  await app.tapButton('Free tools');
  await captureScreen(app, 'source-sheet-free-tools-dark-offline');
  await page.setViewportSize(SMALL_VIEWPORT);
  await captureScreen(app, 'source-sheet-free-tools-dark-offline');
});

test('Source sheet', async ({app}) => {
  await app.tapButton(/^Paparazzi Night Out/);
  await captureScreen(app, 'source-sheet');
});

for (const viewport of OTHER_VIEWPORTS) {
  test(`Re-shoot tab at width ${viewport.width}`, async ({app, page}) => {
    await page.setViewportSize(viewport);
    await captureScreen(app, 'reshoot');
    await app.tapButton(/^Y2K Digicam Flash/);
    await captureScreen(app, 'source-sheet');
  });
}
