import {captureScreen} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';

test.use({allowsFailedRequests: true});

test('A queued aesthetic, from consent to report', async ({app, editor, server}) => {
  await app.buyCredits(20);
  await app.openEditor('Portrait', '35mm Golden Hour');
  await captureScreen(app, 'editor-queued');
  await server.queueModelOutcomes('hang');
  await app.tapButton(/^Apply/);
  await expect(app.getButton('Allow')).toBeEnabled();
  await captureScreen(app, 'consent');
  await app.tapButton('Allow');
  await app.expectBalance(18);
  await captureScreen(app, 'editor-progress');
  await server.waitForModelRequests(1);
  await server.releaseModel();
  await editor.waitForAiResult();
  await app.selectTabs('Portrait');
  await captureScreen(app, 'editor-retouches');
  await app.getButton(/^Skin/).click({delay: 900});
  await captureScreen(app, 'editor-queued-retouch');
  await app.tapButton('History');
  await captureScreen(app, 'editor-history-ai');
  await app.tapButton('Report this result');
  await captureScreen(app, 'editor-report');
});

test('AI failures', async ({app, editor, server, context}) => {
  await app.buyCredits(20);
  await app.openEditor('Coffee');
  await context.route('**/ai/edits', route => route.abort(), {times: 1});
  await server.queueModelOutcomes('refused');
  await editor.tapAiEdit('Scene', 'Background');
  await expect(app.getButton('Retry')).toBeVisible();
  await captureScreen(app, 'consent-unreachable');
  await app.tapButton('Retry');
  await app.tapButton('Allow');
  await expect(app.getText("This edit couldn't be made for this photo")).toBeVisible();
  await captureScreen(app, 'editor-refused');
  await app.tapButton('Dismiss');
  await server.queueModelOutcomes('error');
  await app.tapButton(/^Enhance/);
  await expect(app.getButton('Retry · 1 credit')).toBeVisible();
  await captureScreen(app, 'editor-failed');
  await app.tapButton('Dismiss');
  await context.setOffline(true);
  await app.tapButton(/^Sky/);
  await captureScreen(app, 'editor-offline');
});

test('A paid result that arrives after another edit', async ({
  app,
  editor,
  server,
  context,
  page,
}) => {
  await app.buyCredits(20);
  await page.emulateMedia({colorScheme: 'dark'});
  await app.selectTabs('Me');
  await app.root.getByRole('switch', {name: 'AI sharing'}).click();
  await expect(app.getButton('Allow')).toBeEnabled();
  await captureScreen(app, 'consent-from-me-dark');
  await app.tapButton('Allow');
  await app.selectTabs('Re-shoot');
  await app.openEditor('Dogs');
  await server.queueModelOutcomes('hang');
  await editor.tapAiEdit('Aesthetics', 'Quiet Luxury');
  await server.waitForModelRequests(1);
  await context.setOffline(true);
  await expect(app.getButton(/^Last known balance/)).toBeVisible();
  await app.tapButton('Cancel');
  await server.releaseModel();
  await editor.applyFreeEdit('Frames', 'Taped Print');
  await captureScreen(app, 'editor-frames-offline');
  await context.setOffline(false);
  await expect(app.getButton('Apply Quiet Luxury for 0 credits')).toBeVisible();
  await captureScreen(app, 'editor-paid-result');
});
