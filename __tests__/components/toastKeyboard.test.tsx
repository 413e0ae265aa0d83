import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';
import {pressButton, renderApp, selectTab} from '../support/renderApp';

const SCREEN = {x: 0, y: 0, width: 390, height: 844};

it('raises a toast above a keyboard that opened before it', async () => {
  await renderApp();
  await selectTab('Me');
  await act(async () =>
    DeviceEventEmitter.emit('keyboardWillShow', {endCoordinates: {screenY: 544, height: 300}}),
  );

  await pressButton(/Restore purchases/);
  await screen.findByRole('button', {name: 'Dismiss'});
  const host = screen.getByTestId('toast-host');
  await fireEventAsync(host, 'layout', {persist: () => {}, nativeEvent: {layout: SCREEN}});

  expect(host).toHaveStyle({paddingBottom: 300});
});
