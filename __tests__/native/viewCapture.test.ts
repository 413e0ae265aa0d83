import {captureRef} from 'react-native-view-shot';
import {viewCapture} from '../../src/native/viewCapture';
import {setFreeSpace} from './fakeReactNativeFs';
import {createNativeError, simulateAndroid} from './support';

jest.mock('react-native-fs', () => jest.requireActual('./fakeReactNativeFs'));
jest.mock('react-native-view-shot', () => ({captureRef: jest.fn()}));

const VIEW_REF = {current: null};

afterEach(() => jest.restoreAllMocks());

it('converts the path that iOS returns to a URI', async () => {
  jest.mocked(captureRef).mockResolvedValue('/tmp/capture.jpg');

  expect(await viewCapture.captureView(VIEW_REF)).toBe('file:///tmp/capture.jpg');
});

it('keeps the URI that Android returns', async () => {
  simulateAndroid();
  jest.mocked(captureRef).mockResolvedValue('file:///cache/capture.jpg');

  expect(await viewCapture.captureView(VIEW_REF)).toBe('file:///cache/capture.jpg');
});

it('rejects with storage_full when capturing fails and free space is low', async () => {
  setFreeSpace(0);
  jest.mocked(captureRef).mockRejectedValue(createNativeError('E_UNABLE_TO_SNAPSHOT'));

  await expect(viewCapture.captureView(VIEW_REF)).rejects.toMatchObject({code: 'storage_full'});
});
