import {errors as exifErrors, load as loadTags} from 'exifreader';
import piexif from 'piexifjs';
import {wallClockTimeSchema} from '../../project/wallClockTime';
import type {SourcePhoto} from '../../services/imaging';
import type {AppContext} from '../AppContext';
import {logError} from '../logError';

/** Holds the EXIF data of a JPEG, and of most files in the other formats. */
const HEADER_BYTE_COUNT = 256 * 1024;
/** Bounds the copy through the JS thread for a file whose EXIF data follows its pixels. */
const MAX_READ_BYTE_COUNT = 16 * 1024 * 1024;
const DATE_TIME_ORIGINAL_TAG = 0x9003;
const EXIF_DATE_PATTERN = /^(\d{4})[:-](\d\d)[:-](\d\d)[ T](\d\d:\d\d:\d\d)/;
const JPEG_URI_PREFIX = 'data:image/jpeg;base64,';
/** Covers the segments that precede the pixels. A multiple of 4, so it ends on a whole byte. */
const JPEG_HEAD_BASE64_LENGTH = 8192;

interface HeaderTags {
  exifDate: string | undefined;
  /** The length of the file's start that holds its EXIF data. */
  requiredByteCount: number;
}

function parseHeader(context: AppContext, header: Uint8Array): HeaderTags {
  try {
    const {exif, metadataRange} = loadTags(header.slice().buffer, {
      expanded: true,
      includeOffsets: true,
      includeTags: {exif: ['DateTimeOriginal']},
    });
    const exifBlock = metadataRange?.blocks.find(block => block.type === 'exif');
    // A TIFF or DNG has no `metadataRange`.
    const requiredByteCount = exifBlock?.end ?? metadataRange?.end ?? Infinity;
    return {exifDate: exif?.DateTimeOriginal?.description, requiredByteCount};
  } catch (error) {
    // A format without EXIF data, such as BMP, is unsupported.
    if (!(error instanceof exifErrors.UnsupportedFormatError)) {
      logError(context, error);
    }
    return {exifDate: undefined, requiredByteCount: 0};
  }
}

/** Returns the photo's `DateTimeOriginal` as a wall-clock time, or null if missing or invalid. */
export async function readCaptureDate(
  context: AppContext,
  {uri, byteCount}: SourcePhoto,
): Promise<string | null> {
  const {fileStorage} = context.services;
  let tags = parseHeader(context, await fileStorage.readFileHeader(uri, HEADER_BYTE_COUNT));
  const readByteCount = Math.min(tags.requiredByteCount, byteCount);
  if (!tags.exifDate && readByteCount > HEADER_BYTE_COUNT && readByteCount <= MAX_READ_BYTE_COUNT) {
    tags = parseHeader(context, await fileStorage.readFileHeader(uri, readByteCount));
  }
  const [, year, month, day, time] = EXIF_DATE_PATTERN.exec(tags.exifDate ?? '') ?? [];
  return wallClockTimeSchema.safeParse(`${year}-${month}-${day}T${time}`).data ?? null;
}

/** Adds `DateTimeOriginal` to a base64 JPEG. It decodes only the file's head, not its pixels. */
export function insertCaptureDate(jpegBase64: string, capturedAt: string): string {
  const exifDate = capturedAt.replace(/-/g, ':').replace('T', ' ');
  const exif = piexif.dump({Exif: {[DATE_TIME_ORIGINAL_TAG]: exifDate}});
  // With its 4-byte marker the segment is padded to whole base64 groups, so the rest stays valid.
  const paddedExif = exif.padEnd(Math.ceil((exif.length + 4) / 3) * 3 - 4, '\0');
  const head = JPEG_URI_PREFIX + jpegBase64.slice(0, JPEG_HEAD_BASE64_LENGTH);
  return (
    piexif.insert(paddedExif, head).slice(JPEG_URI_PREFIX.length) +
    jpegBase64.slice(JPEG_HEAD_BASE64_LENGTH)
  );
}
