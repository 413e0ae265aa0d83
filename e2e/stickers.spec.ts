import sharp from 'sharp';
import type {Point} from '../src/project/geometry';
import type {AppDriver} from './support/AppDriver';
import {takeStableScreenshot} from './support/captureScreen';
import {describeEntryPoints} from './support/entryPoints';
import {expect, test} from './support/fixtures';
import {createPlainPhoto} from './support/images';
import {dragFinger, getPointIn, performTouchGesture} from './support/touch';

/** A square photo's edge on the canvas of a 390 pt screen. */
const PHOTO_EDGE = 366;
const STICKER_EDGE = 0.3 * PHOTO_EDGE;

/** `x`, `y` and `size` are fractions of the image's edge. */
interface HeartGeometry {
  x: number;
  y: number;
  size: number;
  /** The clockwise direction of the heart's gradient, from its light side to its dark side. */
  angleDegrees: number;
}

function computeCentroid(points: Point[]): Point {
  return {
    x: points.reduce((sum, point) => sum + point.x, 0) / points.length,
    y: points.reduce((sum, point) => sum + point.y, 0) / points.length,
  };
}

/** Measures the red pixels of a square image. */
async function measureHeart(image: Buffer): Promise<HeartGeometry> {
  const {data, info} = await sharp(image).removeAlpha().raw().toBuffer({resolveWithObject: true});
  const redPixels = Array.from({length: info.width * info.height}, (_value, index) => ({
    x: (index % info.width) / info.width,
    y: Math.floor(index / info.width) / info.height,
    redness: data[index * 3]! - data[index * 3 + 1]!,
  })).filter(({redness}) => redness > 60);
  const lightSide = computeCentroid(redPixels.filter(({redness}) => redness < 160));
  const center = computeCentroid(redPixels);
  return {
    ...center,
    size: Math.sqrt(redPixels.length) / info.width,
    angleDegrees: (Math.atan2(center.y - lightSide.y, center.x - lightSide.x) * 180) / Math.PI,
  };
}

function getHeartCenter(app: AppDriver): Promise<Point> {
  return getPointIn(app.root.getByRole('img', {name: 'Heart sticker'}));
}

async function measureHeartOnCanvas(app: AppDriver): Promise<HeartGeometry> {
  const {x, y} = await getPointIn(app.getCanvas());
  const clip = {
    x: x - PHOTO_EDGE / 2,
    y: y - PHOTO_EDGE / 2,
    width: PHOTO_EDGE,
    height: PHOTO_EDGE,
  };
  await app.page.touchscreen.tap(clip.x + 10, clip.y + PHOTO_EDGE - 10);
  await expect(app.getButton('Remove sticker')).toBeHidden();
  return measureHeart(await takeStableScreenshot(app.page, clip));
}

test.beforeEach(async ({app, editor, page}) => {
  await app.openEditor(await createPlainPhoto(1000, 1000, 'navy'));
  await editor.applyFreeEdit('Stickers', 'Heart');
  await dragFinger(page, await getHeartCenter(app), await getPointIn(app.getCanvas()));
  await expect(app.getButton('Remove sticker')).toBeVisible();
});

describeEntryPoints(() => {
  test('acceptance 12: the saved image has the sticker where two fingers left it', async ({
    app,
    page,
  }) => {
    const initial = await measureHeartOnCanvas(app);
    const center = await getPointIn(app.getCanvas());

    await performTouchGesture(page, progress =>
      [-1, 1].map(side => {
        const radius = side * (40 + 70 * progress);
        const angle = (progress * Math.PI) / 3;
        return {
          x: center.x + 60 * progress + radius * Math.cos(angle),
          y: center.y - 50 * progress + radius * Math.sin(angle),
        };
      }),
    );
    const shown = await measureHeartOnCanvas(app);
    const saved = await measureHeart(await app.tapAndReceiveImage('Save'));

    // Each recognizer ignores the movement before it activates, so these are lower bounds.
    expect(saved.x - initial.x).toBeGreaterThan(0.12);
    expect(initial.y - saved.y).toBeGreaterThan(0.09);
    expect(saved.size / initial.size).toBeGreaterThan(1.4);
    expect(saved.angleDegrees - initial.angleDegrees).toBeGreaterThan(45);
    expect(Math.hypot(saved.x - shown.x, saved.y - shown.y)).toBeLessThan(0.005);
    expect(saved.size).toBeCloseTo(shown.size, 2);
    // The canvas has a third of the export's resolution, which limits the angle's precision.
    expect(Math.abs(saved.angleDegrees - shown.angleDegrees)).toBeLessThan(2);
  });
});

test('the corner handle resizes and rotates with one finger', async ({app, page}) => {
  const center = await getHeartCenter(app);
  const corner = await getPointIn(app.root.getByTestId('sticker-corner-handle'));
  const doubledOffset = corner.x - center.x + STICKER_EDGE / 2;

  await dragFinger(page, corner, {x: center.x - doubledOffset, y: center.y + doubledOffset});

  const transformed = await measureHeartOnCanvas(app);
  await app.tapButton('Undo');
  const initial = await measureHeartOnCanvas(app);
  expect(transformed.size / initial.size).toBeCloseTo(2, 1);
  expect(Math.abs(transformed.angleDegrees - initial.angleDegrees - 90)).toBeLessThan(2);
});

test('the remove handle removes only the selected sticker', async ({app}) => {
  await app.tapButton('Daisy');

  await app.tapButton('Remove sticker');

  await expect(app.root.getByRole('img', {name: / sticker$/})).toHaveAccessibleName(
    'Heart sticker',
  );
});

test('the smallest sticker moves when its centre is dragged', async ({app, page}) => {
  const center = await getHeartCenter(app);
  await dragFinger(page, await getPointIn(app.root.getByTestId('sticker-corner-handle')), {
    x: center.x + 20,
    y: center.y + 20,
  });
  const initial = await measureHeartOnCanvas(app);
  await page.touchscreen.tap(center.x, center.y);
  await expect(app.getButton('Remove sticker')).toBeVisible();

  await dragFinger(page, center, {x: center.x + 100, y: center.y});

  const moved = await measureHeartOnCanvas(app);
  expect(moved.x - initial.x).toBeGreaterThan(0.2);
  expect(moved.size).toBeCloseTo(initial.size, 2);
});
