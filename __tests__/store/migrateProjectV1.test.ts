import {NO_CROP} from '../../src/project/cropParams';
import {listAllOps} from '../../src/project/history';
import {
  getWorkingEdits,
  hasUnsavedChanges,
  type Project,
  projectSchema,
} from '../../src/project/project';
import {listProjectFiles} from '../../src/project/projectFiles';
import {hasMergedOps} from '../../src/project/revert';
import {migrateProjectV1} from '../../src/store/migrateProjectV1';
import {projectSchemaV1, type ProjectV1} from '../../src/store/projectSchemaV1';
import recordVersion1 from './projectRecordVersion1.json';

const RECORD = projectSchemaV1.parse(recordVersion1);
const DIRECTORY = `projects/${RECORD.id}`;

// Users' phones hold records of this shape. A schema change needs a migration, not a new fixture.
function migrateRecord(changes: Partial<ProjectV1> = {}): Project {
  return projectSchema.parse(migrateProjectV1({...RECORD, ...changes}));
}

it('keeps the picture', () => {
  expect(getWorkingEdits(migrateRecord())).toMatchObject({
    base: {
      path: `${DIRECTORY}/result-job-1.jpg`,
      size: {width: 2048, height: 2048},
      aestheticId: 'movie-still',
    },
    crop: {
      rect: {x: 0, y: 0, w: 1, h: 1},
      quarterTurnCount: 0,
      straightenDegrees: 0,
      isFlipped: false,
    },
    filter: {filterId: 'sepia', strength: 80, grain: 0, isGrainCustom: false},
    adjust: {exposure: -5, warmth: 40, contrast: 10, saturation: 0},
    stickers: [{stickerId: 'daisy', anchor: 'output', x: 0.2, y: 0.8, scale: 1.5, rotation: -0.4}],
  });
});

it('makes the picture of a saved project its saved version', () => {
  const project = migrateRecord();

  expect(project.savedVersion?.ops.map(op => op.id)).toEqual(project.ops.map(op => op.id));
  expect(hasUnsavedChanges(project)).toBe(false);
});

it('keeps the date that Prints showed', () => {
  expect(migrateRecord({createdAt: '2027-01-02T09:00:00.000Z'}).savedAt).toBe(
    '2027-01-02T09:00:00.000Z',
  );
});

it('has no merged ops when the version 1 base state is unedited', () => {
  const baseState = {...RECORD.baseState, stickers: []};

  expect(hasMergedOps(migrateRecord({baseState}))).toBe(false);
});

it('gives a draft no saved version', () => {
  expect(migrateRecord({savedAt: null}).savedVersion).toBeNull();
});

it('keeps every op', () => {
  expect(listAllOps(migrateRecord()).map(op => op.id)).toEqual([
    'op-1',
    'job-1',
    'op-2',
    'op-3',
    'op-4',
    'op-5',
    'job-2',
  ]);
});

it('lists the applied, undone and unapplied results', () => {
  expect(migrateRecord().aiResults).toMatchObject([
    {
      jobId: 'job-1',
      aestheticId: 'movie-still',
      inputBasePath: `${DIRECTORY}/source.jpg`,
      isNew: false,
    },
    {
      jobId: 'job-2',
      aestheticId: 'movie-still',
      inputBasePath: `${DIRECTORY}/result-job-1.jpg`,
      isNew: false,
    },
    {jobId: 'job-3', aestheticId: null, isNew: true},
  ]);
});

it('keeps the files of every result and job', () => {
  const fileNames = [...listProjectFiles(migrateRecord())].map(path => path.split('/')[2]);

  expect(fileNames).toEqual(
    expect.arrayContaining([
      'source.jpg',
      'preview.jpg',
      'input-job-1.jpg',
      'result-job-1.jpg',
      'input-job-2.jpg',
      'result-job-2.jpg',
      'input-job-3.jpg',
      'result-job-3.jpg',
      'input-job-4.jpg',
    ]),
  );
});

it('polls a job whose cancellation was requested, and does not apply its result', () => {
  const pendingJobs = RECORD.pendingJobs.map(job => ({...job, isCancelRequested: true}));

  expect(migrateRecord({pendingJobs}).pendingJobs).toMatchObject([
    {jobId: 'job-4', status: 'running', revision: null},
  ]);
});

it('keeps the whole picture of a late result that replaced a crop', () => {
  const [cropOp] = RECORD.ops;
  const lateOp = {...RECORD.unappliedOps[0]!, sourceRegion: {...RECORD.baseState.sourceRegion}};

  const project = migrateRecord({ops: [cropOp!, lateOp], redo: [], unappliedOps: []});

  expect(getWorkingEdits(project).crop).toEqual(NO_CROP);
});

it('keeps a result whose op the cap had merged', () => {
  const baseUri = `${DIRECTORY}/result-job-0.jpg`;
  const baseState = {...RECORD.baseState, baseUri, baseSize: {width: 2048, height: 1536}};

  const project = migrateRecord({baseState, ops: [], redo: [], unappliedOps: []});

  expect(getWorkingEdits(project).base.path).toBe(baseUri);
  expect(project.aiResults).toMatchObject([{jobId: 'job-0'}]);
});
