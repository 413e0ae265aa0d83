import {z} from 'zod';
import {FRAME_IDS} from '../catalog/frames';
import {editPresetSchema} from '../project/editPreset';
import {createFrame} from '../project/frameParams';

/** Reads the preset of a batch that release 1.0.0 stored, which has one `frameId`. */
export const presetSchemaV1 = editPresetSchema
  .omit({frame: true})
  .extend({frameId: z.enum([...FRAME_IDS, 'none'])})
  .transform(({frameId, ...preset}) => ({...preset, frame: createFrame(frameId)}));
