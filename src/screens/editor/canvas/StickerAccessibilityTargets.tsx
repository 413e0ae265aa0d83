import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {STICKER_NAMES} from '../../../catalog/stickers';
import type {Rect} from '../../../project/geometry';
import {computeStickerRect, constrainSticker} from '../../../project/sticker';
import {anchorSticker, listStickerCopies, type StickerLayout} from '../../../project/stickerLayout';
import type {StickerParams} from '../../../project/stickerParams';
import type {EditSession} from '../useEditSession';
import {convertToPosition} from './canvasLayout';

const MOVE_STEP = 0.1;
const SCALE_STEP = 1.25;
const ROTATION_STEP_RADIANS = Math.PI / 8;

const TRANSFORM_BY_LABEL: Record<string, (sticker: StickerParams) => Partial<StickerParams>> = {
  'Move left': ({x}) => ({x: x - MOVE_STEP}),
  'Move right': ({x}) => ({x: x + MOVE_STEP}),
  'Move up': ({y}) => ({y: y - MOVE_STEP}),
  'Move down': ({y}) => ({y: y + MOVE_STEP}),
  'Make larger': ({scale}) => ({scale: scale * SCALE_STEP}),
  'Make smaller': ({scale}) => ({scale: scale / SCALE_STEP}),
  Rotate: ({rotation}) => ({rotation: rotation + ROTATION_STEP_RADIANS}),
};

const ACTIONS = [...Object.keys(TRANSFORM_BY_LABEL), 'Remove'].map(label => ({name: label, label}));

interface StickerAccessibilityTargetsProps {
  session: EditSession;
  layout: StickerLayout;
  unzoomedRect: Rect;
}

/** An invisible element over each sticker, whose actions replace the gestures for screen readers. */
export function StickerAccessibilityTargets({
  session: {edits, commitEdit},
  layout,
  unzoomedRect,
}: StickerAccessibilityTargetsProps): ReactNode {
  function performAction(shown: StickerParams, label: string): void {
    const changes = TRANSFORM_BY_LABEL[label]?.(shown);
    const sticker = anchorSticker(constrainSticker({...shown, ...changes}, shown.scale), layout);
    commitEdit({kind: 'sticker', params: {...sticker, action: changes ? 'transform' : 'remove'}});
  }

  const firstCopies = edits.stickers.flatMap(sticker =>
    listStickerCopies(sticker, layout).slice(0, 1),
  );
  return firstCopies.map(({sticker}) => (
    <View
      key={sticker.instanceId}
      accessible
      role="img"
      aria-label={`${STICKER_NAMES[sticker.stickerId]} sticker`}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({nativeEvent}) => performAction(sticker, nativeEvent.actionName)}
      style={[styles.target, convertToPosition(computeStickerRect(sticker, unzoomedRect))]}
    />
  ));
}

const styles = StyleSheet.create({
  target: {pointerEvents: 'none'},
});
