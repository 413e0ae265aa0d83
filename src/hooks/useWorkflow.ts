import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useAppContext} from '../providers/AppContextProvider';
import type {AppContext} from '../workflows/AppContext';
import {createErrorToast, dismissErrorToast, showToast} from '../workflows/toasts';

/** Wraps a workflow in a mutation whose failure shows as a toast. */
export function useWorkflow<Result, Input = void>(
  workflow: (context: AppContext, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const context = useAppContext();
  return useMutation({
    mutationFn: (input: Input) => workflow(context, input),
    onMutate: () => dismissErrorToast(context),
    onError: error => showToast(context, createErrorToast(context, error)),
  });
}
