import type {SkImage} from '@shopify/react-native-skia';
import {computeDownscaleFactor, scaleSize, type Size, type SizeLimit} from '../../project/geometry';
import {getSavedEdits, type Project} from '../../project/project';
import {getPreviewPath, getRenderedFilePath} from '../../project/projectFiles';
import type {VisibleEdits} from '../../project/visibleEdits';
import {getImageSize} from '../../renderer/drawPhoto';
import {drawScene} from '../../renderer/drawScene';
import {disposeFrame} from '../../renderer/frames/recordFrame';
import {recordPicture} from '../../renderer/recordPicture';
import {computeSceneSize, createScene} from '../../renderer/scene';
import type {EncodeRequest, ImageEncoding} from '../../services/imaging';
import type {AppContext} from '../AppContext';
import {runWithImage} from './imageFiles';

interface OutputFormat {
  sizeLimit: SizeLimit;
  encoding: ImageEncoding;
}

const EXPORT_FORMAT: OutputFormat = {
  sizeLimit: {maxPixelCount: 32_000_000},
  encoding: {format: 'jpeg', quality: 95},
};

const THUMBNAIL_FORMAT: OutputFormat = {
  sizeLimit: {maxEdgePx: 640},
  encoding: {format: 'jpeg', quality: 88},
};

/** Records `edits` over `image`, the base at any resolution, for `PictureEncoder`. */
export function recordEdits(
  context: AppContext,
  project: Pick<Project, 'capturedAt' | 'randomSeed'>,
  edits: VisibleEdits,
  image: SkImage,
  {sizeLimit, encoding}: OutputFormat,
): EncodeRequest {
  const scene = createScene(edits, image, project, context.renderResources);
  const scale = computeDownscaleFactor(scene.size, sizeLimit);
  const size = scaleSize(scene.size, scale);
  const picture = recordPicture(size, canvas => drawScene(canvas, scene, scale));
  disposeFrame(scene.frame);
  return {picture, ...size, sourceSize: getImageSize(image), encoding};
}

async function writeRenderedFile(
  context: AppContext,
  project: Project,
  paths: {input: string; output: string},
  format: OutputFormat,
): Promise<void> {
  const {fileStorage, pictureEncoder} = context.services;
  // Afterwards the picture holds the only reference to the image, so the encoder can free it early.
  const request = await runWithImage(context, fileStorage.getUri(paths.input), image =>
    recordEdits(context, project, getSavedEdits(project), image, format),
  );
  await fileStorage.writeFile(paths.output, await pictureEncoder.encodePicture(request));
}

export function hasCurrentThumbnail(project: Project): boolean {
  return project.thumbnailUri === getRenderedFilePath(project, 'thumbnail');
}

/** Renders the thumbnail of `project` and returns its path. Call it inside an image task. */
export async function writeThumbnail(context: AppContext, project: Project): Promise<string> {
  const input = getPreviewPath(project, getSavedEdits(project).base.path);
  const output = getRenderedFilePath(project, 'thumbnail');
  await writeRenderedFile(context, project, {input, output}, THUMBNAIL_FORMAT);
  return output;
}

/** Renders the thumbnail unless it already shows `getSavedEdits(project)`. */
export function refreshThumbnail(context: AppContext, projectId: string): Promise<void> {
  const {projects} = context.stores;
  return context.enqueueImageTask(async () => {
    const project = await projects.getProject(projectId);
    if (!hasCurrentThumbnail(project)) {
      const thumbnailUri = await writeThumbnail(context, project);
      await projects.updateProject(projectId, latest => ({...latest, thumbnailUri}));
    }
  });
}

export interface ExportedImage extends Size {
  uri: string;
}

/** Returns `getSavedEdits(project)` at full resolution, and renders it only when needed. */
export function exportProject(context: AppContext, projectId: string): Promise<ExportedImage> {
  const {fileStorage} = context.services;
  const {projects} = context.stores;
  return context.enqueueImageTask(async () => {
    const project = await projects.getProject(projectId);
    const savedUri = getRenderedFilePath(project, 'export');
    if (!(await fileStorage.hasFile(savedUri))) {
      const paths = {input: getSavedEdits(project).base.path, output: savedUri};
      await writeRenderedFile(context, project, paths, EXPORT_FORMAT);
    }
    await projects.updateProject(projectId, latest => ({...latest, savedUri}));
    const fullSize = computeSceneSize(getSavedEdits(project));
    const size = scaleSize(fullSize, computeDownscaleFactor(fullSize, EXPORT_FORMAT.sizeLimit));
    return {...size, uri: fileStorage.getUri(savedUri)};
  });
}
