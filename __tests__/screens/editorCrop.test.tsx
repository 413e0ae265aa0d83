import {screen} from '@testing-library/react-native';
import {performDrag} from '../support/gestures';
import {pressButton, selectTab} from '../support/renderApp';
import {fireLayout, listOpParams, renderEditor} from '../support/renderEditor';
import type {TestServices} from '../support/testServices';

const DIAL_POINT = {x: 100, y: 20};

let services: TestServices;

/** Shows the photo in a square from 24 to 224 pt. */
beforeEach(async () => {
  services = await renderEditor();
  await selectTab('Crop');
  await fireLayout(screen.getByTestId('crop-area'), 248, 248);
});

it('commits two crop drags as one op on Done', async () => {
  await performDrag('crop-pan', {x: 24, y: 24}, {x: 50, y: 0});
  await performDrag('crop-pan', {x: 124, y: 224}, {x: 0, y: -100});

  await pressButton('Done');

  expect(listOpParams(services)).toMatchObject([{rect: {x: 0.25, y: 0, w: 0.75, h: 0.5}}]);
});

it('commits no crop on Cancel', async () => {
  await performDrag('crop-pan', {x: 24, y: 24}, {x: 50, y: 0});

  await pressButton('Cancel');

  expect(listOpParams(services)).toEqual([]);
});

it('commits Flip and Rotate as one op', async () => {
  await pressButton('Flip');
  await pressButton('Rotate');

  await pressButton('Done');

  expect(listOpParams(services)).toMatchObject([{isFlipped: true, quarterTurnCount: 1}]);
});

it('straightens by the distance that the dial is dragged', async () => {
  await performDrag('straighten-pan', DIAL_POINT, {x: -30, y: 0});

  await pressButton('Done');

  expect(listOpParams(services)).toMatchObject([{straightenDegrees: 2.4}]);
});

it('holds the dial at 0° with one haptic tick', async () => {
  await performDrag('straighten-pan', DIAL_POINT, {x: -30, y: 0});
  services.haptics.playEffect.mockClear();

  await performDrag('straighten-pan', DIAL_POINT, {x: 35, y: 0});

  expect(screen.getByLabelText('Straighten')).toHaveAccessibilityValue({text: '0°'});
  expect(services.haptics.playEffect.mock.calls).toEqual([['selection']]);
});
