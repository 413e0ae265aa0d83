import {getEditState, type Project} from '../../src/project/project';
import {listProjectFiles} from '../../src/project/projectFiles';
import {readProjectIndex, readProjectRecords} from '../../src/store/projectRecords';
import {MemoryKeyValueStorage} from '../support/MemoryKeyValueStorage';
import recordVersion1 from './projectRecordVersion1.json';

// Users' phones hold records of this shape. A schema change needs a migration, not a new fixture.
describe('a version 1 record', () => {
  async function readRecord(): Promise<Project> {
    const {id} = recordVersion1;
    const storage = new MemoryKeyValueStorage([[`project:${id}`, JSON.stringify(recordVersion1)]]);
    return (await readProjectRecords(storage, [id]))[0]!;
  }

  it('opens with every field', async () => {
    expect(await readRecord()).toEqual(recordVersion1);
  });

  it('yields the picture that was saved', async () => {
    expect(getEditState(await readRecord())).toMatchObject({
      baseUri: 'projects/01a3ec5e-7c00-7000-8000-000000000001/result-job-1.jpg',
      baseSize: {width: 2048, height: 2048},
      aestheticId: 'movie-still',
      filter: {filterId: 'sepia', strength: 80},
      adjust: {exposure: -5, warmth: 40, contrast: 10, saturation: 0},
      frameId: 'film-strip',
      stickers: [{stickerId: 'daisy', x: 0.2, y: 0.8, scale: 1.5, rotation: -0.4}],
    });
  });

  it('keeps the files of applied, undone, unapplied and pending AI edits', async () => {
    const fileNames = [...listProjectFiles(await readRecord())].map(path => path.split('/')[2]);

    expect(fileNames.sort()).toEqual([
      'export-1.jpg',
      'input-job-1.jpg',
      'input-job-2.jpg',
      'input-job-3.jpg',
      'input-job-4.jpg',
      'preview.jpg',
      'result-job-1.jpg',
      'result-job-2.jpg',
      'result-job-3.jpg',
      'source.jpg',
      'thumbnail-1.jpg',
    ]);
  });
});

it('builds the index from the keys alone, newest first', async () => {
  const keys = ['project:1', 'draft:2', 'project:4', 'draft:3', 'pendingJobs:2', 'settings'];
  const storage = new MemoryKeyValueStorage(keys.map(key => [key, '']));

  expect(await readProjectIndex(storage)).toEqual({
    savedIds: ['4', '1'],
    draftIds: ['3', '2'],
    idsWithPendingJobs: ['2'],
  });
});
