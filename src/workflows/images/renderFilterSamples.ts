import {loadData, Skia} from '@shopify/react-native-skia';
import sampleAsset from '../../assets/samples/filterSample.jpg';
import {FILTER_CHOICES} from '../../project/cameraChoices';
import {drawCameraFrame} from '../../renderer/drawCameraFrame';
import {getImageSize} from '../../renderer/drawPhoto';
import type {ImageEncoding} from '../../services/imaging';
import type {AppContext} from '../AppContext';
import {createDataUri, encodeDrawing} from './imageFiles';

const ENCODING: ImageEncoding = {format: 'jpeg', quality: 90};

/** Returns a bundled photo in each filter as a data URI, in the order of `FILTER_CHOICES`. */
export async function renderFilterSamples(context: AppContext): Promise<string[]> {
  const image = await loadData(sampleAsset, data => Skia.Image.MakeImageFromEncoded(data));
  if (!image) {
    throw new Error('the asset filterSample.jpg is not a valid image');
  }
  const frame = {image, matrix: Skia.Matrix(), outputSize: getImageSize(image)};
  const pendingSamples = FILTER_CHOICES.map(({preset}) =>
    encodeDrawing(context, frame.outputSize, ENCODING, canvas =>
      drawCameraFrame(canvas, frame, preset, context.renderResources),
    ),
  );
  const samples = await Promise.all(pendingSamples);
  image.dispose();
  return samples.map(base64 => createDataUri(ENCODING, base64));
}
