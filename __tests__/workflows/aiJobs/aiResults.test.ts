import type {AiEditId} from '../../../src/catalog/aiEditIds';
import type {VariantId} from '../../../src/catalog/retouchVariants';
import {undoLastOp} from '../../../src/project/history';
import {getWorkingEdits} from '../../../src/project/project';
import {
  findMatchingResult,
  getPreviousBaseState,
  removeResult,
} from '../../../src/project/projectResults';
import {computeSceneSize} from '../../../src/renderer/scene';
import {resumePendingJobs} from '../../../src/workflows/aiJobs/resumeAiJobs';
import {
  changeHistory,
  changeProject,
  commitEdit,
} from '../../../src/workflows/projects/editProject';
import {commitCrop, LEFT_HALF, SEPIA_EDIT, TOP_HALF} from '../../support/edits';
import {installFakeClock} from '../../support/faults';
import {getToastTitle} from '../../support/testContext';
import {CHARGED_RESULT, JobFixture} from './JobFixture';

let fixture: JobFixture;

installFakeClock();
beforeEach(async () => {
  fixture = await JobFixture.create();
});

async function findMatchingJobId(
  editId: AiEditId,
  variantId: VariantId | null = null,
): Promise<string | undefined> {
  return findMatchingResult(await fixture.getProject(), {editId, variantId})?.jobId;
}

describe('a stored result', () => {
  let resultFileName: string;

  beforeEach(async () => {
    await fixture.runJob();
    resultFileName = `result-${fixture.getLastJobId()}.jpg`;
  });

  it('is restored at no cost after an undo and another edit', async () => {
    await changeHistory(fixture.context, fixture.projectId, undoLastOp);
    await commitEdit(fixture.context, fixture.projectId, SEPIA_EDIT);

    await fixture.selectResult(0);

    expect(await fixture.getBalanceAndBase()).toEqual(CHARGED_RESULT);
  });

  it('keeps its file when the cap merges its op', async () => {
    for (let index = 0; index < 52; index++) {
      await fixture.selectResult(index % 2 === 0 ? -1 : 0);
    }

    expect(fixture.listFileNames()).toContain(resultFileName);
  });

  it('is deleted with its files and its ops', async () => {
    await changeProject(fixture.context, fixture.projectId, project =>
      removeResult(project, project.baseUri),
    );

    expect((await fixture.getProject()).ops).toEqual([]);
    expect(fixture.listFileNames()).toEqual(['source.jpg']);
  });

  it('is the previous base of the next result', async () => {
    await fixture.runJob('hair');

    expect(getPreviousBaseState(await fixture.getProject()).resultPath).toContain(resultFileName);
  });
});

describe('findMatchingResult', () => {
  let jobId: string;

  beforeEach(async () => {
    await fixture.runJob('movie-still');
    jobId = fixture.getLastJobId();
  });

  it('matches the base, also after a crop', async () => {
    await commitCrop(fixture.context, fixture.projectId, {rect: LEFT_HALF});

    expect(await findMatchingJobId('movie-still')).toBe(jobId);
  });

  it('matches an aesthetic that another one replaced', async () => {
    await fixture.runJob('dark-academia');

    expect(await findMatchingJobId('movie-still')).toBe(jobId);
  });

  it('does not match another crop', async () => {
    await fixture.runJob('dark-academia');
    await commitCrop(fixture.context, fixture.projectId, {rect: LEFT_HALF});

    expect(await findMatchingJobId('movie-still')).toBeUndefined();
  });

  it('does not match another input base', async () => {
    await fixture.runJob('skin');

    expect(await findMatchingJobId('movie-still')).toBeUndefined();
  });

  it('does not match another variant', async () => {
    await fixture.runJob('hair');

    expect(await findMatchingJobId('hair', 'copper')).toBeUndefined();
  });
});

describe('a late result', () => {
  beforeEach(async () => {
    await fixture.runJobWithFailedDownload('hair');
    await commitCrop(fixture.context, fixture.projectId, {rect: LEFT_HALF});
    await fixture.runJob('summer-instant');
    await resumePendingJobs(fixture.context);
  });

  it('is marked new and does not become the base', async () => {
    const {aiResults, aestheticId} = await fixture.getProject();

    expect(aiResults[1]).toMatchObject({edit: {editId: 'hair'}, isNew: true});
    expect(aestheticId).toBe('summer-instant');
  });

  it('keeps the crop when it is selected', async () => {
    await fixture.selectResult(1);

    expect(getWorkingEdits(await fixture.getProject()).crop.rect).toEqual(LEFT_HALF);
  });

  it('has neither the name nor the border of the aesthetic that it replaces', async () => {
    await fixture.selectResult(1);

    const edits = getWorkingEdits(await fixture.getProject());
    expect(edits.base.aestheticId).toBeNull();
    expect(computeSceneSize(edits)).toEqual({width: 60, height: 80});
  });
});

it('shows a toast when the selected result does not cover the crop', async () => {
  await commitCrop(fixture.context, fixture.projectId, {rect: LEFT_HALF});
  await fixture.runJob();
  await fixture.selectResult(-1);
  await commitCrop(fixture.context, fixture.projectId, {rect: TOP_HALF});

  await fixture.selectResult(0);

  expect(getToastTitle(fixture.context)).toBe('The crop changed');
});
