import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {AESTHETIC_IDS} from '../../../catalog/aiEditIds';
import {createDefaultChoice} from '../../../catalog/aiEdits';
import {selectAiInput} from '../../../project/aiInput';
import type {VisibleEdits} from '../../../project/visibleEdits';
import {useAppContext} from '../../../providers/AppContextProvider';
import {
  renderAestheticTiles,
  renderEditTiles,
  renderStickerTiles,
} from '../../../workflows/images/renderPreviews';
import type {EditSession} from '../useEditSession';

const CACHE_DURATION_MS = 60_000;

/** Returns data URIs, or none while they render. `inputs` is everything that the tiles show. */
function useTiles(inputs: unknown[], renderTiles: () => Promise<string[]>): string[] {
  const {data = []} = useQuery({
    queryKey: ['tiles', ...inputs],
    queryFn: renderTiles,
    staleTime: 'static',
    gcTime: CACHE_DURATION_MS,
    placeholderData: keepPreviousData,
  });
  return data;
}

export function useEditTiles(
  {project, edits}: EditSession,
  variants: Partial<VisibleEdits>[],
): string[] {
  const context = useAppContext();
  return useTiles([edits.base.path, edits.crop, variants], async () =>
    variants.length > 0 ? renderEditTiles(context, project, variants) : [],
  );
}

export function useAestheticTiles({project}: EditSession): string[] {
  const context = useAppContext();
  // Every aesthetic starts from the same image.
  const input = selectAiInput(project, createDefaultChoice(AESTHETIC_IDS[0]));
  return useTiles(['aesthetics', input], () => renderAestheticTiles(context, project, input));
}

export function useStickerTiles(): string[] {
  const context = useAppContext();
  return useTiles(['stickers'], () => renderStickerTiles(context));
}
