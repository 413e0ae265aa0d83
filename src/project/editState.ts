import {z} from 'zod';
import {AESTHETIC_IDS} from '../catalog/aiEditIds';
import {adjustSchema, filterSchema, NO_ADJUST, NO_FILTER} from './colorParams';
import {composeCrops} from './crop';
import {type Crop, cropSchema, NO_CROP, sizeSchema} from './cropParams';
import {type FrameChoice, frameChoiceSchema} from './frameParams';
import type {Size} from './geometry';
import type {AiOp, Op} from './op';
import {type StickerParams, stickerSchema} from './stickerParams';

export const editStateSchema = z.object({
  baseUri: z.string(),
  baseSize: sizeSchema,
  /** The part of the source photo that the uncropped base shows. */
  sourceRegion: cropSchema,
  aestheticId: z.enum(AESTHETIC_IDS).nullable(),
  /** The input of the latest AI op when that op is an aesthetic, and otherwise null. */
  aestheticInputUri: z.string().nullable(),
  cropByBaseUri: z.record(z.string(), cropSchema),
  filter: filterSchema,
  adjust: adjustSchema,
  /** Null until the user chooses a frame or "None". */
  frameId: frameChoiceSchema.nullable(),
  stickers: z.array(stickerSchema),
});

/** Everything that determines the picture. AI ops and local ops write disjoint fields. */
export type EditState = z.infer<typeof editStateSchema>;

export function createEditState(sourceUri: string, sourceSize: Size): EditState {
  return {
    baseUri: sourceUri,
    baseSize: sourceSize,
    sourceRegion: NO_CROP,
    aestheticId: null,
    aestheticInputUri: null,
    cropByBaseUri: {},
    filter: NO_FILTER,
    adjust: NO_ADJUST,
    frameId: null,
    stickers: [],
  };
}

/** Returns the state of an image that has `crop` and no other edit. */
export function createCropOnlyState(imageSize: Size, crop: Crop): EditState {
  return {...createEditState('image', imageSize), cropByBaseUri: {image: crop}};
}

function replaceBase(state: EditState, op: AiOp): EditState {
  return {...state, baseUri: op.resultUri, baseSize: op.resultSize, sourceRegion: op.sourceRegion};
}

function applyStickerOp(
  stickers: StickerParams[],
  op: Extract<Op, {kind: 'sticker'}>,
): StickerParams[] {
  const {action, ...target} = op.params;
  switch (action) {
    case 'add':
      return [...stickers, target];
    case 'transform':
      return stickers.map(sticker => (sticker.instanceId === target.instanceId ? target : sticker));
    case 'remove':
      return stickers.filter(sticker => sticker.instanceId !== target.instanceId);
  }
}

export function applyOp(state: EditState, op: Op): EditState {
  switch (op.kind) {
    case 'ai_aesthetic':
      return {
        ...replaceBase(state, op),
        aestheticId: op.params.editId,
        aestheticInputUri: op.inputUri,
      };
    case 'ai_retouch':
      return {...replaceBase(state, op), aestheticInputUri: null};
    case 'filter':
      return {...state, filter: op.params};
    case 'adjust':
      return {...state, adjust: op.params};
    case 'frame':
      return {...state, frameId: op.params.frameId};
    case 'sticker':
      return {...state, stickers: applyStickerOp(state.stickers, op)};
    case 'crop': {
      const {baseUri, ...crop} = op.params;
      return {...state, cropByBaseUri: {...state.cropByBaseUri, [baseUri]: crop}};
    }
  }
}

export function computeEditState(baseState: EditState, ops: readonly Op[]): EditState {
  return ops.reduce(applyOp, baseState);
}

export function getCrop(state: EditState): Crop {
  return state.cropByBaseUri[state.baseUri] ?? NO_CROP;
}

/** Returns the crop of the source photo that shows the same region as the edited picture. */
export function getSourceCrop(state: EditState): Crop {
  return composeCrops(state.sourceRegion, getCrop(state));
}

/** Summer Instant implies the Instant Film frame until the user chooses a frame or "None". */
export function getVisibleFrameId(state: Pick<EditState, 'frameId' | 'aestheticId'>): FrameChoice {
  return state.frameId ?? (state.aestheticId === 'summer-instant' ? 'instant-film' : 'none');
}
