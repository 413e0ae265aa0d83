import {Canvas, Picture, type SkImage} from '@shopify/react-native-skia';
import {type ReactNode, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {type SharedValue, useDerivedValue, useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {computeCroppedSize, convertToOrientedRect, rotateSize} from '../../../project/crop';
import {type CropHandle, dragCrop, findCropHandle} from '../../../project/cropEditing';
import {type Crop, NO_CROP} from '../../../project/cropParams';
import type {Point, Size} from '../../../project/geometry';
import {createCropOnlyEdits} from '../../../project/visibleEdits';
import {useAppContext} from '../../../providers/AppContextProvider';
import {drawCropOverlay} from '../../../renderer/drawCropOverlay';
import {recordPicture} from '../../../renderer/recordPicture';
import {recordScreenPicture} from '../../../renderer/recordScreenPicture';
import {createScene} from '../../../renderer/scene';
import {formatPixelSize} from '../../../text/formatting';
import {fitRectWithMargin, PIXEL_RATIO} from '../canvas/canvasLayout';
import type {EditSession} from '../useEditSession';

/** The largest distance from an edge at which a touch selects it. Also the margin of the image. */
const HANDLE_HIT_SLOP = 24;
const MIN_CROP_EDGE = 48;

const DRAG_BY_ACTION_LABEL: Record<string, {handle: CropHandle; delta: Point}> = {
  'Move left': {handle: {x: 0, y: 0}, delta: {x: -0.1, y: 0}},
  'Move right': {handle: {x: 0, y: 0}, delta: {x: 0.1, y: 0}},
  'Move up': {handle: {x: 0, y: 0}, delta: {x: 0, y: -0.1}},
  'Move down': {handle: {x: 0, y: 0}, delta: {x: 0, y: 0.1}},
  'Make larger': {handle: {x: 1, y: 1}, delta: {x: 0.1, y: 0.1}},
  'Make smaller': {handle: {x: 1, y: 1}, delta: {x: -0.1, y: -0.1}},
};

interface CropCanvasProps {
  session: EditSession;
  image: SkImage;
  viewSize: Size;
  crop: Crop;
  /** `crop` plus the drag in progress. */
  liveCrop: SharedValue<Crop>;
  onChange: (crop: Crop) => void;
}

/** Shows the whole base in the crop's orientation, under the draggable crop rect. */
export function CropCanvas({
  session: {project, edits},
  image,
  viewSize,
  crop,
  liveCrop,
  onChange,
}: CropCanvasProps): ReactNode {
  const {renderResources} = useAppContext();
  const {filter, adjust} = edits;
  const baseSize = edits.base.size;
  const {quarterTurnCount, isFlipped} = crop;
  const imageRect = useMemo(
    () => fitRectWithMargin(rotateSize(baseSize, quarterTurnCount), viewSize, HANDLE_HIT_SLOP),
    [baseSize, quarterTurnCount, viewSize],
  );
  const minSize = {
    width: MIN_CROP_EDGE / imageRect.width,
    height: MIN_CROP_EDGE / imageRect.height,
  };

  const imagePicture = useMemo(() => {
    const uncroppedState = createCropOnlyEdits(baseSize, {...NO_CROP, quarterTurnCount, isFlipped});
    const scene = createScene({...uncroppedState, filter, adjust}, image, project, renderResources);
    return recordScreenPicture(scene, imageRect, viewSize, PIXEL_RATIO);
  }, [
    baseSize,
    quarterTurnCount,
    isFlipped,
    filter,
    adjust,
    image,
    project,
    renderResources,
    imageRect,
    viewSize,
  ]);

  const cropRect = useDerivedValue(() => {
    const {x, y, w, h} = convertToOrientedRect(liveCrop.get().rect, {quarterTurnCount, isFlipped});
    const {width, height} = imageRect;
    return {
      x: imageRect.x + x * width,
      y: imageRect.y + y * height,
      width: w * width,
      height: h * height,
    };
  });
  const overlayPicture = useDerivedValue(() => {
    const rect = cropRect.get();
    return recordPicture(viewSize, canvas => drawCropOverlay(canvas, imageRect, rect));
  });

  const draggedHandle = useSharedValue<CropHandle | null>(null);
  const pan = usePanGesture({
    testID: 'crop-pan',
    minDistance: 0,
    maxPointers: 1,
    onBegin: ({x, y}) => draggedHandle.set(findCropHandle({x, y}, cropRect.get(), HANDLE_HIT_SLOP)),
    onUpdate: ({translationX, translationY}) => {
      const handle = draggedHandle.get();
      const delta = {x: translationX / imageRect.width, y: translationY / imageRect.height};
      if (handle) {
        liveCrop.set(dragCrop(crop, handle, delta, minSize));
      }
    },
    onDeactivate: () => scheduleOnRN(onChange, liveCrop.get()),
  });

  return (
    <>
      <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
        <Picture picture={imagePicture} />
        <Picture picture={overlayPicture} />
      </Canvas>
      <GestureDetector gesture={pan}>
        <View
          accessible
          role="img"
          aria-label={`Crop area, ${formatPixelSize(computeCroppedSize(crop, baseSize))}`}
          accessibilityActions={Object.keys(DRAG_BY_ACTION_LABEL).map(label => ({
            name: label,
            label,
          }))}
          onAccessibilityAction={({nativeEvent}) => {
            const drag = DRAG_BY_ACTION_LABEL[nativeEvent.actionName];
            if (drag) {
              onChange(dragCrop(crop, drag.handle, drag.delta, minSize));
            }
          }}
          style={styles.gestureArea}
        />
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  gestureArea: {flex: 1},
});
