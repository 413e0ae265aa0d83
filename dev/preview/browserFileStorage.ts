import {Skia} from '@shopify/react-native-skia';
import {DeviceError} from '../../src/services/DeviceError';
import {type FileStorage, isCachePath} from '../../src/services/FileStorage';
import {assertStorageAvailable} from './deviceState';

/** What `getUri` returns for a path with no file. */
const EMPTY_URI = 'data:,';

const blobByUri = new Map<string, Blob>();

export function createTemporaryFile(blob: Blob): string {
  const uri = URL.createObjectURL(blob);
  blobByUri.set(uri, blob);
  return uri;
}

export function getBlob(uri: string): Blob {
  const blob = blobByUri.get(uri);
  if (!blob) {
    throw new DeviceError('file_missing', `uri ${uri} names no file`);
  }
  return blob;
}

function releaseUri(uri: string): void {
  blobByUri.delete(uri);
  URL.revokeObjectURL(uri);
}

/** A `fetch` of a data URI would copy an export's megabytes through the browser's main process. */
function decodeBase64(base64: string): Uint8Array<ArrayBuffer> {
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index++) {
    bytes[index] = binary.charCodeAt(index);
  }
  return bytes;
}

/**
 * Keeps documents in the browser's Cache Storage, which persists across reloads, and cached files in
 * memory. URIs are object URLs.
 */
export async function loadBrowserFileStorage(): Promise<FileStorage> {
  const cache = await caches.open('documents');
  const uriByPath = new Map<string, string>();
  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    uriByPath.set(
      new URL(request.url).pathname.slice(1),
      createTemporaryFile(await response!.blob()),
    );
  }

  const getUri = (path: string): string => uriByPath.get(path) ?? EMPTY_URI;

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    assertStorageAvailable();
    if (!isCachePath(path)) {
      await cache.put(`/${path}`, new Response(blob));
    }
    releaseUri(getUri(path));
    uriByPath.set(path, createTemporaryFile(blob));
  }

  return {
    getUri,
    hasFile: async path => uriByPath.has(path),
    readFile: async uri => Skia.Data.fromBytes(new Uint8Array(await getBlob(uri).arrayBuffer())),
    readFileHeader: async (uri, byteCount) =>
      new Uint8Array(await getBlob(uri).slice(0, byteCount).arrayBuffer()),
    writeFile: async (path, base64) =>
      writeBlob(path, new Blob([decodeBase64(base64)], {type: 'image/jpeg'})),
    async moveFile(temporaryUri, path) {
      await writeBlob(path, getBlob(temporaryUri));
      releaseUri(temporaryUri);
    },
    async deletePath(deletedPath) {
      for (const [path, uri] of uriByPath) {
        if (path === deletedPath || path.startsWith(`${deletedPath}/`)) {
          uriByPath.delete(path);
          releaseUri(uri);
          await cache.delete(`/${path}`);
        }
      }
    },
    deleteTemporaryFile: async uri => releaseUri(uri),
    createUploadPart: async path => getBlob(getUri(path)),
    async downloadFile({url, headers, path, timeoutMs}) {
      const response = await fetch(url, {headers, signal: AbortSignal.timeout(timeoutMs)});
      if (response.status === 200) {
        await writeBlob(path, await response.blob());
      }
      return response.status;
    },
  };
}
