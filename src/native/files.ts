import dayjs from 'dayjs';
import {copyFile, exists, getFSInfo, mkdir, unlink} from 'react-native-fs';
import {DeviceError} from '../services/DeviceError';

/** An upper bound on the size of a file that the app writes. */
const MAX_FILE_BYTE_COUNT = 100_000_000;

export function toFileUri(absolutePath: string): string {
  return `file://${encodeURI(absolutePath)}`;
}

/** react-native-fs removes the scheme of a URI but does not percent-decode it. */
export function toAbsolutePath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
}

export async function deleteIfPresent(absolutePath: string): Promise<void> {
  try {
    await unlink(absolutePath);
  } catch (error) {
    if (await exists(absolutePath)) {
      throw error;
    }
  }
}

/**
 * Rejects with the DeviceError `storage_full` when free space is low, and otherwise with `error`.
 * The libraries' own errors do not identify the cause: react-native-fs reports ENOENT on iOS.
 */
export async function throwWriteError(error: unknown): Promise<never> {
  const {freeSpace} = await getFSInfo();
  if (freeSpace < MAX_FILE_BYTE_COUNT) {
    throw new DeviceError('storage_full', `write failed with freeSpace ${freeSpace}: ${error}`);
  }
  throw error;
}

/** Copies a JPEG under the file name that other apps show, and returns the copy's URI. */
export async function copyWithDisplayName(
  jpegUri: string,
  outputDirectory: string,
  nameSuffix = '',
): Promise<string> {
  const timestamp = dayjs().format('YYYYMMDD-HHmmss');
  const outputPath = `${outputDirectory}/Safelight-${timestamp}${nameSuffix}.jpg`;
  await mkdir(outputDirectory);
  await copyFile(toAbsolutePath(jpegUri), outputPath);
  return toFileUri(outputPath);
}
