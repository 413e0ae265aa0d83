import {createStore} from 'zustand';
import {DeviceError} from '../../src/services/DeviceError';

export const CAMERA_MODES = [
  'sample photo',
  'webcam',
  'prompt',
  'denied',
  'no camera',
  'slow start',
  'start fails',
  'capture fails',
] as const;

/** The simulated phone conditions that the dev menu sets and the stand-ins read. */
interface DeviceState {
  cameraMode: (typeof CAMERA_MODES)[number];
  galleryPermission: 'granted' | 'denied';
  storage: 'available' | 'full';
  lastSystemCall: string;
}

export const deviceState = createStore<DeviceState>(() => ({
  cameraMode: 'sample photo',
  galleryPermission: 'granted',
  storage: 'available',
  lastSystemCall: 'none',
}));

export function recordSystemCall(lastSystemCall: string): void {
  deviceState.setState({lastSystemCall});
}

/** Also simulates the return from the system's settings, on which the app checks the camera again. */
export function setCameraMode(cameraMode: DeviceState['cameraMode']): void {
  deviceState.setState({cameraMode});
  window.dispatchEvent(new Event('visibilitychange'));
}

export function assertGalleryAllowed(): void {
  if (deviceState.getState().galleryPermission === 'denied') {
    throw new DeviceError('gallery_permission_denied', 'galleryPermission is denied');
  }
}

export function assertStorageAvailable(): void {
  if (deviceState.getState().storage === 'full') {
    throw new DeviceError('storage_full', 'storage is full');
  }
}
