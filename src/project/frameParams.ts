import {z} from 'zod';
import {FRAME_IDS} from '../catalog/frames';

export const frameChoiceSchema = z.enum([...FRAME_IDS, 'none']);
export type FrameChoice = z.infer<typeof frameChoiceSchema>;
