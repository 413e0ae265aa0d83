import {onlineManager} from '@tanstack/react-query';
import {fireEventAsync, screen} from '@testing-library/react-native';
import {pressAndWaitForText} from '../support/printsTab';
import {pressButtons, selectTab} from '../support/renderApp';
import {BatchFixture} from '../workflows/batch/BatchFixture';
import {openCamera, takePhoto, waitForRunningCamera} from './cameraSupport';

describe('Done in multi-capture while another batch is running', () => {
  beforeEach(async () => {
    const fixture = await BatchFixture.create();
    await fixture.createBatch(2);
    // Offline, the items stay queued.
    onlineManager.setOnline(false);
    await fixture.runItems();
    await openCamera(fixture.context.services, 'Free tools');
    await waitForRunningCamera();
    await fireEventAsync.press(screen.getByRole('switch', {name: 'Roll'}));
    await takePhoto(fixture.context.services);
    await screen.findByText('Roll · 1');

    await pressAndWaitForText(['Done'], 'Your new shots are waiting in Prints.');
  });

  it('shows the running batch with its own items', async () => {
    expect(await screen.findByText('0 of 2 done')).toBeOnTheScreen();
  });

  it('keeps the capture as a draft', async () => {
    await pressButtons('Close', 'Close camera');
    await selectTab('Prints');

    expect(await screen.findAllByText('Unsaved edit')).toHaveLength(1);
  });
});
