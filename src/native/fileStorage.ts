import {Skia} from '@shopify/react-native-skia';
import pLimit from 'p-limit';
import * as fs from 'react-native-fs';
import {v4 as createUuid} from 'uuid';
import {DeviceError} from '../services/DeviceError';
import {type FileStorage, isCachePath} from '../services/FileStorage';
import {deleteIfPresent, throwWriteError, toAbsolutePath, toFileUri} from './files';

const READ_TIMEOUT_MS = 30_000;

/** iOS does not move onto an existing file, so a replacement is a deletion and then a move. */
const serializeReplacement = pLimit(1);

function resolvePath(path: string): string {
  return `${isCachePath(path) ? fs.CachesDirectoryPath : fs.DocumentDirectoryPath}/${path}`;
}

function getUri(path: string): string {
  return toFileUri(resolvePath(path));
}

async function resolveExistingFile(uri: string): Promise<string> {
  const absolutePath = toAbsolutePath(uri);
  if (!(await fs.exists(absolutePath))) {
    throw new DeviceError('file_missing', `uri ${uri} does not exist`);
  }
  return absolutePath;
}

function addTimeout<T>(promise: Promise<T>, timeoutMs: number, operation: string): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`${operation} exceeded timeoutMs ${timeoutMs}`)),
      timeoutMs,
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

function replaceFile(sourcePath: string, path: string): Promise<void> {
  const outputPath = resolvePath(path);
  return serializeReplacement(async () => {
    await fs.mkdir(outputPath.slice(0, outputPath.lastIndexOf('/')));
    await deleteIfPresent(outputPath);
    try {
      await fs.moveFile(sourcePath, outputPath);
    } catch (error) {
      // Android copies the file when it cannot rename it, which can leave a partial file.
      await deleteIfPresent(outputPath);
      throw error;
    }
  });
}

/** Runs `write` with the path of a new temporary file, which is deleted if `write` fails. */
async function writeThroughTemporaryFile<T>(
  write: (temporaryPath: string) => Promise<T>,
): Promise<T> {
  const temporaryPath = `${fs.CachesDirectoryPath}/${createUuid()}`;
  try {
    return await write(temporaryPath).catch(throwWriteError);
  } catch (error) {
    await deleteIfPresent(temporaryPath);
    throw error;
  }
}

export const fileStorage: FileStorage = {
  getUri,

  hasFile: path => fs.exists(resolvePath(path)),

  async readFile(uri) {
    // On Android, `fromURI` never settles when the file is missing or is deleted during the call.
    await resolveExistingFile(uri);
    return addTimeout(Skia.Data.fromURI(uri), READ_TIMEOUT_MS, `reading uri ${uri}`);
  },

  async readFileHeader(uri, byteCount) {
    const absolutePath = await resolveExistingFile(uri);
    const {size} = await fs.stat(absolutePath);
    // On Android, `read` rejects for an empty file. Its own decoders run in JavaScript, unlike `atob`.
    const header = size === 0 ? '' : atob(await fs.read(absolutePath, byteCount, 0, 'base64'));
    return new Uint8Array(header.length).map((_byte, index) => header.charCodeAt(index));
  },

  writeFile: (path, base64) =>
    writeThroughTemporaryFile(async temporaryPath => {
      await fs.writeFile(temporaryPath, base64, 'base64');
      await replaceFile(temporaryPath, path);
    }),

  async moveFile(temporaryUri, path) {
    await replaceFile(await resolveExistingFile(temporaryUri), path).catch(throwWriteError);
  },

  deletePath: path => deleteIfPresent(resolvePath(path)),

  deleteTemporaryFile: temporaryUri => deleteIfPresent(toAbsolutePath(temporaryUri)),

  createUploadPart: async path => ({uri: getUri(path), name: 'image.jpg', type: 'image/jpeg'}),

  downloadFile: ({url, headers, path, timeoutMs}) =>
    writeThroughTemporaryFile(async temporaryPath => {
      const {jobId, promise} = fs.downloadFile({
        fromUrl: url,
        toFile: temporaryPath,
        headers,
        connectionTimeout: timeoutMs,
        readTimeout: timeoutMs,
      });
      // On iOS, `promise` never settles after an interruption that could be resumed.
      const {statusCode} = await addTimeout(promise, timeoutMs, `downloading url ${url}`).finally(
        () => fs.stopDownload(jobId),
      );
      if (statusCode === 200) {
        await replaceFile(temporaryPath, path);
      }
      return statusCode;
    }),
};
