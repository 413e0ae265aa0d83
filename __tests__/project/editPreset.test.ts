import type {AestheticId} from '../../src/catalog/aiEditIds';
import {applyEditPreset} from '../../src/project/applyEditPreset';
import {NO_ADJUST} from '../../src/project/colorParams';
import {NO_CROP} from '../../src/project/cropParams';
import {createEditPreset, type EditPreset, isEmptyPreset} from '../../src/project/editPreset';
import {type EditState, getEditState} from '../../src/project/editState';
import {createFrame} from '../../src/project/frameParams';
import {createProject, type Project} from '../../src/project/project';
import {getVisibleEdits} from '../../src/project/visibleEdits';
import {getPresetName} from '../../src/text/presetText';
import {createStickerParams, LEFT_HALF} from '../support/edits';
import {createAiResult, createHistory} from './ops';

const SEPIA = {filterId: 'sepia', strength: 60, grain: 0, isGrainCustom: false} as const;
const WARM = {...NO_ADJUST, warmth: 40};

type TestEdits = Partial<EditState> & {aestheticId?: AestheticId};

function createPreset({aestheticId, ...edits}: TestEdits): EditPreset {
  const history = aestheticId ? createHistory(createAiResult(aestheticId)) : createHistory();
  return createEditPreset(getVisibleEdits(history, {...getEditState(history), ...edits}));
}

/** Copies `edits` to a 200 × 100 photo. */
function duplicateEdits(edits: TestEdits): Project {
  const project = createProject(
    {
      id: 'target',
      sourceType: 'library',
      capturedAt: '2019-07-04T23:30:00',
      sourceUri: 'target.jpg',
      previewUri: 'target.jpg',
    },
    {width: 200, height: 100},
  );
  return applyEditPreset(project, {preset: createPreset(edits), name: null});
}

it("copies the frames' options, and no caption", () => {
  const frame = {...createFrame('instant-film'), date: {mode: '1998'}, caption: 'Lisbon'} as const;

  const project = duplicateEdits({frame});

  expect(getEditState(project).frame).toMatchObject({date: {mode: '1998'}, caption: ''});
});

it('copies the filter, the sliders and the frame, and no sticker', () => {
  const edits = {filter: SEPIA, adjust: WARM, frame: createFrame('vhs')} as const;

  const project = duplicateEdits({...edits, stickers: [createStickerParams()]});

  expect(getEditState(project)).toMatchObject({...edits, stickers: []});
});

it('adds no op for a tool that the source does not use', () => {
  expect(duplicateEdits({adjust: WARM}).ops.map(op => op.kind)).toEqual(['adjust']);
});

it('copies the ratio of a crop, centred and without its rotation', () => {
  const crop = {...NO_CROP, ratio: '1:1', rect: LEFT_HALF, quarterTurnCount: 1} as const;

  const project = duplicateEdits({crop});

  expect(getEditState(project).crop).toEqual({
    ratio: '1:1',
    rect: {x: 0.25, y: 0, w: 0.5, h: 1},
    quarterTurnCount: 0,
    straightenDegrees: 0,
    isFlipped: false,
  });
});

it('keeps the ratio of a crop that came before an AI edit', () => {
  const crop = {...NO_CROP, ratio: '4:5'} as const;

  expect(createPreset({aestheticId: 'movie-still', crop}).cropRatio).toBe('4:5');
});

it("copies the removal of Summer Instant's border", () => {
  const project = duplicateEdits({aestheticId: 'summer-instant', frame: createFrame('none')});

  expect(getEditState(project).frame.borderId).toBe('none');
});

it('queues the aesthetic', () => {
  expect(duplicateEdits({aestheticId: 'movie-still'}).queuedEdit).toEqual({
    editId: 'movie-still',
    variantId: null,
  });
});

it('appends to the ops of an edited project, and replaces its sliders', () => {
  const preset = createPreset({filter: SEPIA});

  const project = applyEditPreset(duplicateEdits({adjust: WARM}), {preset, name: null});

  expect(project.ops.map(op => op.params)).toEqual([WARM, SEPIA, NO_ADJUST]);
});

it.each<[TestEdits, string | null]>([
  [{aestheticId: 'movie-still', filter: SEPIA, frame: createFrame('vhs')}, 'Movie Still'],
  [{filter: SEPIA, frame: createFrame('vhs')}, 'Sepia'],
  [{frame: createFrame('vhs')}, 'VHS'],
  [{adjust: WARM}, null],
])('names the preset of %j %j', (edits, expectedName) => {
  expect(getPresetName(createPreset(edits))).toBe(expectedName);
});

it.each<[string, boolean, TestEdits]>([
  ['a sticker', true, {stickers: [createStickerParams()]}],
  ['a manual crop', true, {crop: {...NO_CROP, rect: LEFT_HALF}}],
  ['a crop ratio', false, {crop: {...NO_CROP, ratio: '1:1'}}],
  ['a slider', false, {adjust: WARM}],
])('with only %s, isEmptyPreset is %s', (_description, isEmpty, edits) => {
  expect(isEmptyPreset(createPreset(edits))).toBe(isEmpty);
});
