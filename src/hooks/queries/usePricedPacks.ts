import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {type Pack, PACKS} from '../../catalog/packs';
import {useAppContext} from '../../providers/AppContextProvider';
import type {PackOffer} from '../../services/Billing';

export type PricedPack = Pack & Pick<PackOffer, 'displayPrice'>;

function joinPacksWithOffers(offers: PackOffer[]): PricedPack[] {
  return PACKS.flatMap(pack => {
    const offer = offers.find(({packId}) => packId === pack.id);
    return offer ? [{...pack, displayPrice: offer.displayPrice}] : [];
  });
}

/** The packs that the app store sells, at its prices. */
export function usePricedPacks(): UseQueryResult<PricedPack[]> {
  const {billing} = useAppContext().services;
  return useQuery({
    queryKey: ['packOffers'],
    queryFn: () => billing.listPacks(),
    select: joinPacksWithOffers,
  });
}
