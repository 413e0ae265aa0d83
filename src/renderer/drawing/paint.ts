import {
  BlendMode,
  BlurStyle,
  PaintStyle,
  Skia,
  type SkPaint,
  StrokeCap,
  StrokeJoin,
} from '@shopify/react-native-skia';
import type {TrackObject} from './disposalScope';

/** A CSS colour, or a function that sets the paint's colour or shader, as those in `fills.ts`. */
export type Fill = string | ((paint: SkPaint, track: TrackObject) => void);

export interface DrawStyle {
  fill: Fill;
  opacity?: number;
  /** Strokes the outline, with round caps and joins, instead of filling the interior. */
  strokeWidth?: number;
  /**
   * For glows and shadows only, because a GPU surface omits a path whose blur is a fraction of a
   * pixel. On a path, the cost grows with the area of its bounds.
   */
  blurSigma?: number;
  blendMode?: BlendMode;
  /** Turns antialiasing off, so that adjacent shapes leave no seam. */
  isAliased?: boolean;
}

export function createPaint(style: DrawStyle, track: TrackObject): SkPaint {
  const {fill, opacity = 1, strokeWidth, blurSigma, blendMode = BlendMode.SrcOver} = style;
  const paint = track(Skia.Paint());
  if (typeof fill === 'string') {
    paint.setColor(Skia.Color(fill));
  } else {
    fill(paint, track);
  }
  paint.setAlphaf(paint.getAlphaf() * opacity);
  paint.setBlendMode(blendMode);
  paint.setAntiAlias(!style.isAliased);
  if (strokeWidth) {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(strokeWidth);
    paint.setStrokeCap(StrokeCap.Round);
    paint.setStrokeJoin(StrokeJoin.Round);
  }
  if (blurSigma) {
    paint.setMaskFilter(track(Skia.MaskFilter.MakeBlur(BlurStyle.Normal, blurSigma, true)));
  }
  return paint;
}
