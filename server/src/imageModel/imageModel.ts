import type {AiEdit} from '../aiEdits/catalog.js';

export const RESULT_JPEG_QUALITY = 90;

/** Huffman optimization would nearly double the transcode time, for a file 2 to 5% smaller. */
export const JPEG_OPTIONS = {quality: RESULT_JPEG_QUALITY, optimiseCoding: false};

export interface ImageEditRequest {
  /** An upright sRGB JPEG without metadata. */
  image: Buffer;
  edit: AiEdit;
  /** No retry starts after this time. Only `signal` aborts a request in progress. */
  deadline: Date;
  signal: AbortSignal;
}

export interface ImageModel {
  /** The party that receives the photo, as the app's consent screen names it. */
  readonly processorName: string;
  /**
   * Resolves to an encoded image of any size, with the edited photo at its centre.
   * Rejects with EditRefusedError when the provider's content policy forbids the edit.
   */
  editImage(request: ImageEditRequest): Promise<Buffer>;
}

export class EditRefusedError extends Error {}

/** Every job fails until the operator fixes IMAGE_MODEL_API_KEY. */
export class ModelKeyRejectedError extends Error {}
