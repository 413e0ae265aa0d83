import isEqual from 'fast-deep-equal';
import type {AiEditId} from '../../catalog/aiEditIds';
import {selectAiInput} from '../../project/aiInput';
import {computeCroppedSize} from '../../project/crop';
import {NO_CROP} from '../../project/params';
import {getEditState, type Project} from '../../project/project';
import {drawPhoto, getImageSize} from '../../renderer/drawPhoto';
import type {ImageEncoding} from '../../services/imaging';
import type {AppContext} from '../AppContext';
import {encodeDrawing, type ResizeFormat, runWithImage, writeResizedImage} from '../imageFiles';

const UPLOAD_FORMAT: ResizeFormat = {maxEdgePx: 2048, encoding: {format: 'jpeg', quality: 85}};
const INTERMEDIATE_ENCODING: ImageEncoding = {format: 'jpeg', quality: 97};

/**
 * Writes the JPEG to upload at `outputPath`. The crop is cut at full resolution before the
 * downscale, so that no cropped-out pixel is blended into the edge.
 */
export function writeJobInput(
  context: AppContext,
  project: Project,
  editId: AiEditId,
  outputPath: string,
): Promise<void> {
  const {fileStorage} = context.services;
  const {path, crop} = selectAiInput(getEditState(project), editId);
  return context.enqueueImageTask(async () => {
    const cropped = await runWithImage(context, fileStorage.getUri(path), async image => {
      const size = computeCroppedSize(crop, getImageSize(image));
      if (isEqual(crop, NO_CROP)) {
        return {...size, uri: fileStorage.getUri(path)};
      }
      const base64 = await encodeDrawing(context, size, INTERMEDIATE_ENCODING, canvas =>
        drawPhoto(canvas, {image, crop}, {x: 0, y: 0, ...size}, null),
      );
      await fileStorage.writeFile(outputPath, base64);
      return {...size, uri: fileStorage.getUri(outputPath)};
    });
    await writeResizedImage(context, cropped, UPLOAD_FORMAT, outputPath);
  });
}
