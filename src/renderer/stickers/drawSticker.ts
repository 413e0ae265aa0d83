import {PathOp, type SkCanvas, Skia, type SkPath, StrokeJoin} from '@shopify/react-native-skia';
import {runInDisposalScope, type TrackObject} from '../drawing/disposalScope';
import {createImageFill} from '../drawing/fills';
import {rasterizeImage} from '../drawing/images';
import {createPaint} from '../drawing/paint';
import {drawShape, drawShapes, drawWithTransform, parsePath} from '../drawing/shapes';
import type {StickerDesign} from './StickerDesign';

const DESIGN_EDGE = 100;
const OUTLINE_STROKE_WIDTH = 10;
const SHADOW_SIGMA = 1.5;
const SHADOW_OFFSET_Y = 1.4;

/** Returns the outer edge of the white outline. */
function computeDieCutPath(design: StickerDesign, track: TrackObject): SkPath {
  const trackResult = (path: SkPath | null): SkPath => {
    if (!path) {
      throw new Error(`cannot outline silhouettePaths "${design.silhouettePaths.join(' ')}"`);
    }
    return track(path);
  };
  const strokeOptions = {width: OUTLINE_STROKE_WIDTH, join: StrokeJoin.Round};
  return design.silhouettePaths
    .map(pathData => parsePath(pathData, track))
    .flatMap(path => [path, trackResult(Skia.Path.Stroke(path, strokeOptions))])
    .reduce((union, path) => trackResult(Skia.Path.MakeFromOp(union, path, PathOp.Union)));
}

/**
 * The shadow is blurred once, into a small image, because a blur in the picture would run at the
 * output's resolution on every draw. Only the visible band along the edge is drawn.
 */
function drawShadow(
  canvas: SkCanvas,
  design: StickerDesign,
  edgeLength: number,
  margin: number,
): void {
  runInDisposalScope(track => {
    const path = computeDieCutPath(design, track);
    const blurPaint = createPaint({fill: '#1E100A66', blurSigma: SHADOW_SIGMA}, track);
    const image = rasterizeImage(edgeLength, imageCanvas => {
      imageCanvas.translate(margin, margin);
      imageCanvas.drawPath(path, blurPaint);
    });
    const fill = createImageFill(track(image), {
      x: -margin,
      y: -margin,
      width: edgeLength,
      height: edgeLength,
    });
    const bandPaint = createPaint({fill, strokeWidth: 5 * SHADOW_SIGMA}, track);
    drawWithTransform(canvas, {x: 0, y: SHADOW_OFFSET_Y}, () => canvas.drawPath(path, bandPaint));
  });
}

/** Draws the design with its outline and shadow, centred in a square of `edgeLength` from (0, 0). */
export function drawSticker(canvas: SkCanvas, design: StickerDesign, edgeLength: number): void {
  const margin = (edgeLength - DESIGN_EDGE) / 2;
  drawWithTransform(canvas, {x: margin, y: margin}, () => {
    drawShadow(canvas, design, edgeLength, margin);
    drawShapes(canvas, design.silhouettePaths, {fill: '#FFFFFF'});
    drawShapes(canvas, design.silhouettePaths, {
      fill: '#FFFFFF',
      strokeWidth: OUTLINE_STROKE_WIDTH,
    });
    design.layers.forEach(layer => drawShape(canvas, layer.path, layer));
  });
}
