import type {Locator, Page} from '@playwright/test';
import type {Point} from '../../src/project/geometry';

const MOVE_STEP_COUNT = 12;

/** Returns the page position at the given fractions of the element's width and height. */
export async function getPointIn(
  locator: Locator,
  xFraction = 0.5,
  yFraction = 0.5,
): Promise<Point> {
  const {x, y, width, height} = (await locator.boundingBox())!;
  return {x: x + width * xFraction, y: y + height * yFraction};
}

/**
 * Touches, moves and lifts one finger per point. `getPoints` maps the progress, from 0 to 1, to
 * the fingers' positions. `beforeLift` runs while the fingers are still down.
 */
export async function performTouchGesture(
  page: Page,
  getPoints: (progress: number) => Point[],
  beforeLift?: () => Promise<void>,
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= MOVE_STEP_COUNT; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: getPoints(step / MOVE_STEP_COUNT).map((point, id) => ({...point, id})),
    });
  }
  await beforeLift?.();
  await session.send('Input.dispatchTouchEvent', {type: 'touchEnd', touchPoints: []});
  await session.detach();
}

export function dragFinger(
  page: Page,
  from: Point,
  to: Point,
  beforeLift?: () => Promise<void>,
): Promise<void> {
  return performTouchGesture(
    page,
    progress => [{x: from.x + (to.x - from.x) * progress, y: from.y + (to.y - from.y) * progress}],
    beforeLift,
  );
}

/** Taps `point` twice, 200 ms apart by the events' own clock. `betweenTaps` may take any time. */
export async function tapTwice(
  page: Page,
  point: Point,
  betweenTaps: () => Promise<void>,
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  async function tapAt(timestamp: number): Promise<void> {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [point],
      timestamp,
    });
    await session.send('Input.dispatchTouchEvent', {type: 'touchEnd', touchPoints: [], timestamp});
  }
  const startSeconds = Date.now() / 1000;
  await tapAt(startSeconds);
  await betweenTaps();
  await tapAt(startSeconds + 0.2);
  await session.detach();
}
