import {skipToken, useQuery} from '@tanstack/react-query';
import {isAestheticId} from '../../catalog/aiEditIds';
import type {AiEditChoice} from '../../catalog/aiEdits';
import {selectAiInput} from '../../project/aiInput';
import type {Project} from '../../project/project';
import {useAppContext} from '../../providers/AppContextProvider';
import {type Approximation, renderApproximation} from '../../workflows/images/renderApproximation';

const CACHE_DURATION_MS = 10_000;

/**
 * Renders the on-device approximation of `edit` on the image that it would send. Returns undefined
 * meanwhile, and for an edit that is no aesthetic.
 */
export function useApproximation(
  project: Project | undefined,
  edit: AiEditChoice | null,
): Approximation | undefined {
  const context = useAppContext();
  const aestheticId = edit && isAestheticId(edit.editId) && edit.editId;
  const input = project && aestheticId && selectAiInput(project, edit);
  return useQuery({
    queryKey: ['approximation', input],
    queryFn: input ? () => renderApproximation(context, project, input, aestheticId) : skipToken,
    staleTime: 'static',
    gcTime: CACHE_DURATION_MS,
  }).data;
}
