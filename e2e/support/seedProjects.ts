import {v7 as createUuid} from 'uuid';
import type {EditState} from '../../src/project/editState';
import type {Size} from '../../src/project/geometry';
import {createProject, type Project} from '../../src/project/project';
import {getProjectFilePath} from '../../src/project/projectFiles';
import type {AppDriver} from './AppDriver';

interface StorageSeed {
  valueByKey: Record<string, string>;
  base64ByPath: Record<string, string>;
}

/** Returns the record of a project that was saved at `date` with `edits`. */
export function createSavedProject(
  sourceSize: Size,
  edits: Partial<EditState> = {},
  date = new Date(),
): Project {
  const id = createUuid({msecs: date.getTime()});
  const sourceUri = edits.baseUri ?? getProjectFilePath(id, 'source');
  const source = {id, sourceType: 'library', sourceUri, previewUri: sourceUri} as const;
  const project = createProject(source, sourceSize);
  return {
    ...project,
    createdAt: date.toISOString(),
    savedAt: date.toISOString(),
    aestheticId: edits.aestheticId ?? null,
    baseState: {...project.baseState, ...edits},
  };
}

export function serializeProjects(projects: Project[]): StorageSeed['valueByKey'] {
  return Object.fromEntries(
    projects.map(project => [
      `${project.savedAt ? 'project' : 'draft'}:${project.id}`,
      JSON.stringify(project),
    ]),
  );
}

/** Adds to the preview's key-value storage and files, and relaunches the app on the Prints tab. */
export async function seedStorage(app: AppDriver, seed: StorageSeed): Promise<void> {
  await app.page.evaluate(async ({valueByKey, base64ByPath}) => {
    const cache = await caches.open('documents');
    await Promise.all(
      Object.entries(base64ByPath).map(([path, base64]) => {
        const bytes = Uint8Array.from(atob(base64), character => character.charCodeAt(0));
        return cache.put(`/${path}`, new Response(bytes));
      }),
    );
    const request = indexedDB.open('safelight');
    await new Promise(resolve => request.addEventListener('success', resolve));
    const transaction = request.result.transaction('entries', 'readwrite');
    for (const [key, value] of Object.entries(valueByKey)) {
      transaction.objectStore('entries').put(value, key);
    }
    await new Promise(resolve => transaction.addEventListener('complete', resolve));
  }, seed);
  await app.launch();
  await app.selectTabs('Prints');
}
