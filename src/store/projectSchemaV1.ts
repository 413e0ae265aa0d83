import {z} from 'zod/v3';
import {AESTHETIC_IDS, AI_EDIT_IDS} from '../catalog/aiEditIds';
import {CROP_RATIOS} from '../catalog/cropRatios';
import {FILTER_IDS} from '../catalog/filters';
import {FRAME_IDS} from '../catalog/frames';
import {STICKER_IDS} from '../catalog/stickers';

// The record as release 1.0.0 wrote it. This file never changes, so it shares no schema.

const sizeSchema = z.object({width: z.number(), height: z.number()});

const cropSchema = z.object({
  ratio: z.enum(CROP_RATIOS),
  rect: z.object({x: z.number(), y: z.number(), w: z.number(), h: z.number()}),
  quarterTurnCount: z.number(),
  isFlipped: z.boolean(),
});

const filterSchema = z.object({filterId: z.enum([...FILTER_IDS, 'none']), strength: z.number()});

const adjustSchema = z.object({
  exposure: z.number(),
  warmth: z.number(),
  contrast: z.number(),
  saturation: z.number(),
});

const frameChoiceSchema = z.enum([...FRAME_IDS, 'none']);

const stickerSchema = z.object({
  instanceId: z.string(),
  stickerId: z.enum(STICKER_IDS),
  x: z.number(),
  y: z.number(),
  scale: z.number(),
  rotation: z.number(),
});

const opBaseSchema = z.object({id: z.string(), createdAt: z.string()});

const aiOpSchema = opBaseSchema.extend({
  kind: z.enum(['ai_aesthetic', 'ai_retouch']),
  params: z.object({editId: z.enum(AI_EDIT_IDS)}),
  inputUri: z.string(),
  resultUri: z.string(),
  resultSize: sizeSchema,
  sourceRegion: cropSchema,
});

const opSchema = z.discriminatedUnion('kind', [
  aiOpSchema,
  opBaseSchema.extend({kind: z.literal('filter'), params: filterSchema}),
  opBaseSchema.extend({kind: z.literal('adjust'), params: adjustSchema}),
  opBaseSchema.extend({kind: z.literal('frame'), params: z.object({frameId: frameChoiceSchema})}),
  opBaseSchema.extend({
    kind: z.literal('sticker'),
    params: stickerSchema.extend({action: z.enum(['add', 'transform', 'remove'])}),
  }),
  opBaseSchema.extend({kind: z.literal('crop'), params: cropSchema.extend({baseUri: z.string()})}),
]);

export const projectSchemaV1 = z.object({
  schemaVersion: z.literal(1),
  id: z.string(),
  createdAt: z.string(),
  updatedAt: z.string(),
  savedAt: z.string().nullable(),
  sourceType: z.enum(['library', 'camera']),
  randomSeed: z.number(),
  sourceUri: z.string(),
  previewUri: z.string(),
  baseUri: z.string(),
  aestheticId: z.enum(AESTHETIC_IDS).nullable(),
  thumbnailUri: z.string(),
  savedUri: z.string().nullable(),
  baseState: z.object({
    baseUri: z.string(),
    baseSize: sizeSchema,
    sourceRegion: cropSchema,
    aestheticId: z.enum(AESTHETIC_IDS).nullable(),
    aestheticInputUri: z.string().nullable(),
    cropByBaseUri: z.record(z.string(), cropSchema),
    filter: filterSchema,
    adjust: adjustSchema,
    frameId: frameChoiceSchema.nullable(),
    stickers: z.array(stickerSchema),
  }),
  ops: z.array(opSchema),
  redo: z.array(opSchema),
  pendingJobs: z.array(
    z.object({
      jobId: z.string(),
      editId: z.enum(AI_EDIT_IDS),
      inputUri: z.string(),
      sourceRegion: cropSchema,
      revision: z.string(),
      startedAt: z.string(),
      isCancelRequested: z.boolean(),
    }),
  ),
  unappliedOps: z.array(aiOpSchema),
});

export type ProjectV1 = z.infer<typeof projectSchemaV1>;
export type OpV1 = z.infer<typeof opSchema>;
export type AiOpV1 = z.infer<typeof aiOpSchema>;
