import {Skia} from '@shopify/react-native-skia';
import {act, screen, waitFor} from '@testing-library/react-native';
import {createGestureController} from 'react-native-gesture-handler/jest-utils';
import {Pulse} from '../../src/components/Pulse';
import {SheetPanel} from '../../src/components/SheetPanel';
import {beginDrag, performDrag} from '../support/gestures';
import {pressButton, selectTab} from '../support/renderApp';
import {fireLayout, listOpParams, renderEditor} from '../support/renderEditor';
import {createTestServices, type TestServices} from '../support/testServices';

/** Gives the Adjust slider one point per step, with 0 at x = 113. */
const SLIDER_WIDTH = 226;
const FIRST_STICKER_CENTER = {x: 244, y: 80};

const onRender = jest.fn();
let services: TestServices;

/** Waits until the Source sheet has closed and the tiles have replaced their skeletons. */
async function waitUntilIdle(): Promise<void> {
  await waitFor(() => {
    expect(screen.UNSAFE_queryAllByType(SheetPanel).length).toBe(0);
    expect(screen.UNSAFE_queryAllByType(Pulse).length).toBe(0);
  });
}

async function openWarmthSlider(): Promise<void> {
  await selectTab('Adjust');
  await selectTab('Warmth');
  await fireLayout(screen.getByRole('adjustable'), SLIDER_WIDTH, 44);
}

async function openAmountSlider(): Promise<void> {
  await selectTab('Frames');
  await pressButton('Light Leak');
  await waitUntilIdle();
  await pressButton('Amount');
  await fireLayout(screen.getByRole('adjustable'), SLIDER_WIDTH, 44);
}

/** The slider has two points per step, with 0 at x = 13. */
async function openFilterSlider(name: 'Strength' | 'Grain'): Promise<void> {
  await pressButton('Vintage');
  await selectTab(name);
  await fireLayout(screen.getByRole('adjustable'), SLIDER_WIDTH, 44);
}

function tapSlider(name: string, x: number): void {
  const gesture = createGestureController(`${name}-tap`);
  gesture.begin({x, y: 22});
  gesture.activate({x, y: 22});
  gesture.end();
}

function doubleTapSlider(name: string, x: number): Promise<void> {
  return act(async () => {
    tapSlider(name, x);
    tapSlider(name, x);
  });
}

async function addSticker(): Promise<void> {
  await selectTab('Stickers');
  await pressButton('Heart');
}

async function openCrop(): Promise<void> {
  await selectTab('Crop');
  await fireLayout(screen.getByTestId('crop-area'), 248, 248);
}

beforeEach(async () => {
  services = await renderEditor(createTestServices(), onRender);
});

it.each([
  ['slider', openWarmthSlider, 'Warmth-pan', {x: 113, y: 22}],
  ['sticker', addSticker, 'sticker-pan', FIRST_STICKER_CENTER],
  ['straighten', openCrop, 'straighten-pan', {x: 100, y: 20}],
  ['Strength', () => openFilterSlider('Strength'), 'Strength-pan', {x: 100, y: 22}],
  ['Grain', () => openFilterSlider('Grain'), 'Grain-pan', {x: 100, y: 22}],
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

it('redraws during an Amount drag with no render or write', async () => {
  await openAmountSlider();
  onRender.mockClear();
  const redraw = jest.spyOn(Skia, 'PictureRecorder').mockClear();
  const write = jest.spyOn(services.keyValueStorage, 'setItem');

  await beginDrag('Light Leak amount-pan', {x: 213, y: 22}, {x: -120, y: 0});

  expect(redraw).toHaveBeenCalled();
  expect([onRender, write].map(spy => spy.mock.calls.length)).toEqual([0, 0]);
});

it('commits one op when an Amount drag ends', async () => {
  await openAmountSlider();

  await performDrag('Light Leak amount-pan', {x: 213, y: 22}, {x: -120, y: 0});

  expect(listOpParams(services).slice(1)).toEqual([
    {effects: [{effectId: 'light-leak', amount: 40}]},
  ]);
});

it('commits one op when a slider drag ends', async () => {
  await openWarmthSlider();

  await performDrag('Warmth-pan', {x: 113, y: 22}, {x: 40, y: 0});

  expect(listOpParams(services)).toEqual([{exposure: 0, warmth: 40, contrast: 0, saturation: 0}]);
});

it('snaps a slider to 0 with one haptic tick', async () => {
  await openWarmthSlider();
  services.haptics.playEffect.mockClear();

  await performDrag('Warmth-pan', {x: 135, y: 22}, {x: -20, y: 0});

  expect(listOpParams(services)).toEqual([]);
  expect(services.haptics.playEffect.mock.calls).toEqual([['selection']]);
});

it.each([
  ['on', 153],
  ['beside', 53],
])('resets a slider with one op on a double tap %s its thumb', async (_position, x) => {
  await openWarmthSlider();
  await performDrag('Warmth-pan', {x: 113, y: 22}, {x: 40, y: 0});

  await doubleTapSlider('Warmth', x);

  expect(listOpParams(services)).toMatchObject([{warmth: 40}, {warmth: 0}]);
});

it('commits no op on a double tap on a slider that has its default value', async () => {
  await openWarmthSlider();

  await doubleTapSlider('Warmth', 53);

  expect(listOpParams(services)).toEqual([]);
});

it('gives a tap to the slider that was tapped, when another tab is selected at once', async () => {
  await selectTab('Adjust');
  await fireLayout(screen.getByRole('adjustable'), SLIDER_WIDTH, 44);

  await act(async () => tapSlider('Exposure', 173));
  await selectTab('Warmth');

  expect(listOpParams(services)).toEqual([{exposure: 60, warmth: 0, contrast: 0, saturation: 0}]);
});

describe('Strength and Grain', () => {
  it('commits one op when a Strength drag ends', async () => {
    await openFilterSlider('Strength');

    await performDrag('Strength-pan', {x: 213, y: 22}, {x: -80, y: 0});

    expect(listOpParams(services)).toMatchObject([
      {strength: 100},
      {filterId: 'vintage', strength: 60},
    ]);
  });

  it("sets each filter's default grain", async () => {
    await pressButton('Vintage');
    await pressButton('Noir B&W');

    expect(listOpParams(services)).toMatchObject([{grain: 45}, {grain: 50}]);
  });

  it('keeps the grain that the user set when the filter changes', async () => {
    await openFilterSlider('Grain');
    await performDrag('Grain-pan', {x: 103, y: 22}, {x: 70, y: 0});

    await pressButton('Noir B&W');

    expect(listOpParams(services).at(-1)).toMatchObject({filterId: 'noir', grain: 80});
  });

  it('offers only Grain without a filter', async () => {
    expect(screen.getByRole('adjustable', {name: 'Grain'})).toHaveAccessibilityValue({now: 0});
    expect(screen.queryByRole('tab', {name: 'Strength'})).toBeNull();
  });

  it('names a grain change in History', async () => {
    await openFilterSlider('Grain');
    await performDrag('Grain-pan', {x: 103, y: 22}, {x: 70, y: 0});

    await pressButton('History');

    expect(await screen.findByText('Grain 80')).toBeOnTheScreen();
  });
});
