import type {StaticScreenProps} from '@react-navigation/native';
import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {NetworkError} from '../../api/errors';
import type {Pack} from '../../catalog/packs';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {ErrorState} from '../../components/ErrorState';
import {Notice} from '../../components/Notice';
import {StackPage} from '../../components/StackPage';
import {useBalanceRefetchOnFocus} from '../../hooks/queries/useBalance';
import {usePricedPacks} from '../../hooks/queries/usePricedPacks';
import {useIsOnline} from '../../hooks/useIsOnline';
import type {AiEditSubject} from '../../project/aiInput';
import {useAppContext} from '../../providers/AppContextProvider';
import {SPACING} from '../../theme/layout';
import {CheckoutButtons} from './CheckoutButtons';
import {PackList} from './PackList';
import {ShortScreenBalance, StoreHeader} from './StoreHeader';
import {useCheckout} from './useCheckout';

const DEFAULT_PACK_ID = 'credits_60';
const OFFLINE_ERROR = new NetworkError('offline', 'a purchase needs a connection');

/** The edit for which the balance was too low. */
type CreditStoreParams = AiEditSubject | undefined;

export function CreditStoreScreen({route}: StaticScreenProps<CreditStoreParams>): ReactNode {
  const {haptics} = useAppContext().services;
  const isOnline = useIsOnline();
  const {data: packs, error, refetch, isFetching} = usePricedPacks();
  const checkout = useCheckout();
  useBalanceRefetchOnFocus();
  const [selectedPackId, setSelectedPackId] = useState<Pack['id']>(DEFAULT_PACK_ID);
  const selectedPack = packs?.find(({id}) => id === selectedPackId) ?? packs?.[0];
  const loadError = isOnline ? error : OFFLINE_ERROR;

  function selectPack(packId: Pack['id']): void {
    haptics.playEffect('selection');
    setSelectedPackId(packId);
  }

  // One notice is all that fits in the footer of a small phone.
  const [footerNotice, ...otherNotices] = checkout.notices;
  const footer = (
    <View style={styles.footer}>
      {footerNotice ? (
        <Notice {...footerNotice} />
      ) : (
        <AppText variant="caption" color="textSecondary" align="center">
          Pay once. No subscription. Credits&nbsp;never&nbsp;expire.
        </AppText>
      )}
      {!loadError && <CheckoutButtons pack={selectedPack} checkout={checkout} />}
    </View>
  );

  return (
    <StackPage exitButton="close" accessory={<ShortScreenBalance />} footer={footer}>
      <StoreHeader subject={route.params} />
      {otherNotices.map(notice => (
        <Notice key={notice.title} {...notice} />
      ))}
      {loadError ? (
        <ErrorState error={loadError}>
          {isOnline && <Button label="Retry" isBusy={isFetching} onPress={refetch} />}
        </ErrorState>
      ) : (
        <PackList
          packs={packs}
          selectedPackId={selectedPack?.id}
          isLocked={checkout.isBuying}
          onSelect={selectPack}
        />
      )}
    </StackPage>
  );
}

const styles = StyleSheet.create({
  footer: {gap: SPACING.sm},
});
