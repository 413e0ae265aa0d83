import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AESTHETIC_IDS, type AiEditId, RETOUCH_IDS} from '../../../catalog/aiEditIds';
import {getAiEdit} from '../../../catalog/aiEdits';
import {RETOUCHES, type RetouchGroup} from '../../../catalog/retouches';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {Tile} from '../../../components/Tile';
import {TileStrip} from '../../../components/TileStrip';
import {formatCount} from '../../../text/formatting';
import {FIXED_COLORS} from '../../../theme/colors';
import {RADIUS} from '../../../theme/layout';
import {MAX_CONTROL_FONT_SCALE} from '../../../theme/typography';
import {TileImage} from '../dock/TileImage';
import {useAestheticTiles} from '../dock/useTiles';
import type {EditSession} from '../useEditSession';
import type {AiEdits} from './useAiEdits';

interface AiTileProps extends PropsWithChildren {
  editId: AiEditId;
  aiEdits: AiEdits;
  isSelected: boolean;
}

function AiTile({editId, aiEdits, isSelected, children}: AiTileProps): ReactNode {
  const {name, cost} = getAiEdit(editId);
  return (
    <Tile
      label={name}
      accessibilityLabel={`${name}, ${formatCount(cost, 'credit')}`}
      isSelected={isSelected}
      onPress={() => aiEdits.applyEdit(editId)}
      longPressAction={{
        label: 'Describe without applying',
        onPress: () => aiEdits.queueEdit(editId),
      }}
    >
      {children}
      <View style={styles.costBadge}>
        <Icon name="sparkles" size={10} color="overlayCreditIcon" />
        <AppText variant="label" color="overlayText" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {cost}
        </AppText>
      </View>
    </Tile>
  );
}

interface AestheticPanelProps {
  session: EditSession;
  aiEdits: AiEdits;
}

export function AestheticPanel({session, aiEdits}: AestheticPanelProps): ReactNode {
  const tileUris = useAestheticTiles(session);
  const selectedId = aiEdits.queuedEditId ?? session.state.aestheticId;
  return (
    <TileStrip selectedIndex={AESTHETIC_IDS.findIndex(editId => editId === selectedId)}>
      {AESTHETIC_IDS.map((editId, index) => (
        <AiTile key={editId} editId={editId} aiEdits={aiEdits} isSelected={editId === selectedId}>
          <TileImage uri={tileUris[index]} />
        </AiTile>
      ))}
    </TileStrip>
  );
}

interface RetouchPanelProps {
  group: RetouchGroup;
  aiEdits: AiEdits;
}

export function RetouchPanel({group, aiEdits}: RetouchPanelProps): ReactNode {
  const editIds = RETOUCH_IDS.filter(editId => RETOUCHES[editId].group === group);
  return (
    <TileStrip selectedIndex={editIds.findIndex(editId => editId === aiEdits.queuedEditId)}>
      {editIds.map(editId => (
        <AiTile
          key={editId}
          editId={editId}
          aiEdits={aiEdits}
          isSelected={editId === aiEdits.queuedEditId}
        >
          <Icon name={RETOUCHES[editId].icon} size={26} />
        </AiTile>
      ))}
    </TileStrip>
  );
}

const styles = StyleSheet.create({
  costBadge: {
    position: 'absolute',
    right: 4,
    bottom: 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.overlayFill,
  },
});
