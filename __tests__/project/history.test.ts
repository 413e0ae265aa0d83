import type {AiResult} from '../../src/project/aiResult';
import {NO_CROP} from '../../src/project/cropParams';
import {getEditState, UNEDITED_STATE} from '../../src/project/editState';
import {createFrame} from '../../src/project/frameParams';
import {
  appendOp,
  getHistoryRevision,
  listAllOps,
  redoNextOp,
  seekHistory,
  undoLastOp,
} from '../../src/project/history';
import {createOp, type LocalEdit} from '../../src/project/op';
import {createStickerEdit, createWarmthEdit, SEPIA_EDIT} from '../support/edits';
import {createAiResult, createHistory} from './ops';

function createWarmthEdits(editCount: number): LocalEdit[] {
  return Array.from({length: editCount}, (_value, index) => createWarmthEdit(index + 1));
}

function createRetouchResults(opCount: number): AiResult[] {
  return Array.from({length: opCount}, (_value, index) =>
    createAiResult('hair', String(index + 1)),
  );
}

describe('undo and redo', () => {
  const history = createHistory(SEPIA_EDIT, createWarmthEdit(40));

  it('two undos return to the original', () => {
    expect(getEditState(undoLastOp(undoLastOp(history)))).toEqual(UNEDITED_STATE);
  });

  it('redo restores the oldest undone op first', () => {
    expect(getEditState(redoNextOp(seekHistory(history, 0)))).toMatchObject({
      filter: {filterId: 'sepia'},
      adjust: {warmth: 0},
    });
  });

  it('lists undone ops in the order in which they were made', () => {
    expect(listAllOps(seekHistory(history, 0)).map(op => op.kind)).toEqual(['filter', 'adjust']);
  });

  it.each([-1, 2, 3])('returns the same history for appliedOpCount %i of 2', appliedOpCount => {
    expect(seekHistory(history, appliedOpCount)).toBe(history);
  });
});

describe('an edit that changes nothing', () => {
  const history = undoLastOp(
    createHistory(SEPIA_EDIT, createStickerEdit('add'), createWarmthEdit(40)),
  );

  it.each<LocalEdit>([
    SEPIA_EDIT,
    createWarmthEdit(0),
    createStickerEdit('transform'),
    {kind: 'frame', params: createFrame('none')},
    {kind: 'crop', params: {...NO_CROP}},
  ])('adds no $kind op and keeps redo', edit => {
    expect(appendOp(history, createOp(edit))).toBe(history);
  });
});

describe('the cap', () => {
  it('merges nothing at 50 ops', () => {
    expect(createHistory(...createWarmthEdits(50)).baseState).toBe(UNEDITED_STATE);
  });

  it('merges the oldest local op before an older AI op', () => {
    const history = createHistory(createAiResult('hair'), ...createWarmthEdits(50));

    expect(history.baseState).toMatchObject({resultPath: null, adjust: {warmth: 1}});
  });

  it('merges the oldest AI op when no local op remains', () => {
    expect(createHistory(...createRetouchResults(51)).baseState.resultPath).toBe('result-1.jpg');
  });

  it('never merges the op that was just added', () => {
    expect(createHistory(...createRetouchResults(50), SEPIA_EDIT).ops.at(-1)?.kind).toBe('filter');
  });
});

describe('getHistoryRevision', () => {
  const history = createHistory(SEPIA_EDIT);

  it('is the same after an undo and a redo', () => {
    expect(getHistoryRevision(redoNextOp(undoLastOp(history)))).toBe(getHistoryRevision(history));
  });

  it('differs after a new op that was undone', () => {
    const changed = undoLastOp(appendOp(history, createOp(createWarmthEdit(40))));

    expect(getHistoryRevision(changed)).not.toBe(getHistoryRevision(history));
  });
});
