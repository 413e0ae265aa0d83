import {
  type DerivedValue,
  type SharedValue,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import type {Point} from '../../../project/geometry';
import {constrainSticker, hasEnteredSnap} from '../../../project/sticker';
import {anchorSticker, listStickerCopies, type StickerLayout} from '../../../project/stickerLayout';
import type {StickerParams} from '../../../project/stickerParams';
import {useAppContext} from '../../../providers/AppContextProvider';
import type {EditSession} from '../useEditSession';

/**
 * One transform of one sticker, from touch to op. Its stickers are relative to the output, and its
 * functions are worklets.
 */
export interface StickerTransform {
  layout: StickerLayout;
  /** The copy of the selected sticker that the user touched last. */
  selectedSticker: DerivedValue<StickerParams | undefined>;
  /** Where the fingers have put the sticker, before limits and snapping. Null between transforms. */
  draggedSticker: SharedValue<StickerParams | null>;
  beginTransform: (sticker: StickerParams) => void;
  updateTransform: (sticker: StickerParams) => void;
  endTransform: () => void;
}

function findNearestSticker(stickers: StickerParams[], {x, y}: Point): StickerParams | undefined {
  'worklet';
  const distances = stickers.map(sticker => Math.hypot(sticker.x - x, sticker.y - y));
  return stickers[distances.indexOf(Math.min(...distances))];
}

export function useStickerTransform(
  {liveEdits, selectedStickerId, commitEdit}: EditSession,
  layout: StickerLayout,
): StickerTransform {
  const {playEffect} = useAppContext().services.haptics;
  const draggedSticker = useSharedValue<StickerParams | null>(null);
  // The latest transform's result, after limits and snapping.
  const touchedSticker = useSharedValue<StickerParams | null>(null);
  const startScale = useSharedValue(1);
  const selectedSticker = useDerivedValue(() => {
    const instanceId = selectedStickerId.get();
    const touched = touchedSticker.get();
    const selected = liveEdits.get().stickers.find(sticker => sticker.instanceId === instanceId);
    const copies = selected ? listStickerCopies(selected, layout).map(copy => copy.sticker) : [];
    return touched?.instanceId === instanceId ? findNearestSticker(copies, touched) : copies[0];
  });

  const beginTransform = (sticker: StickerParams): void => {
    'worklet';
    selectedStickerId.set(sticker.instanceId);
    draggedSticker.set(sticker);
    touchedSticker.set(sticker);
    startScale.set(sticker.scale);
  };

  const updateTransform = (sticker: StickerParams): void => {
    'worklet';
    const constrained = constrainSticker(sticker, startScale.get());
    if (hasEnteredSnap(touchedSticker.get() ?? constrained, constrained)) {
      scheduleOnRN(playEffect, 'selection');
    }
    draggedSticker.set(sticker);
    touchedSticker.set(constrained);
    const anchored = anchorSticker(constrained, layout);
    const stickers = liveEdits
      .get()
      .stickers.map(other => (other.instanceId === sticker.instanceId ? anchored : other));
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

  return {layout, selectedSticker, draggedSticker, beginTransform, updateTransform, endTransform};
}
