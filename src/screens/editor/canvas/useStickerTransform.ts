import {
  type DerivedValue,
  type SharedValue,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {constrainSticker, hasEnteredSnap} from '../../../project/sticker';
import type {StickerParams} from '../../../project/stickerParams';
import {useAppContext} from '../../../providers/AppContextProvider';
import type {EditSession} from '../useEditSession';

/** One transform of one sticker, from touch to op. Its functions are worklets. */
export interface StickerTransform {
  selectedSticker: DerivedValue<StickerParams | undefined>;
  /** Where the fingers have put the sticker, before limits and snapping. Null between transforms. */
  draggedSticker: SharedValue<StickerParams | null>;
  beginTransform: (sticker: StickerParams) => void;
  updateTransform: (sticker: StickerParams) => void;
  endTransform: () => void;
}

export function useStickerTransform({
  liveEdits,
  selectedStickerId,
  commitEdit,
}: EditSession): StickerTransform {
  const {playEffect} = useAppContext().services.haptics;
  const draggedSticker = useSharedValue<StickerParams | null>(null);
  const selectedSticker = useDerivedValue(() => {
    const instanceId = selectedStickerId.get();
    return liveEdits.get().stickers.find(sticker => sticker.instanceId === instanceId);
  });

  const beginTransform = (sticker: StickerParams): void => {
    'worklet';
    selectedStickerId.set(sticker.instanceId);
    draggedSticker.set(sticker);
  };

  const updateTransform = (sticker: StickerParams): void => {
    'worklet';
    draggedSticker.set(sticker);
    const constrained = constrainSticker(sticker);
    const stickers = [...liveEdits.get().stickers];
    const index = stickers.findIndex(other => other.instanceId === sticker.instanceId);
    const previous = stickers[index];
    if (!previous) {
      return;
    }
    if (hasEnteredSnap(previous, constrained)) {
      scheduleOnRN(playEffect, 'selection');
    }
    stickers[index] = constrained;
    liveEdits.set({...liveEdits.get(), stickers});
  };

  const endTransform = (): void => {
    'worklet';
    const instanceId = draggedSticker.get()?.instanceId;
    const sticker = liveEdits.get().stickers.find(other => other.instanceId === instanceId);
    draggedSticker.set(null);
    if (sticker) {
      scheduleOnRN(commitEdit, {kind: 'sticker', params: {...sticker, action: 'transform'}});
    }
  };

  return {selectedSticker, draggedSticker, beginTransform, updateTransform, endTransform};
}
