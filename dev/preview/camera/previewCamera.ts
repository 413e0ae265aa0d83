import type {Camera, CameraDevice} from '../../../src/services/Camera';
import {deviceState} from '../deviceState';
import {PreviewViewfinder} from './PreviewViewfinder';

const BACK_DEVICE: CameraDevice = {position: 'back', hasFlash: true, canFocus: true, maxZoom: 6};
const FRONT_DEVICE: CameraDevice = {position: 'front', hasFlash: false, canFocus: true, maxZoom: 3};

export const previewCamera: Camera = {
  getPermission() {
    const {cameraMode} = deviceState.getState();
    if (cameraMode === 'prompt') {
      return 'undetermined';
    }
    return cameraMode === 'denied' ? 'denied' : 'granted';
  },

  /** The next camera mode that is chosen in the dev menu answers the prompt. */
  requestPermission: () =>
    new Promise(resolve => {
      const unsubscribe = deviceState.subscribe(({cameraMode}) => {
        if (cameraMode !== 'prompt') {
          unsubscribe();
          resolve();
        }
      });
    }),

  async listDevices() {
    return deviceState.getState().cameraMode === 'no camera' ? [] : [BACK_DEVICE, FRONT_DEVICE];
  },

  Viewfinder: PreviewViewfinder,
};
