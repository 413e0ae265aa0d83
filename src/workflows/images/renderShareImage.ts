import {Skia, type SkImage} from '@shopify/react-native-skia';
import type {Size} from '../../project/geometry';
import {getSavedEdits, type Project} from '../../project/project';
import {getProjectFilePath} from '../../project/projectFiles';
import {computeShareLayout, type ShareOptions} from '../../project/shareFormat';
import {BACKGROUND_COLORS, drawBackdrop, drawShareImage} from '../../renderer/drawShareImage';
import {recordPicture} from '../../renderer/recordPicture';
import {computeSceneSize} from '../../renderer/scene';
import type {EncodeRequest, ImageEncoding} from '../../services/imaging';
import type {AppContext} from '../AppContext';
import {computeExportSize} from './exportSize';
import {createDataUri, decodeImage, encodeDrawing, runWithImage} from './imageFiles';
import {prepareThumbnail} from './prepareThumbnail';
import {exportProject, recordEdits} from './renderProject';

const BACKDROP_SIZE = {width: 144, height: 256};
const BACKDROP_ENCODING: ImageEncoding = {format: 'png'};
const SHARE_ENCODING: ImageEncoding = {format: 'jpeg', quality: 95};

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

async function recordShareImage(
  context: AppContext,
  project: Project,
  {format, background}: ShareOptions,
): Promise<EncodeRequest> {
  const edits = getSavedEdits(project);
  const layout = computeShareLayout(computeSceneSize(edits), format);
  const sizeLimit = {maxEdgePx: Math.max(layout.imageRect.width, layout.imageRect.height)};
  const fill: string | SkImage =
    background === 'blur'
      ? decodeImage(Skia.Data.fromBase64(await encodeBackdrop(context, project)), 'the backdrop')
      : BACKGROUND_COLORS[background];
  const baseUri = context.services.fileStorage.getUri(edits.base.path);
  const scene = await runWithImage(context, baseUri, image =>
    recordEdits(context, project, edits, image, {sizeLimit, encoding: SHARE_ENCODING}),
  );
  const picture = recordPicture(layout.canvasSize, canvas =>
    drawShareImage(canvas, layout, scene.picture, fill),
  );
  scene.picture.dispose();
  if (typeof fill !== 'string') {
    fill.dispose();
  }
  return {picture, ...layout.canvasSize, encoding: SHARE_ENCODING};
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
  const {fileStorage, pictureEncoder} = context.services;
  await prepareThumbnail(context, projectId);
  return context.enqueueImageTask(async () => {
    const project = await context.stores.projects.getProject(projectId);
    const path = getProjectFilePath(projectId, 'share');
    const request = await recordShareImage(context, project, options);
    await fileStorage.writeFile(path, await pictureEncoder.encodePicture(request));
    return fileStorage.getUri(path);
  });
}
