import {act, render} from '@testing-library/react-native';
import {createRef, type Ref, useImperativeHandle} from 'react';
import {makeMutable} from 'react-native-reanimated';
import type {SkiaCameraProps} from 'react-native-vision-camera-skia';
import {createCamera} from '../../src/native/camera/camera';
import type {CameraDevice, ViewfinderHandle} from '../../src/services/Camera';
import {files, resetFileSystem, setFreeSpace} from './fakeReactNativeFs';
import {simulateAndroid} from './support';

const mockGetPermissionStatus = jest.fn();
const mockGetDevice = jest.fn();
const mockCapture = jest.fn();
const mockRenderSkiaCamera = jest.fn<null, [SkiaCameraProps]>();

jest.mock('react-native-fs', () => jest.requireActual('./fakeReactNativeFs'));
jest.mock('react-native-vision-camera', () => ({
  VisionCamera: {
    get cameraPermissionStatus() {
      return mockGetPermissionStatus();
    },
  },
  getDefaultCameraDevice: async (position: string) => mockGetDevice(position),
  usePhotoOutput: () => mockPhotoOutput,
}));
jest.mock('react-native-vision-camera-skia', () => ({
  SkiaCamera: (props: SkiaCameraProps) => mockRenderSkiaCamera(props),
}));

const focusTo = jest.fn();
const logError = jest.fn();
const camera = createCamera({logError});
const onError = jest.fn();
const onRunningChange = jest.fn();

const mockPhotoOutput = {
  capturePhotoToFile: mockCapture,
  currentResolution: {width: 4032, height: 3024},
};

function FakeSkiaCamera({ref}: SkiaCameraProps): null {
  useImperativeHandle(ref as Ref<unknown>, () => ({focusTo}));
  return null;
}

interface RenderedViewfinder {
  handle: ViewfinderHandle;
  libraryProps: SkiaCameraProps;
  /** Returns the library's new props. */
  rerenderAt: (position: CameraDevice['position']) => SkiaCameraProps;
}

function renderViewfinder(): RenderedViewfinder {
  const ref = createRef<ViewfinderHandle>();
  const props = {ref, zoom: makeMutable(1), drawFrame: jest.fn(), onRunningChange, onError};
  const {rerender} = render(<camera.Viewfinder {...props} position="back" isActive />);
  const getLibraryProps = (): SkiaCameraProps => mockRenderSkiaCamera.mock.lastCall![0];
  return {
    handle: ref.current!,
    libraryProps: getLibraryProps(),
    rerenderAt(position) {
      rerender(<camera.Viewfinder {...props} position={position} isActive />);
      return getLibraryProps();
    },
  };
}

function startSession(libraryProps: SkiaCameraProps): void {
  act(() => {
    libraryProps.onConfigured?.();
    libraryProps.onStarted?.();
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  mockRenderSkiaCamera.mockImplementation(FakeSkiaCamera);
  resetFileSystem();
  files.set('/cache/new photo.jpg', 'jpeg');
  mockCapture.mockResolvedValue({filePath: '/cache/new photo.jpg'});
});

afterEach(() => {
  jest.restoreAllMocks();
});

it.each([
  ['not-determined', 'undetermined'],
  ['authorized', 'granted'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
])('maps the permission status %s to %s', (status, expectedPermission) => {
  mockGetPermissionStatus.mockReturnValue(status);

  expect(camera.getPermission()).toBe(expectedPermission);
});

it('lists only the positions that have a device', async () => {
  const device = {hasFlash: false, supportsFocusMetering: true, maxZoom: 4};
  mockGetDevice.mockImplementation(position => (position === 'front' ? device : undefined));

  expect(await camera.listDevices()).toEqual([
    {position: 'front', hasFlash: false, canFocus: true, maxZoom: 4},
  ]);
});

it('raises the maxZoom of 0, which Android reports for an unknown range, to 1', async () => {
  mockGetDevice.mockReturnValue({maxZoom: 0});

  expect(await camera.listDevices()).toMatchObject([{maxZoom: 1}, {maxZoom: 1}]);
});

it.each([
  [27, 0],
  [28, 2],
])('at Android API level %i, lists %i devices', async (apiLevel, expectedCount) => {
  simulateAndroid(apiLevel);
  mockGetDevice.mockReturnValue({maxZoom: 1});

  expect(await camera.listDevices()).toHaveLength(expectedCount);
});

it('returns the captured file as a URI with its size', async () => {
  expect(await renderViewfinder().handle.capturePhoto({isFlashOn: false})).toEqual({
    uri: 'file:///cache/new%20photo.jpg',
    width: 4032,
    height: 3024,
    byteCount: 4,
  });
});

it.each([
  [true, 'on'],
  [false, 'off'],
])('maps isFlashOn %s to the flashMode %s', async (isFlashOn, expectedMode) => {
  await renderViewfinder().handle.capturePhoto({isFlashOn});

  expect(mockCapture).toHaveBeenCalledWith({flashMode: expectedMode}, {});
});

it.each([
  [8_000_000_000, 'capture_failed'],
  [1_000, 'storage_full'],
])('maps a failed capture with %d free bytes to %s', async (freeByteCount, expectedCode) => {
  setFreeSpace(freeByteCount);
  mockCapture.mockRejectedValue(new Error('ImageCaptureException'));

  await expect(renderViewfinder().handle.capturePhoto({isFlashOn: false})).rejects.toMatchObject({
    code: expectedCode,
  });
});

it.each([
  [1, 'Metering Mode `AF` is not supported on this device!'],
  [0, 'The metering operation has been canceled!'],
  [0, 'The metering operation has timeouted!'],
  [0, 'androidx.camera.core.CameraControl$OperationCanceledException'],
])('logs %i errors for the focus failure "%s"', async (expectedCount, message) => {
  focusTo.mockRejectedValue(new Error(message));
  const {handle} = renderViewfinder();

  await act(async () => handle.focusAtPoint({x: 10, y: 20}));

  expect(logError).toHaveBeenCalledTimes(expectedCount);
});

it('reports a session error', () => {
  const error = new Error('Camera is disabled');

  renderViewfinder().libraryProps.onError?.(error);

  expect(onError).toHaveBeenCalledWith(error);
});

it('ignores a zoom request that CameraX cancelled before the start', () => {
  const error = new Error(
    'androidx.camera.core.CameraControl$OperationCanceledException: Camera is not active.',
  );

  renderViewfinder().libraryProps.onError!(error);

  expect(onError).not.toHaveBeenCalled();
});

it('reports the camera as not running during an interruption', () => {
  const {libraryProps} = renderViewfinder();

  startSession(libraryProps);
  act(() => libraryProps.onInterruptionStarted?.('video-device-in-use-by-another-client'));
  act(() => libraryProps.onInterruptionEnded?.());

  expect(onRunningChange.mock.calls).toEqual([[false], [true], [false], [true]]);
});

it('reports the camera as not running until a lens switch is configured', () => {
  const {libraryProps, rerenderAt} = renderViewfinder();
  startSession(libraryProps);
  onRunningChange.mockClear();

  const frontProps = rerenderAt('front');
  act(() => frontProps.onConfigured?.());

  expect(onRunningChange.mock.calls).toEqual([[false], [true]]);
});

it('passes identical props to the library on a second render', () => {
  const {libraryProps, rerenderAt} = renderViewfinder();

  const nextProps = rerenderAt('back');

  const keys = Object.keys(libraryProps) as (keyof SkiaCameraProps)[];
  expect(keys.filter(key => nextProps[key] !== libraryProps[key])).toEqual([]);
});
