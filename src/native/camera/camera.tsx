import {Platform} from 'react-native';
import {
  getDefaultCameraDevice,
  type PermissionStatus,
  VisionCamera,
} from 'react-native-vision-camera';
import type {Camera, CameraDevice, CameraPermission} from '../../services/Camera';
import type {Logger} from '../../services/system';
import {Viewfinder} from './Viewfinder';

const PERMISSION_BY_STATUS: Record<PermissionStatus, CameraPermission> = {
  'not-determined': 'undetermined',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
};

/** Skia draws frames from hardware buffers, which vision-camera has only from Android 9. */
const MIN_ANDROID_API_LEVEL = 28;

async function findDevice(position: CameraDevice['position']): Promise<CameraDevice | null> {
  const device = await getDefaultCameraDevice(position);
  if (!device) {
    return null;
  }
  const {hasFlash, supportsFocusMetering, maxZoom} = device;
  return {position, hasFlash, canFocus: supportsFocusMetering, maxZoom: Math.max(maxZoom, 1)};
}

export function createCamera(logger: Logger): Camera {
  return {
    getPermission: () => PERMISSION_BY_STATUS[VisionCamera.cameraPermissionStatus],
    async requestPermission() {
      await VisionCamera.requestCameraPermission();
    },
    async listDevices() {
      if (Platform.OS === 'android' && Platform.Version < MIN_ANDROID_API_LEVEL) {
        return [];
      }
      const devices = await Promise.all([findDevice('back'), findDevice('front')]);
      return devices.filter(device => device !== null);
    },
    Viewfinder: props => <Viewfinder {...props} logger={logger} />,
  };
}
