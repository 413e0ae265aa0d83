import {undoLastOp} from '../../../src/project/history';
import {getSavedEdits, getWorkingEdits, hasUnsavedChanges} from '../../../src/project/project';
import {removeResult} from '../../../src/project/projectResults';
import {revertToOriginal, revertToSaved} from '../../../src/project/revert';
import {exportProject} from '../../../src/workflows/images/renderProject';
import {changeHistory, commitEdit} from '../../../src/workflows/projects/editProject';
import {markProjectSaved} from '../../../src/workflows/projects/saveProject';
import {SEPIA_EDIT} from '../../support/edits';
import {installFakeClock} from '../../support/faults';
import {getQuadrantColors} from '../../support/pixels';
import {readBitmap} from '../../support/testContext';
import {JobFixture} from '../aiJobs/JobFixture';

let fixture: JobFixture;
let resultPath: string;

installFakeClock();
beforeEach(async () => {
  fixture = await JobFixture.create();
  await fixture.runJob();
  await markProjectSaved(fixture.context, fixture.projectId);
  resultPath = (await fixture.getProject()).baseUri;
});

it('marks the saved result as seen', async () => {
  expect((await fixture.getProject()).aiResults).toMatchObject([{isNew: false}]);
});

it('is unchanged by a save whose record is not written', async () => {
  const {context, projectId} = fixture;
  await commitEdit(context, projectId, SEPIA_EDIT);
  context.services.keyValueStorage.isFull = true;

  await expect(markProjectSaved(context, projectId)).rejects.toMatchObject({code: 'storage_full'});

  expect(getSavedEdits(await fixture.getProject()).filter.filterId).toBe('none');
});

describe('after an undo of the saved result, a filter and a relaunch', () => {
  beforeEach(async () => {
    await changeHistory(fixture.context, fixture.projectId, undoLastOp);
    await commitEdit(fixture.context, fixture.projectId, SEPIA_EDIT);
    fixture = await fixture.relaunchApp();
  });

  it('exports the saved picture', async () => {
    const {uri} = await exportProject(fixture.context, fixture.projectId);

    expect(getQuadrantColors(await readBitmap(fixture.context, uri))[0]).toEqual([0, 255, 255]);
  });

  it('keeps the working version', async () => {
    expect(getWorkingEdits(await fixture.getProject())).toMatchObject({
      base: {aestheticId: null},
      filter: {filterId: 'sepia'},
    });
  });

  it('restores the saved history with revertToSaved', async () => {
    const project = revertToSaved(await fixture.getProject());

    expect(project).toMatchObject({baseUri: resultPath, ops: [{kind: 'ai_aesthetic'}], redo: []});
    expect(hasUnsavedChanges(project)).toBe(false);
  });

  it('keeps the saved version and the result with revertToOriginal', async () => {
    const project = revertToOriginal(await fixture.getProject());

    expect(project).toMatchObject({ops: [], redo: [], aiResults: [{path: resultPath}]});
    expect(getSavedEdits(project).base.path).toBe(resultPath);
  });

  it('does not remove the result that the saved version shows', async () => {
    expect(removeResult(await fixture.getProject(), resultPath).aiResults).toHaveLength(1);
  });
});

it('removes the ops of a removed result from the saved version', async () => {
  await fixture.runJob('dark-academia');
  await markProjectSaved(fixture.context, fixture.projectId);

  const project = removeResult(await fixture.getProject(), resultPath);

  expect(project.savedVersion?.ops).toHaveLength(1);
  expect(getSavedEdits(project).base.aestheticId).toBe('dark-academia');
});
