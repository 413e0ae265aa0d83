import {useIsFocused} from '@react-navigation/native';
import {focusManager} from '@tanstack/react-query';
import {type ReactNode, useRef, useState, useSyncExternalStore} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {AestheticId} from '../../catalog/aiEditIds';
import {BusyOverlay} from '../../components/BusyOverlay';
import type {CameraDevice, ViewfinderHandle} from '../../services/Camera';
import {SPACING} from '../../theme/layout';
import {AestheticStrip} from './AestheticStrip';
import {InteractiveViewfinder} from './InteractiveViewfinder';
import {ShutterBar} from './ShutterBar';
import {useCapture} from './useCapture';
import {ViewfinderContainer} from './ViewfinderContainer';

interface CameraControlsProps {
  devices: CameraDevice[];
  aestheticId: AestheticId | undefined;
  onAestheticChange: (aestheticId: AestheticId | undefined) => void;
  onImported: (projectId: string) => void;
  onError: () => void;
}

/** The viewfinder, the strip of aesthetics and the shutter bar. */
export function CameraControls({
  devices,
  aestheticId,
  onAestheticChange,
  onImported,
  onError,
}: CameraControlsProps): ReactNode {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom + SPACING.xs, SPACING.md);
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const {capturePhoto, capturePhase} = useCapture(viewfinderRef, onImported);
  const [deviceIndex, setDeviceIndex] = useState(0);
  const [isFlashSelected, setIsFlashSelected] = useState(false);
  const [isRunning, setIsRunning] = useState(false);
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

  const device = devices[deviceIndex % devices.length];
  const hasFlash = device?.hasFlash ?? false;
  const isFlashOn = hasFlash && isFlashSelected;
  const isImporting = capturePhase === 'importing';

  function switchDevice(): void {
    setIsRunning(false);
    setDeviceIndex(deviceIndex + 1);
  }

  return (
    <View style={[styles.container, {paddingBottom}]}>
      <ViewfinderContainer
        isStarting={!isRunning && !isImporting}
        isCapturing={capturePhase === 'capturing'}
      >
        {device && (
          <InteractiveViewfinder
            key={device.position}
            viewfinderRef={viewfinderRef}
            device={device}
            aestheticId={aestheticId}
            isActive={isScreenFocused && isAppActive && !isImporting}
            onRunningChange={setIsRunning}
            onError={onError}
          />
        )}
      </ViewfinderContainer>
      <AestheticStrip aestheticId={aestheticId} onChange={onAestheticChange} />
      <ShutterBar
        position={device?.position}
        isFlashOn={isFlashOn}
        isReady={isRunning}
        isBusy={capturePhase !== 'idle'}
        onToggleFlash={hasFlash ? () => setIsFlashSelected(!isFlashOn) : undefined}
        onCapture={() => capturePhoto(isFlashOn)}
        onSwitchDevice={devices.length > 1 ? switchDevice : undefined}
      />
      {isImporting && <BusyOverlay label="Opening your photo" />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, gap: SPACING.md},
});
