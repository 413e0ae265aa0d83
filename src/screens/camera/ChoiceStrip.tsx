import {useQuery} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {Image, StyleSheet} from 'react-native';
import {AESTHETIC_COST, AESTHETICS} from '../../catalog/aesthetics';
import {AESTHETIC_IDS} from '../../catalog/aiEditIds';
import {Icon} from '../../components/Icon';
import {Tile} from '../../components/Tile';
import {TileBadge} from '../../components/TileBadge';
import {TileStrip, TileStripHeading} from '../../components/TileStrip';
import {useSavedPresets} from '../../hooks/useSavedPresets';
import {
  type CameraChoice,
  createAestheticChoice,
  createSavedPresetChoice,
  EMPTY_CHOICE,
  FILTER_CHOICES,
  listCameraChoices,
} from '../../project/cameraChoices';
import {useAppContext} from '../../providers/AppContextProvider';
import {formatCount} from '../../text/formatting';
import {renderFilterSamples} from '../../workflows/images/renderFilterSamples';
import {TileImage} from '../editor/dock/TileImage';

interface ChoiceStripProps {
  selectedId: string;
  onSelect: (choiceId: string) => void;
}

/** The aesthetics, the saved presets and the filters. */
export function ChoiceStrip({selectedId, onSelect}: ChoiceStripProps): ReactNode {
  const context = useAppContext();
  const savedPresets = useSavedPresets();
  const {data: sampleUris = []} = useQuery({
    queryKey: ['filterSamples'],
    queryFn: () => renderFilterSamples(context),
    staleTime: 'static',
  });

  function renderTile({id, label, preset}: CameraChoice, picture: ReactNode): ReactNode {
    const isPaid = preset.aestheticId !== null;
    return (
      <Tile
        key={id}
        label={label}
        accessibilityLabel={isPaid ? `${label}, ${formatCount(AESTHETIC_COST, 'credit')}` : label}
        isSelected={id === selectedId}
        onPress={() => onSelect(id)}
      >
        {picture}
        {isPaid && <TileBadge label={String(AESTHETIC_COST)} icon="sparkles" />}
      </Tile>
    );
  }

  return (
    <TileStrip
      selectedIndex={listCameraChoices(savedPresets).findIndex(({id}) => id === selectedId)}
    >
      {renderTile(EMPTY_CHOICE, <Icon name="ban-outline" size={26} color="textSecondary" />)}
      {AESTHETIC_IDS.map(aestheticId =>
        renderTile(
          createAestheticChoice(aestheticId),
          <Image source={AESTHETICS[aestheticId].previewAsset} style={styles.preview} />,
        ),
      )}
      {savedPresets.length > 0 && <TileStripHeading title="My looks" />}
      {savedPresets.map(savedPreset =>
        renderTile(
          createSavedPresetChoice(savedPreset),
          <TileImage uri={context.services.fileStorage.getUri(savedPreset.thumbnailPath)} />,
        ),
      )}
      <TileStripHeading title="Free" />
      {FILTER_CHOICES.map((choice, index) =>
        renderTile(choice, <TileImage uri={sampleUris[index]} />),
      )}
    </TileStrip>
  );
}

const styles = StyleSheet.create({
  preview: {width: '100%', height: '100%'},
});
