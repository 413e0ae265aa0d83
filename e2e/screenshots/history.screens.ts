import {appendOp, seekHistory} from '../../src/project/history';
import {createOp} from '../../src/project/op';
import {type Project, updateHistory} from '../../src/project/project';
import {captureScreen, DEFAULT_VIEWPORT, SMALL_VIEWPORT} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';
import {PrintsDriver} from '../support/PrintsDriver';

function addUndoneEdits(project: Project): Project {
  const ops = Array.from({length: 55}, (_value, index) =>
    createOp({
      kind: 'adjust',
      params: {exposure: 0, warmth: index + 1, contrast: 0, saturation: 0},
    }),
  );
  return updateHistory(project, history => seekHistory(ops.reduce(appendOp, history), 0));
}

/** The saved version shows the source photo, so the print still opens from Prints. */
function selectMissingResult(project: Project): Project {
  const path = 'missing.jpg';
  return {
    ...project,
    baseUri: path,
    baseState: {...project.baseState, resultPath: path},
    aiResults: project.aiResults.map(result => ({...result, path})),
  };
}

for (const viewport of [DEFAULT_VIEWPORT, SMALL_VIEWPORT]) {
  test.describe(`at ${viewport.width} × ${viewport.height}`, () => {
    test.use({viewport});

    test('History after the op cap, and Revert', async ({app}) => {
      await app.buyCredits(150);
      await new PrintsDriver(app).seedProjects({photoName: 'portrait', update: addUndoneEdits});
      await app.tapButton(/^Print\. /);
      await app.tapButton('History');
      await expect(app.getText('Earlier edits')).toBeInViewport();
      await captureScreen(app, 'editor-history-earlier');
      await app.tapButton(/Warmth \+7/);
      await captureScreen(app, 'editor-history-step');
      await app.tapButton('Revert');
      await captureScreen(app, 'editor-revert');
      await app.tapButton(/Revert to original/);
      await captureScreen(app, 'editor-revert-confirmation');
    });

    test('The Editor without its photo file', async ({app}) => {
      await new PrintsDriver(app).seedProjects({
        photoName: 'portrait',
        edits: {aestheticId: 'movie-still'},
        update: selectMissingResult,
      });
      await app.tapButton(/Unsaved changes$/);
      await expect(app.getText('The photo file is missing')).toBeVisible();
      await captureScreen(app, 'editor-file-missing');
    });

    test('The Editor of a deleted project', async ({app, page}) => {
      await app.openEditor();
      // Back discards the unedited import. Its first write waits until the user has reopened it.
      await page.evaluate(() =>
        Object.assign(IDBObjectStore.prototype, {
          put: () => new Promise(resolve => window.addEventListener('release', resolve)),
        }),
      );
      await app.tapButton('Back');
      await app.selectTabs('Prints');
      await app.tapButton(/^Unsaved edit/);
      await page.evaluate(() => window.dispatchEvent(new Event('release')));
      await expect(app.getText('This print was deleted')).toBeVisible();
      await captureScreen(app, 'editor-deleted');
    });
  });
}
