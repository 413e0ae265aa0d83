import {type ProjectIndex, readProjectIndex} from '../../src/store/projectIndex';
import type {AppContext} from '../../src/workflows/AppContext';
import {createAppContext} from '../../src/workflows/createAppContext';
import {importPhoto} from '../../src/workflows/projects/importPhoto';
import {createQuadrantJpeg, createSourcePhoto} from './photoFiles';
import {type Bitmap, decodeBitmap} from './pixels';
import {createTestServices, type TestServices} from './testServices';

export type TestContext = AppContext & {services: TestServices};

export async function createTestContext(services = createTestServices()): Promise<TestContext> {
  return Object.assign(await createAppContext(services), {services});
}

/** Returns the context of a new launch, which knows only what `context` has stored. */
export function relaunchApp(context: TestContext): Promise<TestContext> {
  return createTestContext(createTestServices(context.services));
}

/** Returns the project ids that a new launch finds in storage. */
export async function readStoredIndex({services}: TestContext): Promise<ProjectIndex> {
  return readProjectIndex(services, await services.keyValueStorage.getAllKeys());
}

export function getToastTitle({stores}: TestContext): string | undefined {
  return stores.toasts.getState().toast?.title;
}

/** Imports `file`, by default a 120 × 80 quadrant image, and returns the project's id. */
export async function importTestPhoto(context: TestContext, file?: Buffer): Promise<string> {
  const photo = await createSourcePhoto(context.services, file ?? (await createQuadrantJpeg()));
  return (await importPhoto(context, photo, 'library')).id;
}

/** Decodes the stored image at a path or a URI. */
export function readBitmap({services}: TestContext, pathOrUri: string): Promise<Bitmap> {
  return decodeBitmap(services.fileStorage.getBytes(pathOrUri));
}
