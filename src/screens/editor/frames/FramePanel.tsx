import {type ReactNode, useState} from 'react';
import {
  BORDER_IDS,
  EFFECT_IDS,
  type EffectId,
  FRAME_IDS,
  FRAME_NAMES,
  type FrameId,
} from '../../../catalog/frames';
import {Icon} from '../../../components/Icon';
import {Tile} from '../../../components/Tile';
import {TileStrip, TileStripHeading} from '../../../components/TileStrip';
import {computeCroppedSize} from '../../../project/crop';
import {applyCropRatio} from '../../../project/cropEditing';
import {NO_CROP} from '../../../project/cropParams';
import {
  type BorderChoice,
  createFrame,
  listFrameIds,
  toggleEffect,
} from '../../../project/frameParams';
import {TileImage} from '../dock/TileImage';
import {useEditTiles} from '../dock/useTiles';
import type {EditSession} from '../useEditSession';

interface FramePanelProps {
  session: EditSession;
}

/** Returns each frame on the photo. An effect's tile is square, so that its corners show. */
function useFrameTiles(session: EditSession): (frameId: FrameId) => string | undefined {
  const {base, crop, filter, adjust} = session.edits;
  const squareCrop = applyCropRatio(NO_CROP, '1:1', computeCroppedSize(crop, base.size));
  const tileUris = useEditTiles(session, [
    ...BORDER_IDS.map(borderId => ({frame: createFrame(borderId), filter, adjust})),
    ...EFFECT_IDS.map(effectId => ({
      frame: createFrame(effectId),
      filter,
      adjust,
      crop: squareCrop,
    })),
  ]);
  return frameId => tileUris[FRAME_IDS.indexOf(frameId)];
}

export function FramePanel({session}: FramePanelProps): ReactNode {
  const {frame} = session.edits;
  const getTileUri = useFrameTiles(session);
  // Several tiles can be selected, so the strip follows the one that was tapped last.
  const [centeredId, setCenteredId] = useState<FrameId | 'none'>(listFrameIds(frame)[0] ?? 'none');

  function selectBorder(borderId: BorderChoice): void {
    setCenteredId(borderId);
    session.commitEdit({kind: 'frame', params: {borderId}});
  }

  function selectEffect(effectId: EffectId): void {
    setCenteredId(effectId);
    session.commitEdit({kind: 'frame', params: {effects: toggleEffect(frame.effects, effectId)}});
  }

  return (
    <TileStrip selectedIndex={['none', ...FRAME_IDS].indexOf(centeredId)}>
      <TileStripHeading title="Borders" />
      <Tile
        label="None"
        isSelected={frame.borderId === 'none'}
        onPress={() => selectBorder('none')}
      >
        <Icon name="ban-outline" size={24} />
      </Tile>
      {BORDER_IDS.map(borderId => (
        <Tile
          key={borderId}
          label={FRAME_NAMES[borderId]}
          isSelected={borderId === frame.borderId}
          onPress={() => selectBorder(borderId)}
        >
          <TileImage uri={getTileUri(borderId)} isInset />
        </Tile>
      ))}
      <TileStripHeading title="Effects" />
      {EFFECT_IDS.map(effectId => (
        <Tile
          key={effectId}
          label={FRAME_NAMES[effectId]}
          isSelected={frame.effects.some(effect => effect.effectId === effectId)}
          onPress={() => selectEffect(effectId)}
        >
          <TileImage uri={getTileUri(effectId)} />
        </Tile>
      ))}
    </TileStrip>
  );
}
