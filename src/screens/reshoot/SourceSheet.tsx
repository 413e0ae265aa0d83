import type {ReactNode} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {AESTHETIC_COST, AESTHETICS} from '../../catalog/aesthetics';
import type {AestheticId} from '../../catalog/aiEditIds';
import {FILTER_IDS} from '../../catalog/filters';
import {FRAME_IDS} from '../../catalog/frames';
import {STICKER_IDS} from '../../catalog/stickers';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {ListCard} from '../../components/Card';
import {CreditPill} from '../../components/CreditPill';
import {InstantPhotoStack} from '../../components/InstantPhotoStack';
import {ListRow} from '../../components/ListRow';
import {Sheet} from '../../components/Sheet';
import {useIsNarrowScreen} from '../../hooks/useIsNarrowScreen';
import {useIsShortScreen} from '../../hooks/useIsShortScreen';
import {ADJUST_KEYS} from '../../project/colorParams';
import type {SavedPreset} from '../../store/savedPresetStore';
import {formatCount} from '../../text/formatting';
import {describeSpending} from '../../text/presetText';
import {RADIUS, SPACING} from '../../theme/layout';
import {PresetHeading} from '../presets/PresetHeading';
import {SavedPresetImage} from '../presets/SavedPresetImage';

function AestheticCost(): ReactNode {
  return <CreditPill label={formatCount(AESTHETIC_COST, 'credit')} />;
}

function AestheticSummary({aestheticId}: {aestheticId: AestheticId}): ReactNode {
  const {name, mood, previewAsset} = AESTHETICS[aestheticId];
  // On a narrow screen the name needs the whole row, so the cost lies on the preview.
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <>
      <View style={styles.preview}>
        <Image source={previewAsset} style={styles.previewImage} />
        {isNarrowScreen && (
          <View style={styles.previewCost}>
            <AestheticCost />
          </View>
        )}
      </View>
      <View style={styles.row}>
        <View style={styles.fill}>
          <AppText variant="heading" role="heading">
            {name}
          </AppText>
          <AppText color="textSecondary">{mood}</AppText>
        </View>
        {!isNarrowScreen && <AestheticCost />}
      </View>
    </>
  );
}

function FreeToolsSummary(): ReactNode {
  const hasArtwork = !useIsShortScreen();
  return (
    <>
      {hasArtwork && (
        <View style={styles.artwork}>
          <InstantPhotoStack
            frontAsset={AESTHETICS['summer-instant'].previewAsset}
            leftAsset={AESTHETICS['35mm-golden-hour'].previewAsset}
            rightAsset={AESTHETICS['movie-still'].previewAsset}
          />
        </View>
      )}
      <View>
        <AppText variant="heading" role="heading">
          Free tools
        </AppText>
        <AppText color="textSecondary">Finish any photo, no credits needed</AppText>
      </View>
      <ListCard>
        <ListRow
          icon="color-filter"
          title={`${FILTER_IDS.length} filters and ${ADJUST_KEYS.length} sliders`}
        />
        <ListRow icon="film" title={`${FRAME_IDS.length} frames, from instant film to VHS`} />
        <ListRow icon="crop" title={`${STICKER_IDS.length} stickers, crop and rotate`} />
      </ListCard>
    </>
  );
}

function SavedPresetSummary({savedPreset}: {savedPreset: SavedPreset}): ReactNode {
  const {name, preset} = savedPreset;
  const {width, height} = useSafeAreaFrame();
  const heightFraction = useIsShortScreen() ? 0.24 : 0.34;
  return (
    <>
      <SavedPresetImage
        savedPreset={savedPreset}
        size={{width: width - 2 * SPACING.xl, height: height * heightFraction}}
      />
      <View style={styles.row}>
        <View style={styles.fill}>
          <PresetHeading title={name} preset={preset} />
        </View>
        {preset.aestheticId && <AestheticCost />}
      </View>
    </>
  );
}

/** What the photo starts with. Neither field is set for the free tools. */
export interface StartingPoint {
  aestheticId?: AestheticId;
  savedPreset?: SavedPreset;
}

function StartingPointSummary({aestheticId, savedPreset}: StartingPoint): ReactNode {
  if (savedPreset) {
    return <SavedPresetSummary savedPreset={savedPreset} />;
  }
  return aestheticId ? <AestheticSummary aestheticId={aestheticId} /> : <FreeToolsSummary />;
}

interface SourceSheetProps {
  /** Null while the sheet is closed. */
  startingPoint: StartingPoint | null;
  onChooseLibrary: () => void;
  onChooseCamera: () => void;
  onChooseBatch: (savedPreset: SavedPreset) => void;
  onClose: () => void;
}

export function SourceSheet({
  startingPoint,
  onChooseLibrary,
  onChooseCamera,
  onChooseBatch,
  onClose,
}: SourceSheetProps): ReactNode {
  const savedPreset = startingPoint?.savedPreset;
  return (
    <Sheet label="Choose a photo" isVisible={startingPoint !== null} onClose={onClose}>
      <StartingPointSummary {...startingPoint} />
      <View style={styles.row}>
        <Button label="Library" icon="images" onPress={onChooseLibrary} style={styles.fill} />
        <Button
          label="Camera"
          icon="camera"
          variant="secondary"
          onPress={onChooseCamera}
          style={styles.fill}
        />
      </View>
      {savedPreset && (
        <Button
          label="Use on a set of photos"
          icon="copy-outline"
          variant="secondary"
          onPress={() => onChooseBatch(savedPreset)}
        />
      )}
      <AppText variant="caption" color="textSecondary" align="center">
        {describeSpending(startingPoint?.aestheticId, savedPreset?.preset)}
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: {aspectRatio: 1.08, borderRadius: RADIUS.card, overflow: 'hidden'},
  // The faces are in the upper part of the 4:5 previews, so most of the crop is at the bottom.
  previewImage: {width: '100%', height: '135%', top: '-8%'},
  previewCost: {position: 'absolute', right: SPACING.sm, bottom: SPACING.sm},
  artwork: {alignItems: 'center', paddingTop: SPACING.sm},
  row: {flexDirection: 'row', alignItems: 'center', gap: 10, marginTop: SPACING.xs},
  fill: {flex: 1},
});
