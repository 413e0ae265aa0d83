import {createFrame} from '../../src/project/frameParams';
import {createOp} from '../../src/project/op';
import type {Project} from '../../src/project/project';
import {captureScreen, DEFAULT_VIEWPORT, SMALL_VIEWPORT} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';
import {PrintsDriver, type SampleProject} from '../support/PrintsDriver';
import {tapOnce} from '../support/tapOnce';

const INSTANT_FILM = {frame: createFrame('instant-film')};

function addUnsavedEdit(project: Project): Project {
  const params = {exposure: 0, warmth: 40, contrast: 0, saturation: 0};
  return {...project, ops: [createOp({kind: 'adjust', params})]};
}

function markResultsNew(project: Project): Project {
  return {...project, aiResults: project.aiResults.map(result => ({...result, isNew: true}))};
}

function addFailure(project: Project): Project {
  const edit = {editId: 'enhance', variantId: null} as const;
  return {...project, jobFailure: {jobId: project.id, edit, errorCode: 'model_error'}};
}

const SAMPLES: SampleProject[] = [
  {photoName: 'portrait', edits: {aestheticId: 'summer-instant'}, update: addUnsavedEdit},
  {photoName: 'coffee', edits: INSTANT_FILM, update: addFailure},
  {
    photoName: 'dogs',
    edits: {...INSTANT_FILM, aestheticId: 'quiet-luxury'},
    ageDays: 1,
    update: markResultsNew,
  },
  {photoName: 'skyline', ageDays: 5},
  {photoName: 'dandelion', edits: INSTANT_FILM, ageDays: 6},
];

for (const viewport of [DEFAULT_VIEWPORT, SMALL_VIEWPORT]) {
  test.describe(`at ${viewport.width} × ${viewport.height}`, () => {
    test.use({viewport});

    test('Statuses in Prints', async ({app, editor, page, server}) => {
      await app.buyCredits(20);
      await editor.grantConsentInMe();
      await new PrintsDriver(app).seedProjects(...SAMPLES);
      await app.selectTabs('Re-shoot');
      await server.queueModelOutcomes('hang');
      await app.openEditor('Portrait', 'Movie Still');
      await app.tapButton(/^Apply/);
      await server.waitForModelRequests(1);
      await app.tapButton('Back');
      await app.selectTabs('Prints');
      await expect(app.getText(/^Developing/)).toBeVisible();
      await expect(app.root.getByTestId('thumbnail').nth(2)).toBeVisible();
      await captureScreen(app, 'prints-statuses');
      await app.tapButton(/^Actions for Summer Instant/);
      await captureScreen(app, 'prints-actions-unsaved');
      await app.tapButton(/Discard changes/);
      await captureScreen(app, 'prints-discard');
      await app.tapButton('Keep my edits');
      await server.releaseModel();
      await expect(app.getText(/^Developing/)).toBeHidden();
      await page.emulateMedia({colorScheme: 'dark'});
      await captureScreen(app, 'prints-statuses-dark');
      await tapOnce(app.getButton('Actions for Instant Film').first());
      await captureScreen(app, 'prints-actions-failure-dark');
    });

    test('A running job on a saved project', async ({app, editor, server}) => {
      await app.buyCredits(20);
      await editor.grantConsentInMe();
      await new PrintsDriver(app).seedProjects({photoName: 'coffee', edits: INSTANT_FILM});
      await server.queueModelOutcomes('hang');
      await app.tapButton('Instant Film. Today');
      await editor.applyAiEdit('Scene', 'Enhance');
      await server.waitForModelRequests(1);
      await app.tapButton('Back');
      await expect(app.getText(/^Developing/)).toBeVisible();
      await captureScreen(app, 'prints-developing');
    });

    test('Select in Prints', async ({app, page}) => {
      await new PrintsDriver(app).seedProjects(
        ...SAMPLES.map(sample => ({...sample, update: undefined})),
      );
      await expect(app.root.getByTestId('thumbnail').nth(3)).toBeVisible();
      await app.tapButton('Select');
      await captureScreen(app, 'prints-select-none');
      await tapOnce(app.root.getByRole('checkbox', {name: /^Summer Instant/}));
      await tapOnce(app.root.getByRole('checkbox', {name: 'Instant Film. Today'}));
      await captureScreen(app, 'prints-select');
      await app.tapButton('Delete');
      await captureScreen(app, 'prints-select-delete');
      await app.tapButton('Keep them');
      await app.setDevSetting('Gallery permission', 'denied');
      await app.tapButton('Save');
      await expect(app.getButton('Open settings')).toBeVisible();
      await captureScreen(app, 'prints-select-failures');
      await app.tapButton('Done');
      await page.emulateMedia({colorScheme: 'dark'});
      await captureScreen(app, 'prints-select-dark');
    });
  });
}
