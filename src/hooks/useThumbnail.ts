import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import type {Size} from '../project/geometry';
import {getSavedEdits} from '../project/project';
import {useAppContext} from '../providers/AppContextProvider';
import {computeSceneSize} from '../renderer/scene';
import {DeviceError} from '../services/DeviceError';
import type {ProjectEntry} from '../store/ProjectStore';
import {prepareThumbnail} from '../workflows/images/prepareThumbnail';

/** A `failed` thumbnail belongs to a project that still opens. A `damaged` project does not open. */
export type Thumbnail =
  | {status: 'loading' | 'failed'}
  | {status: 'damaged'; error: DeviceError}
  | {status: 'ready'; uri: string; size: Size};

/** Keeps the project's thumbnail current while the screen is focused. */
export function useThumbnail(projectId: string, {status, project}: ProjectEntry): Thumbnail {
  const context = useAppContext();
  const isFocused = useIsFocused();
  const {error} = useQuery({
    queryKey: ['thumbnail', projectId, project?.savedAt ?? project?.updatedAt],
    queryFn: () => prepareThumbnail(context, projectId).then(() => null),
    enabled: isFocused && status === 'ready',
    gcTime: 0,
  });

  if (status === 'unreadable') {
    const message = `project ${projectId} has status ${status}`;
    return {status: 'damaged', error: new DeviceError('project_unreadable', message)};
  }
  if (error instanceof DeviceError && error.code === 'file_missing') {
    return {status: 'damaged', error};
  }
  // Until the first render, `thumbnailUri` names the preview, which is too large for a list.
  if (!project || project.thumbnailUri === project.previewUri) {
    return {status: error || status === 'deleted' ? 'failed' : 'loading'};
  }
  return {
    status: 'ready',
    uri: context.services.fileStorage.getUri(project.thumbnailUri),
    size: computeSceneSize(getSavedEdits(project)),
  };
}
