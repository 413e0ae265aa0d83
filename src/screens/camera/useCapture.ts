import {type RefObject, useState} from 'react';
import {useWorkflow} from '../../hooks/useWorkflow';
import type {ViewfinderHandle} from '../../services/Camera';
import {DeviceError} from '../../services/DeviceError';
import {importPhoto} from '../../workflows/projects/importPhoto';

interface Capture {
  capturePhoto: (isFlashOn: boolean) => void;
  capturePhase: 'idle' | 'capturing' | 'importing';
}

/** A capture that outlasts the screen is still stored as a draft, with no call of `onImported`. */
export function useCapture(
  viewfinderRef: RefObject<ViewfinderHandle | null>,
  onImported: (projectId: string) => void,
): Capture {
  const [capturePhase, setCapturePhase] = useState<Capture['capturePhase']>('idle');
  const {mutate} = useWorkflow(async (context, isFlashOn: boolean) => {
    if (!viewfinderRef.current) {
      throw new DeviceError('capture_failed', 'the viewfinder is not mounted');
    }
    context.services.haptics.playEffect('impact');
    const photo = await viewfinderRef.current.capturePhoto({isFlashOn});
    setCapturePhase('importing');
    return importPhoto(context, photo, 'camera');
  });

  function capturePhoto(isFlashOn: boolean): void {
    setCapturePhase('capturing');
    mutate(isFlashOn, {
      onSuccess: project => onImported(project.id),
      onError: () => setCapturePhase('idle'),
    });
  }

  return {capturePhoto, capturePhase};
}
