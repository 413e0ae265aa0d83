import {v7 as createUuid} from 'uuid';
import type {AestheticId} from '../../src/catalog/aiEditIds';
import {NO_CROP} from '../../src/project/cropParams';
import type {EditState} from '../../src/project/editState';
import type {Size} from '../../src/project/geometry';
import {createProject, type Project} from '../../src/project/project';
import {getProjectFilePath} from '../../src/project/projectFiles';
import {formatWallClockTime} from '../../src/project/wallClockTime';
import type {AppDriver} from './AppDriver';

interface StorageSeed {
  valueByKey: Record<string, string>;
  base64ByPath: Record<string, string>;
}

/** With an `aestheticId`, the source photo also serves as that aesthetic's result. */
export type SeedEdits = Partial<EditState> & {aestheticId?: AestheticId; sourceUri?: string};

/** Returns the record of a project that was saved at `date` with `edits`. */
export function createSavedProject(
  sourceSize: Size,
  {aestheticId, sourceUri: sharedSourceUri, ...edits}: SeedEdits = {},
  date = new Date(),
): Project {
  const id = createUuid({msecs: date.getTime()});
  const sourceUri = sharedSourceUri ?? getProjectFilePath(id, 'source');
  const source = {id, sourceType: 'library', sourceUri, previewUri: sourceUri} as const;
  const project = createProject({...source, capturedAt: formatWallClockTime(date)}, sourceSize);
  const baseState = {...project.baseState, resultPath: aestheticId ? sourceUri : null, ...edits};
  return {
    ...project,
    createdAt: date.toISOString(),
    updatedAt: date.toISOString(),
    savedAt: date.toISOString(),
    aestheticId: aestheticId ?? null,
    aiResults: aestheticId
      ? [
          {
            jobId: id,
            edit: {editId: aestheticId, variantId: null},
            inputPath: sourceUri,
            inputBasePath: sourceUri,
            sourceRegion: NO_CROP,
            aestheticId,
            path: sourceUri,
            size: sourceSize,
            createdAt: date.toISOString(),
            isNew: false,
          },
        ]
      : [],
    baseState,
    savedVersion: {baseState, ops: []},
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
