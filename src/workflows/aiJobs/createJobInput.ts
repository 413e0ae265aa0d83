import type {AiEditChoice} from '../../catalog/aiEdits';
import {selectAiInput} from '../../project/aiInput';
import {computeCroppedSize, isSameRegion} from '../../project/crop';
import {type Crop, NO_CROP} from '../../project/cropParams';
import type {Project} from '../../project/project';
import {getProjectFilePath} from '../../project/projectFiles';
import {planUploadDownscale, UPLOAD_MAX_EDGE_PX} from '../../project/uploadDownscale';
import {drawPhoto, getImageSize} from '../../renderer/drawPhoto';
import type {ImageEncoding, TemporaryImage} from '../../services/imaging';
import type {AppContext} from '../AppContext';
import {encodeDrawing, runWithImage} from '../images/imageFiles';

const UPLOAD_QUALITY = 85;
const INTERMEDIATE_ENCODING = {format: 'jpeg', quality: 97} satisfies ImageEncoding;

/** Cuts `crop` from the image at `uri` at that image's resolution, and then downscales it. */
async function cropAndResize(
  context: AppContext,
  projectId: string,
  uri: string,
  crop: Crop,
): Promise<TemporaryImage> {
  const {fileStorage, imageResizer} = context.services;
  const intermediatePath = getProjectFilePath(projectId, 'cropped');
  const cropped = await runWithImage(context, uri, async image => {
    const size = computeCroppedSize(crop, getImageSize(image));
    if (isSameRegion(crop, NO_CROP)) {
      return {...size, uri};
    }
    const base64 = await encodeDrawing(context, size, INTERMEDIATE_ENCODING, canvas =>
      drawPhoto(canvas, {image, crop}, {x: 0, y: 0, ...size}, null),
    );
    await fileStorage.writeFile(intermediatePath, base64);
    return {...size, uri: fileStorage.getUri(intermediatePath)};
  });
  try {
    return await imageResizer.resizeImage(cropped, UPLOAD_MAX_EDGE_PX, UPLOAD_QUALITY);
  } finally {
    await fileStorage.deletePath(intermediatePath);
  }
}

/** Returns the JPEG to upload. No cropped-out pixel is blended into its edge. */
export function createJobInput(
  context: AppContext,
  project: Project,
  edit: AiEditChoice,
): Promise<TemporaryImage> {
  const {fileStorage, imageResizer} = context.services;
  const {path, crop} = selectAiInput(project, edit);
  // Every other input is an AI result or an earlier upload, which has about the upload's size.
  const downscale = path === project.sourceUri && planUploadDownscale(crop, project.sourceSize);
  return context.enqueueImageTask(async () => {
    const uri = fileStorage.getUri(path);
    if (!downscale) {
      return cropAndResize(context, project.id, uri, crop);
    }
    const downscaled = await imageResizer.resizeImage(
      {...project.sourceSize, uri},
      downscale.maxEdgePx,
      INTERMEDIATE_ENCODING.quality,
    );
    try {
      return await cropAndResize(context, project.id, downscaled.uri, downscale.crop);
    } finally {
      await fileStorage.deleteTemporaryFile(downscaled.uri);
    }
  });
}
