import {fireEventAsync, screen} from '@testing-library/react-native';
import {performDrag, waitForFrame} from '../support/gestures';
import {pressButton, selectTab} from '../support/renderApp';
import {fireLayout, listOpParams, renderEditor} from '../support/renderEditor';
import type {TestServices} from '../support/testServices';

const FIRST_STICKER_CENTER = {x: 244, y: 80};

let services: TestServices;

beforeEach(async () => {
  services = await renderEditor();
  await selectTab('Stickers');
  await pressButton('Heart');
  await waitForFrame();
});

it('commits one op when a sticker drag ends', async () => {
  await performDrag('sticker-pan', FIRST_STICKER_CENTER, {x: -150, y: 30});

  expect(listOpParams(services)).toMatchObject([
    {action: 'add', anchor: 'photo', x: 0.775, y: 0.225},
    {action: 'transform', anchor: 'photo', x: 0.275, y: 0.325},
  ]);
});

it('drags a sticker where a flip has put it', async () => {
  await selectTab('Crop');
  await pressButton('Flip');
  await pressButton('Done');
  await fireLayout(screen.getByTestId('canvas-area'), 324, 324);

  await performDrag('sticker-pan', {x: 80, y: 80}, {x: 30, y: 0});

  expect(listOpParams(services).at(-1)).toMatchObject({action: 'transform', x: 0.675, y: 0.225});
});

it('moves a sticker through its accessibility action', async () => {
  await fireEventAsync(screen.getByLabelText('Heart sticker'), 'accessibilityAction', {
    nativeEvent: {actionName: 'Move left'},
  });

  expect(listOpParams(services).at(-1)).toMatchObject({action: 'transform', x: 0.675, y: 0.225});
});

it('refuses the 51st sticker', async () => {
  const tile = screen.getByRole('button', {name: 'Heart'});

  for (let stickerCount = 2; stickerCount <= 51; stickerCount++) {
    await fireEventAsync.press(tile);
  }

  expect(screen.getByText('A photo holds up to 50 stickers')).toBeOnTheScreen();
  expect(screen.getAllByLabelText('Heart sticker').length).toBe(50);
});
