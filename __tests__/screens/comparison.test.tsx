import {screen, waitFor} from '@testing-library/react-native';
import {DeviceError} from '../../src/services/DeviceError';
import {createQuadrantJpeg} from '../support/photoFiles';
import {pressAndWaitForText} from '../support/printsTab';
import {pressButton, pressButtons} from '../support/renderApp';
import {fireLayout, renderEditor} from '../support/renderEditor';
import type {TestServices} from '../support/testServices';

let services: TestServices;
let cardUri: string;

beforeEach(async () => {
  services = await renderEditor();
  cardUri = services.fileStorage.createTemporaryFile(await createQuadrantJpeg());
  services.viewCapture.captureView.mockResolvedValue(cardUri);
  await pressButtons('Sepia', 'Save', /Share before and after/);
  await fireLayout(await screen.findByTestId('card-area'), 320, 400);
  await screen.findByRole('img', {name: 'Before and after'});
});

it('shares the captured card', async () => {
  await pressButton('Share');

  await waitFor(() => expect(services.shareSheet.shareImages).toHaveBeenCalledWith([cardUri]));
});

it('saves the captured card to the gallery', async () => {
  await pressAndWaitForText(['Save to gallery'], 'Saved to your gallery');

  expect(services.gallery.saveImage).toHaveBeenLastCalledWith(cardUri);
});

it('deletes the capture when the gallery refuses it', async () => {
  services.gallery.saveImage.mockRejectedValue(new DeviceError('storage_full', 'no space'));

  await pressAndWaitForText(['Save to gallery'], 'Your storage is full');

  expect(services.fileStorage.temporaryFileByUri.has(cardUri)).toBe(false);
});
