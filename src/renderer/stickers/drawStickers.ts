import {ClipOp, type SkCanvas} from '@shopify/react-native-skia';
import type {Size} from '../../project/geometry';
import {computeStickerCenter, computeStickerEdge} from '../../project/sticker';
import {createStickerLayout, listStickerCopies} from '../../project/stickerLayout';
import {convertToPixels, type FrameTransform} from '../frames/frameTransform';
import type {Scene} from '../scene';
import {STICKER_PICTURE_EDGE} from './stickerPictures';

export function drawStickers(
  canvas: SkCanvas,
  scene: Scene,
  outputSize: Size,
  transform: FrameTransform,
): void {
  'worklet';
  const slots = scene.frame.layout.slots.map(({rect, clip}) => ({
    rect: convertToPixels(rect, transform),
    clip: clip && convertToPixels(clip, transform),
  }));
  const layout = createStickerLayout(scene, {size: outputSize, slots});
  const copies = scene.stickers.flatMap(sticker => listStickerCopies(sticker, layout));
  for (const {sticker, clip} of copies) {
    const {x, y} = computeStickerCenter(sticker, outputSize);
    const scale = computeStickerEdge(sticker, outputSize) / STICKER_PICTURE_EDGE;
    canvas.save();
    if (clip) {
      canvas.clipRect(clip, ClipOp.Intersect, false);
    }
    canvas.translate(x, y);
    canvas.rotate((sticker.rotation * 180) / Math.PI, 0, 0);
    canvas.scale(scale, scale);
    canvas.translate(-STICKER_PICTURE_EDGE / 2, -STICKER_PICTURE_EDGE / 2);
    canvas.drawPicture(scene.stickerPictures[sticker.stickerId]);
    canvas.restore();
  }
}
