import {Skia} from '@shopify/react-native-skia';
import {
  createAestheticChoice,
  EMPTY_CHOICE,
  FILTER_CHOICES,
} from '../../../src/project/cameraChoices';
import {getWorkingEdits, type Project} from '../../../src/project/project';
import {drawCameraFrame} from '../../../src/renderer/drawCameraFrame';
import {exportProject} from '../../../src/workflows/images/renderProject';
import {resumeCaptures, storeCapture} from '../../../src/workflows/projects/storeCapture';
import {interruptNextCall, setStorageFull} from '../../support/faults';
import {createQuadrantJpeg, createSourcePhoto} from '../../support/photoFiles';
import {
  computeMeanDifference,
  convertToImage,
  convertToSharp,
  createBitmap,
  renderBitmap,
} from '../../support/pixels';
import {
  createTestContext,
  readBitmap,
  readStoredIndex,
  relaunchApp,
  type TestContext,
} from '../../support/testContext';

const FRAME_SIZE = {width: 120, height: 160};
const SCENE = createBitmap(FRAME_SIZE, (x, y) => [2 * x, 1.5 * y, 200 - x]);
const NOIR_CHOICE = FILTER_CHOICES[0]!;

let context: TestContext;

async function captureScene(choice = NOIR_CHOICE, file?: Buffer): Promise<string> {
  const photo = await createSourcePhoto(context.services, file ?? (await createQuadrantJpeg()));
  return storeCapture(context, photo, choice);
}

async function listDraftsAfterRelaunch(): Promise<Project[]> {
  const relaunched = await relaunchApp(context);
  await resumeCaptures(relaunched);
  const {draftIds} = await readStoredIndex(relaunched);
  return Promise.all(draftIds.map(id => relaunched.stores.projects.getProject(id)));
}

function interruptCapture(step: jest.SpyInstance): Promise<void> {
  const interruption = interruptNextCall(step);
  captureScene();
  return interruption;
}

beforeEach(async () => {
  context = await createTestContext();
});

it.each(FILTER_CHOICES)('exports what the viewfinder showed with $label', async choice => {
  const frame = {image: convertToImage(SCENE), matrix: Skia.Matrix(), outputSize: FRAME_SIZE};
  const viewfinder = renderBitmap(FRAME_SIZE, canvas =>
    drawCameraFrame(canvas, frame, choice.preset, context.renderResources),
  );

  const projectId = await captureScene(
    choice,
    await convertToSharp(SCENE).jpeg({quality: 100}).toBuffer(),
  );
  const exported = await readBitmap(context, (await exportProject(context, projectId)).uri);

  // Three JPEG encodings move a channel by about one level. Each filter moves it by more than 8.
  expect(computeMeanDifference(exported, viewfinder)).toBeLessThan(2);
  expect(computeMeanDifference(exported, SCENE)).toBeGreaterThan(8);
});

it('stores a filter as an ordinary op', async () => {
  await captureScene();

  const [draft] = await listDraftsAfterRelaunch();
  expect(draft?.ops).toMatchObject([{kind: 'filter', params: {filterId: 'noir', grain: 50}}]);
});

it('stores an aesthetic as the queued edit, with no op', async () => {
  await captureScene(createAestheticChoice('summer-instant'));

  expect(await listDraftsAfterRelaunch()).toMatchObject([
    {queuedEdit: {editId: 'summer-instant'}, ops: []},
  ]);
});

it('leaves no copy of the photo outside the project', async () => {
  await captureScene(EMPTY_CHOICE);

  const paths = [...context.services.fileStorage.fileByPath.keys()];
  expect(paths.filter(path => !path.startsWith('projects/'))).toEqual([]);
  expect(context.services.keyValueStorage.valueByKey.has('pendingCaptures')).toBe(false);
});

it('keeps the earlier captures and the current one after a kill during its import', async () => {
  await captureScene();
  await interruptCapture(jest.spyOn(context.services.imageResizer, 'resizeImage'));

  const drafts = await listDraftsAfterRelaunch();

  expect(drafts.map(draft => getWorkingEdits(draft).filter.filterId)).toEqual(['noir', 'noir']);
});

it('applies the preset once after a kill between the import and the ops', async () => {
  await interruptCapture(jest.spyOn(context.stores.projects, 'updateProject'));

  expect(await listDraftsAfterRelaunch()).toMatchObject([{ops: [{kind: 'filter'}]}]);
});

it('imports a capture once when a remount of the app resumes captures during its import', async () => {
  const photo = await createSourcePhoto(context.services, await createQuadrantJpeg());
  const addProject = jest.spyOn(context.stores.projects, 'addProject');

  await Promise.all([storeCapture(context, photo, NOIR_CHOICE), resumeCaptures(context)]);

  expect(addProject).toHaveBeenCalledTimes(1);
});

describe('a capture whose import resumes at launch', () => {
  beforeEach(async () => {
    await interruptCapture(jest.spyOn(context.services.imageResizer, 'resizeImage'));
    context = await relaunchApp(context);
  });

  it('is imported by the next launch after storage_full', async () => {
    setStorageFull(context.services, true);

    await resumeCaptures(context);

    expect(await listDraftsAfterRelaunch()).toMatchObject([{ops: [{kind: 'filter'}]}]);
  });

  it('has its preset after a second kill between the import and the ops', async () => {
    const interruption = interruptNextCall(jest.spyOn(context.stores.projects, 'updateProject'));

    resumeCaptures(context);
    await interruption;

    expect(await listDraftsAfterRelaunch()).toMatchObject([{ops: [{kind: 'filter'}]}]);
  });

  it('is deleted when its file is not an image', async () => {
    const {fileStorage} = context.services;
    const [capturePath] = fileStorage.fileByPath.keys();
    await fileStorage.writeFile(capturePath!, '');

    await resumeCaptures(context);

    expect(fileStorage.fileByPath.size).toBe(0);
  });
});
