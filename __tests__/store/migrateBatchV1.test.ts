import type {BatchState} from '../../src/store/batchStore';
import {resumeBatch} from '../../src/workflows/batch/resumeBatch';
import {saveBatchToGallery} from '../../src/workflows/batch/saveBatch';
import {createTestContext, relaunchApp, type TestContext} from '../support/testContext';
import {createSavedProject} from '../support/testProjects';

/** As release 1.0.0 wrote it during a run. */
const STORED_BATCH_V1 = {
  batch: {
    sourceProjectId: 'source',
    preset: {
      aestheticId: 'movie-still',
      filter: {filterId: 'vintage', strength: 70},
      adjust: {exposure: 0, warmth: 40, contrast: 0, saturation: 0},
      frameId: 'date-stamp',
      cropRatio: '4:5',
    },
    items: [
      {projectId: 'a', status: 'succeeded', errorMessage: null, isInGallery: true},
      {projectId: 'b', status: 'running', errorMessage: null, isInGallery: false},
      {
        projectId: 'c',
        status: 'failed',
        errorMessage: {
          title: "This edit couldn't be made for this photo",
          detail: 'Your photo is unchanged and your credits are back.',
        },
        isInGallery: false,
      },
      {projectId: 'd', status: 'rejected', errorMessage: null, isInGallery: false},
    ],
  },
  discardedProjectIds: ['e'],
};

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function relaunchWithStoredBatch(value: object): Promise<BatchState> {
  await context.services.keyValueStorage.setItem('batch', JSON.stringify(value));
  context = await relaunchApp(context);
  return context.stores.batches.getState();
}

it('keeps the preset, without grain', async () => {
  const {batch} = await relaunchWithStoredBatch(STORED_BATCH_V1);

  expect(batch?.preset).toMatchObject({
    aestheticId: 'movie-still',
    filter: {filterId: 'vintage', strength: 70, grain: 0},
    adjust: {warmth: 40},
    frame: {borderId: 'none', effects: [{effectId: 'date-stamp'}]},
    cropRatio: '4:5',
  });
});

it('keeps each item, with an error code in place of its message', async () => {
  const {batch} = await relaunchWithStoredBatch(STORED_BATCH_V1);

  expect(batch?.items).toEqual([
    {projectId: 'a', status: 'succeeded', failure: null},
    {projectId: 'b', status: 'queued', failure: null},
    {projectId: 'c', status: 'failed', failure: {errorCode: 'refused'}},
    {projectId: 'd', status: 'rejected', failure: {errorCode: 'import_interrupted'}},
  ]);
});

it('keeps the discarded projects of a closed batch', async () => {
  const state = await relaunchWithStoredBatch({batch: null, discardedProjectIds: ['e']});

  expect(state.discardedProjectIds).toEqual(['e']);
});

it('does not write an item to the gallery again', async () => {
  const projectId = await createSavedProject(context);
  const items = [{projectId, status: 'succeeded', errorMessage: null, isInGallery: true}];
  await relaunchWithStoredBatch({
    batch: {...STORED_BATCH_V1.batch, items},
    discardedProjectIds: [],
  });
  await resumeBatch(context);

  await saveBatchToGallery(context);

  expect(context.services.gallery.saveImage).not.toHaveBeenCalled();
});
