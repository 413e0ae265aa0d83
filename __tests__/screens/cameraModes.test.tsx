import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {createFilter} from '../../src/project/colorParams';
import {createFrame} from '../../src/project/frameParams';
import {EMPTY_CHOICE} from '../../src/project/cameraChoices';
import type {ViewfinderHandle} from '../../src/services/Camera';
import {pressButton} from '../support/renderApp';
import {listStoredProjects} from '../support/renderEditor';
import {createTestServices, type TestServices} from '../support/testServices';
import {
  openCamera,
  openRunningCamera,
  setAppActive,
  takePhoto,
  waitForRunningCamera,
} from './cameraSupport';

function toggleSwitch(name: string): Promise<unknown> {
  return fireEventAsync.press(screen.getByRole('switch', {name}));
}

async function startMultiCapture(captureCount: number): Promise<TestServices> {
  const services = await openRunningCamera('Free tools');
  await pressButton('Vintage');
  await toggleSwitch('Roll');
  for (let count = 1; count <= captureCount; count++) {
    await takePhoto(services);
    await screen.findByText(`Roll · ${count}`);
    await waitForRunningCamera();
  }
  return services;
}

it('applies a saved preset that was chosen on the Re-shoot tab to the capture', async () => {
  const services = createTestServices();
  const preset = {
    ...EMPTY_CHOICE.preset,
    filter: createFilter('arctic'),
    frame: createFrame('date-stamp'),
  };
  const savedPreset = {
    id: 'first',
    name: 'Lisbon',
    preset,
    thumbnailPath: 'presets/first.jpg',
    thumbnailSize: {width: 4, height: 5},
  };
  await services.keyValueStorage.setItem(
    'savedPresets',
    JSON.stringify({savedPresets: [savedPreset]}),
  );
  await openCamera(services, /^Lisbon/);
  await waitForRunningCamera();

  await takePhoto(services);

  await screen.findByRole('button', {name: 'Back'});
  expect(listStoredProjects(services)).toMatchObject([
    {ops: [{kind: 'filter'}, {kind: 'frame'}], namedPresets: [{name: 'Lisbon'}]},
  ]);
});

it('draws the grid while it is switched on', async () => {
  await openRunningCamera();
  expect(screen.queryByTestId('viewfinder-grid')).toBeNull();

  await toggleSwitch('Grid');

  expect(screen.getByTestId('viewfinder-grid')).toBeOnTheScreen();
});

describe('multi-capture', () => {
  it('stores each capture as a draft, and keeps the viewfinder active', async () => {
    const services = await startMultiCapture(2);

    expect(listStoredProjects(services)).toMatchObject([
      {savedAt: null, ops: [{params: {filterId: 'vintage'}}]},
      {savedAt: null, ops: [{params: {filterId: 'vintage'}}]},
    ]);
    expect(services.camera.viewfinderProps?.isActive).toBe(true);
  });

  it('opens the captures as a batch on Done', async () => {
    const {keyValueStorage} = await startMultiCapture(2);

    await pressButton('Done');

    await screen.findByRole('button', {name: /^Apply/});
    expect(JSON.parse(keyValueStorage.valueByKey.get('batch')!).batch).toMatchObject({
      preset: {filter: {filterId: 'vintage'}},
      items: [{status: 'imported'}, {status: 'imported'}],
    });
  });

  it('names where the captures are when the camera closes', async () => {
    await startMultiCapture(1);

    await pressButton('Close camera');

    expect(await screen.findByText('1 shot kept')).toBeOnTheScreen();
  });

  it('disables the shutter at 30 captures', async () => {
    const services = await startMultiCapture(29);

    await takePhoto(services);

    expect(await screen.findByText('Roll · Full')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Take photo'})).toBeDisabled();
  });
});

describe('timer', () => {
  async function startCountdown(
    pressCount: number,
  ): Promise<jest.Mocked<ViewfinderHandle>['capturePhoto']> {
    const {camera} = await openRunningCamera();
    const capturePhoto = camera.handle.capturePhoto.mockReturnValue(new Promise(() => {}));
    for (let index = 0; index < pressCount; index++) {
      await pressButton('Timer');
    }
    jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate']});
    await fireEventAsync.press(screen.getByRole('button', {name: 'Take photo'}));
    return capturePhoto;
  }

  async function advanceSeconds(secondCount: number): Promise<void> {
    for (let index = 0; index < secondCount; index++) {
      await act(async () => jest.advanceTimersByTime(1000));
    }
  }

  afterEach(async () => {
    jest.useRealTimers();
    await setAppActive(true);
  });

  it.each([
    [1, 3],
    [2, 10],
  ])(
    'captures, after %d presses of Timer, %d seconds after the shutter',
    async (pressCount, delaySeconds) => {
      const capturePhoto = await startCountdown(pressCount);

      await advanceSeconds(delaySeconds - 1);
      expect(capturePhoto).not.toHaveBeenCalled();

      await advanceSeconds(1);
      expect(capturePhoto).toHaveBeenCalledTimes(1);
    },
  );

  it('is cancelled by the shutter', async () => {
    const capturePhoto = await startCountdown(1);

    await fireEventAsync.press(screen.getByRole('button', {name: 'Cancel timer'}));
    await advanceSeconds(3);

    expect(capturePhoto).not.toHaveBeenCalled();
  });

  it('is cancelled when the app moves to the background', async () => {
    const capturePhoto = await startCountdown(1);

    await setAppActive(false);
    await advanceSeconds(3);

    expect(capturePhoto).not.toHaveBeenCalled();
  });
});
