import {onlineManager} from '@tanstack/react-query';
import {shallow} from 'zustand/shallow';
import type {Unsubscribe} from '../../services/system';
import {listItemIds} from '../../store/batchStore';
import type {ProjectEntry} from '../../store/ProjectStore';
import type {AppContext} from '../AppContext';
import {logError} from '../logError';
import {getBatch} from './batchState';
import {cleanUpDiscardedProjects, removeItems} from './closeBatch';
import {runBatch} from './runBatch';

/**
 * Runs the queued items, completes those whose result arrived after they had failed or been
 * cancelled, and removes those whose project the user has deleted.
 */
export async function resumeBatch(context: AppContext): Promise<void> {
  const {projects} = context.stores;
  const getEntry = (projectId: string): ProjectEntry => projects.getEntry(projectId).getState();
  const stoppedIds = listItemIds(getBatch(context), ['failed', 'cancelled']);
  await projects.loadProjects(stoppedIds);
  const recoveredIds = stoppedIds.filter(id => getEntry(id).project?.aestheticId);
  const idleIds = listItemIds(getBatch(context), ['imported', 'succeeded', 'failed', 'cancelled']);
  const deletedIds = idleIds.filter(id => getEntry(id).status === 'deleted');
  await Promise.all([
    removeItems(context, deletedIds),
    cleanUpDiscardedProjects(context),
    runBatch(context, recoveredIds),
  ]);
}

/** Resumes the batch now, on reconnection, and whenever a job ends or a project is deleted. */
export function startBatchSync(context: AppContext): Unsubscribe {
  // The next event repeats whatever this attempt could not do.
  const attemptResume = (): Promise<void> =>
    resumeBatch(context).catch(error => logError(context, error));
  const subscriptions = [
    onlineManager.subscribe(attemptResume),
    context.stores.projects.index.subscribe((index, previousIndex) => {
      if (!shallow(index, previousIndex)) {
        attemptResume();
      }
    }),
  ];
  attemptResume();
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
