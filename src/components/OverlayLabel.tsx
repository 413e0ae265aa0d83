import type {PropsWithChildren, ReactNode} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {type ColorName, FIXED_COLORS} from '../theme/colors';
import type {IconName} from '../theme/icons';
import {RADIUS} from '../theme/layout';
import {MAX_CONTROL_FONT_SCALE} from '../theme/typography';
import {AppText} from './AppText';
import {Icon} from './Icon';

interface OverlayLabelProps extends PropsWithChildren {
  icon?: IconName;
  iconColor?: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** Light text on a dark pill, which is legible over any photo. */
export function OverlayLabel({
  icon,
  iconColor = 'overlayText',
  style,
  children,
}: OverlayLabelProps): ReactNode {
  return (
    <View style={[styles.pill, style]}>
      {icon && <Icon name={icon} size={14} color={iconColor} />}
      <AppText
        variant="footnote"
        color="overlayText"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 9,
    paddingVertical: 5,
    borderRadius: RADIUS.tile,
    backgroundColor: FIXED_COLORS.overlayFill,
  },
});
