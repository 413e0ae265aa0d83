import {SafeAreaProvider} from 'react-native-safe-area-context';
import sharp from 'sharp';
import {encodeOnWasmSurface} from '../../dev/encodeOnWasmSurface';
import {FakeBilling} from '../../dev/FakeBilling';
import {PlaceholderAdBanner} from '../../dev/PlaceholderAdBanner';
import {DeviceError} from '../../src/services/DeviceError';
import type {ImageResizer} from '../../src/services/imaging';
import type {Services} from '../../src/services/Services';
import {FakeCamera} from './FakeCamera';
import {FakeServer} from './FakeServer';
import {MemoryFileStorage} from './MemoryFileStorage';
import {MemoryKeyValueStorage} from './MemoryKeyValueStorage';

type MockedServiceName =
  | 'gallery'
  | 'haptics'
  | 'logger'
  | 'photoPicker'
  | 'shareSheet'
  | 'systemSettings'
  | 'viewCapture';

/** The device starts online. A test goes offline with `onlineManager.setOnline(false)`. */
export type TestServices = Services & {[Name in MockedServiceName]: jest.Mocked<Services[Name]>} & {
  billing: FakeBilling;
  camera: FakeCamera;
  fileStorage: MemoryFileStorage;
  keyValueStorage: MemoryKeyValueStorage;
  server: FakeServer;
};

function createSharpResizer(fileStorage: MemoryFileStorage): ImageResizer {
  return {
    async resizeImage(source, maxEdgePx, quality) {
      const file = Buffer.from(fileStorage.getBytes(source.uri));
      try {
        const {data, info} = await sharp(file)
          .autoOrient()
          .resize(maxEdgePx, maxEdgePx, {fit: 'inside', withoutEnlargement: true})
          .flatten({background: 'white'})
          .jpeg({quality})
          .toBuffer({resolveWithObject: true});
        return {uri: fileStorage.createTemporaryFile(data), width: info.width, height: info.height};
      } catch (error) {
        throw new DeviceError('unsupported_image', String(error));
      }
    },
  };
}

/** With `previous`, the services are those of the same device after a kill: its storage is copied. */
export function createTestServices(previous?: TestServices): TestServices {
  const server = previous?.server ?? new FakeServer();
  const sendRequest = (request: Request): Promise<Response> => server.handleRequest(request);
  const fileStorage = new MemoryFileStorage(sendRequest, previous?.fileStorage.fileByPath);
  const keyValueStorage = new MemoryKeyValueStorage(previous?.keyValueStorage.valueByKey);
  return {
    apiBaseUrl: 'http://127.0.0.1',
    appVersion: '1.2.3',
    server,
    sendRequest,
    billing: new FakeBilling(keyValueStorage),
    camera: new FakeCamera(),
    fileStorage,
    gallery: {saveImage: jest.fn()},
    haptics: {playEffect: jest.fn()},
    imageResizer: createSharpResizer(fileStorage),
    keyValueStorage,
    logger: {logError: jest.fn()},
    networkStatus: {subscribe: () => () => {}},
    photoPicker: {pickPhotos: jest.fn()},
    pictureEncoder: {encodePicture: encodeOnWasmSurface},
    shareSheet: {shareImages: jest.fn()},
    systemSettings: {openAppSettings: jest.fn()},
    viewCapture: {captureView: jest.fn()},
    AdBanner: PlaceholderAdBanner,
    DatePicker: () => null,
    LinearGradient: () => null,
    SafeAreaProvider,
  };
}
