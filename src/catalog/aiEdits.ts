import {AESTHETIC_COST, AESTHETICS} from './aesthetics';
import {type AiEditId, isAestheticId} from './aiEditIds';
import {RETOUCH_COST, RETOUCHES} from './retouches';
import {listVariantIds, type VariantId, VARIANTS} from './retouchVariants';

/** What an aesthetic and a retouch have in common. */
interface AiEdit {
  name: string;
  description: string;
  cost: number;
}

export function getAiEdit(editId: AiEditId): AiEdit {
  if (isAestheticId(editId)) {
    const {name, mood} = AESTHETICS[editId];
    return {name, description: mood, cost: AESTHETIC_COST};
  }
  const {name, description} = RETOUCHES[editId];
  return {name, description, cost: RETOUCH_COST};
}

/** `variantId` is null for an edit that has no variants. */
export interface AiEditChoice {
  editId: AiEditId;
  variantId: VariantId | null;
}

export function createDefaultChoice(editId: AiEditId): AiEditChoice {
  return {editId, variantId: listVariantIds(editId)[0] ?? null};
}

/** Like `getAiEdit`, with the variant in the name ("Hair: Copper") and the description. */
export function getChosenEdit({editId, variantId}: AiEditChoice): AiEdit {
  const edit = getAiEdit(editId);
  if (!variantId) {
    return edit;
  }
  const {name, description} = VARIANTS[variantId];
  return {...edit, name: `${edit.name}: ${name}`, description};
}
