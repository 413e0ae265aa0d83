import {screen, waitFor} from '@testing-library/react-native';
import {createSourcePhotos} from '../support/photoFiles';
import {pressAndWaitForText, renderPrintsTab} from '../support/printsTab';
import type {TestContext} from '../support/testContext';

export const DUPLICATE_BUTTONS = [/^Actions for /, 'Duplicate look to other photos'];

/** Creates a batch from the only saved project, and waits for the review. */
export async function openReview({services}: TestContext, photoCount: number): Promise<void> {
  services.photoPicker.pickPhotos.mockResolvedValue(await createSourcePhotos(services, photoCount));
  await renderPrintsTab(services);
  await pressAndWaitForText(DUPLICATE_BUTTONS, /ready for this look$/);
  await waitFor(() => expect(screen.getAllByTestId('thumbnail')).toHaveLength(photoCount + 1));
}
