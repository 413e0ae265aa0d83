import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {RADIUS, SPACING} from '../theme/layout';
import {MAX_CONTROL_FONT_SCALE} from '../theme/typography';
import {AppText} from './AppText';
import {Card} from './Card';
import {Icon} from './Icon';

interface CreditPillProps {
  label: string;
  isStale?: boolean;
}

/** A cost or a balance. */
export function CreditPill({label, isStale = false}: CreditPillProps): ReactNode {
  return (
    <Card style={styles.pill}>
      <Icon
        name={isStale ? 'cloud-offline' : 'sparkles'}
        size={16}
        color={isStale ? 'textSecondary' : 'creditIcon'}
      />
      <AppText
        variant="buttonSmall"
        color={isStale ? 'textSecondary' : 'textPrimary'}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
  },
});
