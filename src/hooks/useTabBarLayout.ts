import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SIZE, SPACING} from '../theme/layout';

interface TabBarLayout {
  /** From the bottom of the screen to the bottom of the floating tab bar. */
  bottomOffset: number;
  /** The space that a tab screen keeps clear at its bottom. */
  reservedHeight: number;
}

export function useTabBarLayout(): TabBarLayout {
  const bottomOffset = Math.max(useSafeAreaInsets().bottom, SPACING.md);
  return {bottomOffset, reservedHeight: bottomOffset + SIZE.tabBar + SPACING.md};
}
