import {z} from 'zod/v3';
import {AESTHETIC_IDS, AI_EDIT_IDS} from '../catalog/aiEditIds';
import {VARIANT_IDS} from '../catalog/retouchVariants';
import {cropSchema, sizeSchema} from './cropParams';

export const aiEditChoiceSchema = z.object({
  editId: z.enum(AI_EDIT_IDS),
  variantId: z.enum(VARIANT_IDS).nullable(),
});

/** The parameters of a job. Its result keeps these fields. */
export const aiRequestSchema = z.object({
  jobId: z.string(),
  edit: aiEditChoiceSchema,
  /** The image that was uploaded. */
  inputPath: z.string(),
  /** The source or the result from which the input was cut. It identifies, and may be deleted. */
  inputBasePath: z.string(),
  /** The part of the source photo that the input and the result show. */
  sourceRegion: cropSchema,
  /** The aesthetic that the result shows. A retouch keeps that of its input. */
  aestheticId: z.enum(AESTHETIC_IDS).nullable(),
});

export const aiResultSchema = aiRequestSchema.extend({
  path: z.string(),
  size: sizeSchema,
  createdAt: z.string().datetime(),
  /** True until the user has seen it. */
  isNew: z.boolean(),
});

export type AiResult = z.infer<typeof aiResultSchema>;

/** Returns undefined for a null `path`, which stands for the source photo. */
export function findResult<Result extends {path: string}>(
  results: Result[],
  path: string | null,
): Result | undefined {
  return results.find(result => result.path === path);
}
