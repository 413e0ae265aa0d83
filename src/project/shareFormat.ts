import {z} from 'zod/v3';
import {type Rect, scaleSize, type Size} from './geometry';

export const SHARE_FORMATS = ['full', 'post', 'story'] as const;
export type ShareFormat = (typeof SHARE_FORMATS)[number];

export const SHARE_BACKGROUNDS = ['paper', 'black', 'blur'] as const;
export type ShareBackground = (typeof SHARE_BACKGROUNDS)[number];

export const shareOptionsSchema = z.object({
  format: z.enum(SHARE_FORMATS),
  /** Has no effect on the format `full`. */
  background: z.enum(SHARE_BACKGROUNDS),
});
export type ShareOptions = z.infer<typeof shareOptionsSchema>;

export const FULL_SIZE_OPTIONS: ShareOptions = {format: 'full', background: 'paper'};

const CANVAS_RATIOS = {post: {width: 4, height: 5}, story: {width: 9, height: 16}};
const MAX_CANVAS_WIDTH_PX = 2160;
/** The least distance from the image to an edge, as a fraction of the canvas's width. */
const MARGIN = 0.06;

export interface ShareLayout {
  canvasSize: Size;
  imageRect: Rect;
}

/** Centres the whole image on the format's canvas. For a small image the canvas shrinks. */
export function computeShareLayout(imageSize: Size, format: ShareFormat): ShareLayout {
  if (format === 'full') {
    return {canvasSize: imageSize, imageRect: {x: 0, y: 0, ...imageSize}};
  }
  // The canvas measures `ratio` times a whole number of pixels, so its ratio is exact.
  const ratio = CANVAS_RATIOS[format];
  const totalMargin = 2 * MARGIN * ratio.width;
  const unscaledUnitPx = Math.max(
    imageSize.width / (ratio.width - totalMargin),
    imageSize.height / (ratio.height - totalMargin),
  );
  const unitPx = Math.min(Math.ceil(unscaledUnitPx), MAX_CANVAS_WIDTH_PX / ratio.width);
  const canvasSize = scaleSize(ratio, unitPx);
  const {width, height} = scaleSize(imageSize, Math.min(unitPx / unscaledUnitPx, 1));
  const x = Math.round((canvasSize.width - width) / 2);
  const y = Math.round((canvasSize.height - height) / 2);
  return {canvasSize, imageRect: {x, y, width, height}};
}
