import type {z} from 'zod/v3';
import {isAestheticId} from '../catalog/aiEditIds';
import {createDefaultChoice} from '../catalog/aiEdits';
import {type AiInput, selectAiInput} from '../project/aiInput';
import type {aiRequestSchema, AiResult} from '../project/aiResult';
import type {FilterParams} from '../project/colorParams';
import {composeCrops, computeUncroppedSize, isSameRegion} from '../project/crop';
import type {Crop} from '../project/cropParams';
import {type EditState, getEditState, UNEDITED_STATE} from '../project/editState';
import {createFrame} from '../project/frameParams';
import {scaleSize, type Size} from '../project/geometry';
import {getHistoryRevision} from '../project/history';
import type {Op} from '../project/op';
import type {PendingJob} from '../project/pendingJob';
import {getWorkingEdits, type Project} from '../project/project';
import {getSourceCrop} from '../project/visibleEdits';
import {formatWallClockTime} from '../project/wallClockTime';
import type {AiOpV1, OpV1, ProjectV1} from './projectSchemaV1';

type AiRequest = z.infer<typeof aiRequestSchema>;
type CropV1 = AiOpV1['sourceRegion'];
type RequestV1 = Pick<
  ProjectV1['pendingJobs'][number],
  'jobId' | 'editId' | 'inputUri' | 'sourceRegion'
>;

function addStraightenAngle({ratio, rect, quarterTurnCount, isFlipped}: CropV1): Crop {
  return {ratio, rect, quarterTurnCount, straightenDegrees: 0, isFlipped};
}

/** `input` is undefined when version 1 did not record what the job started from. */
function migrateRequest(
  {jobId, editId, inputUri, sourceRegion}: RequestV1,
  input?: AiInput,
): AiRequest {
  return {
    jobId,
    edit: createDefaultChoice(editId),
    inputPath: inputUri,
    inputBasePath: input?.inputBasePath ?? inputUri,
    sourceRegion: addStraightenAngle(sourceRegion),
    aestheticId: isAestheticId(editId) ? editId : (input?.aestheticId ?? null),
  };
}

function migrateResult(op: AiOpV1, input?: AiInput): AiResult {
  const request = migrateRequest({...op, ...op.params, jobId: op.id}, input);
  return {
    ...request,
    path: op.resultUri,
    size: op.resultSize,
    createdAt: op.createdAt,
    isNew: !input,
  };
}

/** A result whose op the cap merged. The edit of a merged retouch was not kept, so it is Enhance. */
function migrateMergedResult({baseState, createdAt}: ProjectV1): AiResult {
  const {baseUri, baseSize, sourceRegion, aestheticId, aestheticInputUri} = baseState;
  const request = migrateRequest({
    jobId: baseUri.replace(/^.*result-|\.jpg$/g, ''),
    editId: (aestheticInputUri ? aestheticId : null) ?? 'enhance',
    inputUri: aestheticInputUri ?? baseUri,
    sourceRegion,
  });
  return {...request, aestheticId, path: baseUri, size: baseSize, createdAt, isNew: false};
}

/** Version 1 lost the source's size when the cap merged an AI op. The result then gives its shape. */
function computeSourceSize({baseSize, sourceRegion}: ProjectV1['baseState']): Size {
  return scaleSize(computeUncroppedSize(addStraightenAngle(sourceRegion), baseSize), 1);
}

/** Version 1 crops are relative to their base. `crop` is undefined for a base that has none. */
function migrateCrop(sourceRegion: CropV1, crop: CropV1 | undefined, sourceSize: Size): Crop {
  const region = addStraightenAngle(sourceRegion);
  return crop ? composeCrops(region, addStraightenAngle(crop), sourceSize) : region;
}

export function migrateFilter(filter: ProjectV1['baseState']['filter']): FilterParams {
  return {...filter, grain: 0, isGrainCustom: false};
}

function migrateBaseState({baseState, sourceUri}: ProjectV1): EditState {
  const {baseUri, sourceRegion, cropByBaseUri, filter, adjust, frameId, stickers} = baseState;
  return {
    resultPath: baseUri === sourceUri ? null : baseUri,
    crop: migrateCrop(sourceRegion, cropByBaseUri[baseUri], computeSourceSize(baseState)),
    filter: migrateFilter(filter),
    adjust,
    frame: frameId ? createFrame(frameId) : UNEDITED_STATE.frame,
    stickers: stickers.map(sticker => ({...sticker, anchor: 'output'})),
  };
}

function migrateLocalOp(project: Project, op: Exclude<OpV1, AiOpV1>): Op {
  switch (op.kind) {
    case 'filter':
      return {...op, params: migrateFilter(op.params)};
    case 'crop': {
      const {sourceRegion} = getWorkingEdits(project).base;
      return {...op, params: migrateCrop(sourceRegion, op.params, project.sourceSize)};
    }
    case 'sticker':
      return {...op, params: {...op.params, anchor: 'output'}};
    case 'frame': {
      // A version 1 frame replaced the previous one, whether border or effect.
      const {borderId, effects} = createFrame(op.params.frameId);
      return {...op, params: {borderId, effects}};
    }
    default:
      return op;
  }
}

/** In version 1 an AI op also set the crop. Where that changed the picture, a crop op follows it. */
function appendAiOp(project: Project, op: AiOpV1, record: ProjectV1): Project {
  const {id, createdAt, kind, resultUri} = op;
  const input = selectAiInput(project, createDefaultChoice(op.params.editId));
  const appended: Project = {
    ...project,
    aiResults: [...project.aiResults, migrateResult(op, input)],
    ops: [...project.ops, {id, createdAt, kind, params: {}, resultUri}],
  };
  const crop = migrateCrop(
    op.sourceRegion,
    record.baseState.cropByBaseUri[resultUri],
    project.sourceSize,
  );
  if (isSameRegion(crop, getSourceCrop(appended, getEditState(appended)))) {
    return appended;
  }
  return {
    ...appended,
    ops: [...appended.ops, {id: `${id}-crop`, createdAt, kind: 'crop', params: crop}],
  };
}

function appendOps(initialProject: Project, ops: OpV1[], record: ProjectV1): Project {
  return ops.reduce(
    (project, op) =>
      'resultUri' in op
        ? appendAiOp(project, op, record)
        : {...project, ops: [...project.ops, migrateLocalOp(project, op)]},
    initialProject,
  );
}

/** Each job is polled first: `isCancelRequested` also marked a paid result whose download failed. */
function migratePendingJobs(project: Project, {pendingJobs, ops, redo}: ProjectV1): PendingJob[] {
  const revisionV1 = [ops.at(-1)?.id, redo[0]?.id].join('/');
  return pendingJobs.map(job => {
    const isCurrent = job.revision === revisionV1;
    const input = isCurrent ? selectAiInput(project, createDefaultChoice(job.editId)) : undefined;
    return {
      ...migrateRequest(job, input),
      status: 'running',
      startedAt: job.startedAt,
      revision: isCurrent && !job.isCancelRequested ? getHistoryRevision(project) : null,
    };
  });
}

/** Replays the record's ops, so that every step of its history shows the same picture. */
export function migrateProjectV1(record: ProjectV1): Project {
  const {unappliedOps, ...fields} = record;
  const baseState = migrateBaseState(record);
  const unedited: Project = {
    ...fields,
    schemaVersion: 2,
    // Version 1 ordered and dated a saved project by `createdAt`.
    savedAt: record.savedAt && record.createdAt,
    // Version 1 printed `createdAt` in the phone's time zone.
    capturedAt: formatWallClockTime(new Date(record.createdAt)),
    sourceSize: computeSourceSize(record.baseState),
    isSourceDownscaled: false,
    baseState,
    ops: [],
    redo: [],
    savedVersion: null,
    aiResults: baseState.resultPath ? [migrateMergedResult(record)] : [],
    pendingJobs: [],
    gallerySavedAt: null,
    namedPresets: [],
    queuedEdit: null,
    jobFailure: null,
  };
  const applied = appendOps(unedited, record.ops, record);
  const redone = appendOps(applied, [...record.redo].reverse(), record);
  const project: Project = {
    ...applied,
    redo: redone.ops.slice(applied.ops.length).reverse(),
    // In version 1 a saved project showed its working version.
    savedVersion: record.savedAt ? {baseState: applied.baseState, ops: applied.ops} : null,
    aiResults: [...redone.aiResults, ...unappliedOps.map(op => migrateResult(op))],
  };
  return {...project, pendingJobs: migratePendingJobs(project, record)};
}
