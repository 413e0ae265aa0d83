import type {SkCanvas, SkImage, SkMatrix} from '@shopify/react-native-skia';
import type {ComponentType, Ref} from 'react';
import type {SharedValue} from 'react-native-reanimated';
import type {SourcePhoto} from './imaging';

/** The proportions of the viewfinder and of a photo that is taken with the phone upright. */
export const CAMERA_ASPECT = {width: 3, height: 4};

export type CameraPermission = 'undetermined' | 'granted' | 'denied';

export interface CameraDevice {
  /** The front camera mirrors both its frames and its photos. */
  position: 'back' | 'front';
  hasFlash: boolean;
  canFocus: boolean;
  maxZoom: number;
}

/** Valid only during the call that receives it. */
export interface CameraFrame {
  image: SkImage;
  /** Maps the image, which has the sensor's orientation, onto (0, 0, `outputSize`) upright. */
  matrix: SkMatrix;
  outputSize: {width: number; height: number};
}

export interface ViewfinderHandle {
  /** `drawFrame` does not affect the photo. Rejects with `capture_failed` or `storage_full`. */
  capturePhoto(options: {isFlashOn: boolean}): Promise<SourcePhoto>;
  /** `point` is in the view's coordinates. */
  focusAtPoint(point: {x: number; y: number}): void;
}

/**
 * The viewfinder fills its parent, which has the proportions of `CAMERA_ASPECT`. Its functions must
 * keep their identity between renders, because a new one reconfigures the camera's outputs.
 */
export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  position: CameraDevice['position'];
  isActive: boolean;
  /** From 1 to the device's `maxZoom`. */
  zoom: SharedValue<number>;
  /** A worklet, which the camera's thread calls. */
  drawFrame: (canvas: SkCanvas, frame: CameraFrame) => void;
  /** A photo can be captured only while the camera at `position` is running. */
  onRunningChange: (isRunning: boolean) => void;
  /** The camera could not start, or has stopped and will not resume. */
  onError: (error: Error) => void;
}

export interface Camera {
  /** Android still reports `undetermined` after the first refusal. */
  getPermission(): CameraPermission;
  /** Shows the system's prompt, and resolves when the user has answered. */
  requestPermission(): Promise<void>;
  /** Resolves with at most one device for each position, the back one first. */
  listDevices(): Promise<CameraDevice[]>;
  Viewfinder: ComponentType<ViewfinderProps>;
}
