import {deleteProject} from '../../src/workflows/projects/deleteProject';
import {interruptNextCall, setStorageFull} from '../support/faults';
import {
  createTestContext,
  importTestPhoto,
  readStoredIndex,
  relaunchApp,
  type TestContext,
} from '../support/testContext';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

function listFilePaths(): string[] {
  return [...context.services.fileStorage.fileByPath.keys()];
}

function listMarkers(): string[] {
  const keys = [...context.services.keyValueStorage.valueByKey.keys()];
  return keys.filter(key => key.startsWith('cleanup:'));
}

it('leaves no marker after an import and a deletion', async () => {
  await importTestPhoto(context);
  await deleteProject(context, await importTestPhoto(context));

  expect(listMarkers()).toEqual([]);
});

it('deletes the source of an import that was killed before its record', async () => {
  const {keyValueStorage} = context.services;
  const setItem = keyValueStorage.setItem.bind(keyValueStorage);
  const interruption = interruptNextCall(
    jest.spyOn(keyValueStorage, 'setItem').mockImplementationOnce(setItem),
  );
  importTestPhoto(context);
  await interruption;
  expect(listFilePaths()).toHaveLength(1);

  context = await relaunchApp(context);

  expect([...listFilePaths(), ...listMarkers()]).toEqual([]);
});

it('keeps an import that was killed after its record', async () => {
  const interruption = interruptNextCall(
    jest.spyOn(context.services.keyValueStorage, 'removeItem'),
  );
  importTestPhoto(context);
  await interruption;

  context = await relaunchApp(context);

  const {draftIds} = await readStoredIndex(context);
  expect(listFilePaths()).toEqual([`projects/${draftIds[0]}/source.jpg`]);
});

it('deletes the files of a deletion that was killed after its record', async () => {
  const projectId = await importTestPhoto(context);
  const interruption = interruptNextCall(jest.spyOn(context.services.fileStorage, 'deletePath'));
  deleteProject(context, projectId);
  await interruption;

  context = await relaunchApp(context);

  expect([...listFilePaths(), ...listMarkers()]).toEqual([]);
});

it('deletes a project when storage_full prevents the marker', async () => {
  const projectId = await importTestPhoto(context);
  setStorageFull(context.services, true);

  await deleteProject(context, projectId);

  expect(listFilePaths()).toEqual([]);
});

it('launches and logs the error when the cleanup fails', async () => {
  const error = new Error('I/O error');
  await context.services.keyValueStorage.setItem('cleanup:1', '');
  jest.spyOn(context.services.fileStorage, 'deletePath').mockRejectedValue(error);

  context = await createTestContext(context.services);

  expect(context.services.logger.logError).toHaveBeenCalledWith(error);
});
