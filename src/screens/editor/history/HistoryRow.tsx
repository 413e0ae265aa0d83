import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../../../components/AppText';
import {IconBadge} from '../../../components/IconBadge';
import {PressableScale} from '../../../components/PressableScale';
import {useTheme} from '../../../providers/ThemeProvider';
import type {IconName} from '../../../theme/icons';
import {SPACING} from '../../../theme/layout';
import {MAX_CONTROL_FONT_SCALE} from '../../../theme/typography';

interface HistoryRowProps {
  icon: IconName;
  title: string;
  /** 0 for the current step, and positive for an undone one. */
  stepOffset: number;
  height: number;
  onPress: () => void;
}

export function HistoryRow({icon, title, stepOffset, height, onPress}: HistoryRowProps): ReactNode {
  const {palette} = useTheme();
  const isCurrent = stepOffset === 0;
  return (
    <PressableScale
      aria-selected={isCurrent}
      onPress={onPress}
      style={[
        styles.row,
        {height, borderColor: palette.border},
        isCurrent && {backgroundColor: palette.accentSurface},
      ]}
    >
      <IconBadge icon={icon} />
      <AppText
        variant="bodyMedium"
        color={stepOffset > 0 ? 'textSecondary' : 'textPrimary'}
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      {stepOffset >= 0 && (
        <AppText
          variant="caption"
          color={isCurrent ? 'accent' : 'textSecondary'}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          {isCurrent ? 'Current' : 'Undone'}
        </AppText>
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    borderTopWidth: 1,
  },
  title: {flex: 1},
});
