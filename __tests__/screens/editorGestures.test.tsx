import {Skia} from '@shopify/react-native-skia';
import {act, fireEventAsync, screen, waitFor} from '@testing-library/react-native';
import {
  createGestureController,
  type GestureController,
} from 'react-native-gesture-handler/jest-utils';
import {Pulse} from '../../src/components/Pulse';
import {SheetPanel} from '../../src/components/SheetPanel';
import type {Point} from '../../src/project/geometry';
import {pressButton, selectTab} from '../support/renderApp';
import {fireLayout, listStoredProjects, renderEditor} from '../support/renderEditor';
import {createTestServices, type TestServices} from '../support/testServices';

/** Gives the Adjust slider one point per step, with 0 at x = 113. */
const SLIDER_WIDTH = 226;
const CANVAS_CENTER = {x: 162, y: 162};

const onRender = jest.fn();
let services: TestServices;

function waitForFrame(): Promise<unknown> {
  return act(() => new Promise(requestAnimationFrame));
}

/** Waits until the Source sheet has closed and the tiles have replaced their skeletons. */
async function waitUntilIdle(): Promise<void> {
  await waitFor(() => {
    expect(screen.UNSAFE_queryAllByType(SheetPanel).length).toBe(0);
    expect(screen.UNSAFE_queryAllByType(Pulse).length).toBe(0);
  });
}

/** Moves a finger by `delta` over ten frames, and leaves it down. */
async function beginDrag(testId: string, from: Point, delta: Point): Promise<GestureController> {
  const gesture = createGestureController(testId);
  gesture.begin({...from});
  gesture.activate({...from, translationX: 0, translationY: 0});
  for (let step = 1; step <= 10; step++) {
    const translationX = (delta.x * step) / 10;
    const translationY = (delta.y * step) / 10;
    gesture.update({
      x: from.x + translationX,
      y: from.y + translationY,
      translationX,
      translationY,
    });
    await waitForFrame();
  }
  return gesture;
}

async function performDrag(testId: string, from: Point, delta: Point): Promise<void> {
  (await beginDrag(testId, from, delta)).end();
  await waitForFrame();
}

async function openWarmthSlider(): Promise<void> {
  await selectTab('Adjust');
  await selectTab('Warmth');
  await fireLayout(screen.getByRole('adjustable'), SLIDER_WIDTH, 44);
}

async function addSticker(): Promise<void> {
  await selectTab('Stickers');
  await pressButton('Heart');
}

async function openCrop(): Promise<void> {
  await selectTab('Crop');
  await fireLayout(screen.getByTestId('crop-area'), 248, 248);
}

function listOpParams(): unknown[] {
  return listStoredProjects(services)[0]!.ops.map(op => op.params);
}

beforeEach(async () => {
  services = await renderEditor(createTestServices(), onRender);
});

it.each([
  ['slider', openWarmthSlider, 'Warmth-pan', {x: 113, y: 22}],
  ['sticker', addSticker, 'sticker-pan', CANVAS_CENTER],
  ['crop', openCrop, 'crop-pan', {x: 24, y: 24}],
])(
  'redraws during a %s drag with no render, decode or write',
  async (_name, openTool, testId, from) => {
    await openTool();
    await waitUntilIdle();
    onRender.mockClear();
    const redraw = jest.spyOn(Skia, 'PictureRecorder').mockClear();
    const decode = jest.spyOn(Skia.Image, 'MakeImageFromEncoded').mockClear();
    const write = jest.spyOn(services.keyValueStorage, 'setItem');

    await beginDrag(testId, from, {x: 60, y: 0});

    expect(redraw).toHaveBeenCalled();
    expect([onRender, decode, write].map(spy => spy.mock.calls.length)).toEqual([0, 0, 0]);
  },
);

it('commits one op when a slider drag ends', async () => {
  await openWarmthSlider();

  await performDrag('Warmth-pan', {x: 113, y: 22}, {x: 40, y: 0});

  expect(listOpParams()).toEqual([{exposure: 0, warmth: 40, contrast: 0, saturation: 0}]);
});

it('snaps a slider to 0 with one haptic tick', async () => {
  await openWarmthSlider();
  services.haptics.playEffect.mockClear();

  await performDrag('Warmth-pan', {x: 135, y: 22}, {x: -20, y: 0});

  expect(listOpParams()).toEqual([]);
  expect(services.haptics.playEffect.mock.calls).toEqual([['selection']]);
});

it('resets a slider on a double tap', async () => {
  await openWarmthSlider();
  await performDrag('Warmth-pan', {x: 113, y: 22}, {x: 40, y: 0});

  await performDrag('Warmth-double-tap', {x: 20, y: 22}, {x: 0, y: 0});

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({now: 0});
});

it('commits one op when a sticker drag ends', async () => {
  await addSticker();
  await waitForFrame();

  await performDrag('sticker-pan', CANVAS_CENTER, {x: 60, y: -30});

  expect(listOpParams()).toMatchObject([
    {action: 'add'},
    {action: 'transform', x: expect.closeTo(0.7), y: expect.closeTo(0.4)},
  ]);
});

it('moves a sticker through its accessibility action', async () => {
  await addSticker();

  await fireEventAsync(screen.getByLabelText('Heart sticker'), 'accessibilityAction', {
    nativeEvent: {actionName: 'Move left'},
  });

  expect(listOpParams().at(-1)).toMatchObject({action: 'transform', x: 0.4, y: 0.5});
});

it('commits two crop drags as one op on Done', async () => {
  await openCrop();
  await performDrag('crop-pan', {x: 24, y: 24}, {x: 50, y: 0});
  await performDrag('crop-pan', {x: 124, y: 224}, {x: 0, y: -100});

  await pressButton('Done');

  expect(listOpParams()).toMatchObject([{rect: {x: 0.25, y: 0, w: 0.75, h: 0.5}}]);
});

it('commits no crop on Cancel', async () => {
  await openCrop();
  await performDrag('crop-pan', {x: 24, y: 24}, {x: 50, y: 0});

  await pressButton('Cancel');

  expect(listOpParams()).toEqual([]);
});
