import {screen, waitFor} from '@testing-library/react-native';
import {DeviceError} from '../../src/services/DeviceError';
import {pressButton, selectTab} from '../support/renderApp';
import {listStoredProjects, renderEditor} from '../support/renderEditor';
import {createTestServices} from '../support/testServices';

it('jumps to a step of the history', async () => {
  const services = await renderEditor();
  await pressButton('Sepia');
  await selectTab('Stickers');
  await pressButton('Heart');
  await pressButton('Daisy');
  await pressButton('History');

  await pressButton(/Added Heart/);

  expect(listStoredProjects(services)).toMatchObject([
    {
      ops: [{kind: 'filter'}, {params: {stickerId: 'heart'}}],
      redo: [{params: {stickerId: 'daisy'}}],
    },
  ]);
});

it('discards an import that the user leaves without editing', async () => {
  const services = await renderEditor();

  await pressButton('Back');

  await waitFor(() => expect(listStoredProjects(services)).toEqual([]));
});

it('offers the system settings when the gallery refuses the save', async () => {
  const {gallery, systemSettings} = await renderEditor();
  gallery.saveImage.mockRejectedValue(new DeviceError('gallery_permission_denied', 'denied'));
  await pressButton('Save');

  await pressButton('Open settings');

  expect(screen.getByText('Saved to Prints')).toBeOnTheScreen();
  expect(systemSettings.openAppSettings).toHaveBeenCalledTimes(1);
});

it('saves to the gallery from the Saved sheet once access is granted', async () => {
  const {gallery} = await renderEditor();
  gallery.saveImage.mockRejectedValueOnce(new DeviceError('gallery_permission_denied', 'denied'));
  await pressButton('Save');

  await pressButton('Save to gallery');

  expect(await screen.findByText('In your gallery and in Prints')).toBeOnTheScreen();
  expect(gallery.saveImage).toHaveBeenCalledTimes(2);
});

it('reports unstored edits on Save when their record could not be written', async () => {
  const {fileStorage, keyValueStorage} = await renderEditor();
  fileStorage.isFull = true;
  keyValueStorage.isFull = true;
  await pressButton('Sepia');

  await pressButton('Save');

  expect(await screen.findByText(/^Your latest edits aren't stored/)).toBeOnTheScreen();
});

it('reports no unstored edits when only a file could not be written', async () => {
  const {fileStorage} = await renderEditor();
  await pressButton('Sepia');
  fileStorage.isFull = true;

  await pressButton('Save');

  expect(await screen.findByText(/Your saved prints are safe/)).toBeOnTheScreen();
});

it('keeps an edit on screen on storage_full', async () => {
  const {keyValueStorage} = await renderEditor();
  keyValueStorage.isFull = true;

  await pressButton('Sepia');

  expect(await screen.findByText('Your storage is full')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Sepia'})).toBeSelected();
});

it('keeps the draft when a screen throws', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const LinearGradient = jest.fn(() => null);
  await renderEditor({...createTestServices(), LinearGradient});
  LinearGradient.mockImplementation(() => {
    throw new Error('render failed');
  });
  await pressButton('Sepia');
  LinearGradient.mockImplementation(() => null);

  await pressButton('Restart Safelight');
  await selectTab('Prints');

  expect(await screen.findByText('Unsaved edit')).toBeOnTheScreen();
  consoleError.mockRestore();
});
