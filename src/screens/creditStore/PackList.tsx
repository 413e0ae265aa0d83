import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {type Pack, PACKS} from '../../catalog/packs';
import {FadeIn} from '../../components/FadeIn';
import type {PricedPack} from '../../hooks/queries/usePricedPacks';
import {PackOption, PackOptionSkeleton} from './PackOption';

interface PackListProps {
  /** Undefined while the prices load. */
  packs: PricedPack[] | undefined;
  selectedPackId: Pack['id'] | undefined;
  isLocked: boolean;
  onSelect: (packId: Pack['id']) => void;
}

export function PackList({packs, selectedPackId, isLocked, onSelect}: PackListProps): ReactNode {
  if (!packs) {
    return (
      <View accessible role="progressbar" aria-label="Loading packs" style={styles.list}>
        {PACKS.map(({id}) => (
          <PackOptionSkeleton key={id} />
        ))}
      </View>
    );
  }
  return (
    <View role="radiogroup" aria-label="Credit packs" style={styles.list}>
      {packs.map((pack, index) => (
        <FadeIn key={pack.id} staggerIndex={index}>
          <PackOption
            pack={pack}
            isSelected={pack.id === selectedPackId}
            isDisabled={isLocked && pack.id !== selectedPackId}
            onPress={() => onSelect(pack.id)}
          />
        </FadeIn>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: 10},
});
