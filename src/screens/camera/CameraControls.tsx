import {useIsFocused} from '@react-navigation/native';
import {focusManager} from '@tanstack/react-query';
import {type ReactNode, useRef, useState, useSyncExternalStore} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {BusyOverlay} from '../../components/BusyOverlay';
import {IconButton} from '../../components/IconButton';
import type {CameraChoice} from '../../project/cameraChoices';
import type {CameraDevice, ViewfinderHandle} from '../../services/Camera';
import {SPACING} from '../../theme/layout';
import {CameraHeader} from './CameraHeader';
import {ChoiceStrip} from './ChoiceStrip';
import {FinishCapturesButton} from './FinishCapturesButton';
import {InteractiveViewfinder} from './InteractiveViewfinder';
import {Countdown, SelfTimerButton} from './SelfTimerViews';
import {ShutterBar} from './ShutterBar';
import {useCapture} from './useCapture';
import type {MultiCapture} from './useMultiCapture';
import {useSelfTimer} from './useSelfTimer';
import {ViewfinderContainer} from './ViewfinderContainer';
import {ViewfinderOverlay} from './ViewfinderOverlay';

interface CameraControlsProps {
  devices: CameraDevice[];
  choice: CameraChoice;
  multiCapture: MultiCapture;
  onSelectChoice: (choiceId: string) => void;
  onError: () => void;
}

/** The header, the viewfinder, the strip and the shutter bar. */
export function CameraControls({
  devices,
  choice,
  multiCapture,
  onSelectChoice,
  onError,
}: CameraControlsProps): ReactNode {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom + SPACING.xs, SPACING.md);
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const {capturePhoto, capturePhase} = useCapture(viewfinderRef, multiCapture.addCapture);
  const [deviceIndex, setDeviceIndex] = useState(0);
  const [isFlashSelected, setIsFlashSelected] = useState(false);
  const [hasGrid, setHasGrid] = useState(false);
  const [isRunning, setIsRunning] = useState(false);
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

  const device = devices[deviceIndex % devices.length];
  const hasFlash = device?.hasFlash ?? false;
  const isFlashOn = hasFlash && isFlashSelected;
  const isBusy = capturePhase !== 'idle';
  const isOpeningEditor = capturePhase === 'importing' && !multiCapture.isEnabled;
  const isActive = isScreenFocused && isAppActive && !isOpeningEditor;
  const isReady = isActive && isRunning && !multiCapture.isFull;
  const timer = useSelfTimer(isReady, () => capturePhoto({choice, isFlashOn}));
  const latestCapture = multiCapture.captures.at(-1);

  return (
    <>
      <CameraHeader title={choice.label}>
        <SelfTimerButton timer={timer} />
        <IconButton
          role="switch"
          aria-checked={hasGrid}
          label="Grid"
          icon="grid-outline"
          color={hasGrid ? 'accent' : 'textPrimary'}
          onPress={() => setHasGrid(!hasGrid)}
        />
      </CameraHeader>
      <View style={[styles.container, {paddingBottom}]}>
        <ViewfinderContainer
          isStarting={!isRunning && !isOpeningEditor && isScreenFocused}
          isCapturing={capturePhase === 'capturing'}
        >
          {device && (
            <InteractiveViewfinder
              viewfinderRef={viewfinderRef}
              device={device}
              preset={choice.preset}
              isActive={isActive}
              onRunningChange={setIsRunning}
              onError={onError}
            />
          )}
          <ViewfinderOverlay preset={choice.preset} hasGrid={hasGrid} multiCapture={multiCapture} />
          {timer.remainingSeconds !== null && (
            <Countdown remainingSeconds={timer.remainingSeconds} />
          )}
        </ViewfinderContainer>
        <ChoiceStrip selectedId={choice.id} onSelect={onSelectChoice} />
        <ShutterBar
          position={device?.position}
          isFlashOn={isFlashOn}
          isReady={isReady}
          isBusy={isBusy}
          isCountingDown={timer.remainingSeconds !== null}
          onToggleFlash={hasFlash ? () => setIsFlashSelected(!isFlashOn) : undefined}
          onCapture={timer.toggleCountdown}
          onSwitchDevice={devices.length > 1 ? () => setDeviceIndex(deviceIndex + 1) : undefined}
        >
          {latestCapture && (
            <FinishCapturesButton
              latestProjectId={latestCapture.projectId}
              isDisabled={isBusy}
              onPress={multiCapture.finishCaptures}
            />
          )}
        </ShutterBar>
        {isOpeningEditor && <BusyOverlay label="Opening your photo" />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, gap: SPACING.md},
});
