import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useBalance} from '../hooks/queries/useBalance';
import {describeBalance, formatBalance, getBalanceLabel} from '../text/balanceText';
import {SPACING} from '../theme/layout';
import {MAX_CONTROL_FONT_SCALE} from '../theme/typography';
import {AppText} from './AppText';
import {FilmBanner} from './FilmBanner';
import {Icon} from './Icon';

/** The balance on a strip of film. Its children go at the end of the row. */
export function BalanceBanner({children}: PropsWithChildren): ReactNode {
  const {balance, isStale} = useBalance();
  const label = getBalanceLabel({balance, isStale});
  return (
    <FilmBanner>
      <View
        accessible
        role="group"
        aria-label={`${label}: ${describeBalance(balance)}`}
        style={styles.fill}
      >
        <View style={styles.labelRow}>
          {isStale && <Icon name="cloud-offline" size={13} color="overlayTextSecondary" />}
          <AppText variant="overline" color="overlayTextSecondary" style={styles.fill}>
            {label}
          </AppText>
        </View>
        {balance === null && isStale ? (
          <AppText variant="heading" color="overlayTextSecondary" style={styles.unknown}>
            Unknown
          </AppText>
        ) : (
          <View style={[styles.amountRow, isStale && styles.stale]}>
            <AppText
              variant="display"
              color="overlayText"
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            >
              {formatBalance(balance)}
            </AppText>
            <AppText variant="subheading" color="overlayTextSecondary">
              {balance === 1 ? 'credit' : 'credits'}
            </AppText>
          </View>
        )}
      </View>
      {children}
    </FilmBanner>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  labelRow: {flexDirection: 'row', alignItems: 'center', gap: 6},
  amountRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  unknown: {paddingVertical: SPACING.md},
  stale: {opacity: 0.7},
});
