import type {ReactNode} from 'react';
import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';
import {useTheme} from '../providers/ThemeProvider';
import type {ColorName} from '../theme/colors';
import type {IconName} from '../theme/icons';
import {RADIUS, SIZE, SPACING} from '../theme/layout';
import {MAX_CONTROL_FONT_SCALE} from '../theme/typography';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {PressableScale} from './PressableScale';
import {Spinner} from './Spinner';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'text' | 'link' | 'overlay';

interface ButtonColors {
  text: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

const VARIANT_COLORS: Record<ButtonVariant, ButtonColors> = {
  primary: {text: 'buttonText', fill: 'buttonFill'},
  secondary: {text: 'textPrimary', fill: 'surface', border: 'border'},
  destructive: {text: 'buttonText', fill: 'destructiveFill'},
  text: {text: 'textSecondary'},
  link: {text: 'accent'},
  overlay: {text: 'overlayText', fill: 'overlayFill'},
};

const DISABLED_FILLED_COLORS: ButtonColors = {text: 'textSecondary', fill: 'tileSurface'};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactNode {
  const {palette} = useTheme();
  const isFilled = VARIANT_COLORS[variant].fill !== undefined;
  const {text, fill, border} =
    isDisabled && isFilled ? DISABLED_FILLED_COLORS : VARIANT_COLORS[variant];
  return (
    <PressableScale
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      isDimmedWhenDisabled={!isFilled}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        fill && {backgroundColor: palette[fill]},
        border && [styles.bordered, {borderColor: palette[border]}],
        style,
      ]}
    >
      {isBusy && <Spinner color={text} />}
      {icon && !isBusy && <Icon name={icon} size={isCompact ? 16 : 20} color={text} />}
      <AppText
        variant={isCompact ? 'buttonSmall' : 'button'}
        color={text}
        align="center"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.button,
  },
  compact: {
    minWidth: 72,
    minHeight: SIZE.touchTarget,
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADIUS.tile,
  },
  bordered: {borderWidth: 1},
});
