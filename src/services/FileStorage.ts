import type {SkData} from '@shopify/react-native-skia';

/** The system may delete the files under this path while the app is not using them. */
export const CACHE_DIRECTORY = 'cache';

export function isCachePath(path: string): boolean {
  return path.startsWith(`${CACHE_DIRECTORY}/`);
}

/** A file as `FormData.append` accepts it. */
export type UploadPart = Blob | {uri: string; name: string; type: string};

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  path: string;
  timeoutMs: number;
}

/**
 * A `path` is relative to the documents directory, which iOS moves on update, so only paths are
 * stored. One in `CACHE_DIRECTORY` is relative to the caches directory, which has no backup.
 * A `uri` is absolute and valid until the app exits.
 *
 * A write creates parent directories, replaces an existing file, and leaves no partial file when
 * it fails. It rejects with the DeviceError `storage_full` when the device has no free space.
 */
export interface FileStorage {
  getUri(path: string): string;
  hasFile(path: string): Promise<boolean>;
  /** Rejects with the DeviceError `file_missing`. */
  readFile(uri: string): Promise<SkData>;
  /** Returns fewer than `byteCount` bytes for a shorter file. Rejects with `file_missing`. */
  readFileHeader(uri: string, byteCount: number): Promise<Uint8Array>;
  writeFile(path: string, base64: string): Promise<void>;
  /** Takes over a temporary file that another service created. */
  moveFile(temporaryUri: string, path: string): Promise<void>;
  /** Deletes a file or a directory tree. Resolves when `path` does not exist. */
  deletePath(path: string): Promise<void>;
  /** Resolves when the file does not exist. */
  deleteTemporaryFile(temporaryUri: string): Promise<void>;
  /** The file at `path` is a JPEG. */
  createUploadPart(path: string): Promise<UploadPart>;
  /**
   * Resolves with the HTTP status code, and writes the file only for a complete 200 response.
   * Rejects when the connection fails or `timeoutMs` elapses.
   */
  downloadFile(request: DownloadRequest): Promise<number>;
}
