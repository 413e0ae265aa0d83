import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, Keyboard} from 'react-native';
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
  const [dialog] = screen.getAllByLabelText('Caption').filter(({props}) => props.role === 'dialog');
  await fireEventAsync(dialog!, 'layout', {persist: () => {}, nativeEvent: {layout: SCREEN}});

  await act(async () =>
    DeviceEventEmitter.emit('keyboardWillShow', {endCoordinates: {screenY: 544, height: 300}}),
  );

  expect(dialog).toHaveStyle({paddingBottom: 300});
});

it('hides the keyboard when the sheet closes', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await pressButton('Done');

  expect(dismissKeyboard).toHaveBeenCalled();
});
