import fc from 'fast-check';
import {ASPECT_RATIOS} from '../../src/catalog/cropRatios';
import {BORDER_IDS} from '../../src/catalog/frames';
import {composeCrops, computeCroppedSize} from '../../src/project/crop';
import {type EditState, UNEDITED_STATE} from '../../src/project/editState';
import {type BorderChoice, createFrame} from '../../src/project/frameParams';
import {scaleSize, type Size} from '../../src/project/geometry';
import type {StickerParams} from '../../src/project/stickerParams';
import {
  type BaseImages,
  getSourceCrop,
  getVisibleEdits,
  type VisibleEdits,
} from '../../src/project/visibleEdits';
import {
  createSizeArbitrary,
  type CropAction,
  cropSessionArbitrary,
  PROPERTY_OPTIONS,
} from '../project/arbitraries';
import {createStickerParams} from '../support/edits';
import {type Bitmap, BLUE, countGreenPixels, createBitmap, GREEN, WHITE} from '../support/pixels';
import {renderScene} from '../support/scenes';

const RENDER_OPTIONS = {...PROPERTY_OPTIONS, numRuns: 40};
/** An AI result can be larger than its upload. */
const RESULT_SCALE = 1.07;

interface Scenario {
  sourceSize: Size;
  /** Each crops the current base, and uploads it to make the next one. */
  uploadSessions: CropAction[];
  lastSession: CropAction;
  borderId: BorderChoice;
}

function createScenarioArbitrary(minEdge: number, maxEdge: number): fc.Arbitrary<Scenario> {
  return fc.record({
    sourceSize: createSizeArbitrary(minEdge, maxEdge),
    uploadSessions: fc.array(cropSessionArbitrary, {maxLength: 2}),
    lastSession: cropSessionArbitrary,
    borderId: fc.constantFrom<BorderChoice>('none', ...BORDER_IDS),
  });
}

/** Returns the edits at each upload, and then the final edits. */
function replayScenario({
  sourceSize,
  uploadSessions,
  lastSession,
  borderId,
}: Scenario): VisibleEdits[] {
  const images: BaseImages = {sourceUri: 'source', sourceSize, aiResults: []};
  let state: EditState = UNEDITED_STATE;
  return [...uploadSessions, lastSession].map((editCrop, index) => {
    const {base, crop} = getVisibleEdits(images, state);
    state = {
      ...state,
      crop: composeCrops(base.sourceRegion, editCrop(crop, base.size), sourceSize),
    };
    const edits = getVisibleEdits(images, state);
    const size = scaleSize(computeCroppedSize(edits.crop, base.size), RESULT_SCALE);
    const sourceRegion = getSourceCrop(images, state);
    images.aiResults.push({path: `result-${index}`, size, sourceRegion, aestheticId: null});
    state = {...state, resultPath: `result-${index}`};
    return index < uploadSessions.length ? edits : {...edits, frame: createFrame(borderId)};
  });
}

/** Renders the final edits over what a model that changes nothing would make of `source`. */
async function renderScenario(
  source: Bitmap,
  scenario: Scenario,
  stickers: StickerParams[],
): Promise<Bitmap> {
  let image = source;
  const steps = replayScenario(scenario);
  for (const edits of steps.slice(0, -1)) {
    image = await renderScene(image, {...edits, scale: RESULT_SCALE});
  }
  return renderScene(image, {...steps.at(-1), stickers});
}

it('leaves no pixel of the output empty', () =>
  fc.assert(
    fc.asyncProperty(createScenarioArbitrary(40, 120), async scenario => {
      const source = createBitmap(scenario.sourceSize, () => WHITE);

      const output = await renderScenario(source, {...scenario, borderId: 'none'}, []);

      expect(new Set(output.pixels)).toEqual(new Set([255]));
    }),
    {...PROPERTY_OPTIONS, numRuns: 100},
  ));

it('keeps a fixed ratio exact to one pixel', () => {
  fc.assert(
    fc.property(createScenarioArbitrary(1000, 6000), scenario => {
      const {base, crop} = replayScenario(scenario).at(-1)!;
      fc.pre(crop.ratio !== 'free');

      const {width, height} = computeCroppedSize(crop, base.size);

      expect(Math.abs(width - height * ASPECT_RATIOS[crop.ratio]!)).toBeLessThanOrEqual(1);
    }),
    {...PROPERTY_OPTIONS, numRuns: 500},
  );
});

it('draws a sticker over the same source pixels in every copy of the photo', () => {
  const coordinateArbitrary = fc.integer({min: 30, max: 70}).map(percent => percent / 100);
  const centerArbitrary = fc.record({x: coordinateArbitrary, y: coordinateArbitrary});
  return fc.assert(
    fc.asyncProperty(
      createScenarioArbitrary(100, 160),
      centerArbitrary,
      async (scenario, center) => {
        const {width, height} = scenario.sourceSize;
        // The mark is 0.16 of the short edge wide, and the smiley 0.25.
        const markRadius = 0.08 * Math.min(width, height);
        const source = createBitmap(scenario.sourceSize, (x, y) =>
          Math.hypot(x - center.x * width, y - center.y * height) < markRadius ? GREEN : BLUE,
        );
        const smiley = createStickerParams({stickerId: 'smiley', anchor: 'photo', ...center});
        fc.pre(countGreenPixels(await renderScenario(source, scenario, [])) > 0);

        expect(countGreenPixels(await renderScenario(source, scenario, [smiley]))).toBe(0);
      },
    ),
    RENDER_OPTIONS,
  );
});
