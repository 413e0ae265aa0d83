import {type SkCanvas, Skia, type SkPicture} from '@shopify/react-native-skia';
import type {Size} from '../project/geometry';

/** Unlike Skia's `createPicture`, this releases the recorder without waiting for a collection. */
export function recordPicture(size: Size, draw: (canvas: SkCanvas) => void): SkPicture {
  'worklet';
  const recorder = Skia.PictureRecorder();
  draw(recorder.beginRecording({x: 0, y: 0, width: size.width, height: size.height}));
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}
