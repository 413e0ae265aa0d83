import sharp from 'sharp';
import {NO_FILTER} from '../../../src/project/colorParams';
import type {EditPreset} from '../../../src/project/editPreset';
import {getWorkingEdits} from '../../../src/project/project';
import {computeMedian} from '../../../src/renderer/color/exposureMatch';
import {createBatch} from '../../../src/workflows/batch/createBatch';
import {matchExposure} from '../../../src/workflows/batch/matchExposure';
import {exportProject} from '../../../src/workflows/images/renderProject';
import {createSourcePhoto} from '../../support/photoFiles';
import {importTestPhoto} from '../../support/testContext';
import {BatchFixture, FREE_PRESET} from './BatchFixture';

const PRESET: EditPreset = {...FREE_PRESET, filter: NO_FILTER};
const DISPLAY_GAMMA = 2.2;

let fixture: BatchFixture;

beforeEach(async () => {
  fixture = await BatchFixture.create();
});

/** Returns a sample photo with `stopCount` stops more light. */
function createExposedPhoto(stopCount: number, photoName = 'street'): Promise<Buffer> {
  return sharp(`dev/photos/${photoName}.jpg`)
    .resize(96, 96)
    .linear(2 ** (stopCount / DISPLAY_GAMMA), 0)
    .jpeg()
    .toBuffer();
}

async function createBatchOf(files: Buffer[], sourceProjectId: string | null): Promise<void> {
  const photos = await Promise.all(
    files.map(file => createSourcePhoto(fixture.context.services, file)),
  );
  await createBatch(fixture.context, {preset: PRESET, name: null, sourceProjectId}, photos);
}

/** The source is the photo at 0 stops. */
async function createBracketedBatch(stopCounts: number[], photoName?: string): Promise<void> {
  const sourceProjectId = await importTestPhoto(
    fixture.context,
    await createExposedPhoto(0, photoName),
  );
  const files = await Promise.all(
    stopCounts.map(stopCount => createExposedPhoto(stopCount, photoName)),
  );
  await createBatchOf(files, sourceProjectId);
}

async function listExposures(): Promise<number[]> {
  const projects = await Promise.all(
    fixture.listItemIds('imported').map(id => fixture.context.stores.projects.getProject(id)),
  );
  return projects.map(project => getWorkingEdits(project).adjust.exposure);
}

/** Returns the range of the exports' median grey levels. */
async function measureSpread(): Promise<number> {
  const medians = await Promise.all(
    fixture.listItemIds('imported').map(async projectId => {
      const {uri} = await exportProject(fixture.context, projectId);
      const file = Buffer.from(fixture.context.services.fileStorage.getBytes(uri));
      return computeMedian([...(await sharp(file).greyscale().raw().toBuffer())]);
    }),
  );
  return Math.max(...medians) - Math.min(...medians);
}

it.each(['street', 'portrait', 'skyline'])(
  'halves the spread of %s at -1, 0 and +1 stop',
  async photoName => {
    await createBracketedBatch([-1, 0, 1], photoName);
    const initialSpread = await measureSpread();

    await matchExposure(fixture.context, true);

    expect((await measureSpread()) / initialSpread).toBeLessThanOrEqual(0.5);
  },
);

it('changes nothing on identical photos', async () => {
  await createBracketedBatch([0, 0]);

  await matchExposure(fixture.context, true);

  expect(await listExposures()).toEqual([0, 0]);
});

it('moves Exposure by at most 60', async () => {
  await createBracketedBatch([-4, 3]);

  await matchExposure(fixture.context, true);

  expect(await listExposures()).toEqual([60, -60]);
});

it("restores the preset's Exposure when it is switched off", async () => {
  await createBracketedBatch([-1, 1]);
  await matchExposure(fixture.context, true);

  await matchExposure(fixture.context, false);

  expect(await listExposures()).toEqual([0, 0]);
});

it('matches the median photo in a batch without a source', async () => {
  await createBatchOf(
    await Promise.all([-1, 0, 1].map(stopCount => createExposedPhoto(stopCount))),
    null,
  );

  await matchExposure(fixture.context, true);

  expect((await listExposures()).map(Math.sign)).toEqual([1, 0, -1]);
});
