import {CameraRoll} from '@react-native-camera-roll/camera-roll';
import {PermissionsAndroid, type PermissionStatus} from 'react-native';
import {gallery} from '../../src/native/gallery';
import {files, resetFileSystem, setFreeSpace} from './fakeReactNativeFs';
import {createNativeError, simulateAndroid} from './support';

jest.mock('react-native-fs', () => jest.requireActual('./fakeReactNativeFs'));
jest.mock('@react-native-camera-roll/camera-roll', () => ({CameraRoll: {saveAsset: jest.fn()}}));

const saveAsset = jest.mocked(CameraRoll.saveAsset);
const JPEG_URI = 'file:///documents/export.jpg';

function mockPermissionRequest(status: PermissionStatus): jest.SpyInstance {
  return jest.spyOn(PermissionsAndroid, 'requestMultiple').mockImplementation(async permissions => {
    const entries = permissions.map(permission => [permission, status]);
    return Object.fromEntries(entries);
  });
}

beforeEach(() => {
  jest.restoreAllMocks();
  saveAsset.mockReset();
  resetFileSystem();
  files.set('/documents/export.jpg', 'photo');
});

it("saves the photo under the app's name and the time", async () => {
  await gallery.saveImage(JPEG_URI);

  expect(saveAsset).toHaveBeenCalledWith(expect.stringMatching(/\/Safelight-\d{8}-\d{6}\.jpg$/), {
    type: 'photo',
  });
});

it('deletes its temporary copy', async () => {
  await gallery.saveImage(JPEG_URI);

  expect([...files.keys()]).toEqual(['/documents/export.jpg']);
});

it.each(['E_PHOTO_LIBRARY_AUTH_DENIED', 'E_PHOTO_LIBRARY_AUTH_RESTRICTED'])(
  'maps %s to gallery_permission_denied',
  async code => {
    saveAsset.mockRejectedValue(createNativeError(code));

    await expect(gallery.saveImage(JPEG_URI)).rejects.toMatchObject({
      code: 'gallery_permission_denied',
    });
  },
);

it('rejects with storage_full when saving fails and free space is low', async () => {
  setFreeSpace(0);
  saveAsset.mockRejectedValue(createNativeError('E_UNABLE_TO_SAVE'));

  await expect(gallery.saveImage(JPEG_URI)).rejects.toMatchObject({code: 'storage_full'});
});

it('rejects with gallery_permission_denied when API level 28 denies storage access', async () => {
  simulateAndroid(28);
  mockPermissionRequest('never_ask_again');

  await expect(gallery.saveImage(JPEG_URI)).rejects.toMatchObject({
    code: 'gallery_permission_denied',
  });
});

it('requests read and write access on API level 28', async () => {
  simulateAndroid(28);
  const requestPermissions = mockPermissionRequest('granted');

  await gallery.saveImage(JPEG_URI);

  expect(requestPermissions).toHaveBeenCalledWith([
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
});

it('requests no permission on API level 29', async () => {
  simulateAndroid(29);
  const requestPermissions = mockPermissionRequest('granted');

  await gallery.saveImage(JPEG_URI);

  expect(requestPermissions).not.toHaveBeenCalled();
});
