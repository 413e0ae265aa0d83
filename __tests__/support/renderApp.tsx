import {fireEventAsync, renderAsync, screen} from '@testing-library/react-native';
import {App} from '../../App';
import {TAB_ROLE} from '../../src/components/tabRole';
import {createTestServices, type TestServices} from './testServices';

/** Renders the whole app on fakes, and waits for the Re-shoot tab. */
export async function renderApp(services = createTestServices()): Promise<TestServices> {
  await renderAsync(<App services={services} />);
  await screen.findByRole('button', {name: 'Free tools'});
  return services;
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEventAsync.press(await screen.findByRole('button', {name}));
}

export async function selectTab(name: string): Promise<void> {
  await fireEventAsync.press(await screen.findByRole(TAB_ROLE, {name}));
}

/** Presses the buttons in order. */
export async function pressButtons(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    await pressButton(name);
  }
}
