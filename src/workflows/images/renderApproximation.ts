import type {SkImage} from '@shopify/react-native-skia';
import type {AestheticId} from '../../catalog/aiEditIds';
import type {AiInput} from '../../project/aiInput';
import type {Project} from '../../project/project';
import {drawAesthetic} from '../../renderer/aesthetics/drawAesthetic';
import {getImageSize} from '../../renderer/drawPhoto';
import type {ImageEncoding} from '../../services/imaging';
import type {AppContext} from '../AppContext';
import {createDataUri, decodeBase64Image, encodeDrawing} from './imageFiles';
import {encodePreview} from './renderPreviews';

const MAX_EDGE_PX = 1080;
const ENCODING: ImageEncoding = {format: 'jpeg', quality: 90};

/** One picture, as a data URI and decoded. The garbage collector releases `image`. */
export interface Approximation {
  aestheticId: AestheticId;
  uri: string;
  image: SkImage;
}

/** Draws `input` as the viewfinder shows the aesthetic. The picture is never stored or exported. */
export async function renderApproximation(
  context: AppContext,
  project: Project,
  {path, crop}: AiInput,
  aestheticId: AestheticId,
): Promise<Approximation> {
  const cropped = await encodePreview(context, project, {path, crop, maxEdgePx: MAX_EDGE_PX});
  const photo = decodeBase64Image(cropped.base64, `the copy of path ${path}`);
  const size = getImageSize(photo);
  const base64 = await encodeDrawing(context, size, ENCODING, canvas =>
    drawAesthetic(canvas, photo, size, aestheticId, context.renderResources.aesthetics),
  ).finally(() => photo.dispose());
  const image = decodeBase64Image(base64, `the approximation of ${aestheticId}`);
  return {aestheticId, uri: createDataUri(ENCODING, base64), image};
}
