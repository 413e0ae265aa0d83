import {captureScreen, OTHER_VIEWPORTS} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';

const BUY_BUTTON = /^Buy 60 credits/;

test.use({allowsFailedRequests: true});

test('Credit store', async ({app, page, context}) => {
  await app.setDevSetting('Purchase outcome', 'unavailable');
  await app.tapButton(/^Balance: /);
  await captureScreen(app, 'store-unavailable');
  await app.setDevSetting('Purchase outcome', 'success');
  await app.tapButton('Retry');
  await captureScreen(app, 'store');
  await context.setOffline(true);
  await captureScreen(app, 'store-offline');
  await context.setOffline(false);
  await app.tapButton('Restore purchases');
  await expect(app.getText('Nothing to restore')).toBeVisible();
  await captureScreen(app, 'store-nothing-to-restore');
  await app.tapButton('Close');
  await app.tapButton(/^Balance: /);
  await page.emulateMedia({colorScheme: 'dark'});
  await captureScreen(app, 'store-dark');
  await page.emulateMedia({colorScheme: 'light'});
  for (const viewport of OTHER_VIEWPORTS) {
    await page.setViewportSize(viewport);
    await captureScreen(app, 'store');
  }
});

test('Credit store while the prices load', async ({app}) => {
  await app.setDevSetting('Purchase outcome', 'loading');
  await app.tapButton(/^Balance: /);
  await captureScreen(app, 'store-loading');
});

test('Purchase outcomes', async ({app, page}) => {
  await app.tapButton(/^Balance: /);
  for (const outcome of ['cancelled', 'failed', 'pending']) {
    await app.setDevSetting('Purchase outcome', outcome);
    await app.tapButton(BUY_BUTTON);
    await captureScreen(app, `store-${outcome}`);
  }
  await app.setDevSetting('Purchase outcome', 'success');
  await page.route('**/credits/purchase', route => route.abort(), {times: 1});
  await app.tapButton(BUY_BUTTON);
  await expect(app.getButton('Retry')).toBeVisible();
  await captureScreen(app, 'store-uncredited');
  await app.tapButton('Retry');
  await expect(app.getText('60 credits added')).toBeVisible();
  await captureScreen(app, 'store-success');
  await app.tapButton('Dismiss');
  await app.setDevSetting('Purchase outcome', 'hang');
  await app.tapButton(/^Balance: /);
  await app.tapButton(BUY_BUTTON);
  await captureScreen(app, 'store-purchasing');
});

test('Credit store for an edit that the balance cannot pay', async ({app}) => {
  await app.openEditor('Portrait', 'Movie Still');
  await app.tapButton(/^Apply/);
  await app.tapButton('Allow');
  await expect(app.getText('Movie Still needs 2 credits.')).toBeVisible();
  await captureScreen(app, 'store-for-edit');
});
