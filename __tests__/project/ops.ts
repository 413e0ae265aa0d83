import {type AiEditId, isAestheticId} from '../../src/catalog/aiEditIds';
import {createDefaultChoice} from '../../src/catalog/aiEdits';
import type {AiResult} from '../../src/project/aiResult';
import {NO_CROP} from '../../src/project/cropParams';
import {getEditState, UNEDITED_STATE} from '../../src/project/editState';
import {appendOp, type EditHistory} from '../../src/project/history';
import {createAiOp, createOp, type LocalEdit} from '../../src/project/op';
import {getVisibleEdits, type VisibleEdits} from '../../src/project/visibleEdits';

const SOURCE_IMAGES = {sourceUri: 'source.jpg', sourceSize: {width: 4000, height: 3000}};

/** Its files are `input-NAME.jpg` and `result-NAME.jpg`. */
export function createAiResult(editId: AiEditId, name: string = editId): AiResult {
  return {
    jobId: name,
    edit: createDefaultChoice(editId),
    inputPath: `input-${name}.jpg`,
    inputBasePath: 'source.jpg',
    sourceRegion: NO_CROP,
    aestheticId: isAestheticId(editId) ? editId : null,
    path: `result-${name}.jpg`,
    size: {width: 2048, height: 1536},
    createdAt: '2027-01-09T12:00:00.000Z',
    isNew: false,
  };
}

/** Appends one op for each edit. A result becomes the base. */
export function createHistory(...edits: (LocalEdit | AiResult)[]): EditHistory {
  const aiResults = edits.filter(edit => 'jobId' in edit);
  const ops = edits.map(edit => ('jobId' in edit ? createAiOp(edit) : createOp(edit)));
  return ops.reduce(appendOp, {
    ...SOURCE_IMAGES,
    aiResults,
    baseState: UNEDITED_STATE,
    ops: [],
    redo: [],
  });
}

export function getEdits(history: EditHistory): VisibleEdits {
  return getVisibleEdits(history, getEditState(history));
}
