import {type ReactNode, useEffect, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, useSimultaneousGestures} from 'react-native-gesture-handler';
import {useDerivedValue, useSharedValue} from 'react-native-reanimated';
import {Pulse} from '../../../components/Pulse';
import type {Size} from '../../../project/geometry';
import {createStickerLayout} from '../../../project/stickerLayout';
import {computeZoomedRect, NO_ZOOM} from '../../../project/zoom';
import type {EditSession} from '../useEditSession';
import {CanvasLabel} from './CanvasLabel';
import {computeUnzoomedRect, convertToPosition} from './canvasLayout';
import {SceneCanvas} from './SceneCanvas';
import {StickerAccessibilityTargets} from './StickerAccessibilityTargets';
import {StickerSelection} from './StickerSelection';
import type {Scenes} from './useScenes';
import {useStickerGestures} from './useStickerGestures';
import {useStickerTransform} from './useStickerTransform';
import {useViewingGestures} from './useViewingGestures';

interface InteractiveSceneProps {
  session: EditSession;
  scenes: Scenes;
  viewSize: Size;
  isProcessing: boolean;
  isApproximate: boolean;
}

/** The picture with its gestures and labels. */
export function InteractiveScene({
  session,
  scenes,
  viewSize,
  isProcessing,
  isApproximate,
}: InteractiveSceneProps): ReactNode {
  const {width, height} = scenes.edited.size;
  const unzoomedRect = useMemo(
    () => computeUnzoomedRect({width, height}, viewSize),
    [width, height, viewSize],
  );
  const zoom = useSharedValue(NO_ZOOM);
  const {isComparing} = session;
  const outputRect = useDerivedValue(() => computeZoomedRect(unzoomedRect, zoom.get()));
  useEffect(() => zoom.set(NO_ZOOM), [zoom, unzoomedRect, isProcessing]);

  const stickerLayout = useMemo(
    () => createStickerLayout(scenes.edited, scenes.edited.frame.layout),
    [scenes.edited],
  );
  const stickerTransform = useStickerTransform(session, stickerLayout);
  const gesture = useSimultaneousGestures(
    useStickerGestures(session, stickerTransform, outputRect),
    useViewingGestures({
      zoom,
      isComparing,
      unzoomedRect,
      draggedSticker: stickerTransform.draggedSticker,
    }),
  );

  return (
    <>
      <SceneCanvas
        scenes={scenes}
        viewSize={viewSize}
        liveEdits={session.liveEdits}
        zoom={zoom}
        isComparing={isComparing}
        isBlurred={isProcessing}
      />
      {isProcessing ? (
        <Pulse color="overlayGlow" style={convertToPosition(unzoomedRect)} />
      ) : (
        <>
          <GestureDetector gesture={gesture}>
            <View
              accessible
              role="img"
              aria-label="Your photo"
              accessibilityActions={[
                {name: 'zoom', label: 'Zoom in or out'},
                {name: 'compare', label: 'Show or hide the original'},
              ]}
              onAccessibilityAction={({nativeEvent}) =>
                nativeEvent.actionName === 'zoom'
                  ? zoom.set({...NO_ZOOM, scale: zoom.get().scale > 1 ? 1 : 2})
                  : isComparing.set(!isComparing.get())
              }
              style={styles.gestureArea}
            />
          </GestureDetector>
          <StickerAccessibilityTargets
            session={session}
            layout={stickerLayout}
            unzoomedRect={unzoomedRect}
          />
          <CanvasLabel
            isComparing={isComparing}
            comparedName={scenes.comparedName}
            isApproximate={isApproximate}
            unzoomedRect={unzoomedRect}
          />
          <StickerSelection
            session={session}
            transform={stickerTransform}
            outputRect={outputRect}
            viewSize={viewSize}
            isHidden={isComparing}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  gestureArea: {flex: 1},
});
