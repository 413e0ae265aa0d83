import type {AiJobPhase} from '../store/aiJobStore';

export const AI_JOB_PHASE_NAMES: Record<AiJobPhase, string> = {
  uploading: 'Sending',
  processing: 'Developing',
  downloading: 'Finishing',
};
