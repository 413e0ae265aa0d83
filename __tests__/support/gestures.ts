import {act} from '@testing-library/react-native';
import {
  createGestureController,
  type GestureController,
} from 'react-native-gesture-handler/jest-utils';
import type {Point} from '../../src/project/geometry';

export function waitForFrame(): Promise<unknown> {
  return act(() => new Promise(requestAnimationFrame));
}

/** Moves a finger by `delta` over ten frames, and leaves it down. */
export async function beginDrag(
  testId: string,
  from: Point,
  delta: Point,
): Promise<GestureController> {
  const gesture = createGestureController(testId);
  gesture.begin({...from});
  gesture.activate({...from, translationX: 0, translationY: 0});
  for (let step = 1; step <= 10; step++) {
    const translationX = (delta.x * step) / 10;
    const translationY = (delta.y * step) / 10;
    gesture.update({
      x: from.x + translationX,
      y: from.y + translationY,
      translationX,
      translationY,
    });
    await waitForFrame();
  }
  return gesture;
}

export async function performDrag(testId: string, from: Point, delta: Point): Promise<void> {
  (await beginDrag(testId, from, delta)).end();
  await waitForFrame();
}
