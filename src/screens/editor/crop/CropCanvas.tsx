import {Canvas, Picture, type SkImage} from '@shopify/react-native-skia';
import {type ReactNode, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {useDerivedValue} from 'react-native-reanimated';
import {useLayoutSize} from '../../../hooks/useLayoutSize';
import {useStableValue} from '../../../hooks/useStableValue';
import {computeCroppedSize} from '../../../project/crop';
import {moveCrop, scaleCrop} from '../../../project/cropDragging';
import {type Crop, NO_CROP} from '../../../project/cropParams';
import type {Point, Size} from '../../../project/geometry';
import {createCropOnlyEdits, type VisibleEdits} from '../../../project/visibleEdits';
import {useAppContext} from '../../../providers/AppContextProvider';
import {drawCropOverlay} from '../../../renderer/drawCropOverlay';
import {drawUncroppedScene} from '../../../renderer/drawUncroppedScene';
import {recordPicture} from '../../../renderer/recordPicture';
import {createScene, type Scene} from '../../../renderer/scene';
import {formatPixelSize} from '../../../text/formatting';
import {PIXEL_RATIO} from '../canvas/canvasLayout';
import {computeCropLimits, useCropGestures} from './useCropGestures';
import type {LiveCrop} from './useLiveCrop';

/** An accessibility action moves the crop by this fraction of its size, or scales it by as much. */
const ACTION_STEP = 0.1;

const STEP_BY_ACTION_LABEL: Record<string, Point & {scale: number}> = {
  'Move left': {x: -1, y: 0, scale: 0},
  'Move right': {x: 1, y: 0, scale: 0},
  'Move up': {x: 0, y: -1, scale: 0},
  'Move down': {x: 0, y: 1, scale: 0},
  'Make larger': {x: 0, y: 0, scale: 1},
  'Make smaller': {x: 0, y: 0, scale: -1},
};

const ACTIONS = Object.keys(STEP_BY_ACTION_LABEL).map(label => ({name: label, label}));

/** The scene has no frame, so its date and its seed do not show. */
const SCENE_SOURCE = {capturedAt: '2000-01-01T00:00:00', randomSeed: 0};

interface CropCanvasProps {
  edits: Pick<VisibleEdits, 'base' | 'filter' | 'adjust' | 'stickers'>;
  /** `edits.base` at any resolution. */
  image: SkImage;
  /** Relative to `edits.base`. */
  crop: Crop;
  onChange: (crop: Crop) => void;
  /** Shares the gesture in progress with other controls. */
  liveCrop: LiveCrop;
}

/** Returns the whole base in the orientation of `crop`, with the stickers that are on it. */
function useUncroppedScene({edits, image, crop}: CropCanvasProps): Scene {
  const {renderResources} = useAppContext();
  const {quarterTurnCount, isFlipped} = crop;
  const uncroppedEdits = useStableValue({
    ...createCropOnlyEdits(edits.base.size, {...NO_CROP, quarterTurnCount, isFlipped}),
    base: edits.base,
    filter: edits.filter,
    adjust: edits.adjust,
    stickers: edits.stickers.filter(sticker => sticker.anchor === 'photo'),
  });
  return useMemo(
    () => createScene(uncroppedEdits, image, SCENE_SOURCE, renderResources),
    [uncroppedEdits, image, renderResources],
  );
}

function MeasuredCropCanvas(props: CropCanvasProps & {viewSize: Size}): ReactNode {
  const {edits, crop, onChange, viewSize} = props;
  const imageSize = edits.base.size;
  const {crop: liveCrop, fineGridOpacity} = props.liveCrop;
  const scene = useUncroppedScene(props);
  const {gesture, view} = useCropGestures({liveCrop, imageSize, viewSize, onChange});
  const picture = useDerivedValue(() => {
    const currentView = view.get();
    const {straightenDegrees} = liveCrop.get();
    const gridOpacity = fineGridOpacity.get();
    return recordPicture(viewSize, canvas => {
      drawUncroppedScene(canvas, scene, currentView, straightenDegrees, PIXEL_RATIO);
      drawCropOverlay(canvas, currentView.cropRect, gridOpacity);
    });
  });
  const croppedSize = computeCroppedSize(crop, imageSize);

  function performAction(label: string): void {
    const step = STEP_BY_ACTION_LABEL[label];
    if (step) {
      const delta = {
        x: step.x * ACTION_STEP * croppedSize.width,
        y: step.y * ACTION_STEP * croppedSize.height,
      };
      const limits = computeCropLimits(imageSize, view.get().pointsPerPixel);
      onChange(scaleCrop(moveCrop(crop, delta, imageSize), 1 + step.scale * ACTION_STEP, limits));
    }
  }

  return (
    <>
      <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
        <Picture picture={picture} />
      </Canvas>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={`Crop area, ${formatPixelSize(croppedSize)}`}
          accessibilityActions={ACTIONS}
          onAccessibilityAction={({nativeEvent}) => performAction(nativeEvent.actionName)}
          style={styles.fill}
        />
      </GestureDetector>
    </>
  );
}

/** Fills its parent with the photo, zoomed to `crop`, which the user resizes and moves. */
export function CropCanvas(props: CropCanvasProps): ReactNode {
  const [viewSize, handleLayout] = useLayoutSize();
  return (
    <View testID="crop-area" onLayout={handleLayout} style={styles.fill}>
      {viewSize && <MeasuredCropCanvas {...props} viewSize={viewSize} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
