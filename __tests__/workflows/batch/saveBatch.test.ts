import {listOutputIds} from '../../../src/project/batch';
import {getSavedEdits} from '../../../src/project/project';
import {getProjectTitle} from '../../../src/text/projectText';
import {getBatch} from '../../../src/workflows/batch/batchState';
import {createBatch} from '../../../src/workflows/batch/createBatch';
import {resumeBatch} from '../../../src/workflows/batch/resumeBatch';
import {saveBatchToGallery} from '../../../src/workflows/batch/saveBatch';
import {deleteProject} from '../../../src/workflows/projects/deleteProject';
import {commitEdit} from '../../../src/workflows/projects/editProject';
import {saveProject} from '../../../src/workflows/projects/saveProject';
import {shareProjects} from '../../../src/workflows/projects/shareProjects';
import {createWarmthEdit, SEPIA_EDIT} from '../../support/edits';
import {installFakeClock} from '../../support/faults';
import {createSourcePhotos} from '../../support/photoFiles';
import {createSavedProject} from '../../support/testProjects';
import {BatchFixture, FREE_PRESET} from './BatchFixture';

let fixture: BatchFixture;
let itemId: string;

installFakeClock();

/** A finished batch of two photos, whose source is not in the gallery. */
beforeEach(async () => {
  fixture = await BatchFixture.create();
  const {context} = fixture;
  const source = {
    preset: FREE_PRESET,
    name: 'Lisbon',
    sourceProjectId: await createSavedProject(context, SEPIA_EDIT),
  };
  await createBatch(context, source, await createSourcePhotos(context.services, 2));
  await fixture.runItems();
  itemId = fixture.listItemIds('succeeded')[0]!;
});

function countGalleryFiles(): number {
  return fixture.context.services.gallery.saveImage.mock.calls.length;
}

it('writes the source and each item once', async () => {
  await saveBatchToGallery(fixture.context);
  await saveBatchToGallery(fixture.context);

  expect(countGalleryFiles()).toBe(3);
});

it('skips an item that the Editor has saved', async () => {
  await saveProject(fixture.context, itemId);

  await saveBatchToGallery(fixture.context);

  expect(countGalleryFiles()).toBe(3);
});

it('writes the new version of an item that was edited after Save all', async () => {
  await saveBatchToGallery(fixture.context);
  await commitEdit(fixture.context, itemId, createWarmthEdit(20));

  await saveBatchToGallery(fixture.context);

  expect(countGalleryFiles()).toBe(4);
});

describe('a source with unsaved changes', () => {
  let sourceId: string;

  beforeEach(async () => {
    sourceId = getBatch(fixture.context)!.sourceProjectId!;
    await commitEdit(fixture.context, sourceId, createWarmthEdit(20));
  });

  it('keeps its saved version', async () => {
    await saveBatchToGallery(fixture.context);

    const source = await fixture.context.stores.projects.getProject(sourceId);
    expect(getSavedEdits(source).adjust.warmth).toBe(0);
  });

  it('is written once', async () => {
    await saveBatchToGallery(fixture.context);
    await saveBatchToGallery(fixture.context);

    expect(countGalleryFiles()).toBe(3);
  });
});

it('leaves out a source that was deleted before a restart', async () => {
  await deleteProject(fixture.context, getBatch(fixture.context)!.sourceProjectId!);
  fixture = await fixture.relaunchApp();
  await resumeBatch(fixture.context);

  await saveBatchToGallery(fixture.context);

  expect(countGalleryFiles()).toBe(2);
});

it("gives each project the preset's name", async () => {
  expect(getProjectTitle(await fixture.context.stores.projects.getProject(itemId))).toBe('Lisbon');
});

it('makes no request to save and share a free batch', async () => {
  await saveBatchToGallery(fixture.context);
  await shareProjects(fixture.context, listOutputIds(getBatch(fixture.context)!));

  expect(fixture.server.requestLog).toEqual([]);
});
