import {screen} from '@testing-library/react-native';
import {StatusBar, useColorScheme} from 'react-native';
import {ScreenStackItem} from 'react-native-screens';
import {renderApp} from '../support/renderApp';
import {renderEditor} from '../support/renderEditor';

function getTopScreenStatusBarStyle(): string {
  return screen.UNSAFE_getAllByType(ScreenStackItem).at(-1)?.props.statusBarStyle;
}

it.each([
  ['light', 'dark'],
  ['dark', 'light'],
] as const)('gives the tabs of the %s theme %s status icons', async (colorScheme, expected) => {
  jest.mocked(useColorScheme).mockReturnValue(colorScheme);

  await renderApp();

  expect(getTopScreenStatusBarStyle()).toBe(expected);
});

it('gives the Editor light status icons in the light theme', async () => {
  jest.mocked(useColorScheme).mockReturnValue('light');

  await renderEditor();

  expect(getTopScreenStatusBarStyle()).toBe('light');
});

it('renders no StatusBar on iOS, where view controllers own its appearance', async () => {
  await renderApp();

  expect(screen.UNSAFE_queryByType(StatusBar)).toBeNull();
});
