import {DeviceError} from '../../../src/services/DeviceError';
import type {ProjectIndex} from '../../../src/store/projectIndex';
import {exportProject, refreshThumbnail} from '../../../src/workflows/images/renderProject';
import {commitEdit} from '../../../src/workflows/projects/editProject';
import {saveProject} from '../../../src/workflows/projects/saveProject';
import {commitCrop, LEFT_HALF, SEPIA_EDIT} from '../../support/edits';
import {setStorageFull} from '../../support/faults';
import {BLUE, getQuadrantColors, RED} from '../../support/pixels';
import {
  createTestContext,
  importTestPhoto,
  readBitmap,
  readStoredIndex,
  type TestContext,
} from '../../support/testContext';

let context: TestContext;
let projectId: string;

beforeEach(async () => {
  context = await createTestContext();
  projectId = await importTestPhoto(context);
});

it('writes the edited image to the gallery', async () => {
  await commitCrop(context, projectId, {rect: LEFT_HALF});

  const result = await saveProject(context, projectId);

  const [uri] = context.services.gallery.saveImage.mock.lastCall!;
  expect(result).toEqual({image: {uri, width: 60, height: 80}, galleryError: null});
  expect(getQuadrantColors(await readBitmap(context, uri))).toEqual([RED, RED, BLUE, BLUE]);
});

it('sends no request', async () => {
  await saveProject(context, projectId);

  expect(context.services.server.requestLog).toEqual([]);
});

it('stores the project before it writes to the gallery', async () => {
  let storedIndex: ProjectIndex | undefined;
  context.services.gallery.saveImage.mockImplementation(async () => {
    storedIndex = await readStoredIndex(context);
  });

  await saveProject(context, projectId);

  expect(storedIndex).toMatchObject({savedIds: [projectId], draftIds: []});
});

it('keeps the project and returns the cause when the gallery refuses', async () => {
  context.services.gallery.saveImage.mockRejectedValue(
    new DeviceError('gallery_permission_denied', 'denied'),
  );

  const {galleryError} = await saveProject(context, projectId);

  expect(galleryError).toMatchObject({code: 'gallery_permission_denied'});
  expect((await readStoredIndex(context)).savedIds).toEqual([projectId]);
});

describe('a saved project that is edited again', () => {
  beforeEach(async () => {
    await saveProject(context, projectId);
    await commitEdit(context, projectId, SEPIA_EDIT);
  });

  it('is updated by the next save, and not copied', async () => {
    await saveProject(context, projectId);

    expect(await readStoredIndex(context)).toMatchObject({savedIds: [projectId], draftIds: []});
    expect(context.services.gallery.saveImage).toHaveBeenCalledTimes(2);
  });

  it('keeps only its latest export and thumbnail', async () => {
    await saveProject(context, projectId);

    const {sourceUri, savedUri, thumbnailUri} = await context.stores.projects.getProject(projectId);
    expect([...context.services.fileStorage.fileByPath.keys()]).toEqual([
      sourceUri,
      thumbnailUri,
      savedUri,
    ]);
  });

  it('does not reach the gallery through a new thumbnail or export', async () => {
    await refreshThumbnail(context, projectId);
    await exportProject(context, projectId);

    expect(context.services.gallery.saveImage).toHaveBeenCalledTimes(1);
  });

  it('is unchanged by a save that fails with storage_full', async () => {
    const {fileStorage, keyValueStorage} = context.services;
    const listStoredData = (): unknown[] => [
      ...fileStorage.fileByPath.keys(),
      ...keyValueStorage.valueByKey,
    ];
    const storedData = listStoredData();
    setStorageFull(context.services, true);

    await expect(saveProject(context, projectId)).rejects.toMatchObject({code: 'storage_full'});

    expect(listStoredData()).toEqual(storedData);
  });
});
