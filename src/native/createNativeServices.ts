import {Linking} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import type {Services} from '../services/Services';
import {createBilling} from './billing';
import {createCamera} from './camera/camera';
import {createAdBanner} from './createAdBanner';
import {DatePicker} from './DatePicker';
import {fileStorage} from './fileStorage';
import {gallery} from './gallery';
import {haptics} from './haptics';
import {imageResizer} from './imageResizer';
import {createKeyValueStorage} from './keyValueStorage';
import {LinearGradient} from './LinearGradient';
import {createNetworkStatus} from './networkStatus';
import {photoPicker} from './photoPicker';
import {createPictureEncoder} from './pictureEncoder';
import {shareSheet} from './shareSheet';
import NativeAppConfig from './specs/NativeAppConfig';
import {viewCapture} from './viewCapture';

export function createNativeServices(): Services {
  const {apiBaseUrl, adTagUrl, appVersion} = NativeAppConfig.getConfig();
  const keyValueStorage = createKeyValueStorage();
  const logger: Services['logger'] = {logError: error => console.error(error)};
  return {
    apiBaseUrl: apiBaseUrl.replace(/\/$/, ''),
    appVersion,
    sendRequest: request => fetch(request),
    billing: createBilling({keyValueStorage, logger}),
    camera: createCamera(logger),
    fileStorage,
    gallery,
    haptics,
    imageResizer,
    keyValueStorage,
    logger,
    networkStatus: createNetworkStatus(),
    photoPicker,
    pictureEncoder: createPictureEncoder(),
    shareSheet,
    systemSettings: {openAppSettings: () => Linking.openSettings()},
    viewCapture,
    AdBanner: createAdBanner(adTagUrl),
    DatePicker,
    LinearGradient,
    SafeAreaProvider,
  };
}
