import type {AppContext} from '../AppContext';
import {logError} from '../logError';

export interface ProjectFailure {
  projectId: string;
  error: unknown;
}

/** Receives the index of the project that is about to be processed. */
export type ProgressListener = (index: number) => void;

/** Runs `task` for one project at a time. A failure affects only its project. Never rejects. */
export async function processProjects<Result>(
  context: AppContext,
  projectIds: string[],
  task: (projectId: string) => Promise<Result>,
  onProgress?: ProgressListener,
): Promise<{results: Result[]; failures: ProjectFailure[]}> {
  const results: Result[] = [];
  const failures: ProjectFailure[] = [];
  for (const [index, projectId] of projectIds.entries()) {
    onProgress?.(index);
    try {
      results.push(await task(projectId));
    } catch (error) {
      logError(context, error);
      failures.push({projectId, error});
    }
  }
  return {results, failures};
}
