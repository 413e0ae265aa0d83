import type {StaticScreenProps} from '@react-navigation/native';
import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {NetworkError} from '../../api/errors';
import type {AiEditId} from '../../catalog/aiEditIds';
import {getAiEdit} from '../../catalog/aiEdits';
import type {Pack} from '../../catalog/packs';
import {AppText} from '../../components/AppText';
import {BalanceBanner} from '../../components/BalanceBanner';
import {Button} from '../../components/Button';
import {ErrorState} from '../../components/ErrorState';
import {formatCount} from '../../components/formatting';
import {Notice} from '../../components/Notice';
import {PageHeading} from '../../components/PageHeading';
import {StackPage} from '../../components/StackPage';
import {usePricedPacks} from '../../hooks/queries/usePricedPacks';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useWorkflow} from '../../hooks/useWorkflow';
import {useAppContext} from '../../providers/AppContextProvider';
import {SPACING} from '../../theme/layout';
import {restorePurchases} from '../../workflows/purchases/restorePurchases';
import {PackList} from './PackList';
import {useCheckout} from './useCheckout';

const DEFAULT_PACK_ID = 'credits_60';
const OFFLINE_ERROR = new NetworkError('offline', 'a purchase needs a connection');

/** The edit for which the balance was too low. */
type CreditStoreParams = {editId: AiEditId; photoCount: number} | undefined;

function getSubtitle(params: CreditStoreParams): string {
  if (!params) {
    return 'Credits pay for AI looks and retouches.';
  }
  const {name, cost} = getAiEdit(params.editId);
  const subject = params.photoCount > 1 ? `${name} on ${params.photoCount} photos` : name;
  return `${subject} needs ${formatCount(cost * params.photoCount, 'credit')}.`;
}

export function CreditStoreScreen({route}: StaticScreenProps<CreditStoreParams>): ReactNode {
  const {haptics} = useAppContext().services;
  const isOnline = useIsOnline();
  const {data: packs, error, refetch, isFetching} = usePricedPacks();
  const {buyPack, isBuying, retryRedemption, isRetrying, notice} = useCheckout();
  const restore = useWorkflow(restorePurchases);
  const [selectedPackId, setSelectedPackId] = useState<Pack['id']>(DEFAULT_PACK_ID);
  const selectedPack = packs?.find(({id}) => id === selectedPackId) ?? packs?.[0];
  const loadError = isOnline ? error : OFFLINE_ERROR;

  function selectPack(packId: Pack['id']): void {
    haptics.playEffect('selection');
    setSelectedPackId(packId);
  }

  const footer = (
    <View style={styles.footer}>
      {notice ? (
        <Notice tone={notice.tone} title={notice.title} detail={notice.detail}>
          {notice.canRetry && (
            <Button label="Retry" isCompact isBusy={isRetrying} onPress={retryRedemption} />
          )}
        </Notice>
      ) : (
        <AppText variant="caption" color="textSecondary" align="center">
          Pay once. No subscription. Credits never expire.
        </AppText>
      )}
      {!loadError && (
        <View>
          <Button
            label={
              selectedPack
                ? `Buy ${selectedPack.credits} credits · ${selectedPack.displayPrice}`
                : 'Loading prices'
            }
            variant={notice?.canRetry ? 'secondary' : 'primary'}
            isDisabled={!selectedPack}
            isBusy={isBuying}
            onPress={() => selectedPack && buyPack(selectedPack)}
          />
          <Button
            label="Restore purchases"
            variant="text"
            isDisabled={isBuying}
            isBusy={restore.isPending}
            onPress={restore.mutate}
          />
        </View>
      )}
    </View>
  );

  return (
    <StackPage exitButton="close" footer={footer}>
      <PageHeading title="Load more film">{getSubtitle(route.params)}</PageHeading>
      <BalanceBanner />
      {loadError ? (
        <ErrorState error={loadError}>
          {isOnline && <Button label="Try again" isBusy={isFetching} onPress={refetch} />}
        </ErrorState>
      ) : (
        <PackList
          packs={packs}
          selectedPackId={selectedPack?.id}
          isLocked={isBuying}
          onSelect={selectPack}
        />
      )}
    </StackPage>
  );
}

const styles = StyleSheet.create({
  footer: {gap: 10, paddingTop: SPACING.sm},
});
