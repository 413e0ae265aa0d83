import {focusManager} from '@tanstack/react-query';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {v7 as createUuid} from 'uuid';
import {TAB_ROLE} from '../../src/components/tabRole';
import {createFrame} from '../../src/project/frameParams';
import {commitEdit} from '../../src/workflows/projects/editProject';
import {markProjectSaved} from '../../src/workflows/projects/saveProject';
import {SEPIA_EDIT} from '../support/edits';
import {decodeBitmap} from '../support/pixels';
import {
  installNoonClock,
  listCellLabels,
  pressAndWaitForText,
  renderPrintsTab,
} from '../support/printsTab';
import {pressButton} from '../support/renderApp';
import {createTestContext, importTestPhoto, type TestContext} from '../support/testContext';
import {createSavedProject} from '../support/testProjects';

let context: TestContext;

installNoonClock();
beforeEach(async () => {
  context = await createTestContext();
});

it('opens the Re-shoot tab from the empty state', async () => {
  await renderPrintsTab(context.services);

  await pressAndWaitForText(['Pick a look'], 'Free tools');

  expect(screen.getByRole(TAB_ROLE, {name: 'Re-shoot'})).toBeSelected();
});

it('lists saved projects newest first, each with its title and date', async () => {
  await createSavedProject(context);
  await createSavedProject(context, {kind: 'frame', params: createFrame('vhs')});
  await createSavedProject(context, {kind: 'frame', params: createFrame('vhs')}, SEPIA_EDIT);

  await renderPrintsTab(context.services);

  expect(await listCellLabels()).toEqual(['Sepia. Today', 'VHS. Today', 'Print. Today']);
});

it('reads one page of 2,000 projects, in one storage call', async () => {
  const {keyValueStorage} = context.services;
  const project = await context.stores.projects.getProject(await createSavedProject(context));
  for (const id of Array.from({length: 1999}, () => createUuid())) {
    await keyValueStorage.setItem(`project:${id}`, JSON.stringify({...project, id}));
  }
  const getMany = jest.spyOn(keyValueStorage, 'getMany');

  await renderPrintsTab(context.services);
  await screen.findAllByTestId('project-cell');

  const recordCounts = getMany.mock.calls.map(
    ([keys]) => keys.filter(key => key.startsWith('project:')).length,
  );
  expect(recordCounts).toEqual([30]);
});

it('shows two of many drafts until the user asks for all', async () => {
  await Promise.all([1, 2, 3].map(() => importTestPhoto(context)));
  await renderPrintsTab(context.services);
  await waitFor(() => expect(screen.getAllByTestId('thumbnail')).toHaveLength(2));
  expect(screen.getAllByTestId('draft-row')).toHaveLength(2);

  await pressAndWaitForText(['Show all'], 'Show fewer');

  await waitFor(() => expect(screen.getAllByTestId('thumbnail')).toHaveLength(3));
});

it('decodes no photo for a project whose thumbnail is current', async () => {
  await createSavedProject(context);
  const hasFile = jest.spyOn(context.services.fileStorage, 'hasFile');
  const readFile = jest.spyOn(context.services.fileStorage, 'readFile');

  await renderPrintsTab(context.services);
  await waitFor(() => expect(hasFile).toHaveBeenCalledWith(expect.stringContaining('thumbnail')));

  expect(readFile).not.toHaveBeenCalled();
});

describe('a saved project that was edited again', () => {
  let savedThumbnailUri: string;

  beforeEach(async () => {
    const project = await context.stores.projects.getProject(await createSavedProject(context));
    savedThumbnailUri = context.services.fileStorage.getUri(project.thumbnailUri);
    await commitEdit(context, project.id, SEPIA_EDIT);
    await renderPrintsTab(context.services);
  });

  it('keeps its title and shows "Unsaved changes"', async () => {
    expect(await listCellLabels()).toEqual(['Print. Today. Unsaved changes']);
  });

  it('keeps its thumbnail', async () => {
    expect(await screen.findByTestId('thumbnail')).toHaveProp('source', {uri: savedThumbnailUri});
  });

  it('loses its changes after Discard changes and its confirmation', async () => {
    await pressAndWaitForText(['Actions for Print', /^Discard changes/], 'Discard your changes?');

    await pressButton('Discard changes');

    expect(await listCellLabels()).toEqual(['Print. Today']);
  });
});

it('lists a three-day-old draft first and dates it today after its save', async () => {
  jest.setSystemTime(new Date(2027, 0, 6, 12));
  const draftId = await importTestPhoto(context);
  jest.setSystemTime(new Date(2027, 0, 8, 12));
  await createSavedProject(context, SEPIA_EDIT);
  jest.setSystemTime(new Date(2027, 0, 9, 12));

  await markProjectSaved(context, draftId);
  await renderPrintsTab(context.services);

  expect(await listCellLabels()).toEqual(['Print. Today', 'Sepia. Yesterday']);
});

it('dates a print yesterday when the app returns after midnight', async () => {
  await createSavedProject(context);
  await renderPrintsTab(context.services);
  await screen.findByText('Today');
  await act(async () => focusManager.setFocused(false));

  jest.setSystemTime(new Date(2027, 0, 10, 0, 1));
  await act(async () => focusManager.setFocused(true));

  expect(await listCellLabels()).toEqual(['Print. Yesterday']);
});

it('renders a thumbnail again when its file is missing', async () => {
  const {fileStorage} = context.services;
  const project = await context.stores.projects.getProject(await createSavedProject(context));
  await fileStorage.deletePath(project.thumbnailUri);

  await renderPrintsTab(context.services);

  await waitFor(() => expect(fileStorage.fileByPath.has(project.thumbnailUri)).toBe(true));
});

it('shares the full-size image from the long-press actions', async () => {
  const {fileStorage, shareSheet} = context.services;
  await createSavedProject(context);
  await renderPrintsTab(context.services);

  fireEvent(await screen.findByTestId('project-cell'), 'longPress');
  await pressButton('Share');
  await pressButton('Share photo');

  await waitFor(() => expect(shareSheet.shareImages).toHaveBeenCalledTimes(1));
  const [uri] = shareSheet.shareImages.mock.calls[0]![0];
  expect(await decodeBitmap(fileStorage.getBytes(uri!))).toMatchObject({width: 120, height: 80});
});

it('keeps a project when its deletion is declined', async () => {
  await createSavedProject(context, SEPIA_EDIT);
  await renderPrintsTab(context.services);

  await pressAndWaitForText(['Actions for Sepia', 'Delete', 'Keep it'], '1 print');

  expect(await listCellLabels()).toEqual(['Sepia. Today']);
});

it.each([
  ['saved project', createSavedProject, 'Actions for Print', 'Delete print'],
  ['draft', importTestPhoto, 'Actions for Unsaved edit', 'Delete edit'],
])('deletes a %s with its files', async (_kind, createProject, actionsLabel, confirmLabel) => {
  await createProject(context);
  await renderPrintsTab(context.services);

  await pressAndWaitForText([actionsLabel, 'Delete', confirmLabel], 'No prints yet');

  expect(context.services.fileStorage.fileByPath.size).toBe(0);
});

it('marks only the project whose photo file is missing', async () => {
  await createSavedProject(context);
  const projectId = await createSavedProject(context, SEPIA_EDIT);
  await context.services.fileStorage.deletePath(`projects/${projectId}/source.jpg`);

  await renderPrintsTab(context.services);

  await screen.findByText('Photo file missing');
  expect(await listCellLabels()).toEqual(['Sepia. Photo file missing', 'Print. Today']);
});

it('deletes a project whose record is unreadable, and keeps the others', async () => {
  await createSavedProject(context, SEPIA_EDIT);
  const projectId = await createSavedProject(context);
  await context.services.keyValueStorage.setItem(`project:${projectId}`, '{"schemaVersion":');
  await renderPrintsTab(context.services);

  await pressAndWaitForText(["Print. Can't be opened", 'Delete', 'Delete print'], '1 print');

  expect(await listCellLabels()).toEqual(['Sepia. Today']);
});
