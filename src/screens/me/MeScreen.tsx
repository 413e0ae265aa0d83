import {useNavigation, useScrollToTop} from '@react-navigation/native';
import {type ReactNode, useRef} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useStore} from 'zustand';
import {AdSlot} from '../../components/AdSlot';
import {AppText} from '../../components/AppText';
import {BalanceBanner} from '../../components/BalanceBanner';
import {Button} from '../../components/Button';
import {ListRow} from '../../components/ListRow';
import {ListSection} from '../../components/ListSection';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {useBalanceRefetchOnFocus} from '../../hooks/queries/useBalance';
import {useWorkflow} from '../../hooks/useWorkflow';
import {useAppContext} from '../../providers/AppContextProvider';
import {describeUnfinishedPurchases} from '../../text/purchaseText';
import {PAGE_MARGIN, SPACING} from '../../theme/layout';
import {restorePurchasesWithToast} from '../../workflows/purchases/restorePurchases';
import {AiSharingRow} from './AiSharingRow';
import {SignedInSection} from './SignedInSection';

export function MeScreen(): ReactNode {
  const navigation = useNavigation();
  const {stores} = useAppContext();
  const email = useStore(stores.session, session => session.account?.email);
  const purchaseNotices = describeUnfinishedPurchases(useStore(stores.purchases));
  const restoreMutation = useWorkflow(restorePurchasesWithToast);
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);
  useBalanceRefetchOnFocus();

  return (
    <Screen>
      <ScrollView
        ref={scrollViewRef}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        <AppText variant="title" role="heading">
          Me
        </AppText>
        <BalanceBanner>
          <Button
            label="Buy credits"
            icon="add"
            variant="overlay"
            isCompact
            onPress={() => navigation.navigate('CreditStore')}
          />
        </BalanceBanner>
        {purchaseNotices.map(notice => (
          <Notice key={notice.title} {...notice} />
        ))}
        <ListSection title="Privacy">
          <AiSharingRow />
          <ListRow
            icon="shield-checkmark"
            title="About and privacy"
            hasChevron
            onPress={() => navigation.navigate('About')}
          />
        </ListSection>
        <ListSection title="Credits">
          <ListRow
            icon="receipt"
            title="Credit history"
            hasChevron
            onPress={() => navigation.navigate('CreditHistory')}
          />
          <ListRow
            icon="refresh"
            title="Restore purchases"
            isBusy={restoreMutation.isPending}
            onPress={restoreMutation.mutate}
          />
        </ListSection>
        {email ? (
          <SignedInSection email={email} />
        ) : (
          <ListSection title="Account">
            <ListRow
              icon="mail"
              title="Sign in"
              detail="Optional. Keeps your credits if you reinstall or change phones."
              hasChevron
              onPress={() => navigation.navigate('SignInEmail')}
            />
          </ListSection>
        )}
      </ScrollView>
      <AdSlot />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: SPACING.md, paddingHorizontal: PAGE_MARGIN, paddingVertical: SPACING.md},
});
