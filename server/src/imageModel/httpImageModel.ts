import {setTimeout as delay} from 'node:timers/promises';
import sharp from 'sharp';
import {z} from 'zod';
import {
  EditRefusedError,
  ModelKeyRejectedError,
  RESULT_JPEG_QUALITY,
  type ImageModel,
} from './imageModel.js';
import {createModelInput, type ModelInput, type Size} from './modelInput.js';

const MAX_ATTEMPT_COUNT = 4;
const DEFAULT_RETRY_DELAY_MS = 1000;
const RETRYABLE_STATUSES = new Set([429, 503]);
const KEY_REJECTION_STATUSES = new Set([401, 403]);
const MAX_ASPECT_RATIO_ERROR = 0.05;

// A gateway such as LiteLLM sends the HTTP status as the code, and names the cause in the message.
const REFUSAL_PATTERN =
  /moderation_blocked|content_policy_violation|ContentPolicyViolationError|safety system/;
const QUOTA_PATTERN = /insufficient_quota|exceeded your current quota/;

const successSchema = z.object({data: z.tuple([z.object({b64_json: z.string()})], z.unknown())});
const failureSchema = z.object({
  error: z.object({
    code: z.union([z.string(), z.number()]).nullish(),
    message: z.string().nullish(),
  }),
});

export interface HttpImageModelOptions {
  /** The URL before `/images/edits`. */
  baseUrl: string;
  apiKey: string;
  modelName: string;
  processorName: string;
  quality: string;
  maxPixelCount: number;
}

function createRequestBody(
  {modelName, quality}: HttpImageModelOptions,
  prompt: string,
  {jpeg, width, height}: ModelInput,
): FormData {
  const body = new FormData();
  body.set('model', modelName);
  body.set('prompt', prompt);
  body.set('size', `${width}x${height}`);
  body.set('quality', quality);
  body.set('output_format', 'jpeg');
  body.set('output_compression', `${RESULT_JPEG_QUALITY}`);
  body.set('image', new Blob([jpeg], {type: 'image/jpeg'}), 'image.jpg');
  return body;
}

async function readImage(response: Response, requestedSize: Size): Promise<Buffer> {
  const body = successSchema.safeParse(await response.json()).data;
  if (!body) {
    throw new Error('image model response has no data[0].b64_json');
  }
  const image = Buffer.from(body.data[0].b64_json, 'base64');
  const {width, height} = (await sharp(image).metadata()).autoOrient;
  const ratioError = width / height / (requestedSize.width / requestedSize.height) - 1;
  if (Math.abs(ratioError) > MAX_ASPECT_RATIO_ERROR) {
    throw new Error(
      `image model returned ${width}x${height} for size ${requestedSize.width}x${requestedSize.height}`,
    );
  }
  return image;
}

/** The error omits the provider's message, which can quote the API key and would reach the log. */
async function readFailure(response: Response): Promise<{error: Error; isRetryable: boolean}> {
  const {status} = response;
  const failure = failureSchema.safeParse(await response.json().catch(() => undefined)).data?.error;
  const cause = `${failure?.code} ${failure?.message}`;
  const message = `image model returned status ${status} with code ${failure?.code ?? 'unknown'}`;
  if (REFUSAL_PATTERN.test(cause)) {
    return {error: new EditRefusedError(message), isRetryable: false};
  }
  if (KEY_REJECTION_STATUSES.has(status)) {
    return {error: new ModelKeyRejectedError(message), isRetryable: false};
  }
  const isRetryable = RETRYABLE_STATUSES.has(status) && !QUOTA_PATTERN.test(cause);
  return {error: new Error(message), isRetryable};
}

/** Retry-After holds either seconds or an HTTP date. */
function getRetryDelayMs(response: Response, attemptCount: number): number {
  const retryAfter = response.headers.get('Retry-After') ?? '';
  const delayMs = /^[\d.]+$/.test(retryAfter)
    ? Number(retryAfter) * 1000
    : Date.parse(retryAfter) - Date.now();
  return Number.isNaN(delayMs) ? DEFAULT_RETRY_DELAY_MS * attemptCount : Math.max(0, delayMs);
}

/** A client for the OpenAI-compatible `POST /images/edits` protocol. */
export function createHttpImageModel(options: HttpImageModelOptions): ImageModel {
  const {baseUrl, apiKey, processorName, maxPixelCount} = options;
  const url = `${baseUrl.replace(/\/+$/, '')}/images/edits`;
  const headers = {Authorization: `Bearer ${apiKey}`};

  return {
    processorName,
    async editImage({image, edit, deadline, signal}) {
      const input = await createModelInput(image, maxPixelCount);
      const body = createRequestBody(options, edit.prompt, input);
      for (let attemptCount = 1; ; attemptCount += 1) {
        // A redirect would send the photo to a host that the consent screen does not name.
        const response = await fetch(url, {
          method: 'POST',
          headers,
          body,
          signal,
          redirect: 'error',
        });
        if (response.ok) {
          return readImage(response, input);
        }
        const {error, isRetryable} = await readFailure(response);
        const delayMs = getRetryDelayMs(response, attemptCount);
        const canRetry =
          isRetryable &&
          attemptCount < MAX_ATTEMPT_COUNT &&
          Date.now() + delayMs < deadline.getTime();
        if (!canRetry) {
          throw error;
        }
        await delay(delayMs, undefined, {signal});
      }
    },
  };
}
