import {loadData, Skia, type SkTypeface} from '@shopify/react-native-skia';
import handwritingFont from '../assets/fonts/Caveat-SemiBold.ttf';
import sevenSegmentFont from '../assets/fonts/DSEG7Classic-BoldItalic.ttf';
import printFont from '../assets/fonts/SpaceGrotesk-Bold.ttf';
import videoFont from '../assets/fonts/VT323-Regular.ttf';

/** The typefaces of the small print on frames. */
export interface Typefaces {
  print: SkTypeface;
  video: SkTypeface;
  handwriting: SkTypeface;
  /** Has no apostrophe glyph. */
  sevenSegment: SkTypeface;
}

async function loadTypeface(fontAsset: number): Promise<SkTypeface> {
  const typeface = await loadData(fontAsset, data => Skia.Typeface.MakeFreeTypeFaceFromData(data));
  if (!typeface) {
    throw new Error(`fontAsset ${fontAsset} is not a valid font`);
  }
  return typeface;
}

export async function loadTypefaces(): Promise<Typefaces> {
  const [print, video, handwriting, sevenSegment] = await Promise.all([
    loadTypeface(printFont),
    loadTypeface(videoFont),
    loadTypeface(handwritingFont),
    loadTypeface(sevenSegmentFont),
  ]);
  return {print, video, handwriting, sevenSegment};
}
