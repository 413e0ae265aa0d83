import type {LocalEdit} from '../../src/project/op';
import {commitEdit} from '../../src/workflows/projects/editProject';
import {markProjectSaved} from '../../src/workflows/projects/saveProject';
import {importTestPhoto, type TestContext} from './testContext';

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
