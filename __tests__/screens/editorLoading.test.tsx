import {createStaticNavigation} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {renderAsync, screen} from '@testing-library/react-native';
import type {ReactNode} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {Button} from '../../src/components/Button';
import {OverlayHost} from '../../src/components/Overlay';
import {AppContextProvider, useAppContext} from '../../src/providers/AppContextProvider';
import {ThemeProvider} from '../../src/providers/ThemeProvider';
import {EditorScreen} from '../../src/screens/editor/EditorScreen';
import {pressButton} from '../support/renderApp';
import {createTestContext, importTestPhoto, type TestContext} from '../support/testContext';

let context: TestContext;
let projectId: string;

beforeEach(async () => {
  context = await createTestContext();
  projectId = await importTestPhoto(context);
});

function DeleteProjectButton(): ReactNode {
  const {projects} = useAppContext().stores;
  return <Button label="Delete project" onPress={() => projects.deleteProject(projectId)} />;
}

/** Starts at the Editor, with the project in storage but not in memory. */
async function renderEditorRoute(): Promise<void> {
  const {services} = context;
  const Navigation = createStaticNavigation(
    createNativeStackNavigator({
      screens: {Editor: {screen: EditorScreen, initialParams: {projectId}}},
    }),
  );
  await renderAsync(
    <GestureHandlerRootView>
      <services.SafeAreaProvider>
        <ThemeProvider mode="dark">
          <ErrorBoundary fallback={null}>
            <AppContextProvider services={services}>
              <OverlayHost>
                <Navigation />
                <DeleteProjectButton />
              </OverlayHost>
            </AppContextProvider>
          </ErrorBoundary>
        </ThemeProvider>
      </services.SafeAreaProvider>
    </GestureHandlerRootView>,
  );
}

it('shows Go back when the open project is deleted', async () => {
  await renderEditorRoute();
  await screen.findByTestId('canvas-area');

  await pressButton('Delete project');

  expect(await screen.findByText('This print was deleted')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Go back'})).toBeOnTheScreen();
});

it('shows Go back when the storage read rejects', async () => {
  jest.spyOn(context.services.keyValueStorage, 'getMany').mockRejectedValue(new Error('I/O error'));

  await renderEditorRoute();

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Go back'})).toBeOnTheScreen();
});

it('shows Go back when the record is unreadable', async () => {
  await context.services.keyValueStorage.setItem(`draft:${projectId}`, '{');

  await renderEditorRoute();

  expect(await screen.findByText("This print can't be opened")).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Go back'})).toBeOnTheScreen();
});
