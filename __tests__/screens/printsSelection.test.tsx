import {fireEventAsync, screen, waitFor} from '@testing-library/react-native';
import {TAB_ROLE} from '../../src/components/tabRole';
import {DeviceError} from '../../src/services/DeviceError';
import {createWarmthEdit, SEPIA_EDIT} from '../support/edits';
import {createDeferred} from '../support/faults';
import {
  installNoonClock,
  listCellLabels,
  pressAndWaitForText,
  renderPrintsTab,
} from '../support/printsTab';
import {pressButton} from '../support/renderApp';
import {createTestContext, type TestContext} from '../support/testContext';
import {createSavedProject} from '../support/testProjects';

let context: TestContext;
let sepiaId: string;

installNoonClock();
beforeEach(async () => {
  context = await createTestContext();
  await createSavedProject(context, createWarmthEdit(40));
  await createSavedProject(context);
  sepiaId = await createSavedProject(context, SEPIA_EDIT);
  await renderPrintsTab(context.services);
  await pressButton('Select');
  await toggleCell(0);
  await toggleCell(1);
});

async function toggleCell(index: number): Promise<void> {
  await fireEventAsync.press((await screen.findAllByRole('checkbox'))[index]!);
}

it('deselects a print on its second tap', async () => {
  await toggleCell(0);

  expect(screen.getByRole('heading', {name: '1 selected'})).toBeOnTheScreen();
});

it('hides the tab bar until Cancel', async () => {
  expect(screen.queryByRole(TAB_ROLE, {name: 'Me'})).toBeNull();

  await pressButton('Cancel');

  expect(screen.getByRole(TAB_ROLE, {name: 'Me'})).toBeOnTheScreen();
});

it('shares the selected prints in one call', async () => {
  const {shareImages} = context.services.shareSheet;

  await pressButton('Share');
  await pressButton('Share 2 photos');

  await waitFor(() => expect(shareImages).toHaveBeenCalledTimes(1));
  expect(shareImages.mock.lastCall?.[0]).toHaveLength(2);
});

it('names the print that could not be shared, and its reason', async () => {
  const {sourceUri} = await context.stores.projects.getProject(sepiaId);
  await context.services.fileStorage.deletePath(sourceUri);

  await pressAndWaitForText(['Share', 'Share 2 photos'], "1 of 2 prints wasn't shared");

  expect(screen.getByText('The photo file is missing')).toBeOnTheScreen();
});

it('writes each selected print to the gallery', async () => {
  await pressAndWaitForText(['Save'], '2 prints saved to your gallery');

  expect(context.services.gallery.saveImage).toHaveBeenCalledTimes(2);
});

it('shows the progress of a save', async () => {
  const write = createDeferred();
  context.services.gallery.saveImage.mockResolvedValueOnce().mockReturnValueOnce(write.promise);

  await pressButton('Save');

  expect(await screen.findByText('Saving 2 of 2')).toBeOnTheScreen();
  write.resolve();
  await screen.findByText('2 prints saved to your gallery');
});

it('names the print that was not saved, with its cause', async () => {
  await context.services.fileStorage.deletePath(`projects/${sepiaId}/source.jpg`);

  await pressAndWaitForText(['Save'], "1 of 2 prints wasn't saved");

  expect(screen.getByText('The photo file is missing')).toBeOnTheScreen();
});

it('repeats only the failed prints on Retry', async () => {
  const {saveImage} = context.services.gallery;
  saveImage.mockRejectedValueOnce(new DeviceError('gallery_permission_denied', 'denied'));
  await pressAndWaitForText(['Save'], 'Open settings');

  await pressAndWaitForText(['Retry'], '1 print saved to your gallery');

  expect(saveImage).toHaveBeenCalledTimes(3);
});

it('deletes the selected prints after the confirmation', async () => {
  await pressAndWaitForText(['Delete', 'Delete 2 prints'], '2 prints deleted');

  expect(await listCellLabels()).toEqual(['Print. Today']);
});
