import {type SkCanvas, Skia, TextAlign, TextDirection} from '@shopify/react-native-skia';
import {runInDisposalScope} from '../../drawing/disposalScope';
import {drawWithTransform, type Transform} from '../../drawing/shapes';
import {ANCHOR_FRACTIONS} from '../../drawing/text';
import {HANDWRITING_FAMILY} from '../../typefaces';
import type {BorderContext} from '../FrameDesign';

/** Wider than any caption, so that it never wraps. */
const LAYOUT_WIDTH = 100_000;
/** Matches text that starts in the Hebrew or Arabic blocks, after any number. */
const RIGHT_TO_LEFT_PATTERN = /^[\s\d]*[\u0590-\u08FF]/;

/** (`x`, `y`) is the point of the baseline that `align` selects. */
interface CaptionStyle extends Transform {
  fontSize: number;
  /** A longer caption shrinks to this width. */
  maxWidth: number;
  color: string;
  align?: keyof typeof ANCHOR_FRACTIONS;
}

/**
 * Handwrites the user's caption on one line. A paragraph shapes the text, and takes the characters
 * that the handwriting typeface lacks from the phone's fonts.
 */
export function drawCaption(
  canvas: SkCanvas,
  {caption, typefaces}: BorderContext,
  style: CaptionStyle,
): void {
  const {fontSize, maxWidth, color, align = 'center'} = style;
  const paragraphStyle = {
    textAlign: TextAlign.Left,
    textDirection: RIGHT_TO_LEFT_PATTERN.test(caption) ? TextDirection.RTL : TextDirection.LTR,
    disableHinting: true,
  };
  runInDisposalScope(track => {
    const builder = track(Skia.ParagraphBuilder.Make(paragraphStyle, typefaces.fontProvider));
    builder.pushStyle({fontFamilies: [HANDWRITING_FAMILY], fontSize, color: Skia.Color(color)});
    const paragraph = track(builder.addText(caption).build());
    paragraph.layout(LAYOUT_WIDTH);
    const [line] = paragraph.getLineMetrics();
    if (!line) {
      return;
    }
    const scale = Math.min(1, maxWidth / line.width);
    drawWithTransform(canvas, style, () => {
      canvas.scale(scale, scale);
      paragraph.paint(canvas, -line.width * ANCHOR_FRACTIONS[align], -line.baseline);
    });
  });
}
