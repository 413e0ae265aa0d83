import type {IconName} from '../theme/icons';
import type {RetouchId} from './aiEditIds';

export type RetouchGroup = 'scene' | 'portrait';

interface Retouch {
  name: string;
  group: RetouchGroup;
  description: string;
  icon: IconName;
}

export const RETOUCH_COST = 1;

export const RETOUCHES: Record<RetouchId, Retouch> = {
  enhance: {
    name: 'Enhance',
    group: 'scene',
    description: 'Balances light and detail',
    icon: 'flash-outline',
  },
  sky: {
    name: 'Sky',
    group: 'scene',
    description: 'Swaps in a brighter sky',
    icon: 'partly-sunny-outline',
  },
  background: {
    name: 'Background',
    group: 'scene',
    description: 'Softens the background',
    icon: 'layers-outline',
  },
  'clean-up': {
    name: 'Clean Up',
    group: 'scene',
    description: 'Removes stray clutter',
    icon: 'remove-circle-outline',
  },
  hair: {
    name: 'Hair',
    group: 'portrait',
    description: 'Tames frizz, adds shine',
    icon: 'cut-outline',
  },
  eyes: {
    name: 'Eyes',
    group: 'portrait',
    description: 'Brightens tired eyes',
    icon: 'eye-outline',
  },
  skin: {
    name: 'Skin',
    group: 'portrait',
    description: 'Evens skin, keeps texture',
    icon: 'water-outline',
  },
  'face-shape': {
    name: 'Face Shape',
    group: 'portrait',
    description: 'Gently defines the jaw',
    icon: 'scan-outline',
  },
  'teeth-whitening': {
    name: 'Teeth Whitening',
    group: 'portrait',
    description: 'Whitens teeth naturally',
    icon: 'diamond-outline',
  },
  makeup: {
    name: 'Makeup',
    group: 'portrait',
    description: 'Adds soft, natural makeup',
    icon: 'brush-outline',
  },
  'blemish-removal': {
    name: 'Blemish Removal',
    group: 'portrait',
    description: 'Clears spots, not freckles',
    icon: 'bandage-outline',
  },
  'perfect-smile': {
    name: 'Perfect Smile',
    group: 'portrait',
    description: 'Adds a relaxed smile',
    icon: 'happy-outline',
  },
  age: {
    name: 'Age',
    group: 'portrait',
    description: 'Adds about 25 years',
    icon: 'hourglass-outline',
  },
  outfit: {
    name: 'Outfit',
    group: 'portrait',
    description: 'Swaps in a smart outfit',
    icon: 'shirt-outline',
  },
};
