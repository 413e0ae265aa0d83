import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {BalanceChip} from '../../components/BalanceChip';
import {StackPage} from '../../components/StackPage';
import {useBalanceRefetchOnFocus} from '../../hooks/queries/useBalance';
import {SPACING} from '../../theme/layout';
import {LedgerList} from './LedgerList';

export function CreditHistoryScreen(): ReactNode {
  useBalanceRefetchOnFocus();
  return (
    <StackPage exitButton="back" isScrollable={false}>
      <View style={styles.header}>
        <AppText variant="title" role="heading" style={styles.title}>
          Credit history
        </AppText>
        <BalanceChip />
      </View>
      <LedgerList />
    </StackPage>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingBottom: SPACING.sm,
  },
  title: {flex: 1},
});
