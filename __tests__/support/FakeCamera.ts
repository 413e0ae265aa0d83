import {useEffect, useImperativeHandle} from 'react';
import type {
  Camera,
  CameraDevice,
  CameraPermission,
  ViewfinderHandle,
  ViewfinderProps,
} from '../../src/services/Camera';

/** A permitted camera with a flash on the back device only. */
export class FakeCamera implements Camera {
  permission: CameraPermission = 'granted';
  /** False leaves the camera starting. */
  canStart = true;
  /** The latest props of the viewfinder, or null while it is not mounted. */
  viewfinderProps: ViewfinderProps | null = null;
  mountCount = 0;
  readonly handle: jest.Mocked<ViewfinderHandle> = {
    capturePhoto: jest.fn(),
    focusAtPoint: jest.fn(),
  };
  readonly requestPermission = jest.fn(async () => {});
  readonly listDevices = jest.fn(async (): Promise<CameraDevice[]> => [
    {position: 'back', hasFlash: true, canFocus: true, maxZoom: 5},
    {position: 'front', hasFlash: false, canFocus: false, maxZoom: 1},
  ]);
  readonly Viewfinder = createViewfinder(this);

  getPermission(): CameraPermission {
    return this.permission;
  }
}

function createViewfinder(camera: FakeCamera): Camera['Viewfinder'] {
  return function FakeViewfinder(props: ViewfinderProps) {
    const {ref, isActive, onRunningChange} = props;
    useImperativeHandle(ref, () => camera.handle);
    useEffect(() => {
      camera.mountCount += 1;
    }, []);
    useEffect(() => onRunningChange(isActive && camera.canStart), [isActive, onRunningChange]);
    useEffect(() => {
      camera.viewfinderProps = props;
      return () => {
        camera.viewfinderProps = null;
      };
    });
    return null;
  };
}
