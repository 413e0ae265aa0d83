import {act, screen} from '@testing-library/react-native';
import type {CameraPermission} from '../../src/services/Camera';
import {pressButton} from '../support/renderApp';
import {createTestServices, type TestServices} from '../support/testServices';
import {openCamera, openRunningCamera, setAppActive, waitForRunningCamera} from './cameraSupport';

function createServicesWithPermission(permission: CameraPermission): TestServices {
  const services = createTestServices();
  services.camera.permission = permission;
  return services;
}

it('explains the request while the system prompt is open', async () => {
  const services = createServicesWithPermission('undetermined');
  services.camera.requestPermission.mockReturnValue(new Promise(() => {}));

  await openCamera(services);

  expect(await screen.findByText('Allow the camera')).toBeOnTheScreen();
});

it('starts the camera when the prompt is accepted', async () => {
  const services = createServicesWithPermission('undetermined');
  services.camera.requestPermission.mockImplementation(async () => {
    services.camera.permission = 'granted';
  });

  await openCamera(services);
  await waitForRunningCamera();

  expect(services.camera.viewfinderProps?.isActive).toBe(true);
});

it('does not prompt again after a refusal that Android reports as undetermined', async () => {
  const services = createServicesWithPermission('undetermined');
  await openCamera(services);
  await screen.findByText('Camera access is off');

  await setAppActive(false);
  await setAppActive(true);

  expect(services.camera.requestPermission).toHaveBeenCalledTimes(1);
});

it('starts the camera on return from the settings with the permission granted', async () => {
  const services = createServicesWithPermission('denied');
  await openCamera(services);
  await pressButton('Open settings');

  await setAppActive(false);
  services.camera.permission = 'granted';
  await setAppActive(true);
  await waitForRunningCamera();

  expect(screen.queryByText('Camera access is off')).toBeNull();
});

it('offers the library when the permission is denied', async () => {
  const services = createServicesWithPermission('denied');
  services.photoPicker.pickPhotos.mockResolvedValue([]);
  await openCamera(services);

  await pressButton('Choose from library');

  expect(services.photoPicker.pickPhotos).toHaveBeenCalledWith(1);
});

it('offers the library when the phone has no camera', async () => {
  const services = createTestServices();
  services.camera.listDevices.mockResolvedValue([]);

  await openCamera(services);

  expect(await screen.findByText('No supported camera')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Choose from library'})).toBeEnabled();
});

it('disables the shutter while the camera starts', async () => {
  const services = createTestServices();
  services.camera.canStart = false;

  await openCamera(services);
  await screen.findByRole('switch', {name: 'Flash'});

  expect(screen.getByRole('progressbar', {name: 'Starting the camera'})).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Take photo'})).toBeDisabled();
});

it('restarts a failed camera on "Retry"', async () => {
  const {camera} = await openRunningCamera();
  await act(async () => camera.viewfinderProps?.onError(new Error('camera in use')));

  await pressButton('Retry');
  await waitForRunningCamera();

  expect(camera.viewfinderProps?.isActive).toBe(true);
});

it('runs the camera only while the app is in the foreground', async () => {
  const {camera} = await openRunningCamera();

  await setAppActive(false);
  expect(camera.viewfinderProps?.isActive).toBe(false);

  await setAppActive(true);
  expect(camera.viewfinderProps?.isActive).toBe(true);
});

it('releases the camera when the screen closes', async () => {
  const {camera} = await openRunningCamera();

  await pressButton('Close camera');

  expect(camera.viewfinderProps).toBeNull();
});
