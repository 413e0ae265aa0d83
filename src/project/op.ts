import {v7 as createUuid} from 'uuid';
import {z} from 'zod/v3';
import {isAestheticId} from '../catalog/aiEditIds';
import type {AiResult} from './aiResult';
import {adjustSchema, filterSchema} from './colorParams';
import {cropSchema} from './cropParams';
import {frameSchema} from './frameParams';
import {stickerSchema} from './stickerParams';

const opBaseSchema = z.object({id: z.string(), createdAt: z.string().datetime()});

/** Makes the result at `resultUri` the base, or the source photo when that is null. */
const aiOpSchema = opBaseSchema.extend({
  kind: z.enum(['ai_aesthetic', 'ai_retouch']),
  params: z.object({}),
  resultUri: z.string().nullable(),
});

type AiOp = z.infer<typeof aiOpSchema>;

const localOpSchema = z.discriminatedUnion('kind', [
  opBaseSchema.extend({kind: z.literal('filter'), params: filterSchema}),
  opBaseSchema.extend({kind: z.literal('adjust'), params: adjustSchema}),
  // Holds only the fields that change, so that a new effect leaves an implied border implied.
  opBaseSchema.extend({kind: z.literal('frame'), params: frameSchema.partial()}),
  opBaseSchema.extend({
    kind: z.literal('sticker'),
    params: stickerSchema.extend({action: z.enum(['add', 'transform', 'remove'])}),
  }),
  opBaseSchema.extend({kind: z.literal('crop'), params: cropSchema}),
]);
type LocalOp = z.infer<typeof localOpSchema>;

export const opSchema = z.discriminatedUnion('kind', [aiOpSchema, ...localOpSchema.options]);
export type Op = AiOp | LocalOp;

type WithoutMetadata<T> = T extends LocalOp ? Pick<T, 'kind' | 'params'> : never;

/** An on-device edit before it has an id and a timestamp. */
export type LocalEdit = WithoutMetadata<LocalOp>;

/** Throws for parameters that would make the whole stored record unreadable, such as NaN. */
export function createOp(edit: LocalEdit): Op {
  return localOpSchema.parse({...edit, id: createUuid(), createdAt: new Date().toISOString()});
}

/** Without a `result`, the op restores the source photo. */
export function createAiOp(result: AiResult | undefined): AiOp {
  return {
    id: createUuid(),
    createdAt: new Date().toISOString(),
    kind: result && isAestheticId(result.edit.editId) ? 'ai_aesthetic' : 'ai_retouch',
    params: {},
    resultUri: result?.path ?? null,
  };
}

export function isAiOp(op: Op): op is AiOp {
  return op.kind === 'ai_aesthetic' || op.kind === 'ai_retouch';
}
