import isEqual from 'fast-deep-equal';
import {z} from 'zod/v3';
import {AESTHETIC_IDS} from '../catalog/aiEditIds';
import {aiEditChoiceSchema, aiResultSchema} from './aiResult';
import {sizeSchema} from './cropParams';
import {namedPresetSchema} from './editPreset';
import {editStateSchema, getEditState, UNEDITED_STATE} from './editState';
import type {Size} from './geometry';
import type {EditHistory} from './history';
import {opSchema} from './op';
import {jobFailureSchema, pendingJobSchema} from './pendingJob';
import {getVisibleEdits, type VisibleEdits} from './visibleEdits';
import {wallClockTimeSchema} from './wallClockTime';

const versionSchema = z.object({baseState: editStateSchema, ops: z.array(opSchema)});
export type ProjectVersion = z.infer<typeof versionSchema>;

/** The stored record. Every URI in it is a path relative to the documents directory. */
export const projectSchema = z.object({
  schemaVersion: z.literal(2),
  id: z.string(),
  createdAt: z.string().datetime(),
  updatedAt: z.string().datetime(),
  /** Null for a draft. */
  savedAt: z.string().datetime().nullable(),
  sourceType: z.enum(['library', 'camera']),
  /** The capture time, or the import time of a photo without one. No time zone shifts it. */
  capturedAt: wallClockTimeSchema,
  /** Seeds the random marks of frames. */
  randomSeed: z.number().int(),
  sourceUri: z.string(),
  sourceSize: sizeSchema,
  /** True when the imported photo exceeded `SOURCE_SIZE_LIMIT`. */
  isSourceDownscaled: z.boolean(),
  /** The source at 2048 px or less. Equals `sourceUri` when the source is that small. */
  previewUri: z.string(),
  baseUri: z.string(),
  aestheticId: z.enum(AESTHETIC_IDS).nullable(),
  thumbnailUri: z.string(),
  /** The latest full-size export, in the cache. Its file may be gone. */
  savedUri: z.string().nullable(),
  baseState: editStateSchema,
  ops: z.array(opSchema),
  redo: z.array(opSchema),
  /** The applied history at `savedAt`. Null for a draft. */
  savedVersion: versionSchema.nullable(),
  /** The `savedAt` of the version that was last written to the gallery. */
  gallerySavedAt: z.string().datetime().nullable(),
  /** The saved presets that were applied, the latest first. They give the title. */
  namedPresets: z.array(namedPresetSchema),
  /** Every paid result, oldest first. Only the user removes one. */
  aiResults: z.array(aiResultSchema),
  pendingJobs: z.array(pendingJobSchema),
  /** The edit that waits for Apply. */
  queuedEdit: aiEditChoiceSchema.nullable(),
  /** The latest failure, until the user dismisses it or starts another job. */
  jobFailure: jobFailureSchema.nullable(),
});
export type Project = z.infer<typeof projectSchema>;

type ProjectSource = Pick<Project, 'id' | 'sourceType' | 'capturedAt' | 'sourceUri' | 'previewUri'>;

export function createProject(source: ProjectSource, sourceSize: Size): Project {
  const createdAt = new Date().toISOString();
  return {
    ...source,
    sourceSize,
    isSourceDownscaled: false,
    schemaVersion: 2,
    createdAt,
    updatedAt: createdAt,
    savedAt: null,
    randomSeed: Math.floor(Math.random() * 2 ** 31),
    baseUri: source.sourceUri,
    aestheticId: null,
    thumbnailUri: source.previewUri,
    savedUri: null,
    baseState: UNEDITED_STATE,
    ops: [],
    redo: [],
    savedVersion: null,
    gallerySavedAt: null,
    namedPresets: [],
    pendingJobs: [],
    aiResults: [],
    queuedEdit: null,
    jobFailure: null,
  };
}

/** Returns the picture that the Editor shows. */
export function getWorkingEdits(project: Project): VisibleEdits {
  return getVisibleEdits(project, getEditState(project));
}

/** Returns the picture that Prints shows and shares: the saved version, or a draft's working one. */
export function getSavedEdits(project: Project): VisibleEdits {
  return getVisibleEdits(project, getEditState(project.savedVersion ?? project));
}

/** Makes the working version the saved one. */
export function saveWorkingVersion(project: Project): Project {
  const {baseState, ops} = project;
  return {...project, savedAt: new Date().toISOString(), savedVersion: {baseState, ops}};
}

/** Always false for a draft. */
export function hasUnsavedChanges(project: Project): boolean {
  return !isEqual(getWorkingEdits(project), getSavedEdits(project));
}

export function isSavedVersionInGallery({savedAt, gallerySavedAt}: Project): boolean {
  return savedAt !== null && gallerySavedAt === savedAt;
}

/** True when the gallery has the picture that the Editor shows. */
export function isInGallery(project: Project): boolean {
  return isSavedVersionInGallery(project) && !hasUnsavedChanges(project);
}

export function markInGallery(project: Project): Project {
  return {...project, gallerySavedAt: project.savedAt};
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
  const {path: baseUri, aestheticId} = getVisibleEdits(project, getEditState(history)).base;
  const updatedAt = new Date().toISOString();
  return {...project, baseState, ops, redo, baseUri, aestheticId, updatedAt};
}

/** True for an unsaved library import that has no op, job, result or failure. */
export function isDiscardable(project: Project): boolean {
  const {ops, redo, pendingJobs, aiResults, jobFailure} = project;
  const isUnedited = [ops, redo, pendingJobs, aiResults].every(list => list.length === 0);
  return isUnedited && !jobFailure && project.sourceType === 'library' && project.savedAt === null;
}
