/**
 * Thumbnails and batches keep updating the screen after an asynchronous `act` has ended. Each
 * press here is therefore synchronous, and is followed at once by a wait.
 */
import {fireEvent, screen} from '@testing-library/react-native';
import {renderApp} from './renderApp';
import type {TestServices} from './testServices';

export async function renderPrintsTab(services: TestServices): Promise<void> {
  await renderApp(services);
  fireEvent.press(screen.getByRole('tab', {name: 'Prints'}));
  await screen.findByRole('heading', {name: 'Prints'});
}

/** Presses the buttons in order. */
export async function pressAndWaitForText(
  names: (string | RegExp)[],
  text: string | RegExp,
): Promise<void> {
  for (const name of names) {
    fireEvent.press(await screen.findByRole('button', {name}));
  }
  await screen.findAllByText(text);
}

/**
 * Call this inside a `describe`, whose hooks run before the library's own cleanup. That cleanup
 * first yields to the event loop, where an animation's timer can update the screen outside `act`.
 */
export function unmountAfterEachTest(): void {
  afterEach(() => screen.unmountAsync());
}
