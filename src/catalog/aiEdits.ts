import {AESTHETIC_COST, AESTHETICS} from './aesthetics';
import {type AiEditId, isAestheticId} from './aiEditIds';
import {RETOUCH_COST, RETOUCHES} from './retouches';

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
