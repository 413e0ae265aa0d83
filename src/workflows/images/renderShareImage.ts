import type {SkImage, SkPicture} from '@shopify/react-native-skia';
import type {Size} from '../../project/geometry';
import {getSavedEdits, type Project} from '../../project/project';
import {computeShareLayout, type ShareOptions} from '../../project/shareFormat';
import {BACKGROUND_COLORS, drawBackdrop, drawShareImage} from '../../renderer/drawShareImage';
import {computeExportSize} from '../../renderer/exportSize';
import {recordPicture} from '../../renderer/recordPicture';
import {computeSceneSize} from '../../renderer/scene';
import type {EncodeRequest, ImageEncoding} from '../../services/imaging';
import type {AppContext} from '../AppContext';
import {createSavedEditsRequest} from './encodeEdits';
import {createDataUri, decodeBase64Image, encodeDrawing, runWithImage} from './imageFiles';
import {prepareThumbnail} from './prepareThumbnail';
import {cacheExport, EXPORT_ENCODING, exportProject} from './renderProject';

const BACKDROP_SIZE = {width: 144, height: 256};
const BACKDROP_ENCODING: ImageEncoding = {format: 'png'};

/** Blurs the project's thumbnail, which the caller has prepared. Returns base64. */
function encodeBackdrop(context: AppContext, project: Project): Promise<string> {
  return runWithImage(context, context.services.fileStorage.getUri(project.thumbnailUri), image =>
    encodeDrawing(context, BACKDROP_SIZE, BACKDROP_ENCODING, canvas =>
      drawBackdrop(canvas, image, BACKDROP_SIZE),
    ),
  );
}

/** The parts from which a screen composes any format. */
export interface SharePreviewParts {
  thumbnailUri: string;
  backdropUri: string;
  /** The size of the full-size export. */
  imageSize: Size;
}

export async function renderSharePreview(
  context: AppContext,
  projectId: string,
): Promise<SharePreviewParts> {
  await prepareThumbnail(context, projectId);
  const project = await context.stores.projects.getProject(projectId);
  return {
    thumbnailUri: context.services.fileStorage.getUri(project.thumbnailUri),
    backdropUri: createDataUri(BACKDROP_ENCODING, await encodeBackdrop(context, project)),
    imageSize: computeExportSize(getSavedEdits(project)),
  };
}

function createShareRequest(
  context: AppContext,
  project: Project,
  {format, background}: ShareOptions,
): EncodeRequest {
  const edits = getSavedEdits(project);
  const layout = computeShareLayout(computeSceneSize(edits), format);
  const sceneRequest = createSavedEditsRequest(context, project, edits.base.path, {
    sizeLimit: {maxEdgePx: Math.max(layout.imageRect.width, layout.imageRect.height)},
    encoding: EXPORT_ENCODING,
  });

  async function createPicture(): Promise<SkPicture> {
    const fill: string | SkImage =
      background === 'blur'
        ? decodeBase64Image(await encodeBackdrop(context, project), 'the backdrop')
        : BACKGROUND_COLORS[background];
    const scenePicture = await sceneRequest.createPicture();
    const picture = recordPicture(layout.canvasSize, canvas =>
      drawShareImage(canvas, layout, scenePicture, fill),
    );
    scenePicture.dispose();
    if (typeof fill !== 'string') {
      fill.dispose();
    }
    return picture;
  }

  return {...sceneRequest, ...layout.canvasSize, createPicture};
}

/** Returns the URI of the project's image in the format that `options` describes. */
export async function renderShareImage(
  context: AppContext,
  projectId: string,
  options: ShareOptions,
): Promise<string> {
  if (options.format === 'full') {
    return (await exportProject(context, projectId)).uri;
  }
  if (options.background === 'blur') {
    await prepareThumbnail(context, projectId);
  }
  return context.enqueueImageTask(async () => {
    const project = await context.stores.projects.getProject(projectId);
    const request = createShareRequest(context, project, options);
    const path = await cacheExport(context, project, options, request);
    return context.services.fileStorage.getUri(path);
  });
}
