import {type Crop, NO_CROP} from '../../src/project/cropParams';
import {scaleSize} from '../../src/project/geometry';
import {createCropOnlyEdits, type VisibleEdits} from '../../src/project/visibleEdits';
import {drawScene} from '../../src/renderer/drawScene';
import {disposeFrame} from '../../src/renderer/frames/recordFrame';
import {loadRenderResources} from '../../src/renderer/renderResources';
import {createScene, type Scene} from '../../src/renderer/scene';
import {type Bitmap, convertToImage, renderBitmap} from './pixels';

export interface SceneOptions extends Partial<Omit<VisibleEdits, 'crop'>> {
  crop?: Partial<Crop>;
  capturedAt?: string;
  randomSeed?: number;
}

const resourcesPromise = loadRenderResources();

/** The caller passes the scene to `disposeScene`. */
export async function createTestScene(photo: Bitmap, options: SceneOptions): Promise<Scene> {
  const {crop, capturedAt = '2027-01-09T12:00:00', randomSeed = 1, ...overrides} = options;
  const size = {width: photo.width, height: photo.height};
  const edits = {...createCropOnlyEdits(size, {...NO_CROP, ...crop}), ...overrides};
  return createScene(
    edits,
    convertToImage(photo),
    {capturedAt, randomSeed},
    await resourcesPromise,
  );
}

export function disposeScene(scene: Scene): void {
  disposeFrame(scene.frame);
  scene.image.dispose();
}

/** Draws `photo` with the given edits through `drawScene`. */
export async function renderScene(
  photo: Bitmap,
  {scale = 1, ...options}: SceneOptions & {scale?: number} = {},
): Promise<Bitmap> {
  const scene = await createTestScene(photo, options);
  const bitmap = renderBitmap(scaleSize(scene.size, scale), canvas =>
    drawScene(canvas, scene, scale),
  );
  disposeScene(scene);
  return bitmap;
}
