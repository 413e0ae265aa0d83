import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useBalance} from '../hooks/queries/useBalance';
import {formatCount} from '../text/formatting';
import {CreditPill} from './CreditPill';
import {PressableScale} from './PressableScale';

/** Shows the balance and opens the credit store. */
export function BalanceChip(): ReactNode {
  const navigation = useNavigation();
  const {balance, isStale} = useBalance();
  return (
    <PressableScale
      aria-label={`${isStale ? 'Last known balance' : 'Balance'}: ${formatCount(balance, 'credit')}`}
      accessibilityHint="Opens the credit store"
      onPress={() => navigation.navigate('CreditStore')}
      style={styles.chip}
    >
      <CreditPill label={String(balance)} isStale={isStale} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  chip: {justifyContent: 'center'},
});
