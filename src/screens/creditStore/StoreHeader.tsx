import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {BalanceBanner, getBalanceLabel} from '../../components/BalanceBanner';
import {CreditPill} from '../../components/CreditPill';
import {PageHeading} from '../../components/PageHeading';
import {useBalance} from '../../hooks/queries/useBalance';
import {useIsShortScreen} from '../../hooks/useIsShortScreen';
import {describeBalance, formatBalance} from '../../text/balanceText';
import {SPACING} from '../../theme/layout';

interface StoreHeaderProps {
  subtitle: string;
}

/** On a short screen the balance is a pill instead of the banner, so that all packs fit. */
export function StoreHeader({subtitle}: StoreHeaderProps): ReactNode {
  const {balance, isStale} = useBalance();
  const isShortScreen = useIsShortScreen();
  return (
    <>
      <View style={styles.row}>
        <View style={styles.heading}>
          <PageHeading title="Load more film">{subtitle}</PageHeading>
        </View>
        {isShortScreen && (
          <View
            accessible
            role="group"
            aria-label={`${getBalanceLabel({balance, isStale})}: ${describeBalance(balance)}`}
          >
            <CreditPill label={formatBalance(balance)} isStale={isStale} />
          </View>
        )}
      </View>
      {!isShortScreen && <BalanceBanner />}
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm},
  heading: {flex: 1},
});
