import {loadData, Skia, type SkTypeface} from '@shopify/react-native-skia';
import handwritingFont from '../assets/fonts/Caveat-SemiBold.ttf';
import sevenSegmentFont from '../assets/fonts/DSEG7Classic-BoldItalic.ttf';
import sansSerifFont from '../assets/fonts/SpaceGrotesk-Bold.ttf';
import monospaceFont from '../assets/fonts/VT323-Regular.ttf';

/** The typefaces of the small print on frames. */
export interface Typefaces {
  sansSerif: SkTypeface;
  monospace: SkTypeface;
  handwriting: SkTypeface;
  /** Has no apostrophe glyph. */
  sevenSegment: SkTypeface;
}

async function loadTypeface(name: keyof Typefaces, fontAsset: number): Promise<SkTypeface> {
  const typeface = await loadData(fontAsset, data => Skia.Typeface.MakeFreeTypeFaceFromData(data));
  if (!typeface) {
    throw new Error(`the asset of typeface ${name} is not a valid font`);
  }
  return typeface;
}

export async function loadTypefaces(): Promise<Typefaces> {
  const [sansSerif, monospace, handwriting, sevenSegment] = await Promise.all([
    loadTypeface('sansSerif', sansSerifFont),
    loadTypeface('monospace', monospaceFont),
    loadTypeface('handwriting', handwritingFont),
    loadTypeface('sevenSegment', sevenSegmentFont),
  ]);
  return {sansSerif, monospace, handwriting, sevenSegment};
}
