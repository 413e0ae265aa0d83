import {randomUUID} from 'node:crypto';
import {request as createRequest, type ClientRequest} from 'node:http';
import type {ApiClient} from './apiClient.js';

/** Sends the headers of a 9 MB upload, and none of its body. */
export function startStalledUpload(client: ApiClient, jobId = randomUUID()): ClientRequest {
  const request = createRequest(`${client.baseUrl}/ai/jobs`, {
    method: 'POST',
    agent: false,
    headers: {
      'X-Device-Id': client.deviceId,
      'Idempotency-Key': jobId,
      'Content-Type': 'multipart/form-data; boundary=boundary',
      'Content-Length': 9_000_000,
    },
  });
  // A reset is the expected end of this request.
  request.on('error', () => request.destroy());
  request.flushHeaders();
  return request;
}
