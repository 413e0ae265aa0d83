import sharp from 'sharp';
import type {Size} from '../../src/project/geometry';
import type {SourcePhoto} from '../../src/services/imaging';
import type {AppContext} from '../../src/workflows/AppContext';
import {createAppContext} from '../../src/workflows/createAppContext';
import {importPhoto} from '../../src/workflows/importPhoto';
import {type Bitmap, convertToSharp, createQuadrantBitmap, decodeBitmap} from './pixels';
import {createTestServices, type TestServices} from './testServices';

export type TestContext = AppContext & {services: TestServices};

export async function createTestContext(services = createTestServices()): Promise<TestContext> {
  return Object.assign(await createAppContext(services), {services});
}

/** Returns the context of a new launch, which knows only what `context` has stored. */
export function relaunchApp(context: TestContext): Promise<TestContext> {
  return createTestContext(createTestServices(context.services));
}

export function createQuadrantJpeg(size: Size = {width: 120, height: 80}): Promise<Buffer> {
  return convertToSharp(createQuadrantBitmap(size)).jpeg().toBuffer();
}

/** Returns `file` as the photo picker would. */
export async function createSourcePhoto(
  services: TestServices,
  file: Buffer,
): Promise<SourcePhoto> {
  const photo = {uri: services.fileStorage.createTemporaryFile(file), byteCount: file.length};
  try {
    const {width, height} = await sharp(file).metadata();
    return {...photo, width, height};
  } catch {
    return {...photo, width: 0, height: 0};
  }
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
