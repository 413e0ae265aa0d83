import {skipToken, useQuery} from '@tanstack/react-query';
import type {Batch} from '../project/batch';
import {useAppContext} from '../providers/AppContextProvider';
import {createDataUri} from '../workflows/images/imageFiles';
import {renderPresetPreview} from '../workflows/presets/renderPresetPreview';
import type {Thumbnail} from './useThumbnail';
/** Returns a picture of the batch's preset: on its source, or else on its first imported photo. */
export function useBatchThumbnail({preset, sourceProjectId, items}: Batch): Thumbnail {
  const context = useAppContext();
  const projectId =
    sourceProjectId ??
    items.find(({status}) => status !== 'importing' && status !== 'rejected')?.projectId;
  const {data, isError} = useQuery({
    queryKey: ['batchThumbnail', projectId, preset],
    queryFn: projectId
      ? async () =>
          renderPresetPreview(context, await context.stores.projects.getProject(projectId), preset)
      : skipToken,
    staleTime: Infinity,
  });
  if (data) {
    const {base64, ...size} = data;
    return {status: 'ready', uri: createDataUri({format: 'jpeg'}, base64), size};
  }
  const isPending = projectId ? !isError : items.some(item => item.status === 'importing');
  return {status: isPending ? 'loading' : 'failed'};
}
