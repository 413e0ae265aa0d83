import openApiDocument from '../../server/openapi.json';
import {AESTHETIC_IDS, AI_EDIT_IDS, RETOUCH_IDS} from '../../src/catalog/aiEditIds';
import {getAiEdit} from '../../src/catalog/aiEdits';
import {ASPECT_RATIOS, CROP_RATIOS} from '../../src/catalog/cropRatios';
import {FILTER_IDS} from '../../src/catalog/filters';
import {FRAME_IDS} from '../../src/catalog/frames';
import {PACKS} from '../../src/catalog/packs';
import {RETOUCHES} from '../../src/catalog/retouches';
import {STICKER_IDS} from '../../src/catalog/stickers';

const {EditId, PackId} = openApiDocument.components.schemas;
const FIXED_RATIOS = CROP_RATIOS.filter(ratio => ratio !== 'free');

it.each([
  [10, 'aesthetics', AESTHETIC_IDS],
  [14, 'retouches', RETOUCH_IDS],
  [8, 'filters', FILTER_IDS],
  [19, 'frames', FRAME_IDS],
  [8, 'stickers', STICKER_IDS],
  [7, 'fixed crop ratios', FIXED_RATIOS],
])('has %i distinct %s', (expectedCount, _kind, ids) => {
  expect([ids.length, new Set<string>(ids).size]).toEqual([expectedCount, expectedCount]);
});

it('has the edit ids of the server', () => {
  expect(new Set(AI_EDIT_IDS)).toEqual(new Set(EditId.enum));
});

it('has the pack ids of the server', () => {
  expect(PACKS.map(pack => pack.id)).toEqual(PackId.enum);
});

it('prices an aesthetic at 2 credits and a retouch at 1', () => {
  expect(new Set(AESTHETIC_IDS.map(id => getAiEdit(id).cost))).toEqual(new Set([2]));
  expect(new Set(RETOUCH_IDS.map(id => getAiEdit(id).cost))).toEqual(new Set([1]));
});

it('lists the 4 scene retouches before the 10 portrait retouches', () => {
  expect(RETOUCH_IDS.map(id => RETOUCHES[id].group)).toEqual([
    ...Array(4).fill('scene'),
    ...Array(10).fill('portrait'),
  ]);
});

it.each(FIXED_RATIOS)('gives %s the aspect ratio that its name states', ratio => {
  const [width, height] = ratio.split(':').map(Number);

  expect(ASPECT_RATIOS[ratio]).toBe(width! / height!);
});
