import {createEditState, type EditState} from '../../src/project/editState';
import {scaleSize} from '../../src/project/geometry';
import {type Crop, NO_CROP} from '../../src/project/params';
import {drawScene} from '../../src/renderer/drawScene';
import {loadRenderResources} from '../../src/renderer/renderResources';
import {createScene} from '../../src/renderer/scene';
import {type Bitmap, convertToImage, renderBitmap} from './pixels';

interface SceneOptions extends Partial<EditState> {
  crop?: Partial<Crop>;
  scale?: number;
  createdAt?: string;
  randomSeed?: number;
}

const resourcesPromise = loadRenderResources();

/** Draws `photo` with the given edits through `drawScene`. */
export async function renderScene(photo: Bitmap, options: SceneOptions = {}): Promise<Bitmap> {
  const {crop, scale = 1, createdAt = '2027-01-09T12:00:00Z', randomSeed = 1, ...edits} = options;
  const state: EditState = {
    ...createEditState('source.jpg', {width: photo.width, height: photo.height}),
    cropByBaseUri: {'source.jpg': {...NO_CROP, ...crop}},
    ...edits,
  };
  const image = convertToImage(photo);
  const scene = createScene(state, image, {createdAt, randomSeed}, await resourcesPromise);
  const bitmap = renderBitmap(scaleSize(scene.size, scale), canvas =>
    drawScene(canvas, scene, scale),
  );
  scene.frame.picture.dispose();
  image.dispose();
  return bitmap;
}
