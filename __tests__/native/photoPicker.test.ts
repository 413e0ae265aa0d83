import {type ImagePickerResponse, launchImageLibrary} from 'react-native-image-picker';
import {photoPicker} from '../../src/native/photoPicker';
import {files, resetFileSystem} from './fakeReactNativeFs';

jest.mock('react-native-fs', () => jest.requireActual('./fakeReactNativeFs'));
jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));

function setResponse(response: ImagePickerResponse): void {
  jest.mocked(launchImageLibrary).mockResolvedValue(response);
}

beforeEach(resetFileSystem);

it('returns the picked photos', async () => {
  setResponse({assets: [{uri: 'file:///cache/a.jpg', width: 40, height: 30, fileSize: 900}]});

  expect(await photoPicker.pickPhotos(1)).toEqual([
    {uri: 'file:///cache/a.jpg', width: 40, height: 30, byteCount: 900},
  ]);
});

it('returns no photos on cancel', async () => {
  setResponse({didCancel: true});

  expect(await photoPicker.pickPhotos(1)).toEqual([]);
});

it('reports a size of 0 for an unreadable header', async () => {
  setResponse({assets: [{uri: 'file:///cache/a.jpg', width: -1, height: -1}]});

  expect(await photoPicker.pickPhotos(1)).toMatchObject([{width: 0, height: 0}]);
});

it('discards the photos beyond maxCount', async () => {
  files.set('/cache/a.jpg', 'a').set('/cache/b.jpg', 'b');
  setResponse({assets: [{uri: 'file:///cache/a.jpg'}, {uri: 'file:///cache/b.jpg'}]});

  expect(await photoPicker.pickPhotos(1)).toMatchObject([{uri: 'file:///cache/a.jpg'}]);
  expect([...files.keys()]).toEqual(['/cache/a.jpg']);
});

it.each([
  ['permission', 'library_permission_denied'],
  ['others', 'unsupported_image'],
] as const)('maps the errorCode %s to %s', async (errorCode, expectedCode) => {
  setResponse({errorCode});

  await expect(photoPicker.pickPhotos(1)).rejects.toMatchObject({code: expectedCode});
});
