import type {AiEditChoice} from '../../catalog/aiEdits';
import {selectAiInput} from '../../project/aiInput';
import {computeCroppedSize, isSameRegion} from '../../project/crop';
import {NO_CROP} from '../../project/cropParams';
import type {Project} from '../../project/project';
import {getProjectFilePath} from '../../project/projectFiles';
import {drawPhoto, getImageSize} from '../../renderer/drawPhoto';
import type {ImageEncoding, TemporaryImage} from '../../services/imaging';
import type {AppContext} from '../AppContext';
import {encodeDrawing, runWithImage} from '../images/imageFiles';

export const UPLOAD_MAX_EDGE_PX = 2048;
const UPLOAD_QUALITY = 85;
const INTERMEDIATE_ENCODING: ImageEncoding = {format: 'jpeg', quality: 97};

/**
 * Returns the JPEG to upload. The crop is cut at full resolution before the downscale, so that no
 * cropped-out pixel is blended into the edge.
 */
export function createJobInput(
  context: AppContext,
  project: Project,
  edit: AiEditChoice,
): Promise<TemporaryImage> {
  const {fileStorage, imageResizer} = context.services;
  const {path, crop} = selectAiInput(project, edit);
  const intermediatePath = getProjectFilePath(project.id, 'cropped');
  return context.enqueueImageTask(async () => {
    const cropped = await runWithImage(context, fileStorage.getUri(path), async image => {
      const size = computeCroppedSize(crop, getImageSize(image));
      if (isSameRegion(crop, NO_CROP)) {
        return {...size, uri: fileStorage.getUri(path)};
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
  });
}
