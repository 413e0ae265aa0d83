import {FontHinting, type SkCanvas, Skia, type SkTypeface} from '@shopify/react-native-skia';
import {runInDisposalScope} from './disposalScope';
import {createPaint, type DrawStyle} from './paint';
import {drawWithTransform, type Transform} from './shapes';

export const ANCHOR_FRACTIONS = {left: 0, center: 0.5, right: 1};

/** (`x`, `y`) is the point of the baseline that `align` selects. */
export interface TextStyle extends DrawStyle, Transform {
  typeface: SkTypeface;
  fontSize: number;
  letterSpacing?: number;
  align?: keyof typeof ANCHOR_FRACTIONS;
}

/** Draws the app's own lettering, which `typeface` covers. It has no shaping and no fallback. */
export function drawText(canvas: SkCanvas, text: string, style: TextStyle): void {
  if (text === '') {
    return;
  }
  const {typeface, fontSize, letterSpacing = 0, align = 'left'} = style;
  runInDisposalScope(track => {
    const font = track(Skia.Font(typeface, fontSize));
    // Without these, glyphs snap to the pixel grid and differ between the canvas and the export.
    font.setHinting(FontHinting.None);
    font.setLinearMetrics(true);
    font.setSubpixel(true);

    const glyphIds = font.getGlyphIDs(text);
    let advance = 0;
    const positions = font.getGlyphWidths(glyphIds).map(glyphWidth => {
      const position = {x: advance, y: 0};
      advance += glyphWidth + letterSpacing;
      return position;
    });
    const startX = -(advance - letterSpacing) * ANCHOR_FRACTIONS[align];
    drawWithTransform(canvas, style, () =>
      canvas.drawGlyphs(glyphIds, positions, startX, 0, font, createPaint(style, track)),
    );
  });
}
