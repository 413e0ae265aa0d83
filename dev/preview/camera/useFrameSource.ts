import {useEffect, useEffectEvent, useState} from 'react';
import {useStore} from 'zustand';
import type {ViewfinderProps} from '../../../src/services/Camera';
import {deviceState} from '../deviceState';
import {type FrameSource, loadSamplePhoto, startWebcam} from './frameSource';

/** Opens the source that the dev menu selects. Returns null while the camera is not running. */
export function useFrameSource({
  position,
  isActive,
  onRunningChange,
  onError,
}: Omit<ViewfinderProps, 'ref'>): FrameSource | null {
  const cameraMode = useStore(deviceState, state => state.cameraMode);
  const [source, setSource] = useState<FrameSource | null>(null);
  const reportError = useEffectEvent(onError);
  const changeSource = useEffectEvent((nextSource: FrameSource | null) => {
    setSource(nextSource);
    onRunningChange(nextSource !== null);
  });

  useEffect(() => {
    if (!isActive || cameraMode === 'slow start') {
      return undefined;
    }
    const controller = new AbortController();
    const {signal} = controller;
    async function openSource(): Promise<FrameSource> {
      if (cameraMode === 'start fails') {
        throw new Error(`cameraMode is ${cameraMode}`);
      }
      return cameraMode === 'webcam' ? startWebcam(signal) : loadSamplePhoto(position);
    }
    openSource().then(
      openedSource => !signal.aborted && changeSource(openedSource),
      error => !signal.aborted && reportError(error),
    );
    return () => {
      controller.abort();
      changeSource(null);
    };
  }, [cameraMode, isActive, position]);

  return source;
}
