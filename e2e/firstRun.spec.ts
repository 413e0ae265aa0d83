import {expect, test} from './support/fixtures';
import {getPixelSize} from './support/images';

test('acceptance 1: a fresh install has ten aesthetics, no projects and no credits', async ({
  app,
}) => {
  await expect(app.root.getByRole('list', {name: 'Looks'}).getByRole('button')).toHaveCount(10);
  await app.expectBalance(0);
  await app.selectTabs('Prints');
  await expect(app.getText('No prints yet')).toBeVisible();
});

test('a new user applies an aesthetic, saves, and reopens the project with its history', async ({
  app,
  editor,
}) => {
  await app.openEditor('Dandelion (15.9 MP)', 'Movie Still');
  await app.tapButton('Apply Movie Still for 2 credits');
  await app.tapButton('Allow');
  await app.tapButton(/^Buy \d+ credits/);
  await app.tapButton('Apply Movie Still for 2 credits');
  await editor.waitForAiResult();
  await editor.applyFreeEdit('Filters', 'Sepia');
  await editor.dragSlider('Warmth', 40);
  await app.tapButton('Undo');
  await app.tapButton('Redo');
  expect(await getPixelSize(await app.tapAndReceiveImage('Save'))).toEqual([2048, 1152]);

  await app.launch();
  await app.selectTabs('Prints');
  await app.root.getByTestId('project-cell').click();
  await app.tapButton('History');

  await expect(app.root.getByTestId('history-list')).toHaveText(
    /Warmth \+40Current.*Sepia.*Movie Still/,
  );
});
