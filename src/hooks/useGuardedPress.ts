import {useId, useRef} from 'react';
import type {GestureResponderEvent} from 'react-native';
import type {Point} from '../project/geometry';

const DOUBLE_TAP_INTERVAL_MS = 500;
const DOUBLE_TAP_DISTANCE = 24;

type PressHandler = (event: GestureResponderEvent) => void;

interface Tap extends Point {
  controlKey: string;
  timestampMs: number;
}

let previousTap: Tap | null = null;

function isSecondTapOnOtherControl(first: Tap, second: Tap): boolean {
  return (
    first.controlKey !== second.controlKey &&
    second.timestampMs - first.timestampMs < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(second.x - first.x, second.y - first.y) < DOUBLE_TAP_DISTANCE
  );
}

/**
 * Returns press handlers that ignore the second tap of a double tap when its first tap was on
 * another control, and a press that began on another control. A control whose `label` has changed
 * counts as another one.
 */
export function useGuardedPress(
  label: string | undefined,
  onPress: PressHandler | null | undefined,
): {onPressIn: PressHandler; onPress: PressHandler} {
  const controlKey = `${useId()} ${label}`;
  // Null for the press of a screen reader, which has no `onPressIn`.
  const pressStart = useRef<{controlKey: string; isSecondTap: boolean} | null>(null);

  return {
    onPressIn({nativeEvent: {pageX, pageY, timestamp}}) {
      const tap = {controlKey, x: pageX, y: pageY, timestampMs: timestamp};
      const isSecondTap = previousTap !== null && isSecondTapOnOtherControl(previousTap, tap);
      pressStart.current = {controlKey, isSecondTap};
      if (!isSecondTap) {
        previousTap = tap;
      }
    },
    onPress(event) {
      const start = pressStart.current;
      pressStart.current = null;
      if (!start || (start.controlKey === controlKey && !start.isSecondTap)) {
        onPress?.(event);
      }
    },
  };
}
