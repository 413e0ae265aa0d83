import {finished} from 'node:stream/promises';
import {promisify} from 'node:util';
import type {Request, Response} from 'express';
import multer from 'multer';
import {HttpError} from '../http/httpError.js';
import {parseInput} from '../http/parseInput.js';
import {createJobFieldsSchema, type CreateJobFields} from './schemas.js';

const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;

export interface Upload extends CreateJobFields {
  image: Buffer;
}

const parseMultipartBody = promisify(
  multer({limits: {fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 8, fieldSize: 1024}}).single(
    'image',
  ),
);

function rejectMultipartBody(error: Error): never {
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
    throw new HttpError(413, 'image_too_large', `image exceeds ${MAX_UPLOAD_BYTES} bytes`);
  }
  throw new HttpError(400, 'invalid_request', `multipart body is invalid: ${error.message}`);
}

/** A chunked body declares no length, so it counts as the largest allowed. */
export function getUploadByteCount(request: Request): number {
  return Math.min(MAX_UPLOAD_BYTES, Number(request.get('Content-Length') ?? MAX_UPLOAD_BYTES));
}

export async function receiveUpload(request: Request, response: Response): Promise<Upload> {
  await parseMultipartBody(request, response).catch(rejectMultipartBody);
  if (!request.file) {
    throw new HttpError(400, 'invalid_request', 'image: must be a file in a multipart body');
  }
  return {...parseInput(createJobFieldsSchema, request.body), image: request.file.buffer};
}

/** Resolves to true only when the whole of `jpeg` was written to the connection. */
export async function sendJpeg(response: Response, jpeg: Buffer): Promise<boolean> {
  const {method, socket} = response.req;
  let isComplete = false;
  // Node also emits 'finish' when a reset or a failed write discards the rest of the body.
  // After a failed write, the socket is errored but not yet destroyed.
  response.once('finish', () => {
    isComplete = !socket.destroyed && !socket.errored;
  });
  await Promise.allSettled([finished(response.type('image/jpeg').send(jpeg))]);
  // Express omits the body for a HEAD request, and answers a fresh conditional GET with 304.
  const hasBody = method === 'GET' && response.statusCode === 200;
  return hasBody && isComplete;
}
