import {applyEditPreset} from '../../../src/project/applyEditPreset';
import {createFilter} from '../../../src/project/colorParams';
import {createFrame} from '../../../src/project/frameParams';
import type {LocalEdit} from '../../../src/project/op';
import type {Project} from '../../../src/project/project';
import {createArray} from '../../../src/renderer/drawing/createArray';
import type {SavedPreset} from '../../../src/store/savedPresetStore';
import {getProjectTitle} from '../../../src/text/projectText';
import {exportProject} from '../../../src/workflows/images/renderProject';
import {
  deleteSavedPreset,
  renameSavedPreset,
  savePreset,
} from '../../../src/workflows/presets/savedPresets';
import {deleteProject} from '../../../src/workflows/projects/deleteProject';
import {changeProject, commitEdit} from '../../../src/workflows/projects/editProject';
import {markProjectSaved} from '../../../src/workflows/projects/saveProject';
import {createStickerEdit, createWarmthEdit, SEPIA_EDIT} from '../../support/edits';
import {type Bitmap, computeMeanDifference} from '../../support/pixels';
import {
  createTestContext,
  importTestPhoto,
  readBitmap,
  relaunchApp,
  type TestContext,
} from '../../support/testContext';
import {createSavedProject} from '../../support/testProjects';

const FRAME_EDIT: LocalEdit = {kind: 'frame', params: createFrame('instant-film', 'date-stamp')};
const PRESET_EDITS = [SEPIA_EDIT, createWarmthEdit(40), FRAME_EDIT];

let context: TestContext;
let sourceId: string;

beforeEach(async () => {
  context = await createTestContext();
  sourceId = await createSavedProject(context, ...PRESET_EDITS);
});

function listPresets(): SavedPreset[] {
  return context.stores.savedPresets.getState().savedPresets;
}

function listNames(): string[] {
  return listPresets().map(savedPreset => savedPreset.name);
}

async function applyLatestPreset(projectId: string): Promise<Project> {
  await changeProject(context, projectId, project => applyEditPreset(project, listPresets()[0]!));
  return context.stores.projects.getProject(projectId);
}

describe('after a restart and the deletion of its project', () => {
  /** Returns the id of a photo taken on 3 May 2019, with fixed random marks. */
  async function importDatedPhoto(): Promise<string> {
    const projectId = await importTestPhoto(context);
    await changeProject(context, projectId, project => ({
      ...project,
      capturedAt: '2019-05-03T12:00:00',
      randomSeed: 1,
    }));
    return projectId;
  }

  async function exportBitmap(projectId: string): Promise<Bitmap> {
    return readBitmap(context, (await exportProject(context, projectId)).uri);
  }

  beforeEach(async () => {
    await savePreset(context, sourceId, 'Lisbon');
    await deleteProject(context, sourceId);
    context = await relaunchApp(context);
  });

  it("gives another photo the pixels of the same edits, with that photo's date", async () => {
    const [presetId, manualId] = [await importDatedPhoto(), await importDatedPhoto()];
    for (const edit of PRESET_EDITS) {
      await commitEdit(context, manualId, edit);
    }

    await applyLatestPreset(presetId);

    expect(computeMeanDifference(await exportBitmap(presetId), await exportBitmap(manualId))).toBe(
      0,
    );
  });

  it('still has its thumbnail', async () => {
    expect(await context.services.fileStorage.hasFile(listPresets()[0]!.thumbnailPath)).toBe(true);
  });
});

it('draws no sticker or caption in the thumbnail', async () => {
  await savePreset(context, sourceId, 'Plain');
  await commitEdit(context, sourceId, createStickerEdit('add'));
  await commitEdit(context, sourceId, {kind: 'frame', params: {caption: 'last day'}});
  await markProjectSaved(context, sourceId);

  await savePreset(context, sourceId, 'Decorated');

  const [decorated, plain] = await Promise.all(
    listPresets().map(({thumbnailPath}) => readBitmap(context, thumbnailPath)),
  );
  expect(computeMeanDifference(decorated!, plain!)).toBe(0);
});

describe('the title of a project made from it', () => {
  let projectId: string;

  async function getTitle(): Promise<string> {
    return getProjectTitle(await context.stores.projects.getProject(projectId));
  }

  beforeEach(async () => {
    await savePreset(context, sourceId, 'Lisbon');
    projectId = await importTestPhoto(context);
    await applyLatestPreset(projectId);
  });

  it('is its name, also after a slider has moved', async () => {
    await commitEdit(context, projectId, createWarmthEdit(10));

    expect(await getTitle()).toBe('Lisbon');
  });

  it("is the filter's name once another filter is chosen", async () => {
    await commitEdit(context, projectId, {kind: 'filter', params: createFilter('vintage')});

    expect(await getTitle()).toBe('Vintage');
  });
});

describe('savePreset', () => {
  it.each([
    ['   ', 'blank'],
    [' lisbon ', 'duplicate'],
    ['A name of twenty-five chr', 'too_long'],
  ])('refuses the name %j as %s', async (name, expectedProblem) => {
    await savePreset(context, sourceId, 'Lisbon');

    expect(await savePreset(context, sourceId, name)).toBe(expectedProblem);
  });

  it('accepts a name of 24 flags', async () => {
    expect(await savePreset(context, sourceId, '🇵🇹'.repeat(24))).toBeNull();
  });

  it('trims the name and collapses its spaces', async () => {
    await savePreset(context, sourceId, '  Sunday   film ');

    expect(listNames()).toEqual(['Sunday film']);
  });

  it('refuses a 51st preset', async () => {
    await savePreset(context, sourceId, 'Lisbon');
    const savedPresets = createArray(50, index => ({
      ...listPresets()[0]!,
      id: `${index}`,
      name: `${index}`,
    }));
    await context.stores.savedPresets.saveState({savedPresets});

    expect(await savePreset(context, sourceId, 'Porto')).toBe('limit_reached');
  });

  it('refuses a project that has no edit', async () => {
    expect(await savePreset(context, await createSavedProject(context), 'Plain')).toBe(
      'empty_preset',
    );
  });

  it('lists nothing when the write fails with storage_full', async () => {
    context.services.keyValueStorage.isFull = true;

    await expect(savePreset(context, sourceId, 'Lisbon')).rejects.toMatchObject({
      code: 'storage_full',
    });

    expect(listNames()).toEqual([]);
  });
});

describe('with two presets', () => {
  beforeEach(async () => {
    await savePreset(context, sourceId, 'Lisbon');
    await savePreset(context, sourceId, 'Porto');
  });

  describe('of which one is unreadable', () => {
    beforeEach(async () => {
      const savedPresets = [{...listPresets()[0], preset: {filter: 7}}, listPresets()[1]];
      await context.services.keyValueStorage.setItem(
        'savedPresets',
        JSON.stringify({savedPresets}),
      );

      context = await relaunchApp(context);
    });

    it('loads the other', () => {
      expect(listNames()).toEqual(['Lisbon']);
    });

    it('logs the parse error', () => {
      expect(context.services.logger.logError.mock.calls).toMatchObject([[{name: 'ZodError'}]]);
    });
  });

  it('renames one to another case of its own name', async () => {
    await renameSavedPreset(context, listPresets()[0]!.id, 'PORTO');

    expect(listNames()).toEqual(['PORTO', 'Lisbon']);
  });

  it("refuses to give one the other's name", async () => {
    expect(await renameSavedPreset(context, listPresets()[0]!.id, 'Lisbon')).toBe('duplicate');
  });

  it('deletes the thumbnail with its preset', async () => {
    const savedPreset = listPresets()[0]!;

    await deleteSavedPreset(context, savedPreset);

    expect(await context.services.fileStorage.hasFile(savedPreset.thumbnailPath)).toBe(false);
  });
});
