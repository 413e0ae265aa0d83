import type {ReactNode} from 'react';
import {FRAME_IDS, FRAME_NAMES} from '../../../catalog/frames';
import {Icon} from '../../../components/Icon';
import {Tile} from '../../../components/Tile';
import {TileStrip} from '../../../components/TileStrip';
import type {FrameChoice} from '../../../project/frameParams';
import type {EditSession} from '../useEditSession';
import {TileImage} from './TileImage';
import {useEditTiles} from './useTiles';

interface FramePanelProps {
  session: EditSession;
}

export function FramePanel({session}: FramePanelProps): ReactNode {
  const {filter, adjust} = session.edits;
  const tileUris = useEditTiles(
    session,
    FRAME_IDS.map(frameId => ({frameId, filter, adjust})),
  );
  const selectedId = session.edits.frameId;
  const selectFrame = (frameId: FrameChoice): void =>
    session.commitEdit({kind: 'frame', params: {frameId}});
  return (
    <TileStrip selectedIndex={['none', ...FRAME_IDS].indexOf(selectedId)}>
      <Tile label="None" isSelected={selectedId === 'none'} onPress={() => selectFrame('none')}>
        <Icon name="ban-outline" size={24} />
      </Tile>
      {FRAME_IDS.map((frameId, index) => (
        <Tile
          key={frameId}
          label={FRAME_NAMES[frameId]}
          isSelected={frameId === selectedId}
          onPress={() => selectFrame(frameId)}
        >
          <TileImage uri={tileUris[index]} isInset />
        </Tile>
      ))}
    </TileStrip>
  );
}
