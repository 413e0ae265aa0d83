import isEqual from 'fast-deep-equal';
import type {ReactNode} from 'react';
import {AESTHETIC_COST} from '../../../catalog/aesthetics';
import {Tile} from '../../../components/Tile';
import {TileBadge} from '../../../components/TileBadge';
import {useSavedPresets} from '../../../hooks/useSavedPresets';
import {applyEditPreset, mergePresetEdits} from '../../../project/applyEditPreset';
import type {EditPreset} from '../../../project/editPreset';
import {useAppContext} from '../../../providers/AppContextProvider';
import type {SavedPreset} from '../../../store/savedPresetStore';
import {describeQueuedAesthetic} from '../../../text/presetText';
import {changeProject} from '../../../workflows/projects/editProject';
import {showToast} from '../../../workflows/toasts';
import type {EditSession} from '../useEditSession';
import {TileImage} from './TileImage';
import {useEditTiles} from './useTiles';

interface SavedPresetTiles {
  /** One `Tile` for each of "My looks". */
  tiles: ReactNode[];
  /** The index of the preset that the photo has, or -1. */
  selectedIndex: number;
}

function isApplied({project, edits}: EditSession, preset: EditPreset): boolean {
  const hasAesthetic = [null, project.aestheticId, project.queuedEdit?.editId].includes(
    preset.aestheticId,
  );
  return hasAesthetic && isEqual(mergePresetEdits(edits, preset), edits);
}

/** Returns elements and not a component, because a `TileStrip` measures its direct children. */
export function useSavedPresetTiles(session: EditSession): SavedPresetTiles {
  const context = useAppContext();
  const savedPresets = useSavedPresets();
  const tileUris = useEditTiles(
    session,
    savedPresets.map(({preset: {filter, adjust, frame}}) => ({filter, adjust, frame})),
  );
  const selectedIndex = savedPresets.findIndex(({preset}) => isApplied(session, preset));

  function applySavedPreset(savedPreset: SavedPreset): void {
    const {aestheticId} = savedPreset.preset;
    changeProject(context, session.project.id, project => applyEditPreset(project, savedPreset));
    if (aestheticId && aestheticId !== session.project.aestheticId) {
      showToast(context, {tone: 'info', ...describeQueuedAesthetic(aestheticId)});
    }
  }

  const tiles = savedPresets.map((savedPreset, index) => (
    <Tile
      key={savedPreset.id}
      label={savedPreset.name}
      accessibilityLabel={`My look ${savedPreset.name}`}
      isSelected={index === selectedIndex}
      onPress={() => applySavedPreset(savedPreset)}
    >
      <TileImage uri={tileUris[index]} isInset={savedPreset.preset.frame.borderId !== 'none'} />
      {savedPreset.preset.aestheticId && (
        <TileBadge icon="sparkles" label={String(AESTHETIC_COST)} />
      )}
    </Tile>
  ));
  return {tiles, selectedIndex};
}
