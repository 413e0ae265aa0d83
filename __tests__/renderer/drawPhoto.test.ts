import {
  BLUE,
  computeMeanDifference,
  createBitmap,
  createQuadrantBitmap,
  getQuadrantColors,
  GREEN,
  RED,
  WHITE,
} from '../support/pixels';
import {renderScene} from '../support/scenes';

const quadrants = createQuadrantBitmap({width: 40, height: 20});
const checkerboard = createBitmap({width: 129, height: 65}, (x, y) =>
  (x + y) % 2 === 0 ? WHITE : [0, 0, 0],
);

it('copies every pixel of an unedited photo at full size', async () => {
  expect(computeMeanDifference(await renderScene(checkerboard), checkerboard)).toBe(0);
});

it('keeps only the cropped region', async () => {
  const output = await renderScene(quadrants, {crop: {rect: {x: 0.5, y: 0, w: 0.5, h: 1}}});

  expect(getQuadrantColors(output)).toEqual([GREEN, GREEN, WHITE, WHITE]);
});

it('rotates clockwise', async () => {
  const output = await renderScene(quadrants, {crop: {quarterTurnCount: 1}});

  expect(getQuadrantColors(output)).toEqual([BLUE, RED, WHITE, GREEN]);
});

it('flips before it rotates', async () => {
  const output = await renderScene(quadrants, {crop: {quarterTurnCount: 1, isFlipped: true}});

  expect(getQuadrantColors(output)).toEqual([WHITE, GREEN, BLUE, RED]);
});

it.each([0.3, 0.25, 0.15])(
  'draws a one-pixel checkerboard at scale %d as uniform grey',
  async scale => {
    const output = await renderScene(checkerboard, {scale});

    const redValues = output.pixels.filter((_value, index) => index % 4 === 0);
    // Mipmaps round down at each level, so middle grey is 127 give or take 2.
    expect(Math.min(...redValues)).toBeGreaterThanOrEqual(125);
    expect(Math.max(...redValues)).toBeLessThanOrEqual(129);
  },
);
