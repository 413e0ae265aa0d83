import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {RADIUS, SPACING} from '../theme/layout';
import {AppText, SINGLE_LINE} from './AppText';
import {Card} from './Card';
import {Icon} from './Icon';

interface CreditPillProps {
  label: string;
  isStale?: boolean;
  isCompact?: boolean;
}

/** A cost or a balance. */
export function CreditPill({
  label,
  isStale = false,
  isCompact = false,
}: CreditPillProps): ReactNode {
  return (
    <Card style={[styles.pill, isCompact && styles.compact]}>
      <Icon
        name={isStale ? 'cloud-offline' : 'sparkles'}
        size={isCompact ? 14 : 16}
        color={isStale ? 'textSecondary' : 'creditIcon'}
      />
      <AppText
        variant="buttonSmall"
        color={isStale ? 'textSecondary' : 'textPrimary'}
        {...SINGLE_LINE}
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
  compact: {gap: 3, paddingHorizontal: SPACING.sm},
});
