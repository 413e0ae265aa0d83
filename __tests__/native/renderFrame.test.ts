import {Skia} from '@shopify/react-native-skia';
import type {CameraOrientation, Frame} from 'react-native-vision-camera';
import {renderToTexture} from 'react-native-vision-camera-skia';
import {renderFrame} from '../../src/native/camera/renderFrame';
import {
  type CameraChoice,
  createAestheticChoice,
  EMPTY_CHOICE,
} from '../../src/project/cameraChoices';
import {drawAesthetic} from '../../src/renderer/aesthetics/drawAesthetic';
import {drawCameraFrame} from '../../src/renderer/drawCameraFrame';
import {loadRenderResources} from '../../src/renderer/renderResources';
import {
  type Bitmap,
  computeMeanDifference,
  convertToImage,
  convertToSharp,
  createQuadrantBitmap,
  decodeBitmap,
  renderBitmap,
} from '../support/pixels';

// The Skia package's own rendering code runs here, on a CPU surface.
jest.mock('react-native-vision-camera', () => ({}));
jest.mock('react-native-vision-camera-skia/lib/SurfacesCache', () => ({
  getSurface: (width: number, height: number) => mockMakeSurface(width, height),
}));
const mockMakeSurface = (width: number, height: number): unknown =>
  Skia.Surface.Make(width, height);

const OUTPUT_SIZE = {width: 30, height: 40};
const UPRIGHT_SCENE = createQuadrantBitmap(OUTPUT_SIZE);
const SENSOR_ROTATION_DEGREES = {up: 0, right: 90, down: 180, left: 270};
const SENSORS: [orientation: CameraOrientation, isMirrored: boolean][] = [
  ['up', false],
  ['left', false],
  ['right', true],
  ['down', true],
];

const resourcesPromise = loadRenderResources();
const disposeFrame = jest.fn();

/** Returns the frame in which a sensor delivers `UPRIGHT_SCENE`. */
async function createFrame(orientation: CameraOrientation, isMirrored: boolean): Promise<Frame> {
  const sensorImage = convertToSharp(UPRIGHT_SCENE)
    .flop(isMirrored)
    .rotate(SENSOR_ROTATION_DEGREES[orientation]);
  const bitmap = await decodeBitmap(await sensorImage.png().toBuffer());
  jest.spyOn(Skia.Image, 'MakeImageFromNativeBuffer').mockReturnValue(convertToImage(bitmap));
  const frame: Partial<Frame> = {
    width: bitmap.width,
    height: bitmap.height,
    orientation,
    isMirrored,
    getNativeBuffer: () => ({pointer: BigInt(1), release: () => {}}),
    dispose: disposeFrame,
  };
  return frame as Frame;
}

async function renderViewfinder(
  frame: Frame,
  {preset}: CameraChoice = EMPTY_CHOICE,
): Promise<Bitmap> {
  const resources = await resourcesPromise;
  return renderBitmap(OUTPUT_SIZE, outputCanvas =>
    renderFrame(
      frame,
      onDraw => outputCanvas.drawImage(renderToTexture(frame, onDraw), 0, 0),
      (canvas, cameraFrame) => drawCameraFrame(canvas, cameraFrame, preset, resources),
    ),
  );
}

it.each(SENSORS)('draws a frame of orientation %s and isMirrored %s upright', async (...sensor) => {
  const result = await renderViewfinder(await createFrame(...sensor));

  expect(computeMeanDifference(result, UPRIGHT_SCENE)).toBe(0);
});

it.each(SENSORS)(
  'lights a frame of orientation %s and isMirrored %s like a tile',
  async (...sensor) => {
    const {aesthetics} = await resourcesPromise;
    const tile = renderBitmap(OUTPUT_SIZE, canvas =>
      drawAesthetic(
        canvas,
        convertToImage(UPRIGHT_SCENE),
        OUTPUT_SIZE,
        'euphoria-neon',
        aesthetics,
      ),
    );

    const result = await renderViewfinder(
      await createFrame(...sensor),
      createAestheticChoice('euphoria-neon'),
    );

    // The two differ in their grain, whose deviation is at most 6 in 255.
    expect(computeMeanDifference(result, tile)).toBeLessThan(7);
  },
);

it('returns each frame to the camera', async () => {
  disposeFrame.mockClear();

  await renderViewfinder(await createFrame('up', false));

  expect(disposeFrame).toHaveBeenCalledTimes(1);
});
