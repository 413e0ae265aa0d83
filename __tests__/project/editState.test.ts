import {type Crop, NO_CROP} from '../../src/project/cropParams';
import {getEditState} from '../../src/project/editState';
import {type BorderChoice, createFrame} from '../../src/project/frameParams';
import {undoLastOp} from '../../src/project/history';
import type {LocalEdit} from '../../src/project/op';
import {
  createStickerEdit,
  createWarmthEdit,
  LEFT_HALF,
  SEPIA_EDIT,
  TOP_HALF,
} from '../support/edits';
import {createAiResult, createHistory, getEdits} from './ops';

function createFrameEdit(borderId: BorderChoice): LocalEdit {
  return {kind: 'frame', params: {borderId}};
}

function createCropEdit(rect: Crop['rect']): LocalEdit {
  return {kind: 'crop', params: {...NO_CROP, rect}};
}

it('takes the latest filter, adjust, frame and crop', () => {
  const history = createHistory(
    SEPIA_EDIT,
    createWarmthEdit(40),
    createFrameEdit('super-8'),
    createCropEdit(LEFT_HALF),
    {kind: 'filter', params: {filterId: 'arctic', strength: 60, grain: 0, isGrainCustom: false}},
    createWarmthEdit(-10),
    createFrameEdit('film-strip'),
    createCropEdit(TOP_HALF),
  );

  expect(getEditState(history)).toMatchObject({
    filter: {filterId: 'arctic', strength: 60, grain: 0, isGrainCustom: false},
    adjust: {warmth: -10},
    frame: createFrame('film-strip'),
    crop: {rect: TOP_HALF},
  });
});

describe('an AI op', () => {
  it('replaces the base and keeps the local edits', () => {
    const history = createHistory(
      SEPIA_EDIT,
      createFrameEdit('super-8'),
      createStickerEdit('add'),
      createAiResult('movie-still'),
    );

    expect(getEdits(history)).toMatchObject({
      base: {
        path: 'result-movie-still.jpg',
        size: {width: 2048, height: 1536},
        aestheticId: 'movie-still',
      },
      filter: {filterId: 'sepia'},
      frame: createFrame('super-8'),
      stickers: [{stickerId: 'heart'}],
    });
  });

  it('keeps a crop that its result covers', () => {
    const result = {...createAiResult('sky'), sourceRegion: {...NO_CROP, rect: TOP_HALF}};

    const history = createHistory(createCropEdit({x: 0, y: 0, w: 0.5, h: 0.25}), result);

    expect(getEdits(history).crop.rect).toEqual({x: 0, y: 0, w: 0.5, h: 0.5});
  });

  it('shows the whole of a result that does not cover the crop', () => {
    const result = {...createAiResult('sky'), sourceRegion: {...NO_CROP, rect: TOP_HALF}};

    expect(getEdits(createHistory(createCropEdit(LEFT_HALF), result)).crop).toEqual(NO_CROP);
  });
});

describe('sticker ops', () => {
  const additions = [createStickerEdit('add'), createStickerEdit('add', {instanceId: 'second'})];

  it('transform one instance and keep the stacking order', () => {
    const history = createHistory(...additions, createStickerEdit('transform', {x: 0.2}));

    expect(getEditState(history).stickers).toMatchObject([
      {instanceId: 'first', x: 0.2},
      {instanceId: 'second', x: 0.5},
    ]);
  });

  it('remove one instance', () => {
    const history = createHistory(...additions, createStickerEdit('remove'));

    expect(getEditState(history).stickers).toMatchObject([{instanceId: 'second'}]);
  });

  it('return a dragged sticker to its first position on undo', () => {
    const history = createHistory(
      createStickerEdit('add'),
      createStickerEdit('transform', {x: 0.2, y: 0.9}),
    );

    expect(getEditState(undoLastOp(history)).stickers).toMatchObject([{x: 0.5, y: 0.5}]);
  });
});

describe("Summer Instant's frame", () => {
  const summerInstant = createAiResult('summer-instant');

  it.each([
    ['instant-film', 'by default', [summerInstant]],
    [
      'instant-film',
      'after its retouch',
      [summerInstant, {...createAiResult('hair'), aestheticId: 'summer-instant' as const}],
    ],
    [
      'instant-film',
      'after an effect is added',
      [summerInstant, {kind: 'frame' as const, params: {effects: createFrame('vhs').effects}}],
    ],
    ['none', 'after a retouch of the source', [summerInstant, createAiResult('hair')]],
    ['super-8', 'when the user chose it before', [createFrameEdit('super-8'), summerInstant]],
    ['super-8', 'when the user chooses it after', [summerInstant, createFrameEdit('super-8')]],
    ['none', 'when the user chooses None', [summerInstant, createFrameEdit('none')]],
    ['none', 'after another aesthetic', [summerInstant, createAiResult('movie-still')]],
  ])('is %s %s', (expectedBorderId, _condition, edits) => {
    expect(getEdits(createHistory(...edits)).frame.borderId).toBe(expectedBorderId);
  });

  it('is undone with the aesthetic', () => {
    expect(getEdits(undoLastOp(createHistory(summerInstant))).frame.borderId).toBe('none');
  });
});
