import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {getErrorCode} from '../api/getErrorCode';
import type {Size} from '../project/geometry';
import {getSavedEdits} from '../project/project';
import {useAppContext} from '../providers/AppContextProvider';
import {computeSceneSize} from '../renderer/scene';
import type {ProjectEntry} from '../store/ProjectStore';
import {prepareThumbnail} from '../workflows/images/prepareThumbnail';

/** A `failed` thumbnail belongs to a project that still opens. An `unreadable` project does not open. */
export type Thumbnail =
  | {status: 'loading' | 'failed'}
  | {status: 'unreadable'; error: unknown}
  | {status: 'ready'; uri: string; size: Size};

/** Keeps the project's thumbnail current while the screen is focused. */
export function useThumbnail(projectId: string, entry: ProjectEntry): Thumbnail {
  const {status, project} = entry;
  const context = useAppContext();
  const isFocused = useIsFocused();
  const {error} = useQuery({
    queryKey: ['thumbnail', projectId, project?.savedAt ?? project?.updatedAt],
    queryFn: () => prepareThumbnail(context, projectId).then(() => null),
    enabled: isFocused && status === 'ready',
    gcTime: 0,
  });

  if (entry.status === 'unreadable') {
    return entry;
  }
  if (getErrorCode(error) === 'file_missing') {
    return {status: 'unreadable', error};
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
