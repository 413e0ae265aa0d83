import {FILTER_IDS} from '../../src/catalog/filters';
import {FRAME_IDS} from '../../src/catalog/frames';
import {STICKER_IDS} from '../../src/catalog/stickers';
import {createFrame} from '../../src/project/frameParams';
import {createStickerParams} from '../support/edits';
import {expectCanvasToMatchExport} from '../support/exportComparison';

it.each(FILTER_IDS)('exports the %s filter as the canvas shows it', async filterId => {
  await expectCanvasToMatchExport({
    filter: {filterId, strength: 100, grain: 0, isGrainCustom: false},
  });
});

it.each(FRAME_IDS)('exports the %s frame as the canvas shows it', async frameId => {
  await expectCanvasToMatchExport({frame: createFrame(frameId)});
});

it.each(STICKER_IDS)('exports the %s sticker as the canvas shows it', async stickerId => {
  await expectCanvasToMatchExport({
    stickers: [createStickerParams({stickerId, x: 0.4, scale: 3, rotation: 0.5})],
  });
});

it('exports a captioned border over a half-strength effect as the canvas shows it', async () => {
  const effects = [{effectId: 'light-leak', amount: 50} as const];

  await expectCanvasToMatchExport({
    frame: {...createFrame('instant-film'), effects, caption: 'Lisbon'},
  });
});
