import type {SkImage, SkPicture} from '@shopify/react-native-skia';
import {computeDownscaleFactor, scaleSize, type SizeLimit} from '../../project/geometry';
import {getSavedEdits, type Project} from '../../project/project';
import type {VisibleEdits} from '../../project/visibleEdits';
import {drawScene} from '../../renderer/drawScene';
import {disposeFrame} from '../../renderer/frames/recordFrame';
import {recordPicture} from '../../renderer/recordPicture';
import {computeSceneSize, prepareScene} from '../../renderer/scene';
import type {EncodeRequest, ImageEncoding} from '../../services/imaging';
import type {AppContext} from '../AppContext';
import {runWithImage} from './imageFiles';

export interface OutputFormat {
  sizeLimit: SizeLimit;
  encoding: ImageEncoding;
}

/** `runWithBase` passes the base, at any resolution, to its argument, and returns that result. */
function createEditsRequest(
  context: AppContext,
  project: Project,
  edits: VisibleEdits,
  {sizeLimit, encoding}: OutputFormat,
  runWithBase: (recordScene: (image: SkImage) => SkPicture) => SkPicture | Promise<SkPicture>,
): EncodeRequest {
  const sceneSize = computeSceneSize(edits);
  const scale = computeDownscaleFactor(sceneSize, sizeLimit);
  const size = scaleSize(sceneSize, scale);

  async function createPicture(): Promise<SkPicture> {
    // Long-lived resources are allocated before the base, so that they do not fragment its memory.
    const scene = prepareScene(edits, project, context.renderResources);
    try {
      return await runWithBase(image =>
        recordPicture(size, canvas => drawScene(canvas, {...scene, image}, scale)),
      );
    } finally {
      disposeFrame(scene.frame);
    }
  }

  return {...size, encoding, sourceSize: edits.base.size, createPicture};
}

/**
 * Draws the saved edits over the file at `inputPath`. The picture holds the only reference to that
 * image, so the encoder can release it early.
 */
export function createSavedEditsRequest(
  context: AppContext,
  project: Project,
  inputPath: string,
  format: OutputFormat,
): EncodeRequest {
  return createEditsRequest(context, project, getSavedEdits(project), format, recordScene =>
    runWithImage(context, context.services.fileStorage.getUri(inputPath), recordScene),
  );
}

/** Draws `edits` over `image`, the base at any resolution. Returns the file as base64. */
export function encodeEdits(
  context: AppContext,
  project: Project,
  edits: VisibleEdits,
  image: SkImage,
  format: OutputFormat,
): Promise<string> {
  return context.services.pictureEncoder.encodePicture(
    createEditsRequest(context, project, edits, format, recordScene => recordScene(image)),
  );
}
