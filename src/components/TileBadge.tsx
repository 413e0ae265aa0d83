import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {type ColorName, FIXED_COLORS} from '../theme/colors';
import type {IconName} from '../theme/icons';
import {RADIUS} from '../theme/layout';
import {MAX_CONTROL_FONT_SCALE} from '../theme/typography';
import {AppText} from './AppText';
import {Icon} from './Icon';

interface TileBadgeProps {
  label: string;
  icon?: IconName;
  iconColor?: ColorName;
}

/** Lies over the bottom right corner of a `Tile`. */
export function TileBadge({
  label,
  icon,
  iconColor = 'overlayCreditIcon',
}: TileBadgeProps): ReactNode {
  return (
    <View style={styles.badge}>
      {icon && <Icon name={icon} size={10} color={iconColor} />}
      <AppText variant="label" color="overlayText" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: 4,
    bottom: 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.overlayFill,
  },
});
