import {Skia} from '@shopify/react-native-skia';
import {encodeOnCpuSurface} from '../../src/native/pictureEncoder';
import {createAestheticChoice} from '../../src/project/cameraChoices';
import {createFilter} from '../../src/project/colorParams';
import {findCropHandle, moveCrop, resizeCrop, scaleCrop} from '../../src/project/cropDragging';
import {straightenCrop} from '../../src/project/cropEditing';
import {NO_CROP} from '../../src/project/cropParams';
import {computeCropView} from '../../src/project/cropView';
import {createFrame} from '../../src/project/frameParams';
import {constrainSticker} from '../../src/project/sticker';
import {computeHandleOffsets, dragResizeHandle} from '../../src/project/stickerHandles';
import {
  anchorSticker,
  createStickerLayout,
  findStickerAt,
  listStickerCopies,
} from '../../src/project/stickerLayout';
import {createCameraOverlay, drawCameraOverlay} from '../../src/renderer/cameraOverlay';
import {drawCameraFrame} from '../../src/renderer/drawCameraFrame';
import {drawCropOverlay} from '../../src/renderer/drawCropOverlay';
import {drawUncroppedScene} from '../../src/renderer/drawUncroppedScene';
import {recordScreenPicture} from '../../src/renderer/recordScreenPicture';
import {loadRenderResources} from '../../src/renderer/renderResources';
import type {Scene} from '../../src/renderer/scene';
import {createStickerParams} from '../support/edits';
import {
  type Bitmap,
  computeMeanDifference,
  convertToImage,
  createQuadrantBitmap,
  renderBitmap,
} from '../support/pixels';
import {createTestScene} from '../support/scenes';
import {copyToWorkletRuntime} from '../support/workletRuntime';

const SIZE = {width: 24, height: 32};
const BOUNDS = {x: 0, y: 0, ...SIZE};
const PHOTO = createQuadrantBitmap(SIZE);
const CROP = {...NO_CROP, rect: {x: 0.3, y: 0.3, w: 0.4, h: 0.4}, straightenDegrees: 5};
const STICKER = createStickerParams({anchor: 'photo'});
const EDITS = {
  crop: CROP,
  filter: {...createFilter('sepia'), grain: 50},
  adjust: {exposure: 20, warmth: 20, contrast: 20, saturation: 20},
  frame: {...createFrame('booth-strip'), effects: [{effectId: 'vhs' as const, amount: 50}]},
  stickers: [STICKER],
};

/** Returns its argument, or its copy in a worklet runtime. */
type Transfer = <Value>(value: Value) => Value;

const scenePromise = createTestScene(PHOTO, EDITS);

const ENTRY_POINTS: Record<string, (transfer: Transfer, scene: Scene) => unknown> = {
  'the canvas and the encoder': (transfer, scene) =>
    transfer(encodeOnCpuSurface)(transfer(recordScreenPicture)(transfer(scene), BOUNDS, SIZE, 1), {
      ...SIZE,
      encoding: {format: 'jpeg', quality: 90},
    }),
  'the crop canvas': (transfer, scene) =>
    renderBitmap(SIZE, canvas => {
      const view = transfer(computeCropView)(CROP, {crop: CROP, strength: 0.5}, SIZE, BOUNDS);
      transfer(drawUncroppedScene)(canvas, transfer(scene), view, 5, 1);
      transfer(drawCropOverlay)(canvas, view.cropRect, 1);
    }),
  'the crop gestures': transfer => {
    const limits = {imageSize: SIZE, minEdge: 2};
    const handle = transfer(findCropHandle)({x: 0, y: 0}, BOUNDS, 4)!;
    return [
      transfer(resizeCrop)(CROP, handle, {x: -20, y: -20}, limits),
      transfer(moveCrop)(CROP, {x: 20, y: 20}, SIZE),
      transfer(scaleCrop)(CROP, 3, limits),
      transfer(straightenCrop)(CROP, 45, SIZE),
    ];
  },
  'the sticker gestures': (transfer, scene) => {
    const layout = transfer(createStickerLayout(scene, scene.frame.layout));
    const shown = transfer(listStickerCopies)(STICKER, layout)[0]!.sticker;
    const {resize} = transfer(computeHandleOffsets)(shown, BOUNDS, SIZE, 4);
    const dragged = transfer(dragResizeHandle)(shown, resize, {x: 3, y: 1}, SIZE);
    return [
      transfer(findStickerAt)([STICKER], layout, {x: 0, y: 0}, 4),
      transfer(anchorSticker)(transfer(constrainSticker)(dragged, 1), layout),
    ];
  },
};

it.each(Object.entries(ENTRY_POINTS))(
  'gives the same result for %s in a worklet runtime',
  async (_name, run) => {
    const scene = await scenePromise;

    expect(run(copyToWorkletRuntime, scene)).toEqual(run(value => value, scene));
  },
);

it('draws the same camera frame in a worklet runtime', async () => {
  const resources = await loadRenderResources();
  const {aesthetics, colorResources} = resources;
  const frame = {image: convertToImage(PHOTO), matrix: Skia.Matrix(), outputSize: SIZE};
  const {filter, adjust} = EDITS;
  const preset = {...createAestheticChoice('euphoria-neon').preset, filter, adjust};
  const overlay = createCameraOverlay({...preset, frame: EDITS.frame}, resources);
  const render = (transfer: Transfer): Bitmap =>
    renderBitmap(SIZE, canvas => {
      transfer(drawCameraFrame)(canvas, frame, preset, transfer({aesthetics, colorResources}));
      transfer(drawCameraOverlay)(canvas, transfer(overlay), SIZE);
    });

  // The two differ in their random grain, whose deviation is at most 6 in 255.
  expect(
    computeMeanDifference(
      render(copyToWorkletRuntime),
      render(value => value),
    ),
  ).toBeLessThan(7);
});
