import type {LocalEdit} from '../../src/project/op';
import type {SourcePhoto} from '../../src/services/imaging';
import {commitEdit} from '../../src/workflows/editProject';
import {markProjectSaved} from '../../src/workflows/saveProject';
import {
  createQuadrantJpeg,
  createSourcePhoto,
  importTestPhoto,
  type TestContext,
} from './testContext';
import type {TestServices} from './testServices';

/** Imports a photo, applies `edits`, saves the project and returns its id. */
export async function createSavedProject(
  context: TestContext,
  ...edits: LocalEdit[]
): Promise<string> {
  const projectId = await importTestPhoto(context);
  for (const edit of edits) {
    await commitEdit(context, projectId, edit);
  }
  await markProjectSaved(context, projectId);
  return projectId;
}

/** Returns 120 × 80 quadrant images as the photo picker would. */
export async function createSourcePhotos(
  services: TestServices,
  photoCount: number,
): Promise<SourcePhoto[]> {
  const file = await createQuadrantJpeg();
  return Promise.all(Array.from({length: photoCount}, () => createSourcePhoto(services, file)));
}
