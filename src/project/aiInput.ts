import {type AiEditId, isAestheticId} from '../catalog/aiEditIds';
import type {Crop} from './cropParams';
import {type EditState, getCrop} from './editState';

interface AiInput {
  path: string;
  crop: Crop;
}

/**
 * Returns the image that an AI edit starts from, and the crop to apply before it is sent. An
 * aesthetic after an aesthetic starts from that op's input, so that the two do not compound.
 */
export function selectAiInput(state: EditState, editId: AiEditId): AiInput {
  const replacedInputUri = isAestheticId(editId) ? state.aestheticInputUri : null;
  return {path: replacedInputUri ?? state.baseUri, crop: getCrop(state)};
}
