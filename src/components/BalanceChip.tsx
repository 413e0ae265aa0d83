import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useBalance} from '../hooks/queries/useBalance';
import {describeBalance, formatBalance} from '../text/balanceText';
import {CreditPill} from './CreditPill';
import {PressableScale} from './PressableScale';

interface BalanceChipProps {
  isCompact?: boolean;
}

/** Shows the balance and opens the credit store. */
export function BalanceChip({isCompact}: BalanceChipProps): ReactNode {
  const navigation = useNavigation();
  const {balance, isStale} = useBalance();
  return (
    <PressableScale
      aria-label={`${isStale && balance !== null ? 'Last known balance' : 'Balance'}: ${describeBalance(balance)}`}
      accessibilityHint="Opens the credit store"
      onPress={() => navigation.navigate('CreditStore')}
      style={styles.chip}
    >
      <CreditPill label={formatBalance(balance)} isStale={isStale} isCompact={isCompact} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  chip: {flexShrink: 1, justifyContent: 'center'},
});
