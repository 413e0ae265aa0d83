import {AlphaType, ColorType} from '@shopify/react-native-skia';
import {getEditState} from '../../project/editState';
import type {Project} from '../../project/project';
import {getSourceCrop} from '../../project/visibleEdits';
import {computeMedian} from '../../renderer/color/exposureMatch';
import {LUMINANCE_WEIGHTS} from '../../renderer/color/gradeShader';
import {createArray} from '../../renderer/drawing/createArray';
import {getImageSize} from '../../renderer/drawPhoto';
import type {AppContext} from '../AppContext';
import {decodeBase64Image} from './imageFiles';
import {encodePreview} from './renderPreviews';

const SAMPLE_EDGE_PX = 64;

/** Returns the median luminance, from 0 to 1, of the source photo under the saved version's crop. */
export async function measureBrightness(context: AppContext, project: Project): Promise<number> {
  const crop = getSourceCrop(project, getEditState(project.savedVersion ?? project));
  const {base64} = await context.enqueueImageTask(() =>
    encodePreview(context, project, {path: project.sourceUri, crop, maxEdgePx: SAMPLE_EDGE_PX}),
  );
  const image = decodeBase64Image(base64, `the sample of project ${project.id}`);
  const pixels = image.readPixels(0, 0, {
    ...getImageSize(image),
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  image.dispose();
  if (!pixels) {
    throw new Error(`readPixels returned null for the sample of project ${project.id}`);
  }
  const levels = createArray(pixels.length / 4, index =>
    LUMINANCE_WEIGHTS.reduce(
      (sum, weight, channel) => sum + weight * (pixels[4 * index + channel] ?? 0),
      0,
    ),
  );
  return computeMedian(levels) / 255;
}
