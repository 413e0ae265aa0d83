import type {ImageModel} from '../imageModel/imageModel.js';
import {EDIT_IDS, getAiEdit} from './catalog.js';
import type {AiEditList} from './schemas.js';

/** Omits the prompts, which stay on the server. */
export function listAiEdits({processorName}: ImageModel): AiEditList {
  const edits = EDIT_IDS.map(id => getAiEdit(id)).map(({id, kind, cost}) => ({id, kind, cost}));
  return {processorName, edits};
}
