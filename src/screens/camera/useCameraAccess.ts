import {focusManager, useQuery} from '@tanstack/react-query';
import {useCallback, useEffect, useState, useSyncExternalStore} from 'react';
import {useWorkflow} from '../../hooks/useWorkflow';
import {useAppContext} from '../../providers/AppContextProvider';
import type {CameraDevice} from '../../services/Camera';

export type UnavailableStatus = 'requesting' | 'denied' | 'no_device' | 'failed';

interface CameraAccess {
  status: 'available' | UnavailableStatus;
  /** Empty until the list has loaded. */
  devices: CameraDevice[];
  reportFailure: () => void;
  retryStart: () => void;
}

/** Prompts at most once, and reads the permission again when the app returns to the foreground. */
function useCameraPermission(): 'requesting' | 'granted' | 'denied' {
  const {camera} = useAppContext().services;
  const permission = useSyncExternalStore(focusManager.subscribe, () => camera.getPermission());
  const {
    mutate: requestPermission,
    isIdle,
    isPending,
  } = useWorkflow(() => camera.requestPermission());
  const isRequesting = permission === 'undetermined' && (isIdle || isPending);

  useEffect(() => {
    if (isRequesting) {
      requestPermission();
    }
  }, [isRequesting, requestPermission]);

  if (isRequesting) {
    return 'requesting';
  }
  return permission === 'granted' ? 'granted' : 'denied';
}

export function useCameraAccess(): CameraAccess {
  const {camera} = useAppContext().services;
  const permission = useCameraPermission();
  const [hasFailed, setHasFailed] = useState(false);
  const devicesQuery = useQuery({
    queryKey: ['cameraDevices'],
    queryFn: () => camera.listDevices(),
    enabled: permission === 'granted',
  });

  function getStatus(): CameraAccess['status'] {
    if (permission !== 'granted') {
      return permission;
    }
    if (hasFailed || devicesQuery.isError) {
      return 'failed';
    }
    return devicesQuery.data?.length === 0 ? 'no_device' : 'available';
  }

  return {
    status: getStatus(),
    devices: devicesQuery.data ?? [],
    reportFailure: useCallback(() => setHasFailed(true), []),
    retryStart() {
      setHasFailed(false);
      devicesQuery.refetch();
    },
  };
}
