import {createStore, type StoreApi} from 'zustand';
import type {AiEditChoice} from '../catalog/aiEdits';
import type {FailureCause} from '../project/pendingJob';

export const AI_JOB_PHASES = ['uploading', 'processing', 'downloading'] as const;
export type AiJobPhase = (typeof AI_JOB_PHASES)[number];

export type AiJobOutcome =
  {status: 'succeeded' | 'cancelled'} | ({status: 'failed'} & FailureCause);

/** One attempt of this process to settle a job. It is not persisted. */
export interface AiJobRun {
  projectId: string;
  jobId: string;
  edit: AiEditChoice;
  startedAt: string;
  phase: AiJobPhase;
  /** False once the user no longer waits for the job. */
  isForeground: boolean;
  /** True while the latest poll has had no answer. */
  isWaitingForConnection?: boolean;
  abortController: AbortController;
  outcome: Promise<AiJobOutcome>;
}

interface AiJobState {
  runs: AiJobRun[];
  /** The jobs that a run has left pending, and when the background sync may run each again. */
  backoffByJobId: Map<string, {delayMs: number; retryAtMs: number}>;
  addRun(run: AiJobRun): void;
  updateRun(jobId: string, changes: Partial<AiJobRun>): void;
  removeRun(jobId: string): void;
}

export type AiJobStore = StoreApi<AiJobState>;

export function createAiJobStore(): AiJobStore {
  return createStore<AiJobState>(set => ({
    runs: [],
    backoffByJobId: new Map(),
    addRun: run => set(({runs}) => ({runs: [...runs, run]})),
    updateRun: (jobId, changes) =>
      set(({runs}) => ({
        runs: runs.map(run => (run.jobId === jobId ? {...run, ...changes} : run)),
      })),
    removeRun: jobId => set(({runs}) => ({runs: runs.filter(run => run.jobId !== jobId)})),
  }));
}

export function findRun(state: AiJobState, jobId: string): AiJobRun | undefined {
  return state.runs.find(run => run.jobId === jobId);
}

export function findForegroundRun(state: AiJobState, projectId: string): AiJobRun | undefined {
  return state.runs.find(run => run.projectId === projectId && run.isForeground);
}
