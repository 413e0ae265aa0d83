import {
  loadData,
  type SkData,
  Skia,
  type SkTypeface,
  type SkTypefaceFontProvider,
} from '@shopify/react-native-skia';
import handwritingFont from '../assets/fonts/Caveat-SemiBold.ttf';
import sevenSegmentFont from '../assets/fonts/DSEG7Classic-BoldItalic.ttf';
import sansSerifFont from '../assets/fonts/SpaceGrotesk-Bold.ttf';
import monospaceFont from '../assets/fonts/VT323-Regular.ttf';
import {createLazyRecord} from './lazyRecord';

export const HANDWRITING_FAMILY = 'Handwriting';

/** The typefaces of the small print on frames. */
export interface Typefaces {
  sansSerif: SkTypeface;
  monospace: SkTypeface;
  handwriting: SkTypeface;
  /** Has no apostrophe glyph. */
  sevenSegment: SkTypeface;
  /** Holds `handwriting` as `HANDWRITING_FAMILY`, for Skia's paragraph layout. */
  fontProvider: SkTypefaceFontProvider;
}

function decodeTypeface(name: keyof Typefaces, data: SkData | null): SkTypeface {
  const typeface = data && Skia.Typeface.MakeFreeTypeFaceFromData(data);
  if (!typeface) {
    throw new Error(`the asset of typeface ${name} is not a valid font`);
  }
  return typeface;
}

function createFontProvider(handwriting: SkTypeface): SkTypefaceFontProvider {
  const provider = Skia.TypefaceFontProvider.Make();
  provider.registerFont(handwriting, HANDWRITING_FAMILY);
  return provider;
}

/** Reads the font files. Each is decoded when a frame first prints with it. */
export async function loadTypefaces(): Promise<Typefaces> {
  const readFont = (fontAsset: number): Promise<SkData | null> => loadData(fontAsset, data => data);
  const [sansSerif, monospace, handwriting, sevenSegment] = await Promise.all([
    readFont(sansSerifFont),
    readFont(monospaceFont),
    readFont(handwritingFont),
    readFont(sevenSegmentFont),
  ]);
  const typefaces: Typefaces = createLazyRecord<Typefaces>({
    sansSerif: () => decodeTypeface('sansSerif', sansSerif),
    monospace: () => decodeTypeface('monospace', monospace),
    handwriting: () => decodeTypeface('handwriting', handwriting),
    sevenSegment: () => decodeTypeface('sevenSegment', sevenSegment),
    fontProvider: () => createFontProvider(typefaces.handwriting),
  });
  return typefaces;
}
