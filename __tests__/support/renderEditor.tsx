import {fireEventAsync, renderAsync, screen} from '@testing-library/react-native';
import {Profiler} from 'react';
import {App} from '../../App';
import type {Project} from '../../src/project/project';
import {TILE_SIZE_PX} from '../../src/workflows/images/renderPreviews';
import {createQuadrantJpeg, createSourcePhoto} from './photoFiles';
import {pressButton} from './renderApp';
import {createTestServices, type TestServices} from './testServices';

type Element = ReturnType<typeof screen.getByTestId>;

export function fireLayout(element: Element, width: number, height: number): Promise<unknown> {
  return fireEventAsync(element, 'layout', {nativeEvent: {layout: {x: 0, y: 0, width, height}}});
}

/** The aesthetic shader is slow on the CPU, and no screen test reads the pixels of a tile. */
function reduceTilesToOnePixel({pictureEncoder}: TestServices): void {
  const {encodePicture} = pictureEncoder;
  pictureEncoder.encodePicture = request =>
    encodePicture(
      request.width === TILE_SIZE_PX.width ? {...request, width: 1, height: 1} : request,
    );
}

/** Opens a 300 × 300 photo in the Editor, whose canvas shows it at 12 pt from the top left. */
export async function renderEditor(
  services = createTestServices(),
  onRender: () => void = () => {},
): Promise<TestServices> {
  const photo = await createSourcePhoto(
    services,
    await createQuadrantJpeg({width: 300, height: 300}),
  );
  services.photoPicker.pickPhotos.mockResolvedValue([photo]);
  reduceTilesToOnePixel(services);
  await renderAsync(
    <Profiler id="app" onRender={onRender}>
      <App services={services} />
    </Profiler>,
  );
  await pressButton('Free tools');
  await pressButton('Library');
  await fireLayout(await screen.findByTestId('canvas-area'), 324, 324);
  await screen.findByLabelText('Your photo');
  return services;
}

export function listStoredProjects({keyValueStorage}: TestServices): Project[] {
  return [...keyValueStorage.valueByKey]
    .filter(([key]) => /^(draft|project):/.test(key))
    .map(([, json]) => JSON.parse(json));
}

/** For a test that has one project. */
export function getStoredProject(services: TestServices): Project {
  return listStoredProjects(services)[0]!;
}

export function listOpParams(services: TestServices): unknown[] {
  return getStoredProject(services).ops.map(op => op.params);
}
