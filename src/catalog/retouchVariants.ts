import type {AiEditId, RetouchId} from './aiEditIds';

export const VARIANT_IDS = [
  'soft-clouds',
  'sunset',
  'stormy',
  'starry',
  'blur',
  'studio',
  'city-night',
  'beach',
  'everything',
  'people',
  'wires',
  'signs-and-litter',
  'polish',
  'volume',
  'blonde',
  'copper',
  'jet-black',
  'natural',
  'glam',
  'nineties',
  'tailored',
  'evening',
  'denim',
  'leather',
] as const;

export type VariantId = (typeof VARIANT_IDS)[number];

interface Variant {
  editId: RetouchId;
  name: string;
  description: string;
}

export const VARIANTS: Record<VariantId, Variant> = {
  'soft-clouds': {editId: 'sky', name: 'Soft clouds', description: 'A bright sky, light clouds'},
  sunset: {editId: 'sky', name: 'Sunset', description: 'Low sun, glowing clouds'},
  stormy: {editId: 'sky', name: 'Stormy', description: 'Dark, heavy clouds'},
  starry: {editId: 'sky', name: 'Starry', description: 'A clear night full of stars'},
  blur: {editId: 'background', name: 'Blur', description: 'Softens the background'},
  studio: {editId: 'background', name: 'Studio', description: 'A plain studio backdrop'},
  'city-night': {editId: 'background', name: 'City night', description: 'City lights after dark'},
  beach: {editId: 'background', name: 'Beach', description: 'Sand and sea behind you'},
  everything: {editId: 'clean-up', name: 'Everything', description: 'Removes stray clutter'},
  people: {editId: 'clean-up', name: 'People', description: 'Removes passers-by'},
  wires: {editId: 'clean-up', name: 'Wires', description: 'Removes cables and poles'},
  'signs-and-litter': {
    editId: 'clean-up',
    name: 'Signs and litter',
    description: 'Clears the street',
  },
  polish: {editId: 'hair', name: 'Polish', description: 'Tames frizz, adds shine'},
  volume: {editId: 'hair', name: 'Volume', description: 'Fuller, same colour'},
  blonde: {editId: 'hair', name: 'Blonde', description: 'A soft blonde, same cut'},
  copper: {editId: 'hair', name: 'Copper', description: 'A warm copper, same cut'},
  'jet-black': {editId: 'hair', name: 'Jet black', description: 'A deep black, same cut'},
  natural: {editId: 'makeup', name: 'Natural', description: 'Soft, barely there'},
  glam: {editId: 'makeup', name: 'Glam', description: 'Bold eyes and lips'},
  nineties: {editId: 'makeup', name: 'Nineties', description: 'Matte skin, brown lip'},
  tailored: {editId: 'outfit', name: 'Tailored', description: 'A smart, fitted outfit'},
  evening: {editId: 'outfit', name: 'Evening', description: 'Dressed for a night out'},
  denim: {editId: 'outfit', name: 'Denim', description: 'Easy, worn-in denim'},
  leather: {editId: 'outfit', name: 'Leather', description: 'A black leather jacket'},
};

/** The first one is the default. An edit with one prompt has none. */
export function listVariantIds(editId: AiEditId): VariantId[] {
  return VARIANT_IDS.filter(variantId => VARIANTS[variantId].editId === editId);
}
