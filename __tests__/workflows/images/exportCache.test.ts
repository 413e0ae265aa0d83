import {prepareThumbnail} from '../../../src/workflows/images/prepareThumbnail';
import {renderShareImage} from '../../../src/workflows/images/renderShareImage';
import {deleteProject} from '../../../src/workflows/projects/deleteProject';
import {saveProject} from '../../../src/workflows/projects/saveProject';
import {
  createTestContext,
  importTestPhoto,
  readBitmap,
  type TestContext,
} from '../../support/testContext';

let context: TestContext;
let projectId: string;

beforeEach(async () => {
  context = await createTestContext();
  projectId = await importTestPhoto(context);
});

/** Replaces the project's id and the hash of its edits with fixed words. */
function listFiles(): string[] {
  return [...context.services.fileStorage.fileByPath.keys()]
    .map(path => path.replace(projectId, 'id').replace(/[\da-f-]{36}\.jpg/, 'hash.jpg'))
    .sort();
}

/** Stores a thumbnail and an export under the names that the first release gave them. */
async function storeVersion1Files(): Promise<void> {
  const thumbnailUri = `projects/${projectId}/thumbnail-1.jpg`;
  const savedUri = `projects/${projectId}/export-1.jpg`;
  await context.services.fileStorage.writeFile(thumbnailUri, '');
  await context.services.fileStorage.writeFile(savedUri, '');
  await context.stores.projects.updateProject(projectId, project => ({
    ...project,
    thumbnailUri,
    savedUri,
  }));
}

it('keeps the export in the cache, and names each rendered file after the renderer version', async () => {
  await saveProject(context, projectId);

  expect(listFiles()).toEqual([
    'cache/id/full/export-v3-hash.jpg',
    'projects/id/source.jpg',
    'projects/id/thumbnail-v3-hash.jpg',
  ]);
});

it('renders an export again after the system has cleared the cache', async () => {
  await saveProject(context, projectId);
  await context.services.fileStorage.deletePath('cache');

  const {image} = await saveProject(context, projectId);

  expect(await readBitmap(context, image.uri)).toMatchObject({width: 120, height: 80});
});

it("saves the current drawing in place of an earlier renderer's export", async () => {
  await storeVersion1Files();

  const {image} = await saveProject(context, projectId);

  expect(await readBitmap(context, image.uri)).toMatchObject({width: 120, height: 80});
});

it("deletes an earlier renderer's thumbnail and export when the project is listed", async () => {
  await storeVersion1Files();

  await prepareThumbnail(context, projectId);

  expect(listFiles()).toEqual(['projects/id/source.jpg', 'projects/id/thumbnail-v3-hash.jpg']);
});

it('keeps one file for each share format', async () => {
  await renderShareImage(context, projectId, {format: 'post', background: 'paper'});
  await renderShareImage(context, projectId, {format: 'post', background: 'black'});

  expect(listFiles()).toEqual(['cache/id/post/black-v3-hash.jpg', 'projects/id/source.jpg']);
});

it("deletes a project's cached files with it", async () => {
  await saveProject(context, projectId);

  await deleteProject(context, projectId);

  expect(listFiles()).toEqual([]);
});
