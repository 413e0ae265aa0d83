import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {BalanceBanner} from '../../components/BalanceBanner';
import {CreditPill} from '../../components/CreditPill';
import {PageHeading} from '../../components/PageHeading';
import {useBalance} from '../../hooks/queries/useBalance';
import {useIsShortScreen} from '../../hooks/useIsShortScreen';
import type {AiEditSubject} from '../../project/aiInput';
import {describeEditCost} from '../../text/aiJobText';
import {describeBalance, formatBalance, getBalanceLabel} from '../../text/balanceText';
import {SPACING} from '../../theme/layout';
import {ApproximationCard} from './ApproximationCard';

/** On a short screen this replaces the banner of `StoreHeader`, so that all packs fit. */
export function ShortScreenBalance(): ReactNode {
  const {balance, isStale} = useBalance();
  return (
    useIsShortScreen() && (
      <View
        accessible
        role="group"
        aria-label={`${getBalanceLabel({balance, isStale})}: ${describeBalance(balance)}`}
      >
        <CreditPill label={formatBalance(balance)} isStale={isStale} />
      </View>
    )
  );
}

interface StoreHeaderProps {
  subject: AiEditSubject | undefined;
}

export function StoreHeader({subject}: StoreHeaderProps): ReactNode {
  const isShortScreen = useIsShortScreen();
  const subtitle = subject
    ? describeEditCost(subject.edit, subject.projectIds.length, 'needs')
    : 'Credits pay for AI looks and retouches.';
  return (
    <>
      <View style={styles.row}>
        {subject?.projectIds[0] && (
          <ApproximationCard projectId={subject.projectIds[0]} edit={subject.edit} />
        )}
        <View style={styles.heading}>
          <PageHeading title="Load more film">{subtitle}</PageHeading>
        </View>
      </View>
      {!isShortScreen && <BalanceBanner />}
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm},
  heading: {flex: 1},
});
