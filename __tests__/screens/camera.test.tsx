import {act, fireEventAsync, screen, waitFor} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {DeviceError} from '../../src/services/DeviceError';
import type {SourcePhoto} from '../../src/services/imaging';
import {createQuadrantJpeg, createSourcePhoto} from '../support/photoFiles';
import {pressButton} from '../support/renderApp';
import {createTestServices, type TestServices} from '../support/testServices';
import {openCamera, openRunningCamera, takePhoto, waitForRunningCamera} from './cameraSupport';

async function pinchViewfinder(scale: number): Promise<void> {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('viewfinder-pinch'), [{scale: 1}, {scale: 1}, {scale}]),
  );
}

/** Presses the shutter, and returns the function that completes the capture. */
async function startCapture({camera}: TestServices): Promise<(photo: SourcePhoto) => void> {
  let completeCapture!: (photo: SourcePhoto) => void;
  camera.handle.capturePhoto.mockReturnValue(new Promise(resolve => (completeCapture = resolve)));
  await pressButton('Take photo');
  return completeCapture;
}

describe('strip', () => {
  it('selects the aesthetic that was chosen on the Re-shoot tab', async () => {
    await openRunningCamera();

    expect(screen.getByRole('button', {name: 'Movie Still, 2 credits'})).toBeSelected();
  });

  it('selects "No look" when the Camera opens from "Free tools"', async () => {
    await openRunningCamera('Free tools');

    expect(screen.getByRole('button', {name: 'No look'})).toBeSelected();
  });

  it('plays one haptic for a selection', async () => {
    const {haptics} = await openRunningCamera();

    await pressButton('Indie Sleaze, 2 credits');

    expect(haptics.playEffect.mock.calls).toEqual([['selection']]);
  });

  it('labels the preview as approximate only while it shows an aesthetic', async () => {
    await openRunningCamera();
    expect(screen.getByText(/^Approximate/)).toBeOnTheScreen();

    await pressButton('No look');
    expect(screen.queryByText(/^Approximate/)).toBeNull();
  });
});

describe('flash and devices', () => {
  it('captures with the flash once it is switched on', async () => {
    const services = await openRunningCamera();

    await fireEventAsync.press(screen.getByRole('switch', {name: 'Flash', checked: false}));
    await startCapture(services);

    expect(services.camera.handle.capturePhoto).toHaveBeenCalledWith({isFlashOn: true});
  });

  it('neither offers nor fires the flash on a device that has none', async () => {
    const services = await openRunningCamera();
    await fireEventAsync.press(screen.getByRole('switch', {name: 'Flash'}));

    await pressButton('Switch to front camera');
    await startCapture(services);

    expect(screen.queryByRole('switch', {name: 'Flash'})).toBeNull();
    expect(services.camera.handle.capturePhoto).toHaveBeenCalledWith({isFlashOn: false});
  });

  it('offers no switch on a phone with one camera', async () => {
    const services = createTestServices();
    services.camera.listDevices.mockResolvedValue([
      {position: 'front', hasFlash: false, canFocus: false, maxZoom: 1},
    ]);

    await openCamera(services);
    await waitForRunningCamera();

    expect(screen.queryByRole('button', {name: /^Switch to/})).toBeNull();
  });
});

describe('zoom', () => {
  it.each([
    [1.5, 1.5],
    [0.5, 1],
    [20, 5],
  ])('turns a pinch of scale %d into a zoom of %d', async (scale, expectedZoom) => {
    const {camera} = await openRunningCamera();

    await pinchViewfinder(scale);

    expect(await screen.findByRole('button', {name: `Zoom ${expectedZoom}×`})).toBeSelected();
    expect(camera.viewfinderProps?.zoom.get()).toBe(expectedZoom);
  });

  it('zooms to a preset without a pinch', async () => {
    const {camera} = await openRunningCamera();

    await pressButton('Zoom 2×');

    await waitFor(() => expect(camera.viewfinderProps?.zoom.get()).toBe(2));
  });

  it('keeps the viewfinder mounted for a lens switch', async () => {
    const {camera} = await openRunningCamera();

    await pressButton('Switch to front camera');

    expect(camera.mountCount).toBe(1);
  });

  it('starts the other device at a zoom of 1', async () => {
    const {camera} = await openRunningCamera();
    await pinchViewfinder(3);
    await screen.findByRole('button', {name: 'Zoom 3×'});

    await pressButton('Switch to front camera');

    expect(camera.viewfinderProps?.zoom.get()).toBe(1);
  });
});

describe('focus', () => {
  it('focuses at a tap and centres the mark on it', async () => {
    const {camera} = await openRunningCamera();

    await act(async () =>
      fireGestureHandler(getByGestureTestId('viewfinder-tap'), [
        {state: State.ACTIVE, x: 134, y: 234},
      ]),
    );

    expect(camera.handle.focusAtPoint).toHaveBeenCalledWith({x: 134, y: 234});
    expect(screen.getByTestId('focus-mark')).toHaveStyle({left: 100, top: 200, width: 68});
  });

  it('passes the same props to the viewfinder after a tap', async () => {
    const {camera} = await openRunningCamera();
    const previousProps = camera.viewfinderProps;

    await act(async () =>
      fireGestureHandler(getByGestureTestId('viewfinder-tap'), [{state: State.ACTIVE, x: 1, y: 2}]),
    );

    expect(camera.viewfinderProps).toEqual(previousProps);
  });

  it('focuses at the centre through the accessibility action', async () => {
    const {camera} = await openRunningCamera();
    const viewfinder = screen.getByLabelText('Viewfinder, back camera');
    await fireEventAsync(viewfinder, 'layout', {nativeEvent: {layout: {width: 300, height: 400}}});

    await fireEventAsync(viewfinder, 'accessibilityAction', {
      nativeEvent: {actionName: 'activate'},
    });

    expect(camera.handle.focusAtPoint).toHaveBeenCalledWith({x: 150, y: 200});
  });
});

describe('shutter', () => {
  it('opens the Editor, where the latest aesthetic is queued', async () => {
    const services = await openRunningCamera();
    const photo = await createSourcePhoto(services, await createQuadrantJpeg());
    services.camera.handle.capturePhoto.mockResolvedValue(photo);

    await pressButton('Indie Sleaze, 2 credits');
    await pressButton('Take photo');

    expect(await screen.findByRole('button', {name: /^Apply Indie Sleaze/})).toBeOnTheScreen();
    expect(services.camera.viewfinderProps?.isActive).toBe(false);
  });

  it('returns from the Editor to the camera, with the same filter', async () => {
    const services = await openRunningCamera();
    await pressButton('Vintage');
    await takePhoto(services);

    await pressButton('Back');

    await waitForRunningCamera();
    expect(screen.getByRole('button', {name: 'Vintage'})).toBeSelected();
  });

  it('plays a haptic as soon as it is pressed', async () => {
    const services = await openRunningCamera();

    await startCapture(services);

    expect(services.haptics.playEffect).toHaveBeenLastCalledWith('impact');
  });

  it('ignores a second press during a capture', async () => {
    const services = await openRunningCamera();

    await startCapture(services);
    await pressButton('Take photo');

    expect(services.camera.handle.capturePhoto).toHaveBeenCalledTimes(1);
  });

  it('reports a failed capture and allows another', async () => {
    const {camera} = await openRunningCamera();
    camera.handle.capturePhoto.mockRejectedValue(new DeviceError('capture_failed', 'no photo'));

    await pressButton('Take photo');

    expect(await screen.findByText("That photo wasn't taken")).toBeOnTheScreen();
    await waitForRunningCamera();
  });

  it('reports storage_full and restarts the camera', async () => {
    const services = await openRunningCamera();
    const photo = await createSourcePhoto(services, await createQuadrantJpeg());
    services.camera.handle.capturePhoto.mockResolvedValue(photo);
    services.fileStorage.isFull = true;

    await pressButton('Take photo');

    expect(await screen.findByText('Your storage is full')).toBeOnTheScreen();
    await waitForRunningCamera();
  });

  it('stores a photo that arrives after the screen has closed, and stays on the tab', async () => {
    const services = await openRunningCamera();
    const completeCapture = await startCapture(services);
    await pressButton('Close camera');

    completeCapture(await createSourcePhoto(services, await createQuadrantJpeg()));

    await waitFor(() =>
      expect([...services.keyValueStorage.valueByKey.values()]).toContainEqual(
        expect.stringContaining('"sourceType":"camera"'),
      ),
    );
    expect(screen.getByRole('button', {name: 'Free tools'})).toBeOnTheScreen();
  });
});
