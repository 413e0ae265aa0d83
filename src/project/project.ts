import {z} from 'zod';
import {AESTHETIC_IDS, AI_EDIT_IDS} from '../catalog/aiEditIds';
import {cropSchema} from './cropParams';
import {computeEditState, createEditState, type EditState, editStateSchema} from './editState';
import type {Size} from './geometry';
import type {EditHistory} from './history';
import {aiOpSchema, opSchema} from './op';

/** An AI job whose outcome has not reached the project. It is persisted before the upload. */
const pendingJobSchema = z.object({
  jobId: z.string(),
  editId: z.enum(AI_EDIT_IDS),
  inputUri: z.string(),
  sourceRegion: cropSchema,
  /** The history's revision when the job began. */
  revision: z.string(),
  startedAt: z.iso.datetime(),
  isCancelRequested: z.boolean(),
});
export type PendingJob = z.infer<typeof pendingJobSchema>;

/** The stored record. Every URI in it is a path relative to the documents directory. */
export const projectSchema = z.object({
  schemaVersion: z.literal(1),
  id: z.string(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  /** Null for a draft. */
  savedAt: z.iso.datetime().nullable(),
  sourceType: z.enum(['library', 'camera']),
  /** Seeds the random marks of frames. */
  randomSeed: z.int(),
  sourceUri: z.string(),
  /** The source at 2048 px or less. Equals `sourceUri` when the source is that small. */
  previewUri: z.string(),
  baseUri: z.string(),
  aestheticId: z.enum(AESTHETIC_IDS).nullable(),
  thumbnailUri: z.string(),
  /** The latest full-resolution export. */
  savedUri: z.string().nullable(),
  baseState: editStateSchema,
  ops: z.array(opSchema),
  redo: z.array(opSchema),
  /** At most one running job, and any whose cancellation the server has not confirmed. */
  pendingJobs: z.array(pendingJobSchema),
  /** Paid results that arrived after the history had changed. Applying one costs nothing. */
  unappliedOps: z.array(aiOpSchema),
});
export type Project = z.infer<typeof projectSchema>;

type ProjectSource = Pick<Project, 'id' | 'sourceType' | 'sourceUri' | 'previewUri'>;

export function createProject(source: ProjectSource, sourceSize: Size): Project {
  const createdAt = new Date().toISOString();
  return {
    ...source,
    schemaVersion: 1,
    createdAt,
    updatedAt: createdAt,
    savedAt: null,
    randomSeed: Math.floor(Math.random() * 2 ** 31),
    baseUri: source.sourceUri,
    aestheticId: null,
    thumbnailUri: source.previewUri,
    savedUri: null,
    baseState: createEditState(source.sourceUri, sourceSize),
    ops: [],
    redo: [],
    pendingJobs: [],
    unappliedOps: [],
  };
}

export function getEditState(project: Project): EditState {
  return computeEditState(project.baseState, project.ops);
}

/** Applies `update` to the history, and keeps `baseUri` and `aestheticId` consistent with it. */
export function updateHistory(
  project: Project,
  update: (history: EditHistory) => EditHistory,
): Project {
  const history = update(project);
  if (history === project) {
    return project;
  }
  const {baseState, ops, redo} = history;
  const {baseUri, aestheticId} = computeEditState(baseState, ops);
  const updatedAt = new Date().toISOString();
  return {...project, baseState, ops, redo, baseUri, aestheticId, updatedAt};
}

/** True for an unsaved library import that has no ops, pending jobs or unapplied results. */
export function isDiscardable(project: Project): boolean {
  const {ops, redo, pendingJobs, unappliedOps} = project;
  const isUnedited = [ops, redo, pendingJobs, unappliedOps].every(list => list.length === 0);
  return isUnedited && project.sourceType === 'library' && project.savedAt === null;
}
