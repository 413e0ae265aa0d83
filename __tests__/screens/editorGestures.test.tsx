import {Skia} from '@shopify/react-native-skia';
import {screen, waitFor} from '@testing-library/react-native';
import {Pulse} from '../../src/components/Pulse';
import {SheetPanel} from '../../src/components/SheetPanel';
import {beginDrag, performDrag} from '../support/gestures';
import {pressButton, selectTab} from '../support/renderApp';
import {fireLayout, listStoredProjects, renderEditor} from '../support/renderEditor';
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
  ['sticker', addSticker, 'sticker-pan', FIRST_STICKER_CENTER],
  ['straighten', openCrop, 'straighten-pan', {x: 100, y: 20}],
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

  expect(listOpParams().slice(1)).toEqual([{effects: [{effectId: 'light-leak', amount: 40}]}]);
});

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
