import {createFilter} from '../../src/project/colorParams';
import {createFrame} from '../../src/project/frameParams';
import type {AppDriver} from '../support/AppDriver';
import {captureScreen, OTHER_VIEWPORTS, SMALL_VIEWPORT} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';
import {PrintsDriver, type SampleProject} from '../support/PrintsDriver';
import {createSavedProject, seedStorage, serializeProjects} from '../support/seedProjects';

const SAMPLES: SampleProject[] = [
  {photoName: 'coffee', isDraft: true},
  {
    photoName: 'portrait',
    edits: {
      filter: createFilter('golden-hour'),
      frame: createFrame('instant-film', 'light-leak', 'date-stamp'),
    },
  },
  {photoName: 'street', edits: {aestheticId: '35mm-golden-hour', frame: createFrame('film-strip')}},
  {
    photoName: 'skyline',
    edits: {aestheticId: 'paparazzi-night-out', frame: createFrame('slide-mount')},
    ageDays: 1,
  },
  {
    photoName: 'dogs',
    edits: {
      filter: {filterId: 'vintage', strength: 100, grain: 0, isGrainCustom: false},
      frame: createFrame('deckle-edge'),
    },
    ageDays: 5,
  },
  {photoName: 'dandelion', edits: {aestheticId: 'summer-instant'}, ageDays: 6},
];

async function waitForThumbnails(app: AppDriver, thumbnailCount: number): Promise<void> {
  await expect(app.root.getByTestId('thumbnail')).toHaveCount(thumbnailCount);
}

test('Prints tab', async ({app, page}) => {
  await new PrintsDriver(app).seedProjects(...SAMPLES);
  await waitForThumbnails(app, SAMPLES.length);
  await captureScreen(app, 'prints');
  await app.tapButton('Actions for 35mm Golden Hour');
  await captureScreen(app, 'prints-actions');
  await app.tapButton('Delete');
  await captureScreen(app, 'prints-delete');
  await app.tapButton('Keep it');
  await page.emulateMedia({colorScheme: 'dark'});
  await captureScreen(app, 'prints-dark');
  await page.emulateMedia({colorScheme: 'light'});
  for (const viewport of OTHER_VIEWPORTS) {
    await page.setViewportSize(viewport);
    await captureScreen(app, 'prints');
  }
});

test('Prints tab when empty', async ({app, page}) => {
  await app.selectTabs('Prints');
  await captureScreen(app, 'prints-empty');
  await page.emulateMedia({colorScheme: 'dark'});
  await page.setViewportSize(SMALL_VIEWPORT);
  await captureScreen(app, 'prints-empty-dark');
});

test('Prints tab while loading, and with many drafts and unreadable projects', async ({
  app,
  page,
}) => {
  const drafts = ['coffee', 'dogs', 'street'].map(photoName => ({photoName, isDraft: true}));
  await new PrintsDriver(app).seedProjects(...drafts);
  // The app logs the error of the unreadable record.
  page.removeAllListeners('console');
  const projectWithoutFile = createSavedProject({width: 4, height: 3}, {frame: createFrame('vhs')});
  await seedStorage(app, {
    valueByKey: {...serializeProjects([projectWithoutFile]), 'project:0': '{'},
    base64ByPath: {},
  });
  await waitForThumbnails(app, 2);
  await captureScreen(app, 'prints-unreadable');
  await app.tapButton('VHS. Photo file missing');
  await captureScreen(app, 'prints-unreadable-actions');

  await app.launch();
  // A storage read that never completes.
  await page.evaluate(() =>
    Object.assign(IDBObjectStore.prototype, {get: () => new Promise(() => {})}),
  );
  await app.selectTabs('Prints');
  await captureScreen(app, 'prints-loading');
});
