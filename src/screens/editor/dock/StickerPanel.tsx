import type {ReactNode} from 'react';
import {STICKER_IDS, STICKER_NAMES, type StickerId} from '../../../catalog/stickers';
import {Tile} from '../../../components/Tile';
import {TileStrip} from '../../../components/TileStrip';
import {createSticker} from '../../../project/createSticker';
import {MAX_STICKER_COUNT} from '../../../project/sticker';
import {useAppContext} from '../../../providers/AppContextProvider';
import {computeStickerLayout} from '../../../renderer/stickers/computeStickerLayout';
import {showToast} from '../../../workflows/toasts';
import type {EditSession} from '../useEditSession';
import {TileImage} from './TileImage';
import {useStickerTiles} from './useTiles';

interface StickerPanelProps {
  session: EditSession;
}

export function StickerPanel({
  session: {edits, selectedStickerId, commitEdit},
}: StickerPanelProps): ReactNode {
  const context = useAppContext();
  const tileUris = useStickerTiles();

  function addSticker(stickerId: StickerId): void {
    if (edits.stickers.length >= MAX_STICKER_COUNT) {
      showToast(context, {
        tone: 'info',
        title: `A photo holds up to ${MAX_STICKER_COUNT} stickers`,
        detail: 'Remove one to add another.',
      });
      return;
    }
    const sticker = createSticker(stickerId, edits.stickers, computeStickerLayout(edits));
    commitEdit({kind: 'sticker', params: {...sticker, action: 'add'}});
    selectedStickerId.set(sticker.instanceId);
  }

  return (
    <TileStrip>
      {STICKER_IDS.map((stickerId, index) => (
        <Tile
          key={stickerId}
          label={STICKER_NAMES[stickerId]}
          onPress={() => addSticker(stickerId)}
        >
          <TileImage uri={tileUris[index]} isInset />
        </Tile>
      ))}
    </TileStrip>
  );
}
