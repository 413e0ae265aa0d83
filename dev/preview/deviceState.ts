import {createStore} from 'zustand';
import {DeviceError} from '../../src/services/DeviceError';

/** The simulated phone conditions that the dev menu sets and the stand-ins read. */
interface DeviceState {
  galleryPermission: 'granted' | 'denied';
  storage: 'available' | 'full';
  lastSystemCall: string;
}

export const deviceState = createStore<DeviceState>(() => ({
  galleryPermission: 'granted',
  storage: 'available',
  lastSystemCall: 'none',
}));

export function recordSystemCall(lastSystemCall: string): void {
  deviceState.setState({lastSystemCall});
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
