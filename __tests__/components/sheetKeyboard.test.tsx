import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, Keyboard} from 'react-native';
import {SceneCanvas} from '../../src/screens/editor/canvas/SceneCanvas';
import {pressButton, selectTab} from '../support/renderApp';
import {renderEditor} from '../support/renderEditor';

const SCREEN = {x: 0, y: 0, width: 390, height: 844};

beforeEach(async () => {
  await renderEditor();
  await selectTab('Frames');
  await pressButton('Instant Film');
  await pressButton('Caption');
});

it('raises a sheet by the height of the keyboard', async () => {
  const dialog = screen.getByLabelText('Write on the border');
  await fireEventAsync(dialog, 'layout', {persist: () => {}, nativeEvent: {layout: SCREEN}});

  await act(async () =>
    DeviceEventEmitter.emit('keyboardWillShow', {endCoordinates: {screenY: 544, height: 300}}),
  );

  expect(dialog).toHaveStyle({paddingBottom: 300});
});

it('fits the picture between the header and a raised sheet', async () => {
  const layout = {...SCREEN, y: 252, height: 160};

  await fireEventAsync(screen.getAllByTestId('sheet-panel').at(-1)!, 'layout', {
    nativeEvent: {layout},
  });

  expect(screen.UNSAFE_getByType(SceneCanvas).props.viewSize).toEqual({width: 324, height: 200});
});

it('hides the keyboard when the sheet closes', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await pressButton('Done');

  expect(dismissKeyboard).toHaveBeenCalled();
});
