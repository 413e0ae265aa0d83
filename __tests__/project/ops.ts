import {randomUUID} from 'node:crypto';
import {type AiEditId, isAestheticId} from '../../src/catalog/aiEditIds';
import {NO_CROP} from '../../src/project/cropParams';
import {computeEditState, createEditState, type EditState} from '../../src/project/editState';
import {appendOp, type EditHistory} from '../../src/project/history';
import {type AiOp, aiOpSchema, createOp, type LocalEdit, type Op} from '../../src/project/op';

export const SOURCE_STATE = createEditState('source.jpg', {width: 4000, height: 3000});

/** Its files are `input-NAME.jpg` and `result-NAME.jpg`. */
export function createAiOp(editId: AiEditId, name: string = editId): AiOp {
  return aiOpSchema.parse({
    id: randomUUID(),
    createdAt: '2027-01-09T12:00:00.000Z',
    kind: isAestheticId(editId) ? 'ai_aesthetic' : 'ai_retouch',
    params: {editId},
    inputUri: `input-${name}.jpg`,
    resultUri: `result-${name}.jpg`,
    resultSize: {width: 2048, height: 1536},
    sourceRegion: NO_CROP,
  });
}

export function createHistory(...edits: (LocalEdit | AiOp)[]): EditHistory {
  const ops = edits.map((edit): Op => ('id' in edit ? edit : createOp(edit)));
  return ops.reduce(appendOp, {baseState: SOURCE_STATE, ops: [], redo: []});
}

export function getState({baseState, ops}: EditHistory): EditState {
  return computeEditState(baseState, ops);
}
