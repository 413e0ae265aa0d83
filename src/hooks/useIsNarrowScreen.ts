import {useSafeAreaFrame} from 'react-native-safe-area-context';

const MIN_REGULAR_WIDTH = 360;

/** True when a row needs smaller text or fewer parts to fit on one line. */
export function useIsNarrowScreen(): boolean {
  return useSafeAreaFrame().width < MIN_REGULAR_WIDTH;
}
