import {onlineManager} from '@tanstack/react-query';
import {screen} from '@testing-library/react-native';
import {TAB_ROLE} from '../../src/components/tabRole';
import {DeviceError} from '../../src/services/DeviceError';
import {createSourcePhoto} from '../support/photoFiles';
import {pressButton, renderApp} from '../support/renderApp';
import {createTestServices} from '../support/testServices';

it('shows "Unsupported image" for a text file', async () => {
  const services = await renderApp();
  const textFile = await createSourcePhoto(services, Buffer.from('not an image'));
  services.photoPicker.pickPhotos.mockResolvedValue([textFile]);

  await pressButton('Free tools');
  await pressButton('Library');

  expect(await screen.findByText('Unsupported image')).toBeOnTheScreen();
});

it('offers the system settings when the library permission is denied', async () => {
  const {photoPicker, systemSettings} = await renderApp();
  photoPicker.pickPhotos.mockRejectedValue(new DeviceError('library_permission_denied', 'denied'));

  await pressButton('Free tools');
  await pressButton('Library');
  await pressButton('Open settings');

  expect(systemSettings.openAppSettings).toHaveBeenCalledTimes(1);
});

it('marks the cached balance as stale after an offline launch', async () => {
  const services = createTestServices();
  services.server.balance = 18;
  await renderApp(services);
  await screen.findByLabelText('Balance: 18 credits');
  await screen.unmountAsync();
  onlineManager.setOnline(false);

  await renderApp(createTestServices(services));

  expect(screen.getByLabelText('Last known balance: 18 credits')).toBeOnTheScreen();
});

it('hides the screen behind an open sheet from screen readers', async () => {
  await renderApp();

  await pressButton('Free tools');

  expect(screen.queryByRole(TAB_ROLE, {name: 'Prints'})).toBeNull();
});

it('exposes the screen to screen readers again when the sheet closes', async () => {
  await renderApp();
  await pressButton('Free tools');

  await pressButton('Close');

  expect(screen.getByRole(TAB_ROLE, {name: 'Prints'})).toBeOnTheScreen();
});
