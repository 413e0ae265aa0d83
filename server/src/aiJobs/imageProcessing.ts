import sharp, {type Metadata} from 'sharp';
import {HttpError} from '../http/httpError.js';
import {JPEG_OPTIONS} from '../imageModel/imageModel.js';
import {hasSameAspectRatio} from '../imageModel/modelInput.js';

export const MAX_UPLOAD_EDGE_PX = 2048;
const MAX_MODEL_OUTPUT_PIXEL_COUNT = 8192 * 8192;
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
/** The marker, and the high byte of its length, which is 0 in every valid scan header. */
const SCAN_HEADER_PREFIX = Buffer.from([0xff, 0xda, 0x00]);
/** A progressive JPEG has about 10 scans, or 18 in CMYK. Each is one pass over all pixels. */
const MAX_SCAN_COUNT = 32;
const MAX_RESULT_SCALE = 1.1;
const VALIDATION_WIDTH_PX = 32;

function rejectUndecodableImage(error: Error): never {
  const [cause] = error.message.split('\n');
  throw new HttpError(400, 'invalid_image', `image is a truncated or corrupt JPEG (${cause})`);
}

/** Searches the raw bytes, so no arrangement of segments can hide a scan from the count. */
function hasTooManyScans(jpeg: Buffer): boolean {
  let scanCount = 0;
  let offset = jpeg.indexOf(SCAN_HEADER_PREFIX);
  while (offset !== -1 && scanCount <= MAX_SCAN_COUNT) {
    scanCount += 1;
    offset = jpeg.indexOf(SCAN_HEADER_PREFIX, offset + 1);
  }
  return scanCount > MAX_SCAN_COUNT;
}

/** Decodes every pixel, and returns an upright sRGB JPEG without metadata. */
export async function normalizeUpload(image: Buffer): Promise<Buffer> {
  // Checked first, so that untrusted bytes never reach the decoder of another format.
  if (!image.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new HttpError(400, 'invalid_image', 'image is not a JPEG');
  }
  if (hasTooManyScans(image)) {
    throw new HttpError(400, 'invalid_image', `image has more than ${MAX_SCAN_COUNT} scans`);
  }
  const decoder = sharp(image, {autoOrient: true, limitInputPixels: false});
  const {width, height} = await decoder.metadata().catch(rejectUndecodableImage);
  if (Math.max(width, height) > MAX_UPLOAD_EDGE_PX) {
    const message = `image size ${width}x${height} exceeds ${MAX_UPLOAD_EDGE_PX} px`;
    throw new HttpError(413, 'image_too_large', message);
  }
  return decoder.jpeg(JPEG_OPTIONS).toBuffer().catch(rejectUndecodableImage);
}

function canSkipTranscode(output: Metadata, upload: Metadata): boolean {
  const isSrgbJpeg = output.format === 'jpeg' && output.space === 'srgb' && !output.hasProfile;
  const scale = output.width / upload.width;
  const matchesUploadSize =
    scale >= 1 && scale <= MAX_RESULT_SCALE && hasSameAspectRatio(upload, output);
  return isSrgbJpeg && !output.orientation && matchesUploadSize;
}

/**
 * Returns an sRGB JPEG with the aspect ratio of `upload`: `modelOutput` itself when it is one of
 * about that size, and otherwise its scaled centre crop. Rejects if `modelOutput` does not decode.
 */
export async function normalizeResult(modelOutput: Buffer, upload: Buffer): Promise<Buffer> {
  const decoder = sharp(modelOutput, {
    autoOrient: true,
    limitInputPixels: MAX_MODEL_OUTPUT_PIXEL_COUNT,
  });
  const [outputMetadata, uploadMetadata] = await Promise.all([
    decoder.metadata(),
    sharp(upload).metadata(),
  ]);
  if (canSkipTranscode(outputMetadata, uploadMetadata)) {
    // Decoding at a reduced scale is the fastest way to detect a truncated or corrupt JPEG.
    await decoder.resize(VALIDATION_WIDTH_PX).raw().toBuffer();
    return modelOutput;
  }
  return decoder
    .resize(uploadMetadata.width, uploadMetadata.height, {fit: 'cover'})
    .flatten({background: 'white'})
    .jpeg(JPEG_OPTIONS)
    .toBuffer();
}
