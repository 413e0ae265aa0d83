import {NO_CROP} from '../../src/project/cropParams';
import {type EditState, UNEDITED_STATE} from '../../src/project/editState';
import {createFrame} from '../../src/project/frameParams';
import type {Size} from '../../src/project/geometry';
import {createProject, getSavedEdits, type Project} from '../../src/project/project';
import {computeExportSize, listReductionCauses} from '../../src/renderer/exportSize';
import {computeSceneSize} from '../../src/renderer/scene';
import {LEFT_HALF} from '../support/edits';

const SIZE_24_MP = {width: 4284, height: 5712};

function createEditedProject(state: Partial<EditState>, sourceSize = SIZE_24_MP): Project {
  const files = {sourceUri: 'source.jpg', previewUri: 'preview.jpg'};
  const project = createProject(
    {id: '1', sourceType: 'library', capturedAt: '2019-07-04T23:30:00', ...files},
    sourceSize,
  );
  return {...project, baseState: {...UNEDITED_STATE, ...state}};
}

function createProjectWithResult(sourceSize: Size): Project {
  const result: Project['aiResults'][number] = {
    jobId: '1',
    edit: {editId: 'enhance', variantId: null},
    inputPath: 'input.jpg',
    inputBasePath: 'source.jpg',
    sourceRegion: NO_CROP,
    aestheticId: null,
    path: 'result.jpg',
    size: {width: 1536, height: 2048},
    createdAt: '2027-01-10T09:15:00.000Z',
    isNew: false,
  };
  return {...createEditedProject({resultPath: result.path}, sourceSize), aiResults: [result]};
}

it('keeps every pixel of a 24 MP photo inside Instant Film', () => {
  const project = createEditedProject({frame: createFrame('instant-film')});
  const edits = getSavedEdits(project);

  expect(computeExportSize(edits)).toEqual(computeSceneSize(edits));
  expect(listReductionCauses(project)).toEqual([]);
});

describe('the cause of fewer pixels', () => {
  it('is the export limit for a 24 MP photo in Booth Strip', () => {
    const project = createEditedProject({frame: createFrame('booth-strip')});

    expect(listReductionCauses(project)).toEqual(['exportLimit']);
  });

  it('is the import limit for a downscaled source', () => {
    const project = {...createEditedProject({}), isSourceDownscaled: true};

    expect(listReductionCauses(project)).toEqual(['importLimit']);
  });

  it('is the crop for a cropped photo', () => {
    const project = createEditedProject({crop: {...NO_CROP, rect: LEFT_HALF}});

    expect(listReductionCauses(project)).toEqual(['crop']);
  });

  it('is not a quarter turn', () => {
    const project = createEditedProject({crop: {...NO_CROP, quarterTurnCount: 1}});

    expect(listReductionCauses(project)).toEqual([]);
  });

  it('is an AI result that is smaller than the source', () => {
    expect(listReductionCauses(createProjectWithResult(SIZE_24_MP))).toEqual(['aiResult']);
  });

  it('is not an AI result that is larger than the source', () => {
    expect(listReductionCauses(createProjectWithResult({width: 600, height: 800}))).toEqual([]);
  });
});
