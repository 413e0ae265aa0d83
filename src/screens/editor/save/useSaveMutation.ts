import type {UseMutationResult} from '@tanstack/react-query';
import {useWorkflow} from '../../../hooks/useWorkflow';
import {
  type SavePhase,
  saveProject,
  type SaveResult,
} from '../../../workflows/projects/saveProject';

/** Saves the project. Its haptic depends on whether the gallery accepted the image. */
export function useSaveMutation(
  projectId: string,
  onPhaseChange?: (phase: SavePhase) => void,
): UseMutationResult<SaveResult, Error, void> {
  return useWorkflow(async context => {
    const result = await saveProject(context, projectId, onPhaseChange);
    context.services.haptics.playEffect(result.galleryError ? 'error' : 'success');
    return result;
  });
}
