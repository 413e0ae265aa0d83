import {readProjectIndex} from '../../src/store/projectRecords';
import {MemoryKeyValueStorage} from '../support/MemoryKeyValueStorage';

it('builds the index from the keys alone, newest first', async () => {
  const keys = ['project:1', 'draft:2', 'project:4', 'draft:3', 'pendingJobs:2', 'settings'];
  const storage = new MemoryKeyValueStorage(keys.map(key => [key, '']));

  expect(await readProjectIndex(storage)).toEqual({
    savedIds: ['4', '1'],
    draftIds: ['3', '2'],
    idsWithPendingJobs: ['2'],
  });
});
