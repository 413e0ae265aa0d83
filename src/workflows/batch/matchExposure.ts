import {type Batch, listItemIds} from '../../project/batch';
import type {Crop} from '../../project/cropParams';
import {getWorkingEdits, type Project} from '../../project/project';
import {computeMatchedExposure, computeMedian} from '../../renderer/color/exposureMatch';
import type {AppContext} from '../AppContext';
import {measureBrightness} from '../images/measureBrightness';
import {commitEdit} from '../projects/editProject';
import {getBatch, getBatchItemStatus, updateBatch} from './batchState';

/** The reference is the source, or the median item of a batch without one. */
async function computeMatchedExposures(
  context: AppContext,
  batch: Batch,
  projects: Project[],
): Promise<number[]> {
  const levels = await Promise.all(projects.map(project => measureBrightness(context, project)));
  const referenceLevel = batch.sourceProjectId
    ? await measureBrightness(
        context,
        await context.stores.projects.getProject(batch.sourceProjectId),
      )
    : computeMedian(levels);
  return levels.map(level =>
    computeMatchedExposure(level, referenceLevel, batch.preset.adjust.exposure),
  );
}

/** "Even out light". Sets the Exposure of each item in review: the matched one, or else the preset's. */
export async function matchExposure(
  context: AppContext,
  isExposureMatched: boolean,
): Promise<void> {
  const batch = getBatch(context);
  if (!batch) {
    return;
  }
  const projects = await Promise.all(
    listItemIds(batch, ['imported']).map(id => context.stores.projects.getProject(id)),
  );
  const exposures = isExposureMatched
    ? await computeMatchedExposures(context, batch, projects)
    : [];
  for (const [index, project] of projects.entries()) {
    // The user may have removed the item during the measurement.
    if (getBatchItemStatus(context, project.id) === 'imported') {
      const exposure = exposures[index] ?? batch.preset.adjust.exposure;
      await commitEdit(context, project.id, {
        kind: 'adjust',
        params: {...getWorkingEdits(project).adjust, exposure},
      });
    }
  }
  await updateBatch(context, {isExposureMatched});
}

/** Changes the crop of an item in review, whose brightness is that of its crop. */
export async function reframeItem(
  context: AppContext,
  projectId: string,
  crop: Crop,
): Promise<void> {
  await commitEdit(context, projectId, {kind: 'crop', params: crop});
  if (getBatch(context)?.isExposureMatched) {
    await matchExposure(context, true);
  }
}
