import {focusManager} from '@tanstack/react-query';
import {act, screen} from '@testing-library/react-native';
import {createQuadrantJpeg, createSourcePhoto} from '../support/photoFiles';
import {pressButton, renderApp} from '../support/renderApp';
import {createTestServices, type TestServices} from '../support/testServices';

/** Opens the Camera through the button of the Re-shoot tab that is named `entryName`. */
export async function openCamera(
  services: TestServices,
  entryName: string | RegExp = /^Movie Still/,
): Promise<void> {
  await renderApp(services);
  await pressButton(entryName);
  await pressButton('Camera');
}

export async function waitForRunningCamera(): Promise<void> {
  await screen.findByRole('button', {name: 'Take photo', disabled: false});
}

export async function openRunningCamera(entryName?: string): Promise<TestServices> {
  const services = createTestServices();
  await openCamera(services, entryName);
  await waitForRunningCamera();
  return services;
}

export async function setAppActive(isActive: boolean): Promise<void> {
  await act(async () => focusManager.setFocused(isActive));
}

export async function takePhoto(services: TestServices): Promise<void> {
  const photo = await createSourcePhoto(services, await createQuadrantJpeg());
  services.camera.handle.capturePhoto.mockResolvedValue(photo);
  await pressButton('Take photo');
}
