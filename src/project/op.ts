import {v7 as createUuid} from 'uuid';
import {z} from 'zod';
import {AESTHETIC_IDS, RETOUCH_IDS} from '../catalog/aiEditIds';
import {adjustSchema, filterSchema} from './colorParams';
import {cropSchema, sizeSchema} from './cropParams';
import {frameChoiceSchema} from './frameParams';
import {stickerSchema} from './stickerParams';

const opBaseSchema = z.object({id: z.string(), createdAt: z.iso.datetime()});

/** An AI op's `id` is the id of its job. `inputUri` is the image that was uploaded. */
const aiOpBaseSchema = opBaseSchema.extend({
  inputUri: z.string(),
  resultUri: z.string(),
  resultSize: sizeSchema,
  /** The part of the source photo that the input and the result show. */
  sourceRegion: cropSchema,
});

export const aiOpSchema = z.discriminatedUnion('kind', [
  aiOpBaseSchema.extend({
    kind: z.literal('ai_aesthetic'),
    params: z.object({editId: z.enum(AESTHETIC_IDS)}),
  }),
  aiOpBaseSchema.extend({
    kind: z.literal('ai_retouch'),
    params: z.object({editId: z.enum(RETOUCH_IDS)}),
  }),
]);
export type AiOp = z.infer<typeof aiOpSchema>;

const localOpSchema = z.discriminatedUnion('kind', [
  opBaseSchema.extend({kind: z.literal('filter'), params: filterSchema}),
  opBaseSchema.extend({kind: z.literal('adjust'), params: adjustSchema}),
  opBaseSchema.extend({kind: z.literal('frame'), params: z.object({frameId: frameChoiceSchema})}),
  opBaseSchema.extend({
    kind: z.literal('sticker'),
    params: stickerSchema.extend({action: z.enum(['add', 'transform', 'remove'])}),
  }),
  opBaseSchema.extend({kind: z.literal('crop'), params: cropSchema.extend({baseUri: z.string()})}),
]);
type LocalOp = z.infer<typeof localOpSchema>;

export const opSchema = z.discriminatedUnion('kind', [aiOpSchema, localOpSchema]);
export type Op = AiOp | LocalOp;

type WithoutMetadata<T> = T extends LocalOp ? Pick<T, 'kind' | 'params'> : never;

/** An on-device edit before it has an id and a timestamp. */
export type LocalEdit = WithoutMetadata<LocalOp>;

/** Throws for parameters that would make the whole stored record unreadable, such as NaN. */
export function createOp(edit: LocalEdit): Op {
  return localOpSchema.parse({...edit, id: createUuid(), createdAt: new Date().toISOString()});
}

export function isAiOp(op: Op): op is AiOp {
  return op.kind === 'ai_aesthetic' || op.kind === 'ai_retouch';
}
