import type {AppDriver} from './support/AppDriver';
import type {EditorDriver} from './support/EditorDriver';
import {describeEntryPoints} from './support/entryPoints';
import {expect, test} from './support/fixtures';
import {createSamplePhoto} from './support/PrintsDriver';
import {getPointIn, tapTwice} from './support/touch';

const photo = createSamplePhoto('portrait');

describeEntryPoints(() => {
  /** Returns the hash of the canvas without the preview of a queued aesthetic. */
  async function openEditor(app: AppDriver, editor: EditorDriver): Promise<string> {
    await app.openEditor(await photo);
    await app.selectTabs('Finish');
    return editor.getCanvasHash();
  }

  test('acceptance 4: Allow on the consent screen runs the tapped edit for 2 credits', async ({
    app,
    editor,
    server,
  }) => {
    await app.buyCredits(20);
    await openEditor(app, editor);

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
      await openEditor(app, editor);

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
      const originalHash = await openEditor(app, editor);
      await server.queueModelOutcomes('error');

      await editor.applyAiEdit('Portrait', 'Hair');

      await expect(app.getText("That edit didn't work")).toBeVisible();
      await editor.expectCanvasHash(originalHash);
      await app.expectBalance(20);
    });

    test('acceptance 7: undoing an AI result restores the image and refunds nothing', async ({
      app,
      editor,
    }) => {
      await app.buyCredits(20);
      const originalHash = await openEditor(app, editor);
      await editor.applyAiEdit('Aesthetics', 'Euphoria Neon');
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
      await openEditor(app, editor);

      await editor.tapAiEdit('Scene', 'Sky');

      await expect(app.getText('Send this photo to AI?')).toBeVisible();
    });
  });
});

test('a double tap on Allow with no credits buys nothing', async ({app, editor, page}) => {
  await app.openEditor(await photo);
  await editor.tapAiEdit('Scene', 'Enhance');
  await expect(app.getButton('Allow')).toBeEnabled();
  const point = await getPointIn(app.getButton('Allow'));

  await tapTwice(page, point, () => expect(app.getButton(/^Buy \d+ credits/)).toBeEnabled());

  await app.tapButton('Close');
  await app.expectBalance(0);
});
