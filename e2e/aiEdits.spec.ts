import {expect, test} from './support/fixtures';

test('acceptance 4: Allow on the consent screen runs the tapped edit for 2 credits', async ({
  app,
  editor,
  server,
}) => {
  await app.buyCredits(20);
  await app.openEditor();

  await editor.tapAiEdit('Aesthetics', 'Movie Still');
  await expect(app.getText('Send this photo to AI?')).toBeVisible();
  expect(await server.getModelRequestCount()).toBe(0);
  await app.tapButton('Allow');

  await editor.waitForAiResult();
  await app.expectBalance(18);
});

test.describe('with consent', () => {
  test.beforeEach(({editor}) => editor.grantConsentInMe());

  test('acceptance 5: with no credits, Enhance opens the store and creates no job', async ({
    app,
    editor,
    page,
  }) => {
    await app.openEditor();

    await editor.tapAiEdit('Scene', 'Enhance');

    await expect(app.getText('Enhance needs 1 credit.')).toBeVisible();
    expect((await page.requests()).filter(request => request.url().includes('/ai/jobs'))).toEqual(
      [],
    );
  });

  test('acceptance 6: a model error leaves the balance and the canvas unchanged', async ({
    app,
    editor,
    server,
  }) => {
    await app.buyCredits(20);
    await app.openEditor();
    const originalHash = await editor.getCanvasHash();
    await server.queueModelOutcomes('error');

    await editor.tapAiEdit('Portrait', 'Hair');

    await expect(app.getText("That edit didn't work")).toBeVisible();
    await app.tapButton('Dismiss');
    await editor.expectCanvasHash(originalHash);
    await app.expectBalance(20);
  });

  test('acceptance 7: undoing an AI result restores the image and refunds nothing', async ({
    app,
    editor,
  }) => {
    await app.buyCredits(20);
    await app.openEditor();
    const originalHash = await editor.getCanvasHash();
    await editor.tapAiEdit('Aesthetics', 'Euphoria Neon');
    await editor.waitForAiResult();
    await editor.waitForCanvasChange(originalHash);

    await app.tapButton('Undo');

    await editor.expectCanvasHash(originalHash);
    await app.expectBalance(18);
  });

  test('acceptance 8: after AI sharing is switched off, Sky asks for consent again', async ({
    app,
    editor,
  }) => {
    await app.selectTabs('Me');
    await app.root.getByRole('switch', {name: 'AI sharing', checked: true}).click();
    await app.selectTabs('Re-shoot');
    await app.openEditor();

    await editor.tapAiEdit('Scene', 'Sky');

    await expect(app.getText('Send this photo to AI?')).toBeVisible();
  });
});
