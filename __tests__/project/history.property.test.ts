import fc from 'fast-check';
import {AI_EDIT_IDS} from '../../src/catalog/aiEditIds';
import {FILTER_IDS} from '../../src/catalog/filters';
import {FRAME_IDS} from '../../src/catalog/frames';
import {applyOp, type EditState, getEditState, UNEDITED_STATE} from '../../src/project/editState';
import {createFrame} from '../../src/project/frameParams';
import {
  appendOp,
  type EditHistory,
  redoNextOp,
  seekHistory,
  undoLastOp,
} from '../../src/project/history';
import {createAiOp, createOp, type Op} from '../../src/project/op';
import {createStickerEdit, createWarmthEdit} from '../support/edits';
import {cropArbitrary, PROPERTY_OPTIONS} from './arbitraries';
import {createAiResult, createHistory} from './ops';

/** Creates an op that is valid in `state`. `name` is unique within a sequence. */
type OpFactory = (state: EditState, name: string) => Op;

const SEQUENCE_OPTIONS = {...PROPERTY_OPTIONS, numRuns: 500};

const AI_RESULTS = AI_EDIT_IDS.map(editId => createAiResult(editId));

const aiOpArbitrary = fc
  .constantFrom(undefined, ...AI_RESULTS)
  .map<OpFactory>(result => () => createAiOp(result));

const stickerOpArbitrary = fc
  .tuple(fc.constantFrom('add', 'transform', 'remove'), fc.nat(2), fc.nat(100))
  .map<OpFactory>(([action, stickerIndex, percent]) => (state, name) => {
    const sticker = state.stickers[stickerIndex];
    return createOp(
      sticker && action !== 'add'
        ? createStickerEdit(action, {...sticker, x: percent / 100})
        : createStickerEdit('add', {instanceId: name}),
    );
  });

const localOpArbitrary = fc.oneof(
  stickerOpArbitrary,
  fc
    .integer({min: -100, max: 100})
    .map<OpFactory>(warmth => () => createOp(createWarmthEdit(warmth))),
  fc.constantFrom(...FILTER_IDS, 'none').map<OpFactory>(
    filterId => () =>
      createOp({
        kind: 'filter',
        params: {filterId, strength: 100, grain: 0, isGrainCustom: false},
      }),
  ),
  fc
    .constantFrom(...FRAME_IDS, 'none')
    .map<OpFactory>(frameId => () => createOp({kind: 'frame', params: createFrame(frameId)})),
  cropArbitrary.map<OpFactory>(crop => () => createOp({kind: 'crop', params: crop})),
);

/** Half of the sequences are nearly all AI ops, so that the cap also has to merge those. */
const sequenceArbitrary = fc.constantFrom(1, 50).chain(aiWeight => {
  const opArbitrary = fc.oneof(
    {arbitrary: aiOpArbitrary, weight: aiWeight},
    {arbitrary: localOpArbitrary, weight: 5},
  );
  return fc.array(opArbitrary, {minLength: 1, maxLength: 120, size: 'max'});
});

/** Returns the capped history, and every op that it accepted. */
function appendSequence(factories: OpFactory[]): {history: EditHistory; acceptedOps: Op[]} {
  let history = {...createHistory(), aiResults: AI_RESULTS};
  const acceptedOps: Op[] = [];
  for (const [index, createNextOp] of factories.entries()) {
    const op = createNextOp(getEditState(history), String(index));
    history = appendOp(history, op);
    if (history.ops.includes(op)) {
      acceptedOps.push(op);
    }
  }
  return {history, acceptedOps};
}

/** The tests share these, because building a sequence costs far more than checking it. */
const SEQUENCES = fc.sample(sequenceArbitrary, PROPERTY_OPTIONS).map(appendSequence);

const historyArbitrary = fc
  .tuple(fc.constantFrom(...SEQUENCES), fc.nat())
  .map(([{history}, position]) => seekHistory(history, position % (history.ops.length + 1)));

it('redo reverses undo', () => {
  fc.assert(
    fc.property(historyArbitrary, history => {
      fc.pre(history.ops.length > 0);
      const undone = undoLastOp(history);

      expect(getEditState(undone)).not.toEqual(getEditState(history));
      expect(redoNextOp(undone)).toEqual(history);
    }),
    SEQUENCE_OPTIONS,
  );
});

it('undo reverses redo', () => {
  fc.assert(
    fc.property(historyArbitrary, history => {
      fc.pre(history.redo.length > 0);

      expect(undoLastOp(redoNextOp(history))).toEqual(history);
    }),
    SEQUENCE_OPTIONS,
  );
});

it('a new op clears redo', () => {
  fc.assert(
    fc.property(
      historyArbitrary,
      fc.oneof(aiOpArbitrary, localOpArbitrary),
      (history, createNextOp) => {
        const op = createNextOp(getEditState(history), 'new');
        const appended = appendOp(history, op);
        fc.pre(appended.ops.includes(op));

        expect(appended.redo).toEqual([]);
      },
    ),
    SEQUENCE_OPTIONS,
  );
});

it('the cap keeps at most 50 ops', () => {
  for (const {history, acceptedOps} of SEQUENCES) {
    expect(history.ops).toHaveLength(Math.min(acceptedOps.length, 50));
  }
});

it('the cap never changes the edit state', () => {
  for (const {history, acceptedOps} of SEQUENCES) {
    expect(getEditState(history)).toEqual(acceptedOps.reduce(applyOp, UNEDITED_STATE));
  }
});

it('undo restores the state before the newest op, also at the cap', () => {
  for (const {history, acceptedOps} of SEQUENCES) {
    const previousState = acceptedOps.slice(0, -1).reduce(applyOp, UNEDITED_STATE);

    expect(getEditState(undoLastOp(history))).toEqual(previousState);
  }
});
