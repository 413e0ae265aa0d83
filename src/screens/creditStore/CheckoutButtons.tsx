import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import type {PricedPack} from '../../hooks/queries/usePricedPacks';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import type {Checkout} from './useCheckout';

const BUYING_LABEL = 'Completing your purchase';

interface CheckoutButtonsProps {
  /** Undefined while the prices load. */
  pack: PricedPack | undefined;
  checkout: Checkout;
}

/** While a paid purchase is not credited, Retry is the main button, to prevent a second payment. */
export function CheckoutButtons({pack, checkout}: CheckoutButtonsProps): ReactNode {
  const {isBuying, canRetry} = checkout;
  const buyLabel = pack ? `Buy ${pack.credits} credits · ${pack.displayPrice}` : 'Loading prices';
  useAnnouncement(isBuying ? BUYING_LABEL : null);
  return (
    <View>
      {canRetry && (
        <Button label="Retry" isBusy={checkout.isRestoring} onPress={checkout.restorePurchases} />
      )}
      <Button
        label={isBuying ? BUYING_LABEL : buyLabel}
        variant={canRetry ? 'text' : 'primary'}
        isBusy={isBuying || !pack}
        onPress={() => pack && checkout.buyPack(pack.id)}
      />
      {!canRetry && (
        <Button
          label="Restore purchases"
          variant="text"
          isDisabled={isBuying}
          isBusy={checkout.isRestoring}
          onPress={checkout.restorePurchases}
        />
      )}
    </View>
  );
}
