import {fireEventAsync, screen, waitFor} from '@testing-library/react-native';
import {createArray} from '../../src/renderer/drawing/createArray';
import {savePreset} from '../../src/workflows/presets/savedPresets';
import {createWarmthEdit, SEPIA_EDIT} from '../support/edits';
import {createSourcePhotos} from '../support/photoFiles';
import {pressAndWaitForText, renderPrintsTab} from '../support/printsTab';
import {pressButton, renderApp, selectTab} from '../support/renderApp';
import {listStoredProjects, renderEditor} from '../support/renderEditor';
import {createTestContext, type TestContext} from '../support/testContext';
import {createSavedProject} from '../support/testProjects';

let context: TestContext;
let projectId: string;

beforeEach(async () => {
  context = await createTestContext();
  projectId = await createSavedProject(context, SEPIA_EDIT, createWarmthEdit(40));
});

async function typeName(name: string): Promise<void> {
  await fireEventAsync.changeText(await screen.findByLabelText('Name'), name);
}

describe("from a print's menu", () => {
  async function submitName(name: string): Promise<void> {
    await renderPrintsTab(context.services);
    await pressButton(/^Actions for Sepia/);
    await pressButton('Save this look');
    await typeName(name);
    await pressButton('Save look');
  }

  it('adds the preset to the Re-shoot tab', async () => {
    await submitName('Lisbon');
    await screen.findByText('Added to My looks');

    await selectTab('Re-shoot');

    expect(await screen.findByRole('button', {name: 'Lisbon. Free'})).toBeOnTheScreen();
  });

  it.each([
    ['   ', /^Give this look a name/],
    ['porto', /^You already have a look with this name/],
  ])('shows an error for the name %j', async (name, expectedText) => {
    await savePreset(context, projectId, 'Porto');

    await submitName(name);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('shows the limit before it asks for the name of a 51st', async () => {
    await savePreset(context, projectId, 'Porto');
    const [savedPreset] = context.stores.savedPresets.getState().savedPresets;
    const savedPresets = createArray(50, index => ({
      ...savedPreset!,
      id: `${index}`,
      name: `${index}`,
    }));
    await context.stores.savedPresets.saveState({savedPresets});
    await renderPrintsTab(context.services);

    await pressAndWaitForText(
      [/^Actions for Sepia/, 'Save this look'],
      'You have 50 looks, the most you can keep',
    );

    expect(screen.queryByLabelText('Name')).toBeNull();
  });
});

describe('with a saved preset', () => {
  beforeEach(() => savePreset(context, projectId, 'Lisbon'));

  it('renames it', async () => {
    await renderApp(context.services);
    await pressButton('Actions for the look Lisbon');
    await pressButton('Rename');
    await typeName('Porto');

    await pressButton('Save name');

    expect(await screen.findByRole('button', {name: 'Porto. Free'})).toBeOnTheScreen();
  });

  it('deletes it after a confirmation', async () => {
    await renderApp(context.services);

    await pressAndWaitForText(
      ['Actions for the look Lisbon', 'Delete', 'Delete look'],
      'Keep a look you love',
    );

    expect(screen.queryByRole('button', {name: 'Lisbon. Free'})).toBeNull();
  });

  it('opens a batch with it', async () => {
    const {services} = context;
    services.photoPicker.pickPhotos.mockResolvedValue(await createSourcePhotos(services, 2));
    await renderApp(services);

    await pressAndWaitForText(
      ['Lisbon. Free', 'Use on a set of photos'],
      '2 photos ready for this look',
    );

    expect(screen.getByText('Sepia · Warmth +40')).toBeOnTheScreen();
  });

  it('applies it to the open photo from the Filters strip', async () => {
    await renderEditor(context.services);

    await pressButton('My look Lisbon');

    await waitFor(() => {
      const draft = listStoredProjects(context.services).find(({id}) => id !== projectId);
      expect(draft?.ops.map(op => op.kind)).toEqual(['filter', 'adjust']);
    });
  });
});
