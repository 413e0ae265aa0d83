import {setTimeout as delay} from 'node:timers/promises';
import {z} from 'zod';
import {
  EditRefusedError,
  RESULT_JPEG_QUALITY,
  type ImageEditRequest,
  type ImageModel,
} from './imageModel.js';
import {createModelInput} from './modelInput.js';

const MAX_ATTEMPT_COUNT = 4;
const DEFAULT_RETRY_DELAY_MS = 1000;
const RETRYABLE_STATUSES = new Set([429, 503]);
const REFUSAL_CODES = new Set(['moderation_blocked', 'content_policy_violation']);

const successSchema = z.object({data: z.tuple([z.object({b64_json: z.string()})], z.unknown())});
const failureSchema = z.object({error: z.object({code: z.string()})});

export interface HttpImageModelOptions {
  /** The URL before `/images/edits`. */
  baseUrl: string;
  apiKey: string;
  modelName: string;
  processorName: string;
}

async function createRequestBody(
  modelName: string,
  {image, edit}: ImageEditRequest,
): Promise<FormData> {
  const {jpeg, width, height} = await createModelInput(image);
  const body = new FormData();
  body.set('model', modelName);
  body.set('prompt', edit.prompt);
  body.set('size', `${width}x${height}`);
  body.set('output_format', 'jpeg');
  body.set('output_compression', `${RESULT_JPEG_QUALITY}`);
  body.set('image', new Blob([jpeg], {type: 'image/jpeg'}), 'image.jpg');
  return body;
}

async function readImage(response: Response): Promise<Buffer> {
  const body = successSchema.safeParse(await response.json()).data;
  if (!body) {
    throw new Error('image model response has no data[0].b64_json');
  }
  return Buffer.from(body.data[0].b64_json, 'base64');
}

/** Ignores the provider's message, which can quote the API key and would reach the log. */
async function readErrorCode(response: Response): Promise<string> {
  const body = await response.json().catch(() => undefined);
  return failureSchema.safeParse(body).data?.error.code ?? 'unknown';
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
export function createHttpImageModel({
  baseUrl,
  apiKey,
  modelName,
  processorName,
}: HttpImageModelOptions): ImageModel {
  const url = `${baseUrl.replace(/\/+$/, '')}/images/edits`;
  const headers = {Authorization: `Bearer ${apiKey}`};

  return {
    processorName,
    async editImage(request) {
      const {deadline, signal} = request;
      const body = await createRequestBody(modelName, request);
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
          return readImage(response);
        }
        const code = await readErrorCode(response);
        const message = `image model returned status ${response.status} with code ${code}`;
        if (REFUSAL_CODES.has(code)) {
          throw new EditRefusedError(message);
        }
        const delayMs = getRetryDelayMs(response, attemptCount);
        const canRetry =
          RETRYABLE_STATUSES.has(response.status) &&
          code !== 'insufficient_quota' &&
          attemptCount < MAX_ATTEMPT_COUNT &&
          Date.now() + delayMs < deadline.getTime();
        if (!canRetry) {
          throw new Error(message);
        }
        await delay(delayMs, undefined, {signal});
      }
    },
  };
}
