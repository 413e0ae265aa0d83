import {createFilter} from '../../src/project/colorParams';
import {createFrame} from '../../src/project/frameParams';
import type {AppDriver} from '../support/AppDriver';
import {captureScreen, DEFAULT_VIEWPORT, SMALL_VIEWPORT} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';
import {createSamplePhoto, PrintsDriver} from '../support/PrintsDriver';

async function savePreset(app: AppDriver, projectTitle: string, name: string): Promise<void> {
  await app.tapButton(`Actions for ${projectTitle}`);
  await app.tapButton('Save this look');
  await app.page.getByRole('textbox', {name: 'Name'}).fill(name);
  await captureScreen(app, 'look-save');
  await app.tapButton('Save look');
  await expect(app.getText('Added to My looks')).toBeVisible();
  await app.dismissToast();
}

async function showSavedPresets(app: AppDriver): Promise<void> {
  await app.selectTabs('Re-shoot');
  await app.root
    .getByRole('heading', {name: 'My looks'})
    .evaluate(heading => heading.scrollIntoView());
}

for (const [viewport, colorScheme] of [
  [DEFAULT_VIEWPORT, 'light'],
  [SMALL_VIEWPORT, 'dark'],
] as const) {
  test(`My looks at width ${viewport.width}`, async ({app, page}) => {
    await page.setViewportSize(viewport);
    await page.emulateMedia({colorScheme});
    await new PrintsDriver(app).seedProjects(
      {
        photoName: 'portrait',
        edits: {
          filter: createFilter('vintage'),
          frame: createFrame('instant-film', 'light-leak', 'date-stamp'),
        },
      },
      {photoName: 'street', edits: {aestheticId: 'movie-still'}},
    );
    await showSavedPresets(app);
    await captureScreen(app, 'looks-empty');
    await app.selectTabs('Prints');
    await savePreset(app, 'Movie Still', 'Rainy nights in Kyoto 26');
    await savePreset(app, 'Vintage', 'Lisbon');
    await showSavedPresets(app);
    await captureScreen(app, 'looks');

    await app.tapButton('Actions for the look Lisbon');
    await captureScreen(app, 'look-actions');
    await app.tapButton('Rename');
    await page.getByRole('textbox', {name: 'Name'}).fill('  ');
    await app.tapButton('Save name');
    await expect(page.getByText(/^Give this look a name/)).toBeVisible();
    await captureScreen(app, 'look-rename-error');
    await app.tapButton('Cancel');

    await app.tapButton('Lisbon. Free');
    await captureScreen(app, 'look-source');
    await app.tapButton('Library');
    await app.choosePhoto(await createSamplePhoto('coffee'));
    await expect(app.getButton('My look Lisbon').locator('img')).toBeAttached();
    await captureScreen(app, 'editor-my-looks');

    await app.tapButton('Save');
    await app.tapButton(/^Save this look/);
    await page.getByRole('textbox', {name: 'Name'}).fill('Porto');
    await app.tapButton('Save look');
    await expect(app.getText('In My looks as “Porto”')).toBeVisible();
    await captureScreen(app, 'look-saved');
  });
}
