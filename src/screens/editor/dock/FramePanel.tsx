import type {ReactNode} from 'react';
import {FRAME_IDS, FRAME_NAMES, type FrameId} from '../../../catalog/frames';
import {Icon} from '../../../components/Icon';
import {Tile} from '../../../components/Tile';
import {TileStrip} from '../../../components/TileStrip';
import {createFrame, listFrameIds} from '../../../project/frameParams';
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
    FRAME_IDS.map(frameId => ({frame: createFrame(frameId), filter, adjust})),
  );
  const [selectedId = 'none'] = listFrameIds(session.edits.frame);
  const selectFrame = (frameId: FrameId | 'none'): void =>
    session.commitEdit({kind: 'frame', params: createFrame(frameId)});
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
