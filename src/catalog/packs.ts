import studioRollArtwork from '../assets/artwork/pack-150.png';
import starterRollArtwork from '../assets/artwork/pack-20.png';
import weekendRollArtwork from '../assets/artwork/pack-60.png';

/** The `id` is the product id in both stores, which also set the price. */
export interface Pack {
  id: 'credits_20' | 'credits_60' | 'credits_150';
  name: string;
  credits: number;
  artworkAsset: number;
}

export const PACKS: readonly Pack[] = [
  {id: 'credits_20', name: 'Starter Roll', credits: 20, artworkAsset: starterRollArtwork},
  {id: 'credits_60', name: 'Weekend Roll', credits: 60, artworkAsset: weekendRollArtwork},
  {id: 'credits_150', name: 'Studio Roll', credits: 150, artworkAsset: studioRollArtwork},
];

/** Returns undefined for a pack of another release. */
export function findPack(packId: string): Pack | undefined {
  return PACKS.find(({id}) => id === packId);
}
