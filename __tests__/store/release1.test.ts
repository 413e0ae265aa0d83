import {randomUUID} from 'node:crypto';
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {getSavedEdits} from '../../src/project/project';
import {type AiOpV1, projectSchemaV1, type ProjectV1} from '../../src/store/projectSchemaV1';
import {resumePendingJobs} from '../../src/workflows/aiJobs/resumeAiJobs';
import {commitEdit} from '../../src/workflows/projects/editProject';
import {saveProject} from '../../src/workflows/projects/saveProject';
import {SEPIA_EDIT} from '../support/edits';
import {createQuadrantJpeg} from '../support/photoFiles';
import {computeMeanDifference, decodeBitmap} from '../support/pixels';
import {CANCEL_ROUTE, DOWNLOAD_ROUTE, POLL_ROUTE} from '../support/routes';
import {createTestContext, readBitmap, type TestContext} from '../support/testContext';
import {createTestServices} from '../support/testServices';
import storage from './release1/storage.json';

// Release 1.0.0 wrote everything in release1/, exports included. Never regenerate it.
const FIXTURE_DIRECTORY = path.join(__dirname, 'release1');

type ProjectName = keyof typeof storage.idByName;

/** In levels of 255. A picture that is one pixel off differs by more than 3. */
const MAX_MEAN_DIFFERENCE = 1;

let context: TestContext;

beforeEach(async () => {
  const services = createTestServices();
  for (const [key, value] of Object.entries(storage.valueByKey)) {
    services.keyValueStorage.valueByKey.set(key, value);
  }
  for (const filePath of readdirSync(FIXTURE_DIRECTORY, {recursive: true, encoding: 'utf8'})) {
    if (filePath.endsWith('.jpg')) {
      services.fileStorage.fileByPath.set(
        filePath,
        readFileSync(path.join(FIXTURE_DIRECTORY, filePath)),
      );
    }
  }
  context = await createTestContext(services);
});

function readRecordV1(name: ProjectName): ProjectV1 {
  const valueByKey: Record<string, string> = storage.valueByKey;
  return projectSchemaV1.parse(JSON.parse(valueByKey[`project:${storage.idByName[name]}`]!));
}

it.each<ProjectName>([
  'crop, border and sticker',
  'aesthetic, retouch and undone op',
  'late result after a crop',
  'capped history',
  'booth-strip',
  'date-stamp',
  'light-leak',
  'film-burn',
  'vhs',
  'slide-mount',
])('exports the project "%s" as release 1 did', async name => {
  const expected = await decodeBitmap(
    readFileSync(path.join(FIXTURE_DIRECTORY, readRecordV1(name).savedUri!)),
  );

  await saveProject(context, storage.idByName[name]);

  const actual = await readBitmap(context, context.services.gallery.saveImage.mock.lastCall![0]);
  expect(computeMeanDifference(actual, expected)).toBeLessThan(MAX_MEAN_DIFFERENCE);
});

it('keeps the order of the projects', () => {
  const {savedIds, draftIds} = context.stores.projects.index.getState();

  expect([...draftIds, ...savedIds]).toEqual(Object.values(storage.idByName).reverse());
});

it('gives a filter no grain', async () => {
  const project = await context.stores.projects.getProject(storage.idByName.filter);

  expect(getSavedEdits(project).filter).toMatchObject({filterId: 'sepia', strength: 100, grain: 0});
});

it('keeps the file of an undone result through a new edit', async () => {
  const name = 'aesthetic, retouch and undone op';
  await context.stores.projects.getProject(storage.idByName[name]);

  await commitEdit(context, storage.idByName[name], SEPIA_EDIT);

  const [undoneOp] = readRecordV1(name).redo as AiOpV1[];
  expect(await context.services.fileStorage.hasFile(undoneOp!.resultUri)).toBe(true);
});

it('keeps the consent', () => {
  expect(context.stores.settings.getState().aiConsent).toBe(true);
});

it('keeps the cached balance', () => {
  expect(Object.values(context.stores.balanceCache.getState().balanceByOwnerId)).toEqual([11]);
});

it('downloads the paid result of a draft, and does not cancel its job', async () => {
  const {server} = context.services;
  const resultUrl = `/ai/jobs/${randomUUID()}/result`;
  server.setRoute(POLL_ROUTE, () => ({status: 'succeeded', timeLeftMs: null, resultUrl}));
  server.setRoute(DOWNLOAD_ROUTE, async () => new Response(await createQuadrantJpeg()));

  await resumePendingJobs(context);

  const project = await context.stores.projects.getProject(
    storage.idByName['draft with a failed download'],
  );
  expect(project.aiResults).toMatchObject([{edit: {editId: 'quiet-luxury'}, isNew: true}]);
  expect(server.requestLog).not.toContain(CANCEL_ROUTE);
});
