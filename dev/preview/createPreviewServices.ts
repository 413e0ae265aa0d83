import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {Root} from 'react-dom/client';
import {version} from '../../package.json';
import type {KeyValueStorage} from '../../src/services/KeyValueStorage';
import type {Services} from '../../src/services/Services';
import type {NetworkStatus} from '../../src/services/system';
import {FakeBilling} from '../FakeBilling';
import {PlaceholderAdBanner} from '../PlaceholderAdBanner';
import {loadBrowserFileStorage} from './browserFileStorage';
import {previewCamera} from './camera/previewCamera';
import {canvasImageResizer} from './canvasImageResizer';
import {CssLinearGradient} from './CssLinearGradient';
import {assertGalleryAllowed, assertStorageAvailable, recordSystemCall} from './deviceState';
import {htmlViewCapture} from './htmlViewCapture';
import {PhoneSafeAreaProvider} from './PhoneSafeAreaProvider';
import {PreviewDatePicker} from './PreviewDatePicker';
import {createSamplePhotoPicker} from './samplePhotoPicker';
import {createWebGlPictureEncoder} from './webGlPictureEncoder';

export interface PreviewServices extends Services {
  billing: FakeBilling;
}

const browserNetworkStatus: NetworkStatus = {
  subscribe(listener) {
    const controller = new AbortController();
    window.addEventListener('online', () => listener(true), {signal: controller.signal});
    window.addEventListener('offline', () => listener(false), {signal: controller.signal});
    listener(navigator.onLine);
    return () => controller.abort();
  },
};

/** Refuses writes while the dev menu says that storage is full. */
function addStorageLimit(storage: KeyValueStorage): KeyValueStorage {
  return {
    getItem: key => storage.getItem(key),
    getMany: keys => storage.getMany(keys),
    getAllKeys: () => storage.getAllKeys(),
    async setItem(key, value) {
      assertStorageAvailable();
      await storage.setItem(key, value);
    },
    removeItem: key => storage.removeItem(key),
    removeMany: keys => storage.removeMany(keys),
  };
}

function downloadImage(uri: string, fileName: string): void {
  Object.assign(document.createElement('a'), {href: uri, download: fileName}).click();
}

export async function createPreviewServices(photoPickerRoot: Root): Promise<PreviewServices> {
  const keyValueStorage = createAsyncStorage('safelight');
  return {
    apiBaseUrl: `${location.origin}/api`,
    appVersion: version,
    sendRequest: request => fetch(request),
    billing: new FakeBilling(keyValueStorage),
    camera: previewCamera,
    fileStorage: await loadBrowserFileStorage(),
    gallery: {
      async saveImage(uri) {
        assertGalleryAllowed();
        downloadImage(uri, 'safelight-gallery.jpg');
      },
    },
    haptics: {playEffect: effect => recordSystemCall(`haptic ${effect}`)},
    imageResizer: canvasImageResizer,
    keyValueStorage: addStorageLimit(keyValueStorage),
    logger: {logError: error => console.error(error)},
    networkStatus: browserNetworkStatus,
    photoPicker: createSamplePhotoPicker(photoPickerRoot),
    pictureEncoder: createWebGlPictureEncoder(),
    shareSheet: {
      shareImages: async uris => uris.forEach(uri => downloadImage(uri, 'safelight-share.jpg')),
    },
    systemSettings: {openAppSettings: async () => recordSystemCall('open settings')},
    viewCapture: htmlViewCapture,
    AdBanner: PlaceholderAdBanner,
    DatePicker: PreviewDatePicker,
    LinearGradient: CssLinearGradient,
    SafeAreaProvider: PhoneSafeAreaProvider,
  };
}
