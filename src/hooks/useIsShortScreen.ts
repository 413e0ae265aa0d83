import {useSafeAreaFrame} from 'react-native-safe-area-context';

const MIN_REGULAR_HEIGHT = 780;

/** True when a screen should leave out its artwork to keep its controls in view. */
export function useIsShortScreen(): boolean {
  return useSafeAreaFrame().height < MIN_REGULAR_HEIGHT;
}
