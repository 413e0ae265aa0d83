import {type RefObject, useState} from 'react';
import {useWorkflow} from '../../hooks/useWorkflow';
import type {CameraChoice} from '../../project/cameraChoices';
import type {ViewfinderHandle} from '../../services/Camera';
import {DeviceError} from '../../services/DeviceError';
import {storeCapture} from '../../workflows/projects/storeCapture';
import type {Capture} from './useMultiCapture';

interface CaptureRequest {
  choice: CameraChoice;
  isFlashOn: boolean;
}

interface CaptureControl {
  capturePhoto: (request: CaptureRequest) => void;
  capturePhase: 'idle' | 'capturing' | 'importing';
}

/** A capture that ends after the unmount is still stored as a draft, with no call of `onStored`. */
export function useCapture(
  viewfinderRef: RefObject<ViewfinderHandle | null>,
  onStored: (capture: Capture) => void,
): CaptureControl {
  const [capturePhase, setCapturePhase] = useState<CaptureControl['capturePhase']>('idle');
  const {mutate} = useWorkflow(async (context, {choice, isFlashOn}: CaptureRequest) => {
    if (!viewfinderRef.current) {
      throw new DeviceError('capture_failed', 'the viewfinder is not mounted');
    }
    context.services.haptics.playEffect('impact');
    const photo = await viewfinderRef.current.capturePhoto({isFlashOn});
    setCapturePhase('importing');
    return {projectId: await storeCapture(context, photo, choice), choice};
  });

  function capturePhoto(request: CaptureRequest): void {
    setCapturePhase('capturing');
    mutate(request, {onSuccess: onStored, onSettled: () => setCapturePhase('idle')});
  }

  return {capturePhoto, capturePhase};
}
