import sharp from 'sharp';
import {HttpError} from '../http/httpError.js';
import {MODEL_INPUT_JPEG_OPTIONS} from '../imageModel/imageModel.js';

const MAX_UPLOAD_EDGE_PX = 2048;
const MAX_MODEL_OUTPUT_PIXEL_COUNT = 8192 * 8192;
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

export const RESULT_JPEG_QUALITY = 90;

function rejectUndecodableImage(error: Error): never {
  const [cause] = error.message.split('\n');
  throw new HttpError(400, 'invalid_image', `image is a truncated or corrupt JPEG (${cause})`);
}

/** Decodes every pixel, and returns an upright sRGB JPEG without metadata. */
export async function normalizeUpload(image: Buffer): Promise<Buffer> {
  // Checked first, so that untrusted bytes never reach the decoder of another format.
  if (!image.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new HttpError(400, 'invalid_image', 'image is not a JPEG');
  }
  const decoder = sharp(image, {autoOrient: true, limitInputPixels: false});
  const {width, height} = await decoder.metadata().catch(rejectUndecodableImage);
  if (Math.max(width, height) > MAX_UPLOAD_EDGE_PX) {
    const message = `image size ${width}x${height} exceeds ${MAX_UPLOAD_EDGE_PX} px`;
    throw new HttpError(413, 'image_too_large', message);
  }
  return decoder.jpeg(MODEL_INPUT_JPEG_OPTIONS).toBuffer().catch(rejectUndecodableImage);
}

/** Scales and centre-crops `modelOutput` to the size of `upload`. Rejects if it does not decode. */
export async function normalizeResult(modelOutput: Buffer, upload: Buffer): Promise<Buffer> {
  const {width, height} = await sharp(upload).metadata();
  return sharp(modelOutput, {autoOrient: true, limitInputPixels: MAX_MODEL_OUTPUT_PIXEL_COUNT})
    .resize(width, height, {fit: 'cover'})
    .flatten({background: 'white'})
    .jpeg({quality: RESULT_JPEG_QUALITY})
    .toBuffer();
}
