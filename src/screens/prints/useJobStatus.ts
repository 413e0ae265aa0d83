import {useStore} from 'zustand';
import type {Project} from '../../project/project';
import {useAppContext} from '../../providers/AppContextProvider';
import {findForegroundRun} from '../../store/aiJobStore';
import {getJobStatus, type JobStatus} from '../../text/projectStatus';

/** `project` is undefined while its record loads. */
export function useJobStatus(project: Project | undefined): JobStatus | null {
  const {aiJobs} = useAppContext().stores;
  const run = useStore(aiJobs, state => project && findForegroundRun(state, project.id));
  return project ? getJobStatus(project, run) : null;
}
