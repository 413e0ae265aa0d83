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
 * another control. A control whose `label` has changed counts as another one.
 */
export function useGuardedPress(
  label: string | undefined,
  onPress: PressHandler | null | undefined,
): {onPressIn: PressHandler; onPress: PressHandler} {
  const controlKey = `${useId()} ${label}`;
  const isIgnored = useRef(false);

  return {
    onPressIn({nativeEvent: {pageX, pageY, timestamp}}) {
      const tap = {controlKey, x: pageX, y: pageY, timestampMs: timestamp};
      isIgnored.current = previousTap !== null && isSecondTapOnOtherControl(previousTap, tap);
      if (!isIgnored.current) {
        previousTap = tap;
      }
    },
    onPress(event) {
      if (!isIgnored.current) {
        onPress?.(event);
      }
      isIgnored.current = false;
    },
  };
}
