import express, {type Response} from 'express';
import multer from 'multer';
import {z} from 'zod';
import {startHttpServer} from '../../src/http/httpServer.js';
import type {Stoppable} from '../../src/shutdown.js';

export const MODEL_API_KEY = 'test-api-key';

/** The documented limits of a custom `size`. */
export function isAllowedSize(size: string): boolean {
  const [width = 0, height = 0] = size.split('x').map(Number);
  const pixelCount = width * height;
  return (
    [width, height].every(edge => edge % 16 === 0 && edge <= 3840) &&
    Math.max(width / height, height / width) <= 3 &&
    pixelCount >= 655_360 &&
    pixelCount <= 8_294_400
  );
}

/** Strict, because the provider rejects fields such as `input_fidelity` and `response_format`. */
const editRequestSchema = z.strictObject({
  model: z.string().min(1),
  prompt: z.string().min(1).max(32_000),
  size: z.string().refine(isAllowedSize),
  quality: z.enum(['auto', 'low', 'medium', 'high']).optional(),
  output_format: z.enum(['png', 'jpeg', 'webp']).optional(),
  output_compression: z.coerce.number().int().min(0).max(100).optional(),
  image: z.object({
    mimetype: z.enum(['image/png', 'image/jpeg', 'image/webp']),
    buffer: z.instanceof(Buffer),
  }),
});

type EditRequest = z.infer<typeof editRequestSchema>;

export interface ModelServer extends Stoppable {
  url: string;
  requests: EditRequest[];
  /** Handlers for the next valid requests, in order. After them, the input image is sent back. */
  responders: ((response: Response, sendImage: () => void, request: EditRequest) => void)[];
}

/** A loopback `POST /v1/images/edits` that enforces the protocol's documented limits. */
export async function startModelServer(): Promise<ModelServer> {
  const requests: ModelServer['requests'] = [];
  const responders: ModelServer['responders'] = [];
  const parseBody = multer({limits: {fileSize: 50_000_000}}).single('image');

  const app = express().disable('etag');
  app.post('/v1/images/edits', parseBody, (request, response) => {
    if (request.get('Authorization') !== `Bearer ${MODEL_API_KEY}`) {
      const message = `Incorrect API key: ${request.get('Authorization')}`;
      response.status(401).json({error: {code: 'invalid_api_key', message}});
      return;
    }
    const {data, error} = editRequestSchema.safeParse({...request.body, image: request.file});
    if (error) {
      response.status(400).json({error: {code: 'invalid_value', message: error.message}});
      return;
    }
    requests.push(data);
    const sendImage = (): void => {
      response.json({data: [{b64_json: data.image.buffer.toString('base64')}]});
    };
    const respond = responders.shift() ?? sendImage;
    respond(response, sendImage, data);
  });

  const server = await startHttpServer(app, {socketTimeoutMs: 0});
  return {url: `${server.loopbackUrl}/v1`, requests, responders, stop: () => server.stop()};
}
