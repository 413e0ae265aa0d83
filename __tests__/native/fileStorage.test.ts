import {Skia} from '@shopify/react-native-skia';
import {fileStorage} from '../../src/native/fileStorage';
import * as fs from './fakeReactNativeFs';
import {createNativeError} from './support';

jest.mock('react-native-fs', () => jest.requireActual('./fakeReactNativeFs'));

const PATH = 'projects/1/photo.jpg';
const ABSOLUTE_PATH = '/app data/documents/projects/1/photo.jpg';
const URI = 'file:///app%20data/documents/projects/1/photo.jpg';

beforeEach(fs.resetFileSystem);
afterEach(() => jest.useRealTimers());

describe('reading', () => {
  it('percent-encodes the URI of a path', () => {
    expect(fileStorage.getUri(PATH)).toBe(URI);
  });

  it('resolves a path in the cache against the caches directory', () => {
    expect(fileStorage.getUri('cache/1/export.jpg')).toBe('file:///cache/cache/1/export.jpg');
  });

  it('gives an upload part the type that Android requires', async () => {
    expect(await fileStorage.createUploadPart(PATH)).toEqual({
      uri: URI,
      name: 'image.jpg',
      type: 'image/jpeg',
    });
  });

  it('rejects readFile with file_missing for a missing file', async () => {
    await expect(fileStorage.readFile(URI)).rejects.toMatchObject({code: 'file_missing'});
  });

  it('rejects readFile when Skia never settles', async () => {
    jest.useFakeTimers();
    fs.files.set(ABSOLUTE_PATH, 'photo');
    jest.spyOn(Skia.Data, 'fromURI').mockReturnValueOnce(new Promise(() => {}));

    const result = fileStorage.readFile(URI).catch(String);
    await jest.advanceTimersByTimeAsync(30_000);

    expect(await result).toBe(`Error: reading uri ${URI} exceeded timeoutMs 30000`);
  });

  it('reads header bytes above 127 unchanged', async () => {
    fs.files.set(ABSOLUTE_PATH, '\xff\xd8\xff\xe0');

    expect([...(await fileStorage.readFileHeader(URI, 3))]).toEqual([0xff, 0xd8, 0xff]);
  });

  it('reads an empty header from an empty file', async () => {
    fs.files.set(ABSOLUTE_PATH, '');

    expect(await fileStorage.readFileHeader(URI, 3)).toHaveLength(0);
  });

  it('rejects readFileHeader with file_missing for a missing file', async () => {
    await expect(fileStorage.readFileHeader(URI, 3)).rejects.toMatchObject({code: 'file_missing'});
  });
});

describe('writing', () => {
  function failNextWrite(): void {
    fs.writeFile.mockImplementationOnce(async (path: string) => {
      fs.files.set(path, 'partial');
      throw createNativeError('ENOENT');
    });
  }

  it('replaces an existing file', async () => {
    fs.files.set(ABSOLUTE_PATH, 'old');

    await fileStorage.writeFile(PATH, 'new');

    expect([...fs.files]).toEqual([[ABSOLUTE_PATH, 'new']]);
  });

  it('keeps the last of two concurrent writes to one path', async () => {
    await Promise.all([fileStorage.writeFile(PATH, 'first'), fileStorage.writeFile(PATH, 'last')]);

    expect([...fs.files]).toEqual([[ABSOLUTE_PATH, 'last']]);
  });

  it('leaves only the existing file when a write fails', async () => {
    fs.files.set(ABSOLUTE_PATH, 'old');
    failNextWrite();

    await expect(fileStorage.writeFile(PATH, 'new')).rejects.toMatchObject({code: 'ENOENT'});

    expect([...fs.files]).toEqual([[ABSOLUTE_PATH, 'old']]);
  });

  it('rejects a failed write with storage_full when free space is low', async () => {
    fs.setFreeSpace(4096);
    failNextWrite();

    await expect(fileStorage.writeFile(PATH, 'new')).rejects.toMatchObject({code: 'storage_full'});
  });

  it('moves a temporary file whose URI is percent-encoded', async () => {
    fs.files.set('/cache/my photo.jpg', 'photo');

    await fileStorage.moveFile('file:///cache/my%20photo.jpg', PATH);

    expect([...fs.files]).toEqual([[ABSOLUTE_PATH, 'photo']]);
  });

  it('deletes the partial file of a move that ran out of space', async () => {
    fs.files.set('/cache/photo.jpg', 'photo');
    fs.setFreeSpace(0);
    fs.moveFile.mockImplementationOnce(async () => {
      fs.files.set(ABSOLUTE_PATH, 'partial');
      throw createNativeError('EUNSPECIFIED');
    });

    await expect(fileStorage.moveFile('file:///cache/photo.jpg', PATH)).rejects.toMatchObject({
      code: 'storage_full',
    });

    expect(await fileStorage.hasFile(PATH)).toBe(false);
  });
});

describe('deleting', () => {
  it('resolves for a missing path', async () => {
    await expect(fileStorage.deletePath('projects/1')).resolves.toBeUndefined();
  });

  it('resolves for a missing temporary file', async () => {
    await expect(fileStorage.deleteTemporaryFile('file:///cache/a.jpg')).resolves.toBeUndefined();
  });

  it('rejects when an existing path cannot be deleted', async () => {
    fs.files.set(ABSOLUTE_PATH, 'photo');
    fs.unlink.mockRejectedValueOnce(createNativeError('EACCES'));

    await expect(fileStorage.deletePath('projects/1')).rejects.toMatchObject({code: 'EACCES'});
  });
});

describe('downloading', () => {
  const REQUEST = {url: 'https://api.test/result', headers: {}, path: PATH, timeoutMs: 15_000};

  function startNextDownload(content: string, getResult: () => Promise<unknown>): void {
    fs.downloadFile.mockImplementationOnce(({toFile}: {toFile: string}) => {
      fs.files.set(toFile, content);
      return {jobId: 7, promise: getResult()};
    });
  }

  it('stores a 200 response', async () => {
    startNextDownload('result', async () => ({statusCode: 200}));

    expect(await fileStorage.downloadFile(REQUEST)).toBe(200);
    expect([...fs.files]).toEqual([[ABSOLUTE_PATH, 'result']]);
  });

  it('stores no file for a 404 response', async () => {
    startNextDownload('error body', async () => ({statusCode: 404}));

    expect(await fileStorage.downloadFile(REQUEST)).toBe(404);
    expect(await fileStorage.hasFile(PATH)).toBe(false);
  });

  it('leaves no partial file when the connection fails', async () => {
    startNextDownload('partial', () => Promise.reject(new Error('unexpected end of stream')));

    await expect(fileStorage.downloadFile(REQUEST)).rejects.toThrow('unexpected end of stream');

    expect(fs.files.size).toBe(0);
  });

  it('stops a download that exceeds timeoutMs', async () => {
    jest.useFakeTimers();
    startNextDownload('partial', () => new Promise(() => {}));

    const result = fileStorage.downloadFile(REQUEST).catch(String);
    await jest.advanceTimersByTimeAsync(15_000);

    expect(await result).toContain('exceeded timeoutMs 15000');
    expect(fs.stopDownload).toHaveBeenCalledWith(7);
  });
});
