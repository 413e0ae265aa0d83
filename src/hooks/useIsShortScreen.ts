import {useSafeAreaFrame} from 'react-native-safe-area-context';

const MIN_REGULAR_HEIGHT = 780;

/** True when a screen needs less artwork and lower controls to fit its content. */
export function useIsShortScreen(): boolean {
  return useSafeAreaFrame().height < MIN_REGULAR_HEIGHT;
}
