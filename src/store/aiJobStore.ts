import {createStore, type StoreApi} from 'zustand';
import type {AiEditId} from '../catalog/aiEditIds';

export const AI_JOB_PHASES = ['uploading', 'processing', 'downloading'] as const;
export type AiJobPhase = (typeof AI_JOB_PHASES)[number];

export type AiJobOutcome = {status: 'succeeded' | 'cancelled'} | {status: 'failed'; error: unknown};

/** One attempt of this process to obtain a job's final status and result. It is not persisted. */
export interface AiJobRun {
  projectId: string;
  jobId: string;
  editId: AiEditId;
  startedAt: string;
  phase: AiJobPhase;
  /** False once the user no longer waits for the job. */
  isForeground: boolean;
  abortController: AbortController;
  outcome: Promise<AiJobOutcome>;
}

export interface AiJobFailure {
  editId: AiEditId;
  error: unknown;
}

interface AiJobState {
  runs: AiJobRun[];
  failureByProjectId: Record<string, AiJobFailure | undefined>;
  addRun(run: AiJobRun): void;
  updateRun(jobId: string, changes: Partial<AiJobRun>): void;
  removeRun(jobId: string): void;
  setFailure(projectId: string, failure: AiJobFailure | undefined): void;
}

export type AiJobStore = StoreApi<AiJobState>;

export function createAiJobStore(): AiJobStore {
  return createStore<AiJobState>(set => ({
    runs: [],
    failureByProjectId: {},
    addRun: run => set(({runs}) => ({runs: [...runs, run]})),
    updateRun: (jobId, changes) =>
      set(({runs}) => ({
        runs: runs.map(run => (run.jobId === jobId ? {...run, ...changes} : run)),
      })),
    removeRun: jobId => set(({runs}) => ({runs: runs.filter(run => run.jobId !== jobId)})),
    setFailure: (projectId, failure) =>
      set(state => ({failureByProjectId: {...state.failureByProjectId, [projectId]: failure}})),
  }));
}

export function findRun(state: AiJobState, jobId: string): AiJobRun | undefined {
  return state.runs.find(run => run.jobId === jobId);
}

export function findForegroundRun(state: AiJobState, projectId: string): AiJobRun | undefined {
  return state.runs.find(run => run.projectId === projectId && run.isForeground);
}
