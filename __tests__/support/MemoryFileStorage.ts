import {randomUUID} from 'node:crypto';
import {type SkData, Skia} from '@shopify/react-native-skia';
import {DeviceError} from '../../src/services/DeviceError';
import type {DownloadRequest, FileStorage, UploadPart} from '../../src/services/FileStorage';
import type {Services} from '../../src/services/Services';

/** Each instance has its own documents URI, as an iOS app has after an update. */
export class MemoryFileStorage implements FileStorage {
  readonly fileByPath: Map<string, Uint8Array>;
  readonly temporaryFileByUri = new Map<string, Uint8Array>();
  isFull = false;
  private readonly documentsUri = `file:///${randomUUID()}/`;
  private readonly sendRequest: Services['sendRequest'];

  constructor(sendRequest: Services['sendRequest'], files: Iterable<[string, Uint8Array]> = []) {
    this.sendRequest = sendRequest;
    this.fileByPath = new Map(files);
  }

  createTemporaryFile(bytes: Uint8Array): string {
    const uri = `file:///tmp/${randomUUID()}`;
    this.temporaryFileByUri.set(uri, bytes);
    return uri;
  }

  getBytes(uri: string): Uint8Array {
    const bytes =
      this.temporaryFileByUri.get(uri) ?? this.fileByPath.get(uri.replace(this.documentsUri, ''));
    if (!bytes) {
      throw new DeviceError('file_missing', `uri ${uri} names no file`);
    }
    return bytes;
  }

  getUri(path: string): string {
    return this.documentsUri + path;
  }

  async hasFile(path: string): Promise<boolean> {
    return this.fileByPath.has(path);
  }

  async readFile(uri: string): Promise<SkData> {
    return Skia.Data.fromBytes(this.getBytes(uri));
  }

  async readFileHeader(uri: string, byteCount: number): Promise<Uint8Array> {
    return this.getBytes(uri).subarray(0, byteCount);
  }

  async writeFile(path: string, base64: string): Promise<void> {
    this.writeBytes(path, Buffer.from(base64, 'base64'));
  }

  async moveFile(temporaryUri: string, path: string): Promise<void> {
    this.writeBytes(path, this.getBytes(temporaryUri));
    this.temporaryFileByUri.delete(temporaryUri);
  }

  async deletePath(deletedPath: string): Promise<void> {
    for (const path of this.fileByPath.keys()) {
      if (path === deletedPath || path.startsWith(`${deletedPath}/`)) {
        this.fileByPath.delete(path);
      }
    }
  }

  async deleteTemporaryFile(temporaryUri: string): Promise<void> {
    this.temporaryFileByUri.delete(temporaryUri);
    // The phone's adapter deletes the file at any URI.
    this.fileByPath.delete(temporaryUri.replace(this.documentsUri, ''));
  }

  async createUploadPart(path: string): Promise<UploadPart> {
    return new Response(this.getBytes(this.getUri(path))).blob();
  }

  async downloadFile({url, headers, path}: DownloadRequest): Promise<number> {
    const response = await this.sendRequest(new Request(url, {headers}));
    if (response.status === 200) {
      this.writeBytes(path, new Uint8Array(await response.arrayBuffer()));
    }
    return response.status;
  }

  private writeBytes(path: string, bytes: Uint8Array): void {
    if (this.isFull) {
      throw new DeviceError('storage_full', `no space for path ${path}`);
    }
    this.fileByPath.set(path, bytes);
  }
}
