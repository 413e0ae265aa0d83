import {z} from 'zod/v3';
import {AESTHETIC_IDS} from '../catalog/aiEditIds';
import {CROP_RATIOS} from '../catalog/cropRatios';
import {FILTER_IDS} from '../catalog/filters';
import {FRAME_IDS} from '../catalog/frames';

// The value of the key `batch` as release 1.0.0 wrote it. This file never changes, so it shares no schema.

const presetSchema = z.object({
  aestheticId: z.enum(AESTHETIC_IDS).nullable(),
  filter: z.object({filterId: z.enum([...FILTER_IDS, 'none']), strength: z.number()}),
  adjust: z.object({
    exposure: z.number(),
    warmth: z.number(),
    contrast: z.number(),
    saturation: z.number(),
  }),
  frameId: z.enum([...FRAME_IDS, 'none']),
  cropRatio: z.enum(CROP_RATIOS),
});

const itemSchema = z.object({
  projectId: z.string(),
  status: z.enum([
    'importing',
    'rejected',
    'imported',
    'queued',
    'preparing',
    'running',
    'cancelling',
    'succeeded',
    'failed',
    'cancelled',
  ]),
  errorMessage: z.object({title: z.string(), detail: z.string()}).nullable(),
  isInGallery: z.boolean(),
});

export const batchStateSchemaV1 = z.object({
  batch: z
    .object({sourceProjectId: z.string(), preset: presetSchema, items: z.array(itemSchema)})
    .nullable(),
  discardedProjectIds: z.array(z.string()),
});

export type BatchStateV1 = z.infer<typeof batchStateSchemaV1>;
export type BatchV1 = NonNullable<BatchStateV1['batch']>;
