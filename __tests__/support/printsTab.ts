import {screen} from '@testing-library/react-native';
import {pressButton, renderApp, selectTab} from './renderApp';
import type {TestServices} from './testServices';

export async function renderPrintsTab(services: TestServices): Promise<void> {
  await renderApp(services);
  await selectTab('Prints');
  await screen.findByRole('heading', {name: 'Prints'});
}

/** Presses the buttons in order. */
export async function pressAndWaitForText(
  names: (string | RegExp)[],
  text: string | RegExp,
): Promise<void> {
  for (const name of names) {
    await pressButton(name);
  }
  await screen.findAllByText(text);
}
