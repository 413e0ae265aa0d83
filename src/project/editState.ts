import {z} from 'zod/v3';
import {adjustSchema, filterSchema, NO_ADJUST, NO_FILTER} from './colorParams';
import {cropSchema, NO_CROP} from './cropParams';
import {frameSchema, NO_FRAME} from './frameParams';
import type {Op} from './op';
import {type StickerParams, stickerSchema} from './stickerParams';

export const editStateSchema = z.object({
  /** The path of the AI result that is the base, or null for the source photo. */
  resultPath: z.string().nullable(),
  /** Relative to the source photo, whichever image is the base. */
  crop: cropSchema,
  filter: filterSchema,
  adjust: adjustSchema,
  /** `borderId` is null until the user chooses a border or "None". */
  frame: frameSchema.extend({borderId: frameSchema.shape.borderId.nullable()}),
  stickers: z.array(stickerSchema),
});

/** The user's choices. AI ops write only `resultPath`, and local ops only the other fields. */
export type EditState = z.infer<typeof editStateSchema>;

export const UNEDITED_STATE: EditState = {
  resultPath: null,
  crop: NO_CROP,
  filter: NO_FILTER,
  adjust: NO_ADJUST,
  frame: {...NO_FRAME, borderId: null},
  stickers: [],
};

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
    case 'ai_retouch':
      return {...state, resultPath: op.resultUri};
    case 'filter':
      return {...state, filter: op.params};
    case 'adjust':
      return {...state, adjust: op.params};
    case 'frame':
      return {...state, frame: {...state.frame, ...op.params}};
    case 'sticker':
      return {...state, stickers: applyStickerOp(state.stickers, op)};
    case 'crop':
      return {...state, crop: op.params};
  }
}

export function getEditState({baseState, ops}: {baseState: EditState; ops: Op[]}): EditState {
  return ops.reduce(applyOp, baseState);
}
