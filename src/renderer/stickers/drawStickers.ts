import type {SkCanvas} from '@shopify/react-native-skia';
import type {Size} from '../../project/geometry';
import {computeStickerEdge} from '../../project/sticker';
import type {Scene} from '../scene';
import {STICKER_PICTURE_EDGE} from './stickerPictures';

export function drawStickers(canvas: SkCanvas, scene: Scene, outputSize: Size): void {
  'worklet';
  for (const sticker of scene.stickers) {
    const scale = computeStickerEdge(sticker, outputSize) / STICKER_PICTURE_EDGE;
    canvas.save();
    canvas.translate(sticker.x * outputSize.width, sticker.y * outputSize.height);
    canvas.rotate((sticker.rotation * 180) / Math.PI, 0, 0);
    canvas.scale(scale, scale);
    canvas.translate(-STICKER_PICTURE_EDGE / 2, -STICKER_PICTURE_EDGE / 2);
    canvas.drawPicture(scene.stickerPictures[sticker.stickerId]);
    canvas.restore();
  }
}
