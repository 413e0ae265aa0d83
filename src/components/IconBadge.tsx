import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../providers/ThemeProvider';
import type {ColorName} from '../theme/colors';
import type {IconName} from '../theme/icons';
import {RADIUS} from '../theme/layout';
import {Icon} from './Icon';

export const ICON_BADGE_SIZE = 32;

interface IconBadgeProps {
  icon: IconName;
  color?: ColorName;
  isLarge?: boolean;
}

export function IconBadge({icon, color = 'accent', isLarge = false}: IconBadgeProps): ReactNode {
  const {palette} = useTheme();
  return (
    <View style={[styles.badge, isLarge && styles.large, {backgroundColor: palette.accentSurface}]}>
      <Icon name={icon} size={isLarge ? 26 : 18} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: ICON_BADGE_SIZE,
    height: ICON_BADGE_SIZE,
    borderRadius: RADIUS.badge,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: {width: 52, height: 52, borderRadius: RADIUS.button},
});
