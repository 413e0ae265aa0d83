import {screen} from '@testing-library/react-native';
import {pressButtons, renderApp, selectTab} from './renderApp';
import type {TestServices} from './testServices';

export async function renderPrintsTab(services: TestServices): Promise<void> {
  await renderApp(services);
  await selectTab('Prints');
  await screen.findByRole('heading', {name: 'Prints'});
}

export async function pressAndWaitForText(
  names: (string | RegExp)[],
  text: string | RegExp,
): Promise<void> {
  await pressButtons(...names);
  await screen.findAllByText(text);
}

/** Starts each test of the file at noon on 9 January 2027, so that none crosses midnight. */
export function installNoonClock(): void {
  beforeEach(() => {
    jest.useFakeTimers({
      now: new Date(2027, 0, 9, 12),
      advanceTimers: true,
      doNotFake: [
        'hrtime',
        'nextTick',
        'performance',
        'queueMicrotask',
        'requestAnimationFrame',
        'cancelAnimationFrame',
        'setImmediate',
        'clearImmediate',
        'setInterval',
        'clearInterval',
        'setTimeout',
        'clearTimeout',
      ],
    });
  });
  afterEach(() => {
    jest.useRealTimers();
  });
}

export async function listCellLabels(): Promise<string[]> {
  return (await screen.findAllByTestId('project-cell')).map(cell => cell.props.accessibilityLabel);
}
