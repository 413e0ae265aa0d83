import type {ReactNode} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {useTabBarLayout} from '../hooks/useTabBarLayout';
import {type ColorName, FIXED_COLORS} from '../theme/colors';
import {PAGE_MARGIN, RADIUS, SIZE} from '../theme/layout';
import {MAX_CONTROL_FONT_SCALE} from '../theme/typography';
import {AppText} from './AppText';
import {PressableScale, type PressableScaleProps} from './PressableScale';

/** The dark bar at the bottom of a tab screen. */
export function FloatingBar({style, ...viewProps}: ViewProps): ReactNode {
  const {bottomOffset} = useTabBarLayout();
  return <View {...viewProps} style={[styles.bar, {bottom: bottomOffset}, style]} />;
}

interface FloatingBarButtonProps extends PressableScaleProps {
  label: string | undefined;
  color: ColorName;
}

/** Its child is the icon. */
export function FloatingBarButton({
  label,
  color,
  style,
  children,
  ...pressableProps
}: FloatingBarButtonProps): ReactNode {
  return (
    <PressableScale {...pressableProps} aria-label={label} style={[styles.button, style]}>
      {children}
      <AppText variant="footnote" color={color} maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: PAGE_MARGIN,
    right: PAGE_MARGIN,
    height: SIZE.tabBar,
    flexDirection: 'row',
    padding: 7,
    borderRadius: RADIUS.banner,
    borderWidth: 1,
    borderColor: FIXED_COLORS.overlayBorder,
    backgroundColor: FIXED_COLORS.tabBar,
    boxShadow: `0 8px 20px ${FIXED_COLORS.shadow}`,
  },
  button: {flex: 1, alignItems: 'center', justifyContent: 'center', gap: 1, borderRadius: 17},
});
