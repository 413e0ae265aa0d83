import {z} from 'zod';
import {EDIT_IDS, EDIT_KINDS, listVariantIds} from './catalog.js';

export const editIdSchema = z.enum(EDIT_IDS).meta({id: 'EditId'});

export const variantIdSchema = z.enum(EDIT_IDS.flatMap(listVariantIds)).meta({id: 'VariantId'});

export const aiEditListSchema = z
  .object({
    processorName: z.string().meta({description: 'The party that receives uploaded photos.'}),
    edits: z.array(z.object({id: editIdSchema, kind: z.enum(EDIT_KINDS), cost: z.int()})),
  })
  .meta({id: 'AiEditList'});

export type AiEditList = z.infer<typeof aiEditListSchema>;
