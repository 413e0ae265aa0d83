import type {ComponentProps, PropsWithChildren, ReactNode} from 'react';
import {type LayoutChangeEvent, StyleSheet} from 'react-native';
import {useTheme} from '../providers/ThemeProvider';
import type {IconName} from '../theme/icons';
import {RADIUS} from '../theme/layout';
import {MAX_CONTROL_FONT_SCALE} from '../theme/typography';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {PressableScale} from './PressableScale';

interface ChipProps extends PropsWithChildren {
  label: string;
  /** What the screen reader says, when that is more than `label`. */
  accessibilityLabel?: string;
  icon?: IconName;
  isSelected?: boolean;
  onPress: () => void;
  onLayout?: (event: LayoutChangeEvent) => void;
}

/** A pill-shaped button. Its children follow the label. */
export function Chip({
  label,
  accessibilityLabel = label,
  icon,
  isSelected,
  onPress,
  onLayout,
  children,
}: ChipProps): ReactNode {
  const {palette} = useTheme();
  const borderColor = isSelected ? palette.accent : palette.border;
  return (
    <PressableScale
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={() => onPress()}
      onLayout={onLayout}
      style={[styles.chip, {backgroundColor: palette.surface, borderColor}]}
    >
      {icon && <Icon name={icon} size={16} />}
      <AppText variant="captionStrong" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {label}
      </AppText>
      {children}
    </PressableScale>
  );
}

/** A round button that matches a `Chip`. */
export function IconChip(props: ComponentProps<typeof IconButton>): ReactNode {
  const {palette} = useTheme();
  return (
    <IconButton
      iconSize={20}
      fill="surface"
      {...props}
      style={[styles.iconChip, {borderColor: palette.border}, props.style]}
    />
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  iconChip: {borderWidth: 1},
});
