import {act, screen} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';
import {pressButton, pressButtons} from '../support/renderApp';
import {renderEditor} from '../support/renderEditor';

let handlers: Parameters<typeof BackHandler.addEventListener>[1][] = [];

/** Like Android's `BackHandler`, this calls the latest handler first, until one returns true. */
async function pressBackButton(): Promise<void> {
  const event = {type: 'hardwareBackPress', timeStamp: 0};
  await act(async () => [...handlers].reverse().some(handler => handler(event)));
}

beforeEach(async () => {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
    handlers.push(handler);
    return {remove: () => (handlers = handlers.filter(other => other !== handler))};
  });
  await renderEditor();
  jest.replaceProperty(Platform, 'OS', 'android');
  await pressButtons('Noir B&W', 'History');
});

afterEach(() => jest.restoreAllMocks());

it('closes History', async () => {
  await pressBackButton();

  expect(screen.getByRole('button', {name: 'History', expanded: false})).toBeOnTheScreen();
});

it('closes a screen that was opened over History, and keeps History open', async () => {
  await pressButton(/^Balance/);

  await pressBackButton();

  expect(screen.getByRole('button', {name: 'History', expanded: true})).toBeOnTheScreen();
});
