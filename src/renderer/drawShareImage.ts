import {
  FilterMode,
  type SkCanvas,
  Skia,
  type SkImage,
  type SkPicture,
  TileMode,
} from '@shopify/react-native-skia';
import type {Size} from '../project/geometry';
import type {ShareLayout} from '../project/shareFormat';
import {FIXED_COLORS} from '../theme/colors';
import {runInDisposalScope} from './drawing/disposalScope';
import {selectMipmapMode} from './drawing/images';
import {createPaint} from './drawing/paint';

export const BACKGROUND_COLORS = {paper: FIXED_COLORS.sharePaper, black: FIXED_COLORS.shareBlack};

/** The shadow under the image. Its lengths are fractions of the canvas's width. */
export const IMAGE_SHADOW = {color: FIXED_COLORS.shadow, offsetY: 0.006, blurSigma: 0.012};

const BACKDROP_BLUR_SIGMA = 0.09;
/** Keeps most of a border out of the backdrop, which then has the photo's colours. */
const BACKDROP_ZOOM = 1.5;
const BACKDROP_DIMMING = 0.18;

function drawCoveringImage(canvas: SkCanvas, image: SkImage, size: Size, zoom: number): void {
  const scale = zoom * Math.max(size.width / image.width(), size.height / image.height());
  canvas.save();
  canvas.translate(size.width / 2, size.height / 2);
  canvas.scale(scale, scale);
  canvas.drawImageOptions(
    image,
    -image.width() / 2,
    -image.height() / 2,
    FilterMode.Linear,
    selectMipmapMode(scale),
  );
  canvas.restore();
}

/** Draws a blurred, dimmed copy of `image`. A small `size` is enough, and keeps the blur cheap. */
export function drawBackdrop(canvas: SkCanvas, image: SkImage, size: Size): void {
  runInDisposalScope(track => {
    const sigma = BACKDROP_BLUR_SIGMA * Math.min(size.width, size.height);
    const blurPaint = track(Skia.Paint());
    blurPaint.setImageFilter(track(Skia.ImageFilter.MakeBlur(sigma, sigma, TileMode.Clamp)));
    // The blur is translucent where it reaches past the image.
    drawCoveringImage(canvas, image, size, BACKDROP_ZOOM);
    canvas.saveLayer(blurPaint);
    drawCoveringImage(canvas, image, size, BACKDROP_ZOOM);
    canvas.restore();
    canvas.drawPaint(
      createPaint({fill: BACKGROUND_COLORS.black, opacity: BACKDROP_DIMMING}, track),
    );
  });
}

/** `picture` has the size of `imageRect`. `background` is a colour or a `drawBackdrop` image. */
export function drawShareImage(
  canvas: SkCanvas,
  {canvasSize, imageRect}: ShareLayout,
  picture: SkPicture,
  background: string | SkImage,
): void {
  if (typeof background === 'string') {
    canvas.drawColor(Skia.Color(background));
  } else {
    drawCoveringImage(canvas, background, canvasSize, 1);
  }
  runInDisposalScope(track => {
    const blurSigma = IMAGE_SHADOW.blurSigma * canvasSize.width;
    const shadowRect = {...imageRect, y: imageRect.y + IMAGE_SHADOW.offsetY * canvasSize.width};
    canvas.drawRect(shadowRect, createPaint({fill: IMAGE_SHADOW.color, blurSigma}, track));
  });
  canvas.translate(imageRect.x, imageRect.y);
  canvas.drawPicture(picture);
}
