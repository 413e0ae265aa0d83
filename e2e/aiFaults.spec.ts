import {expect, test} from './support/fixtures';
import {createPlainPhoto} from './support/images';

const JOBS_URL = '**/api/ai/jobs';
const RESULT_URL = '**/api/ai/jobs/*/result';

let originalHash: string;

test.beforeEach(async ({app, editor}) => {
  await app.buyCredits(20);
  await editor.grantConsentInMe();
  await app.openEditor(await createPlainPhoto(600, 400, 'teal'));
  originalHash = await editor.getCanvasHash();
});

test('a result reaches its project after a reload during the job', async ({
  app,
  editor,
  server,
}) => {
  await server.queueModelOutcomes('hang');
  await editor.applyAiEdit('Aesthetics', 'Movie Still');
  await server.waitForModelRequests(1);

  await app.launch();
  await app.selectTabs('Prints');
  await app.root.getByTestId('draft-row').click();
  await expect(app.getText('Developing your photo')).toBeVisible();
  await server.releaseModel();

  await editor.waitForAiResult();
  await editor.waitForCanvasChange(originalHash);
  await app.expectBalance(18);
  expect(await server.getModelRequestCount()).toBe(1);
});

test('cancelling a job that hangs returns its credits', async ({app, editor, server}) => {
  await server.queueModelOutcomes('hang');
  await editor.applyAiEdit('Aesthetics', 'Movie Still');
  await server.waitForModelRequests(1);
  await app.expectBalance(18);

  await app.tapButton(/^Cancel/);

  await app.expectBalance(20);
  await app.dismissToast();
  await app.tapButton('Remove Movie Still');
  await editor.expectCanvasHash(originalHash);
});

test('a refusal is explained and refunded', async ({app, editor, server}) => {
  await server.queueModelOutcomes('refused');

  await editor.applyAiEdit('Aesthetics', 'Movie Still');

  await expect(app.getText("This edit couldn't be made for this photo")).toBeVisible();
  await editor.expectCanvasHash(originalHash);
  await app.expectBalance(20);
});

test.describe('on a connection that drops', () => {
  test.use({allowsFailedRequests: true});

  test('a lost response to job creation charges once', async ({app, editor, page, server}) => {
    // The browser's own request reaches the server, and fails once the server has answered.
    const session = await page.context().newCDPSession(page);
    await session.send('Fetch.enable', {
      patterns: [{urlPattern: JOBS_URL, requestStage: 'Response'}],
    });
    const statusCodes: (number | undefined)[] = [];
    session.on('Fetch.requestPaused', async ({requestId, responseStatusCode}) => {
      statusCodes.push(responseStatusCode);
      await session.send('Fetch.failRequest', {requestId, errorReason: 'ConnectionReset'});
    });

    await editor.applyAiEdit('Aesthetics', 'Movie Still');

    await editor.waitForAiResult();
    await editor.waitForCanvasChange(originalHash);
    await app.expectBalance(18);
    expect(statusCodes).toEqual([202]);
    expect(await server.getModelRequestCount()).toBe(1);
  });

  test('Retry after a failed download costs nothing', async ({app, editor, page, server}) => {
    // The second download waits for the tap, so that the background retry cannot finish first.
    await page.route(
      RESULT_URL,
      async route => {
        await expect(app.getButton('Retry')).toBeHidden();
        await route.continue();
      },
      {times: 1},
    );
    await page.route(RESULT_URL, route => route.abort(), {times: 1});
    await editor.applyAiEdit('Aesthetics', 'Movie Still');
    await expect(app.getText("Your result is ready, but didn't download")).toBeVisible();

    await app.tapButton('Retry');

    await editor.waitForAiResult();
    await editor.waitForCanvasChange(originalHash);
    await app.expectBalance(18);
    expect(await server.getModelRequestCount()).toBe(1);
  });
});

test('a cancellation after the model has answered returns the credits', async ({
  app,
  editor,
  page,
  server,
}) => {
  // The poll has no response, so the app never learns of the result.
  await page.route('**/api/ai/jobs/*', () => {});
  await editor.applyAiEdit('Aesthetics', 'Movie Still');
  await server.waitForModelRequests(1);

  await app.expectBalance(18);

  await app.tapButton('Cancel');

  await app.expectBalance(20);
  await expect(app.getButton('Undo')).toBeDisabled();
});
