import type {SkImage} from '@shopify/react-native-skia';
import {PixelRatio} from 'react-native';
import {AESTHETIC_IDS} from '../../catalog/aiEditIds';
import type {AiEditChoice} from '../../catalog/aiEdits';
import {STICKER_IDS} from '../../catalog/stickers';
import {selectAiInput} from '../../project/aiInput';
import {type Crop, NO_CROP} from '../../project/cropParams';
import {getEditState} from '../../project/editState';
import {scaleSize, type Size} from '../../project/geometry';
import {getWorkingEdits, type Project} from '../../project/project';
import {getPreviewPath} from '../../project/projectFiles';
import {
  createCropOnlyEdits,
  getSourceCrop,
  getVisibleEdits,
  type VisibleEdits,
} from '../../project/visibleEdits';
import {drawAesthetic} from '../../renderer/aesthetics/drawAesthetic';
import {getImageSize} from '../../renderer/drawPhoto';
import {computeSceneSize} from '../../renderer/scene';
import {STICKER_PICTURE_EDGE} from '../../renderer/stickers/stickerPictures';
import type {ImageEncoding} from '../../services/imaging';
import {SIZE} from '../../theme/layout';
import type {AppContext} from '../AppContext';
import {encodeEdits} from './encodeEdits';
import {createDataUri, decodeBase64Image, encodeDrawing, runWithImage} from './imageFiles';

const JPEG: ImageEncoding = {format: 'jpeg', quality: 90};
const PNG: ImageEncoding = {format: 'png'};
export const TILE_SIZE_PX = scaleSize(
  {width: SIZE.tileWidth, height: SIZE.tileHeight},
  PixelRatio.get(),
);
const TILE_PHOTO_MAX_EDGE_PX = 300;
const AI_INPUT_MAX_EDGE_PX = 480;
const COMPARISON_MAX_EDGE_PX = 1880;

/** `uri` is a data URI. `width` and `height` give only the aspect ratio. */
export interface PreviewImage extends Size {
  uri: string;
}

interface PreviewRequest {
  path: string;
  crop: Crop;
  edits?: Partial<VisibleEdits>;
  maxEdgePx: number;
}

export function encodePreview(
  context: AppContext,
  project: Project,
  {path, crop, edits, maxEdgePx}: PreviewRequest,
): Promise<Size & {base64: string}> {
  const uri = context.services.fileStorage.getUri(getPreviewPath(project, path));
  return runWithImage(context, uri, async image => {
    const state = {...createCropOnlyEdits(getImageSize(image), crop), ...edits};
    const format = {sizeLimit: {maxEdgePx}, encoding: JPEG};
    const base64 = await encodeEdits(context, project, state, image, format);
    return {...computeSceneSize(state), base64};
  });
}

async function renderPreview(
  context: AppContext,
  project: Project,
  request: PreviewRequest,
): Promise<PreviewImage> {
  const {base64, ...size} = await encodePreview(context, project, request);
  return {...size, uri: createDataUri(JPEG, base64)};
}

/** Returns a small copy of the image that `edit` would send. */
export function renderAiInputPreview(
  context: AppContext,
  project: Project,
  edit: AiEditChoice,
): Promise<PreviewImage> {
  const input = selectAiInput(project, edit);
  return renderPreview(context, project, {...input, maxEdgePx: AI_INPUT_MAX_EDGE_PX});
}

export interface Comparison {
  before: PreviewImage;
  after: PreviewImage;
}

/** `before` is the source photo, cropped to the region that `after` shows. */
export async function renderComparison(context: AppContext, project: Project): Promise<Comparison> {
  const state = getEditState(project);
  const edits = getVisibleEdits(project, state);
  const maxEdgePx = COMPARISON_MAX_EDGE_PX;
  const [before, after] = await Promise.all([
    renderPreview(context, project, {
      path: project.sourceUri,
      crop: getSourceCrop(project, state),
      maxEdgePx,
    }),
    renderPreview(context, project, {path: edits.base.path, crop: NO_CROP, edits, maxEdgePx}),
  ]);
  return {before, after};
}

/** Crops and downscales the photo once, and passes it to `encodeTiles`. Returns data URIs. */
async function renderPhotoTiles(
  context: AppContext,
  project: Project,
  source: Pick<PreviewRequest, 'path' | 'crop'>,
  encodeTiles: (photo: SkImage) => Promise<string>[],
): Promise<string[]> {
  const {base64} = await encodePreview(context, project, {
    ...source,
    maxEdgePx: TILE_PHOTO_MAX_EDGE_PX,
  });
  const photo = decodeBase64Image(base64, `the copy of path ${source.path}`);
  const tiles = await Promise.all(encodeTiles(photo));
  photo.dispose();
  return tiles.map(tile => createDataUri(JPEG, tile));
}

/** Returns one tile of the cropped base for each element of `variants`. */
export function renderEditTiles(
  context: AppContext,
  project: Project,
  variants: Partial<VisibleEdits>[],
): Promise<string[]> {
  const source = {path: project.baseUri, crop: getWorkingEdits(project).crop};
  const format = {sizeLimit: {maxEdgePx: TILE_PHOTO_MAX_EDGE_PX}, encoding: JPEG};
  return renderPhotoTiles(context, project, source, photo =>
    variants.map(edits => {
      const state = {...createCropOnlyEdits(getImageSize(photo), NO_CROP), ...edits};
      return encodeEdits(context, project, state, photo, format);
    }),
  );
}

/** Returns the on-device approximation of each aesthetic, in the order of `AESTHETIC_IDS`. */
export function renderAestheticTiles(
  context: AppContext,
  project: Project,
  source: Pick<PreviewRequest, 'path' | 'crop'>,
): Promise<string[]> {
  const {aesthetics} = context.renderResources;
  return renderPhotoTiles(context, project, source, photo =>
    AESTHETIC_IDS.map(aestheticId =>
      encodeDrawing(context, TILE_SIZE_PX, JPEG, canvas =>
        drawAesthetic(canvas, photo, TILE_SIZE_PX, aestheticId, aesthetics),
      ),
    ),
  );
}

/** Returns a transparent tile for each sticker, in the order of `STICKER_IDS`. */
export function renderStickerTiles(context: AppContext): Promise<string[]> {
  const edgePx = TILE_SIZE_PX.width;
  return Promise.all(
    STICKER_IDS.map(async stickerId => {
      const base64 = await encodeDrawing(context, {width: edgePx, height: edgePx}, PNG, canvas => {
        canvas.scale(edgePx / STICKER_PICTURE_EDGE, edgePx / STICKER_PICTURE_EDGE);
        canvas.drawPicture(context.renderResources.stickerPictures[stickerId]);
      });
      return createDataUri(PNG, base64);
    }),
  );
}
