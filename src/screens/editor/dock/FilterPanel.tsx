import type {ReactNode} from 'react';
import {FILTER_IDS, FILTERS} from '../../../catalog/filters';
import {Tile} from '../../../components/Tile';
import {TileStrip, TileStripHeading} from '../../../components/TileStrip';
import {createFilter, NO_FILTER, selectFilter} from '../../../project/colorParams';
import type {EditSession} from '../useEditSession';
import {TileImage} from './TileImage';
import {useSavedPresetTiles} from './useSavedPresetTiles';
import {useEditTiles} from './useTiles';

const CHOICES = [NO_FILTER, ...FILTER_IDS.map(createFilter)];

interface FilterPanelProps {
  session: EditSession;
}

export function FilterPanel({session}: FilterPanelProps): ReactNode {
  const tileUris = useEditTiles(
    session,
    CHOICES.map(filter => ({filter})),
  );
  const selectedIndex = CHOICES.findIndex(
    ({filterId}) => filterId === session.edits.filter.filterId,
  );
  const presets = useSavedPresetTiles(session);
  const hasPresets = presets.tiles.length > 0;
  // With no filter chosen, the strip stays at its start, where the presets are.
  const filterTileIndex =
    hasPresets && selectedIndex === 0 ? -1 : presets.tiles.length + selectedIndex;
  return (
    <TileStrip selectedIndex={presets.selectedIndex >= 0 ? presets.selectedIndex : filterTileIndex}>
      {hasPresets && <TileStripHeading title="My looks" />}
      {presets.tiles}
      {hasPresets && <TileStripHeading title="Filters" />}
      {CHOICES.map((filter, index) => (
        <Tile
          key={filter.filterId}
          label={filter.filterId === 'none' ? 'None' : FILTERS[filter.filterId].name}
          isSelected={index === selectedIndex}
          onPress={() =>
            session.commitEdit({
              kind: 'filter',
              params: selectFilter(session.edits.filter, filter.filterId),
            })
          }
        >
          <TileImage uri={tileUris[index]} />
        </Tile>
      ))}
    </TileStrip>
  );
}
